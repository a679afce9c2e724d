from uuid import UUID

from celery import shared_task

from app.polling.link_refresh import refresh_link_records
from app.polling.scheduler import list_due_agency_ids, process_due_reads

# Every tick enqueues the agencies that are still due, so an older task is redundant.
AGENCY_TASK_EXPIRY_SECONDS = 10


@shared_task
def enqueue_due_polls() -> None:
    for agency_id in list_due_agency_ids():
        poll_agency.apply_async((agency_id,), expires=AGENCY_TASK_EXPIRY_SECONDS)


@shared_task
def poll_agency(agency_id: str) -> None:
    process_due_reads(agency_id)


@shared_task
def refresh_link(link_id: str) -> None:
    """Read the link's record list and poll its records now."""
    refresh_link_records(UUID(link_id), is_user_request=True)
