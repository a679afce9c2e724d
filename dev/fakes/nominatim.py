"""Nominatim's /search, over the addresses of the fake agencies' records."""

import re

from flask import Blueprint, abort, request
from flask.typing import ResponseReturnValue

from fakes.accela.addresses import get_coordinates
from fakes.accela.agencies import get_agency
from fakes.accela.envelope import Json
from fakes.accela.models import Record
from fakes.context import get_context

STRUCTURED_PARAMETERS = ("street", "city", "county", "state", "country", "postalcode")
DEFAULT_LIMIT = 10

blueprint = Blueprint("nominatim", __name__, url_prefix="/nominatim")


def _split_words(text: str) -> set[str]:
    return set(re.findall(r"\w+", text.lower()))


def _get_full_address(record: Record) -> str:
    agency = get_agency(record.agency_id)
    return f"{record.address}, {agency.city}, {agency.state}"


def _serialize_place(place_id: int, record: Record) -> Json:
    """Nominatim gives coordinates as strings."""
    latitude, longitude = get_coordinates(record)
    bounds = (latitude - 1e-4, latitude + 1e-4, longitude - 1e-4, longitude + 1e-4)
    return {
        "place_id": place_id,
        "licence": "Invented data",
        "osm_type": "way",
        "osm_id": place_id,
        "lat": str(latitude),
        "lon": str(longitude),
        "category": "building",
        "type": "house",
        "place_rank": 30,
        "importance": 0.1,
        "display_name": f"{_get_full_address(record)}, United States",
        "boundingbox": [f"{bound:.6f}" for bound in bounds],
    }


@blueprint.get("/search")
def search_places() -> ResponseReturnValue:
    context = get_context()
    if "nominatim" in context.unavailable_services:
        abort(503)
    # Nominatim's usage policy rejects the stock User-Agent of an HTTP library.
    if request.user_agent.string.startswith("python-") or not request.user_agent.string:
        abort(403, "The User-Agent must identify the application.")
    structured_query = " ".join(request.args.get(name, "") for name in STRUCTURED_PARAMETERS)
    query = request.args.get("q", "")
    if bool(query.strip()) == bool(structured_query.strip()):
        message = "Give either q or the structured parameters."
        return {"error": {"code": 400, "message": message}}, 400
    query_words = _split_words(query or structured_query)
    with context.lock:
        records_by_address = {
            _get_full_address(record): record
            for record in context.state.records.values()
            if record.address and _split_words(_get_full_address(record)) <= query_words
        }
    records = list(records_by_address.values())[: request.args.get("limit", DEFAULT_LIMIT, int)]
    return [_serialize_place(index, record) for index, record in enumerate(records, start=1)]
