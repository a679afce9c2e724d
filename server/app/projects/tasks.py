"""Deletes the permits that no user can access any more, with the personal data on them."""

from datetime import timedelta
from uuid import UUID

from celery import shared_task
from sqlalchemy import delete, exists, select

from app.clock import get_now
from app.extensions import db
from app.models.agency import Agency
from app.models.project import Contact, Permit, PermitAccess, PermitContact, Project
from app.polling.schedule import update_permits
from app.projects.access import lock_agency_projects
from app.projects.contacts import update_contractor_contacts
from app.sql import match_any
from app.transactions import commit

# A user who links again within this period gets their threads back. It exceeds the retention of
# notifications, so the deletion cascades to none that a phone still holds.
RETENTION_PERIOD = timedelta(days=45)
# Bounds the time for which a run delays an agency's imports.
MAX_DELETED_PERMIT_COUNT = 1000

IS_INACCESSIBLE = ~exists().where(PermitAccess.permit_id == Permit.id)


@shared_task
def prune_inaccessible_permits() -> None:
    for agency_id in db.session.scalars(select(Agency.id)).all():
        lock_agency_projects(agency_id)
        mark_inaccessible_permits(agency_id)
        if project_ids := delete_expired_permits(agency_id):
            delete_unused_contacts(project_ids)
        is_empty = ~exists().where(Permit.project_id == Project.id)
        db.session.execute(delete(Project).where(Project.agency_id == agency_id, is_empty))
        commit()


def mark_inaccessible_permits(agency_id: str) -> None:
    statement = select(Permit.id).filter_by(agency_id=agency_id, inaccessible_since=None)
    permit_ids = db.session.scalars(statement.where(IS_INACCESSIBLE)).all()
    update_permits(permit_ids, inaccessible_since=get_now())


def delete_expired_permits(agency_id: str) -> set[UUID]:
    """Return the ids of the projects that lost a permit."""
    is_expired = Permit.inaccessible_since <= get_now() - RETENTION_PERIOD
    permit_ids = db.session.scalars(
        select(Permit.id)
        .where(Permit.agency_id == agency_id, is_expired, IS_INACCESSIBLE)
        .limit(MAX_DELETED_PERMIT_COUNT)
        .with_for_update(skip_locked=True)
    ).all()
    statement = delete(Permit).where(match_any(Permit.id, permit_ids))
    return set(db.session.scalars(statement.returning(Permit.project_id)))


def delete_unused_contacts(project_ids: set[UUID]) -> None:
    update_contractor_contacts(project_ids)
    db.session.execute(
        delete(Contact).where(
            match_any(Contact.project_id, project_ids),
            Contact.role == "inspector",
            ~exists().where(PermitContact.contact_id == Contact.id),
        )
    )
