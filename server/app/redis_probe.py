"""Tells whether Redis answers, so that requests do not wait for one that has stopped replying."""

import logging
import time
from functools import cache

from redis import Redis, RedisError

from app.config import get_settings

logger = logging.getLogger(__name__)

PING_TIMEOUT_SECONDS = 1
RETRY_INTERVAL_SECONDS = 3


class RedisProbe:
    def __init__(self, url: str) -> None:
        self._client = Redis.from_url(
            url, socket_connect_timeout=PING_TIMEOUT_SECONDS, socket_timeout=PING_TIMEOUT_SECONDS
        )
        self._retry_at = 0.0

    def check_availability(self) -> bool:
        """Ping Redis, unless a ping has failed within the last RETRY_INTERVAL_SECONDS."""
        if time.monotonic() < self._retry_at:
            return False
        try:
            self._client.ping()
        except RedisError as error:
            logger.warning("Redis is unavailable: %s", error)
            self._retry_at = time.monotonic() + RETRY_INTERVAL_SECONDS
            return False
        return True


@cache
def get_probe(url: str) -> RedisProbe:
    return RedisProbe(url)


def is_redis_available() -> bool:
    return get_probe(get_settings().redis_url).check_availability()
