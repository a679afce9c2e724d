"""Entities as JSON, which PostgreSQL builds so that no row passes through Python."""

from collections.abc import Iterable
from functools import cache
from typing import Any

import orjson
from sqlalchemy import ARRAY, Select, Text, any_, bindparam, cast, func, select

from app.errors import NotFoundError
from app.extensions import db
from app.models.base import JsonObject
from app.models.user import User
from app.sync.collection import VIEWER_ID, Collection
from app.sync.entities import COLLECTIONS_BY_MODEL

# Entity ids hold no commas, and psycopg sends one string much faster than a list of thousands.
JOINED_IDS = bindparam("joined_ids", type_=Text)


def aggregate_rows(statement: Select[Any]) -> Select[Any]:
    return select(cast(func.json_agg(statement.subquery().table_valued()), Text))


def serialize_rows(statement: Select[Any]) -> orjson.Fragment:
    """Return the rows of statement as a JSON array of objects."""
    return orjson.Fragment(db.session.scalar(aggregate_rows(statement)) or "[]")


def select_visible_rows(collection: Collection, is_limited: bool) -> Select[Any]:
    """Select what VIEWER_ID may see, and only JOINED_IDS of that if is_limited."""
    viewers = collection.viewers.c
    visible_ids = select(viewers.entity_id).where(viewers.user_id == VIEWER_ID)
    if is_limited:
        entity_ids = cast(func.string_to_array(JOINED_IDS, ","), ARRAY(viewers.entity_id.type))
        visible_ids = visible_ids.where(viewers.entity_id == any_(entity_ids))
    return collection.rows.where(collection.model.id.in_(visible_ids))


@cache
def get_json_statement(collection: Collection, is_limited: bool) -> Select[Any]:
    """Cached, because building the statement takes longer than running it for a few rows."""
    return aggregate_rows(select_visible_rows(collection, is_limited))


def serialize_entities(
    user: User, model: type[Any], entity_ids: Iterable[object] | None = None
) -> orjson.Fragment:
    """Return the rows of model that user may see, limited to entity_ids if given, as JSON."""
    statement = get_json_statement(COLLECTIONS_BY_MODEL[model], is_limited=entity_ids is not None)
    parameters = {VIEWER_ID.key: user.id, JOINED_IDS.key: ",".join(map(str, entity_ids or ()))}
    return orjson.Fragment(db.session.scalar(statement, parameters) or "[]")


def serialize_entity(user: User, model: type[Any], entity_id: object) -> JsonObject:
    """Return one entity as /sync sends it to user, or raise NotFoundError."""
    entities = orjson.loads(orjson.dumps(serialize_entities(user, model, [entity_id])))
    if not entities:
        raise NotFoundError(model.__name__)
    entity: JsonObject = entities[0]
    return entity
