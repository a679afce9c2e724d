"""What the writes to a permit's inspections have in common."""

from datetime import date
from typing import Generic

from app.agency_writes.handler import Result, WriteHandler, WriteRefusedError
from app.clients.accela import AccelaClient, AgencyInspection, Booking, Listing
from app.clock import get_now
from app.extensions import db
from app.inspections.available_dates import fetch_available_dates
from app.inspections.bookings import build_booking
from app.inspections.date_rules import get_date_error_code
from app.inspections.matching import list_untracked_items
from app.inspections.queries import list_permit_inspections
from app.models.agency_write import AgencyWrite
from app.models.base import JsonObject
from app.models.inspection import Inspection
from app.models.user import User

# The poll that confirms a booking waits, so that the response to the write still says "requested".
CONFIRMATION_POLL_DELAY_SECONDS = 2


def build_date_payload(day: date, window: str, is_date_verified: bool) -> JsonObject:
    """is_date_verified: whether day has been found in the agency's calendar."""
    return {"date": day.isoformat(), "window": window, "is_date_verified": is_date_verified}


def get_requested_date(write: AgencyWrite) -> date:
    return date.fromisoformat(write.payload["date"])


def get_subject(write: AgencyWrite) -> Inspection:
    return db.session.get_one(Inspection, write.subject_id)


def get_author(write: AgencyWrite) -> User:
    return db.session.get_one(User, write.user_id)


def list_other_inspections(write: AgencyWrite) -> list[Inspection]:
    """Return the permit's inspections without the write's subject."""
    inspections = list_permit_inspections(write.permit_id)
    return [inspection for inspection in inspections if inspection.id != write.subject_id]


def build_write_booking(write: AgencyWrite, notes: str | None) -> Booking:
    day, window = get_requested_date(write), write.payload["window"]
    return build_booking(get_subject(write), get_author(write), day, window, notes)


def refuse_on_error(error_code: str | None) -> None:
    if error_code:
        raise WriteRefusedError(error_code)


def validate_date(write: AgencyWrite, available_dates: list[date] | None = None) -> None:
    day, agency = get_requested_date(write), write.permit.agency
    refuse_on_error(get_date_error_code(day, agency, get_now(), available_dates))


def verify_date_availability(write: AgencyWrite) -> None:
    """Check the agency's calendar, if it could not be read when the write was submitted."""
    if not write.payload["is_date_verified"]:
        type_name = get_subject(write).type
        validate_date(write, fetch_available_dates(get_author(write), write.permit, type_name))


class InspectionWriteHandler(WriteHandler[AgencyInspection, Result], Generic[Result]):
    def fetch_items(self, client: AccelaClient, write: AgencyWrite) -> Listing[AgencyInspection]:
        return client.list_inspections(write.permit.external_id)

    def get_item_key(self, item: AgencyInspection) -> str:
        """Booking a placeholder keeps its id, and so may a reschedule; both change this key."""
        parts = (
            item.external_id,
            item.status == "placeholder",
            item.scheduled_date or item.desired_date,
            item.scheduled_start_at,
        )
        return "|".join(map(str, parts))

    def list_new_bookings(
        self, write: AgencyWrite, listing: Listing[AgencyInspection]
    ) -> list[AgencyInspection]:
        """Return the new or changed items of the subject's type that no other inspection has."""
        subject = get_subject(write)
        others = list_other_inspections(write)
        return [
            item
            for item in list_untracked_items(self.list_new_items(write, listing), others)
            # A request that awaits staff can lack a date, but unlike a placeholder has a comment.
            if item.type_name == subject.type
            and (item.status != "placeholder" or item.request_comment)
        ]
