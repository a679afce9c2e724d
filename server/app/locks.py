"""PostgreSQL advisory locks, which PostgreSQL releases if the process dies.

A hold_* lock lives in a transaction on its own connection, so it lasts across commits. Rows that
were loaded before a lock was acquired may be stale: read them again.
"""

from collections.abc import Iterable, Iterator
from contextlib import AbstractContextManager, contextmanager
from uuid import UUID

from psycopg.errors import LockNotAvailable
from sqlalchemy import ARRAY, Text, func, literal, select, text
from sqlalchemy.exc import OperationalError

from app.errors import ApiError
from app.extensions import db

LOCK_BIND_KEY = "locks"
DEFAULT_TIMEOUT_SECONDS = 10.0

ACQUIRE_LOCK = text("""
    SELECT pg_advisory_xact_lock(hashtextextended(:name, 0))
    FROM set_config('lock_timeout', :timeout, true)
""")


class LockTimeoutError(ApiError):
    def __init__(self, name: str) -> None:
        super().__init__(409, "record_busy", f"Lock {name} is held by another operation; retry.")


@contextmanager
def hold_lock(name: str, timeout_seconds: float = DEFAULT_TIMEOUT_SECONDS) -> Iterator[None]:
    """Hold the lock called name, or raise LockTimeoutError after timeout_seconds."""
    timeout_milliseconds = max(1, round(timeout_seconds * 1000))
    with db.engines[LOCK_BIND_KEY].begin() as connection:
        try:
            connection.execute(ACQUIRE_LOCK, {"name": name, "timeout": str(timeout_milliseconds)})
        except OperationalError as error:
            if isinstance(error.orig, LockNotAvailable):
                raise LockTimeoutError(name) from None
            raise
        yield


def acquire_transaction_locks(names: Iterable[str]) -> None:
    """Lock names until the session's transaction ends. The sorted order prevents deadlocks."""
    name = func.unnest(literal(sorted(names), ARRAY(Text))).column_valued()
    db.session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(name, 0))))


def get_record_lock_name(permit_id: UUID) -> str:
    return f"record:{permit_id}"


def hold_record_lock(
    permit_id: UUID, timeout_seconds: float = DEFAULT_TIMEOUT_SECONDS
) -> AbstractContextManager[None]:
    """Hold the lock that serializes agency reads and writes of one permit."""
    return hold_lock(get_record_lock_name(permit_id), timeout_seconds)


@contextmanager
def hold_available_record_locks(permit_ids: Iterable[UUID]) -> Iterator[list[UUID]]:
    """Hold the record locks that are free, without waiting, and yield their permit ids."""
    permit_ids_by_name = {get_record_lock_name(permit_id): permit_id for permit_id in permit_ids}
    statement = text(
        "SELECT name FROM unnest(CAST(:names AS text[])) AS name"
        " WHERE pg_try_advisory_xact_lock(hashtextextended(name, 0))"
    )
    with db.engines[LOCK_BIND_KEY].begin() as connection:
        names = connection.scalars(statement, {"names": list(permit_ids_by_name)}).all()
        yield [permit_ids_by_name[name] for name in names]
