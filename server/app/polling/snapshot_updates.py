"""Saves fetched snapshots and schedules each permit's next poll."""

import logging
from collections.abc import Sequence

from app.clients.accela import Listing
from app.clock import get_now
from app.extensions import db
from app.inspections.agency_updates import apply_agency_listings
from app.messages.agency_replies import import_agency_comments, list_permit_ids_awaiting_replies
from app.messages.threads import ensure_threads
from app.models.project import Permit
from app.polling.activity import PermitActivity, get_poll_interval_seconds, load_activities
from app.polling.backoff import is_transient_failure
from app.polling.retries import get_poll_delay, postpone_failed_polls
from app.polling.schedule import select_locked_permits
from app.polling.snapshots import Snapshot
from app.projects.permit_updates import estimate_expiry_date, update_holds, update_inspection_types
from app.sql import match_any
from app.transactions import commit

logger = logging.getLogger(__name__)


def save_snapshots(snapshots: Sequence[Snapshot]) -> None:
    """Commit snapshots together or, if that fails, singly, so that one record blocks no other."""
    try:
        apply_snapshots(snapshots)
        commit()
    except Exception:
        db.session.rollback()
        if len(snapshots) > 1:
            for snapshot in snapshots:
                save_snapshots([snapshot])
            return
        permit_ids = [snapshot.target.permit_id for snapshot in snapshots]
        logger.exception("Saving the poll of permit_ids=%s failed", permit_ids)
        postpone_failed_polls(permit_ids)


def apply_snapshots(snapshots: Sequence[Snapshot]) -> None:
    snapshots_by_id = {snapshot.target.permit_id: snapshot for snapshot in snapshots}
    permits = db.session.scalars(select_locked_permits(match_any(Permit.id, snapshots_by_id))).all()
    for permit in permits:
        apply_snapshot(permit, snapshots_by_id[permit.id])
    # Inspections come after types, on which their deadlines depend.
    apply_agency_listings(
        {
            permit: listing
            for permit in permits
            if isinstance(listing := snapshots_by_id[permit.id].inspections, Listing)
        }
    )
    ensure_threads({permit.project_id for permit in permits})

    activities = load_activities(snapshots_by_id)
    awaiting_ids = list_permit_ids_awaiting_replies(snapshots_by_id)
    for permit in permits:
        snapshot, activity = snapshots_by_id[permit.id], activities[permit.id]
        permit.estimated_expiry_date = estimate_expiry_date(permit, activity.last_passed_date)
        update_read_times(permit, snapshot, activity)
        interval_seconds = get_poll_interval_seconds(permit, activity, permit.id in awaiting_ids)
        schedule_next_poll(permit, snapshot, interval_seconds)


def apply_snapshot(permit: Permit, snapshot: Snapshot) -> None:
    if isinstance(snapshot.holds, Listing):
        update_holds(permit, snapshot.holds)
    if isinstance(snapshot.types, Listing):
        update_inspection_types(permit, snapshot.types)
    if isinstance(snapshot.comments, Listing):
        import_agency_comments(permit, snapshot.comments.items)


def update_read_times(permit: Permit, snapshot: Snapshot, activity: PermitActivity) -> None:
    now = get_now()
    if isinstance(snapshot.inspections, Listing):
        permit.last_polled_at = now
    if snapshot.holds and not is_transient_failure(snapshot.holds):
        permit.holds_read_at = now
    if snapshot.types and not is_transient_failure(snapshot.types):
        permit.types_read_at = now
    if permit.types_read_at and not is_transient_failure(snapshot.inspections):
        permit.is_importing = False
    # Some agencies offer a type only after the preceding one has passed.
    result_change_at = activity.last_result_change_at
    if permit.types_read_at and result_change_at and result_change_at > permit.types_read_at:
        permit.types_read_at = None


def schedule_next_poll(permit: Permit, snapshot: Snapshot, interval_seconds: float) -> None:
    has_failed = any(map(is_transient_failure, snapshot.results))
    permit.poll_failure_count = permit.poll_failure_count + 1 if has_failed else 0
    due_times = [get_now() + get_poll_delay(permit.poll_failure_count, interval_seconds)]
    # A poll that was requested during this one may be about a change that this one missed.
    if permit.next_poll_at and permit.next_poll_at != snapshot.target.next_poll_at:
        due_times.append(permit.next_poll_at)
    permit.next_poll_at = min(due_times)
