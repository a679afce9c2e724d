"""Fetches the failed checklist items of a fail or partial result, then announces the result."""

import logging
from contextlib import suppress
from datetime import timedelta
from uuid import UUID

from celery import shared_task
from sqlalchemy import Select, select

from app.agencies.connections import LinkExpiredError, call_with_link
from app.clients import accela
from app.clock import get_now
from app.extensions import db
from app.locks import LockTimeoutError, hold_record_lock
from app.models.agency import AgencyLink
from app.models.inspection import Inspection
from app.models.project import PermitAccess
from app.notifications.service import notify_inspection_event
from app.polling.backoff import match_paused_agency
from app.projects.access import list_permit_links
from app.transactions import commit

logger = logging.getLogger(__name__)

RETRY_DELAY = timedelta(seconds=30)
# The delay once no notification waits for the items.
LONG_RETRY_DELAY = timedelta(minutes=10)
# After this many HTTP 500 responses, an inspection keeps the items that it has.
MAX_CHECKLIST_FAILURE_COUNT = 12
# Bounds each beat run, so that a large import's history does not delay polls.
MAX_RESUMED_INSPECTION_COUNT = 100


def select_due_inspections() -> Select[Inspection]:
    """Select the inspections whose failed items are due, and that an active link can read now."""
    readable_permit_ids = (
        select(PermitAccess.permit_id)
        .join(PermitAccess.link)
        .where(AgencyLink.status == "active", ~match_paused_agency(AgencyLink.agency_id))
    )
    return select(Inspection).where(
        Inspection.failed_items_due_at <= get_now(), Inspection.permit_id.in_(readable_permit_ids)
    )


@shared_task
def fetch_failed_items(permit_id: str) -> None:
    # If the record stays busy, resume_failed_item_fetches tries again.
    with suppress(LockTimeoutError), hold_record_lock(UUID(permit_id)):
        statement = select_due_inspections().filter_by(permit_id=UUID(permit_id))
        try:
            for inspection in db.session.scalars(statement).all():
                update_failed_items(inspection)
                commit()
        except (accela.AccelaError, LinkExpiredError) as error:
            logger.warning("Failed items of permit %s are unreadable: %s", permit_id, error)
            for inspection in db.session.scalars(statement).all():
                postpone_fetch(inspection, error)
            commit()


@shared_task
def resume_failed_item_fetches() -> None:
    """Pick up retries, and fetches whose task was lost. Unannounced results come first."""
    announce_overdue_results()
    statement = (
        select_due_inspections()
        .with_only_columns(Inspection.permit_id)
        .order_by(Inspection.result_notification_due_at.asc().nulls_last())
        .limit(MAX_RESUMED_INSPECTION_COUNT)
    )
    for permit_id in dict.fromkeys(db.session.scalars(statement)):
        fetch_failed_items.delay(str(permit_id))


def announce_overdue_results() -> None:
    """Announce results without their items, also while their agency is paused."""
    statement = (
        select(Inspection)
        # The first condition follows from the second, and has an index.
        .where(Inspection.failed_items_due_at.is_not(None))
        .where(Inspection.result_notification_due_at <= get_now())
        .with_for_update(key_share=True, skip_locked=True)
    )
    for inspection in db.session.scalars(statement).all():
        announce_result(inspection)
    commit()


def update_failed_items(inspection: Inspection) -> None:
    """An HTTP 500 for one checklist must not hold back the permit's other inspections."""
    try:
        save_failed_items(inspection, read_failed_items(inspection))
    except accela.PossibleRefusalError as error:
        logger.warning("Failed items of inspection %s are unreadable: %s", inspection.id, error)
        if inspection.checklist_failure_count + 1 >= MAX_CHECKLIST_FAILURE_COUNT:
            save_failed_items(inspection, inspection.failed_items)
        else:
            inspection.checklist_failure_count += 1
            postpone_fetch(inspection, error)


def save_failed_items(inspection: Inspection, failed_items: list[str]) -> None:
    # The row lock keeps a correction that is being saved.
    db.session.refresh(inspection, with_for_update={"key_share": True})
    inspection.failed_items = failed_items
    inspection.fixed_items = [item for item in inspection.fixed_items if item in failed_items]
    inspection.failed_items_due_at = None
    inspection.checklist_failure_count = 0
    announce_result(inspection)


def read_failed_items(inspection: Inspection) -> list[str]:
    """Read with any active link. An agency that shows none of them a checklist has no items."""
    external_id = str(inspection.external_id)
    links = [link for link in list_permit_links(inspection.permit_id) if link.status == "active"]
    if not links:
        raise LinkExpiredError
    for link in links:
        with suppress(*accela.DENIAL_ERRORS):
            listing = call_with_link(link, lambda client: client.list_failed_items(external_id))
            known_items = [] if listing.is_complete else inspection.failed_items
            return list(dict.fromkeys([*known_items, *listing.items]))
    return inspection.failed_items


def postpone_fetch(inspection: Inspection, error: Exception) -> None:
    delay = RETRY_DELAY if inspection.result_notification_due_at else LONG_RETRY_DELAY
    if isinstance(error, accela.RateLimitedError):
        delay = max(delay, timedelta(seconds=error.retry_after_seconds))
    inspection.failed_items_due_at = get_now() + delay


def announce_result(inspection: Inspection) -> None:
    if inspection.result_notification_due_at:
        inspection.result_notification_due_at = None
        notify_inspection_event(inspection, "result")
