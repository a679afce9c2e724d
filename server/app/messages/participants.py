"""Checks at each call that the user takes part in a thread."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select

from app.agencies.connections import LinkExpiredError
from app.errors import ApiError, NotFoundError
from app.extensions import db
from app.models.message import Thread
from app.models.user import User
from app.sync.entities.threads import THREADS


@dataclass(frozen=True)
class Participant:
    thread: Thread
    contact_id: UUID
    is_link_expired: bool


def find_participant(user: User, thread_id: UUID) -> Participant | None:
    viewers = THREADS.viewers.c
    row = db.session.execute(
        select(Thread, viewers.contact_id, viewers.is_frozen)
        .join(THREADS.viewers, viewers.entity_id == Thread.id)
        .where(Thread.id == thread_id, viewers.user_id == user.id)
        .limit(1)
    ).first()
    return Participant(*row) if row else None


def get_participant(user: User, thread_id: UUID) -> Participant:
    """Return user's side of the thread, or raise NotFoundError if user does not see it."""
    participant = find_participant(user, thread_id)
    if participant is None:
        raise NotFoundError("Thread")
    return participant


def require_write_permission(participant: Participant) -> None:
    if participant.is_link_expired:
        raise LinkExpiredError()
    permit = participant.thread.permit
    if permit and not permit.agency.is_messaging_enabled:
        raise ApiError(
            409, "messaging_disabled", f"Agency {permit.agency_id} has inspector messaging off."
        )
