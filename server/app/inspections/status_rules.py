"""Pure rules for status transitions: the timeline event and notification of an agency's change."""

from datetime import date, datetime
from typing import NamedTuple

from app.models.inspection import InspectionResult, InspectionStatus, TimelineEventName
from app.models.notification import NotificationKind

# These can be rescheduled or cancelled, and block another request of their type.
BOOKED_STATUSES = ("requested", "scheduled")
OPEN_STATUSES = (*BOOKED_STATUSES, "in_progress")
RESULTS_WITH_FAILED_ITEMS = ("fail", "partial")

# "requested" comes from the agency only when it withdraws or changes a date.
NOTIFICATION_KINDS: dict[TimelineEventName, NotificationKind] = {
    "requested": "moved",
    "scheduled": "scheduled",
    "moved": "moved",
    "completed": "result",
    "corrected": "result",
    "cancelled": "cancelled",
    "declined": "cancelled",
}


class InspectionProgress(NamedTuple):
    status: InspectionStatus
    result: InspectionResult = "none"
    scheduled_at: datetime | None = None
    preferred_date: date | None = None


def get_change_event(
    previous: InspectionProgress, current: InspectionProgress
) -> TimelineEventName | None:
    """Return the event for the agency's change from previous to current, if it is one."""
    has_status_changed = previous.status != current.status
    match current.status:
        case "requested" if has_status_changed or previous.preferred_date != current.preferred_date:
            return "requested"
        case "scheduled" if has_status_changed:
            return "scheduled"
        case "scheduled" if previous.scheduled_at != current.scheduled_at:
            return "moved"
        case "in_progress" if has_status_changed:
            return "in_progress"
        case "completed" if has_status_changed or previous.result != current.result:
            return "completed" if previous.result == "none" else "corrected"
        case "cancelled" if has_status_changed:
            return "declined" if previous.status == "requested" else "cancelled"
    return None
