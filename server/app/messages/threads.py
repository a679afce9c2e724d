"""Creates threads ahead of their first message, so that a phone can write that one offline."""

from collections.abc import Iterable
from functools import cache
from uuid import UUID

from sqlalchemy import ARRAY, Executable, Uuid, and_, any_, bindparam, case, func, or_, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import aliased

from app.extensions import db
from app.locks import acquire_transaction_locks
from app.models.agency import Agency
from app.models.message import Thread
from app.models.project import Contact, Permit, PermitAccess, PermitContact
from app.sync.tracking import record_changes


@cache
def get_insert_statement() -> Executable:
    """Cached, because building the statement takes longer than running it."""
    own, other = aliased(Contact), aliased(Contact)
    is_inspector = other.role == "inspector"
    pairs = (
        select(
            Permit.project_id,
            case((is_inspector, Permit.id)).label("permit_id"),
            own.id.label("first_contact_id"),
            other.id.label("second_contact_id"),
        )
        .distinct()
        .select_from(Permit)
        .join(Permit.agency)
        .join(PermitAccess, PermitAccess.permit_id == Permit.id)
        .join(own, and_(own.project_id == Permit.project_id, own.user_id == PermitAccess.user_id))
        .join(PermitContact, PermitContact.permit_id == Permit.id)
        .join(other, other.id == PermitContact.contact_id)
        .where(
            Permit.project_id == any_(bindparam("project_ids", type_=ARRAY(Uuid))),
            or_(
                and_(is_inspector, Agency.is_messaging_enabled),
                and_(other.user_id != own.user_id, own.id < other.id),
            ),
        )
        .subquery()
    )
    return (
        insert(Thread)
        .from_select(["id", *pairs.c.keys()], select(func.gen_random_uuid(), pairs))
        .on_conflict_do_nothing()
        .returning(Thread.id)
        # Otherwise the ORM takes the parameters for rows to insert.
        .execution_options(dml_strategy="raw")
    )


def ensure_threads(project_ids: Iterable[UUID]) -> None:
    """Create the missing threads of project_ids. Call it last before commit()."""
    project_ids = set(project_ids)
    if not project_ids:
        return
    # Of two users who join at once, the second must see the first.
    acquire_transaction_locks(f"threads:{project_id}" for project_id in project_ids)

    thread_ids = db.session.scalars(get_insert_statement(), {"project_ids": list(project_ids)})
    record_changes(Thread, thread_ids)
