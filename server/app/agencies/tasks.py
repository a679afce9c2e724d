import logging
from contextlib import suppress
from datetime import timedelta
from uuid import UUID

from celery import shared_task
from sqlalchemy import delete, select

from app.agencies.catalog import update_closed_dates
from app.agencies.connections import LinkExpiredError, get_token_row, refresh_access_token
from app.agencies.encryption import decrypt_token
from app.clients.accela import NotSentError
from app.clock import get_now
from app.extensions import db
from app.models.agency import Agency, AgencyToken, LinkAuthorization
from app.transactions import commit

logger = logging.getLogger(__name__)

# A refresh token lasts 8 hours, which leaves 7 for retries during an outage.
MAX_TOKEN_AGE = timedelta(hours=1)


@shared_task
def enqueue_token_refreshes() -> None:
    is_due = AgencyToken.refreshed_at <= get_now() - MAX_TOKEN_AGE
    for link_id in db.session.scalars(select(AgencyToken.link_id).where(is_due)):
        refresh_link_tokens.delay(str(link_id))


@shared_task
def refresh_link_tokens(link_id: str) -> None:
    try:
        with suppress(LinkExpiredError):
            row = get_token_row(UUID(link_id))
            refresh_access_token(row.link_id, decrypt_token(row.encrypted_access_token))
    except NotSentError as error:
        logger.warning("%s; the next scheduled run retries", error)


@shared_task
def update_agency_calendars() -> None:
    for agency in db.session.scalars(select(Agency)):
        update_closed_dates(agency)
    commit()


@shared_task
def delete_expired_authorizations() -> None:
    db.session.execute(delete(LinkAuthorization).where(LinkAuthorization.expires_at <= get_now()))
    commit()
