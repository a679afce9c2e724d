"""Works through what is due, with a bounded number of workers per agency."""

from collections.abc import Iterator, Sequence
from contextlib import ExitStack, contextmanager

from sqlalchemy import exists, select

from app.clock import get_now
from app.config import get_settings
from app.extensions import db
from app.locks import LockTimeoutError, hold_lock
from app.models.agency import Agency, AgencyLink
from app.models.project import Permit
from app.polling.backoff import is_agency_paused, match_paused_agency
from app.polling.link_refresh import claim_due_link, refresh_link_records
from app.polling.permit_poller import poll_agency_permits
from app.polling.schedule import claim_due_permits
from app.transactions import commit

# A task then ends, which frees its worker for other agencies. The next beat run resumes the work.
MAX_ITERATIONS_PER_TASK = 20


def list_due_agency_ids() -> Sequence[str]:
    now = get_now()
    has_due_permit = exists().where(Permit.agency_id == Agency.id, Permit.next_poll_at <= now)
    has_due_link = exists().where(
        AgencyLink.agency_id == Agency.id,
        AgencyLink.status == "active",
        AgencyLink.next_refresh_at <= now,
    )
    statement = select(Agency.id).where(
        has_due_permit | has_due_link, ~match_paused_agency(Agency.id)
    )
    return db.session.scalars(statement).all()


def process_due_reads(agency_id: str) -> None:
    with hold_polling_slot(agency_id) as has_slot:
        for _ in range(MAX_ITERATIONS_PER_TASK if has_slot else 0):
            has_polled = poll_due_permits(agency_id)
            has_refreshed = refresh_due_link(agency_id)
            if not has_polled and not has_refreshed:
                return


def poll_due_permits(agency_id: str) -> bool:
    """Poll one batch, and return whether one was due."""
    permit_ids = [] if is_agency_paused(agency_id) else claim_due_permits(agency_id)
    commit()
    poll_agency_permits(agency_id, permit_ids)
    return bool(permit_ids)


def refresh_due_link(agency_id: str) -> bool:
    """Refresh one link, and return whether one was due."""
    link_id = None if is_agency_paused(agency_id) else claim_due_link(agency_id)
    commit()
    if link_id:
        refresh_link_records(link_id, is_user_request=False)
    return link_id is not None


@contextmanager
def hold_polling_slot(agency_id: str) -> Iterator[bool]:
    """Hold one of agency_id's slots if any is free, and yield whether one was."""
    with ExitStack() as stack:
        for slot_index in range(get_settings().poll_concurrency_per_agency):
            try:
                stack.enter_context(
                    hold_lock(f"polling:{agency_id}:{slot_index}", timeout_seconds=0)
                )
            except LockTimeoutError:
                continue
            yield True
            return
        yield False
