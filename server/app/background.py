"""Bounds how long a request waits for a call to an outside service."""

import logging
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor, wait
from typing import TypeVar

from flask import current_app, g

from app.logs import bind_request_id

logger = logging.getLogger(__name__)

Result = TypeVar("Result")


def run_with_timeout(operation: Callable[[], Result], timeout_seconds: float) -> Result | None:
    """Return operation's result, or None if it fails or is still running after timeout_seconds.

    It runs to its end in a thread with its own database session, so pass it ids and not rows.
    """
    app_context, request_id = current_app.app_context(), g.get("request_id")

    def run_operation() -> Result | None:
        with app_context:
            bind_request_id(request_id)
            try:
                return operation()
            except Exception:
                logger.exception("Background operation failed")
                return None

    executor = ThreadPoolExecutor(max_workers=1)
    future = executor.submit(run_operation)
    executor.shutdown(wait=False)
    return future.result() if wait([future], timeout_seconds).done else None
