"""Keeps Contact and PermitContact rows current. A user sees the contacts on their permits."""

from collections import defaultdict
from collections.abc import Collection
from typing import NamedTuple
from uuid import UUID, uuid4

from sqlalchemy import select, tuple_
from sqlalchemy.dialects.postgresql import insert

from app.extensions import db
from app.models.inspection import Inspection
from app.models.project import Contact, Permit, PermitAccess, PermitContact
from app.models.user import User
from app.projects.contact_rules import Contractor, list_contractors
from app.sql import match_any
from app.sync.tracking import record_changes
from app.text import normalize_words


class Inspector(NamedTuple):
    """An inspector on a permit. external_id is None if the agency gives only the name."""

    permit: Permit
    external_id: str | None
    name: str

    @property
    def contact_key(self) -> tuple[UUID, str]:
        return self.permit.project_id, self.external_id or f"name:{normalize_words(self.name)}"


def ensure_inspector_contact(permit: Permit, external_id: str | None, name: str) -> Contact:
    inspector = Inspector(permit, external_id, name)
    return ensure_inspector_contacts([inspector])[inspector]


def ensure_inspector_contacts(inspectors: Collection[Inspector]) -> dict[Inspector, Contact]:
    """Return each inspector's contact, after putting it on their permit. The caller commits."""
    if not inspectors:
        return {}
    names_by_key = {inspector.contact_key: inspector.name for inspector in inspectors}
    # Two workers can insert the same rows at once: sorted, and tolerating a conflict, both succeed.
    db.session.execute(
        insert(Contact).on_conflict_do_nothing(),
        [
            {"project_id": project_id, "role": "inspector", "external_id": key, "name": name}
            for (project_id, key), name in sorted(names_by_key.items())
        ],
    )
    is_listed = tuple_(Contact.project_id, Contact.external_id).in_(names_by_key)
    contacts_by_key = {
        (contact.project_id, contact.external_id): contact
        for contact in db.session.scalars(
            select(Contact).filter_by(role="inspector").where(is_listed)
        )
    }
    for key, name in names_by_key.items():
        contacts_by_key[key].name = name

    contacts = {inspector: contacts_by_key[inspector.contact_key] for inspector in inspectors}
    added_contact_ids = db.session.scalars(
        insert(PermitContact).on_conflict_do_nothing().returning(PermitContact.contact_id),
        [{"permit_id": item.permit.id, "contact_id": contacts[item].id} for item in contacts],
    )
    record_changes(Contact, added_contact_ids)
    return contacts


def move_inspector_contacts(project_ids: Collection[UUID]) -> None:
    """Reassign the inspector contacts of each permit that has moved into one of project_ids."""
    for row in db.session.scalars(
        select(PermitContact)
        .join(Permit)
        .join(Contact, Contact.id == PermitContact.contact_id)
        .where(
            match_any(Permit.project_id, project_ids),
            Contact.project_id != Permit.project_id,
            Contact.role == "inspector",
        )
    ):
        contact = ensure_inspector_contact(row.permit, row.contact.external_id, row.contact.name)
        for inspection in db.session.scalars(
            select(Inspection).filter_by(
                permit_id=row.permit_id, inspector_contact_id=row.contact_id
            )
        ):
            inspection.inspector_contact_id = contact.id
        db.session.delete(row)


def update_user_contacts(user: User) -> None:
    """Show user's new name and phone to fellow contractors. The caller commits."""
    project_ids = db.session.scalars(select(Contact.project_id).filter_by(user_id=user.id))
    update_contractor_contacts(set(project_ids))


def update_contractor_contacts(project_ids: Collection[UUID]) -> None:
    """Derive the contractors of project_ids from their permits and access. The caller commits."""
    is_contractor = match_any(Contact.project_id, project_ids) & (Contact.role == "contractor")
    contacts = {
        (contact.project_id, contact.external_id): contact
        for contact in db.session.scalars(select(Contact).where(is_contractor))
    }
    stale_rows = {
        (row.permit_id, row.contact_id): row
        for row in db.session.scalars(select(PermitContact).join(Contact).where(is_contractor))
    }

    for (project_id, external_id), contractor in derive_contractors(project_ids).items():
        contact = contacts.pop((project_id, external_id), None) or Contact(
            id=uuid4(), project_id=project_id, role="contractor", external_id=external_id
        )
        contact.user_id = contractor.user_id
        contact.name = contractor.name
        contact.phone = contractor.phone
        contact.company = contractor.company
        db.session.add(contact)
        for permit_id in contractor.permit_ids:
            if stale_rows.pop((permit_id, contact.id), None) is None:
                db.session.add(PermitContact(permit_id=permit_id, contact_id=contact.id))

    for row in stale_rows.values():
        db.session.delete(row)
    # An app user's contact stays, on no permit, so that their threads return with their access.
    for contact in contacts.values():
        if contact.user_id is None:
            db.session.delete(contact)


def derive_contractors(project_ids: Collection[UUID]) -> dict[tuple[UUID, str], Contractor]:
    is_in_projects = match_any(Permit.project_id, project_ids)
    permits_by_project_id = defaultdict(list)
    for permit in db.session.scalars(select(Permit).where(is_in_projects).order_by(Permit.id)):
        permits_by_project_id[permit.project_id].append(permit)
    users_by_permit_id = defaultdict(list)
    for permit_id, user in db.session.execute(
        select(Permit.id, User)
        .select_from(Permit)
        .join(PermitAccess)
        .join(User)
        .where(is_in_projects)
    ):
        users_by_permit_id[permit_id].append(user)

    return {
        (project_id, external_id): contractor
        for project_id, permits in permits_by_project_id.items()
        for external_id, contractor in list_contractors(permits, users_by_permit_id).items()
    }
