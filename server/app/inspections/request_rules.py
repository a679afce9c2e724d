"""Pure rules for the request form. The app repeats them offline, from the same table of cases."""

from collections.abc import Collection, Iterable
from dataclasses import dataclass
from datetime import date, datetime
from uuid import UUID

from app.inspections.date_rules import get_date_error_code
from app.inspections.status_rules import BOOKED_STATUSES
from app.models.inspection import Inspection, InspectionWindow
from app.models.project import BOOKABLE_PERMIT_STATUSES, Permit
from app.phone_numbers import is_valid_phone

MAX_NAME_LENGTH = 100
MAX_NOTES_LENGTH = 500


@dataclass(frozen=True)
class InspectionRequest:
    """The submitted form. Its text is trimmed."""

    id: UUID
    permit_id: UUID
    type: str
    preferred_date: date
    window: InspectionWindow
    site_contact_name: str
    site_contact_phone: str
    notes: str | None


def get_permit_error_code(permit: Permit) -> str | None:
    return None if permit.status in BOOKABLE_PERMIT_STATUSES else "permit_not_bookable"


def get_type_error_code(
    type_name: str, permit: Permit, other_inspections: Iterable[Inspection]
) -> str | None:
    if type_name not in permit.allowed_inspection_types:
        return "type_not_allowed"
    if any(item.type == type_name and item.status in BOOKED_STATUSES for item in other_inspections):
        return "duplicate_request"
    return None


def get_name_error_code(name: str) -> str | None:
    if not name:
        return "required"
    return "too_long" if len(name) > MAX_NAME_LENGTH else None


def get_request_errors(
    request: InspectionRequest,
    permit: Permit,
    other_inspections: Iterable[Inspection],
    now: datetime,
    available_dates: Collection[date] | None,
) -> dict[str, str]:
    """Return the error code of each invalid field, by its name on the wire."""
    codes = {
        "permitId": get_permit_error_code(permit),
        "type": get_type_error_code(request.type, permit, other_inspections),
        "preferredDate": get_date_error_code(
            request.preferred_date, permit.agency, now, available_dates
        ),
        "siteContactName": get_name_error_code(request.site_contact_name),
        "siteContactPhone": None if is_valid_phone(request.site_contact_phone) else "invalid_phone",
        "notes": "too_long" if len(request.notes or "") > MAX_NOTES_LENGTH else None,
    }
    return {field_name: code for field_name, code in codes.items() if code}
