"""Reads a link's record list again, and keeps the link's freshness and error code."""

import logging
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm.exc import ObjectDeletedError

from app.agencies.connections import LinkExpiredError
from app.clients.accela import AccelaError
from app.clock import get_now
from app.config import get_settings
from app.extensions import db
from app.locks import LockTimeoutError, hold_lock
from app.models.agency import AgencyLink
from app.models.project import Permit, PermitAccess
from app.polling.backoff import (
    AGENCY_REFUSED,
    AGENCY_UNAVAILABLE,
    OUTAGE_ERRORS,
    is_agency_paused,
    is_transient_failure,
    record_agency_failure,
    record_agency_success,
)
from app.polling.permit_poller import poll_agency_permits
from app.polling.schedule import get_retry_time, update_permits
from app.projects.record_import import import_link_records
from app.transactions import commit

logger = logging.getLogger(__name__)


def claim_due_link(agency_id: str) -> UUID | None:
    """Claim the longest overdue link as claim_due_permits claims permits. The caller commits."""
    link = db.session.scalar(
        select(AgencyLink)
        .filter_by(agency_id=agency_id, status="active")
        .where(AgencyLink.next_refresh_at <= get_now())
        .order_by(AgencyLink.next_refresh_at)
        .limit(1)
        .with_for_update(key_share=True, skip_locked=True)
    )
    if link is None:
        return None
    link.next_refresh_at = get_retry_time()
    return link.id


def refresh_link_records(link_id: UUID, *, is_user_request: bool) -> None:
    """Import link_id's records and poll the new and changed ones, or all if is_user_request."""
    try:
        with hold_lock(f"link-refresh:{link_id}", timeout_seconds=0):
            link = find_active_link(link_id)
            if link and not is_agency_paused(link.agency_id):
                import_and_poll_records(link, is_user_request)
                return
    except LockTimeoutError:
        pass
    if is_user_request:
        defer_user_refresh(link_id)


def find_active_link(link_id: UUID) -> AgencyLink | None:
    return db.session.scalar(
        select(AgencyLink)
        .filter_by(id=link_id, status="active")
        .execution_options(populate_existing=True)
    )


def defer_user_refresh(link_id: UUID) -> None:
    """Leave the request to the scheduler. A first import reads everything as it is."""
    link = find_active_link(link_id)
    if link and link.last_sync_at:
        link.next_refresh_at = get_now()
        db.session.flush()
        update_permits(list_permit_ids(link_id), next_poll_at=get_now(), holds_read_at=None)
        commit()


def import_and_poll_records(link: AgencyLink, is_user_request: bool) -> None:
    link_id, agency_id, is_first_import = link.id, link.agency_id, link.last_sync_at is None
    link.next_refresh_at = claimed_until = get_retry_time()
    commit()
    try:
        permit_ids = import_link_records(link)
    except (LinkExpiredError, ObjectDeletedError):
        # The link expired, or its user unlinked it, during the import.
        db.session.rollback()
        return
    except AccelaError as error:
        db.session.rollback()
        record_import_failure(link_id, agency_id, error)
        return
    record_agency_success(agency_id)

    if is_first_import:
        permit_ids = list({*permit_ids, *list_permit_ids(link_id, Permit.last_polled_at.is_(None))})
    elif is_user_request:
        permit_ids = list_permit_ids(link_id)
        update_permits(permit_ids, holds_read_at=None)
        commit()
    if poll_agency_permits(agency_id, permit_ids):
        mark_link_synced(link_id, claimed_until)
    else:
        mark_link_failed(link_id, AGENCY_UNAVAILABLE)


def list_permit_ids(link_id: UUID, *conditions: ColumnElement[bool]) -> list[UUID]:
    """Return the ids of link_id's permits, those that are due soonest first."""
    statement = select(Permit.id).join(PermitAccess).where(PermitAccess.link_id == link_id)
    return list(db.session.scalars(statement.where(*conditions).order_by(Permit.next_poll_at)))


def record_import_failure(link_id: UUID, agency_id: str, error: AccelaError) -> None:
    logger.warning("Import of link_id=%s failed: %s", link_id, error)
    if isinstance(error, OUTAGE_ERRORS):
        record_agency_failure(agency_id, error)
    mark_link_failed(link_id, AGENCY_UNAVAILABLE if is_transient_failure(error) else AGENCY_REFUSED)


def mark_link_failed(link_id: UUID, error_code: str) -> None:
    if link := find_active_link(link_id):
        link.sync_error_code = error_code
        commit()


def mark_link_synced(link_id: UUID, claimed_until: datetime) -> None:
    if link := find_active_link(link_id):
        link.last_sync_at = get_now()
        link.sync_error_code = None
        # Another value means that a refresh was requested during this one.
        if link.next_refresh_at == claimed_until:
            link.next_refresh_at = get_now() + timedelta(seconds=get_settings().poll_link_seconds)
        commit()
