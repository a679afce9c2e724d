"""Request rate limits, counted in Redis, or in the process's memory while Redis is down."""

import time

from flask import Response, g
from flask_limiter import Limiter
from flask_limiter.util import get_remote_address
from flask_login import current_user

from app.config import get_settings


def identify_client() -> None:
    """Run before the limiter, which would take a database error for an outage of Redis."""
    g.client_key = str(current_user.id) if current_user.is_authenticated else get_remote_address()


def get_client_key() -> str:
    client_key: str = g.client_key
    return client_key


limiter = Limiter(
    get_client_key,
    application_limits=[lambda: get_settings().user_rate_limit],
    in_memory_fallback_enabled=True,
    # Only the first request that meets an outage falls back; those already waiting would fail.
    swallow_errors=True,
)


def add_retry_after_header(response: Response) -> Response:
    """Flask-Limiter's own headers would cost a Redis call on every response, not only on a 429."""
    limit = limiter.current_limit if response.status_code == 429 else None
    if limit and limit.breached:
        # The limiter's windows follow the system time, not the application's clock.
        response.headers["Retry-After"] = str(max(1, limit.reset_at - int(time.time())))
    return response
