"""Reschedules and cancels bookings, and tracks the corrections of a failed inspection."""

from datetime import date
from uuid import UUID

from app.agency_writes.handler import AGENCY_REFUSED
from app.agency_writes.service import create_write, deliver_and_wait
from app.clock import get_now
from app.errors import ApiError, ValidationFailedError
from app.extensions import db
from app.inspections.available_dates import fetch_dates_with_timeout
from app.inspections.base_handler import build_date_payload
from app.inspections.change_rules import get_change_error_code
from app.inspections.date_rules import get_date_error_code
from app.inspections.intake import find_replayed_write, hold_intake_lock
from app.inspections.queries import get_visible_inspection
from app.models.agency_write import AgencyWrite
from app.models.base import JsonObject
from app.models.inspection import Inspection, InspectionWindow, PendingAction
from app.models.user import User
from app.projects.access import get_active_link
from app.transactions import commit


def reschedule_inspection(
    user: User, inspection_id: UUID, day: date, window: InspectionWindow, idempotency_key: str
) -> None:
    inspection = get_visible_inspection(user, inspection_id)
    write = find_replayed_write(user, idempotency_key, "reschedule", inspection_id)
    if write is None:
        available_dates = fetch_dates_with_timeout(user, inspection.permit, inspection.type)
        payload = build_date_payload(day, window, available_dates is not None)
        date_error_code = get_date_error_code(
            day, inspection.permit.agency, get_now(), available_dates
        )
        write = submit_change(
            user, inspection, "reschedule", idempotency_key, payload, date_error_code
        )
    raise_if_refused(write, "reschedule")


def cancel_inspection(user: User, inspection_id: UUID, idempotency_key: str) -> None:
    inspection = get_visible_inspection(user, inspection_id)
    raise_if_refused(submit_change(user, inspection, "cancel", idempotency_key), "cancel")


def submit_change(
    user: User,
    inspection: Inspection,
    action: PendingAction,
    idempotency_key: str,
    payload: JsonObject | None = None,
    date_error_code: str | None = None,
) -> AgencyWrite:
    """Accept the change and try to deliver it, or return the write that has idempotency_key."""
    permit_id = inspection.permit_id
    with hold_intake_lock(permit_id):
        if write := find_replayed_write(user, idempotency_key, action, inspection.id):
            return write
        get_active_link(user, inspection.permit)
        if inspection.pending_action:
            raise create_change_error("invalid_status", action)
        if error_code := get_change_error_code(inspection, action, get_now()) or date_error_code:
            raise create_change_error(error_code, action)
        inspection.pending_action = action
        write = create_write(
            user,
            inspection.permit,
            action,
            inspection.id,
            payload=payload,
            idempotency_key=idempotency_key,
        )
        commit()
    deliver_and_wait(permit_id)
    return write


def raise_if_refused(write: AgencyWrite, action: PendingAction) -> None:
    if write.state != "refused":
        return
    if write.refusal_code == AGENCY_REFUSED:
        raise ApiError(422, AGENCY_REFUSED, write.refusal_reason or "The agency gave no reason.")
    raise create_change_error(str(write.refusal_code), action)


def create_change_error(code: str, action: PendingAction) -> ApiError:
    if code.startswith("date_"):
        return ValidationFailedError({"preferredDate": code})
    return ApiError(409, code, f"The inspection does not allow {action}: {code}.")


def set_correction_fixed(user: User, inspection_id: UUID, item: str, is_fixed: bool) -> None:
    """Tick or untick one failed item, for all of the permit's contractors."""
    inspection = get_visible_inspection(user, inspection_id)
    get_active_link(user, inspection.permit)
    db.session.refresh(inspection, with_for_update={"key_share": True})
    if item not in inspection.failed_items:
        raise ValidationFailedError({"item": "unknown_item"})
    inspection.fixed_items = [
        failed_item
        for failed_item in inspection.failed_items
        if (is_fixed if failed_item == item else failed_item in inspection.fixed_items)
    ]
    commit()
