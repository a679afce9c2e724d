"""Creates, renews and deletes a user's link to an agency."""

from uuid import UUID, uuid4

from sqlalchemy import delete, select

from app.agencies.connections import get_link_lock_name, store_tokens
from app.agency_writes.service import abandon_link_writes
from app.clients.accela import Tokens
from app.clock import get_now
from app.errors import NotFoundError
from app.extensions import db
from app.locks import hold_lock
from app.models.agency import Agency, AgencyLink, AgencyToken
from app.models.user import User
from app.polling.tasks import refresh_link
from app.projects.access import revoke_link_access
from app.sync.service import resend_link_entities
from app.transactions import commit, enqueue_after_commit


def activate_link(user: User, agency: Agency, contractor_id: str, tokens: Tokens) -> AgencyLink:
    """Store tokens on user's link to agency, creating the link if needed, and start its import."""
    with hold_lock(f"linking:{user.id}:{agency.id}"):
        link = db.session.scalar(select(AgencyLink).filter_by(user=user, agency=agency))
        if link and link.agency_contractor_id != contractor_id:
            # Another account at the agency must not inherit this one's permits or unsent writes.
            delete_link(link)
            link = None
        link = link or AgencyLink(
            id=uuid4(), user_id=user.id, agency_id=agency.id, agency_contractor_id=contractor_id
        )

        with hold_lock(get_link_lock_name(link.id)):
            db.session.execute(delete(AgencyToken).filter_by(link_id=link.id))
            token_row = AgencyToken(id=uuid4(), link_id=link.id)
            store_tokens(token_row, tokens)
            link.token_ref = token_row.id
            link.status = "active"
            link.expired_at = link.sync_error_code = None
            link.next_refresh_at = get_now()
            db.session.add(link)
            db.session.flush()
            db.session.add(token_row)
            resend_link_entities(link)
            enqueue_after_commit(refresh_link, str(link.id))
            commit()
    return link


def get_own_link(user: User, link_id: UUID) -> AgencyLink:
    link = db.session.scalar(select(AgencyLink).filter_by(id=link_id, user=user))
    if link is None:
        raise NotFoundError("AgencyLink")
    return link


def delete_link(link: AgencyLink) -> None:
    """Delete link with its tokens, access and unsent writes. Bookings at the agency stand."""
    with hold_lock(get_link_lock_name(link.id)):
        abandon_link_writes(link)
        revoke_link_access(link)
        db.session.flush()
        db.session.delete(link)
        commit()
