"""The viewer's own user, links and linked agencies."""

from typing import Any

from marshmallow import fields
from sqlalchemy import Select, func, select

from app.api import CamelCaseSchema
from app.models.agency import Agency, AgencyLink, LinkStatus
from app.models.user import User
from app.sync.collection import Collection, label_fields, label_viewer_columns
from app.sync.fields import NULLABLE, REQUIRED, create_enum_field


class NotificationSettingsSchema(CamelCaseSchema):
    results = fields.Boolean(**REQUIRED)
    schedules = fields.Boolean(**REQUIRED)
    messages = fields.Boolean(**REQUIRED)
    problems = fields.Boolean(**REQUIRED)
    reminders = fields.Boolean(**REQUIRED)
    email = fields.Boolean(**REQUIRED)


class UserSchema(CamelCaseSchema):
    id = fields.UUID(**REQUIRED)
    auth_subject = fields.String(**REQUIRED)
    display_name = fields.String(**REQUIRED)
    phone = fields.String(**NULLABLE)
    notification_settings = fields.Nested(NotificationSettingsSchema, **REQUIRED)
    created_at = fields.DateTime(**REQUIRED)


class ClosedDateSchema(CamelCaseSchema):
    date = fields.Date(**REQUIRED)
    name = fields.String(**REQUIRED)


class TimeRangeSchema(CamelCaseSchema):
    start = fields.String(**REQUIRED)
    end = fields.String(**REQUIRED)


class WindowHoursSchema(CamelCaseSchema):
    am = fields.Nested(TimeRangeSchema, **REQUIRED)
    pm = fields.Nested(TimeRangeSchema, **REQUIRED)


class AgencySchema(CamelCaseSchema):
    id = fields.String(**REQUIRED)
    name = fields.String(**REQUIRED)
    jurisdiction = fields.String(**REQUIRED)
    timezone = fields.String(**REQUIRED)
    cancel_cutoff_hours = fields.Integer(**REQUIRED)
    reschedule_cutoff_hours = fields.Integer(**REQUIRED)
    work_days = fields.List(fields.Integer(), **REQUIRED)
    closed_dates = fields.List(fields.Nested(ClosedDateSchema), **REQUIRED)
    next_day_cutoff_time = fields.String(**NULLABLE)
    window_hours = fields.Nested(WindowHoursSchema, **REQUIRED)
    phone = fields.String(**NULLABLE)
    is_messaging_enabled = fields.Boolean(**REQUIRED)
    permit_validity_days = fields.Integer(**NULLABLE)


class AgencyLinkSchema(CamelCaseSchema):
    id = fields.UUID(**REQUIRED)
    user_id = fields.UUID(**REQUIRED)
    agency_id = fields.String(**REQUIRED)
    status = create_enum_field(LinkStatus)
    agency_contractor_id = fields.String(**REQUIRED)
    token_ref = fields.String(**REQUIRED)
    last_sync_at = fields.DateTime(**NULLABLE)
    sync_error_code = fields.String(**NULLABLE)


def select_agencies() -> Select[Any]:
    cutoff_time = func.to_char(Agency.next_day_cutoff_time, "HH24:MI")
    return select(*label_fields(AgencySchema, Agency, next_day_cutoff_time=cutoff_time))


USERS = Collection(
    name="users",
    model=User,
    schema=UserSchema,
    viewers=select(*label_viewer_columns(User.id, User.id)).subquery(),
    rows=select(*label_fields(UserSchema, User)),
)

AGENCIES = Collection(
    name="agencies",
    model=Agency,
    schema=AgencySchema,
    viewers=select(*label_viewer_columns(AgencyLink.user_id, AgencyLink.agency_id)).subquery(),
    rows=select_agencies(),
)

AGENCY_LINKS = Collection(
    name="agencyLinks",
    model=AgencyLink,
    schema=AgencyLinkSchema,
    viewers=select(*label_viewer_columns(AgencyLink.user_id, AgencyLink.id)).subquery(),
    rows=select(*label_fields(AgencyLinkSchema, AgencyLink)),
)
