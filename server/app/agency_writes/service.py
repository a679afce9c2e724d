"""What features call to have the agency receive a write exactly once."""

from functools import partial
from uuid import UUID

from sqlalchemy import select

from app.agency_writes.outcomes import abandon_write
from app.agency_writes.tasks import deliver_permit_writes
from app.background import run_with_timeout
from app.clock import get_now
from app.config import get_settings
from app.extensions import db
from app.models.agency import AgencyLink
from app.models.agency_write import AgencyWrite
from app.models.base import JsonObject
from app.models.project import Permit
from app.models.user import User
from app.transactions import commit, enqueue_after_commit


def create_write(
    user: User,
    permit: Permit,
    kind: str,
    subject_id: UUID,
    *,
    queue_id: UUID | None = None,
    payload: JsonObject | None = None,
    idempotency_key: str | None = None,
) -> AgencyWrite:
    """Add the intent to the session. queue_id defaults to the permit's id.

    Follow it with enqueue_delivery and commit(), or with commit() and deliver_and_wait.
    """
    write = AgencyWrite(
        user_id=user.id,
        permit_id=permit.id,
        queue_id=queue_id or permit.id,
        kind=kind,
        subject_id=subject_id,
        payload=payload or {},
        idempotency_key=idempotency_key,
        state="queued",
        next_attempt_at=get_now(),
        created_at=get_now(),
    )
    db.session.add(write)
    return write


def find_write_by_key(user: User, idempotency_key: str) -> AgencyWrite | None:
    statement = select(AgencyWrite).filter_by(user_id=user.id, idempotency_key=idempotency_key)
    return db.session.scalar(statement)


def enqueue_delivery(write: AgencyWrite) -> None:
    """Have a worker deliver write after the next commit()."""
    enqueue_after_commit(deliver_permit_writes, str(write.permit_id))


def deliver_and_wait(permit_id: UUID) -> None:
    """Deliver the permit's committed writes now. They may be open when the bounded wait ends."""
    deliver_writes = partial(deliver_permit_writes.run, str(permit_id))
    # Ending the transaction frees its connection for the wait, and expires the loaded rows.
    commit()
    run_with_timeout(deliver_writes, get_settings().agency_write_wait_seconds)


def abandon_link_writes(link: AgencyLink) -> None:
    """Abandon the link's unsent writes. Sent ones stay open until they can no longer commit."""
    statement = (
        select(AgencyWrite)
        .filter_by(user_id=link.user_id, state="queued")
        .where(AgencyWrite.permit.has(agency_id=link.agency_id))
        .with_for_update(of=AgencyWrite)
    )
    for write in db.session.scalars(statement).all():
        abandon_write(write)
