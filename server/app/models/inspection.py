from datetime import date, datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from app.clock import get_now
from app.models.base import SERVER_ONLY, Base, JsonObject, UuidPrimaryKey, create_foreign_key
from app.models.project import Permit

InspectionStatus = Literal[
    "draft", "requested", "scheduled", "in_progress", "completed", "cancelled"
]
InspectionResult = Literal["pass", "partial", "fail", "none"]
InspectionWindow = Literal["am", "pm", "any"]
SyncState = Literal["pending", "synced", "error"]
PendingAction = Literal["reschedule", "cancel"]
TimelineEventName = Literal[
    "requested",
    "scheduled",
    "moved",
    "reschedule_requested",
    "in_progress",
    "completed",
    "corrected",
    "cancelled",
    "declined",
    "refused",
]


class Inspection(UuidPrimaryKey, Base):
    """Until sync_state is "synced", only the requesting user sees it."""

    __tablename__ = "inspections"
    __table_args__ = (UniqueConstraint("permit_id", "external_id"),)

    permit_id: Mapped[UUID] = create_foreign_key("permits.id", index=False)
    external_id: Mapped[str | None]
    # The ids that reschedules have replaced, which the agency keeps listing.
    superseded_external_ids: Mapped[list[str]] = mapped_column(default=list, info=SERVER_ONLY)
    type: Mapped[str]
    status: Mapped[InspectionStatus]
    raw_status: Mapped[str | None]
    sync_state: Mapped[SyncState]

    # The request form. All are None on a booking that was made outside the app.
    requested_by_user_id: Mapped[UUID | None] = create_foreign_key("users.id", ondelete="SET NULL")
    preferred_date: Mapped[date | None]
    window: Mapped[InspectionWindow | None]
    site_contact_name: Mapped[str | None]
    site_contact_phone: Mapped[str | None]
    notes: Mapped[str | None]

    scheduled_at: Mapped[datetime | None]
    scheduled_end_at: Mapped[datetime | None]
    has_scheduled_time: Mapped[bool] = mapped_column(default=False)
    estimated_arrival_start_at: Mapped[datetime | None]
    estimated_arrival_end_at: Mapped[datetime | None]
    inspector_name: Mapped[str | None]
    inspector_contact_id: Mapped[UUID | None] = create_foreign_key(
        "contacts.id", ondelete="SET NULL"
    )

    completed_at: Mapped[datetime | None]
    has_completed_time: Mapped[bool] = mapped_column(default=False)
    result: Mapped[InspectionResult] = mapped_column(default="none")
    result_comments: Mapped[str | None]
    failed_items: Mapped[list[str]] = mapped_column(default=list)
    fixed_items: Mapped[list[str]] = mapped_column(default=list)
    # Set while failed_items has yet to be fetched.
    failed_items_due_at: Mapped[datetime | None] = mapped_column(index=True, info=SERVER_ONLY)
    # The number of consecutive fetches of failed_items that the agency answered with HTTP 500.
    checklist_failure_count: Mapped[int] = mapped_column(server_default="0", info=SERVER_ONLY)
    # Set while the result's notification waits for failed_items: when it stops waiting.
    result_notification_due_at: Mapped[datetime | None] = mapped_column(info=SERVER_ONLY)

    refusal_code: Mapped[str | None]
    refusal_reason: Mapped[str | None]
    cancellation_reason: Mapped[str | None]
    is_cancellable: Mapped[bool] = mapped_column(default=False)
    is_reschedulable: Mapped[bool] = mapped_column(default=False)
    cancel_deadline_at: Mapped[datetime | None]
    reschedule_deadline_at: Mapped[datetime | None]
    pending_action: Mapped[PendingAction | None]

    # [{"event", "at", "scheduledAt", "result"}], oldest first.
    timeline: Mapped[list[JsonObject]] = mapped_column(default=list)
    created_at: Mapped[datetime] = mapped_column(default=get_now)
    updated_at: Mapped[datetime] = mapped_column(default=get_now, onupdate=get_now)

    permit: Mapped[Permit] = relationship()
