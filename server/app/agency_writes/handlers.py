"""The handler of each kind of write."""

from pkgutil import resolve_name
from typing import Any

from app.agency_writes.handler import WriteHandler

# Import paths rather than imports, because the features import the engine.
HANDLER_PATHS = {
    "request": "app.inspections.request_handler:RequestHandler",
    "reschedule": "app.inspections.change_handlers:RescheduleHandler",
    "cancel": "app.inspections.change_handlers:CancelHandler",
    "comment": "app.messages.agency_delivery:CommentHandler",
    "photo": "app.messages.agency_delivery:PhotoHandler",
}


def get_handler(kind: str) -> WriteHandler[Any, Any]:
    handler: WriteHandler[Any, Any] = resolve_name(HANDLER_PATHS[kind])()
    return handler
