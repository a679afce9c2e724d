"""Pure classification of the status wordings, which each agency defines for itself."""

import re
from collections.abc import Mapping
from typing import get_args

from app.clients.accela.entities import InspectionResult, InspectionStatus, PermitStatus
from app.clients.accela.values import JsonObject, get_code, parse_date
from app.text import normalize_words

Outcome = tuple[InspectionStatus, InspectionResult]

INSPECTION_OVERRIDE_OUTCOMES: dict[str, Outcome] = {
    **{status: (status, "none") for status in get_args(InspectionStatus)},
    **{result: ("completed", result) for result in get_args(InspectionResult)},
}
PERMIT_STATUSES: dict[str, PermitStatus] = {status: status for status in get_args(PermitStatus)}

# Whole wordings only: "Disapproved" contains "approved", and a false pass lets work continue.
PASS_WORDINGS = frozenset(
    {
        "accepted",
        "ap",
        "approved",
        "approved with conditions",
        "complies",
        "pass",
        "passed",
        "passed minor violations",
    }
)
FAIL_PATTERN = re.compile(
    r"(fail(ed)?|not (passed|approved)|disapproved|denied|rejected|in violation"
    r"|corrections? (issued|required|needed|notice))\b"
)
# The first match wins. An unknown wording is pending, which cannot be booked.
PERMIT_STATUS_PATTERNS: tuple[tuple[str, PermitStatus], ...] = (
    (r"\b(hold|suspended|stop work)\b", "on_hold"),
    (r"\b(revoked|void(ed)?|withdrawn|cancell?ed|denied|abandoned)\b", "closed"),
    (r"\bexpired\b", "expired"),
    (r"\bfinall?ed\b|^(permit |closed )?(final|completed?)$", "finaled"),
    (r"^(cofo|c of o|co|certificate of (occupancy|completion))( issued)?$", "finaled"),
    (r"\bclosed\b", "closed"),
    (r"^(permit )?(re ?)?issued\b", "issued"),
    (r"^(permit )?active\b|^(in )?inspections?( in progress| phase)?$|^about to expire$", "active"),
)


def map_inspection_status(inspection: JsonObject, status_overrides: Mapping[str, str]) -> Outcome:
    """Return (status, result) of Accela's inspection object.

    `category` is ignored, because agencies file failed inspections under "Insp Cancelled".
    """
    wording = normalize_words(get_code(inspection.get("status")))
    override = _get_override(wording, status_overrides)
    if override in INSPECTION_OVERRIDE_OUTCOMES:
        return INSPECTION_OVERRIDE_OUTCOMES[override]
    lifecycle_status = _get_lifecycle_status(wording, inspection)
    if lifecycle_status:
        return lifecycle_status, "none"

    result_type = normalize_words(get_code(inspection.get("resultType")))
    if "partial" in wording:
        return "completed", "partial"
    if result_type == "denied" or FAIL_PATTERN.match(wording):
        return "completed", "fail"
    if result_type == "approved" or (not result_type and wording in PASS_WORDINGS):
        return "completed", "pass"
    if result_type != "pending" and parse_date(inspection.get("completedDate")):
        return "completed", "none"
    return "in_progress", "none"


def map_permit_status(raw_status: str | None, status_overrides: Mapping[str, str]) -> PermitStatus:
    wording = normalize_words(raw_status)
    override = _get_override(wording, status_overrides)
    if override in PERMIT_STATUSES:
        return PERMIT_STATUSES[override]
    matches = (status for pattern, status in PERMIT_STATUS_PATTERNS if re.search(pattern, wording))
    return next(matches, "pending")


def is_failed_checklist_item(item: JsonObject, status_overrides: Mapping[str, str]) -> bool:
    """Checklist items have no result type, so only the wording decides."""
    wording = normalize_words(get_code(item.get("status")))
    if wording in ("no", "not compliant", "non compliant", "violation"):
        return True
    return map_inspection_status(item, status_overrides)[1] in ("fail", "partial")


def _get_override(wording: str, status_overrides: Mapping[str, str]) -> str:
    matches = (value for key, value in status_overrides.items() if normalize_words(key) == wording)
    return next(matches, "")


def _get_lifecycle_status(wording: str, inspection: JsonObject) -> InspectionStatus | None:
    if wording == "rescheduled":
        return "superseded"
    if "cancel" in wording or wording == "declined":
        return "cancelled"
    if wording == "scheduled":
        return "scheduled"
    if wording == "pending":
        has_date = any(parse_date(inspection.get(key)) for key in ("desiredDate", "scheduleDate"))
        return "requested" if has_date else "placeholder"
    return None
