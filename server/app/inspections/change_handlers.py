"""Deliver a reschedule or a cancellation. A refusal leaves the booking as it was."""

from typing import Generic

from app.agency_writes.handler import Result
from app.clients.accela import AccelaClient, AgencyInspection, Listing
from app.clock import get_now
from app.inspections.agency_updates import apply_agency_listings
from app.inspections.base_handler import (
    CONFIRMATION_POLL_DELAY_SECONDS,
    InspectionWriteHandler,
    build_write_booking,
    get_requested_date,
    get_subject,
    refuse_on_error,
    validate_date,
    verify_date_availability,
)
from app.inspections.change_rules import get_change_error_code
from app.inspections.transitions import append_event, mark_cancelled, mark_requested
from app.models.agency_write import AgencyWrite
from app.models.inspection import Inspection, PendingAction
from app.notifications.service import notify_booking_changed, notify_change_refused
from app.polling.schedule import request_poll


def find_item(
    inspection: Inspection, listing: Listing[AgencyInspection]
) -> AgencyInspection | None:
    return next(
        (item for item in listing.items if item.external_id == inspection.external_id), None
    )


class ChangeHandler(InspectionWriteHandler[Result], Generic[Result]):
    action: PendingAction

    def validate(self, write: AgencyWrite) -> None:
        refuse_on_error(get_change_error_code(get_subject(write), self.action, get_now()))

    def prepare(self, write: AgencyWrite, listing: Listing[AgencyInspection]) -> None:
        """Staff may have moved or closed the booking since the last poll."""
        apply_agency_listings({write.permit: listing})
        self.validate(write)

    def refuse(self, write: AgencyWrite) -> None:
        subject = get_subject(write)
        subject.pending_action = None
        # If staff have cancelled it meanwhile, there is no booking that still stands.
        if write.user_id and subject.status != "cancelled":
            notify_change_refused(subject, write.user_id, self.action, write.refusal_reason)

    def abandon(self, write: AgencyWrite) -> None:
        get_subject(write).pending_action = None


class RescheduleHandler(ChangeHandler[AgencyInspection]):
    action = "reschedule"

    def validate(self, write: AgencyWrite) -> None:
        super().validate(write)
        validate_date(write)

    def prepare(self, write: AgencyWrite, listing: Listing[AgencyInspection]) -> None:
        verify_date_availability(write)
        super().prepare(write, listing)

    def send(
        self, client: AccelaClient, write: AgencyWrite, listing: Listing[AgencyInspection]
    ) -> AgencyInspection:
        subject = get_subject(write)
        # A booking from outside the app keeps the comment that it was made with.
        item = None if subject.site_contact_name else find_item(subject, listing)
        booking = build_write_booking(write, item.request_comment if item else subject.notes)
        return client.reschedule_inspection(str(subject.external_id), booking)

    def find_result(
        self, write: AgencyWrite, listing: Listing[AgencyInspection]
    ) -> AgencyInspection | None:
        """A booking on another date is a move by staff, which this write has yet to replace."""
        day = get_requested_date(write)
        results = (
            item
            for item in self.list_new_bookings(write, listing)
            if day in (item.scheduled_date, item.desired_date) or item.status == "placeholder"
        )
        return next(results, None)

    def complete(self, write: AgencyWrite, result: AgencyInspection) -> None:
        subject = get_subject(write)
        subject.pending_action = None
        subject.preferred_date = get_requested_date(write)
        subject.window = write.payload["window"]
        mark_requested(subject, result)
        append_event(subject, "reschedule_requested")
        notify_booking_changed(subject, write.user_id, self.action)
        request_poll(write.permit, CONFIRMATION_POLL_DELAY_SECONDS)


class CancelHandler(ChangeHandler[str]):
    """The result is the id that was cancelled."""

    action = "cancel"

    def send(
        self, client: AccelaClient, write: AgencyWrite, listing: Listing[AgencyInspection]
    ) -> str:
        external_id = str(get_subject(write).external_id)
        client.cancel_inspection(external_id)
        return external_id

    def find_result(self, write: AgencyWrite, listing: Listing[AgencyInspection]) -> str | None:
        """The agency removes a cancelled request that had no date, or makes it a placeholder."""
        subject = get_subject(write)
        item = find_item(subject, listing)
        if item is None:
            is_cancelled = listing.is_complete
        elif item.status == "placeholder":
            is_cancelled = item in self.list_new_items(write, listing)
        else:
            is_cancelled = item.status == "cancelled"
        return subject.external_id if is_cancelled else None

    def complete(self, write: AgencyWrite, result: str) -> None:
        subject = get_subject(write)
        subject.pending_action = None
        mark_cancelled(subject)
        append_event(subject, "cancelled")
        notify_booking_changed(subject, write.user_id, self.action)
