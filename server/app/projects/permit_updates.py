"""Copies what the agency reports about a record onto its permit."""

from dataclasses import asdict
from datetime import date, timedelta

from app.clients.accela import Hold, InspectionType, Listing, Record, RelatedRecord
from app.clock import get_now
from app.inspections.date_rules import get_local_date
from app.models.project import BOOKABLE_PERMIT_STATUSES, Permit
from app.projects.inspection_types import list_inspection_types, set_inspection_types


def update_permit(permit: Permit, record: Record) -> None:
    # Accela has no issue date: use the date of the status that made the permit bookable.
    if record.status in BOOKABLE_PERMIT_STATUSES:
        permit.issued_date = permit.issued_date or record.status_date
    elif record.status != "on_hold":
        permit.issued_date = None
    permit.number = record.number
    permit.type = record.type_name
    permit.description = record.description
    permit.status = record.status
    permit.raw_status = record.raw_status
    permit.record_contacts = [asdict(contact) for contact in record.contacts]


def update_relations(permit: Permit, relations: Listing[RelatedRecord]) -> None:
    if relations.is_complete:
        parent_ids = [item.external_id for item in relations.items if item.relationship == "parent"]
        permit.parent_external_id = min(parent_ids, default=None)
        permit.has_child_records = any(item.relationship == "child" for item in relations.items)


def update_holds(permit: Permit, holds: Listing[Hold]) -> None:
    today = get_local_date(get_now(), permit.agency)
    reported_holds = [
        {"name": hold.name, "message": hold.message, "isBlocking": hold.is_blocking}
        for hold in holds.items
        if hold.is_in_effect(today)
    ]
    if not holds.is_complete:
        reported_holds += [hold for hold in permit.holds if hold not in reported_holds]
    permit.holds = reported_holds


def update_inspection_types(permit: Permit, inspection_types: Listing[InspectionType]) -> None:
    kept_types = [] if inspection_types.is_complete else list_inspection_types(permit)
    set_inspection_types(permit, [*inspection_types.items, *kept_types])


def estimate_expiry_date(permit: Permit, last_passed_date: date | None) -> date | None:
    """The agency's validity period runs from the permit's issue or last passed inspection."""
    validity_days = permit.agency.permit_validity_days
    start_date = max(filter(None, (permit.issued_date, last_passed_date)), default=None)
    if permit.status not in BOOKABLE_PERMIT_STATUSES or not validity_days or start_date is None:
        return None
    return start_date + timedelta(days=validity_days)
