"""When each permit is next polled.

A worker claims a permit by moving next_poll_at ahead by the retry interval, so no other worker
takes it and it falls due again if this one dies.
"""

from collections.abc import Iterable, Sequence
from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, func, select, update

from app.clock import get_now
from app.config import get_settings
from app.extensions import db
from app.models.project import Permit
from app.sql import match_any

POLL_BATCH_SIZE = 25


def get_retry_time() -> datetime:
    return get_now() + timedelta(seconds=get_settings().poll_retry_seconds)


def is_stale(read_at: datetime | None, max_age_seconds: float) -> bool:
    return read_at is None or get_now() - read_at >= timedelta(seconds=max_age_seconds)


def request_poll(permit: Permit, delay_seconds: float = 0) -> None:
    """Have permit polled in delay_seconds at the latest. The caller commits."""
    request_polls([permit.id], delay_seconds)


def request_polls(permit_ids: Iterable[UUID], delay_seconds: float = 0) -> None:
    due_at = get_now() + timedelta(seconds=delay_seconds)
    update_permits(permit_ids, next_poll_at=func.least(Permit.next_poll_at, due_at))


def update_permits(permit_ids: Iterable[UUID], **values: Any) -> None:
    """Set server-only columns of permit_ids."""
    locked_ids = select_locked_permits(match_any(Permit.id, permit_ids)).with_only_columns(
        Permit.id
    )
    db.session.execute(update(Permit).where(Permit.id.in_(locked_ids)).values(**values))


def select_locked_permits(condition: ColumnElement[bool]) -> Select[Permit]:
    """Select current rows for update. The id order keeps concurrent writers from deadlocking."""
    return (
        select(Permit)
        .where(condition)
        .order_by(Permit.id)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )


def claim_due_permits(agency_id: str) -> Sequence[UUID]:
    """Claim one batch of agency_id's permits, the longest overdue first. The caller commits."""
    permit_ids = db.session.scalars(
        select(Permit.id)
        .where(Permit.agency_id == agency_id, Permit.next_poll_at <= get_now())
        .order_by(Permit.next_poll_at)
        .limit(POLL_BATCH_SIZE)
        .with_for_update(key_share=True, skip_locked=True)
    ).all()
    update_permits(permit_ids, next_poll_at=get_retry_time())
    return permit_ids
