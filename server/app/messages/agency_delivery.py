"""Delivers a message to an inspector: each photo as a record document, then one comment.

Every write has the message as its subject and the thread as its queue.
"""

from uuid import UUID

from sqlalchemy import select

from app.agency_writes.handler import Item, WriteHandler, WriteRefusedError
from app.agency_writes.outcomes import close_write
from app.agency_writes.service import create_write, enqueue_delivery
from app.attachments.storage import get_file_path
from app.clients.accela import AccelaClient, Listing, RecordComment, RecordDocument
from app.config import get_settings
from app.extensions import db
from app.messages.comment_format import build_comment, find_own_comment_tag, generate_tag
from app.models.agency_write import AgencyWrite
from app.models.message import Attachment, Message
from app.models.project import Permit
from app.models.user import User
from app.notifications.service import notify_message_failed
from app.polling.schedule import request_poll


def queue_agency_writes(user: User, permit: Permit, message: Message) -> None:
    """Queue the parts of message that the agency does not have. The caller commits."""
    thread = message.thread
    thread.tag = thread.tag or generate_tag()
    for attachment in message.attachments:
        if attachment.external_id is None:
            payload = {"attachment_id": str(attachment.id)}
            create_write(user, permit, "photo", message.id, queue_id=thread.id, payload=payload)
    payload = {"tag": thread.tag}
    enqueue_delivery(
        create_write(user, permit, "comment", message.id, queue_id=thread.id, payload=payload)
    )


def build_file_name(attachment_id: UUID) -> str:
    return f"photo-{attachment_id.hex}.jpg"


def get_attachment_id(write: AgencyWrite) -> UUID:
    return UUID(write.payload["attachment_id"])


def fail_message(write: AgencyWrite) -> Message | None:
    """Fail write's message and drop its other parts, so that a retry starts from a clean queue."""
    remaining_writes = select(AgencyWrite).filter_by(
        permit_id=write.permit_id, subject_id=write.subject_id, state="queued"
    )
    for remaining_write in db.session.scalars(remaining_writes).all():
        close_write(remaining_write, "abandoned")
    # The message is gone if its sender has deleted their account.
    if message := db.session.get(Message, write.subject_id):
        message.state = "failed"
        message.failure_reason = write.refusal_reason
    return message


class MessagePartHandler(WriteHandler[Item, str]):
    """The result of a write is the agency's id of the new comment or document."""

    def validate(self, write: AgencyWrite) -> None:
        if not write.permit.agency.is_messaging_enabled:
            raise WriteRefusedError("messaging_disabled")

    def refuse(self, write: AgencyWrite) -> None:
        if message := fail_message(write):
            notify_message_failed(message)

    def abandon(self, write: AgencyWrite) -> None:
        fail_message(write)


class PhotoHandler(MessagePartHandler[RecordDocument]):
    def validate(self, write: AgencyWrite) -> None:
        super().validate(write)
        # Otherwise a lost file would block the thread's queue permanently.
        if not get_file_path(get_attachment_id(write), "photo").exists():
            raise WriteRefusedError("photo_missing")

    def fetch_items(self, client: AccelaClient, write: AgencyWrite) -> Listing[RecordDocument]:
        return client.list_documents(write.permit.external_id)

    def get_item_key(self, item: RecordDocument) -> str:
        return item.external_id

    def send(
        self, client: AccelaClient, write: AgencyWrite, listing: Listing[RecordDocument]
    ) -> str:
        attachment_id = get_attachment_id(write)
        sender = db.session.get_one(Message, write.subject_id).sender
        return self.find_result(write, listing) or client.upload_document(
            write.permit.external_id,
            build_file_name(attachment_id),
            get_file_path(attachment_id, "photo").read_bytes(),
            "image/jpeg",
            f"Photo from {sender.name}, sent with a Greentag message.",
        )

    def find_result(self, write: AgencyWrite, listing: Listing[RecordDocument]) -> str | None:
        ids_by_file_name = {item.file_name.lower(): item.external_id for item in listing.items}
        return ids_by_file_name.get(build_file_name(get_attachment_id(write)))

    def complete(self, write: AgencyWrite, result: str) -> None:
        if attachment := db.session.get(Attachment, get_attachment_id(write)):
            attachment.external_id = result


class CommentHandler(MessagePartHandler[RecordComment]):
    def fetch_items(self, client: AccelaClient, write: AgencyWrite) -> Listing[RecordComment]:
        return client.list_comments(write.permit.external_id)

    def get_item_key(self, item: RecordComment) -> str:
        return item.external_id

    def send(
        self, client: AccelaClient, write: AgencyWrite, listing: Listing[RecordComment]
    ) -> str:
        message = db.session.get_one(Message, write.subject_id)
        text = build_comment(
            sender_name=message.sender.name,
            inspector_name=message.thread.second_contact.name,
            body=message.body,
            file_names=[build_file_name(attachment.id) for attachment in message.attachments],
            tag=write.payload["tag"],
        )
        return client.create_comment(write.permit.external_id, text)

    def find_result(self, write: AgencyWrite, listing: Listing[RecordComment]) -> str | None:
        """Match by tag, since the agency may alter the text. A thread sends one at a time."""
        for comment in self.list_new_items(write, listing):
            if find_own_comment_tag(comment.text) == write.payload["tag"]:
                return comment.external_id
        return None

    def complete(self, write: AgencyWrite, result: str) -> None:
        request_poll(write.permit, get_settings().poll_open_seconds)
        if message := db.session.get(Message, write.subject_id):
            message.state = "sent"
            message.external_id = result
