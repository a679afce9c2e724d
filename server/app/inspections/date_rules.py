"""Pure rules for the dates that can be requested. Dates are in the agency's time zone."""

from collections.abc import Collection
from datetime import date, datetime, time, timedelta

from app.models.agency import Agency

MAX_DAYS_AHEAD = 30
ONE_DAY = timedelta(days=1)


def get_local_date(instant: datetime, agency: Agency) -> date:
    return instant.astimezone(agency.zone).date()


def is_business_day(day: date, agency: Agency) -> bool:
    is_closed = any(closure["date"] == day.isoformat() for closure in agency.closed_dates)
    return day.isoweekday() in agency.work_days and not is_closed


def get_booking_deadline(day: date, agency: Agency) -> datetime:
    """Return the cutoff on the business day before day, or day's start if there is no cutoff."""
    if agency.next_day_cutoff_time is None:
        return datetime.combine(day, time.min, agency.zone)
    cutoff_day = day - ONE_DAY
    while not is_business_day(cutoff_day, agency):
        cutoff_day -= ONE_DAY
    return datetime.combine(cutoff_day, agency.next_day_cutoff_time, agency.zone)


def get_date_error_code(
    day: date, agency: Agency, now: datetime, available_dates: Collection[date] | None = None
) -> str | None:
    """Return why day cannot be requested. available_dates is None without an agency calendar."""
    days_ahead = (day - get_local_date(now, agency)).days
    if days_ahead < 1:
        return "date_too_soon"
    if days_ahead > MAX_DAYS_AHEAD:
        return "date_too_far"
    if not is_business_day(day, agency):
        return "date_closed"
    if now >= get_booking_deadline(day, agency):
        return "date_cutoff_passed"
    if available_dates is not None and day not in available_dates:
        return "date_unavailable"
    return None


def get_window_times(window: str, agency: Agency) -> tuple[time, time] | tuple[None, None]:
    """Return the start and end of window, or no times for "any"."""
    if window not in agency.window_hours:
        return None, None
    hours = agency.window_hours[window]
    return time.fromisoformat(hours["start"]), time.fromisoformat(hours["end"])


def get_window_opening(day: date, window: str | None, agency: Agency) -> datetime:
    """Return when an inspection on day starts, if the agency gave no time."""
    opening_time = agency.window_hours["pm" if window == "pm" else "am"]["start"]
    return datetime.combine(day, time.fromisoformat(opening_time), agency.zone)
