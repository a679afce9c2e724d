"""Sends messages and records that they were read."""

from uuid import UUID

from sqlalchemy import func, select

from app.attachments.service import claim_attachments
from app.clock import get_now
from app.errors import ApiError, NotFoundError
from app.extensions import db
from app.messages.agency_delivery import queue_agency_writes
from app.messages.history import advance_last_message_time, append_message, lock_thread
from app.messages.participants import Participant, get_participant, require_write_permission
from app.models.message import Message
from app.models.user import User
from app.sql import match_any
from app.transactions import commit


def find_own_message(participant: Participant, message_id: UUID) -> Message | None:
    """Raise NotFoundError if message_id belongs to another sender or thread."""
    message = db.session.get(Message, message_id)
    expected_ids = (participant.thread.id, participant.contact_id)
    if message and (message.thread_id, message.sender_id) != expected_ids:
        raise NotFoundError("Message")
    return message


def send_message(
    user: User, thread_id: UUID, message_id: UUID, body: str, attachment_ids: list[UUID]
) -> None:
    """Create the message. If message_id exists, keep its content and retry it if it has failed."""
    participant = get_participant(user, thread_id)
    thread = participant.thread
    lock_thread(thread)
    message = find_own_message(participant, message_id)
    if message and message.state != "failed":
        return

    require_write_permission(participant)
    if message is None:
        message = Message(
            id=message_id,
            sender_id=participant.contact_id,
            body=body,
            sent_at=get_now(),
            state="sent" if thread.permit is None else "sending",
            attachments=claim_attachments(participant, attachment_ids),
        )
        append_message(thread, message)
    else:
        message.state = "sending"
        message.failure_reason = None
        # The agency receives a retry after the messages that were sent in the meantime.
        message.sent_at = advance_last_message_time(thread, get_now())
    if thread.permit is not None:
        queue_agency_writes(user, thread.permit, message)
    commit()


def discard_message(user: User, thread_id: UUID, message_id: UUID) -> None:
    """Delete user's failed message with its photos."""
    participant = get_participant(user, thread_id)
    thread = participant.thread
    lock_thread(thread)
    message = find_own_message(participant, message_id)
    if message is None:
        raise NotFoundError("Message")
    if message.state != "failed":
        reason = f"Only a failed message can be discarded; state={message.state}."
        raise ApiError(409, "invalid_status", reason)

    db.session.delete(message)
    thread.last_message_at = db.session.scalar(
        select(func.max(Message.sent_at)).where(Message.thread_id == thread_id)
    )
    commit()


def mark_messages_read(user: User, thread_id: UUID, message_ids: list[UUID]) -> None:
    """Ids from other threads are ignored. An expired link may do this: no agency is involved."""
    participant = get_participant(user, thread_id)
    lock_thread(participant.thread)
    statement = select(Message).where(
        Message.thread_id == thread_id, match_any(Message.id, message_ids)
    )
    for message in db.session.scalars(statement):
        if participant.contact_id not in message.read_by:
            message.read_by = [*message.read_by, participant.contact_id]
    commit()
