"""Photos on messages."""

from functools import partial
from pathlib import Path
from typing import IO
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from app.attachments.images import Photo, convert_photo
from app.attachments.storage import Variant, get_file_path, write_file
from app.background import run_cpu_bound
from app.clock import get_now
from app.errors import NotFoundError, ValidationFailedError
from app.extensions import db
from app.messages.participants import (
    Participant,
    find_participant,
    get_participant,
    require_write_permission,
)
from app.models.message import Attachment
from app.models.user import User
from app.sql import match_any
from app.transactions import commit, release_connection


def upload_attachment(
    user: User, thread_id: UUID, attachment_id: UUID, stream: IO[bytes]
) -> Attachment:
    """Store the photo in stream. Repeating attachment_id returns the first upload unchanged."""
    participant = get_participant(user, thread_id)
    if db.session.get(Attachment, attachment_id) is None:
        require_write_permission(participant)
        release_connection()
        photo = run_cpu_bound(partial(convert_photo, stream.read()))
        save_photo(participant, attachment_id, photo)

    attachment = db.session.get_one(Attachment, attachment_id)
    if (attachment.thread_id, attachment.uploader_id) != (thread_id, participant.contact_id):
        raise NotFoundError("Attachment")
    return attachment


def save_photo(participant: Participant, attachment_id: UUID, photo: Photo) -> None:
    """Insert the row first, so that only one of two concurrent uploads writes the files."""
    is_inserted = db.session.scalar(
        insert(Attachment)
        .values(
            id=attachment_id,
            thread_id=participant.thread.id,
            uploader_id=participant.contact_id,
            width=photo.width,
            height=photo.height,
            uploaded_at=get_now(),
        )
        .on_conflict_do_nothing()
        .returning(Attachment.id)
    )
    if is_inserted:
        write_file(attachment_id, "photo", photo.content)
        write_file(attachment_id, "thumbnail", photo.thumbnail_content)
    commit()


def claim_attachments(participant: Participant, attachment_ids: list[UUID]) -> list[Attachment]:
    """Lock and number participant's unsent uploads, in the order of attachment_ids."""
    if not attachment_ids:
        return []
    attachments = db.session.scalars(
        select(Attachment)
        .where(match_any(Attachment.id, attachment_ids))
        .filter_by(
            thread_id=participant.thread.id, uploader_id=participant.contact_id, message_id=None
        )
        .with_for_update()
    ).all()
    if len(attachments) != len(attachment_ids):
        raise ValidationFailedError({"attachmentIds": "not_uploaded"})
    for attachment in attachments:
        attachment.position = attachment_ids.index(attachment.id)
    return sorted(attachments, key=lambda attachment: attachment.position)


def get_readable_path(user: User, attachment_id: UUID, variant: Variant) -> Path:
    """Return the file for a participant. Until its message is sent, only the uploader gets it."""
    attachment = db.session.get(Attachment, attachment_id)
    participant = find_participant(user, attachment.thread_id) if attachment else None
    if attachment is None or participant is None:
        raise NotFoundError("Attachment")
    if attachment.message_id is None and attachment.uploader_id != participant.contact_id:
        raise NotFoundError("Attachment")
    return get_file_path(attachment_id, variant)
