from typing import Any
from uuid import UUID

from flask import Response

from app.agencies.authorization import (
    build_return_url,
    complete_authorization,
    start_authorization,
)
from app.agencies.connections import CALLBACK_PATH
from app.agencies.links import delete_link, get_own_link
from app.agencies.schemas import (
    AgencyListSchema,
    AuthorizationRequestSchema,
    AuthorizationSchema,
    CallbackQuerySchema,
    LinkRequestSchema,
)
from app.api import Blueprint, build_json_response
from app.auth.guard import allow_anonymous, get_current_user
from app.models.agency import Agency, AgencyLink
from app.sync.entities.accounts import AgencyLinkSchema, select_agencies
from app.sync.serialization import serialize_entity, serialize_rows

blueprint = Blueprint("agencies", __name__, description="Agencies and the user's links to them")


@blueprint.get("/agencies")
@blueprint.response(200, AgencyListSchema)
def list_agencies() -> Response:
    """List every supported agency."""
    return build_json_response(
        {"agencies": serialize_rows(select_agencies().order_by(Agency.name))}
    )


@blueprint.post("/agency-links/authorizations")
@blueprint.arguments(AuthorizationRequestSchema, as_kwargs=True)
@blueprint.response(201, AuthorizationSchema)
def create_authorization(agency_id: str, return_url: str) -> dict[str, str]:
    """Start an agency sign-in."""
    return {"authorization_url": start_authorization(get_current_user(), agency_id, return_url)}


@blueprint.get(CALLBACK_PATH)
@allow_anonymous
@blueprint.arguments(CallbackQuerySchema, location="query")
@blueprint.response(302)
def forward_callback(parameters: dict[str, str]) -> Response:
    """Forward the agency's redirect to the app."""
    return Response(status=302, headers={"Location": build_return_url(parameters)})


@blueprint.post("/agency-links")
@blueprint.arguments(LinkRequestSchema)
@blueprint.response(201, AgencyLinkSchema)
def create_link(body: dict[str, Any]) -> Response:
    """Complete an agency sign-in, creating or renewing the link."""
    user = get_current_user()
    link = complete_authorization(user, **body)
    return build_json_response(serialize_entity(user, AgencyLink, link.id), 201)


@blueprint.delete("/agency-links/<uuid:link_id>")
@blueprint.response(204)
def unlink_agency(link_id: UUID) -> None:
    """Unlink an agency. Bookings that the agency already has stand."""
    delete_link(get_own_link(get_current_user(), link_id))
