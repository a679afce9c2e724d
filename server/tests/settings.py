"""Settings and the start time that all tests share."""

import os
from datetime import UTC, datetime

from cryptography.fernet import Fernet

# Tuesday, 09:00 in Los Angeles.
NOW = datetime(2027, 1, 12, 17, 0, tzinfo=UTC)

# Tests create their own databases on this server.
DATABASE_SERVER_URL = os.environ.get("DATABASE_URL", "postgresql://localhost/greentag_dev")

# The HTTP ports are the discard port: tests mock these services or start a fake.
TEST_SETTINGS = {
    "redis_url": os.environ.get("REDIS_URL", "redis://localhost:6379/0"),
    "secret_key": "test-only-0123456789abcdefghijklmnopqrstuvwxyz",
    "agency_token_keys": [Fernet.generate_key().decode()],
    "public_url": "http://localhost",
    "accela_auth_url": "http://127.0.0.1:9/auth",
    "accela_api_url": "http://127.0.0.1:9/api",
    "accela_client_id": "test-client",
    "accela_client_secret": "test-client-secret",
    "mail_server": "127.0.0.1",
    "mail_port": 9,
    "mail_default_sender": "Greentag <no-reply@greentag.example>",
    "nominatim_url": "http://127.0.0.1:9/nominatim",
    "osrm_url": "http://127.0.0.1:9/osrm",
    "user_rate_limit": "100000 per minute",
    "sign_in_ip_rate_limit": "100000 per minute",
}
