"""Backs off the polls of a record that keeps failing."""

from collections.abc import Collection
from datetime import timedelta
from uuid import UUID

from app.clock import get_now
from app.config import get_settings
from app.extensions import db
from app.messages.agency_replies import list_permit_ids_awaiting_replies
from app.models.project import Permit
from app.polling.activity import get_poll_interval_seconds, load_activities
from app.polling.backoff import MAX_BACKOFF_EXPONENT
from app.polling.schedule import select_locked_permits
from app.sql import match_any
from app.transactions import commit


def get_poll_delay(failure_count: int, interval_seconds: float) -> timedelta:
    """After failures, the delay doubles from poll_retry_seconds up to interval_seconds."""
    if failure_count == 0:
        return timedelta(seconds=interval_seconds)
    exponent = min(failure_count - 1, MAX_BACKOFF_EXPONENT)
    return timedelta(seconds=min(get_settings().poll_retry_seconds * 2**exponent, interval_seconds))


def postpone_failed_polls(permit_ids: Collection[UUID]) -> None:
    """Count a poll of permit_ids that saved nothing, and schedule the next. Commits."""
    activities = load_activities(permit_ids)
    awaiting_ids = list_permit_ids_awaiting_replies(permit_ids)
    for permit in db.session.scalars(select_locked_permits(match_any(Permit.id, permit_ids))).all():
        is_awaiting_reply = permit.id in awaiting_ids
        interval = get_poll_interval_seconds(permit, activities[permit.id], is_awaiting_reply)
        permit.poll_failure_count += 1
        permit.next_poll_at = get_now() + get_poll_delay(permit.poll_failure_count, interval)
    commit()
