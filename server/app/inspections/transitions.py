"""Changes to an Inspection row that the user's actions and the agency's updates share."""

from datetime import datetime

from app.clients.accela import AgencyInspection, InspectionType
from app.clock import get_now
from app.inspections.change_rules import get_change_deadline
from app.inspections.status_rules import BOOKED_STATUSES
from app.models.base import JsonObject
from app.models.inspection import Inspection, TimelineEventName
from app.models.project import Permit
from app.projects.inspection_types import get_inspection_type

# Stands for a type that the permit no longer lists. Rescheduling needs the type's id.
UNLISTED_TYPE = InspectionType(external_id="", name="", is_reschedulable=False)


def append_event(
    inspection: Inspection, name: TimelineEventName, occurred_at: datetime | None = None
) -> None:
    event: JsonObject = {"event": name, "at": (occurred_at or get_now()).isoformat()}
    if name in ("scheduled", "moved") and inspection.scheduled_at:
        event["scheduledAt"] = inspection.scheduled_at.isoformat()
    if name in ("completed", "corrected"):
        event["result"] = inspection.result
    inspection.timeline = [*inspection.timeline, event]


def set_external_id(inspection: Inspection, external_id: str) -> None:
    if inspection.external_id not in (None, external_id):
        previous_ids = [*inspection.superseded_external_ids, inspection.external_id]
        inspection.superseded_external_ids = previous_ids
    inspection.external_id = external_id


def update_change_permissions(inspection: Inspection, permit: Permit) -> None:
    """Derive whether and until when inspection can be cancelled and rescheduled."""
    if inspection.status not in BOOKED_STATUSES:
        inspection.is_cancellable = inspection.is_reschedulable = False
        inspection.cancel_deadline_at = inspection.reschedule_deadline_at = None
        return

    agency, start_at = permit.agency, inspection.scheduled_at
    inspection_type = get_inspection_type(permit, inspection.type) or UNLISTED_TYPE
    inspection.is_cancellable = inspection_type.is_cancellable
    inspection.is_reschedulable = inspection_type.is_reschedulable
    inspection.cancel_deadline_at = get_change_deadline(
        start_at, agency.cancel_cutoff_hours, inspection_type.cancel_restriction, agency.zone
    )
    inspection.reschedule_deadline_at = get_change_deadline(
        start_at,
        agency.reschedule_cutoff_hours,
        inspection_type.reschedule_restriction,
        agency.zone,
    )


def mark_requested(inspection: Inspection, booking: AgencyInspection) -> None:
    """Record that the agency has the request. Only a later read of the record confirms a date."""
    set_external_id(inspection, booking.external_id)
    inspection.status = "requested"
    inspection.sync_state = "synced"
    inspection.raw_status = None
    inspection.scheduled_at = inspection.scheduled_end_at = None
    inspection.has_scheduled_time = False
    inspection.estimated_arrival_start_at = inspection.estimated_arrival_end_at = None
    update_change_permissions(inspection, inspection.permit)


def mark_cancelled(inspection: Inspection) -> None:
    inspection.status = "cancelled"
    inspection.raw_status = None
    update_change_permissions(inspection, inspection.permit)
