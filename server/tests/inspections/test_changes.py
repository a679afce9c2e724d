"""Reschedule and cancel."""

import pytest

from app.clients.accela import AccelaClient
from app.extensions import db
from app.inspections import intake
from tests.inspections.permit_driver import FRIDAY, THURSDAY, get_error, list_events

ACTIONS = ["cancel", "reschedule"]


def submit_change(driver, action, inspection_id, key=None):
    return getattr(driver, f"{action}_inspection")(inspection_id, key)


def test_field_case_5_reschedule_leaves_one_open_request(driver):
    inspection_id = driver.book_inspection()

    inspection = driver.reschedule_inspection(inspection_id).json

    assert (inspection["status"], inspection["scheduledAt"]) == ("requested", None)
    assert (inspection["preferredDate"], inspection["window"]) == (FRIDAY, "pm")
    assert inspection["externalId"] == str(driver.record.inspections[-1].id)
    assert driver.list_agency_bookings() == [("Framing", FRIDAY)]


@pytest.mark.parametrize("replaced_state", ["rescheduled", "cancelled"])
def test_poll_confirms_a_reschedule_under_the_same_id(driver, replaced_state):
    inspection_id = driver.book_inspection()
    driver.reschedule_inspection(inspection_id)
    driver.record.inspections[0].state = replaced_state

    driver.poll_agency()

    [inspection] = driver.list_inspections()
    assert inspection["id"] == inspection_id
    assert inspection["scheduledAt"] == "2027-01-15T20:00:00+00:00"
    assert list_events(inspection)[-2:] == ["reschedule_requested", "scheduled"]


def test_reschedule_follows_an_id_that_staff_replaced_since_the_last_poll(driver):
    inspection_id = driver.book_inspection()
    driver.record.inspections[0].state = "rescheduled"
    driver.add_at_agency(state="scheduled", date="2027-01-20")

    driver.reschedule_inspection(inspection_id)

    assert driver.list_agency_bookings() == [("Framing", FRIDAY)]


def test_reschedule_that_keeps_its_id_is_recognized_after_an_error(driver, monkeypatch):
    inspection_id = driver.book_inspection()
    booking = driver.record.inspections[0]
    reschedule_inspection = AccelaClient.reschedule_inspection

    def move_in_place_and_fail(*arguments):
        driver.accela_fake.change_inspection(driver.record, booking, state="scheduled", date=FRIDAY)
        driver.accela_fake.add_fault("refusal", operation="reschedule")
        return reschedule_inspection(*arguments)

    monkeypatch.setattr(AccelaClient, "reschedule_inspection", move_in_place_and_fail)

    assert driver.reschedule_inspection(inspection_id).json["preferredDate"] == FRIDAY


def test_booking_from_outside_the_app_keeps_its_comment_when_rescheduled(driver):
    driver.add_at_agency(state="scheduled", date=THURSDAY).request_comment = "Lockbox 1234"
    driver.poll_agency()

    driver.reschedule_inspection(driver.list_inspections()[0]["id"])

    assert driver.record.inspections[-1].request_comment.endswith("\nLockbox 1234")


def test_reschedule_validates_the_date(driver):
    response = driver.reschedule_inspection(driver.book_inspection(), preferredDate="2027-01-16")

    assert response.json["error"]["fields"] == {"preferredDate": "date_closed"}


@pytest.mark.parametrize("agency_id", ["riverton", "marlow"])
@pytest.mark.parametrize("fault_kind", [None, "error_after_commit"])
def test_cancel_reaches_the_agency_and_survives_a_poll(
    create_driver, accela_fake, agency_id, fault_kind
):
    driver = create_driver(agency_id)
    inspection_id = driver.book_inspection()
    if fault_kind:
        accela_fake.add_fault(fault_kind, operation="cancel")

    assert driver.cancel_inspection(inspection_id).json["status"] == "cancelled"
    driver.poll_agency()

    assert driver.list_agency_bookings() == []
    assert list_events(driver.get_inspection(inspection_id)).count("cancelled") == 1
    assert driver.list_notifications("cancelled") == []


@pytest.mark.parametrize("action", ACTIONS)
def test_change_is_allowed_one_second_before_the_cutoff(driver, action):
    inspection_id = driver.book_inspection()
    driver.advance_clock(hours=23, seconds=-1)

    assert submit_change(driver, action, inspection_id).status_code == 200


@pytest.mark.parametrize("action", ACTIONS)
def test_change_is_refused_at_the_cutoff(driver, action):
    inspection_id = driver.book_inspection()
    driver.advance_clock(hours=23)

    assert get_error(submit_change(driver, action, inspection_id)) == (
        409,
        f"{action}_cutoff_passed",
    )


def test_request_without_a_date_can_always_be_cancelled(create_driver):
    driver = create_driver("marlow")
    inspection_id = driver.book_inspection()
    driver.advance_clock(days=3)

    assert driver.cancel_inspection(inspection_id).json["status"] == "cancelled"


