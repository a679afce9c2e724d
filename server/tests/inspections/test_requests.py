import re
from concurrent.futures import ThreadPoolExecutor
from datetime import date, datetime, time

import pytest

from app.extensions import db
from app.models.project import Permit
from tests.factories import create_token_header
from tests.inspections.permit_driver import (
    FRIDAY,
    THURSDAY,
    build_key_header,
    get_error,
    list_events,
)


def submit_concurrently(app, submissions):
    """Post each (user id, key, body) from its own thread, and return the responses."""
    calls = [
        (build_key_header(key) | create_token_header(user_id), body)
        for user_id, key, body in submissions
    ]

    def post_request(call):
        headers, body = call
        with app.app_context():
            return app.test_client().post("/inspections", headers=headers, json=body)

    with ThreadPoolExecutor(len(calls)) as executor:
        return list(executor.map(post_request, calls))


def test_submit_reaches_the_agency_and_yields_requested(driver):
    response = driver.submit_request()

    assert response.status_code == 201
    assert (response.json["status"], response.json["syncState"]) == ("requested", "synced")
    assert response.json["externalId"] == str(driver.record.inspections[0].id)
    assert driver.list_agency_bookings() == [("Framing", THURSDAY)]


def test_agency_receives_the_window_contact_extension_and_notes(driver):
    notes = "José’s “side” gate 👷\n<script>"

    driver.submit_request(window="pm", siteContactPhone="555-010-0142 x12", notes=notes)

    [booking] = driver.record.inspections
    assert (booking.start_time, booking.end_time) == (time(12), time(17))
    assert booking.contact == {"firstName": "Pat", "lastName": "Kim", "phone1": "5550100142"}
    assert booking.request_comment == (
        f"Preferred time: Afternoon (PM)\nSite contact: Pat Kim, 555-010-0142 x12\n{notes}"
    )


def test_submit_asks_for_a_poll_within_seconds(driver, clock):
    driver.submit_request()

    next_poll_at = db.session.get(Permit, driver.permit_id).next_poll_at
    assert (next_poll_at - clock.now).total_seconds() == 2


def test_calendar_booking_is_scheduled_by_the_next_poll(driver):
    inspection = driver.get_inspection(driver.book_inspection())

    assert list_events(inspection) == ["requested", "scheduled"]
    assert inspection["scheduledAt"] == "2027-01-14T16:00:00+00:00"
    assert inspection["cancelDeadlineAt"] == "2027-01-13T16:00:00+00:00"
    assert len(driver.list_notifications("scheduled")) == 1


def test_request_only_booking_stays_requested_without_a_deadline(create_driver):
    driver = create_driver("marlow")

    inspection = driver.get_inspection(driver.book_inspection())

    assert inspection["status"] == "requested"
    assert (inspection["isCancellable"], inspection["cancelDeadlineAt"]) == (True, None)


def test_placeholder_is_booked_rather_than_duplicated(create_driver):
    driver = create_driver(inspections=[{"type": "Framing", "state": "placeholder"}])
    assert driver.list_inspections() == []

    driver.book_inspection()

    assert [item.state for item in driver.record.inspections] == ["scheduled"]
    assert len(driver.list_inspections()) == 1


def test_rule_violations_name_their_fields_and_reach_no_agency(driver):
    response = driver.submit_request(preferredDate="2027-01-16", siteContactPhone="12")

    assert get_error(response) == (422, "validation_failed")
    assert response.json["error"]["fields"] == {
        "preferredDate": "date_closed",
        "siteContactPhone": "invalid_phone",
    }
    assert driver.record.inspections == []


@pytest.mark.parametrize("day", ["0001-01-01", "9999-12-31", "soon", None])
def test_malformed_or_extreme_date_is_a_validation_error(driver, day):
    assert get_error(driver.submit_request(preferredDate=day)) == (422, "validation_failed")


def test_idempotency_key_is_required(driver):
    response = driver.client.post("/inspections", json=driver.build_request())

    assert response.json["error"]["fields"] == {"Idempotency-Key": "required"}


def test_field_case_1_monday_is_refused_after_the_friday_cutoff(driver):
    driver.advance_clock(days=3, hours=6)

    response = driver.submit_request(preferredDate="2027-01-18")

    assert response.json["error"]["fields"] == {"preferredDate": "date_cutoff_passed"}


