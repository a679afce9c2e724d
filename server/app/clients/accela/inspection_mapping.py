"""Pure mapping of inspections, their types and checklists, and of a booking's request body."""

from datetime import date, datetime, time
from typing import Any

from app.clients.accela.entities import (
    AgencyInspection,
    Booking,
    ChangeRestriction,
    InspectionType,
    Tenant,
)
from app.clients.accela.mapping import is_failed_checklist_item, map_inspection_status
from app.clients.accela.values import (
    JsonObject,
    combine_local_time,
    get_code,
    get_flag,
    get_object,
    get_text,
    parse_clock_time,
    parse_date,
    require_text,
)

# The values of commentPublicVisible that include every user of a record.
UNRESTRICTED_AUDIENCES = ("all", "all aca users")


def map_inspection(inspection: JsonObject, tenant: Tenant) -> AgencyInspection:
    """Raise ValueError if the inspection has no id or type."""

    def get_instant(day: date | None, prefix: str) -> datetime | None:
        clock_time = parse_clock_time(
            inspection.get(f"{prefix}Time"), inspection.get(f"{prefix}AMPM")
        )
        return combine_local_time(day, clock_time, tenant.timezone)

    status, result = map_inspection_status(inspection, tenant.inspection_status_overrides)
    scheduled_date = parse_date(inspection.get("scheduleDate"))
    completed_date = parse_date(inspection.get("completedDate"))
    is_comment_public = all(
        get_flag(inspection.get(key), default=True) for key in ("commentDisplay", "publicVisible")
    )
    comment = get_text(inspection.get("resultComment")) if is_comment_public else None
    is_comment_restricted = comment is not None and has_restricted_audience(inspection)
    return AgencyInspection(
        external_id=require_text(inspection, "id"),
        type_name=require_text(inspection, "type"),
        type_external_id=get_text(get_object(inspection.get("type")).get("id")),
        status=status,
        result=result,
        raw_status=get_text(inspection.get("status")),
        desired_date=parse_date(inspection.get("desiredDate")),
        scheduled_date=scheduled_date,
        scheduled_start_at=get_instant(scheduled_date, "scheduleStart"),
        scheduled_end_at=get_instant(scheduled_date, "scheduleEnd"),
        estimated_arrival_start_at=get_instant(scheduled_date, "estimatedStart"),
        estimated_arrival_end_at=get_instant(scheduled_date, "estimatedEnd"),
        completed_date=completed_date,
        completed_at=get_instant(completed_date, "completed"),
        submitted_at=get_instant(parse_date(inspection.get("submitDate")), "submit"),
        inspector_external_id=get_text(inspection.get("inspectorId")),
        inspector_name=get_text(inspection.get("inspectorFullName")),
        result_comment=None if is_comment_restricted else comment,
        is_result_comment_restricted=is_comment_restricted,
        request_comment=get_text(inspection.get("requestComment")),
    )


def has_restricted_audience(inspection: JsonObject) -> bool:
    """Whether only some roles, such as "Record Creator Only", may read the result comment."""
    value = inspection.get("commentPublicVisible")
    audiences = list(filter(None, map(get_text, value if isinstance(value, list) else [value])))
    return bool(audiences) and not any(name.lower() in UNRESTRICTED_AUDIENCES for name in audiences)


def map_inspection_type(raw_type: JsonObject) -> InspectionType:
    """The misspelled keys are Accela's."""
    name = get_text(raw_type)
    if name is None:
        raise ValueError("inspection type has neither 'text' nor 'value'")
    permission = get_code(raw_type.get("schdulePermission"))
    return InspectionType(
        external_id=require_text(raw_type, "id"),
        name=name,
        is_required=get_flag(raw_type.get("isRequired"), default=False),
        is_bookable=get_flag(raw_type.get("hasSchdulePermission"), default=permission != "NONE"),
        has_calendar=permission in ("SCHEDULE_USING_CALENDAR", None),
        is_cancellable=get_flag(raw_type.get("hasCancelPermission"), default=True),
        is_reschedulable=get_flag(raw_type.get("hasReschdulePermission"), default=True),
        cancel_restriction=map_restriction(raw_type.get("cancelRestriction")),
        reschedule_restriction=map_restriction(raw_type.get("rescheduleRestriction")),
    )


def map_restriction(restriction: Any) -> ChangeRestriction | None:
    """Return None if the agency has set no value, so that its default cutoff applies."""
    limit = get_object(get_object(restriction).get("beforeScheduledTime"))
    mapped_restriction = ChangeRestriction(
        days=_parse_count(limit.get("days")),
        hours=_parse_count(limit.get("hours")),
        clock_time=parse_clock_time(limit.get("time")),
    )
    return None if mapped_restriction == ChangeRestriction() else mapped_restriction


def map_failed_item(item: JsonObject, tenant: Tenant) -> str | None:
    """Return "item: comment" for a failed checklist item, and None for any other."""
    if not is_failed_checklist_item(item, tenant.inspection_status_overrides):
        return None
    parts = (get_text(item.get("checklistItem")), get_text(item.get("comment")))
    return ": ".join(filter(None, parts)) or None


def build_booking_body(booking: Booking) -> JsonObject:
    requestor_first_name, requestor_last_name = _split_name(booking.requestor_name)
    contact_first_name, contact_last_name = _split_name(booking.site_contact_name)
    type_id = booking.type_external_id
    contact = {
        "firstName": contact_first_name,
        "lastName": contact_last_name,
        "phone1": booking.site_contact_phone,
    }
    return _omit_empty_values(
        {
            "recordId": {"id": booking.record_external_id},
            "type": {"id": int(type_id) if type_id.isdecimal() else type_id},
            "scheduleDate": booking.date.isoformat(),
            **_format_clock_time("scheduleStart", booking.start_time),
            **_format_clock_time("scheduleEnd", booking.end_time),
            "requestComment": booking.comment,
            "requestorFirstName": requestor_first_name,
            "requestorLastName": requestor_last_name,
            "requestorPhone": booking.requestor_phone,
            "contact": _omit_empty_values(contact),
        }
    )


def _parse_count(value: Any) -> int:
    text = get_text(value) or ""
    return int(text) if text.isdecimal() and len(text) <= 4 else 0


def _split_name(name: str | None) -> tuple[str, str]:
    first_name, _, last_name = (name or "").strip().partition(" ")
    return first_name, last_name


def _format_clock_time(prefix: str, clock_time: time | None) -> JsonObject:
    if clock_time is None:
        return {}
    return {
        f"{prefix}Time": clock_time.strftime("%I:%M"),
        f"{prefix}AMPM": "AM" if clock_time.hour < 12 else "PM",
    }


def _omit_empty_values(values: JsonObject) -> JsonObject:
    return {key: value for key, value in values.items() if value}