def test_type_restriction_sets_the_deadline(driver):
    inspection = driver.get_inspection(driver.book_inspection(type="Building final"))

    assert inspection["cancelDeadlineAt"] == "2027-01-13T23:00:00+00:00"


@pytest.mark.parametrize("action", ACTIONS)
@pytest.mark.parametrize("state", ["in_progress", "pass", "cancelled"])
def test_change_is_refused_for_a_status_set_since_the_last_poll(driver, action, state):
    inspection_id = driver.book_inspection()
    driver.accela_fake.change_inspection(driver.record, driver.record.inspections[0], state=state)

    assert get_error(submit_change(driver, action, inspection_id)) == (409, "invalid_status")
    assert action not in driver.accela_fake.call_counts


@pytest.mark.parametrize("action", ACTIONS)
def test_unsent_request_cannot_be_changed(driver, accela_fake, action):
    accela_fake.add_fault("connection_failure", operation="schedule")
    inspection_id = driver.submit_request().json["id"]

    assert get_error(submit_change(driver, action, inspection_id)) == (409, "invalid_status")


@pytest.mark.parametrize("action", ACTIONS)
def test_refused_change_leaves_the_booking_and_replays_its_reason(driver, accela_fake, action):
    inspection_id = driver.book_inspection()
    accela_fake.add_fault("item_failure", operation=action, message="<b>Call the office.</b>")

    responses = [submit_change(driver, action, inspection_id, "key") for _ in range(2)]

    assert [get_error(response) for response in responses] == [(422, "agency_refused")] * 2
    assert responses[1].json["error"]["message"] == "Call the office."
    inspection = driver.get_inspection(inspection_id)
    assert (inspection["status"], inspection["pendingAction"]) == ("scheduled", None)
    assert driver.list_agency_bookings() == [("Framing", THURSDAY)]


@pytest.mark.parametrize("action", ACTIONS)
def test_replayed_change_is_sent_once(driver, accela_fake, action):
    inspection_id = driver.book_inspection()

    responses = [submit_change(driver, action, inspection_id, "key") for _ in range(2)]

    assert [response.status_code for response in responses] == [200, 200]
    assert accela_fake.call_counts[action] == 1


def test_reschedule_that_commits_and_then_fails_is_adopted(driver, accela_fake):
    inspection_id = driver.book_inspection()
    accela_fake.add_fault("error_after_commit", operation="reschedule")

    assert driver.reschedule_inspection(inspection_id).json["preferredDate"] == FRIDAY
    assert driver.list_agency_bookings() == [("Framing", FRIDAY)]


@pytest.mark.parametrize(
    ("action", "expected_bookings"), [("cancel", []), ("reschedule", [("Framing", FRIDAY)])]
)
def test_change_with_an_unknown_outcome_is_finished_by_beat(
    driver, accela_fake, action, expected_bookings
):
    inspection_id = driver.book_inspection()
    accela_fake.add_fault("connection_failure", operation=action)
    assert submit_change(driver, action, inspection_id).json["pendingAction"] == action
    assert get_error(driver.cancel_inspection(inspection_id)) == (409, "invalid_status")

    driver.run_beat_after(seconds=240)

    assert driver.get_inspection(inspection_id)["pendingAction"] is None
    assert driver.list_agency_bookings() == expected_bookings


def test_user_is_told_when_a_delayed_change_misses_the_cutoff(driver, accela_fake):
    inspection_id = driver.book_inspection()
    accela_fake.add_fault("unavailable", count=None)
    driver.cancel_inspection(inspection_id)

    driver.run_beat_after(days=1)

    assert driver.get_inspection(inspection_id)["pendingAction"] is None
    assert len(driver.list_notifications("refused")) == 1


def test_delayed_cancel_that_staff_preempt_is_not_reported_as_refused(driver, accela_fake):
    inspection_id = driver.book_inspection()
    accela_fake.add_fault("rate_limit", operation="cancel")
    driver.cancel_inspection(inspection_id)
    driver.change_at_agency(state="cancelled")

    driver.run_beat_after(seconds=60)

    assert driver.get_inspection(inspection_id)["pendingAction"] is None
    assert driver.list_notifications("refused") == []


@pytest.mark.parametrize("action", ACTIONS)
def test_no_database_connection_is_held_while_waiting_for_the_lock(driver, monkeypatch, action):
    inspection_id = driver.book_inspection()
    hold_lock, transaction_states = intake.hold_lock, []

    def record_transaction_state(*arguments):
        transaction_states.append(db.session().in_transaction())
        return hold_lock(*arguments)

    monkeypatch.setattr(intake, "hold_lock", record_transaction_state)

    assert submit_change(driver, action, inspection_id).status_code == 200
    assert transaction_states == [False]
