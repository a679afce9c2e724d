from typing import Any

from marshmallow import ValidationError, fields, validate, validates_schema

from app.api import CamelCaseSchema, Text
from app.sync.entities.threads import ThreadSchema

MAX_BODY_LENGTH = 2000
MAX_ATTACHMENT_COUNT = 10
MAX_READ_COUNT = 500


class ThreadListSchema(CamelCaseSchema):
    threads = fields.List(fields.Nested(ThreadSchema), required=True)


class NewMessageSchema(CamelCaseSchema):
    message_id = fields.UUID(required=True, data_key="id")
    body = Text(
        load_default="",
        validate=validate.Length(max=MAX_BODY_LENGTH, error="too_long"),
        metadata={"description": "May be empty if the message has attachments."},
    )
    attachment_ids = fields.List(
        fields.UUID(),
        load_default=list,
        validate=validate.Length(max=MAX_ATTACHMENT_COUNT, error="too_many"),
    )

    @validates_schema
    def validate_content(self, message: dict[str, Any], **options: Any) -> None:
        if not message["body"] and not message["attachment_ids"]:
            raise ValidationError("required", "body")


class ReadReceiptSchema(CamelCaseSchema):
    message_ids = fields.List(
        fields.UUID(), required=True, validate=validate.Length(max=MAX_READ_COUNT, error="too_many")
    )
