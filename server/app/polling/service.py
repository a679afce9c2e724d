from sqlalchemy import select

from app.extensions import db
from app.models.agency import AgencyLink
from app.models.user import User
from app.polling.tasks import refresh_link
from app.transactions import commit, enqueue_after_commit


def request_user_refresh(user: User) -> None:
    """Enqueue a refresh of each active link of user, so that one agency delays no other."""
    for link_id in db.session.scalars(select(AgencyLink.id).filter_by(user=user, status="active")):
        enqueue_after_commit(refresh_link, str(link_id))
    commit()
