"""A user sees the agency's inspections on their permits, and their own unconfirmed requests."""

from typing import Any

from marshmallow import fields
from sqlalchemy import Select, case, exists, select

from app.api import CamelCaseSchema
from app.models.agency import AgencyLink
from app.models.inspection import (
    Inspection,
    InspectionResult,
    InspectionStatus,
    InspectionWindow,
    PendingAction,
    SyncState,
    TimelineEventName,
)
from app.models.project import Permit, PermitAccess
from app.sync.collection import (
    IS_LINK_FROZEN,
    VIEWER_ID,
    Collection,
    label_fields,
    label_viewer_columns,
    select_from_access,
)
from app.sync.fields import NULLABLE, REQUIRED, create_enum_field

AUTHOR_ONLY_FIELDS = ("requested_by_user_id", "site_contact_name", "site_contact_phone", "notes")

IS_CONFIRMED = Inspection.sync_state == "synced"


class TimelineEventSchema(CamelCaseSchema):
    event = create_enum_field(TimelineEventName)
    at = fields.DateTime(**REQUIRED)
    scheduled_at = fields.DateTime(allow_none=True)
    result = fields.String(allow_none=True)


class InspectionSchema(CamelCaseSchema):
    id = fields.UUID(**REQUIRED)
    permit_id = fields.UUID(**REQUIRED)
    external_id = fields.String(**NULLABLE)
    type = fields.String(**REQUIRED)
    status = create_enum_field(InspectionStatus)
    raw_status = fields.String(**NULLABLE)
    sync_state = create_enum_field(SyncState)
    requested_by_user_id = fields.UUID(**NULLABLE)
    preferred_date = fields.Date(**NULLABLE)
    window = create_enum_field(InspectionWindow, allow_none=True)
    site_contact_name = fields.String(**NULLABLE)
    site_contact_phone = fields.String(**NULLABLE)
    notes = fields.String(**NULLABLE)
    scheduled_at = fields.DateTime(**NULLABLE)
    scheduled_end_at = fields.DateTime(**NULLABLE)
    has_scheduled_time = fields.Boolean(**REQUIRED)
    estimated_arrival_start_at = fields.DateTime(**NULLABLE)
    estimated_arrival_end_at = fields.DateTime(**NULLABLE)
    inspector_name = fields.String(**NULLABLE)
    inspector_contact_id = fields.UUID(**NULLABLE)
    completed_at = fields.DateTime(**NULLABLE)
    has_completed_time = fields.Boolean(**REQUIRED)
    result = create_enum_field(InspectionResult)
    result_comments = fields.String(**NULLABLE)
    failed_items = fields.List(fields.String(), **REQUIRED)
    fixed_items = fields.List(fields.String(), **REQUIRED)
    refusal_code = fields.String(**NULLABLE)
    refusal_reason = fields.String(**NULLABLE)
    cancellation_reason = fields.String(**NULLABLE)
    is_cancellable = fields.Boolean(**REQUIRED)
    is_reschedulable = fields.Boolean(**REQUIRED)
    cancel_deadline_at = fields.DateTime(**NULLABLE)
    reschedule_deadline_at = fields.DateTime(**NULLABLE)
    pending_action = create_enum_field(PendingAction, allow_none=True)
    timeline = fields.List(fields.Nested(TimelineEventSchema), **REQUIRED)
    created_at = fields.DateTime(**REQUIRED)
    updated_at = fields.DateTime(**REQUIRED)


def select_inspections() -> Select[Any]:
    is_author = Inspection.requested_by_user_id == VIEWER_ID
    author_only_columns = {
        name: case((is_author, getattr(Inspection, name))) for name in AUTHOR_ONLY_FIELDS
    }
    # Another user's link can keep a shared permit current after the viewer's link has expired.
    expired_at = select_from_access(AgencyLink.expired_at, VIEWER_ID, Inspection.permit_id)
    is_newer_than_expiry = IS_CONFIRMED & (expired_at < Inspection.updated_at).is_(True)
    # Evaluated once, which spares most viewers the lookup for each row.
    has_expired_link = exists().where(AgencyLink.user_id == VIEWER_ID, IS_LINK_FROZEN)
    columns = label_fields(InspectionSchema, Inspection, **author_only_columns)
    return select(*columns).where(~(has_expired_link & is_newer_than_expiry))


INSPECTIONS = Collection(
    name="inspections",
    model=Inspection,
    schema=InspectionSchema,
    viewers=select(
        *label_viewer_columns(
            PermitAccess.user_id, Inspection.id, Permit.project_id, IS_LINK_FROZEN & IS_CONFIRMED
        )
    )
    .select_from(Inspection)
    .outerjoin(Inspection.permit)
    .join(PermitAccess, PermitAccess.permit_id == Inspection.permit_id)
    .outerjoin(PermitAccess.link)
    .where(IS_CONFIRMED | (Inspection.requested_by_user_id == PermitAccess.user_id))
    .subquery(),
    rows=select_inspections(),
)
