"""Pure rules for when a booking can be rescheduled or cancelled."""

from datetime import UTC, datetime, timedelta
from zoneinfo import ZoneInfo

from app.clients.accela import ChangeRestriction
from app.models.inspection import Inspection, PendingAction


def get_change_deadline(
    start_at: datetime | None,
    cutoff_hours: int,
    restriction: ChangeRestriction | None,
    zone: ZoneInfo,
) -> datetime | None:
    """Return the instant from which a change is refused, or None while start_at is unassigned.

    The inspection type's restriction, if it has one, replaces the agency's cutoff_hours.
    """
    if start_at is None:
        return None
    restriction = restriction or ChangeRestriction(hours=cutoff_hours)
    if restriction.clock_time is None:
        # In UTC, so that the duration holds across a daylight saving change.
        return start_at.astimezone(UTC) - timedelta(days=restriction.days, hours=restriction.hours)
    day = start_at.astimezone(zone).date() - timedelta(days=restriction.days)
    return min(start_at, datetime.combine(day, restriction.clock_time, zone))


def get_change_error_code(
    inspection: Inspection, action: PendingAction, now: datetime
) -> str | None:
    if action == "cancel":
        is_permitted, deadline = inspection.is_cancellable, inspection.cancel_deadline_at
    else:
        is_permitted, deadline = inspection.is_reschedulable, inspection.reschedule_deadline_at
    if not is_permitted:
        return "invalid_status"
    if deadline is not None and now >= deadline:
        return f"{action}_cutoff_passed"
    return None
