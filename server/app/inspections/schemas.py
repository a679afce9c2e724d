from typing import Any

from marshmallow import fields, post_load, validate

from app.api import CamelCaseSchema, Text
from app.inspections.request_rules import InspectionRequest
from app.models.inspection import InspectionWindow
from app.sync.fields import NULLABLE, REQUIRED, create_enum_field

MAX_IDEMPOTENCY_KEY_LENGTH = 200


class IdempotencyHeadersSchema(CamelCaseSchema):
    idempotency_key = Text(
        required=True,
        data_key="Idempotency-Key",
        validate=validate.Length(min=1, max=MAX_IDEMPOTENCY_KEY_LENGTH),
        metadata={"description": "New for each submit, and kept across its retries."},
    )


class RescheduleSchema(CamelCaseSchema):
    preferred_date = fields.Date(**REQUIRED)
    window = create_enum_field(InspectionWindow)


class InspectionRequestSchema(RescheduleSchema):
    id = fields.UUID(**REQUIRED)
    permit_id = fields.UUID(**REQUIRED)
    type = Text(**REQUIRED)
    site_contact_name = Text(**REQUIRED)
    site_contact_phone = Text(**REQUIRED)
    notes = Text(load_default=None)

    @post_load
    def create_request(self, values: dict[str, Any], **options: Any) -> InspectionRequest:
        return InspectionRequest(**values)


class CorrectionSchema(CamelCaseSchema):
    item = Text(**REQUIRED)
    is_fixed = fields.Boolean(**REQUIRED)


class AvailableDatesQuerySchema(CamelCaseSchema):
    type_name = Text(required=True, data_key="type")


class AvailableDatesSchema(CamelCaseSchema):
    dates = fields.List(
        fields.Date(), **NULLABLE, metadata={"description": "Null if the type has no calendar."}
    )
    fetched_at = fields.DateTime(**REQUIRED)
