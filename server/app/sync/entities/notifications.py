"""A user sees their own notifications."""

from marshmallow import fields
from sqlalchemy import select

from app.api import CamelCaseSchema
from app.models.notification import Notification, NotificationCategory, NotificationKind
from app.sync.collection import Collection, label_fields, label_viewer_columns
from app.sync.fields import NULLABLE, REQUIRED, create_enum_field


class NotificationSchema(CamelCaseSchema):
    id = fields.UUID(**REQUIRED)
    kind = create_enum_field(NotificationKind)
    category = create_enum_field(NotificationCategory)
    title = fields.String(**REQUIRED)
    body = fields.String(**REQUIRED)
    inspection_id = fields.UUID(**NULLABLE)
    thread_id = fields.UUID(**NULLABLE)
    agency_id = fields.String(**NULLABLE)
    created_at = fields.DateTime(**REQUIRED)


NOTIFICATIONS = Collection(
    name="notifications",
    model=Notification,
    schema=NotificationSchema,
    viewers=select(*label_viewer_columns(Notification.user_id, Notification.id)).subquery(),
    rows=select(*label_fields(NotificationSchema, Notification)),
)
