"""The API's error type, and the handlers that give every failure the same body."""

import logging
import re
from typing import Any

from flask import Flask, Response, jsonify
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from werkzeug.exceptions import HTTPException

logger = logging.getLogger(__name__)

HTTP_ERROR_CODES = {
    400: "bad_request",
    401: "unauthorized",
    404: "not_found",
    405: "method_not_allowed",
    413: "payload_too_large",
    429: "rate_limited",
    500: "internal_error",
}
FIELD_CODE_PATTERN = re.compile(r"[a-z_]+")


class ApiError(Exception):
    """A refusal. code is stable; message is technical; fields maps a field name to a code."""

    def __init__(
        self, status: int, code: str, message: str, fields: dict[str, str] | None = None
    ) -> None:
        super().__init__(message)
        self.status = status
        self.code = code
        self.message = message
        self.fields = fields or {}


class NotFoundError(ApiError):
    """The resource does not exist or the user may not see it; the two are indistinguishable."""

    def __init__(self, resource_name: str) -> None:
        super().__init__(404, "not_found", f"{resource_name} was not found.")


class ValidationFailedError(ApiError):
    def __init__(self, fields: dict[str, str]) -> None:
        details = ", ".join(f"{name} ({code})" for name, code in fields.items())
        super().__init__(422, "validation_failed", f"Invalid fields: {details}.", fields)


def build_error_response(error: ApiError) -> Response:
    response = jsonify(error={"code": error.code, "message": error.message, "fields": error.fields})
    response.status_code = error.status
    return response


def get_field_code(messages: Any) -> str:
    """Return the first marshmallow message if it is a code, and "invalid" if it is prose."""
    first_message = messages[0] if isinstance(messages, list) else ""
    return first_message if FIELD_CODE_PATTERN.fullmatch(first_message) else "invalid"


def handle_http_exception(exception: HTTPException) -> Response:
    status = exception.code or 500
    messages_by_location = getattr(exception, "data", {}).get("messages")
    if status == 422 and messages_by_location:
        fields = {
            str(name): get_field_code(messages)
            for location_messages in messages_by_location.values()
            for name, messages in location_messages.items()
        }
        return build_error_response(ValidationFailedError(fields))

    code = HTTP_ERROR_CODES.get(status, "http_error")
    response = build_error_response(ApiError(status, code, exception.description or code))
    response.headers.extend(item for item in exception.get_headers() if item[0] != "Content-Type")
    return response


def handle_database_outage(error: Exception) -> Response:
    logger.error("Database operation failed", exc_info=error)
    return build_error_response(ApiError(503, "service_unavailable", "Database is unavailable."))


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(ApiError, build_error_response)
    app.register_error_handler(HTTPException, handle_http_exception)
    app.register_error_handler(OperationalError, handle_database_outage)
    app.register_error_handler(PoolTimeoutError, handle_database_outage)
