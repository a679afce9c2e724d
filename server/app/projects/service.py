from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert

from app.extensions import db
from app.models.project import Project, ProjectNickname
from app.models.user import User
from app.projects.access import get_accessible_project
from app.sync.tracking import record_changes
from app.transactions import commit


def set_project_nickname(user: User, project_id: UUID, nickname: str | None) -> None:
    """Set user's own name for the project. An empty nickname clears it."""
    identity = {"user_id": user.id, "project_id": get_accessible_project(user, project_id).id}
    if nickname:
        db.session.execute(
            insert(ProjectNickname)
            .values(nickname=nickname, **identity)
            .on_conflict_do_update(index_elements=list(identity), set_={"nickname": nickname})
        )
    else:
        db.session.execute(delete(ProjectNickname).filter_by(**identity))
    record_changes(Project, [project_id])
    commit()
