"""Coordinates of addresses, and driving routes to projects."""

import re
from typing import Any
from uuid import UUID

from app.clients.geocoding import GeocodingClient
from app.clients.location import Coordinates, LocationServiceError
from app.clients.routing import RoutingClient
from app.clock import get_now
from app.config import get_settings
from app.errors import NotFoundError
from app.extensions import db
from app.models.project import Project
from app.models.user import User
from app.projects.access import get_accessible_project
from app.transactions import commit, release_connection

# A unit or lot at the end of the street line.
UNIT_PATTERN = re.compile(
    r"(?: (?:#|(?:apt|bldg|building|floor|lot|ste|suite|unit)\b)[ .#]{0,3}[\w-]+)+(?=,|$)",
    re.IGNORECASE,
)


def geocode_address(address: str) -> Coordinates:
    """Return the coordinates of address, or raise NotFoundError or LocationServiceError."""
    base_url = get_settings().nominatim_url
    if base_url is None:
        raise LocationServiceError("NOMINATIM_URL is not set")
    release_connection()
    # Nominatim finds nothing if the query has a word that its data lacks, as units usually are.
    for query in dict.fromkeys([address, UNIT_PATTERN.sub("", address)]):
        if coordinates := GeocodingClient(base_url).find_coordinates(query):
            return coordinates
    raise NotFoundError("Address")


def locate_project(project: Project) -> Coordinates:
    """Return project's coordinates. If the agency gave none, geocode its address and save them."""
    if project.lat is not None and project.lng is not None:
        return Coordinates(project.lat, project.lng)
    if project.address is None:
        raise NotFoundError("Address")
    address_parts = filter(None, [project.address, project.city, project.state])
    coordinates = geocode_address(", ".join(address_parts))
    current_project = db.session.get(Project, project.id, with_for_update={"key_share": True})
    # An import can correct the address during the call.
    if current_project and current_project.address == project.address:
        current_project.lat, current_project.lng = coordinates.lat, coordinates.lng
    commit()
    return coordinates


def get_project_route(user: User, project_id: UUID, origin: Coordinates) -> dict[str, Any]:
    """Return the body of GET /route. origin is neither stored nor logged."""
    project = get_accessible_project(user, project_id)
    base_url = get_settings().osrm_url
    if base_url is None:
        raise LocationServiceError("OSRM_URL is not set")
    destination = locate_project(project)
    release_connection()
    route = RoutingClient(base_url).find_route(origin, destination)
    if route is None:
        raise NotFoundError("Route")
    return {
        "project_id": project_id,
        "distance_m": route.distance_m,
        "duration_s": route.duration_s,
        "fetched_at": get_now(),
    }
