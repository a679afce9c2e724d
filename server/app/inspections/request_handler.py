"""Delivers a new inspection request to the agency."""

from app.clients.accela import AccelaClient, AgencyInspection, Listing
from app.extensions import db
from app.inspections.agency_updates import apply_agency_listings
from app.inspections.base_handler import (
    CONFIRMATION_POLL_DELAY_SECONDS,
    InspectionWriteHandler,
    build_write_booking,
    get_requested_date,
    get_subject,
    list_other_inspections,
    refuse_on_error,
    validate_date,
    verify_date_availability,
)
from app.inspections.matching import list_untracked_items
from app.inspections.queries import list_permit_inspections
from app.inspections.request_rules import get_permit_error_code, get_type_error_code
from app.inspections.transitions import append_event, mark_requested
from app.models.agency_write import AgencyWrite
from app.notifications.service import notify_inspection_event
from app.polling.schedule import request_poll


class RequestHandler(InspectionWriteHandler[AgencyInspection]):
    def validate(self, write: AgencyWrite) -> None:
        refuse_on_error(get_permit_error_code(write.permit))
        validate_date(write)

    def prepare(self, write: AgencyWrite, listing: Listing[AgencyInspection]) -> None:
        """The agency allows duplicates, so look for one that was booked since the last poll."""
        verify_date_availability(write)
        apply_agency_listings({write.permit: listing})
        others = list_other_inspections(write)
        refuse_on_error(get_type_error_code(get_subject(write).type, write.permit, others))

    def send(
        self, client: AccelaClient, write: AgencyWrite, listing: Listing[AgencyInspection]
    ) -> AgencyInspection:
        inspections = list_permit_inspections(write.permit_id)
        subject = get_subject(write)
        booking = build_write_booking(write, subject.notes)
        placeholder_ids = (
            item.external_id
            for item in list_untracked_items(listing.items, inspections)
            if item.status == "placeholder" and item.type_name == subject.type
        )
        return client.schedule_inspection(booking, next(placeholder_ids, None))

    def find_result(
        self, write: AgencyWrite, listing: Listing[AgencyInspection]
    ) -> AgencyInspection | None:
        """Any new booking of the type counts, because sending again would duplicate it."""
        day = get_requested_date(write)
        return max(
            self.list_new_bookings(write, listing),
            key=lambda item: day in (item.scheduled_date, item.desired_date),
            default=None,
        )

    def complete(self, write: AgencyWrite, result: AgencyInspection) -> None:
        subject = get_subject(write)
        append_event(subject, "requested")
        mark_requested(subject, result)
        request_poll(write.permit, CONFIRMATION_POLL_DELAY_SECONDS)

    def refuse(self, write: AgencyWrite) -> None:
        subject = get_subject(write)
        subject.status = "draft"
        subject.sync_state = "error"
        subject.refusal_code = write.refusal_code
        subject.refusal_reason = write.refusal_reason
        append_event(subject, "refused")
        notify_inspection_event(subject, "refused")

    def abandon(self, write: AgencyWrite) -> None:
        db.session.delete(get_subject(write))
