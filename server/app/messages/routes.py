from typing import Any
from uuid import UUID

from flask import Response

from app.api import Blueprint, build_json_response
from app.auth.guard import get_current_user
from app.messages.schemas import NewMessageSchema, ReadReceiptSchema, ThreadListSchema
from app.messages.service import discard_message, mark_messages_read, send_message
from app.models.message import Message, Thread
from app.sync.entities.messages import MessageSchema
from app.sync.serialization import serialize_entities, serialize_entity

blueprint = Blueprint("messages", __name__, description="Threads with inspectors and contractors")


@blueprint.get("/threads")
@blueprint.response(200, ThreadListSchema)
def list_threads() -> Response:
    """Return the user's threads, including those without messages."""
    return build_json_response({"threads": serialize_entities(get_current_user(), Thread)})


@blueprint.post("/threads/<uuid:thread_id>/messages")
@blueprint.arguments(NewMessageSchema, as_kwargs=True)
@blueprint.response(201, MessageSchema)
def create_message(thread_id: UUID, message_id: UUID, **content: Any) -> Response:
    """Send a message. Repeating its id returns it, and retries it if it has failed."""
    user = get_current_user()
    send_message(user, thread_id, message_id, **content)
    return build_json_response(serialize_entity(user, Message, message_id), 201)


@blueprint.delete("/threads/<uuid:thread_id>/messages/<uuid:message_id>")
@blueprint.response(204)
def delete_message(thread_id: UUID, message_id: UUID) -> None:
    """Discard one's own failed message."""
    discard_message(get_current_user(), thread_id, message_id)


@blueprint.post("/threads/<uuid:thread_id>/read")
@blueprint.arguments(ReadReceiptSchema, as_kwargs=True)
@blueprint.response(204)
def create_read_receipts(thread_id: UUID, message_ids: list[UUID]) -> None:
    """Mark messages as read by the user."""
    mark_messages_read(get_current_user(), thread_id, message_ids)
