"""Updates permits' inspections from the agency's lists."""

from collections.abc import Mapping
from datetime import timedelta
from typing import NamedTuple
from uuid import uuid4

from app.agency_writes.outcomes import list_sent_writes, reconcile_write
from app.clients.accela import AgencyInspection, Listing
from app.clock import get_now
from app.extensions import db
from app.inspections.agency_fields import copy_agency_fields
from app.inspections.matching import match_inspections
from app.inspections.queries import group_inspections_by_permit
from app.inspections.status_rules import (
    NOTIFICATION_KINDS,
    RESULTS_WITH_FAILED_ITEMS,
    InspectionProgress,
    get_change_event,
)
from app.inspections.tasks import fetch_failed_items
from app.inspections.transitions import (
    append_event,
    mark_cancelled,
    set_external_id,
    update_change_permissions,
)
from app.models.inspection import Inspection, TimelineEventName
from app.models.project import Permit
from app.notifications.service import notify_inspection_event
from app.projects.contacts import Inspector, ensure_inspector_contacts
from app.transactions import enqueue_after_commit

WRITE_KINDS = ("request", "reschedule", "cancel")
# A result is announced without its failed items once they have been unreadable for this long.
MAX_RESULT_NOTIFICATION_DELAY = timedelta(minutes=2)
# A booking that is first seen with another status has nothing to announce.
ANNOUNCED_IMPORT_EVENTS = ("scheduled", "completed")


class InspectionUpdate(NamedTuple):
    inspection: Inspection
    # The event to announce.
    event: TimelineEventName | None
    # Set if the inspection has an inspector whose contact has yet to be assigned.
    new_inspector: Inspector | None = None


def apply_agency_listings(listings: Mapping[Permit, Listing[AgencyInspection]]) -> None:
    """Update each permit's inspections, and notify unless this is the permit's first poll.

    The caller has held the record locks since before it fetched listings, and commits.
    """
    permit_ids = [permit.id for permit in listings]
    for write in list_sent_writes(permit_ids, WRITE_KINDS):
        reconcile_write(write, listings[write.permit])
    inspections_by_permit_id = group_inspections_by_permit(permit_ids)

    # Without autoflush, each row is written once and new rows are inserted in one batch.
    with db.session.no_autoflush:
        updates_by_permit = {
            permit: apply_listing(permit, inspections_by_permit_id[permit.id], listing)
            for permit, listing in listings.items()
        }
        assign_inspector_contacts([item for items in updates_by_permit.values() for item in items])

    for permit, updates in updates_by_permit.items():
        if permit.last_polled_at is not None:
            for update in updates:
                announce_event(update.inspection, update.event)
        if should_fetch_failed_items_now([update.inspection for update in updates]):
            enqueue_after_commit(fetch_failed_items, str(permit.id))


def apply_listing(
    permit: Permit, inspections: list[Inspection], listing: Listing[AgencyInspection]
) -> list[InspectionUpdate]:
    matches = match_inspections(inspections, listing)
    return [
        *(update_inspection(permit, inspection, item) for inspection, item in matches.pairs),
        *(import_inspection(permit, item) for item in matches.new_items),
        *map(close_removed_inspection, matches.removed_inspections),
    ]


def update_inspection(
    permit: Permit, inspection: Inspection, item: AgencyInspection
) -> InspectionUpdate:
    previous_progress = get_progress(inspection)
    set_external_id(inspection, item.external_id)
    copy_item(permit, inspection, item)
    event = record_progress(inspection, previous_progress)
    return InspectionUpdate(inspection, event, find_new_inspector(permit, inspection, item))


def import_inspection(permit: Permit, item: AgencyInspection) -> InspectionUpdate:
    """Add a booking that was made outside the app. Its timeline has the times that are known."""
    # Rows that set the same columns share one INSERT, so none of these is left to its default.
    inspection = Inspection(
        id=uuid4(),
        permit=permit,
        external_id=item.external_id,
        sync_state="synced",
        has_scheduled_time=False,
        failed_items=[],
        fixed_items=[],
        timeline=[],
        created_at=item.submitted_at or get_now(),
    )
    copy_item(permit, inspection, item)
    db.session.add(inspection)

    event = None if inspection.status in ("draft", "requested") else inspection.status
    if item.submitted_at or event is None:
        append_event(inspection, "requested", item.submitted_at)
    if event is not None:
        append_event(inspection, event, inspection.completed_at)
    announced_event = event if event in ANNOUNCED_IMPORT_EVENTS else None
    return InspectionUpdate(
        inspection, announced_event, find_new_inspector(permit, inspection, item)
    )


def close_removed_inspection(inspection: Inspection) -> InspectionUpdate:
    previous_progress = get_progress(inspection)
    mark_cancelled(inspection)
    return InspectionUpdate(inspection, record_progress(inspection, previous_progress))


def copy_item(permit: Permit, inspection: Inspection, item: AgencyInspection) -> None:
    previous_outcome = (inspection.result, inspection.result_comments)
    copy_agency_fields(inspection, item, permit.agency)
    update_change_permissions(inspection, permit)

    if inspection.result not in RESULTS_WITH_FAILED_ITEMS:
        inspection.failed_items, inspection.fixed_items = [], []
        inspection.failed_items_due_at = inspection.result_notification_due_at = None
    elif (inspection.result, inspection.result_comments) != previous_outcome:
        inspection.failed_items_due_at = get_now()


def find_new_inspector(
    permit: Permit, inspection: Inspection, item: AgencyInspection
) -> Inspector | None:
    if item.inspector_name is None or inspection.inspector_contact_id is not None:
        return None
    return Inspector(permit, item.inspector_external_id, item.inspector_name)


def assign_inspector_contacts(updates: list[InspectionUpdate]) -> None:
    contacts = ensure_inspector_contacts(
        {item.new_inspector for item in updates if item.new_inspector}
    )
    for update in updates:
        if update.new_inspector:
            update.inspection.inspector_contact_id = contacts[update.new_inspector].id


def get_progress(inspection: Inspection) -> InspectionProgress:
    return InspectionProgress(
        inspection.status, inspection.result, inspection.scheduled_at, inspection.preferred_date
    )


def record_progress(
    inspection: Inspection, previous: InspectionProgress
) -> TimelineEventName | None:
    """Append the change since previous to the timeline, and return its event."""
    event = get_change_event(previous, get_progress(inspection))
    if event:
        append_event(inspection, event)
    return event


def announce_event(inspection: Inspection, event: TimelineEventName | None) -> None:
    if event is None or event not in NOTIFICATION_KINDS:
        return
    if inspection.failed_items_due_at is None:
        notify_inspection_event(inspection, NOTIFICATION_KINDS[event])
    else:
        inspection.result_notification_due_at = get_now() + MAX_RESULT_NOTIFICATION_DELAY


def should_fetch_failed_items_now(inspections: list[Inspection]) -> bool:
    """Old failures of a type that has passed are left to beat, which fetches them gradually."""
    passed_types = {item.type for item in inspections if item.result == "pass"}
    return any(
        item.result_notification_due_at or item.type not in passed_types
        for item in inspections
        if item.failed_items_due_at and item.failed_items_due_at <= get_now()
    )
