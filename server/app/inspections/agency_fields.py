"""Copies the agency's values to an Inspection row. Equal values leave the row unchanged."""

from datetime import date, datetime

from app.clients.accela import AgencyInspection
from app.inspections.date_rules import get_window_opening
from app.models.agency import Agency
from app.models.inspection import Inspection, InspectionStatus

# All of a permit's users share one row, and the agency does not say which role each of them has.
RESTRICTED_COMMENT_NOTICE = (
    "The agency limits who can read this comment. Look for it on their permit website."
)


def get_status(item: AgencyInspection) -> InspectionStatus:
    match item.status:
        case "scheduled" if item.scheduled_date is None:
            return "requested"
        case "placeholder" | "superseded":
            return "requested"
        case status:
            return status


def copy_agency_fields(inspection: Inspection, item: AgencyInspection, agency: Agency) -> None:
    inspection.type = item.type_name
    inspection.status = get_status(item)
    inspection.raw_status = item.raw_status
    if inspection.inspector_name != item.inspector_name:
        inspection.inspector_name = item.inspector_name
        inspection.inspector_contact_id = None
    copy_requested_date(inspection, item)
    copy_schedule(inspection, item, agency)
    copy_outcome(inspection, item, agency)


def copy_requested_date(inspection: Inspection, item: AgencyInspection) -> None:
    """Follow the requested date while no assigned date says when the inspection is."""
    if inspection.status != "requested" and item.scheduled_date:
        return
    agency_dates = [day for day in (item.desired_date, item.scheduled_date) if day]
    if agency_dates and inspection.preferred_date not in agency_dates:
        inspection.preferred_date = agency_dates[0]


def copy_schedule(inspection: Inspection, item: AgencyInspection, agency: Agency) -> None:
    if inspection.status == "requested":
        inspection.scheduled_at = inspection.scheduled_end_at = None
        inspection.has_scheduled_time = False
    elif item.scheduled_date:
        inspection.scheduled_at = get_instant(
            inspection, item.scheduled_date, item.scheduled_start_at, agency
        )
        inspection.scheduled_end_at = item.scheduled_end_at
        inspection.has_scheduled_time = item.scheduled_start_at is not None
    inspection.estimated_arrival_start_at = item.estimated_arrival_start_at
    inspection.estimated_arrival_end_at = item.estimated_arrival_end_at


def copy_outcome(inspection: Inspection, item: AgencyInspection, agency: Agency) -> None:
    is_completed, is_cancelled = inspection.status == "completed", inspection.status == "cancelled"
    inspection.result = item.result
    is_restricted = item.is_result_comment_restricted
    comment = RESTRICTED_COMMENT_NOTICE if is_restricted else item.result_comment
    inspection.result_comments = None if is_cancelled else comment
    inspection.cancellation_reason = comment if is_cancelled else None
    inspection.has_completed_time = is_completed and item.completed_at is not None
    inspection.completed_at = (
        get_instant(inspection, item.completed_date, item.completed_at, agency)
        if is_completed and item.completed_date
        else None
    )


def get_instant(
    inspection: Inspection, day: date, exact_instant: datetime | None, agency: Agency
) -> datetime:
    return exact_instant or get_window_opening(day, inspection.window, agency)
