"""What the routes that accept a write share: idempotency keys and the permit's intake lock."""

from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from psycopg.errors import UniqueViolation
from sqlalchemy.exc import IntegrityError

from app.agency_writes.service import find_write_by_key
from app.errors import ApiError
from app.extensions import db
from app.locks import hold_lock
from app.models.agency_write import AgencyWrite
from app.models.user import User

INTAKE_LOCK_TIMEOUT_SECONDS = 2


def find_replayed_write(
    user: User, idempotency_key: str, kind: str, inspection_id: UUID
) -> AgencyWrite | None:
    write = find_write_by_key(user, idempotency_key)
    if write and (write.kind, write.subject_id) != (kind, inspection_id):
        message = "Idempotency-Key was already used for another operation."
        raise ApiError(422, "idempotency_key_reused", message)
    return write


@contextmanager
def hold_intake_lock(permit_id: UUID) -> Iterator[None]:
    """Serialize checking and committing the permit's writes, on rows that are read afresh.

    It is not the record lock, so that a slow agency never keeps a write from being accepted.
    """
    # Frees the session's connection for the wait, and expires the loaded rows. A delivery takes
    # its lock connection first, so the reverse order could exhaust both pools.
    db.session.rollback()
    with hold_lock(f"intake:{permit_id}", INTAKE_LOCK_TIMEOUT_SECONDS):
        try:
            yield
        except IntegrityError as error:
            if not isinstance(error.orig, UniqueViolation):
                raise
            message = "The id or Idempotency-Key is in use by a concurrent request; retry."
            raise ApiError(409, "record_busy", message) from error
