"""Submits, resubmits and discards inspection requests."""

from dataclasses import asdict
from datetime import date
from uuid import UUID

from app.agency_writes.service import create_write, deliver_and_wait
from app.clock import get_now
from app.errors import ApiError, NotFoundError, ValidationFailedError
from app.extensions import db
from app.inspections.available_dates import fetch_dates_with_timeout
from app.inspections.base_handler import build_date_payload
from app.inspections.intake import find_replayed_write, hold_intake_lock
from app.inspections.queries import get_visible_inspection, list_permit_inspections
from app.inspections.request_rules import InspectionRequest, get_request_errors
from app.models.inspection import Inspection
from app.models.project import Permit
from app.models.user import User
from app.projects.access import get_accessible_permit
from app.transactions import commit


def submit_request(user: User, request: InspectionRequest, idempotency_key: str) -> None:
    """Accept request and try to deliver it. A repeat of an accepted request changes nothing."""
    if is_already_accepted(user, request, idempotency_key):
        return
    permit = get_accessible_permit(user, request.permit_id)
    available_dates = fetch_dates_with_timeout(user, permit, request.type)

    with hold_intake_lock(request.permit_id):
        if is_already_accepted(user, request, idempotency_key):
            return
        validate_request(request, permit, available_dates)
        save_pending_request(user, request)
        create_write(
            user,
            permit,
            "request",
            request.id,
            payload=build_date_payload(
                request.preferred_date, request.window, available_dates is not None
            ),
            idempotency_key=idempotency_key,
        )
        commit()
    deliver_and_wait(request.permit_id)


def is_already_accepted(user: User, request: InspectionRequest, idempotency_key: str) -> bool:
    """True for a known key, and for a new key on a request that has not been refused."""
    if find_replayed_write(user, idempotency_key, "request", request.id):
        return True
    inspection = db.session.get(Inspection, request.id)
    if inspection is None:
        return False
    if inspection.requested_by_user_id != user.id:
        # The same response as for a permit that does not exist.
        raise NotFoundError("Permit")
    return inspection.sync_state != "error"


def validate_request(
    request: InspectionRequest, permit: Permit, available_dates: list[date] | None
) -> None:
    inspections = list_permit_inspections(permit.id)
    errors = get_request_errors(request, permit, inspections, get_now(), available_dates)
    if errors:
        raise ValidationFailedError(errors)


def save_pending_request(user: User, request: InspectionRequest) -> None:
    """Add the row, or reset the refused one. Others will see it, so the refusal is erased."""
    pending_request = Inspection(
        **asdict(request) | {"notes": request.notes or None},
        requested_by_user_id=user.id,
        status="requested",
        sync_state="pending",
        refusal_code=None,
        refusal_reason=None,
        timeline=[],
    )
    db.session.merge(pending_request)


def discard_request(user: User, inspection_id: UUID) -> None:
    inspection = get_visible_inspection(user, inspection_id)
    with hold_intake_lock(inspection.permit_id):
        inspection = get_visible_inspection(user, inspection_id)
        if inspection.sync_state != "error":
            message = f"Only a refused request can be discarded; syncState={inspection.sync_state}."
            raise ApiError(409, "invalid_status", message)
        db.session.delete(inspection)
        commit()
