"""Pauses the reads of an agency that is down or rate limiting. Other agencies are unaffected."""

import logging
from collections.abc import Iterable
from datetime import timedelta

from sqlalchemy import ColumnElement, SQLColumnExpression, delete, exists, select, update
from sqlalchemy.dialects.postgresql import insert

from app.clients.accela import (
    DENIAL_ERRORS,
    AccelaError,
    NotSentError,
    RateLimitedError,
    UnknownOutcomeError,
)
from app.clock import get_now
from app.config import get_settings
from app.extensions import db
from app.models.agency import AgencyLink
from app.models.polling import AgencyBackoff
from app.sync.tracking import record_changes
from app.transactions import commit

logger = logging.getLogger(__name__)

# Values of AgencyLink.sync_error_code.
AGENCY_UNAVAILABLE = "agency_unavailable"
AGENCY_REFUSED = "agency_refused"

# Failures that concern the whole agency, not one account or record.
OUTAGE_ERRORS = (NotSentError, UnknownOutcomeError, RateLimitedError)
# After this many failures in a row, all of the agency's users are told that it is down.
OUTAGE_FAILURE_COUNT = 3
MAX_BACKOFF_EXPONENT = 16


def is_transient_failure(result: object) -> bool:
    return isinstance(result, AccelaError) and not isinstance(result, DENIAL_ERRORS)


def raise_on_rate_limit(results: Iterable[object]) -> None:
    for result in results:
        if isinstance(result, RateLimitedError):
            raise result


def match_paused_agency(agency_id: SQLColumnExpression[str] | str) -> ColumnElement[bool]:
    return exists().where(
        AgencyBackoff.agency_id == agency_id, AgencyBackoff.paused_until > get_now()
    )


def is_agency_paused(agency_id: str) -> bool:
    return bool(db.session.scalar(select(match_paused_agency(agency_id))))


def record_agency_failure(agency_id: str, error: AccelaError) -> None:
    """Pause agency_id for as long as a 429 asks, else for a delay that doubles. Commits."""
    backoff = db.session.scalars(
        insert(AgencyBackoff)
        .values(agency_id=agency_id, failure_count=1, paused_until=get_now())
        .on_conflict_do_update(
            index_elements=[AgencyBackoff.agency_id],
            set_={"failure_count": AgencyBackoff.failure_count + 1},
        )
        .returning(AgencyBackoff)
        .execution_options(populate_existing=True)
    ).one()
    exponent = min(backoff.failure_count, MAX_BACKOFF_EXPONENT)
    delay_seconds = min(2**exponent, get_settings().poll_retry_seconds)
    if isinstance(error, RateLimitedError):
        delay_seconds = error.retry_after_seconds
    backoff.paused_until = max(backoff.paused_until, get_now() + timedelta(seconds=delay_seconds))
    if backoff.failure_count >= OUTAGE_FAILURE_COUNT:
        replace_sync_error_codes(agency_id, None, AGENCY_UNAVAILABLE)
    logger.warning("Reads of agency %s pause for %s s: %s", agency_id, delay_seconds, error)
    commit()


def record_agency_success(agency_id: str) -> None:
    """End agency_id's backoff, unless another worker has just paused it. Commits."""
    failure_count = db.session.scalar(
        delete(AgencyBackoff)
        .where(AgencyBackoff.agency_id == agency_id, AgencyBackoff.paused_until <= get_now())
        .returning(AgencyBackoff.failure_count)
    )
    if failure_count and failure_count >= OUTAGE_FAILURE_COUNT:
        replace_sync_error_codes(agency_id, AGENCY_UNAVAILABLE, None)
    commit()


def replace_sync_error_codes(agency_id: str, old_code: str | None, new_code: str | None) -> None:
    link_ids = db.session.scalars(
        update(AgencyLink)
        .filter_by(agency_id=agency_id, status="active", sync_error_code=old_code)
        .values(sync_error_code=new_code)
        .returning(AgencyLink.id)
    )
    record_changes(AgencyLink, link_ids)
