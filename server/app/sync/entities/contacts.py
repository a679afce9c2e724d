"""A user sees the contacts that are on one of their permits."""

from typing import Any

from marshmallow import fields
from sqlalchemy import Select, func, select
from sqlalchemy.dialects.postgresql import aggregate_order_by

from app.api import CamelCaseSchema
from app.models.project import Contact, ContactRole, PermitAccess, PermitContact
from app.sync.collection import (
    IS_LINK_FROZEN,
    Collection,
    label_fields,
    label_viewer_columns,
    match_accessible,
)
from app.sync.fields import NULLABLE, REQUIRED, create_enum_field


class ContactSchema(CamelCaseSchema):
    id = fields.UUID(**REQUIRED)
    project_id = fields.UUID(**REQUIRED)
    role = create_enum_field(ContactRole)
    name = fields.String(**REQUIRED)
    user_id = fields.UUID(**NULLABLE)
    phone = fields.String(**NULLABLE)
    company = fields.String(**NULLABLE)
    permit_ids = fields.List(fields.UUID(), **REQUIRED)


def select_contacts() -> Select[Any]:
    permit_ids = select(
        func.array_agg(aggregate_order_by(PermitContact.permit_id, PermitContact.permit_id))
    ).where(PermitContact.contact_id == Contact.id, match_accessible(PermitContact.permit_id))
    return select(*label_fields(ContactSchema, Contact, permit_ids=permit_ids.scalar_subquery()))


CONTACTS = Collection(
    name="contacts",
    model=Contact,
    schema=ContactSchema,
    viewers=select(
        *label_viewer_columns(PermitAccess.user_id, Contact.id, Contact.project_id, IS_LINK_FROZEN)
    )
    .select_from(PermitContact)
    .join(PermitContact.contact)
    .join(PermitAccess, PermitAccess.permit_id == PermitContact.permit_id)
    .outerjoin(PermitAccess.link)
    .subquery(),
    rows=select_contacts(),
)
