"""Sends the mail for stored notifications."""

import logging
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from app.clock import get_now
from app.extensions import db
from app.mail import MailDeliveryError, RecipientRejectedError, send_mail
from app.models.message import Message
from app.models.notification import Notification, NotificationKind
from app.models.user import User
from app.notifications.viewers import list_active_viewer_ids
from app.sync.entities.inspections import INSPECTIONS
from app.sync.entities.threads import THREADS
from app.transactions import commit

logger = logging.getLogger(__name__)

RETRY_DELAY = timedelta(minutes=5)
MAX_MAIL_AGE = timedelta(days=1)
DEFAULT_NEXT_STEP = "Open Greentag for the details."
NEXT_STEPS: dict[NotificationKind, str] = {
    "cancelled": "Open Greentag to book again.",
    "refused": "Open Greentag to try again.",
    "message": "Open Greentag to reply.",
    "link_expired": "Open Greentag and tap “Re-link agency”.",
}


def send_due_mails(user_id: UUID) -> None:
    """Send the user's due mails, oldest first. The caller holds the user's mail lock."""
    while notification := find_due_notification(user_id):
        user = db.session.get_one(User, user_id)
        is_needed = is_mail_needed(user, notification)
        batch = list_mail_batch(notification) if is_needed else [notification]
        next_due_at = None
        try:
            if is_needed:
                send_batch(user, batch)
        except RecipientRejectedError as error:
            logger.warning("Mail for notification %s is dropped: %s", notification.id, error)
        except MailDeliveryError as error:
            logger.warning("Mail for notification %s is postponed: %s", notification.id, error)
            next_due_at = get_now() + RETRY_DELAY
        for item in batch:
            item.mail_due_at = next_due_at
        commit()


def find_due_notification(user_id: UUID) -> Notification | None:
    return db.session.scalar(
        select(Notification)
        .where(Notification.user_id == user_id, Notification.mail_due_at <= get_now())
        .order_by(Notification.created_at)
        .limit(1)
    )


def is_mail_needed(user: User, notification: Notification) -> bool:
    """Settings, access and read state are checked now, since they may have changed."""
    settings = user.notification_settings
    if not (settings["email"] and settings[notification.category]):
        return False
    if get_now() - notification.created_at > MAX_MAIL_AGE:
        return False
    if notification.message_id and is_read(db.session.get_one(Message, notification.message_id)):
        return False
    if notification.thread_id:
        return user.id in list_active_viewer_ids(THREADS, notification.thread_id)
    if notification.inspection_id:
        return user.id in list_active_viewer_ids(INSPECTIONS, notification.inspection_id)
    return notification.kind == "link_expired"


def is_read(message: Message) -> bool:
    return any(contact_id != message.sender_id for contact_id in message.read_by)


def list_mail_batch(notification: Notification) -> list[Notification]:
    """Return the notifications that share one mail: all the unread messages of a thread."""
    if notification.message_id is None:
        return [notification]
    rows = db.session.execute(
        select(Notification, Message)
        .join(Message, Message.id == Notification.message_id)
        .where(
            Notification.user_id == notification.user_id,
            Notification.thread_id == notification.thread_id,
            Notification.mail_due_at.is_not(None),
        )
        .order_by(Message.sent_at)
    )
    return [item for item, message in rows if item is notification or not is_read(message)]


def send_batch(user: User, batch: list[Notification]) -> None:
    first = batch[0]
    title = first.title
    if first.kind == "message":
        title = f"{'Message' if len(batch) == 1 else f'{len(batch)} messages'} from {title}"
    send_mail(
        user.auth_subject,
        title,
        "notification",
        title=title,
        tone=first.tone,
        paragraphs=[notification.body for notification in batch],
        next_step=NEXT_STEPS.get(first.kind, DEFAULT_NEXT_STEP),
    )
