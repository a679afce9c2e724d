"""Decides which contractors are on which permits of one project. No database access."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field
from uuid import UUID

from app.clients.accela import RecordContact
from app.models.project import Permit
from app.models.user import User
from app.text import normalize_words


@dataclass
class Contractor:
    name: str
    user_id: UUID | None = None
    phone: str | None = None
    company: str | None = None
    permit_ids: set[UUID] = field(default_factory=set)


def list_contractors(
    permits: Sequence[Permit], users_by_permit_id: Mapping[UUID, Sequence[User]]
) -> dict[str, Contractor]:
    """Return the app users and record contacts of permits, by their Contact.external_id."""
    contractors: dict[str, Contractor] = {}
    for permit in permits:
        people = [RecordContact(**person) for person in permit.record_contacts]
        listed_names = set()
        for user in users_by_permit_id.get(permit.id, ()):
            contractor = contractors.setdefault(
                f"user:{user.id}", Contractor(user.display_name, user.id, user.phone)
            )
            contractor.permit_ids.update(item.id for item in permits if are_related(permit, item))
            for person in people:
                if is_same_person(user, person):
                    listed_names.add(person.key)
                    add_missing_details(contractor, person)
        for person in people:
            if person.key not in listed_names:
                listed_names.add(person.key)
                contractor = contractors.setdefault(get_person_id(person), Contractor(person.name))
                contractor.permit_ids.add(permit.id)
                add_missing_details(contractor, person)
    return contractors


def are_related(first: Permit, second: Permit) -> bool:
    """Return whether the permits are one record, parent and child, or children of one parent."""
    first_ids = {first.external_id, first.parent_external_id} - {None}
    return bool(first_ids & {second.external_id, second.parent_external_id})


def is_same_person(user: User, person: RecordContact) -> bool:
    return person.email == user.auth_subject or person.key == normalize_words(user.display_name)


def get_person_id(person: RecordContact) -> str:
    """Include the phone number, so that one permit never shows a number from another."""
    return f"person:{person.key}:{''.join(filter(str.isdigit, person.phone or ''))}"


def add_missing_details(contractor: Contractor, person: RecordContact) -> None:
    contractor.phone = contractor.phone or person.phone
    contractor.company = contractor.company or person.company
