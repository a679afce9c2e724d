from concurrent.futures import ThreadPoolExecutor

import pytest


def list_statuses(citizen):
    return [item["status"]["value"] for item in citizen.list_inspections() or []]


def list_available_dates(citizen, flags=""):
    query = f"recordId={citizen.record_id}&typeId={citizen.get_framing_type_id()}{flags}"
    return citizen.get_result(f"/inspections/availableDates?{query}")


@pytest.mark.parametrize(
    ("agency_id", "expected_status"), [("riverton", "Scheduled"), ("marlow", "Pending")]
)
def test_only_a_calendar_agency_schedules_at_once(create_citizen, agency_id, expected_status):
    response = create_citizen(agency_id).schedule_framing()

    assert response.json["result"]["status"]["value"] == expected_status


def test_24_hour_time_is_rejected(citizen):
    response = citizen.schedule_framing(scheduleStartTime="13:00", scheduleStartAMPM="PM")

    assert response.json["code"] == "data_validation_error"


def test_hold_refuses_a_booking_with_500(create_citizen):
    response = create_citizen("riverton", holds=[{"name": "Fees owed"}]).schedule_framing()

    assert response.status_code == 500
    assert "Fees owed" in response.json["message"]


def test_cutoff_applies_only_with_both_flags(create_citizen):
    citizen = create_citizen("eastlake")
    flags = "&validateCutOffTime=true&validateScheduleNumOfDays=true"

    assert list_available_dates(citizen)[0] == "2027-03-02 00:00:00"
    assert list_available_dates(citizen, flags)[0] == "2027-03-04 00:00:00"


def test_reschedule_issues_a_new_id(citizen):
    inspection_id = citizen.schedule_framing().json["result"]["id"]

    response = citizen.send_request(
        "PUT", f"/inspections/{inspection_id}/reschedule", json={"scheduleDate": "2027-03-08"}
    )

    assert response.json["result"]["id"] != inspection_id
    assert list_statuses(citizen) == ["Rescheduled", "Scheduled"]


def test_scheduling_a_placeholder_keeps_its_id(create_citizen):
    citizen = create_citizen("riverton", inspections=[{"type": "Framing", "state": "placeholder"}])
    [placeholder] = citizen.list_inspections()

    citizen.send_request(
        "PUT", f"/inspections/{placeholder['id']}/schedule", json={"scheduleDate": "2027-03-08"}
    )

    [inspection] = citizen.list_inspections()
    assert (inspection["id"], inspection["status"]["value"]) == (placeholder["id"], "Scheduled")


def test_cancelling_a_pending_request_removes_it(create_citizen):
    citizen = create_citizen("marlow")
    inspection_id = citizen.schedule_framing().json["result"]["id"]

    citizen.send_request("DELETE", f"/inspections/{inspection_id}/cancel")

    assert list_statuses(citizen) == []


def test_failure_looks_cancelled_and_keeps_its_items_apart(client, citizen):
    path = f"/inspections/{citizen.schedule_framing().json['result']['id']}"

    client.patch(f"/control{path}", json={"state": "fail", "failedItems": ["Hangers missing"]})

    [inspection], [checklist] = citizen.list_inspections(), citizen.get_result(f"{path}/checklists")
    items = citizen.get_result(f"{path}/checklists/{checklist['id']}/checklistItems")
    failures = [item for item in items if item["status"]["value"] == "Failed"]
    assert (inspection["resultType"], inspection["category"]) == ("DENIED", "Insp Cancelled")
    assert "items" not in checklist
    assert [item["checklistItem"]["text"] for item in failures] == ["Hangers missing"]


def test_staff_page_shows_a_request_and_assigns_its_date(client, create_citizen):
    citizen = create_citizen("marlow")
    inspection = citizen.schedule_framing(requestComment="Gate <b>open</b>").json["result"]

    form = {"state": "scheduled", "date": "2027-03-09", "window": "pm", "failed_items": ""}
    page = client.post(f"/staff/inspections/{inspection['id']}", data=form, follow_redirects=True)

    assert "Gate &lt;b&gt;open&lt;/b&gt;" in page.text
    assert citizen.list_inspections()[0]["scheduleStartTime"] == "12:00:00"


@pytest.mark.parametrize(
    ("kind", "expected_status", "expected_statuses"),
    [
        ("refusal", 500, []),
        ("connection_failure", 500, []),
        ("rate_limit", 429, []),
        ("emse_error", 200, ["Scheduled"]),
        ("error_after_commit", 500, ["Scheduled"]),
    ],
)
def test_fault_decides_status_and_commit(client, citizen, kind, expected_status, expected_statuses):
    client.post("/control/faults", json={"kind": kind, "operation": "write"})

    assert citizen.schedule_framing().status_code == expected_status
    assert list_statuses(citizen) == expected_statuses


def test_fault_hits_only_its_record_and_only_count_times(client, citizen, create_citizen):
    fault = {"kind": "refusal", "operation": "schedule", "recordId": citizen.record_id}
    client.post("/control/faults", json=fault)

    assert create_citizen("riverton").schedule_framing().status_code == 200
    assert citizen.schedule_framing().status_code == 500
    assert citizen.schedule_framing().status_code == 200


def test_late_commit_lands_when_the_clock_passes_its_delay(client, citizen):
    fault = {"kind": "late_commit", "operation": "schedule", "delaySeconds": 200}
    client.post("/control/faults", json=fault)

    with ThreadPoolExecutor() as executor:
        response = executor.submit(citizen.schedule_framing)
        while client.get("/control/traffic").json["faults"]:
            assert not response.done()
        statuses_before_delay = list_statuses(citizen)
        client.put("/control/clock", json={"advanceSeconds": 200})

    assert statuses_before_delay == []
    assert list_statuses(citizen) == ["Scheduled"]
