"""One attempt to deliver one write. The caller holds the record lock.

The agency's writes are not idempotent, so the state "sent" is committed before the call. From then
on, only a fresh read of the record decides whether the write is done, refused or safe to resend.
"""

import logging
from datetime import timedelta
from typing import Any

from app.agencies.connections import LinkExpiredError, call_with_link
from app.agency_writes.handler import AGENCY_REFUSED, WriteRefusedError
from app.agency_writes.handlers import get_handler
from app.agency_writes.outcomes import (
    abandon_write,
    complete_write,
    reconcile_write,
    refuse_write,
)
from app.clients import accela
from app.clock import get_now
from app.config import get_settings
from app.extensions import db
from app.models.agency import AgencyLink
from app.models.agency_write import AgencyWrite
from app.projects.access import list_permit_links
from app.transactions import commit

logger = logging.getLogger(__name__)

MIN_RETRY_DELAY = timedelta(seconds=5)
MAX_RETRY_DELAY = timedelta(seconds=60)


def attempt_delivery(write: AgencyWrite) -> None:
    """Advance write as far as is safe now, and commit its state."""
    # Committed first, so that a write whose attempt crashes is retried with the same backoff.
    schedule_retry(write)
    commit()
    try:
        if write.state == "sent":
            resolve_sent_write(write)
        if write.state == "queued":
            send_queued_write(write)
    except WriteRefusedError as refusal:
        refuse_write(write, refusal.code, refusal.reason)
    except accela.RateLimitedError as error:
        write.next_attempt_at = get_now() + timedelta(seconds=error.retry_after_seconds)
    except (accela.AccelaError, LinkExpiredError) as error:
        logger.warning("Write %s is postponed in state %s: %s", write.id, write.state, error)
    commit()


def schedule_retry(write: AgencyWrite) -> None:
    """Wait for as long as the write has existed, which doubles the delay on each attempt."""
    now = get_now()
    write.next_attempt_at = now + min(max(now - write.created_at, MIN_RETRY_DELAY), MAX_RETRY_DELAY)


def find_author_link(write: AgencyWrite) -> AgencyLink | None:
    links = list_permit_links(write.permit_id)
    return next((link for link in links if link.user_id == write.user_id), None)


def fetch_listing(write: AgencyWrite, link: AgencyLink) -> accela.Listing[Any]:
    return call_with_link(link, lambda client: get_handler(write.kind).fetch_items(client, write))


def has_commit_window_passed(write: AgencyWrite) -> bool:
    """Return whether a call that was sent can no longer take effect."""
    commit_window = timedelta(seconds=get_settings().agency_write_resend_seconds)
    return write.sent_at is None or get_now() >= write.sent_at + commit_window


def resolve_sent_write(write: AgencyWrite) -> None:
    """Read the record, then complete, refuse or requeue write, or leave it sent."""
    # Evaluated before the read: only a listing from after the window proves absence.
    is_absence_conclusive = has_commit_window_passed(write)
    author_link = find_author_link(write)
    if author_link is None:
        if is_absence_conclusive:
            abandon_write(write)
        return

    links = [author_link, *list_permit_links(write.permit_id)]
    link = next((link for link in links if link.status == "active"), author_link)
    listing = fetch_listing(write, link)
    if reconcile_write(write, listing) or not listing.is_complete:
        return
    if write.refusal_code:
        raise WriteRefusedError(write.refusal_code, write.refusal_reason)
    if is_absence_conclusive:
        write.state = "queued"


def send_queued_write(write: AgencyWrite) -> None:
    link = find_author_link(write)
    if link is None:
        abandon_write(write)
        return

    handler = get_handler(write.kind)
    handler.validate(write)
    try:
        listing = fetch_listing(write, link)
    except accela.DENIAL_ERRORS as error:
        raise create_refusal(error) from error
    handler.prepare(write, listing)
    if mark_write_sent(write, [handler.get_item_key(item) for item in listing.items]):
        call_agency(write, link, listing)


def mark_write_sent(write: AgencyWrite, known_keys: list[str]) -> bool:
    """Commit the state "sent", unless an unlink has abandoned write in the meantime."""
    commit()
    db.session.refresh(write, with_for_update=True)
    if write.state != "queued":
        return False
    write.state = "sent"
    write.sent_at = get_now()
    write.known_keys = known_keys
    commit()
    return True


def call_agency(write: AgencyWrite, link: AgencyLink, listing: accela.Listing[Any]) -> None:
    try:
        result = call_with_link(
            link, lambda client: get_handler(write.kind).send(client, write, listing)
        )
    except accela.DENIAL_ERRORS as error:
        raise create_refusal(error) from error
    except (
        accela.NotSentError,
        accela.RateLimitedError,
        accela.TokenExpiredError,
        LinkExpiredError,
    ):
        write.state = "queued"
        raise
    except accela.AccelaError as error:
        logger.warning("Write %s has an unknown outcome: %s", write.id, error)
        # The agency's time to commit runs from the end of the call.
        write.sent_at = get_now()
        if isinstance(error, accela.PossibleRefusalError):
            write.refusal_code, write.refusal_reason = AGENCY_REFUSED, error.reason
        commit()
        resolve_sent_write(write)
    else:
        complete_write(write, result)


def create_refusal(error: accela.AccelaError) -> WriteRefusedError:
    reason = error.reason if isinstance(error, accela.ReasonedError) else None
    return WriteRefusedError(AGENCY_REFUSED, reason)
