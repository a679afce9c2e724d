"""Builds what the agency receives for a request or a reschedule."""

from datetime import date

from app.clients.accela import Booking
from app.inspections.date_rules import get_window_times
from app.models.inspection import Inspection
from app.models.user import User
from app.phone_numbers import get_phone_digits
from app.projects.inspection_types import get_inspection_type

WINDOW_LABELS = {"am": "Morning (AM)", "pm": "Afternoon (PM)", "any": "Any time"}


def build_comment(inspection: Inspection, window: str, notes: str | None) -> str:
    """The agency has no field for the window or a phone extension, so staff read them here."""
    lines = [f"Preferred time: {WINDOW_LABELS[window]}"]
    if inspection.site_contact_name:
        lines.append(
            f"Site contact: {inspection.site_contact_name}, {inspection.site_contact_phone}"
        )
    return "\n".join([*lines, notes] if notes else lines)


def build_booking(
    inspection: Inspection, requestor: User, day: date, window: str, notes: str | None
) -> Booking:
    permit = inspection.permit
    inspection_type = get_inspection_type(permit, inspection.type)
    if inspection_type is None:
        raise ValueError(f"Permit {permit.id} has no inspection type {inspection.type!r}.")
    start_time, end_time = get_window_times(window, permit.agency)
    return Booking(
        record_external_id=permit.external_id,
        type_external_id=inspection_type.external_id,
        date=day,
        start_time=start_time,
        end_time=end_time,
        comment=build_comment(inspection, window, notes),
        requestor_name=requestor.display_name,
        requestor_phone=get_phone_digits(requestor.phone or ""),
        site_contact_name=inspection.site_contact_name,
        site_contact_phone=get_phone_digits(inspection.site_contact_phone or ""),
    )
