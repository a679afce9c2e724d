from datetime import datetime, time, timedelta
from zoneinfo import ZoneInfo

import pytest

from app.clients.accela import ChangeRestriction
from app.inspections.change_rules import get_change_deadline, get_change_error_code
from app.models.inspection import Inspection

ZONE = ZoneInfo("America/Los_Angeles")
START_AT = datetime(2027, 1, 14, 8, tzinfo=ZONE)


@pytest.mark.parametrize(
    ("restriction", "expected_deadline"),
    [
        (None, "2027-01-13T08:00-08:00"),
        (ChangeRestriction(hours=2), "2027-01-14T06:00-08:00"),
        (ChangeRestriction(days=2, hours=1), "2027-01-12T07:00-08:00"),
        (ChangeRestriction(days=1, clock_time=time(15)), "2027-01-13T15:00-08:00"),
        (ChangeRestriction(clock_time=time(6, 30)), "2027-01-14T06:30-08:00"),
        (ChangeRestriction(clock_time=time(15)), "2027-01-14T08:00-08:00"),
    ],
)
def test_type_restriction_replaces_the_agency_cutoff(restriction, expected_deadline):
    deadline = get_change_deadline(START_AT, 24, restriction, ZONE)

    assert deadline == datetime.fromisoformat(expected_deadline)


def test_unassigned_inspection_has_no_deadline():
    assert get_change_deadline(None, 24, ChangeRestriction(days=1), ZONE) is None


def test_cutoff_hours_are_elapsed_time_across_a_daylight_saving_change():
    deadline = get_change_deadline(datetime(2027, 3, 15, 8, tzinfo=ZONE), 48, None, ZONE)

    assert deadline == datetime(2027, 3, 13, 7, tzinfo=ZONE)


@pytest.mark.parametrize(
    ("action", "seconds_before_start", "expected_code"),
    [
        ("cancel", 3601, None),
        ("cancel", 3600, "cancel_cutoff_passed"),
        ("reschedule", 7201, None),
        ("reschedule", 7200, "reschedule_cutoff_passed"),
    ],
)
def test_change_is_refused_from_its_deadline(action, seconds_before_start, expected_code):
    inspection = Inspection(
        is_cancellable=True,
        is_reschedulable=True,
        cancel_deadline_at=START_AT - timedelta(hours=1),
        reschedule_deadline_at=START_AT - timedelta(hours=2),
    )
    now = START_AT - timedelta(seconds=seconds_before_start)

    assert get_change_error_code(inspection, action, now) == expected_code


@pytest.mark.parametrize("action", ["cancel", "reschedule"])
def test_change_needs_permission(action):
    inspection = Inspection(is_cancellable=False, is_reschedulable=False)

    assert get_change_error_code(inspection, action, START_AT) == "invalid_status"
