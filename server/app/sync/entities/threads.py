"""A participant sees a thread while the other participant is on one of their permits."""

from typing import Any

from marshmallow import fields
from sqlalchemy import Select, case, select, true
from sqlalchemy.dialects.postgresql import array

from app.api import CamelCaseSchema
from app.models.message import Thread
from app.models.project import Contact, PermitContact
from app.sync.collection import (
    IS_LINK_FROZEN,
    Collection,
    label_fields,
    label_viewer_columns,
    select_from_access,
)
from app.sync.fields import NULLABLE, REQUIRED


class ThreadSchema(CamelCaseSchema):
    id = fields.UUID(**REQUIRED)
    project_id = fields.UUID(**REQUIRED)
    permit_id = fields.UUID(**NULLABLE)
    participant_ids = fields.List(fields.UUID(), **REQUIRED)
    last_message_at = fields.DateTime(**NULLABLE)


def select_thread_viewers() -> Select[Any]:
    """Select the viewer columns, and the viewer's own contact_id."""
    is_first = Contact.id == Thread.first_contact_id
    other_contact_id = case((is_first, Thread.second_contact_id), else_=Thread.first_contact_id)
    is_frozen = select_from_access(IS_LINK_FROZEN, Contact.user_id, PermitContact.permit_id)
    shared_permit = (
        select(is_frozen.label("is_frozen"))
        .select_from(PermitContact)
        .where(
            PermitContact.contact_id == other_contact_id,
            Thread.permit_id.is_(None) | (Thread.permit_id == PermitContact.permit_id),
            is_frozen.is_not(None),
        )
        .correlate_except(PermitContact)
        .limit(1)
        .lateral()
    )
    return (
        select(
            *label_viewer_columns(
                Contact.user_id, Thread.id, Thread.project_id, shared_permit.c.is_frozen
            ),
            Contact.id.label("contact_id"),
        )
        .select_from(Thread)
        .join(Contact, is_first | (Contact.id == Thread.second_contact_id))
        .join(shared_permit, true())
        .where(Contact.user_id.is_not(None))
    )


def select_threads() -> Select[Any]:
    participant_ids = array([Thread.first_contact_id, Thread.second_contact_id])
    return select(*label_fields(ThreadSchema, Thread, participant_ids=participant_ids))


THREADS = Collection(
    name="threads",
    model=Thread,
    schema=ThreadSchema,
    viewers=select_thread_viewers().subquery(),
    rows=select_threads(),
)
