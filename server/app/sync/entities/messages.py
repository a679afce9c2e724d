"""A user sees the messages of the threads that they see."""

from typing import Any

from marshmallow import fields
from sqlalchemy import Select, func, select
from sqlalchemy.dialects.postgresql import aggregate_order_by

from app.api import CamelCaseSchema
from app.models.message import Attachment, Message, MessageState
from app.sync.collection import Collection, label_fields, label_viewer_columns
from app.sync.entities.threads import THREADS
from app.sync.fields import NULLABLE, REQUIRED, create_enum_field


class AttachmentSchema(CamelCaseSchema):
    id = fields.UUID(**REQUIRED)
    width = fields.Integer(**REQUIRED)
    height = fields.Integer(**REQUIRED)


class MessageSchema(CamelCaseSchema):
    id = fields.UUID(**REQUIRED)
    thread_id = fields.UUID(**REQUIRED)
    sender_id = fields.UUID(**REQUIRED)
    body = fields.String(**REQUIRED)
    sent_at = fields.DateTime(**REQUIRED)
    state = create_enum_field(MessageState)
    failure_reason = fields.String(**NULLABLE)
    read_by = fields.List(fields.UUID(), **REQUIRED)
    attachments = fields.List(fields.Nested(AttachmentSchema), **REQUIRED)


def select_messages() -> Select[Any]:
    attachment = func.json_build_object(
        "id", Attachment.id, "width", Attachment.width, "height", Attachment.height
    )
    attachment_array = func.json_agg(aggregate_order_by(attachment, Attachment.position))
    attachments = select(func.coalesce(attachment_array, func.json_build_array())).where(
        Attachment.message_id == Message.id
    )
    return select(*label_fields(MessageSchema, Message, attachments=attachments.scalar_subquery()))


thread_viewers = THREADS.viewers.c

MESSAGES = Collection(
    name="messages",
    model=Message,
    schema=MessageSchema,
    viewers=select(
        *label_viewer_columns(
            thread_viewers.user_id,
            Message.id,
            thread_viewers.project_id,
            thread_viewers.is_frozen & (Message.sender_id != thread_viewers.contact_id),
        )
    )
    .join_from(Message, THREADS.viewers, Message.thread_id == thread_viewers.entity_id)
    .subquery(),
    rows=select_messages(),
)
