"""Writes each user's change log in the same transaction as the changes themselves."""

from collections import defaultdict
from collections.abc import Callable, Iterable
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, func, select, text

from app.extensions import db
from app.models.project import Contact, Permit, Project
from app.models.sync import SyncChange
from app.sql import match_any
from app.sync.collection import Collection
from app.sync.entities import COLLECTIONS, PROJECT_COLLECTIONS
from app.sync.entities.accounts import AGENCIES
from app.sync.tracking import PendingChanges, get_pending_changes

ACCESS_LOCK_ID = 1

# Numbers the entries under the lock on the user's counter, which lasts until the commit.
APPEND_ENTRIES = text("""
    WITH counter AS (
        INSERT INTO sync_counters (user_id, last_sequence) VALUES (:user_id, :entry_count)
        ON CONFLICT (user_id) DO UPDATE SET
            last_sequence = sync_counters.last_sequence + excluded.last_sequence
        RETURNING last_sequence - :entry_count AS base_sequence
    )
    INSERT INTO sync_changes (user_id, collection, entity_id, project_id, is_removed, sequence)
    SELECT :user_id, collection, entity_id, project_id, is_removed, base_sequence + position
    FROM counter, unnest(
        CAST(:collections AS text[]), CAST(:entity_ids AS text[]),
        CAST(:project_ids AS uuid[]), CAST(:removal_flags AS boolean[])
    ) WITH ORDINALITY AS entry (collection, entity_id, project_id, is_removed, position)
    ON CONFLICT (entity_id, collection, user_id) DO UPDATE SET
        project_id = excluded.project_id,
        is_removed = excluded.is_removed,
        sequence = excluded.sequence
""")

# Takes Collection.viewers' columns or SyncChange, and returns the condition for rows to compare.
Scope = Callable[[Any], ColumnElement[bool]]


class Entry(NamedTuple):
    user_id: UUID
    collection: str
    entity_id: str
    project_id: UUID | None
    is_removed: bool


def write_change_log() -> list[UUID]:
    """Log the session's flushed changes for their viewers, and return those users' ids."""
    pending = get_pending_changes(db.session())
    has_access_changes = (
        pending.access_project_ids or pending.access_permit_ids or pending.link_keys
    )
    if not has_access_changes and not any(pending.ids_by_model.values()):
        return []

    lock_change_log(is_exclusive=bool(has_access_changes))
    resolve_access_changes(pending)
    entries_by_user: defaultdict[UUID, dict[tuple[str, str], Entry]] = defaultdict(dict)
    for collection in COLLECTIONS:
        for entry in find_collection_entries(collection, pending):
            entries_by_user[entry.user_id][entry.collection, entry.entity_id] = entry

    # Counters are locked in id order, so that concurrent commits cannot deadlock.
    user_ids = sorted(entries_by_user)
    for user_id in user_ids:
        append_entries(user_id, list(entries_by_user[user_id].values()))
    return user_ids


def lock_change_log(is_exclusive: bool) -> None:
    """Take the lock that must precede any write to the log. It is held until the commit.

    Access changes hold it exclusively. Otherwise a row that is added while a user gains access is
    missed by both transactions.
    """
    lock = func.pg_advisory_xact_lock if is_exclusive else func.pg_advisory_xact_lock_shared
    db.session.execute(select(lock(ACCESS_LOCK_ID)))


def resolve_access_changes(pending: PendingChanges) -> None:
    """Add the entities whose fields derive from access: project status and contact permitIds."""
    if pending.access_permit_ids:
        statement = select(Permit.project_id).where(match_any(Permit.id, pending.access_permit_ids))
        pending.access_project_ids.update(db.session.scalars(statement))
    if pending.access_project_ids:
        is_in_projects = match_any(Contact.project_id, pending.access_project_ids)
        contact_ids = db.session.scalars(select(Contact.id).where(is_in_projects))
        pending.ids_by_model[Contact].update(contact_ids)
        pending.ids_by_model[Project].update(pending.access_project_ids)


def find_collection_entries(collection: Collection, pending: PendingChanges) -> Iterable[Entry]:
    if collection in PROJECT_COLLECTIONS and (project_ids := pending.access_project_ids):
        yield from find_entries(
            collection, lambda row: match_any(row.project_id, project_ids), is_changed=False
        )
    if collection is AGENCIES and pending.link_keys:
        user_ids, agency_ids = zip(*pending.link_keys, strict=True)
        yield from find_entries(
            collection,
            lambda row: match_any(row.user_id, user_ids) & match_any(row.entity_id, agency_ids),
            is_changed=False,
        )
    if entity_ids := pending.ids_by_model[collection.model]:
        yield from find_entries(
            collection, lambda row: match_any(row.entity_id, entity_ids), is_changed=True
        )


def find_entries(collection: Collection, scope: Scope, is_changed: bool) -> Iterable[Entry]:
    """Compare what users see now with what was logged for them, within scope.

    Yields a removal for each logged entity that is no longer visible, and an update for each
    visible entity that is not logged yet, or for every visible one if is_changed.
    """
    logged_rows = db.session.execute(
        select(SyncChange.user_id, SyncChange.entity_id, SyncChange.project_id).where(
            SyncChange.collection == collection.name, ~SyncChange.is_removed, scope(SyncChange)
        )
    )
    logged = {(user_id, entity_id): project_id for user_id, entity_id, project_id in logged_rows}

    viewers = collection.viewers.c
    visible_rows = db.session.execute(
        select(viewers.user_id, viewers.entity_id, viewers.project_id, viewers.is_frozen).where(
            scope(viewers)
        )
    )
    visible_keys = set()
    for user_id, entity_id, project_id, is_frozen in visible_rows:
        key = (user_id, str(entity_id))
        visible_keys.add(key)
        is_logged = key in logged and logged[key] == project_id
        if not is_frozen and (is_changed or not is_logged):
            yield Entry(user_id, collection.name, str(entity_id), project_id, is_removed=False)

    for user_id, entity_id in logged.keys() - visible_keys:
        yield Entry(user_id, collection.name, entity_id, None, is_removed=True)


def append_entries(user_id: UUID, entries: list[Entry]) -> None:
    db.session.execute(
        APPEND_ENTRIES,
        {
            "user_id": user_id,
            "entry_count": len(entries),
            "collections": [entry.collection for entry in entries],
            "entity_ids": [entry.entity_id for entry in entries],
            "project_ids": [entry.project_id for entry in entries],
            "removal_flags": [entry.is_removed for entry in entries],
        },
    )
