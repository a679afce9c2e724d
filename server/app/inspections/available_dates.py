"""The agency's own calendar, which narrows the dates that the rules allow."""

from datetime import date
from typing import NamedTuple
from uuid import UUID

from app.agencies.connections import AgencyUnavailableError, LinkExpiredError, call_with_link
from app.background import run_with_timeout
from app.clients import accela
from app.clock import get_now
from app.errors import ValidationFailedError
from app.extensions import db
from app.inspections.date_rules import ONE_DAY, get_local_date
from app.models.agency import AgencyLink
from app.models.project import Permit
from app.models.user import User
from app.projects.access import get_accessible_permit, get_active_link
from app.projects.inspection_types import get_inspection_type
from app.transactions import release_connection

# With agency_write_wait_seconds, this keeps a submit within the phone's timeout.
SUBMIT_CHECK_TIMEOUT_SECONDS = 3


class CalendarQuery(NamedTuple):
    """Holds no rows, so that another thread can use it."""

    link_id: UUID
    record_external_id: str
    type_external_id: str
    start_date: date


def build_calendar_query(link: AgencyLink, permit: Permit, type_name: str) -> CalendarQuery | None:
    """Return None if the agency publishes no calendar for type_name."""
    inspection_type = get_inspection_type(permit, type_name)
    if inspection_type is None or not inspection_type.has_calendar:
        return None
    start_date = get_local_date(get_now(), permit.agency) + ONE_DAY
    return CalendarQuery(link.id, permit.external_id, inspection_type.external_id, start_date)


def fetch_calendar(query: CalendarQuery, should_release_connection: bool) -> list[date] | None:
    link = db.session.get(AgencyLink, query.link_id)
    if link is None:
        raise LinkExpiredError

    def list_dates(client: accela.AccelaClient) -> list[date] | None:
        if should_release_connection:
            release_connection()
        return client.list_available_dates(
            query.record_external_id, query.type_external_id, query.start_date
        )

    try:
        return call_with_link(link, list_dates)
    except (accela.ReasonedError, accela.NotFoundError):
        return None


def fetch_available_dates(
    user: User, permit: Permit, type_name: str, should_release_connection: bool = False
) -> list[date] | None:
    """Return None if the agency publishes no calendar. Raise AccelaError if it is unreachable."""
    link = get_active_link(user, permit)
    query = build_calendar_query(link, permit, type_name)
    return fetch_calendar(query, should_release_connection) if query else None


def get_available_dates(user: User, permit_id: UUID, type_name: str) -> list[date] | None:
    permit = get_accessible_permit(user, permit_id)
    if get_inspection_type(permit, type_name) is None:
        raise ValidationFailedError({"type": "type_not_allowed"})
    try:
        # Otherwise one slow agency would use up the process's connections.
        return fetch_available_dates(user, permit, type_name, should_release_connection=True)
    except accela.AccelaError as error:
        raise AgencyUnavailableError(error) from error


def fetch_dates_with_timeout(user: User, permit: Permit, type_name: str) -> list[date] | None:
    """Like fetch_available_dates, but None if the agency is slow or unreachable."""
    query = build_calendar_query(get_active_link(user, permit), permit, type_name)
    if query is None:
        return None

    def fetch_dates() -> list[date] | None:
        try:
            return fetch_calendar(query, should_release_connection=True)
        except (accela.AccelaError, LinkExpiredError):
            return None

    # Frees the transaction's connection for the wait.
    db.session.rollback()
    return run_with_timeout(fetch_dates, SUBMIT_CHECK_TIMEOUT_SECONDS)
