"""An application for `flask --app openapi_app openapi print`, which needs no running service."""

from cryptography.fernet import Fernet

from app.factory import create_app

UNUSED_URL = "http://localhost"
UNUSED_KEY = Fernet.generate_key().decode()

app = create_app(
    {
        "database_url": "postgresql://localhost/unused",
        "redis_url": "redis://localhost",
        "secret_key": UNUSED_KEY,
        "agency_token_keys": [UNUSED_KEY],
        "public_url": UNUSED_URL,
        "accela_auth_url": UNUSED_URL,
        "accela_api_url": UNUSED_URL,
        "accela_client_id": "unused",
        "accela_client_secret": "unused",
        "mail_server": "localhost",
        "mail_default_sender": "unused@localhost",
        "attachments_directory": "unused",
    }
)
