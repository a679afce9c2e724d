from app.api import Blueprint
from app.auth.guard import get_current_user
from app.config import get_settings
from app.polling.service import request_user_refresh
from app.rate_limits import limiter

blueprint = Blueprint("polling", __name__, description="Reads from the agencies")


@blueprint.post("/sync/refresh")
@limiter.limit(lambda: get_settings().refresh_rate_limit)
@blueprint.response(202)
def refresh_from_agencies() -> None:
    """Queue a poll of the user's agencies. Its changes arrive through /sync."""
    request_user_refresh(get_current_user())
