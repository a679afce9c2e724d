"""Field constructors for entity schemas, in which every key is always present."""

from typing import Any, get_args

from marshmallow import fields, validate


def create_enum_field(literal_type: Any, **options: Any) -> fields.String:
    """Return a required field that accepts the values of a typing.Literal."""
    return fields.String(required=True, validate=validate.OneOf(get_args(literal_type)), **options)


REQUIRED: dict[str, Any] = {"required": True}
NULLABLE: dict[str, Any] = {"required": True, "allow_none": True}
