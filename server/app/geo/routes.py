import logging
from typing import Any
from uuid import UUID

from flask import Response

from app.api import Blueprint
from app.auth.guard import get_current_user
from app.clients.location import Coordinates, LocationServiceError
from app.errors import ApiError, build_error_response
from app.geo.schemas import CoordinatesSchema, GeocodeQuerySchema, RouteInfoSchema, RouteQuerySchema
from app.geo.service import geocode_address, get_project_route
from app.rate_limits import limiter

logger = logging.getLogger(__name__)

blueprint = Blueprint("geo", __name__, description="Site coordinates and drive times")
limiter.limit("60 per minute")(blueprint)


@blueprint.errorhandler(LocationServiceError)
def handle_service_error(error: LocationServiceError) -> Response:
    logger.warning("Location service failed: %s", error)
    return build_error_response(ApiError(503, "service_unavailable", f"{error}."))


@blueprint.get("/geocode")
@blueprint.arguments(GeocodeQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, CoordinatesSchema)
def get_coordinates(address: str) -> Coordinates:
    """Return the coordinates of an address."""
    return geocode_address(address)


@blueprint.get("/route")
@blueprint.arguments(RouteQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, RouteInfoSchema)
def get_route(project_id: UUID, origin_lat: float, origin_lng: float) -> dict[str, Any]:
    """Return the driving distance and time from an origin to a project."""
    return get_project_route(get_current_user(), project_id, Coordinates(origin_lat, origin_lng))
