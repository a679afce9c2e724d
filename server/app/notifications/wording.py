"""The text of notifications. All functions are pure."""

from dataclasses import dataclass
from datetime import date, datetime

from app.inspections.status_rules import BOOKED_STATUSES
from app.models.inspection import Inspection, InspectionResult, PendingAction
from app.models.message import Message
from app.models.notification import NotificationKind, NotificationTone
from app.models.project import Permit, Project
from app.models.user import User
from app.text import truncate_text

MAX_EXCERPT_LENGTH = 300
SEPARATOR = " · "

RESULT_HEADINGS: dict[InspectionResult, tuple[str, NotificationTone]] = {
    "pass": ("Passed", "success"),
    "partial": ("Partial", "warning"),
    "fail": ("Failed", "danger"),
    "none": ("Completed", "primary"),
}
NO_REASON = "The agency gave no reason."
UNCONFIRMED_DATE = "The agency hasn’t confirmed a date."
REFUSAL_EXPLANATIONS = {
    "date_too_soon": "The date was too close by the time the request could be sent.",
    "date_cutoff_passed": "The booking cutoff passed before the request could be sent.",
    "date_too_far": "The date is too far ahead.",
    "date_closed": "The agency is closed on that date.",
    "date_unavailable": "The agency has no openings on that date.",
    "duplicate_request": "This inspection is already requested on the permit.",
    "permit_not_bookable": "The permit isn’t open for inspections.",
    "type_not_allowed": "The permit doesn’t allow this type of inspection.",
}


@dataclass(frozen=True)
class Wording:
    """What happened. build_title and build_body add the job."""

    heading: str
    detail: str
    tone: NotificationTone = "primary"


def build_title(
    wording: Wording, project: Project, permit: Permit | None, nickname: str | None
) -> str:
    job_name = nickname or project.address or (permit.number if permit else project.agency.name)
    return f"{wording.heading}{SEPARATOR}{job_name}"


def build_body(
    wording: Wording, project: Project, permit: Permit | None, nickname: str | None
) -> str:
    if permit is None:
        return wording.detail
    job_details = [nickname and project.address, f"Permit {permit.number}", project.agency.name]
    return "\n".join(filter(None, [wording.detail, SEPARATOR.join(filter(None, job_details))]))


def format_count(count: int, noun: str) -> str:
    return f"{count} {noun}" if count == 1 else f"{count} {noun}s"


def format_date(day: date) -> str:
    return f"{day:%a, %b} {day.day}"


def format_time(instant: datetime) -> str:
    return f"{instant.hour % 12 or 12}:{instant:%M} {'AM' if instant.hour < 12 else 'PM'}"


def format_booking_time(inspection: Inspection) -> str | None:
    """Return the date in the agency's time zone, with a clock time only if the agency gave one."""
    if inspection.scheduled_at is None:
        return format_date(inspection.preferred_date) if inspection.preferred_date else None
    zone = inspection.permit.agency.zone
    start = inspection.scheduled_at.astimezone(zone)
    if not inspection.has_scheduled_time:
        return format_date(start)
    if inspection.scheduled_end_at and inspection.scheduled_end_at > start:
        end = inspection.scheduled_end_at.astimezone(zone)
        return f"{format_date(start)}, {format_time(start)} to {format_time(end)}"
    return f"{format_date(start)} at {format_time(start)}"


def format_subject(inspection: Inspection) -> str:
    booking_time = format_booking_time(inspection)
    return f"{inspection.type} on {booking_time}" if booking_time else inspection.type


def describe_inspection_event(inspection: Inspection, kind: NotificationKind) -> Wording:
    if kind == "result":
        return describe_result(inspection)
    if kind in ("scheduled", "moved"):
        return describe_booking(inspection, is_moved=kind == "moved")

    subject = format_subject(inspection)
    if kind == "cancelled":
        is_declined = any(entry["event"] == "declined" for entry in inspection.timeline[-1:])
        heading = f"{'Declined' if is_declined else 'Cancelled'}: {subject}"
        return Wording(heading, inspection.cancellation_reason or NO_REASON, "warning")
    explanation = REFUSAL_EXPLANATIONS.get(inspection.refusal_code or "", NO_REASON)
    return Wording(f"Not booked: {subject}", inspection.refusal_reason or explanation, "danger")


def describe_booking(inspection: Inspection, is_moved: bool) -> Wording:
    heading = f"{'Moved' if is_moved else 'Scheduled'}: {inspection.type}"
    booking_time = format_booking_time(inspection)
    if inspection.scheduled_at is None:
        request = f"Requested for {booking_time}. " if booking_time else ""
        return Wording(heading, f"{request}{UNCONFIRMED_DATE}", "warning")
    inspector = f" with {inspection.inspector_name}" if inspection.inspector_name else ""
    return Wording(heading, f"{'Now' if is_moved else 'On'} {booking_time}{inspector}.")


def describe_result(inspection: Inspection) -> Wording:
    label, tone = RESULT_HEADINGS[inspection.result]
    lines = []
    if any(entry["event"] == "corrected" for entry in inspection.timeline[-1:]):
        lines.append("The agency corrected this result.")
    if inspection.raw_status and inspection.raw_status.casefold() not in label.casefold():
        lines.append(f"Recorded as “{inspection.raw_status}”.")
    if inspection.failed_items:
        lines.append(f"{format_count(len(inspection.failed_items), 'item')} to correct.")
    if inspection.result_comments:
        lines.append(truncate_text(inspection.result_comments, MAX_EXCERPT_LENGTH))
    return Wording(f"{label}: {inspection.type}", " ".join(lines), tone)


def describe_booking_change(
    inspection: Inspection, action: PendingAction, author: User | None
) -> Wording:
    """author is None if their account was deleted while the change was being delivered."""
    name = author.display_name if author else "Another contractor"
    if action == "cancel":
        heading, detail = f"Cancelled: {format_subject(inspection)}", f"{name} cancelled it."
    else:
        heading = f"Moved: {inspection.type}"
        detail = f"{name} asked for {format_booking_time(inspection)}. {UNCONFIRMED_DATE}"
    return Wording(heading, detail, "warning")


def describe_change_refusal(
    inspection: Inspection, action: PendingAction, reason: str | None
) -> Wording:
    heading = f"{'Not cancelled' if action == 'cancel' else 'Not moved'}: {inspection.type}"
    is_booked = inspection.status in BOOKED_STATUSES
    sentences = ["Your booking stands." if is_booked else None, reason]
    return Wording(heading, " ".join(filter(None, sentences)), "danger")


def describe_message(message: Message) -> Wording:
    photo_count = len(message.attachments)
    photos = f"Sent {format_count(photo_count, 'photo')}." if photo_count else ""
    excerpt = truncate_text(message.body, MAX_EXCERPT_LENGTH)
    detail = "\n".join(filter(None, [excerpt, photos]))
    return Wording(message.sender.name, detail)


def describe_message_failure(message: Message) -> Wording:
    heading = f"Not sent: message to {message.thread.second_contact.name}"
    return Wording(heading, message.failure_reason or "The agency didn’t receive it.", "danger")
