"""Appends messages to a thread."""

from datetime import datetime, timedelta

from app.extensions import db
from app.models.message import Message, Thread
from app.notifications.service import notify_message

MIN_MESSAGE_INTERVAL = timedelta(milliseconds=1)


def lock_thread(thread: Thread) -> None:
    """Reload thread, and keep other writers of its messages waiting until the commit."""
    db.session.flush()
    db.session.refresh(thread, with_for_update={"key_share": True})


def advance_last_message_time(thread: Thread, sent_at: datetime) -> datetime:
    """Return sent_at, moved past the thread's last message so that time order is thread order."""
    if thread.last_message_at is not None:
        sent_at = max(sent_at, thread.last_message_at + MIN_MESSAGE_INTERVAL)
    thread.last_message_at = sent_at
    return sent_at


def append_message(thread: Thread, message: Message) -> None:
    """Add message to thread, which the caller has locked, and notify its recipient."""
    message.thread = thread
    message.sent_at = advance_last_message_time(thread, message.sent_at)
    message.read_by = [message.sender_id]
    db.session.add(message)
    db.session.flush()
    notify_message(message)
