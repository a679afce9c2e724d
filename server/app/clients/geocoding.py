"""Client of Nominatim's search API."""

from app.clients.location import Coordinates, LocationServiceError, fetch_json

# Ranks up to 25 are areas, such as a city, whose center is not the site. 30 is a house.
MIN_PLACE_RANK = 26


class GeocodingClient:
    def __init__(self, base_url: str) -> None:
        self._base_url = base_url

    def find_coordinates(self, address: str) -> Coordinates | None:
        """Return the best match, or None if there is none as precise as a street."""
        query = {"q": address, "format": "jsonv2", "limit": 1}
        places = fetch_json(f"{self._base_url}/search", query)
        if not isinstance(places, list):
            raise LocationServiceError("Nominatim returned no list of places")
        try:
            if not places or int(places[0]["place_rank"]) < MIN_PLACE_RANK:
                return None
            return Coordinates(float(places[0]["lat"]), float(places[0]["lon"]))
        except (KeyError, TypeError, ValueError):
            raise LocationServiceError("Nominatim returned a malformed place") from None
