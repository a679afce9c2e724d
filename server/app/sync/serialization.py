"""Entities as JSON, which PostgreSQL builds so that no row passes through Python."""

from collections.abc import Collection as IdCollection
from typing import Any

import orjson
from sqlalchemy import Select, Text, cast, func, select

from app.errors import NotFoundError
from app.extensions import db
from app.models.base import JsonObject
from app.models.user import User
from app.sql import match_any
from app.sync.entities import COLLECTIONS_BY_MODEL


def serialize_rows(statement: Select[Any]) -> orjson.Fragment:
    """Return the rows of statement as a JSON array of objects."""
    rows = statement.subquery()
    json_array = cast(func.json_agg(rows.table_valued()), Text)
    return orjson.Fragment(db.session.scalar(select(json_array)) or "[]")


def serialize_entities(
    user: User, model: type[Any], entity_ids: IdCollection[object] | None = None
) -> orjson.Fragment:
    """Return the rows of model that user may see, limited to entity_ids if given, as JSON."""
    collection = COLLECTIONS_BY_MODEL[model]
    viewers = collection.viewers.c
    visible_ids = select(viewers.entity_id).where(viewers.user_id == user.id)
    if entity_ids is not None:
        visible_ids = visible_ids.where(match_any(viewers.entity_id, entity_ids))
    return serialize_rows(collection.select_rows(user.id).where(model.id.in_(visible_ids)))


def serialize_entity(user: User, model: type[Any], entity_id: object) -> JsonObject:
    """Return one entity as /sync sends it to user, or raise NotFoundError."""
    entities = orjson.loads(orjson.dumps(serialize_entities(user, model, [entity_id])))
    if not entities:
        raise NotFoundError(model.__name__)
    entity: JsonObject = entities[0]
    return entity
