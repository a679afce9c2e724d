from marshmallow import fields, validate

from app.api import CamelCaseSchema, Text

MAX_ADDRESS_LENGTH = 300


class GeocodeQuerySchema(CamelCaseSchema):
    address = Text(
        required=True,
        validate=validate.Length(min=1, max=MAX_ADDRESS_LENGTH),
        metadata={"description": "The street line, city and state."},
    )


class CoordinatesSchema(CamelCaseSchema):
    lat = fields.Float(required=True)
    lng = fields.Float(required=True)


class RouteQuerySchema(CamelCaseSchema):
    project_id = fields.UUID(required=True)
    origin_lat = fields.Float(required=True, validate=validate.Range(-90, 90))
    origin_lng = fields.Float(required=True, validate=validate.Range(-180, 180))


class RouteInfoSchema(CamelCaseSchema):
    project_id = fields.UUID(required=True)
    distance_m = fields.Float(required=True)
    duration_s = fields.Float(required=True)
    fetched_at = fields.DateTime(required=True)
