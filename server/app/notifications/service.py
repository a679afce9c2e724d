"""Stores notifications in the caller's transaction. Phones receive them through /sync."""

from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import select

from app.clock import get_now
from app.extensions import db
from app.models.agency import AgencyLink
from app.models.inspection import Inspection, PendingAction
from app.models.message import Message
from app.models.notification import Notification, NotificationCategory, NotificationKind
from app.models.project import Permit, Project, ProjectNickname
from app.models.user import User
from app.notifications import wording
from app.notifications.tasks import send_user_mails
from app.notifications.viewers import list_active_viewer_ids
from app.sync.entities.inspections import INSPECTIONS
from app.sync.entities.threads import THREADS
from app.transactions import enqueue_after_commit

UNREAD_MESSAGE_MAIL_DELAY = timedelta(minutes=5)
CATEGORIES_BY_KIND: dict[NotificationKind, NotificationCategory] = {
    "result": "results",
    "scheduled": "schedules",
    "moved": "schedules",
    "cancelled": "schedules",
    "refused": "problems",
    "message": "messages",
    "link_expired": "problems",
}


def notify_inspection_event(inspection: Inspection, kind: NotificationKind) -> None:
    """Notify the users who see inspection. Call it after updating its fields and timeline."""
    db.session.flush()
    add_project_notifications(
        list_active_viewer_ids(INSPECTIONS, inspection.id),
        wording.describe_inspection_event(inspection, kind),
        inspection.permit.project,
        inspection.permit,
        kind=kind,
        inspection_id=inspection.id,
    )


def notify_booking_changed(
    inspection: Inspection, author_id: UUID | None, action: PendingAction
) -> None:
    """Tell the permit's other users of a reschedule or cancellation that the agency accepted."""
    author = db.session.get(User, author_id) if author_id else None
    add_project_notifications(
        list_active_viewer_ids(INSPECTIONS, inspection.id) - {author_id},
        wording.describe_booking_change(inspection, action, author),
        inspection.permit.project,
        inspection.permit,
        kind="cancelled" if action == "cancel" else "moved",
        inspection_id=inspection.id,
    )


def notify_change_refused(
    inspection: Inspection, user_id: UUID, action: PendingAction, reason: str | None
) -> None:
    """Tell the user that the agency refused their reschedule or cancellation."""
    add_project_notifications(
        list_active_viewer_ids(INSPECTIONS, inspection.id) & {user_id},
        wording.describe_change_refusal(inspection, action, reason),
        inspection.permit.project,
        inspection.permit,
        kind="refused",
        inspection_id=inspection.id,
    )


def notify_message(message: Message) -> None:
    thread = message.thread
    add_project_notifications(
        list_active_viewer_ids(THREADS, thread.id) - {message.sender.user_id},
        wording.describe_message(message),
        thread.project,
        thread.permit,
        kind="message",
        thread_id=thread.id,
        message_id=message.id,
    )


def notify_message_failed(message: Message) -> None:
    thread = message.thread
    add_project_notifications(
        list_active_viewer_ids(THREADS, thread.id) & {message.sender.user_id},
        wording.describe_message_failure(message),
        thread.project,
        thread.permit,
        kind="refused",
        thread_id=thread.id,
    )


def notify_link_expired(link: AgencyLink) -> None:
    add_notification(
        link.user_id,
        kind="link_expired",
        title=f"Re-link {link.agency.name}",
        body=(
            "Your link to this agency has expired. Until you link it again, you won’t get its"
            " results or be able to book. Existing bookings stand."
        ),
        tone="warning",
        agency_id=link.agency_id,
    )


def add_project_notifications(
    user_ids: set[UUID],
    event_wording: wording.Wording,
    project: Project,
    permit: Permit | None,
    **columns: Any,
) -> None:
    """Notify each user, naming the project by their own nickname for it."""
    if not user_ids:
        return
    nickname_rows = db.session.scalars(select(ProjectNickname).filter_by(project_id=project.id))
    nicknames = {row.user_id: row.nickname for row in nickname_rows}
    for user_id in user_ids:
        add_notification(
            user_id,
            title=wording.build_title(event_wording, project, permit, nicknames.get(user_id)),
            body=wording.build_body(event_wording, project, permit, nicknames.get(user_id)),
            tone=event_wording.tone,
            agency_id=project.agency_id,
            **columns,
        )


def add_notification(user_id: UUID, kind: NotificationKind, **columns: Any) -> None:
    now = get_now()
    is_message = kind == "message"
    db.session.add(
        Notification(
            user_id=user_id,
            kind=kind,
            category=CATEGORIES_BY_KIND[kind],
            created_at=now,
            mail_due_at=now + UNREAD_MESSAGE_MAIL_DELAY if is_message else now,
            **columns,
        )
    )
    if not is_message:
        enqueue_after_commit(send_user_mails, str(user_id))
