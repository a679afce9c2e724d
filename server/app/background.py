"""Runs the slow parts of a request in other threads."""

import logging
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor, wait
from threading import BoundedSemaphore
from typing import TypeVar

from flask import current_app, g
from gevent import get_hub
from gevent.util import wrap_errors

from app.logs import bind_request_id

logger = logging.getLogger(__name__)

# Bounds memory: decoding the largest accepted photo takes about 300 MB.
MAX_CPU_BOUND_OPERATIONS = 2

Result = TypeVar("Result")

cpu_semaphore = BoundedSemaphore(MAX_CPU_BOUND_OPERATIONS)


def run_cpu_bound(operation: Callable[[], Result]) -> Result:
    """Return operation's result from a native thread, so that other greenlets keep running.

    operation has no app context.
    """
    with cpu_semaphore:
        # gevent prints an exception that leaves its thread, so wrap_errors returns it instead.
        result: Result | Exception = get_hub().threadpool.apply(wrap_errors(Exception, operation))
    if isinstance(result, Exception):
        raise result
    return result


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
