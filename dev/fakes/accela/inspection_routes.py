"""The /inspections and /settings/inspections calls."""

from datetime import date, timedelta

from flask import Blueprint, request

from fakes.accela import inspection_format
from fakes.accela.envelope import Json, format_timestamp, select_page, wrap_result
from fakes.accela.errors import AccelaError, NotFoundError, RefusalError, ValidationError
from fakes.accela.inspection_format import serialize_inspection
from fakes.accela.operations import Caller, handle_operation
from fakes.accela.scheduling import build_booking, get_type_name, is_day_open, parse_date
from fakes.context import get_state

CALENDAR_DAY_COUNT = 31
MAX_DAYS_AHEAD = 30

blueprint = Blueprint("inspections", __name__, url_prefix="/v4")


def _parse_ids(inspection_ids: str) -> list[int]:
    parts = inspection_ids.split(",")
    if not all(part.isdigit() for part in parts):
        raise ValidationError(f"Inspection ids must be integers, not {inspection_ids}.")
    return [int(part) for part in parts]


@blueprint.get("/inspections/availableDates")
@handle_operation("list_available_dates", "inspections")
def list_available_dates(caller: Caller) -> Json:
    record = caller.get_record(request.args.get("recordId", ""))
    get_type_name(record, request.args.get("typeId"))
    now = caller.get_local_now()
    start_date = parse_date(request.args.get("startDate", now.date()), "startDate")
    flags = (request.args.get("validateCutOffTime"), request.args.get("validateScheduleNumOfDays"))

    def is_bookable(day: date) -> bool:
        if flags != ("true", "true"):
            return True
        is_in_range = 1 <= (day - now.date()).days <= MAX_DAYS_AHEAD
        return is_in_range and not caller.agency.is_past_cutoff(day, now)

    days = (start_date + timedelta(days=offset) for offset in range(CALENDAR_DAY_COUNT))
    open_days, page = select_page([d for d in days if is_day_open(caller, d) and is_bookable(d)])
    return wrap_result([format_timestamp(day) for day in open_days]) | page


@blueprint.post("/inspections/schedule")
@handle_operation("schedule", "inspections")
def schedule_inspection(caller: Caller) -> Json:
    body = request.get_json()
    try:
        record_id, type_id = body["recordId"]["id"], body["type"]["id"]
    except (KeyError, TypeError) as error:
        raise ValidationError("recordId.id and type.id are required.") from error
    record = caller.get_record(record_id)
    inspection = build_booking(caller, record, get_type_name(record, type_id), body)
    get_state().add_inspection(inspection)
    return wrap_result(serialize_inspection(record, inspection))


@blueprint.put("/inspections/<int:inspection_id>/schedule")
@handle_operation("schedule", "inspections")
def schedule_pending_inspection(caller: Caller, inspection_id: int) -> Json:
    record, pending = caller.get_inspection(inspection_id)
    if pending.state not in ("placeholder", "requested"):
        raise RefusalError("Only a pending inspection can be scheduled.")
    inspection = build_booking(caller, record, pending.type, request.get_json())
    inspection.id = pending.id
    get_state().remove_inspection(pending)
    get_state().add_inspection(inspection)
    return wrap_result(serialize_inspection(record, inspection))


@blueprint.put("/inspections/<int:inspection_id>/reschedule")
@handle_operation("reschedule", "inspections")
def reschedule_inspection(caller: Caller, inspection_id: int) -> Json:
    record, previous = caller.get_inspection(inspection_id)
    if previous.state not in ("requested", "scheduled"):
        raise RefusalError("This inspection can no longer be rescheduled.")
    inspection = build_booking(caller, record, previous.type, request.get_json())
    previous.state = "rescheduled"
    get_state().add_inspection(inspection)
    return wrap_result(serialize_inspection(record, inspection))


@blueprint.delete("/inspections/<inspection_ids>/cancel")
@handle_operation("cancel", "inspections")
def cancel_inspections(caller: Caller, inspection_ids: str) -> Json:
    def cancel_inspection(inspection_id: int) -> Json:
        _, inspection = caller.get_inspection(inspection_id)
        if inspection.state in ("placeholder", "requested"):
            get_state().remove_inspection(inspection)
        elif inspection.state == "scheduled":
            inspection.state = "cancelled"
        else:
            message = "This inspection can no longer be cancelled."
            return {"id": inspection_id, "isSuccess": False, "code": "failed", "message": message}
        return {"id": inspection_id, "isSuccess": True}

    return wrap_result([cancel_inspection(item) for item in _parse_ids(inspection_ids)])


@blueprint.get("/inspections/<inspection_ids>")
@handle_operation("get_inspections", "inspections")
def get_inspections(caller: Caller, inspection_ids: str) -> Json:
    pairs = [caller.get_inspection(item) for item in reversed(_parse_ids(inspection_ids))]
    return wrap_result([serialize_inspection(*pair) for pair in pairs])


@blueprint.get("/inspections/<int:inspection_id>/checklists")
@handle_operation("list_checklists", "inspections")
def list_checklists(caller: Caller, inspection_id: int) -> Json:
    record, inspection = caller.get_inspection(inspection_id)
    return wrap_result(inspection_format.serialize_checklists(record, inspection))


@blueprint.get("/inspections/<int:inspection_id>/checklists/<int:checklist_id>/checklistItems")
@handle_operation("list_checklist_items", "inspections")
def list_checklist_items(caller: Caller, inspection_id: int, checklist_id: int) -> Json:
    record, inspection = caller.get_inspection(inspection_id)
    checklists = inspection_format.serialize_checklists(record, inspection)
    if all(checklist["id"] != checklist_id for checklist in checklists):
        raise NotFoundError(f"No checklist has the id {checklist_id}.")
    return wrap_result(inspection_format.serialize_checklist_items(caller.agency, inspection))


def _wrap_status_group(group: str, statuses: dict[str, str]) -> Json:
    if request.args.get("group", group) != group:
        return wrap_result([])
    return wrap_result([inspection_format.serialize_status_group(group, statuses)])


@blueprint.get("/settings/inspections/statuses")
@handle_operation("list_inspection_statuses", "inspections")
def list_inspection_statuses(caller: Caller) -> Json:
    return _wrap_status_group(inspection_format.RESULT_GROUP, caller.agency.inspection_statuses)


@blueprint.get("/settings/inspections/checklists/statuses")
@handle_operation("list_checklist_statuses", "inspections")
def list_checklist_statuses(caller: Caller) -> Json:
    if "group" not in request.args:
        raise ValidationError("group is required.")
    group = inspection_format.CHECKLIST_STATUS_GROUP
    return _wrap_status_group(group, caller.agency.checklist_statuses)


@blueprint.get("/inspectors")
@blueprint.get("/inspectors/<inspector_id>")
def reject_agency_only_call(inspector_id: str | None = None) -> Json:
    raise AccelaError(403, "forbidden", "This API is available to agency apps only.")
