"""Changes that the agency makes, as the poller finds them."""

from datetime import time

import pytest

from app.clients.accela import AgencyInspection, Listing
from app.extensions import db
from app.inspections.agency_updates import apply_agency_listings
from app.models.project import Permit
from app.transactions import commit
from tests.database_helpers import record_statements
from tests.factories import create_permit
from tests.inspections.permit_driver import FRIDAY, THURSDAY, list_events


def test_assigned_date_and_inspector_are_announced(create_driver):
    driver = create_driver("marlow")
    inspection_id = driver.book_inspection()

    driver.change_at_agency(state="scheduled", date=FRIDAY, window="pm")

    inspection = driver.get_inspection(inspection_id)
    assert (inspection["status"], inspection["preferredDate"]) == ("scheduled", THURSDAY)
    assert inspection["scheduledAt"] == "2027-01-15T19:00:00+00:00"
    assert inspection["inspectorName"] == "Dele Okafor"
    assert inspection["inspectorContactId"] is not None
    assert len(driver.list_notifications("scheduled")) == 1


def test_date_without_a_time_starts_when_the_window_opens(driver):
    inspection_id = driver.book_inspection(window="pm")

    driver.change_at_agency(state="scheduled", window="any")

    inspection = driver.get_inspection(inspection_id)
    assert inspection["scheduledAt"] == "2027-01-14T20:00:00+00:00"
    assert inspection["hasScheduledTime"] is False
    assert driver.list_notifications("moved") == []


def test_move_is_announced_and_shifts_the_deadlines(driver):
    inspection_id = driver.book_inspection()

    driver.change_at_agency(state="scheduled", date=FRIDAY)

    inspection = driver.get_inspection(inspection_id)
    assert list_events(inspection)[-1] == "moved"
    assert inspection["rescheduleDeadlineAt"] == "2027-01-14T16:00:00+00:00"
    assert len(driver.list_notifications("moved")) == 1


def test_staff_reschedule_with_a_new_id_is_a_move(driver):
    inspection_id = driver.book_inspection()
    driver.record.inspections[0].state = "rescheduled"
    successor = driver.add_at_agency(state="scheduled", date=FRIDAY)

    driver.poll_agency()

    [inspection] = driver.list_inspections()
    assert (inspection["id"], inspection["externalId"]) == (inspection_id, str(successor.id))
    assert list_events(inspection)[-1] == "moved"


def test_arrival_estimate_is_stored_without_a_notification(driver):
    inspection_id = driver.book_inspection()

    driver.change_at_agency(state="scheduled", arrival_times=(time(9), time(10)))

    assert (
        driver.get_inspection(inspection_id)["estimatedArrivalEndAt"] == "2027-01-14T18:00:00+00:00"
    )
    assert driver.list_notifications("moved") == []


@pytest.mark.parametrize(
    ("agency_id", "expected_event"), [("marlow", "declined"), ("riverton", "cancelled")]
)
def test_field_case_4_later_decline_is_announced_with_its_reason(
    create_driver, agency_id, expected_event
):
    driver = create_driver(agency_id)
    inspection_id = driver.book_inspection()
    driver.advance_clock(hours=1)

    driver.change_at_agency(state="declined", comment="Plans are not approved yet.")

    inspection = driver.get_inspection(inspection_id)
    assert (inspection["status"], inspection["result"]) == ("cancelled", "none")
    assert list_events(inspection)[-1] == expected_event
    [notification] = driver.list_notifications("cancelled")
    assert "Plans are not approved yet." in notification.body


def test_inspection_in_progress_can_no_longer_be_changed(driver):
    inspection_id = driver.book_inspection()

    driver.change_at_agency(state="in_progress")

    inspection = driver.get_inspection(inspection_id)
    assert (inspection["status"], list_events(inspection)[-1]) == ("in_progress", "in_progress")
    assert (inspection["isCancellable"], inspection["isReschedulable"]) == (False, False)


def test_field_case_2_partial_approval_is_partial_and_can_be_requested_again(create_driver):
    driver = create_driver("marlow")
    inspection_id = driver.book_inspection()

    driver.change_at_agency(state="partial", status_text="Partial Approval", result_type="APPROVED")

    assert driver.get_inspection(inspection_id)["result"] == "partial"
    assert driver.list_notifications("result")[0].title.startswith("Partial")
    assert driver.submit_request(preferredDate=FRIDAY).json["syncState"] == "synced"


def test_booking_from_outside_the_app_is_imported_and_announced(driver):
    driver.add_at_agency(state="scheduled", date=THURSDAY, window="am")

    driver.poll_agency()

    [inspection] = driver.list_inspections()
    assert (inspection["status"], inspection["isCancellable"]) == ("scheduled", True)
    assert (inspection["preferredDate"], inspection["siteContactName"]) == (None, None)
    assert len(driver.list_notifications("scheduled")) == 1


def test_first_import_announces_nothing(create_driver):
    failure = {"type": "Footing", "state": "fail", "day_offset": -3, "failed_items": ["Rebar"]}
    driver = create_driver(inspections=[failure, {"type": "Framing", "state": "scheduled"}])

    assert ["Rebar"] in [item["failedItems"] for item in driver.list_inspections()]
    assert driver.list_notifications("result") + driver.list_notifications("scheduled") == []


@pytest.mark.parametrize(
    ("is_complete", "expected_status"), [(True, "cancelled"), (False, "scheduled")]
)
def test_only_a_complete_list_closes_a_missing_inspection(driver, is_complete, expected_status):
    inspection_id = driver.book_inspection()

    apply_agency_listings({db.session.get(Permit, driver.permit_id): Listing((), is_complete)})
    commit()

    assert driver.get_inspection(inspection_id)["status"] == expected_status


def test_result_that_the_agency_no_longer_lists_is_kept(driver):
    inspection_id = driver.book_inspection()
    driver.change_at_agency(state="pass")

    driver.record.inspections.clear()
    driver.poll_agency()

    assert driver.get_inspection(inspection_id)["result"] == "pass"


def test_poll_without_a_change_sends_no_inspection(create_driver):
    states = ["requested", "scheduled", "in_progress", "cancelled", "declined", "pass", "fail"]
    driver = create_driver(
        inspections=[{"type": "Roof", "state": s, "day_offset": 1} for s in states]
    )
    driver.book_inspection(window="any")
    cursor = driver.client.get("/sync").json["cursor"]
    driver.advance_clock(minutes=5)

    driver.poll_agency()

    changes = driver.client.get("/sync", query_string={"since": cursor}).json["changes"]
    assert changes.keys() <= {"agencyLinks"}


def test_import_query_count_does_not_grow_with_the_inspections(user, clock):
    def count_import_statements(inspection_count):
        permit = create_permit(user, last_polled_at=None)
        items = [
            AgencyInspection(
                str(index),
                "Framing",
                *[("completed", "pass"), ("completed", "fail"), ("scheduled", "none")][index % 3],
                scheduled_date=clock.now.date(),
                inspector_name="Jo Ortiz" if index % 2 else None,
            )
            for index in range(inspection_count)
        ]
        with record_statements() as statements:
            apply_agency_listings({permit: Listing(tuple(items))})
            commit()
        return len(statements)

    assert count_import_statements(200) == count_import_statements(6)
