from marshmallow import validate

from app.api import CamelCaseSchema, Text

MAX_NICKNAME_LENGTH = 60


class ProjectUpdateSchema(CamelCaseSchema):
    nickname = Text(
        required=True,
        allow_none=True,
        validate=validate.Length(max=MAX_NICKNAME_LENGTH, error="too_long"),
    )
