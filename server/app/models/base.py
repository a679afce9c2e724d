"""The declarative base and column helpers that all models share."""

from datetime import datetime
from typing import Any, Literal
from uuid import UUID, uuid4

from sqlalchemy import DateTime, ForeignKey, MetaData, Text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import DeclarativeBase, Mapped, MappedColumn, mapped_column

JsonObject = dict[str, Any]

# Column info: a change to the column is not sent to phones.
SERVER_ONLY = {"is_server_only": True}


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "pk": "pk_%(table_name)s",
        }
    )
    type_annotation_map = {  # noqa: RUF012
        str: Text,
        Literal: Text,
        datetime: DateTime(timezone=True),
        list[str]: ARRAY(Text),
        JsonObject: JSONB,
        list[JsonObject]: JSONB,
    }


class UuidPrimaryKey:
    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4, sort_order=-1)


def create_foreign_key(
    target: str, *, ondelete: str = "CASCADE", index: bool = True, **options: Any
) -> MappedColumn[Any]:
    """Return a column that references target ("table.column")."""
    return mapped_column(ForeignKey(target, ondelete=ondelete), index=index, **options)
