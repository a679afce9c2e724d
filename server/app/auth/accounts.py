"""Edits and deletes a user's account."""

from typing import Any

from sqlalchemy import delete, select

from app.agencies.links import delete_link
from app.extensions import db
from app.models.agency import AgencyLink
from app.models.inspection import Inspection
from app.models.project import Contact
from app.models.user import SignInCode, User
from app.projects.access import lock_agency_projects
from app.projects.contacts import update_user_contacts
from app.sync.tracking import record_access_changes
from app.transactions import commit


def list_links(user: User) -> list[AgencyLink]:
    return list(db.session.scalars(select(AgencyLink).filter_by(user=user)))


def update_profile(user: User, changes: dict[str, Any]) -> None:
    """Apply changes, in which an omitted key leaves its value as it is."""
    db.session.refresh(user, with_for_update={"key_share": True})
    previous_contact_details = (user.display_name, user.phone)
    user.display_name = changes.get("display_name", user.display_name)
    user.phone = changes.get("phone", user.phone)
    user.notification_settings = user.notification_settings | changes.get(
        "notification_settings", {}
    )
    if (user.display_name, user.phone) != previous_contact_details:
        # Imports derive the same contacts. The sorted order prevents a deadlock.
        for agency_id in sorted(link.agency_id for link in list_links(user)):
            lock_agency_projects(agency_id)
        update_user_contacts(user)
    commit()


def delete_account(user: User) -> None:
    """Delete user with their links, conversations and form entries. Agency records stand."""
    for link in list_links(user):
        delete_link(link)

    delete_contacts = delete(Contact).filter_by(user_id=user.id).returning(Contact.project_id)
    record_access_changes(db.session.scalars(delete_contacts))
    for inspection in db.session.scalars(
        select(Inspection).filter_by(requested_by_user_id=user.id)
    ):
        inspection.site_contact_name = inspection.site_contact_phone = inspection.notes = None
    commit()

    # Its own transaction: the change log above cannot be written for a user who is gone.
    db.session.execute(delete(SignInCode).filter_by(email=user.auth_subject))
    db.session.execute(delete(User).filter_by(id=user.id))
    commit()
