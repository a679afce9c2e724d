from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from app.models.base import SERVER_ONLY, Base, UuidPrimaryKey, create_foreign_key

NotificationKind = Literal[
    "result", "scheduled", "moved", "cancelled", "refused", "message", "link_expired"
]
NotificationCategory = Literal["results", "schedules", "messages", "problems"]
NotificationTone = Literal["primary", "success", "warning", "danger"]


class Notification(UuidPrimaryKey, Base):
    __tablename__ = "notifications"

    user_id: Mapped[UUID] = create_foreign_key("users.id")
    kind: Mapped[NotificationKind]
    category: Mapped[NotificationCategory]
    title: Mapped[str]
    body: Mapped[str]
    inspection_id: Mapped[UUID | None] = create_foreign_key("inspections.id", ondelete="SET NULL")
    thread_id: Mapped[UUID | None] = create_foreign_key("threads.id", ondelete="SET NULL")
    agency_id: Mapped[str | None] = create_foreign_key("agencies.id", index=False)
    message_id: Mapped[UUID | None] = create_foreign_key("messages.id")
    created_at: Mapped[datetime] = mapped_column(index=True)
    # Selects the color of the mail's heading.
    tone: Mapped[NotificationTone] = mapped_column(default="primary")
    # None once the mail is sent or no longer needed.
    mail_due_at: Mapped[datetime | None] = mapped_column(index=True, info=SERVER_ONLY)
