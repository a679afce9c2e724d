"""OSRM's route service. A route is the great-circle distance with a fixed detour."""

from math import asin, cos, radians, sin, sqrt

from flask import Blueprint, abort
from flask.typing import ResponseReturnValue

from fakes.context import get_context

EARTH_RADIUS_M = 6_371_000
DETOUR_FACTOR = 1.3
SPEED_M_PER_S = 12
MAX_ROUTE_M = 6_000_000

blueprint = Blueprint("osrm", __name__, url_prefix="/osrm")

Point = tuple[float, float]  # Longitude first, as OSRM orders it.


def _parse_point(text: str) -> Point:
    longitude, latitude = map(float, text.split(","))
    if abs(longitude) > 180 or abs(latitude) > 90:
        raise ValueError(f"Coordinate {text} is out of range.")
    return longitude, latitude


def _compute_distance_m(origin: Point, destination: Point) -> float:
    origin_lng, origin_lat, destination_lng, destination_lat = map(radians, origin + destination)
    haversine = (
        sin((destination_lat - origin_lat) / 2) ** 2
        + cos(origin_lat) * cos(destination_lat) * sin((destination_lng - origin_lng) / 2) ** 2
    )
    return 2 * EARTH_RADIUS_M * asin(sqrt(haversine))


@blueprint.get("/route/v1/<_profile>/<coordinates>")
def get_route(_profile: str, coordinates: str) -> ResponseReturnValue:
    if "osrm" in get_context().unavailable_services:
        abort(503)
    try:
        origin, destination = map(_parse_point, coordinates.removesuffix(".json").split(";"))
    except ValueError:
        return {"code": "InvalidValue", "message": "Invalid coordinate value."}, 400
    distance_m = round(_compute_distance_m(origin, destination) * DETOUR_FACTOR, 1)
    if distance_m > MAX_ROUTE_M:
        return {"code": "NoRoute", "message": "Impossible route between points"}, 400
    duration_s = round(distance_m / SPEED_M_PER_S, 1)
    totals = {"distance": distance_m, "duration": duration_s, "weight": duration_s}
    leg = totals | {"steps": [], "summary": ""}
    return {
        "code": "Ok",
        "routes": [totals | {"weight_name": "routability", "legs": [leg]}],
        "waypoints": [
            {"location": point, "name": "", "distance": 0, "hint": ""}
            for point in (origin, destination)
        ],
    }
