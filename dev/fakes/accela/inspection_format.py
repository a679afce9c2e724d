"""Inspections, their types and their checklists in Accela's wire format."""

from datetime import datetime, time

from fakes.accela.agencies import Agency, get_agency
from fakes.accela.catalog import INSPECTION_TYPE_IDS, RECORD_KINDS, STAFF_ONLY_TYPE
from fakes.accela.envelope import Json, create_enumeration, format_timestamp, omit_empty
from fakes.accela.models import Inspection, Record
from fakes.accela.record_format import serialize_record_id

RESULT_GROUP = "BLD_STANDARD"
CHECKLIST_STATUS_GROUP = "BLD_CHECKLIST"
PASSING_CHECKLIST_ITEMS = ("Approved plans on site", "Address visible from street")

LIFECYCLE_STATUSES = {
    "placeholder": "Pending",
    "requested": "Pending",
    "scheduled": "Scheduled",
    "rescheduled": "Rescheduled",
    "cancelled": "Cancelled",
}
# Accela has no partial result type, and agencies file cancellations under DENIED.
RESULT_TYPES = {
    "pass": "APPROVED",
    "partial": "APPROVED",
    "fail": "DENIED",
    "cancelled": "DENIED",
    "declined": "DENIED",
    "in_progress": "PENDING",
}
# A failure shares its category with cancellations.
CATEGORIES = {
    "placeholder": "Insp Pending",
    "requested": "Insp Pending",
    "scheduled": "Insp Scheduled",
    "in_progress": "Insp Scheduled",
    "rescheduled": "Insp Rescheduled",
    "cancelled": "Insp Cancelled",
    "declined": "Insp Cancelled",
    "fail": "Insp Cancelled",
    "partial": "Insp Completed",
    "pass": "Insp Completed",
}


def get_status_text(agency: Agency, inspection: Inspection) -> str:
    if inspection.status_text is not None:
        return inspection.status_text
    return (LIFECYCLE_STATUSES | agency.inspection_statuses)[inspection.state]


def _serialize_time(agency: Agency, prefix: str, value: time | None) -> Json:
    if value is None:
        return {}
    time_format = "%H:%M:%S" if agency.has_24_hour_times else "%I:%M:%S"
    return {
        f"{prefix}Time": value.strftime(time_format),
        f"{prefix}AMPM": "AM" if value.hour < 12 else "PM",
    }


def _serialize_event(agency: Agency, prefix: str, value: datetime | None) -> Json:
    if value is None:
        return {}
    day = {f"{prefix}Date": format_timestamp(value.date())}
    return day | _serialize_time(agency, prefix, value.time())


def _serialize_schedule(agency: Agency, inspection: Inspection) -> Json:
    if inspection.state in ("requested", "declined"):
        day = {"desiredDate": format_timestamp(inspection.day)}
        return day | _serialize_time(agency, "desired", inspection.start_time)
    arrival_times = [value.strftime("%H:%M") for value in inspection.arrival_times or ()]
    return {
        "scheduleDate": format_timestamp(inspection.day),
        **_serialize_time(agency, "scheduleStart", inspection.start_time),
        **_serialize_time(agency, "scheduleEnd", inspection.end_time),
        **dict(zip(("estimatedStartTime", "estimatedEndTime"), arrival_times, strict=False)),
    }


def _serialize_type_reference(name: str) -> Json:
    return {"id": INSPECTION_TYPE_IDS[name], "group": "BLD_RES", "value": name, "text": name}


def serialize_inspection(record: Record, inspection: Inspection) -> Json:
    agency = get_agency(record.agency_id)
    result_type = inspection.result_type
    if result_type is None:
        result_type = RESULT_TYPES.get(inspection.state)
    values = {
        "id": inspection.id,
        "serviceProviderCode": agency.code,
        "recordId": serialize_record_id(record),
        "type": _serialize_type_reference(inspection.type),
        "status": create_enumeration(get_status_text(agency, inspection)),
        "resultType": result_type or None,
        "category": CATEGORIES[inspection.state],
        **_serialize_event(agency, "request", inspection.requested_at),
        **_serialize_event(agency, "submit", inspection.requested_at),
        **_serialize_schedule(agency, inspection),
        **_serialize_event(agency, "completed", inspection.completed_at),
        "inspectorId": inspection.inspector_id,
        "inspectorFullName": agency.inspectors.get(inspection.inspector_id or ""),
        "requestComment": inspection.request_comment,
        "contact": inspection.contact,
        "resultComment": inspection.result_comment,
        "commentDisplay": "Y" if inspection.is_comment_public else "N",
        "commentPublicVisible": [inspection.comment_audience],
        "publicVisible": "Y",
        "address": {},
    }
    return omit_empty(values)


def serialize_inspection_types(record: Record) -> list[Json]:
    """The misspelled keys are Accela's own."""
    agency, kind = get_agency(record.agency_id), RECORD_KINDS[record.kind]
    permission = "REQUEST_ONLY_PENDING" if agency.is_request_only else "SCHEDULE_USING_CALENDAR"

    def serialize_type(name: str) -> Json:
        is_public = name != STAFF_ONLY_TYPE
        flag = "Y" if is_public else "N"
        return {
            **_serialize_type_reference(name),
            "resultGroup": RESULT_GROUP,
            "isRequired": "Y" if name in kind.required_types else "N",
            "hasSchdulePermission": flag,
            "schdulePermission": permission if is_public else "NONE",
            "hasReschdulePermission": flag,
            "hasCancelPermission": flag,
            "allowMultiInspections": "N",
            **agency.type_restrictions.get(name, {}),
        }

    return [serialize_type(name) for name in (*kind.inspection_types, STAFF_ONLY_TYPE)]


def serialize_checklists(record: Record, inspection: Inspection) -> list[Json]:
    """Accela documents an `items` member, but does not return it."""
    if inspection.completed_at is None:
        return []
    checklist = {
        "id": inspection.id * 10,
        "inspectionId": str(inspection.id),
        "guideType": create_enumeration(inspection.type),
        "entityType": "INSPECTION",
        "recordId": serialize_record_id(record),
    }
    return [checklist]


def serialize_checklist_items(agency: Agency, inspection: Inspection) -> list[Json]:
    outcomes = dict.fromkeys(PASSING_CHECKLIST_ITEMS, "pass")
    outcomes |= dict.fromkeys(inspection.failed_items, "fail")
    outcomes["Special inspection report"] = "not_applicable"
    return [
        {
            "id": inspection.id * 1000 + index,
            "checklistId": inspection.id * 10,
            "checklist": inspection.type,
            "checklistItem": create_enumeration(text),
            "status": create_enumeration(agency.checklist_statuses[outcome]),
            "statusGroup": CHECKLIST_STATUS_GROUP,
            "isCritical": "N",
            "isMajorViolation": "N",
            "displayOrder": index,
        }
        for index, (text, outcome) in enumerate(outcomes.items(), start=1)
    ]


def serialize_status_group(group: str, statuses: dict[str, str]) -> Json:
    results = [
        {
            "result": create_enumeration(text),
            "resultType": RESULT_TYPES.get(state, "INFORMATIONAL"),
            "group": group,
            "displayOrder": index,
        }
        for index, (state, text) in enumerate(statuses.items(), start=1)
    ]
    return {"group": group, "results": results}
