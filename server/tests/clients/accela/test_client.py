import json
import socket
from dataclasses import replace
from datetime import date, time

import pytest
import requests

from app.clients import accela
from app.clients.accela import AccelaClient, Booking, Listing

API_URL = "https://api.test/v4"
SCHEDULE_URL = f"{API_URL}/inspections/schedule"
BOOKING = Booking("R-1", "310", date(2027, 1, 14), time(12), time(17), site_contact_name="Pat Kim")
INSPECTION = {"id": 7, "type": {"text": "Framing"}, "status": {"value": "Scheduled"}}


def test_token_is_sent_without_a_prefix_and_with_a_timeout(accela_client, http_mock):
    http_mock.get(f"{API_URL}/citizenaccess/profile", json={"id": 42})

    assert accela_client.get_citizen_profile().external_id == "42"
    assert http_mock.calls[0].request.headers["Authorization"] == "access-token"
    assert http_mock.calls[0].request.req_kwargs["timeout"] == (5, 20)


def test_cookies_are_not_carried_between_calls(accela_client, http_mock):
    url = f"{API_URL}/citizenaccess/profile"
    http_mock.get(url, json={"id": 42}, headers={"Set-Cookie": "session=first-user"})

    accela_client.get_citizen_profile()
    accela_client.get_citizen_profile()

    assert "Cookie" not in http_mock.calls[1].request.headers


def test_absent_result_is_a_complete_empty_list(accela_client, http_mock):
    http_mock.get(f"{API_URL}/records/mine", json={"status": 200})

    assert accela_client.list_my_records() == Listing((), is_complete=True)


def test_all_pages_are_read(accela_client, http_mock):
    url = f"{API_URL}/records/mine"
    http_mock.get(url, json={"result": [{"id": "R-1"}], "page": {"hasmore": True}})
    http_mock.get(url, json={"result": [{"id": "R-2"}], "page": {"hasmore": False}})

    listing = accela_client.list_my_records()

    assert [record.external_id for record in listing.items] == ["R-1", "R-2"]
    assert http_mock.calls[1].request.params["offset"] == "1"


@pytest.mark.parametrize("malformed_record", [{"customId": "no id"}, "text", None])
def test_malformed_record_makes_the_list_partial(accela_client, http_mock, malformed_record):
    http_mock.get(f"{API_URL}/records/mine", json={"result": [malformed_record, {"id": "R-1"}]})

    listing = accela_client.list_my_records()

    assert [record.external_id for record in listing.items] == ["R-1"]
    assert not listing.is_complete


def test_maintenance_page_is_not_an_empty_list(accela_client, http_mock):
    http_mock.get(f"{API_URL}/records/mine", body="<html>Back soon</html>")

    with pytest.raises(accela.UnknownOutcomeError):
        accela_client.list_my_records()


def test_batches_hold_25_records_and_report_errors_per_record(accela_client, http_mock):
    http_mock.post(f"{API_URL}/batch", json={"result": [{"status": 200}] * 25})
    http_mock.post(f"{API_URL}/batch", json={"result": [{"status": 403, "code": "forbidden"}]})

    results = accela_client.list_inspections_by_record(f"R-{index}" for index in range(26))

    assert results["R-24"] == Listing(())
    assert isinstance(results["R-25"], accela.ForbiddenError)


def test_booking_sends_a_12_hour_time(accela_client, http_mock):
    http_mock.post(SCHEDULE_URL, json={"result": INSPECTION})

    accela_client.schedule_inspection(BOOKING)

    assert json.loads(http_mock.calls[0].request.body) == {
        "recordId": {"id": "R-1"},
        "type": {"id": 310},
        "scheduleDate": "2027-01-14",
        "scheduleStartTime": "12:00",
        "scheduleStartAMPM": "PM",
        "scheduleEndTime": "05:00",
        "scheduleEndAMPM": "PM",
        "contact": {"firstName": "Pat", "lastName": "Kim"},
    }


def test_failed_after_script_is_a_success(accela_client, http_mock):
    http_mock.post(SCHEDULE_URL, json={"code": "emse_error", "message": "x", "result": INSPECTION})

    assert accela_client.schedule_inspection(BOOKING).external_id == "7"


@pytest.mark.parametrize(
    ("status", "code", "expected_type"),
    [
        (200, "emse_error", accela.UnknownOutcomeError),
        (400, "data_validation_error", accela.RefusedError),
        (401, "token_expired", accela.TokenExpiredError),
        (401, "unauthorized_app", accela.NotSentError),
        (403, "forbidden", accela.ForbiddenError),
        (404, "resource_not_found", accela.NotFoundError),
        (429, None, accela.RateLimitedError),
        (500, "internal_server_error", accela.PossibleRefusalError),
        (500, "connection_failure", accela.UnknownOutcomeError),
        (504, None, accela.UnknownOutcomeError),
    ],
)
def test_write_failure_is_classified(accela_client, http_mock, status, code, expected_type):
    http_mock.post(SCHEDULE_URL, status=status, json={"status": status, "code": code})

    with pytest.raises(expected_type):
        accela_client.schedule_inspection(BOOKING)


@pytest.mark.parametrize(
    ("error", "expected_type"),
    [
        (requests.ConnectTimeout(), accela.NotSentError),
        (requests.ReadTimeout(), accela.UnknownOutcomeError),
        (requests.ConnectionError("reset by peer"), accela.UnknownOutcomeError),
    ],
)
def test_transport_failure_is_classified(accela_client, http_mock, error, expected_type):
    http_mock.post(SCHEDULE_URL, body=error)

    with pytest.raises(expected_type):
        accela_client.schedule_inspection(BOOKING)


def test_refused_connection_is_certainly_not_sent(accela_app, tenant):
    with socket.socket() as bound_socket:
        bound_socket.bind(("127.0.0.1", 0))
        app = replace(accela_app, api_url=f"http://127.0.0.1:{bound_socket.getsockname()[1]}")

        with pytest.raises(accela.NotSentError):
            AccelaClient(app, tenant, "access-token").schedule_inspection(BOOKING)


def test_unsuccessful_item_under_http_200_is_a_refusal(accela_client, http_mock):
    item = {"id": 7, "isSuccess": False, "message": "<b>Too late</b>"}
    http_mock.delete(f"{API_URL}/inspections/7/cancel", json={"result": [item]})

    with pytest.raises(accela.RefusedError) as raised:
        accela_client.cancel_inspection("7")

    assert raised.value.reason == "Too late"


@pytest.mark.parametrize(
    ("headers", "expected_seconds"),
    [
        ({}, 60),
        ({"X-RateLimit-Reset": "30"}, 30),
        ({"X-RateLimit-Reset": "1800000045", "Date": "Fri, 15 Jan 2027 08:00:00 GMT"}, 45),
    ],
)
def test_rate_limit_gives_the_delay(accela_client, http_mock, headers, expected_seconds):
    http_mock.get(f"{API_URL}/records/mine", status=429, headers=headers)

    with pytest.raises(accela.RateLimitedError) as raised:
        accela_client.list_my_records()

    assert raised.value.retry_after_seconds == expected_seconds


def test_log_has_the_trace_id_and_no_token(accela_client, http_mock, caplog):
    http_mock.get(f"{API_URL}/records/mine", status=403, headers={"X-Accela-Traceid": "trace-1"})

    with pytest.raises(accela.ForbiddenError):
        accela_client.list_my_records()

    assert caplog.records[0].trace_id == "trace-1"
    assert "access-token" not in str(vars(caplog.records[0]))
