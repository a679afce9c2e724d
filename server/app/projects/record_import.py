"""Imports the records that an agency lists for a link, as permits, projects and access."""

from collections.abc import Sequence
from typing import NamedTuple
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.orm import selectinload

from app.agencies.connections import LinkExpiredError, call_with_link
from app.clients.accela import (
    AccelaClient,
    AccelaError,
    BatchResult,
    Listing,
    Record,
    RelatedRecord,
)
from app.clock import get_now
from app.config import get_settings
from app.extensions import db
from app.messages.threads import ensure_threads
from app.models.agency import AgencyLink
from app.models.base import JsonObject
from app.models.project import (
    FINISHED_PERMIT_STATUSES,
    Permit,
    PermitAccess,
)
from app.polling.backoff import is_transient_failure, raise_on_rate_limit
from app.polling.schedule import get_retry_time, is_stale, select_locked_permits
from app.projects.access import lock_link_projects, revoke_link_access
from app.projects.contacts import move_inspector_contacts, update_contractor_contacts
from app.projects.grouping import assign_projects
from app.projects.permit_updates import update_permit, update_relations
from app.sql import match_any
from app.transactions import commit

# Each chunk is committed, so a first import shows projects before it has ended.
CHUNK_SIZE = 50


class ContactSources(NamedTuple):
    """The columns of a permit from which its project's contacts derive."""

    project_id: UUID | None
    parent_external_id: str | None
    record_contacts: list[JsonObject]


def import_link_records(link: AgencyLink) -> list[UUID]:
    """Import link's records, and return the ids of the permits that the caller should poll now.

    Raises AccelaError or LinkExpiredError. Access is revoked only after a complete list.
    """
    listing = call_with_link(link, AccelaClient.list_my_records)
    records_by_id = {record.external_id: record for record in listing.items}
    records = sorted(
        records_by_id.values(), key=lambda item: item.status in FINISHED_PERMIT_STATUSES
    )

    claimed_permit_ids = []
    for start_index in range(0, len(records), CHUNK_SIZE):
        chunk = records[start_index : start_index + CHUNK_SIZE]
        claimed_permit_ids += save_records(link, chunk, fetch_stale_relations(link, chunk))
        commit()
    if listing.is_complete:
        revoke_link_access(link, kept_external_ids=records_by_id)
        commit()
    return claimed_permit_ids


def fetch_stale_relations(
    link: AgencyLink, records: Sequence[Record]
) -> BatchResult[RelatedRecord]:
    record_ids = {record.external_id for record in records}
    for external_id, status, read_at in db.session.execute(
        select(Permit.external_id, Permit.status, Permit.relations_read_at).where(
            Permit.agency_id == link.agency_id, match_any(Permit.external_id, record_ids)
        )
    ):
        is_final = status in FINISHED_PERMIT_STATUSES and read_at is not None
        if is_final or not is_stale(read_at, get_settings().poll_details_seconds):
            record_ids.remove(external_id)
    if not record_ids:
        return {}
    results = call_with_link(
        link, lambda client: client.list_relations_by_record(sorted(record_ids))
    )
    raise_on_rate_limit(results.values())
    return results


def save_records(
    link: AgencyLink, records: Sequence[Record], relations: BatchResult[RelatedRecord]
) -> list[UUID]:
    """Return the ids of the permits that this claimed for a poll."""
    if not lock_link_projects(link):
        raise LinkExpiredError()
    permits = load_or_build_permits(link.agency_id, records)
    entries = list(zip(permits, records, strict=True))
    previous_sources = {permit.id: get_contact_sources(permit) for permit in permits}

    claimed_ids = []
    for permit, record in entries:
        if permit.status != record.status or permit.next_poll_at is None:
            claim_full_poll(permit)
            claimed_ids.append(permit.id)
        update_permit(permit, record)
        if record.external_id in relations:
            save_relations(permit, relations[record.external_id])
    assign_projects(link.agency_id, entries)
    db.session.add_all(permits)

    granted_ids = grant_access(link, permits)
    project_ids: set[UUID] = set()
    for permit in permits:
        previous = previous_sources[permit.id]
        if permit.id in granted_ids or get_contact_sources(permit) != previous:
            project_ids.update(filter(None, (permit.project_id, previous.project_id)))
    if project_ids:
        move_inspector_contacts(project_ids)
        update_contractor_contacts(project_ids)
        ensure_threads(project_ids)
    return claimed_ids


def load_or_build_permits(agency_id: str, records: Sequence[Record]) -> list[Permit]:
    """Return a permit for each record, in order. New ones are not in the session yet."""
    is_listed = match_any(Permit.external_id, [record.external_id for record in records])
    statement = select_locked_permits((Permit.agency_id == agency_id) & is_listed)
    permits = db.session.scalars(statement.options(selectinload(Permit.project)))
    permits_by_external_id = {permit.external_id: permit for permit in permits}
    return [
        permits_by_external_id.get(record.external_id)
        or Permit(
            id=uuid4(), agency_id=agency_id, external_id=record.external_id, is_importing=True
        )
        for record in records
    ]


def get_contact_sources(permit: Permit) -> ContactSources:
    return ContactSources(permit.project_id, permit.parent_external_id, permit.record_contacts)


def claim_full_poll(permit: Permit) -> None:
    permit.next_poll_at = get_retry_time()
    permit.holds_read_at = permit.types_read_at = None


def save_relations(permit: Permit, relations: Listing[RelatedRecord] | AccelaError) -> None:
    if isinstance(relations, Listing):
        update_relations(permit, relations)
    if not is_transient_failure(relations):
        permit.relations_read_at = get_now()


def grant_access(link: AgencyLink, permits: Sequence[Permit]) -> set[UUID]:
    """Give link access to permits, and return the ids of those that it did not have."""
    rows = db.session.execute(
        select(PermitAccess.permit_id, PermitAccess.link_id).where(
            match_any(PermitAccess.permit_id, [permit.id for permit in permits])
        )
    ).all()
    tracked_ids = {permit_id for permit_id, _ in rows}
    accessible_ids = {permit_id for permit_id, link_id in rows if link_id == link.id}
    new_permits = [permit for permit in permits if permit.id not in accessible_ids]
    for permit in new_permits:
        db.session.add(PermitAccess(user_id=link.user_id, permit_id=permit.id, link_id=link.id))
        if permit.id not in tracked_ids:
            # What changed while nobody had the permit is history, and must notify nobody.
            permit.last_polled_at = None
            permit.inaccessible_since = None
    return {permit.id for permit in new_permits}
