"""What the geocoding and routing clients share."""

from dataclasses import dataclass
from typing import Any

import requests

TIMEOUT_SECONDS = 4
# Nominatim's usage policy requires a User-Agent that identifies the application.
HEADERS = {"User-Agent": "Greentag/1"}


class LocationServiceError(Exception):
    """The service gave no usable answer. The message holds no address or coordinates."""


@dataclass(frozen=True)
class Coordinates:
    lat: float
    lng: float


def fetch_json(url: str, query: dict[str, Any]) -> Any:
    """Return the JSON body whatever the status, since OSRM reports "no route" with HTTP 400."""
    try:
        return requests.get(url, query, headers=HEADERS, timeout=TIMEOUT_SECONDS).json()
    except requests.RequestException as error:
        # The original exception quotes the URL, which holds the user's location.
        raise LocationServiceError(f"Request failed with {type(error).__name__}") from None
