"""The agency's rules for a booking that a citizen makes."""

import re
from datetime import date, time

from fakes.accela.catalog import INSPECTION_TYPE_IDS, RECORD_KINDS
from fakes.accela.envelope import Json
from fakes.accela.errors import RefusalError, ValidationError
from fakes.accela.models import Inspection, Record
from fakes.accela.operations import Caller
from fakes.context import get_state

TWELVE_HOUR_PATTERN = re.compile(r"(0?[1-9]|1[0-2]):([0-5]\d)")


def parse_date(value: object, field_name: str) -> date:
    try:
        return date.fromisoformat(str(value).removesuffix(" 00:00:00"))
    except ValueError as error:
        raise ValidationError(f"{field_name} must have the format yyyy-MM-dd.") from error


def _parse_time(body: Json, prefix: str) -> time | None:
    if f"{prefix}Time" not in body:
        return None
    match = TWELVE_HOUR_PATTERN.fullmatch(str(body[f"{prefix}Time"]))
    meridiem = body.get(f"{prefix}AMPM")
    if match is None or meridiem not in ("AM", "PM"):
        raise ValidationError(f"{prefix}Time must be hh:mm on a 12-hour clock, with {prefix}AMPM.")
    return time(int(match[1]) % 12 + (12 if meridiem == "PM" else 0), int(match[2]))


def get_type_name(record: Record, type_id: object) -> str:
    for name in RECORD_KINDS[record.kind].inspection_types:
        if str(INSPECTION_TYPE_IDS[name]) == str(type_id):
            return name
    raise ValidationError(f"Inspection type {type_id} cannot be scheduled on {record.id}.")


def is_day_open(caller: Caller, day: date) -> bool:
    full_dates = get_state().full_dates.get(caller.agency.id, [])
    return caller.agency.is_business_day(day) and day not in full_dates


def _run_before_script(caller: Caller, record: Record, day: date) -> None:
    """Duplicates and cutoffs pass on purpose: Accela is not known to enforce either."""
    statuses = caller.agency.record_statuses
    if record.status in (text for name, text in statuses.items() if name != "issued"):
        raise RefusalError(f"<b>Action cancelled</b><br>The permit’s status is {record.status}.")
    for hold in record.holds:
        if hold.severity != "Notice":
            raise RefusalError(f"<b>{hold.name}:</b><br><br>{hold.message or 'Call the office.'}")
    if day < caller.get_local_now().date() or not is_day_open(caller, day):
        raise RefusalError(f"<b>No inspector is available on {day:%m/%d/%Y}.</b>")


def build_booking(caller: Caller, record: Record, type_name: str, body: Json) -> Inspection:
    """Return the unsaved inspection that body asks for, or raise the agency's refusal."""
    day = parse_date(body.get("scheduleDate"), "scheduleDate")
    start_time, end_time = _parse_time(body, "scheduleStart"), _parse_time(body, "scheduleEnd")
    _run_before_script(caller, record, day)
    agency = caller.agency
    return Inspection(
        id=get_state().create_id(),
        record_id=record.id,
        type=type_name,
        state="requested" if agency.is_request_only else "scheduled",
        requested_at=caller.get_local_now(),
        requested_by=caller.account.login,
        day=day,
        start_time=start_time,
        end_time=end_time,
        inspector_id=None if agency.is_request_only else next(iter(agency.inspectors)),
        request_comment=body.get("requestComment"),
        contact=body.get("contact"),
    )
