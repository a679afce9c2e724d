"""Finds the users who may be told about an entity."""

from uuid import UUID

from sqlalchemy import select

from app.extensions import db
from app.sync.collection import Collection


def list_active_viewer_ids(collection: Collection, entity_id: UUID) -> set[UUID]:
    """Return the ids of the users to whom /sync sends the entity's changes."""
    viewers = collection.viewers.c
    statement = select(viewers.user_id).where(viewers.entity_id == entity_id, ~viewers.is_frozen)
    return set(db.session.scalars(statement))
