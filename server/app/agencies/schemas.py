from marshmallow import EXCLUDE, Schema, fields, validate

from app.api import CamelCaseSchema, Text
from app.sync.entities.accounts import AgencySchema


class AgencyListSchema(CamelCaseSchema):
    agencies = fields.List(fields.Nested(AgencySchema), required=True)


class AuthorizationRequestSchema(CamelCaseSchema):
    agency_id = Text(required=True)
    return_url = Text(required=True, validate=validate.Length(max=500, error="too_long"))


class AuthorizationSchema(CamelCaseSchema):
    authorization_url = fields.String(required=True)


class CallbackQuerySchema(Schema):
    """The query parameters of the agency's redirect, under the agency's names."""

    class Meta:
        unknown = EXCLUDE

    state = Text(required=True)
    code = Text()
    error = Text()
    agency_name = Text()
    environment = Text()


class LinkRequestSchema(CamelCaseSchema):
    code = Text(required=True)
    state = Text(required=True)
    agency_name = Text(load_default=None)
    environment = Text(load_default=None)
