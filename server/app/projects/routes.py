from uuid import UUID

from flask import Response

from app.api import Blueprint, build_json_response
from app.auth.guard import get_current_user
from app.models.project import Project
from app.projects.schemas import ProjectUpdateSchema
from app.projects.service import set_project_nickname
from app.sync.entities.projects import ProjectSchema
from app.sync.serialization import serialize_entity

blueprint = Blueprint("projects", __name__, description="Job sites")


@blueprint.patch("/projects/<uuid:project_id>")
@blueprint.arguments(ProjectUpdateSchema, as_kwargs=True)
@blueprint.response(200, ProjectSchema)
def update_project(project_id: UUID, nickname: str | None) -> Response:
    """Set or clear the user's nickname for a project."""
    user = get_current_user()
    set_project_nickname(user, project_id, nickname)
    return build_json_response(serialize_entity(user, Project, project_id))