def test_field_case_7_replay_is_answered_before_validation(driver):
    first_response = driver.submit_request("key")
    driver.advance_clock(days=5)

    replay_response = driver.submit_request("key", id=first_response.json["id"])

    assert (replay_response.status_code, replay_response.json) == (201, first_response.json)
    assert len(driver.record.inspections) == 1


@pytest.mark.parametrize("keys", [("same", "same"), ("first", "second")])
def test_field_case_7_double_tap_books_once(app, driver, keys):
    body = driver.build_request()

    responses = submit_concurrently(app, [(driver.user_id, key, body) for key in keys])

    assert [response.status_code for response in responses] == [201, 201]
    assert len(driver.record.inspections) == 1


@pytest.mark.parametrize(
    ("now", "day", "expected_start"),
    [
        ("2027-02-01T23:30-05:00", "2027-02-03", "2027-02-03T08:00-08:00"),
        ("2027-10-31T23:30-04:00", "2027-11-09", "2027-11-09T08:00-08:00"),
    ],
)
def test_field_case_10_the_date_is_the_same_everywhere(driver, clock, now, day, expected_start):
    driver.advance_clock(seconds=(datetime.fromisoformat(now) - clock.now).total_seconds())

    inspection = driver.get_inspection(driver.book_inspection(preferredDate=day, window="any"))

    assert driver.list_agency_bookings() == [("Framing", day)]
    assert inspection["preferredDate"] == day
    assert datetime.fromisoformat(inspection["scheduledAt"]) == datetime.fromisoformat(
        expected_start
    )


def test_key_of_another_request_is_refused(driver):
    driver.submit_request("key")

    assert get_error(driver.submit_request("key", type="Drywall")) == (
        422,
        "idempotency_key_reused",
    )


def test_two_users_cannot_race_past_the_duplicate_rule(app, driver, other_client):
    user_ids = [driver.user_id, other_client.user_id] * 2

    responses = submit_concurrently(app, [(id_, None, driver.build_request()) for id_ in user_ids])

    errors = [item.json["error"]["fields"] for item in responses if item.status_code != 201]
    assert errors == [{"type": "duplicate_request"}] * 3
    assert len(driver.record.inspections) == 1


def test_booking_made_by_phone_since_the_last_poll_is_not_duplicated(driver):
    driver.add_at_agency(state="scheduled", date=FRIDAY)

    response = driver.submit_request()

    assert response.json["refusalCode"] == "duplicate_request"
    assert driver.list_agency_bookings() == [("Framing", FRIDAY)]


def test_full_date_is_refused_on_submit(driver, accela_fake):
    accela_fake.context.state.full_dates["riverton"] = [date.fromisoformat(THURSDAY)]

    assert driver.submit_request().json["error"]["fields"] == {"preferredDate": "date_unavailable"}


def test_refused_request_keeps_its_fields_and_the_reason(driver, accela_fake):
    accela_fake.add_fault("refusal", operation="schedule")

    inspection = driver.submit_request().json

    assert (inspection["status"], inspection["syncState"]) == ("draft", "error")
    assert re.fullmatch(r"Fees owed:\s+Pay the balance[\w .]+", inspection["refusalReason"])
    assert inspection["notes"] == "Side gate is open"
    assert len(driver.list_notifications("refused")) == 1


def test_refused_request_is_resubmitted_only_with_a_new_key(driver, accela_fake):
    accela_fake.add_fault("refusal", operation="schedule")
    inspection_id = driver.submit_request("first").json["id"]

    replay = driver.submit_request("first", id=inspection_id).json
    resubmission = driver.submit_request("second", id=inspection_id, preferredDate=FRIDAY).json

    assert replay["syncState"] == "error"
    assert (resubmission["syncState"], resubmission["refusalReason"]) == ("synced", None)
    assert driver.list_agency_bookings() == [("Framing", FRIDAY)]


def test_refused_request_can_be_discarded(driver, accela_fake):
    accela_fake.add_fault("refusal", operation="schedule")

    response = driver.client.delete(f"/inspections/{driver.submit_request().json['id']}")

    assert response.status_code == 204
    assert driver.list_inspections() == []


def test_request_that_the_agency_may_have_cannot_be_discarded(driver, accela_fake):
    accela_fake.add_fault("connection_failure", operation="schedule")
    inspection_id = driver.submit_request().json["id"]

    response = driver.client.delete(f"/inspections/{inspection_id}")

    assert get_error(response) == (409, "invalid_status")
