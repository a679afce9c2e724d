"""Delivers each permit's open writes in order."""

from contextlib import suppress
from datetime import timedelta
from uuid import UUID

from celery import shared_task
from sqlalchemy import delete, select

from app.agency_writes.delivery import attempt_delivery
from app.clock import get_now
from app.extensions import db
from app.locks import LockTimeoutError, hold_record_lock
from app.models.agency_write import AgencyWrite
from app.transactions import commit

IS_OPEN = AgencyWrite.next_attempt_at.is_not(None)
# Longer than the booking range, so that a replay of a pruned key has a date in the past.
CLOSED_WRITE_RETENTION = timedelta(days=60)


def find_due_write(permit_id: UUID, attempted_ids: set[UUID]) -> AgencyWrite | None:
    """Return the oldest write that is due, first in its queue and not in attempted_ids."""
    statement = select(AgencyWrite).where(AgencyWrite.permit_id == permit_id, IS_OPEN)
    queue_heads: dict[tuple[UUID | None, UUID], AgencyWrite] = {}
    for write in db.session.scalars(statement.order_by(AgencyWrite.sequence)):
        queue_heads.setdefault((write.user_id, write.queue_id), write)
    for write in queue_heads.values():
        is_due = write.next_attempt_at is not None and write.next_attempt_at <= get_now()
        if is_due and write.id not in attempted_ids:
            return write
    return None


@shared_task
def deliver_permit_writes(permit_id: str) -> None:
    # If the record stays busy, resume_stalled_writes tries again.
    with suppress(LockTimeoutError), hold_record_lock(UUID(permit_id)):
        attempted_ids: set[UUID] = set()
        while write := find_due_write(UUID(permit_id), attempted_ids):
            attempted_ids.add(write.id)
            attempt_delivery(write)


@shared_task
def resume_stalled_writes() -> None:
    """Pick up retries, and writes whose process or task was lost."""
    statement = select(AgencyWrite.permit_id).where(AgencyWrite.next_attempt_at <= get_now())
    for permit_id in db.session.scalars(statement.distinct()):
        deliver_permit_writes.delay(str(permit_id))


@shared_task
def prune_closed_writes() -> None:
    is_expired = AgencyWrite.created_at < get_now() - CLOSED_WRITE_RETENTION
    db.session.execute(delete(AgencyWrite).where(~IS_OPEN, is_expired))
    commit()
