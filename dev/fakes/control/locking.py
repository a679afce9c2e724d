"""Blueprints whose requests may read and change the state."""

from flask import Blueprint, request

from fakes.context import get_context


def create_locking_blueprint(name: str, url_prefix: str) -> Blueprint:
    """Return a blueprint that holds the state lock in each request, and saves after a write."""
    blueprint = Blueprint(name, __name__, url_prefix=url_prefix)

    @blueprint.before_request
    def acquire_lock() -> None:
        get_context().lock.acquire()

    @blueprint.teardown_request
    def release_lock(_error: BaseException | None) -> None:
        try:
            if request.method != "GET":
                get_context().save_snapshot()
        finally:
            get_context().lock.release()

    return blueprint
