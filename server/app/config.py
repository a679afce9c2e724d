"""Settings, read from environment variables of the same name in upper case."""

from pathlib import Path
from typing import Annotated, Any, Literal

from cryptography.fernet import Fernet
from flask import current_app
from limits import parse_many
from pydantic import (
    AfterValidator,
    BeforeValidator,
    Field,
    NonNegativeInt,
    PositiveFloat,
    PositiveInt,
    SecretStr,
    ValidationError,
    field_validator,
)
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

MIN_SECRET_LENGTH = 32
MIN_SECRET_DISTINCT_CHARACTERS = 10


class ConfigurationError(Exception):
    """A setting is missing or invalid. On SystemExit, gunicorn would restart the worker forever."""


def split_commas(value: Any) -> Any:
    if isinstance(value, str):
        return [part.strip() for part in value.split(",") if part.strip()]
    return value


def validate_rate_limit(value: str) -> str:
    """Flask-Limiter only logs a limit that it cannot parse, and then applies none."""
    parse_many(value)
    return value


BaseUrl = Annotated[
    str, Field(pattern=r"^https?://\S+$"), AfterValidator(lambda url: url.rstrip("/"))
]
RateLimit = Annotated[str, AfterValidator(validate_rate_limit)]
CommaList = Annotated[list[str], NoDecode, BeforeValidator(split_commas)]


class Settings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = Field(pattern=r"^postgres(ql)?://", repr=False)
    database_pool_size: PositiveInt = 10
    redis_url: str = Field(pattern=r"^rediss?://", repr=False)
    redis_key_prefix: str = "greentag"
    log_level: Literal["DEBUG", "INFO", "WARNING", "ERROR"] = "INFO"

    secret_key: SecretStr
    # Fernet keys for agency tokens. The first encrypts; all decrypt.
    agency_token_keys: CommaList = Field(min_length=1, repr=False)

    public_url: BaseUrl
    # URLs, or whole schemes such as "exp://", that an agency sign-in may return to.
    app_return_urls: CommaList = ["greentag://"]
    cors_origins: CommaList = []
    trusted_proxy_count: NonNegativeInt = 0

    user_rate_limit: RateLimit = "600 per minute"
    refresh_rate_limit: RateLimit = "20 per minute"
    sign_in_ip_rate_limit: RateLimit = "60 per hour"
    sign_in_codes_per_hour: PositiveInt = 5

    accela_auth_url: BaseUrl
    accela_api_url: BaseUrl
    accela_client_id: str
    accela_client_secret: SecretStr
    accela_timeout_seconds: PositiveFloat = 10
    # Accela can commit a write for up to 225 seconds after the call has timed out.
    agency_write_resend_seconds: PositiveFloat = 240
    # How long a request waits for the agency. The phone gives up after 15 seconds.
    agency_write_wait_seconds: PositiveFloat = 9
    agency_write_resume_interval_seconds: PositiveFloat = 10

    # Seconds between reads of a record's inspections, by how active the record is.
    poll_inspection_day_seconds: PositiveFloat = 60
    poll_open_seconds: PositiveFloat = 300
    poll_idle_seconds: PositiveFloat = 3600
    poll_finished_seconds: PositiveFloat = 86400
    # Seconds between reads of a link's record list, a record's holds, and its types and relations.
    poll_link_seconds: PositiveFloat = 900
    poll_holds_seconds: PositiveFloat = 14400
    poll_details_seconds: PositiveFloat = 86400
    # Seconds until a read that failed, or whose worker died, is repeated.
    poll_retry_seconds: PositiveFloat = 60
    # Keep it below the workers' concurrency, so that a slow agency cannot occupy them all.
    poll_concurrency_per_agency: PositiveInt = 2

    mail_server: str
    mail_port: PositiveInt = 587
    mail_use_tls: bool = True
    mail_username: str | None = None
    mail_password: SecretStr | None = None
    mail_default_sender: str

    attachments_directory: Path
    # How long a socket can outlive its revoked session.
    socket_session_check_seconds: PositiveFloat = 10

    nominatim_url: BaseUrl | None = None
    osrm_url: BaseUrl | None = None

    @field_validator("secret_key")
    @classmethod
    def validate_secret_strength(cls, secret: SecretStr) -> SecretStr:
        value = secret.get_secret_value()
        if len(value) < MIN_SECRET_LENGTH or len(set(value)) < MIN_SECRET_DISTINCT_CHARACTERS:
            raise ValueError(
                f"must be at least {MIN_SECRET_LENGTH} random characters (openssl rand -hex 32)"
            )
        return secret

    @field_validator("agency_token_keys")
    @classmethod
    def validate_fernet_keys(cls, keys: list[str]) -> list[str]:
        for key in keys:
            Fernet(key)
            if len(set(key)) < MIN_SECRET_DISTINCT_CHARACTERS:
                raise ValueError("each key must be random (openssl rand -base64 32)")
        return keys


def load_settings(overrides: dict[str, Any]) -> Settings:
    """Return the settings from the environment, with overrides taking precedence."""
    try:
        return Settings(**overrides)
    except ValidationError as error:
        messages = [f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
        raise ConfigurationError("Invalid configuration. " + "; ".join(messages)) from None


def get_settings() -> Settings:
    settings: Settings = current_app.extensions["settings"]
    return settings
