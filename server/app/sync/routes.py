from flask import Response

from app.api import Blueprint, build_json_response
from app.auth.guard import get_current_user
from app.sync.schemas import SyncPageSchema, SyncQuerySchema
from app.sync.service import get_sync_page

blueprint = Blueprint("sync", __name__, description="The phone's cache")


@blueprint.get("/sync")
@blueprint.arguments(SyncQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, SyncPageSchema)
def get_changes(since: str | None) -> Response:
    """Return the user's changes after a cursor."""
    return build_json_response(get_sync_page(get_current_user(), since))
