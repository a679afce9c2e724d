"""Brings a permit's inspections in line with the agency's list."""

from collections.abc import Callable
from datetime import timedelta
from functools import cache, partial
from uuid import uuid4

from app.agency_writes.outcomes import reconcile_sent_writes
from app.clients.accela import AgencyInspection, Listing
from app.clock import get_now
from app.extensions import db
from app.inspections.agency_fields import copy_agency_fields
from app.inspections.matching import match_inspections
from app.inspections.queries import list_permit_inspections
from app.inspections.status_rules import (
    NOTIFICATION_KINDS,
    RESULTS_WITH_FAILED_ITEMS,
    Progress,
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
from app.models.project import Contact, Permit
from app.notifications.service import notify_inspection_event
from app.projects.contacts import ensure_inspector_contact
from app.transactions import enqueue_after_commit

WRITE_KINDS = ("request", "reschedule", "cancel")
# A result is announced without its failed items once they have been unreadable for this long.
MAX_RESULT_NOTIFICATION_DELAY = timedelta(minutes=2)
# A booking that is first seen with another status has nothing to announce.
ANNOUNCED_IMPORT_EVENTS = ("scheduled", "completed")

ContactResolver = Callable[[str | None, str], Contact]
Change = tuple[Inspection, TimelineEventName | None]


def apply_agency_inspections(permit: Permit, listing: Listing[AgencyInspection]) -> None:
    """Update permit's inspections from listing, and notify unless this is permit's first poll.

    The caller has held the record lock since before it fetched listing, and commits.
    """
    reconcile_sent_writes(permit.id, WRITE_KINDS, listing)
    matches = match_inspections(list_permit_inspections(permit.id), listing)
    resolve_contact = cache(partial(ensure_inspector_contact, permit))

    # Without autoflush, each row is written once and new rows are inserted in one batch.
    with db.session.no_autoflush:
        changes = [
            *(update_inspection(permit, *pair, resolve_contact) for pair in matches.pairs),
            *(import_inspection(permit, item, resolve_contact) for item in matches.new_items),
            *map(close_removed_inspection, matches.removed_inspections),
        ]
    if permit.last_polled_at is not None:
        for inspection, event in changes:
            announce_event(inspection, event)
    if any(are_failed_items_due(inspection) for inspection, _ in changes):
        enqueue_after_commit(fetch_failed_items, str(permit.id))


def update_inspection(
    permit: Permit, inspection: Inspection, item: AgencyInspection, resolve_contact: ContactResolver
) -> Change:
    previous_progress = get_progress(inspection)
    set_external_id(inspection, item.external_id)
    copy_item(permit, inspection, item, resolve_contact)
    return inspection, record_progress(inspection, previous_progress)


def import_inspection(
    permit: Permit, item: AgencyInspection, resolve_contact: ContactResolver
) -> Change:
    """Add a booking that was made outside the app. Its timeline has the times that are known."""
    inspection = Inspection(
        id=uuid4(),
        permit=permit,
        external_id=item.external_id,
        sync_state="synced",
        has_scheduled_time=False,
        timeline=[],
        created_at=item.submitted_at or get_now(),
    )
    copy_item(permit, inspection, item, resolve_contact)
    db.session.add(inspection)

    event = None if inspection.status in ("draft", "requested") else inspection.status
    if item.submitted_at or event is None:
        append_event(inspection, "requested", item.submitted_at)
    if event is not None:
        append_event(inspection, event, inspection.completed_at)
    return inspection, event if event in ANNOUNCED_IMPORT_EVENTS else None


def close_removed_inspection(inspection: Inspection) -> Change:
    previous_progress = get_progress(inspection)
    mark_cancelled(inspection)
    return inspection, record_progress(inspection, previous_progress)


def copy_item(
    permit: Permit, inspection: Inspection, item: AgencyInspection, resolve_contact: ContactResolver
) -> None:
    previous_outcome = (inspection.result, inspection.result_comments)
    copy_agency_fields(inspection, item, permit.agency)
    copy_inspector(inspection, item, resolve_contact)
    update_change_permissions(inspection, permit)

    if inspection.result not in RESULTS_WITH_FAILED_ITEMS:
        inspection.failed_items, inspection.fixed_items = [], []
        inspection.failed_items_due_at = inspection.result_notification_due_at = None
    elif (inspection.result, inspection.result_comments) != previous_outcome:
        inspection.failed_items_due_at = get_now()


def copy_inspector(
    inspection: Inspection, item: AgencyInspection, resolve_contact: ContactResolver
) -> None:
    name = item.inspector_name
    if name is None:
        inspection.inspector_contact_id = None
    elif name != inspection.inspector_name or inspection.inspector_contact_id is None:
        inspection.inspector_contact_id = resolve_contact(item.inspector_external_id, name).id
    inspection.inspector_name = name


def get_progress(inspection: Inspection) -> Progress:
    return Progress(
        inspection.status, inspection.result, inspection.scheduled_at, inspection.preferred_date
    )


def record_progress(inspection: Inspection, previous: Progress) -> TimelineEventName | None:
    """Append the change since previous to the timeline, and return its event."""
    event = get_change_event(previous, get_progress(inspection))
    if event:
        append_event(inspection, event)
    return event


def are_failed_items_due(inspection: Inspection) -> bool:
    due_at = inspection.failed_items_due_at
    return due_at is not None and due_at <= get_now()


def announce_event(inspection: Inspection, event: TimelineEventName | None) -> None:
    if event is None or event not in NOTIFICATION_KINDS:
        return
    if inspection.failed_items_due_at is None:
        notify_inspection_event(inspection, NOTIFICATION_KINDS[event])
    else:
        inspection.result_notification_due_at = get_now() + MAX_RESULT_NOTIFICATION_DELAY
