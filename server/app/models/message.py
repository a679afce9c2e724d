from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import ARRAY, UniqueConstraint, Uuid
from sqlalchemy.orm import Mapped, mapped_column, relationship

from app.models.base import Base, UuidPrimaryKey, create_foreign_key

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


class Message(UuidPrimaryKey, Base):
    __tablename__ = "messages"

    thread_id: Mapped[UUID] = create_foreign_key("threads.id")
    sender_id: Mapped[UUID] = create_foreign_key("contacts.id")
    body: Mapped[str]
    sent_at: Mapped[datetime]
    state: Mapped[MessageState]
    failure_reason: Mapped[str | None]
    # Contact ids.
    read_by: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), default=list)

    thread: Mapped[Thread] = relationship()


class Attachment(UuidPrimaryKey, Base):
    """A photo. message_id is None between its upload and its message."""

    __tablename__ = "attachments"

    thread_id: Mapped[UUID] = create_foreign_key("threads.id")
    message_id: Mapped[UUID | None] = create_foreign_key("messages.id")
    position: Mapped[int] = mapped_column(default=0)
    width: Mapped[int]
    height: Mapped[int]
