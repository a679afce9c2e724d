"""JSON logs that carry a request id. Query strings, headers and bodies are never logged."""

import logging
import re
import time
from logging.config import dictConfig
from uuid import uuid4

import psycopg
from flask import Flask, Response, g, has_app_context, request
from sqlalchemy import Engine, ExceptionContext, event

logger = logging.getLogger(__name__)

REQUEST_ID_HEADER = "X-Request-Id"
REQUEST_ID_PATTERN = re.compile(r"[\w-]{8,64}", re.ASCII)
# At DEBUG these libraries log URLs with their query strings, tokens or task arguments.
VERBOSE_LOGGERS = ["authlib", "celery", "kombu", "PIL", "urllib3", "werkzeug"]
# Unless these have a level, their libraries add a handler that writes plain text.
SOCKET_LOGGERS = ["engineio.server", "socketio.server"]


class RequestIdFilter(logging.Filter):
    def filter(self, record: logging.LogRecord) -> bool:
        record.request_id = g.get("request_id") if has_app_context() else None
        return True


@event.listens_for(Engine, "handle_error")
def remove_error_details(context: ExceptionContext) -> None:
    """Keep only the primary message of a PostgreSQL error: its DETAIL quotes row values."""
    error = context.original_exception
    if isinstance(error, psycopg.Error) and error.diag.message_primary:
        error.args = (error.diag.message_primary,)
        if context.sqlalchemy_exception:
            context.sqlalchemy_exception.args = error.args


def bind_request_id(request_id: str | None) -> None:
    """Tag this app context's log records with request_id, or with a new id if it is unusable."""
    is_usable = request_id and REQUEST_ID_PATTERN.fullmatch(request_id)
    g.request_id = request_id if is_usable else uuid4().hex


def start_request() -> None:
    bind_request_id(request.headers.get(REQUEST_ID_HEADER))
    g.request_start_time = time.perf_counter()


def log_response(response: Response) -> Response:
    response.headers[REQUEST_ID_HEADER] = g.request_id
    logger.info(
        "Request handled",
        extra={
            "method": request.method,
            "route": request.url_rule.rule if request.url_rule else None,
            "status": response.status_code,
            "duration_ms": round((time.perf_counter() - g.request_start_time) * 1000, 1),
        },
    )
    return response


def init_logging(app: Flask, log_level: str) -> None:
    dictConfig(
        {
            "version": 1,
            "disable_existing_loggers": False,
            "filters": {"request_id": {"()": RequestIdFilter}},
            "formatters": {
                "json": {
                    "()": "pythonjsonlogger.json.JsonFormatter",
                    "fmt": "%(levelname)s %(name)s %(message)s",
                    "timestamp": True,
                }
            },
            "handlers": {
                "stderr": {
                    "class": "logging.StreamHandler",
                    "formatter": "json",
                    "filters": ["request_id"],
                }
            },
            "loggers": {name: {"level": "WARNING"} for name in VERBOSE_LOGGERS + SOCKET_LOGGERS},
            "root": {"level": log_level, "handlers": ["stderr"]},
        }
    )
    app.before_request(start_request)
    app.after_request(log_response)
