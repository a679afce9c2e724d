"""Imports inspectors' replies from the comments on a record."""

from collections import defaultdict
from collections.abc import Iterable
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, select

from app.clients.accela import RecordComment
from app.clock import get_now
from app.extensions import db
from app.messages.comment_format import extract_reply, find_own_comment_tag, find_tags
from app.messages.history import append_message, lock_thread
from app.models.message import Message, Thread
from app.models.project import Permit
from app.sql import match_any

ACTIVE_THREAD_DURATION = timedelta(days=7)


def list_permit_ids_awaiting_replies(permit_ids: Iterable[UUID]) -> set[UUID]:
    """Return those of permit_ids with a recent inspector message, which are polled more often."""
    return list_thread_permit_ids(
        permit_ids, Thread.last_message_at > get_now() - ACTIVE_THREAD_DURATION
    )


def list_permit_ids_with_messages(permit_ids: Iterable[UUID]) -> set[UUID]:
    """Return those of permit_ids whose comments may hold a reply, however late."""
    return list_thread_permit_ids(permit_ids, Thread.tag.is_not(None))


def list_thread_permit_ids(permit_ids: Iterable[UUID], condition: ColumnElement[bool]) -> set[UUID]:
    statement = select(Thread.permit_id).where(match_any(Thread.permit_id, permit_ids), condition)
    return set(filter(None, db.session.scalars(statement)))


def is_staff_comment(comment: RecordComment) -> bool:
    """Anyone on the record can read a tag, so a comment without an author is not trusted."""
    if comment.author is None or comment.is_from_citizen:
        return False
    return find_own_comment_tag(comment.text) is None


def import_agency_comments(permit: Permit, comments: Iterable[RecordComment]) -> None:
    """Add each staff comment with a thread's tag to that thread, once. The caller commits."""
    now = get_now()
    comments_by_tag = defaultdict(list)
    for comment in sorted(comments, key=lambda comment: comment.created_at or now):
        for tag in find_tags(comment.text):
            comments_by_tag[tag].append(comment)
    if not comments_by_tag:
        return
    statement = select(Thread).where(
        Thread.permit_id == permit.id, match_any(Thread.tag, comments_by_tag)
    )
    for thread in db.session.scalars(statement.order_by(Thread.id)).all():
        import_replies(thread, comments_by_tag[thread.tag or ""])


def import_replies(thread: Thread, comments: list[RecordComment]) -> None:
    """The caller's record lock keeps two imports of one thread from running at once."""
    now = get_now()
    known_ids = set(db.session.scalars(select(Message.external_id).filter_by(thread_id=thread.id)))
    own_texts = [comment.text for comment in comments if find_own_comment_tag(comment.text)]
    for comment in filter(is_staff_comment, comments):
        if comment.external_id in known_ids:
            continue
        known_ids.add(comment.external_id)
        if body := extract_reply(comment.text, own_texts):
            lock_thread(thread)
            message = Message(
                sender_id=thread.second_contact_id,
                body=body,
                sent_at=min(comment.created_at or now, now),
                state="sent",
                external_id=comment.external_id,
            )
            append_message(thread, message)
