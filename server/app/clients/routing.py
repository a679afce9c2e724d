"""Client of OSRM's route service."""

from dataclasses import dataclass

from app.clients.location import Coordinates, LocationServiceError, fetch_json

NO_ROUTE_CODES = ("NoRoute", "NoSegment")
# By default OSRM snaps a point to the nearest road however far away it is, which gives a wrong
# route for a phone outside the server's map.
MAX_SNAP_DISTANCE_M = 5000


@dataclass(frozen=True)
class Route:
    distance_m: float
    duration_s: float


class RoutingClient:
    def __init__(self, base_url: str) -> None:
        self._base_url = base_url

    def find_route(self, origin: Coordinates, destination: Coordinates) -> Route | None:
        """Return the fastest driving route, or None if no road joins the two points."""
        # OSRM takes the longitude first.
        path = ";".join(f"{point.lng:.6f},{point.lat:.6f}" for point in (origin, destination))
        query = {"overview": "false", "radiuses": f"{MAX_SNAP_DISTANCE_M};{MAX_SNAP_DISTANCE_M}"}
        body = fetch_json(f"{self._base_url}/route/v1/driving/{path}", query)
        try:
            if body["code"] in NO_ROUTE_CODES:
                return None
            if body["code"] != "Ok":
                raise LocationServiceError(f"OSRM returned code={body['code']}")
            return Route(float(body["routes"][0]["distance"]), float(body["routes"][0]["duration"]))
        except (LookupError, TypeError, ValueError):
            raise LocationServiceError("OSRM returned a malformed response") from None
