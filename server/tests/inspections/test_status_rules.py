from datetime import date, timedelta

import pytest

from app.inspections.status_rules import InspectionProgress, get_change_event
from tests.settings import NOW

REQUESTED = InspectionProgress("requested", preferred_date=date(2027, 1, 14))
SCHEDULED = InspectionProgress("scheduled", scheduled_at=NOW)
IN_PROGRESS = InspectionProgress("in_progress")
FAILED = InspectionProgress("completed", "fail")
PASSED = InspectionProgress("completed", "pass")
CANCELLED = InspectionProgress("cancelled")


@pytest.mark.parametrize(
    ("previous", "current", "expected_event"),
    [
        (REQUESTED, REQUESTED._replace(preferred_date=date(2027, 1, 15)), "requested"),
        (REQUESTED, SCHEDULED, "scheduled"),
        (REQUESTED, IN_PROGRESS, "in_progress"),
        (REQUESTED, PASSED, "completed"),
        (REQUESTED, CANCELLED, "declined"),
        (SCHEDULED, REQUESTED, "requested"),
        (SCHEDULED, SCHEDULED._replace(scheduled_at=NOW + timedelta(hours=4)), "moved"),
        (SCHEDULED, IN_PROGRESS, "in_progress"),
        (SCHEDULED, FAILED, "completed"),
        (SCHEDULED, CANCELLED, "cancelled"),
        (IN_PROGRESS, SCHEDULED, "scheduled"),
        (IN_PROGRESS, PASSED, "completed"),
        (IN_PROGRESS, CANCELLED, "cancelled"),
        (InspectionProgress("completed"), PASSED, "completed"),
        (FAILED, PASSED, "corrected"),
        (PASSED, FAILED, "corrected"),
        (PASSED, SCHEDULED, "scheduled"),
        (PASSED, CANCELLED, "cancelled"),
        (CANCELLED, SCHEDULED, "scheduled"),
    ],
)
def test_agency_change_has_an_event(previous, current, expected_event):
    assert get_change_event(previous, current) == expected_event


@pytest.mark.parametrize("progress", [REQUESTED, SCHEDULED, IN_PROGRESS, PASSED, CANCELLED])
def test_unchanged_progress_has_no_event(progress):
    assert get_change_event(progress, progress) is None
