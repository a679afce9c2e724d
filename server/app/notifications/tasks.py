from contextlib import suppress
from datetime import timedelta
from uuid import UUID

from celery import shared_task
from sqlalchemy import delete, select

from app.clock import get_now
from app.extensions import db
from app.locks import LockTimeoutError, hold_lock
from app.models.notification import Notification
from app.notifications.mailing import send_due_mails
from app.sync.tracking import record_changes
from app.transactions import commit

RETENTION_PERIOD = timedelta(days=30)
PRUNE_BATCH_SIZE = 5000


@shared_task
def send_user_mails(user_id: str) -> None:
    # The holder of the lock, or else the next enqueue_due_mails, sends what is due.
    with suppress(LockTimeoutError), hold_lock(f"mail:{user_id}", timeout_seconds=0):
        send_due_mails(UUID(user_id))


@shared_task
def enqueue_due_mails() -> None:
    """Cover unread messages, retries, and tasks that were dropped while Redis was down."""
    statement = select(Notification.user_id).where(Notification.mail_due_at <= get_now())
    for user_id in db.session.scalars(statement.distinct()).all():
        send_user_mails.delay(str(user_id))


@shared_task
def prune_notifications() -> None:
    """Delete the notifications that are older than RETENTION_PERIOD, also from phones."""
    is_old = Notification.created_at < get_now() - RETENTION_PERIOD
    old_ids = select(Notification.id).where(is_old).limit(PRUNE_BATCH_SIZE)
    statement = delete(Notification).where(Notification.id.in_(old_ids)).returning(Notification.id)
    while deleted_ids := db.session.scalars(statement).all():
        record_changes(Notification, deleted_ids)
        commit()
