def test_empty_list_has_no_result(citizen):
    body = citizen.send_request("GET", f"/records/{citizen.record_id}/inspections").json

    assert body == {"status": 200, "page": {"offset": 0, "limit": 25, "hasmore": False}}


def test_lists_are_paged_by_25(create_citizen):
    citizen = create_citizen("riverton", inspections=[{"type": "Framing", "state": "fail"}] * 26)

    body = citizen.send_request("GET", f"/records/{citizen.record_id}/inspections").json

    assert len(body["result"]) == 25
    assert body["page"]["hasmore"] is True


def test_address_comes_in_parts_with_longitude_as_x(create_citizen):
    citizen = create_citizen("riverton", address="12 N Elm St", unit="Lot 4")

    [address] = citizen.get_result("/records/mine?expand=addresses")[0]["addresses"]

    assert (address["streetStart"], address["streetName"], address["unitStart"]) == (12, "ELM", "4")
    assert address["xCoordinate"] < -100 < address["yCoordinate"]


def test_revoked_record_leaves_the_list_and_answers_400(client, citizen):
    client.delete(f"/control/records/{citizen.record_id}/access/{citizen.login}")

    assert citizen.get_result("/records/mine") is None
    assert citizen.send_request("GET", f"/records/{citizen.record_id}").status_code == 400


def test_reply_quotes_the_citizens_comment(client, citizen):
    path = f"/records/{citizen.record_id}/comments"
    citizen.send_request("POST", path, json=[{"text": "[TAG-1] Both sides?"}])

    client.post(f"/control{path}", json={"text": "Yes.", "isReply": True})

    question, reply = citizen.get_result(path)
    assert question["createdBy"].startswith("PUBLICUSER")
    assert reply["text"] == "Yes.\n\n> [TAG-1] Both sides?"


def test_agency_without_messaging_forbids_comments(create_citizen):
    citizen = create_citizen("eastlake")

    assert citizen.send_request("GET", f"/records/{citizen.record_id}/comments").status_code == 403


def test_batch_answers_in_order_and_counts_sub_requests(client, citizen):
    paths = [f"/v4/records/{citizen.record_id}/inspections", "/v4/records/UNKNOWN/inspections"]
    headers = {"Authorization": citizen.tokens["access_token"]}
    body = [{"method": "GET", "relativeUrl": path, "headers": headers} for path in paths]

    results = citizen.send_request("POST", "/batch", json=body).json["result"]

    assert [result["status"] for result in results] == [200, 400]
    assert client.get("/control/traffic").json["callCount"] == 2


def test_sub_request_does_not_inherit_the_token(citizen):
    body = [{"method": "GET", "relativeUrl": "/v4/records/mine"}]

    assert citizen.send_request("POST", "/batch", json=body).json["result"][0]["code"] == "no_token"


def test_generated_account_has_the_requested_size(client):
    spec = {"generate": {"seed": 7, "projectCount": 50, "inspectionCount": 1000}}

    records = client.post("/control/accounts", json=spec).json["records"]

    assert len({record["address"] for record in records}) == 50
    assert sum(len(record["inspections"]) for record in records) == 1000
