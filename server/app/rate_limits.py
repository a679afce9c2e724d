"""Request rate limits, counted in Redis, or in the process's memory while Redis is down."""

from flask_limiter import Limiter
from flask_limiter.util import get_remote_address
from flask_login import current_user

from app.config import get_settings


def get_client_key() -> str:
    return str(current_user.id) if current_user.is_authenticated else get_remote_address()


limiter = Limiter(
    get_client_key,
    application_limits=[lambda: get_settings().user_rate_limit],
    in_memory_fallback_enabled=True,
)
