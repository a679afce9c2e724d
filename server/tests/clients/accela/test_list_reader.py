import json
from datetime import date

import pytest
import requests

from app.clients import accela
from app.clients.accela import Listing
from app.clients.accela.list_reader import PAGE_SIZE

API_URL = "https://api.test/v4"
BATCH_URL = f"{API_URL}/batch"
DATES_URL = f"{API_URL}/inspections/availableDates"
EMPTY_LIST = {"status": 200}


def get_inspections_url(record_id):
    return f"{API_URL}/records/{record_id}/inspections"


def build_inspections(count):
    return [{"id": index, "type": {"text": "Framing"}} for index in range(count)]


def test_each_sub_request_has_the_token_and_the_tenant(accela_client, http_mock):
    http_mock.post(BATCH_URL, json={"result": [EMPTY_LIST]})

    accela_client.list_inspections_by_record(["R-1"])

    headers = json.loads(http_mock.calls[0].request.body)[0]["headers"]
    assert (headers["Authorization"], headers["x-accela-agency"]) == ("access-token", "RIVERTON")


def test_full_sub_response_without_a_page_is_read_again_singly(accela_client, http_mock):
    inspections = build_inspections(PAGE_SIZE + 1)
    first_page = {"status": 200, "result": inspections[:PAGE_SIZE]}
    http_mock.post(BATCH_URL, json={"result": [first_page]})
    http_mock.get(get_inspections_url("R-1"), json=first_page | {"page": {"hasmore": True}})
    http_mock.get(get_inspections_url("R-1"), json={"result": inspections[PAGE_SIZE:]})

    listing = accela_client.list_inspections_by_record(["R-1"])["R-1"]

    assert (len(listing.items), listing.is_complete) == (PAGE_SIZE + 1, True)


@pytest.mark.parametrize("status", [400, 403, 404])
def test_denied_batch_is_replaced_by_single_calls(accela_client, http_mock, status):
    batch = http_mock.post(BATCH_URL, status=status)
    http_mock.get(get_inspections_url("R-1"), status=403)
    http_mock.get(get_inspections_url("R-2"), json=EMPTY_LIST)

    results = accela_client.list_inspections_by_record(["R-1", "R-2"])
    accela_client.list_inspections_by_record(["R-2"])

    assert isinstance(results["R-1"], accela.ForbiddenError)
    assert results["R-2"] == Listing(())
    assert batch.call_count == 1


def test_record_that_times_out_does_not_block_its_batch(accela_client, http_mock):
    http_mock.post(BATCH_URL, body=requests.ReadTimeout())
    http_mock.get(get_inspections_url("R-1"), body=requests.ReadTimeout())
    http_mock.get(get_inspections_url("R-2"), json=EMPTY_LIST)

    results = accela_client.list_inspections_by_record(["R-1", "R-2"])

    assert isinstance(results["R-1"], accela.UnknownOutcomeError)
    assert results["R-2"] == Listing(())


@pytest.mark.parametrize(
    ("response", "expected_type", "expected_call_count"),
    [
        ({"status": 429}, accela.RateLimitedError, 1),
        ({"status": 503}, accela.UnknownOutcomeError, 2),
    ],
)
def test_single_calls_stop_at_a_rate_limit_or_an_outage(
    accela_client, http_mock, response, expected_type, expected_call_count
):
    http_mock.post(BATCH_URL, status=403)
    for index in range(expected_call_count):
        http_mock.get(get_inspections_url(f"R-{index}"), **response)

    with pytest.raises(expected_type):
        accela_client.list_inspections_by_record(f"R-{index}" for index in range(25))

    assert len(http_mock.calls) == 1 + expected_call_count


@pytest.mark.parametrize("body", [{"message": "Back soon"}, {"status": 200, "code": "emse_error"}])
def test_absent_result_without_a_plain_success_is_incomplete(accela_client, http_mock, body):
    http_mock.get(f"{API_URL}/records/mine", json=body)

    assert not accela_client.list_my_records().is_complete


@pytest.mark.parametrize(
    ("body", "expected_dates"),
    [
        (["2027-01-14"], [date(2027, 1, 14)]),
        ({"status": 200, "result": ["2027-01-14 00:00:00"]}, [date(2027, 1, 14)]),
        (EMPTY_LIST, []),
        ({"status": 200, "result": ["01/14/2027"]}, None),
    ],
)
def test_available_dates_are_read_in_either_shape(accela_client, http_mock, body, expected_dates):
    http_mock.get(DATES_URL, json=body)

    assert accela_client.list_available_dates("R-1", "310", date(2027, 1, 12)) == expected_dates
