"""Withdraws notifications from a user who has lost access to what they quote."""

from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, delete, select

from app.extensions import db
from app.models.notification import Notification
from app.sync.collection import Collection
from app.sync.entities.inspections import INSPECTIONS
from app.sync.entities.threads import THREADS
from app.sync.tracking import record_changes


def build_hidden_condition(
    user_id: UUID, entity_id: SQLColumnExpression[UUID | None], collection: Collection
) -> ColumnElement[bool]:
    viewers = collection.viewers.c
    visible_ids = select(viewers.entity_id).where(viewers.user_id == user_id)
    return entity_id.is_not(None) & entity_id.not_in(visible_ids)


def revoke_notifications(user_id: UUID) -> None:
    """Delete those about inspections and threads that the user cannot see. The caller commits."""
    statement = (
        delete(Notification)
        .where(
            Notification.user_id == user_id,
            build_hidden_condition(user_id, Notification.inspection_id, INSPECTIONS)
            | build_hidden_condition(user_id, Notification.thread_id, THREADS),
        )
        .returning(Notification.id)
    )
    record_changes(Notification, db.session.scalars(statement))
