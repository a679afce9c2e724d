from dataclasses import asdict
from datetime import UTC, date, datetime, time

import pytest

from app.clients.accela import ChangeRestriction, Hold
from app.clients.accela.inspection_mapping import map_inspection, map_inspection_type
from app.clients.accela.record_mapping import map_comment, map_contact, map_hold, map_record

INSPECTION = {
    "id": 7,
    "type": {"id": 310, "text": "Framing"},
    "scheduleDate": "2027-01-14 00:00:00",
}


@pytest.mark.parametrize(
    ("clock_time", "meridiem", "expected_utc_hour"),
    [("01:00:00", "PM", 21), ("13:00", "AM", 21), ("12:00", "PM", 20), ("08:00:00", None, 16)],
)
def test_start_is_read_from_either_clock(tenant, clock_time, meridiem, expected_utc_hour):
    raw = {**INSPECTION, "scheduleStartTime": clock_time, "scheduleStartAMPM": meridiem}

    start_at = map_inspection(raw, tenant).scheduled_start_at

    assert start_at == datetime(2027, 1, 14, expected_utc_hour, tzinfo=UTC)


@pytest.mark.parametrize(
    ("day", "clock_time", "expected_start_at"),
    [
        pytest.param("2027-03-14", "02:30", datetime(2027, 3, 14, 10, 30, tzinfo=UTC), id="gap"),
        pytest.param("2027-11-07", "01:30", datetime(2027, 11, 7, 8, 30, tzinfo=UTC), id="fold"),
    ],
)
def test_start_in_a_dst_transition_equals_its_utc_value(tenant, day, clock_time, expected_start_at):
    raw = {**INSPECTION, "scheduleDate": day, "scheduleStartTime": clock_time}

    assert map_inspection(raw, tenant).scheduled_start_at == expected_start_at


def test_midnight_means_a_date_without_a_time(tenant):
    raw = {**INSPECTION, "scheduleStartTime": "12:00", "scheduleStartAMPM": "AM"}

    inspection = map_inspection(raw, tenant)

    assert (inspection.scheduled_date, inspection.scheduled_start_at) == (date(2027, 1, 14), None)


def test_result_comment_that_is_not_public_is_dropped(tenant):
    raw = {**INSPECTION, "resultComment": "Internal", "commentDisplay": "N"}

    assert map_inspection(raw, tenant).result_comment is None


@pytest.mark.parametrize(
    ("audiences", "is_restricted"),
    [
        (None, False),
        ([], False),
        (["All"], False),
        (["Record Creator Only", "All ACA Users"], False),
        (["Record Creator Only"], True),
        (["Record Creator and Licensed Professional"], True),
        ("Record Creator Only", True),
    ],
)
def test_result_comment_for_some_roles_is_dropped(tenant, audiences, is_restricted):
    raw = {**INSPECTION, "resultComment": "Fees owed", "commentPublicVisible": audiences}

    inspection = map_inspection(raw, tenant)

    assert inspection.result_comment == (None if is_restricted else "Fees owed")
    assert inspection.is_result_comment_restricted == is_restricted


def test_type_permissions_and_restrictions():
    inspection_type = map_inspection_type(
        {
            "id": 310,
            "value": "Framing",
            "schdulePermission": "REQUEST_ONLY_PENDING",
            "hasReschdulePermission": "N",
            "cancelRestriction": {"beforeScheduledTime": {"days": 1, "time": "03:00 PM"}},
            "rescheduleRestriction": {"beforeScheduledTime": {"days": 0, "hours": 0}},
        }
    )

    assert inspection_type.is_bookable
    assert not inspection_type.has_calendar
    assert not inspection_type.is_reschedulable
    assert inspection_type.cancel_restriction == ChangeRestriction(days=1, clock_time=time(15))
    assert inspection_type.reschedule_restriction is None


def test_record_with_only_an_id_is_kept(tenant):
    record = map_record({"id": "R-1"}, tenant)

    assert (record.number, record.status, record.address.street_line) == ("R-1", "pending", None)


def test_contact_holds_only_allow_listed_fields():
    contact = map_contact(
        {"fullName": "PAT KIM", "phone2": "5550100101", "socialSecurityNumber": "000-00-0000"}
    )

    assert asdict(contact) == {
        "key": "pat kim",
        "name": "Pat Kim",
        "company": None,
        "phone": "5550100101",
        "email": None,
    }


def test_contact_without_a_name_is_skipped():
    assert map_contact({"id": "1", "address": {}}) is None


def test_applied_hold_blocks():
    condition = {
        "name": "Fees",
        "severity": {"value": "Hold"},
        "publicDisplayMessage": "<b>Pay</b>",
    }

    assert map_hold(condition) == Hold("Fees", "Pay", is_blocking=True)


def test_resolved_hold_is_skipped():
    assert map_hold({"severity": {"value": "Hold"}, "statusType": "Not Applied"}) is None


def test_inactive_hold_is_skipped():
    assert map_hold({"severity": {"value": "Hold"}, "activeStatus": {"value": "I"}}) is None


def test_portal_users_comment_is_marked(tenant):
    assert map_comment({"id": 1, "createdBy": "PUBLICUSER42"}, tenant).is_from_citizen
