"""Commits, and the side effects that must wait for them."""

import logging
from collections.abc import Callable
from functools import partial
from typing import Any
from uuid import UUID

from celery import Task
from sqlalchemy import event
from sqlalchemy.orm import Session, SessionTransaction

from app.extensions import db, socketio
from app.redis_probe import is_redis_available
from app.sync.change_log import write_change_log

logger = logging.getLogger(__name__)

CALLBACKS_KEY = "after_commit_callbacks"


def get_user_room(user_id: UUID) -> str:
    return f"user:{user_id}"


def enqueue_after_commit(task: Task, *args: Any) -> None:
    """Enqueue task after the next commit(). A rollback or a Redis outage drops it.

    Beat must therefore be able to resume the task's work.
    """
    db.session.info.setdefault(CALLBACKS_KEY, []).append(partial(task.apply_async, args))


def publish_if_available(publish: Callable[[], object]) -> None:
    """Celery and Socket.IO would each retry for many seconds on a Redis that does not reply."""
    if is_redis_available():
        publish()


def commit() -> None:
    """Commit the session together with its change log entries, then run the side effects."""
    db.session.flush()
    changed_user_ids = write_change_log()
    callbacks = db.session.info.pop(CALLBACKS_KEY, [])
    db.session.commit()

    if changed_user_ids:
        rooms = [get_user_room(user_id) for user_id in changed_user_ids]
        callbacks.insert(0, partial(socketio.emit, "changed", to=rooms))
    for callback in callbacks:
        try:
            publish_if_available(callback)
        except Exception:
            logger.exception("Side effect failed after commit")


def release_connection() -> None:
    """Return a read-only transaction's connection to the pool, before a wait of unknown length.

    Loaded rows keep their values but leave the session, so changes to them are not saved.
    """
    db.session.close()


@event.listens_for(Session, "after_transaction_end")
def discard_callbacks(session: Session, transaction: SessionTransaction) -> None:
    if transaction.parent is None:
        session.info.pop(CALLBACKS_KEY, None)
