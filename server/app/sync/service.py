"""Reads a page of a user's change log."""

import re
from functools import cache
from typing import Any

from sqlalchemy import Executable, bindparam, delete, func, select, text

from app.extensions import db
from app.models.agency import AgencyLink
from app.models.project import Permit, PermitAccess
from app.models.sync import SyncChange
from app.models.user import User
from app.sql import match_any
from app.sync.change_log import lock_change_log
from app.sync.collection import VIEWER_ID
from app.sync.entities import COLLECTIONS
from app.sync.serialization import serialize_entities
from app.sync.tracking import record_access_changes

PAGE_SIZE = 5000
CURSOR_PATTERN = re.compile(r"(?P<epoch>[0-9a-f]{16})\.(?P<sequence>[0-9]{1,18})")

# The epoch changes when the database is restored, after which sequence numbers repeat: a logical
# restore gives the table a new oid, and point-in-time recovery or failover starts a new timeline.
# New clusters assign the same oids and timeline, so the cluster's identifier is included too.
SELECT_LOG_HEAD = text("""
    SELECT
        left(md5(concat_ws(
            ':',
            CAST(:user_id AS uuid),
            CAST(CAST('sync_counters' AS regclass) AS oid),
            (SELECT system_identifier FROM pg_control_system()),
            left(pg_walfile_name(pg_current_wal_lsn()), 8)
        )), 16),
        coalesce((SELECT last_sequence FROM sync_counters WHERE user_id = :user_id), 0)
""")


def parse_cursor(cursor: str | None, epoch: str, last_sequence: int) -> int | None:
    """Return the cursor's sequence number, or None if the log cannot continue from it."""
    match = CURSOR_PATTERN.fullmatch(cursor or "")
    if not match or match["epoch"] != epoch or int(match["sequence"]) > last_sequence:
        return None
    return int(match["sequence"])


def get_sync_page(user: User, cursor: str | None) -> dict[str, Any]:
    """Return the body of GET /sync: up to PAGE_SIZE changes after cursor."""
    epoch, last_sequence = db.session.execute(SELECT_LOG_HEAD, {"user_id": user.id}).one()
    cursor_sequence = parse_cursor(cursor, epoch, last_sequence)
    is_current = cursor_sequence == last_sequence
    groups = [] if is_current else list_change_groups(user, after_sequence=cursor_sequence or 0)

    is_page_full = sum(len(group.entity_ids) for group in groups) == PAGE_SIZE
    end_sequence = max((group.last_sequence for group in groups), default=last_sequence)
    changed_ids = {group.collection: group.entity_ids for group in groups if not group.is_removed}
    return {
        "cursor": f"{epoch}.{end_sequence}",
        "hasMore": is_page_full,
        "isFullSync": cursor_sequence is None,
        "changes": {
            collection.name: serialize_entities(user, collection.model, entity_ids)
            for collection in COLLECTIONS
            if (entity_ids := changed_ids.get(collection.name))
        },
        "removals": {group.collection: group.entity_ids for group in groups if group.is_removed},
    }


@cache
def get_change_groups_statement() -> Executable:
    page = (
        select(SyncChange)
        .where(SyncChange.user_id == VIEWER_ID, SyncChange.sequence > bindparam("after_sequence"))
        .order_by(SyncChange.sequence)
        .limit(bindparam("page_size"))
        .subquery()
    )
    return select(
        page.c.collection,
        page.c.is_removed,
        func.array_agg(page.c.entity_id).label("entity_ids"),
        func.max(page.c.sequence).label("last_sequence"),
    ).group_by(page.c.collection, page.c.is_removed)


def list_change_groups(user: User, after_sequence: int) -> list[Any]:
    """Return a page of the log as rows of (collection, is_removed, entity_ids, last_sequence)."""
    parameters = {VIEWER_ID.key: user.id, "after_sequence": after_sequence, "page_size": PAGE_SIZE}
    return list(db.session.execute(get_change_groups_statement(), parameters))


def resend_link_entities(link: AgencyLink) -> None:
    """Send everything under link again, including what was withheld while it was expired.

    Call it directly before commit(): it takes the log's lock, which comes after all row locks.
    """
    db.session.flush()
    lock_change_log(is_exclusive=True)
    project_ids = db.session.scalars(
        select(Permit.project_id).join(PermitAccess).where(PermitAccess.link_id == link.id)
    ).all()
    db.session.execute(
        delete(SyncChange).where(
            SyncChange.user_id == link.user_id, match_any(SyncChange.project_id, project_ids)
        )
    )
    record_access_changes(project_ids)
