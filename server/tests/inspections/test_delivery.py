"""A request reaches the agency exactly once, or is visibly refused."""

from datetime import date
from itertools import count
from threading import Event

import pytest
from sqlalchemy import select

from app.agencies.links import delete_link
from app.agency_writes import delivery
from app.agency_writes.tasks import prune_closed_writes
from app.clients.accela import AccelaClient, Listing, UnknownOutcomeError
from app.extensions import db
from app.locks import hold_record_lock
from app.models.agency_write import AgencyWrite
from app.transactions import commit
from tests.database_helpers import get_user_link
from tests.inspections.permit_driver import THURSDAY, get_error

ONE_BOOKING = [("Framing", THURSDAY)]


class ProcessKilledError(Exception):
    pass


@pytest.fixture
def time_out_next_booking(monkeypatch):
    """The next booking call times out. Returns a list with a function that makes it commit."""
    schedule_inspection, late_commits = AccelaClient.schedule_inspection, []

    def time_out_once(*arguments):
        if late_commits:
            return schedule_inspection(*arguments)
        late_commits.append(lambda: schedule_inspection(*arguments))
        raise UnknownOutcomeError("Accela call failed with ReadTimeout")

    monkeypatch.setattr(AccelaClient, "schedule_inspection", time_out_once)
    return late_commits


def get_sync_state(driver):
    [inspection] = driver.list_inspections()
    return inspection["syncState"]


@pytest.mark.parametrize("fault_kind", ["emse_error", "error_after_commit", "token_expired"])
def test_misleading_response_still_books_once(driver, accela_fake, fault_kind):
    accela_fake.add_fault(fault_kind, operation="schedule")

    inspection = driver.submit_request().json

    assert (inspection["status"], inspection["syncState"]) == ("requested", "synced")
    assert driver.list_agency_bookings() == ONE_BOOKING


def test_earlier_inspection_of_the_type_is_not_taken_for_the_request(driver, accela_fake):
    driver.add_at_agency(state="fail", day_offset=-1)
    accela_fake.add_fault("refusal", operation="schedule")

    assert driver.submit_request().json["syncState"] == "error"


def test_booked_placeholder_is_recognized_after_an_error(create_driver, accela_fake):
    driver = create_driver(inspections=[{"type": "Framing", "state": "placeholder"}])
    accela_fake.add_fault("error_after_commit", operation="schedule")

    assert driver.submit_request().json["syncState"] == "synced"


def test_500_is_a_refusal_only_once_the_record_can_be_read(driver, accela_fake, monkeypatch):
    accela_fake.add_fault("refusal", operation="schedule")
    with monkeypatch.context() as patch:
        patch.setattr(AccelaClient, "list_inspections", lambda *_: Listing((), is_complete=False))
        assert driver.submit_request().json["syncState"] == "pending"

    driver.run_beat_after(seconds=10)

    assert driver.list_inspections()[0]["refusalReason"].startswith("Fees owed:")


@pytest.mark.parametrize("fault_kind", ["connection_failure", "unavailable"])
def test_unknown_outcome_is_resent_only_after_240_seconds(driver, accela_fake, fault_kind):
    accela_fake.add_fault(fault_kind, operation="schedule")
    driver.submit_request()

    driver.run_beat_after(seconds=239)
    assert (get_sync_state(driver), driver.list_agency_bookings()) == ("pending", [])

    driver.run_beat_after(seconds=60)
    assert (get_sync_state(driver), driver.list_agency_bookings()) == ("synced", ONE_BOOKING)


def test_response_that_times_out_is_reconciled(driver, accela_fake, override_settings):
    override_settings(accela_timeout_seconds=2)
    accela_fake.add_fault("late_response", operation="schedule")
    driver.submit_request()

    driver.run_beat_after(seconds=300)

    assert (get_sync_state(driver), driver.list_agency_bookings()) == ("synced", ONE_BOOKING)


def test_late_commit_is_adopted_and_not_resent(driver, time_out_next_booking):
    driver.submit_request()
    driver.run_beat_after(seconds=225)

    time_out_next_booking[0]()
    driver.run_beat_after(seconds=60)

    assert (get_sync_state(driver), driver.list_agency_bookings()) == ("synced", ONE_BOOKING)


def test_poll_adopts_a_late_commit_rather_than_importing_it(driver, time_out_next_booking):
    inspection_id = driver.submit_request().json["id"]

    time_out_next_booking[0]()
    driver.poll_agency()

    assert [(i["id"], i["status"]) for i in driver.list_inspections()] == [
        (inspection_id, "scheduled")
    ]


def test_incomplete_list_never_justifies_a_resend(driver, time_out_next_booking, monkeypatch):
    driver.submit_request()
    monkeypatch.setattr(AccelaClient, "list_inspections", lambda *_: Listing((), is_complete=False))

    driver.run_beat_after(seconds=600)

    assert (get_sync_state(driver), driver.list_agency_bookings()) == ("pending", [])


