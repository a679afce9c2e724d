"""SQL expression helpers."""

from collections.abc import Iterable
from typing import Any

from sqlalchemy import ColumnElement, SQLColumnExpression, Text, any_, cast, literal
from sqlalchemy.dialects.postgresql import ARRAY


def match_any(column: SQLColumnExpression[Any], ids: Iterable[object]) -> ColumnElement[bool]:
    """Return `column = ANY(ids)`. Unlike IN, it takes one parameter however many ids there are."""
    id_strings = literal([str(value) for value in ids], ARRAY(Text))
    return column == any_(cast(id_strings, ARRAY(column.type)))  # type: ignore[attr-defined]
