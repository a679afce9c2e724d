"""Access is per permit: a user has exactly the permits that the agency lists for their link."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import delete, select

from app.agencies.connections import LinkExpiredError
from app.errors import NotFoundError
from app.extensions import db
from app.locks import acquire_transaction_locks
from app.models.agency import AgencyLink
from app.models.project import Permit, PermitAccess, Project
from app.models.user import User
from app.notifications.revocation import revoke_notifications
from app.projects.contacts import update_contractor_contacts
from app.sql import match_any
from app.sync.tracking import record_access_changes


def get_accessible_permit(user: User, permit_id: UUID) -> Permit:
    """Return the permit, or raise NotFoundError if user has no access to it."""
    access = db.session.get(PermitAccess, (user.id, permit_id))
    if access is None:
        raise NotFoundError("Permit")
    return access.permit


def get_accessible_project(user: User, project_id: UUID) -> Project:
    """Return the project, or raise NotFoundError if user has no permit in it."""
    project = db.session.scalar(
        select(Project)
        .join(Permit)
        .join(PermitAccess)
        .where(Project.id == project_id, PermitAccess.user_id == user.id)
        .limit(1)
    )
    if project is None:
        raise NotFoundError("Project")
    return project


def get_active_link(user: User, permit: Permit) -> AgencyLink:
    """Return the link with which user writes to permit. Raise NotFoundError or LinkExpiredError."""
    access = db.session.get(PermitAccess, (user.id, permit.id))
    if access is None:
        raise NotFoundError("Permit")
    if access.link.status != "active":
        raise LinkExpiredError()
    return access.link


def list_permit_links(permit_id: UUID) -> list[AgencyLink]:
    """Return the links, active or not, that have access to the permit."""
    statement = select(AgencyLink).join(PermitAccess).filter_by(permit_id=permit_id)
    return list(db.session.scalars(statement))


def lock_agency_projects(agency_id: str) -> None:
    """Serialize changes to the projects and access of agency_id until the transaction ends."""
    acquire_transaction_locks([f"projects:{agency_id}"])


def lock_link_projects(link: AgencyLink) -> bool:
    """Lock link's row, which makes an unlink wait, and then its agency's projects.

    Returns whether link is still active.
    """
    status = db.session.scalar(
        select(AgencyLink.status).filter_by(id=link.id).with_for_update(key_share=True)
    )
    lock_agency_projects(link.agency_id)
    return status == "active"


def revoke_link_access(link: AgencyLink, kept_external_ids: Collection[str] = ()) -> None:
    """Remove link's access to all permits but kept_external_ids. The caller commits."""
    lock_link_projects(link)
    project_ids = set(
        db.session.scalars(
            delete(PermitAccess)
            .where(
                PermitAccess.link_id == link.id,
                PermitAccess.permit_id == Permit.id,
                ~match_any(Permit.external_id, kept_external_ids),
            )
            .returning(Permit.project_id)
            .execution_options(synchronize_session=False)
        )
    )
    if project_ids:
        record_access_changes(project_ids)
        update_contractor_contacts(project_ids)
        revoke_notifications(link.user_id)