def test_slow_agency_does_not_delay_the_response(driver, override_settings, monkeypatch):
    schedule_inspection = AccelaClient.schedule_inspection
    has_call_started, has_responded = Event(), Event()

    def schedule_after_response(*arguments):
        has_call_started.set()
        has_responded.wait(60)
        return schedule_inspection(*arguments)

    monkeypatch.setattr(AccelaClient, "schedule_inspection", schedule_after_response)
    override_settings(agency_write_wait_seconds=0.01)

    assert driver.submit_request().json["syncState"] == "pending"
    has_call_started.wait(60)
    has_responded.set()
    with hold_record_lock(driver.permit_id, timeout_seconds=60):
        assert (get_sync_state(driver), driver.list_agency_bookings()) == ("synced", ONE_BOOKING)


def test_rate_limit_is_honoured(driver, accela_fake):
    accela_fake.add_fault("rate_limit", operation="schedule", delay_seconds=90)
    driver.submit_request()

    driver.run_beat_after(seconds=89)
    assert driver.list_agency_bookings() == []

    driver.run_beat_after(seconds=1)
    assert driver.list_agency_bookings() == ONE_BOOKING


def test_outage_leaves_the_request_pending_until_it_ends(driver, accela_fake):
    accela_fake.add_fault("unavailable", count=None)
    assert driver.submit_request().json["syncState"] == "pending"

    accela_fake.clear_faults()
    driver.run_beat_after(seconds=10)

    assert (get_sync_state(driver), driver.list_agency_bookings()) == ("synced", ONE_BOOKING)


def test_calendar_is_checked_once_the_outage_ends(driver, accela_fake):
    accela_fake.add_fault("unavailable", count=None)
    driver.submit_request()

    accela_fake.clear_faults()
    accela_fake.context.state.full_dates["riverton"] = [date.fromisoformat(THURSDAY)]
    driver.run_beat_after(seconds=10)

    assert driver.list_inspections()[0]["refusalCode"] == "date_unavailable"


def test_stale_date_is_refused_even_while_the_agency_is_down(driver, accela_fake):
    accela_fake.add_fault("unavailable", count=None)
    driver.submit_request()

    driver.run_beat_after(days=2)

    [inspection] = driver.list_inspections()
    assert (inspection["refusalCode"], inspection["preferredDate"]) == ("date_too_soon", THURSDAY)
    assert len(driver.list_notifications("refused")) == 1


def test_writes_of_a_permit_keep_their_order(driver, accela_fake):
    accela_fake.add_fault("connection_failure", operation="schedule")
    driver.submit_request(type="Framing")
    driver.submit_request(type="Drywall")
    assert driver.list_agency_bookings() == []

    driver.run_beat_after(seconds=240)

    assert driver.list_agency_bookings() == [("Framing", THURSDAY), ("Drywall", THURSDAY)]


def test_stalled_write_blocks_no_other_user(driver, other_client, accela_fake):
    accela_fake.add_fault("connection_failure", operation="schedule")
    driver.submit_request(type="Framing")

    assert driver.submit_request(type="Drywall", client=other_client).json["syncState"] == "synced"


@pytest.mark.parametrize("commit_index", range(4))
def test_process_killed_before_any_commit_books_once(driver, monkeypatch, commit_index):
    commit_indexes = count()

    def commit_or_raise():
        if next(commit_indexes) == commit_index:
            raise ProcessKilledError
        commit()

    monkeypatch.setattr(delivery, "commit", commit_or_raise)
    assert driver.submit_request().json["syncState"] == "pending"

    driver.run_beat_after(seconds=10)

    assert (get_sync_state(driver), driver.list_agency_bookings()) == ("synced", ONE_BOOKING)


def test_process_killed_just_before_the_call_books_once(driver, monkeypatch):
    def raise_process_killed(*_):
        raise ProcessKilledError

    with monkeypatch.context() as patch:
        patch.setattr(delivery, "call_agency", raise_process_killed)
        driver.submit_request()

    driver.run_beat_after(seconds=240)

    assert (get_sync_state(driver), driver.list_agency_bookings()) == ("synced", ONE_BOOKING)


def test_expired_link_accepts_no_request(driver):
    get_user_link(driver.user_id).status = "expired"
    commit()

    assert get_error(driver.submit_request()) == (409, "link_expired")


def test_queued_request_waits_for_an_expired_link(driver, accela_fake):
    accela_fake.add_fault("rate_limit", operation="schedule")
    driver.submit_request()
    get_user_link(driver.user_id).status = "expired"
    commit()

    driver.run_beat_after(seconds=60)
    assert driver.list_agency_bookings() == []

    get_user_link(driver.user_id).status = "active"
    commit()
    driver.run_beat_after(seconds=60)
    assert driver.list_agency_bookings() == ONE_BOOKING


@pytest.mark.parametrize("fault_kind", ["rate_limit", "connection_failure"])
def test_unlinking_sends_nothing_more_and_frees_the_type(
    driver, other_client, accela_fake, fault_kind
):
    accela_fake.add_fault(fault_kind, operation="schedule")
    driver.submit_request()

    delete_link(get_user_link(driver.user_id))
    commit()
    driver.run_beat_after(seconds=240)

    assert driver.list_agency_bookings() == []
    assert driver.submit_request(client=other_client).json["syncState"] == "synced"


def test_pruning_keeps_open_writes(driver, accela_fake):
    driver.submit_request(type="Drywall")
    accela_fake.add_fault("connection_failure", operation="schedule")
    driver.submit_request()
    driver.advance_clock(days=61)

    prune_closed_writes()

    assert db.session.scalars(select(AgencyWrite.state)).all() == ["sent"]
