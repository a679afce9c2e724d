"""Accela's response envelope, paging and omitted values."""

from datetime import date, datetime, time
from typing import Any

from flask import request

from fakes.accela.errors import AccelaError

Json = dict[str, Any]

DEFAULT_PAGE_SIZE = 25
MAX_PAGE_SIZE = 1000


def omit_empty(values: Json) -> Json:
    """Accela leaves out null values and empty lists."""
    return {key: value for key, value in values.items() if value is not None and value != []}


def create_enumeration(value: str | None) -> Json | None:
    return None if value is None else {"value": value, "text": value}


def format_timestamp(value: date | None) -> str | None:
    if value is None:
        return None
    timestamp = value if isinstance(value, datetime) else datetime.combine(value, time())
    return timestamp.strftime("%Y-%m-%d %H:%M:%S")


def wrap_result(result: Any) -> Json:
    field_names = request.args.get("fields", "").split(",")
    if isinstance(result, list) and any(field_names):
        result = [{key: item[key] for key in field_names if key in item} for item in result]
    return omit_empty({"status": 200, "result": result})


def select_page(items: list[Any]) -> tuple[list[Any], Json]:
    """Return the items within the request's offset and limit, and the `page` member."""
    offset = request.args.get("offset", 0, type=int)
    limit = request.args.get("limit", DEFAULT_PAGE_SIZE, type=int)
    if offset < 0 or not 1 <= limit <= MAX_PAGE_SIZE:
        raise AccelaError(400, "bad_request", f"limit must be between 1 and {MAX_PAGE_SIZE}.")
    page = {"offset": offset, "limit": limit, "hasmore": offset + limit < len(items)}
    return items[offset : offset + limit], {"page": page}
