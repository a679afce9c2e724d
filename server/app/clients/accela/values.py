"""Pure readers of Accela's scalar values. A missing or malformed value gives None."""

import html
import re
from datetime import UTC, date, datetime, time
from typing import Any
from zoneinfo import ZoneInfo

import nh3

from app.text import collapse_whitespace, truncate_text

JsonObject = dict[str, Any]

MAX_REASON_LENGTH = 500
# Agencies store years such as 0001 and 9999 for "no date".
PLAUSIBLE_YEARS = range(1901, 2200)
CLOCK_TIME_PATTERN = re.compile(r"(\d{1,2}):(\d{2})(?::\d{2})?\s*([AP]M)?$", re.IGNORECASE)
BLOCK_TAG_PATTERN = re.compile(r"</?(?:br|p|div|li|tr|td|h\d)\b", re.IGNORECASE)
# PostgreSQL text cannot hold NUL or an unpaired surrogate.
UNSTORABLE_PATTERN = re.compile("[\x00\ud800-\udfff]")


def get_text(value: Any) -> str | None:
    """Return a string or an integer as trimmed text, and an enumeration's display text."""
    if isinstance(value, dict):
        return get_text(value.get("text")) or get_text(value.get("value"))
    if isinstance(value, bool) or not isinstance(value, str | int):
        return None
    return UNSTORABLE_PATTERN.sub("", str(value)).strip() or None


def get_code(value: Any) -> str | None:
    """Return an enumeration's language-independent value, else its text."""
    return get_text(get_object(value).get("value")) or get_text(value)


def get_object(value: Any) -> JsonObject:
    return value if isinstance(value, dict) else {}


def get_objects(value: Any) -> list[JsonObject]:
    return [item for item in value if isinstance(item, dict)] if isinstance(value, list) else []


def get_flag(value: Any, *, default: bool) -> bool:
    if isinstance(value, bool):
        return value
    return {"Y": True, "N": False}.get((get_text(value) or "").upper(), default)


def require_text(source: JsonObject, key: str) -> str:
    text = get_text(source.get(key))
    if text is None:
        raise ValueError(f"required field {key!r} is missing")
    return text


def join_words(*values: Any) -> str | None:
    return " ".join(filter(None, map(get_text, values))) or None


def strip_markup(value: Any) -> str | None:
    """Return an agency's HTML message as one line of at most MAX_REASON_LENGTH characters."""
    spaced_markup = BLOCK_TAG_PATTERN.sub(r" \g<0>", get_text(value) or "")
    text = collapse_whitespace(html.unescape(nh3.clean(spaced_markup, tags=set())))
    return truncate_text(text, MAX_REASON_LENGTH) or None


def parse_date(value: Any) -> date | None:
    try:
        parsed_date = date.fromisoformat((get_text(value) or "")[:10])
    except ValueError:
        return None
    return parsed_date if parsed_date.year in PLAUSIBLE_YEARS else None


def parse_clock_time(value: Any, meridiem: Any = None) -> time | None:
    """Parse a 12-hour or 24-hour time. An hour above 12 wins over meridiem."""
    match = CLOCK_TIME_PATTERN.search(get_text(value) or "")
    if match is None:
        return None
    hour, minute = int(match[1]), int(match[2])
    period = (match[3] or get_text(meridiem) or "").upper()
    if hour <= 12 and period in ("AM", "PM"):
        hour = hour % 12 + (12 if period == "PM" else 0)
    return time(hour, minute) if hour < 24 and minute < 60 else None


def combine_local_time(
    day: date | None, clock_time: time | None, timezone: ZoneInfo
) -> datetime | None:
    """Return the instant in UTC, or None for midnight, which Accela sends for "no time".

    A local datetime in a skipped or repeated DST hour never equals its stored UTC value (PEP 495).
    """
    if day is None or clock_time is None or clock_time == time.min:
        return None
    return datetime.combine(day, clock_time, timezone).astimezone(UTC)


def parse_timestamp(value: Any, timezone: ZoneInfo) -> datetime | None:
    """Parse `yyyy-MM-dd HH:mm:ss`, which is in the agency's time zone."""
    if parse_date(value) is None:
        return None
    try:
        return datetime.fromisoformat(get_text(value) or "").replace(tzinfo=timezone)
    except ValueError:
        return None
