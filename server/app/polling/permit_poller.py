"""Polls each permit once, however many users share it, through any active link on it."""

from collections import Counter
from collections.abc import Sequence
from datetime import datetime
from functools import partial
from itertools import chain
from uuid import UUID

from sqlalchemy import select

from app.agencies.connections import LinkExpiredError, call_with_link
from app.clients.accela import DENIAL_ERRORS, AccelaError, TokenExpiredError
from app.clock import get_now
from app.config import get_settings
from app.extensions import db
from app.locks import hold_available_record_locks
from app.models.agency import AgencyLink
from app.models.project import Permit, PermitAccess
from app.polling.backoff import (
    OUTAGE_ERRORS,
    OUTAGE_FAILURE_COUNT,
    is_agency_paused,
    raise_on_rate_limit,
    record_agency_failure,
    record_agency_success,
)
from app.polling.retries import postpone_failed_polls
from app.polling.schedule import POLL_BATCH_SIZE, request_polls, update_permits
from app.polling.snapshot_updates import save_snapshots
from app.polling.snapshots import Snapshot, fetch_snapshots, load_targets
from app.sql import match_any
from app.transactions import commit

BUSY_RECORD_DELAY_SECONDS = 1

# By permit id: the active links that have not been tried yet.
LinkIdsByPermit = dict[UUID, list[UUID]]


def poll_agency_permits(agency_id: str, permit_ids: Sequence[UUID]) -> bool:
    """Poll permit_ids, and return whether agency_id could be read. The scheduler takes the rest."""
    started_at = get_now()
    for start_index in range(0, len(permit_ids), POLL_BATCH_SIZE):
        if is_agency_paused(agency_id):
            request_polls(permit_ids[start_index:])
            commit()
            return False
        batch_ids = permit_ids[start_index : start_index + POLL_BATCH_SIZE]
        try:
            poll_batch(agency_id, exclude_polled_permits(batch_ids, started_at))
        except AccelaError as error:
            record_agency_failure(agency_id, error)
            # Not at once: a record that always fails would keep its whole agency paused.
            request_polls(permit_ids[start_index:], get_settings().poll_retry_seconds)
            commit()
            return False
    return True


def exclude_polled_permits(permit_ids: Sequence[UUID], since: datetime) -> Sequence[UUID]:
    """During a long list, other workers poll the permits that fall due."""
    is_unpolled = Permit.last_polled_at.is_(None) | (Permit.last_polled_at <= since)
    statement = select(Permit.id).where(match_any(Permit.id, permit_ids), is_unpolled)
    return db.session.scalars(statement).all()


def poll_batch(agency_id: str, permit_ids: Sequence[UUID]) -> None:
    """Raise AccelaError if the agency is down or rate limiting."""
    untried_link_ids = load_active_link_ids(permit_ids)
    if unreadable_ids := set(permit_ids) - untried_link_ids.keys():
        update_permits(unreadable_ids, next_poll_at=None)
        commit()

    while untried_link_ids:
        link_counts = Counter(chain.from_iterable(untried_link_ids.values()))
        [(link_id, _)] = link_counts.most_common(1)
        fallback_link_ids: LinkIdsByPermit = {}
        for permit_id, link_ids in list(untried_link_ids.items()):
            if link_id in link_ids:
                link_ids.remove(link_id)
                fallback_link_ids[permit_id] = untried_link_ids.pop(permit_id)
        untried_link_ids |= poll_with_link(agency_id, link_id, fallback_link_ids)


def load_active_link_ids(permit_ids: Sequence[UUID]) -> LinkIdsByPermit:
    untried_link_ids: LinkIdsByPermit = {}
    for permit_id, link_id in db.session.execute(
        select(PermitAccess.permit_id, AgencyLink.id)
        .join(PermitAccess.link)
        .where(match_any(PermitAccess.permit_id, permit_ids), AgencyLink.status == "active")
        .order_by(AgencyLink.id)
    ):
        untried_link_ids.setdefault(permit_id, []).append(link_id)
    return untried_link_ids


def poll_with_link(
    agency_id: str, link_id: UUID, fallback_link_ids: LinkIdsByPermit
) -> LinkIdsByPermit:
    """Poll the permits in fallback_link_ids, and return those to try again with another link.

    The record locks are held from before the fetch until after the commit. A sender holds the
    same lock, so a list that predates a write is never applied after it.
    """
    with hold_available_record_locks(fallback_link_ids) as permit_ids:
        if busy_ids := fallback_link_ids.keys() - set(permit_ids):
            request_polls(busy_ids, BUSY_RECORD_DELAY_SECONDS)
            commit()
        retries = {
            permit_id: fallback_link_ids[permit_id]
            for permit_id in permit_ids
            if fallback_link_ids[permit_id]
        }
        link = db.session.get(AgencyLink, link_id)
        if link is None or not permit_ids:
            return retries
        try:
            snapshots = call_with_link(link, partial(fetch_snapshots, load_targets(permit_ids)))
        except LinkExpiredError:
            return retries
        except TokenExpiredError:
            # The agency rejects even a new token, and each attempt costs a refresh.
            postpone_failed_polls(set(permit_ids) - retries.keys())
            return retries

        denied_ids = retries.keys() & {
            item.target.permit_id
            for item in snapshots
            if isinstance(item.inspections, DENIAL_ERRORS)
        }
        save_snapshots([item for item in snapshots if item.target.permit_id not in denied_ids])
    update_agency_health(agency_id, snapshots)
    return {permit_id: retries[permit_id] for permit_id in denied_ids}


def update_agency_health(agency_id: str, snapshots: Sequence[Snapshot]) -> None:
    """Record agency_id's success, or raise the AccelaError that shows a rate limit or an outage.

    A batch succeeds as a whole even when the agency behind Accela's gateway fails each call.
    """
    raise_on_rate_limit(result for snapshot in snapshots for result in snapshot.results)
    results = [snapshot.inspections for snapshot in snapshots]
    errors = [result for result in results if isinstance(result, OUTAGE_ERRORS)]
    if not errors or len(errors) < len(results):
        record_agency_success(agency_id)
    # Records that always fail prove nothing about their agency.
    elif any(snapshot.target.failure_count < OUTAGE_FAILURE_COUNT for snapshot in snapshots):
        raise errors[0]
