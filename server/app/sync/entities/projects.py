"""A user sees a project through their own permits in it, and its status derives from those."""

from typing import Any, Literal

from marshmallow import fields
from sqlalchemy import Select, case, func, select

from app.api import CamelCaseSchema
from app.models.project import (
    UNFINISHED_PERMIT_STATUSES,
    Permit,
    PermitAccess,
    Project,
    ProjectNickname,
)
from app.sync.collection import (
    IS_LINK_FROZEN,
    VIEWER_ID,
    Collection,
    label_fields,
    label_viewer_columns,
    match_accessible,
)
from app.sync.fields import NULLABLE, REQUIRED, create_enum_field

ProjectStatus = Literal["open", "on_hold", "finaled", "closed"]


class ProjectSchema(CamelCaseSchema):
    id = fields.UUID(**REQUIRED)
    agency_id = fields.String(**REQUIRED)
    external_id = fields.String(**REQUIRED)
    address = fields.String(**NULLABLE)
    city = fields.String(**NULLABLE)
    state = fields.String(**NULLABLE)
    postal_code = fields.String(**NULLABLE)
    lat = fields.Float(**NULLABLE)
    lng = fields.Float(**NULLABLE)
    status = create_enum_field(ProjectStatus)
    user_id = fields.UUID(**REQUIRED)
    nickname = fields.String(**NULLABLE)


def select_projects() -> Select[Any]:
    is_unfinished = Permit.status.in_(UNFINISHED_PERMIT_STATUSES)
    has_blocking_hold = Permit.holds.contains([{"isBlocking": True}])
    is_held = (Permit.status == "on_hold") | (is_unfinished & has_blocking_hold)
    status = select(
        case(
            (func.bool_or(is_held), "on_hold"),
            (func.bool_or(is_unfinished), "open"),
            (func.bool_or(Permit.status == "finaled"), "finaled"),
            else_="closed",
        )
    ).where(Permit.project_id == Project.id, match_accessible(Permit.id))
    nickname = select(ProjectNickname.nickname).where(
        ProjectNickname.project_id == Project.id, ProjectNickname.user_id == VIEWER_ID
    )
    return select(
        *label_fields(
            ProjectSchema,
            Project,
            status=status.scalar_subquery(),
            user_id=VIEWER_ID,
            nickname=nickname.scalar_subquery(),
        )
    )


PROJECTS = Collection(
    name="projects",
    model=Project,
    schema=ProjectSchema,
    viewers=select(
        *label_viewer_columns(
            PermitAccess.user_id, Permit.project_id, Permit.project_id, IS_LINK_FROZEN
        )
    )
    .select_from(PermitAccess)
    .join(PermitAccess.permit)
    .outerjoin(PermitAccess.link)
    .subquery(),
    rows=select_projects(),
)
