"""Looks up the handler of a kind of write."""

from typing import Any

from flask import current_app

from app.agency_writes.handler import WriteHandler

Handlers = dict[str, WriteHandler[Any, Any]]


def get_handler(kind: str) -> WriteHandler[Any, Any]:
    """Return kind's entry of registry.WRITE_HANDLERS, which create_app has installed."""
    handlers: Handlers = current_app.extensions["write_handlers"]
    return handlers[kind]
