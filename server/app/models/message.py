from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import ARRAY, Index, UniqueConstraint, Uuid, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from app.models.base import SERVER_ONLY, Base, UuidPrimaryKey, create_foreign_key
from app.models.project import Contact, Permit, Project

MessageState = Literal["sending", "sent", "failed"]


class Thread(UuidPrimaryKey, Base):
    """A conversation between two contacts. permit_id is set if the second is an inspector."""

    __tablename__ = "threads"
    __table_args__ = (
        UniqueConstraint(
            "first_contact_id", "second_contact_id", "permit_id", postgresql_nulls_not_distinct=True
        ),
    )

    project_id: Mapped[UUID] = create_foreign_key("projects.id")
    permit_id: Mapped[UUID | None] = create_foreign_key("permits.id")
    first_contact_id: Mapped[UUID] = create_foreign_key("contacts.id", index=False)
    second_contact_id: Mapped[UUID] = create_foreign_key("contacts.id")
    last_message_at: Mapped[datetime | None]
    # Marks the record comments of an inspector thread. Set with its first message.
    tag: Mapped[str | None] = mapped_column(info=SERVER_ONLY)

    project: Mapped[Project] = relationship()
    permit: Mapped[Permit | None] = relationship()
    second_contact: Mapped[Contact] = relationship(foreign_keys=second_contact_id)


class Message(UuidPrimaryKey, Base):
    __tablename__ = "messages"
    __table_args__ = (
        UniqueConstraint("thread_id", "external_id"),
        Index("ix_messages_sending", "thread_id", postgresql_where=text("state = 'sending'")),
    )

    thread_id: Mapped[UUID] = create_foreign_key("threads.id", index=False)
    sender_id: Mapped[UUID] = create_foreign_key("contacts.id")
    body: Mapped[str]
    # Strictly increasing within a thread.
    sent_at: Mapped[datetime]
    state: Mapped[MessageState]
    failure_reason: Mapped[str | None]
    # Contact ids.
    read_by: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), default=list)
    # The id of the record comment, in an inspector thread.
    external_id: Mapped[str | None] = mapped_column(info=SERVER_ONLY)

    thread: Mapped[Thread] = relationship()
    sender: Mapped[Contact] = relationship()
    attachments: Mapped[list["Attachment"]] = relationship(
        order_by="Attachment.position", passive_deletes="all"
    )


class Attachment(UuidPrimaryKey, Base):
    """A photo. message_id is None between its upload and its message."""

    __tablename__ = "attachments"

    thread_id: Mapped[UUID] = create_foreign_key("threads.id")
    uploader_id: Mapped[UUID] = create_foreign_key("contacts.id")
    message_id: Mapped[UUID | None] = create_foreign_key("messages.id")
    position: Mapped[int] = mapped_column(default=0)
    width: Mapped[int]
    height: Mapped[int]
    uploaded_at: Mapped[datetime]
    # The id of the record document, in an inspector thread.
    external_id: Mapped[str | None]
