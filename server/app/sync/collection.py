"""Describes a kind of entity that phones cache: who sees which row, and in what form."""

from dataclasses import dataclass
from typing import Any
from uuid import UUID

from marshmallow import Schema
from sqlalchemy import (
    ColumnElement,
    Label,
    ScalarSelect,
    Select,
    SQLColumnExpression,
    Subquery,
    Uuid,
    bindparam,
    cast,
    false,
    null,
    select,
)

from app.models.agency import AgencyLink
from app.models.project import PermitAccess

# An expired link keeps its cache and receives no new data.
IS_LINK_FROZEN = AgencyLink.status != "active"
VIEWER_ID = bindparam("viewer_id", type_=Uuid)


@dataclass(frozen=True, eq=False)
class Collection:
    name: str
    model: type[Any]
    schema: type[Schema]
    # One row for each user and entity that the user may see; see label_viewer_columns.
    # Tables that only supply a column are outer joins, which PostgreSQL skips if it is not read.
    viewers: Subquery
    # The schema's fields of model, as VIEWER_ID sees them; see label_fields.
    rows: Select[Any]


def select_from_access(
    column: SQLColumnExpression[Any],
    user_id: SQLColumnExpression[Any],
    permit_id: SQLColumnExpression[UUID],
) -> ScalarSelect[Any]:
    """Return column of user_id's access to permit_id or of its link; NULL if there is no access.

    Use it instead of a join wherever it runs once per entity. PostgreSQL assumes that each user has
    the average number of permits, so it plans that join as a scan of all of them, which is
    quadratic for a large account. A scalar subquery is always one primary key lookup.
    """
    return (
        select(column)
        .outerjoin_from(PermitAccess, AgencyLink)
        .where(PermitAccess.user_id == user_id, PermitAccess.permit_id == permit_id)
        .correlate_except(PermitAccess, AgencyLink)
        .scalar_subquery()
    )


def match_accessible(permit_id: SQLColumnExpression[UUID]) -> ColumnElement[bool]:
    return select_from_access(PermitAccess.link_id, VIEWER_ID, permit_id).is_not(None)


def label_viewer_columns(
    user_id: SQLColumnExpression[Any],
    entity_id: SQLColumnExpression[Any],
    project_id: SQLColumnExpression[Any] | None = None,
    is_frozen: SQLColumnExpression[bool] | None = None,
) -> list[Label[Any]]:
    """Return the columns of Collection.viewers. Changes are not sent while is_frozen is true."""
    return [
        user_id.label("user_id"),
        entity_id.label("entity_id"),
        (cast(null(), Uuid) if project_id is None else project_id).label("project_id"),
        (false() if is_frozen is None else is_frozen).label("is_frozen"),
    ]


def label_fields(
    schema: type[Schema], model: type[Any], **expressions: SQLColumnExpression[Any]
) -> list[Label[Any]]:
    """Return a column for each field of schema: the given expression, else model's attribute."""
    return [
        (expressions[name] if name in expressions else getattr(model, name)).label(field.data_key)
        for name, field in schema().fields.items()
    ]
