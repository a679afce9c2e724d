"""Pure rules for the request form. The app repeats them offline, from the same table of cases."""

import re
from collections.abc import Collection, Iterable
from dataclasses import dataclass
from datetime import date, datetime
from uuid import UUID

from app.inspections.date_rules import get_date_error_code
from app.inspections.status_rules import BOOKED_STATUSES
from app.models.inspection import Inspection, InspectionWindow
from app.models.project import BOOKABLE_PERMIT_STATUSES, Permit

MAX_NAME_LENGTH = 100
MAX_NOTES_LENGTH = 500
MAX_PHONE_LENGTH = 50
MIN_PHONE_DIGITS = 7
MAX_PHONE_DIGITS = 15
PHONE_EXTENSION_PATTERN = re.compile(r"(?:extension|ext\.?|x|#)\s*[0-9]+\s*$", re.IGNORECASE)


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


def get_phone_digits(phone: str) -> str:
    """Return the digits of phone without its extension."""
    return re.sub(r"[^0-9]", "", PHONE_EXTENSION_PATTERN.sub("", phone))


def is_valid_phone(phone: str) -> bool:
    has_letters = re.search(r"[A-Za-z]", PHONE_EXTENSION_PATTERN.sub("", phone))
    has_valid_digit_count = MIN_PHONE_DIGITS <= len(get_phone_digits(phone)) <= MAX_PHONE_DIGITS
    return has_valid_digit_count and not has_letters and len(phone) <= MAX_PHONE_LENGTH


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
