"""A participant sees a thread while the other participant is on one of their permits."""

from typing import Any
from uuid import UUID

from marshmallow import fields
from sqlalchemy import Select, SQLColumnExpression, select, union_all
from sqlalchemy.dialects.postgresql import array

from app.api import CamelCaseSchema
from app.models.message import Thread
from app.models.project import Contact, PermitAccess, PermitContact
from app.sync.collection import IS_LINK_FROZEN, Collection, label_fields, label_viewer_columns
from app.sync.fields import NULLABLE, REQUIRED


class ThreadSchema(CamelCaseSchema):
    id = fields.UUID(**REQUIRED)
    project_id = fields.UUID(**REQUIRED)
    permit_id = fields.UUID(**NULLABLE)
    participant_ids = fields.List(fields.UUID(), **REQUIRED)
    last_message_at = fields.DateTime(**NULLABLE)


def select_participant_viewers(
    own_contact_id: SQLColumnExpression[UUID], other_contact_id: SQLColumnExpression[UUID]
) -> Select[Any]:
    return (
        select(
            *label_viewer_columns(
                PermitAccess.user_id, Thread.id, Thread.project_id, IS_LINK_FROZEN
            ),
            own_contact_id.label("contact_id"),
        )
        .select_from(Thread)
        .join(Contact, Contact.id == own_contact_id)
        .join(PermitContact, PermitContact.contact_id == other_contact_id)
        .join(PermitAccess, PermitAccess.permit_id == PermitContact.permit_id)
        .join(PermitAccess.link)
        .where(
            PermitAccess.user_id == Contact.user_id,
            Thread.permit_id.is_(None) | (Thread.permit_id == PermitAccess.permit_id),
        )
    )


def select_threads(user_id: UUID) -> Select[Any]:
    participant_ids = array([Thread.first_contact_id, Thread.second_contact_id])
    return select(*label_fields(ThreadSchema, Thread, participant_ids=participant_ids))


THREADS = Collection(
    name="threads",
    model=Thread,
    schema=ThreadSchema,
    viewers=union_all(
        select_participant_viewers(Thread.first_contact_id, Thread.second_contact_id),
        select_participant_viewers(Thread.second_contact_id, Thread.first_contact_id),
    ).subquery(),
    select_rows=select_threads,
)
