from marshmallow import Schema, fields

from app.api import CamelCaseSchema, Text
from app.sync.entities import COLLECTIONS

SyncChangesSchema = Schema.from_dict(
    {collection.name: fields.List(fields.Nested(collection.schema)) for collection in COLLECTIONS},
    name="SyncChangesSchema",
)
SyncRemovalsSchema = Schema.from_dict(
    {collection.name: fields.List(fields.String()) for collection in COLLECTIONS},
    name="SyncRemovalsSchema",
)


class SyncQuerySchema(CamelCaseSchema):
    since = Text(load_default=None, metadata={"description": "The previous page's cursor."})


class SyncPageSchema(CamelCaseSchema):
    cursor = fields.String(required=True)
    has_more = fields.Boolean(required=True)
    is_full_sync = fields.Boolean(
        required=True,
        metadata={"description": "This page starts from nothing; earlier cached rows are void."},
    )
    changes = fields.Nested(SyncChangesSchema, required=True)
    removals = fields.Nested(SyncRemovalsSchema, required=True)
