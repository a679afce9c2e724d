"""A user sees exactly the permits that the agency lists for their link."""

from marshmallow import fields
from sqlalchemy import select

from app.api import CamelCaseSchema
from app.models.project import Permit, PermitAccess, PermitStatus
from app.sync.collection import IS_LINK_FROZEN, Collection, label_fields, label_viewer_columns
from app.sync.fields import NULLABLE, REQUIRED, create_enum_field


class HoldSchema(CamelCaseSchema):
    name = fields.String(**REQUIRED)
    message = fields.String(**NULLABLE)
    is_blocking = fields.Boolean(**REQUIRED)


class PermitSchema(CamelCaseSchema):
    id = fields.UUID(**REQUIRED)
    project_id = fields.UUID(**REQUIRED)
    external_id = fields.String(**REQUIRED)
    number = fields.String(**REQUIRED)
    type = fields.String(**REQUIRED)
    description = fields.String(**NULLABLE)
    status = create_enum_field(PermitStatus)
    raw_status = fields.String(**NULLABLE)
    allowed_inspection_types = fields.List(fields.String(), **REQUIRED)
    required_inspection_types = fields.List(fields.String(), **REQUIRED)
    holds = fields.List(fields.Nested(HoldSchema), **REQUIRED)
    estimated_expiry_date = fields.Date(**NULLABLE)
    is_importing = fields.Boolean(**REQUIRED)


PERMITS = Collection(
    name="permits",
    model=Permit,
    schema=PermitSchema,
    viewers=select(
        *label_viewer_columns(PermitAccess.user_id, Permit.id, Permit.project_id, IS_LINK_FROZEN)
    )
    .select_from(PermitAccess)
    .join(PermitAccess.permit)
    .outerjoin(PermitAccess.link)
    .subquery(),
    rows=select(*label_fields(PermitSchema, Permit)),
)
