"""The application factory."""

from pathlib import Path
from typing import Any

from flask import Flask, Response
from flask_cors import CORS
from sqlalchemy import make_url
from werkzeug.middleware.proxy_fix import ProxyFix

from app.api import MAX_BODY_BYTES, Api
from app.auth.guard import init_authentication
from app.celery_app import init_celery
from app.clock import Clock, get_system_time
from app.config import Settings, load_settings
from app.errors import register_error_handlers
from app.extensions import compress, db, mail, migrate, socketio
from app.locks import LOCK_BIND_KEY
from app.logs import init_logging
from app.rate_limits import add_retry_after_header, identify_client, limiter
from app.registry import BLUEPRINTS, COMMAND_GROUPS, WRITE_HANDLERS

REDIS_TIMEOUT_SECONDS = 1
MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"


def create_app(overrides: dict[str, Any] | None = None, clock: Clock = get_system_time) -> Flask:
    """Return the application. overrides maps Settings field names to values."""
    settings = load_settings(overrides or {})
    app = Flask("app", static_folder=None)
    app.extensions["settings"] = settings
    app.extensions["clock"] = clock
    app.extensions["write_handlers"] = WRITE_HANDLERS
    app.config["MAX_CONTENT_LENGTH"] = MAX_BODY_BYTES

    init_logging(app, settings.log_level)
    init_database(app, settings)
    init_rate_limits(app, settings)
    init_authentication(app)
    init_mail(app, settings)
    init_celery(app, settings)
    init_api(app)
    init_socketio(app, settings)
    init_http_layer(app, settings)
    for command_group in COMMAND_GROUPS:
        app.cli.add_command(command_group)
    return app


def init_database(app: Flask, settings: Settings) -> None:
    url = make_url(settings.database_url).set(drivername="postgresql+psycopg")
    engine_options = {
        "pool_size": settings.database_pool_size,
        "max_overflow": settings.database_pool_size,
        "pool_pre_ping": True,
        # Parameters hold tokens and message bodies, which must stay out of logged exceptions.
        "hide_parameters": True,
        "connect_args": {
            "connect_timeout": 5,
            "options": "-c timezone=UTC -c lock_timeout=30s -c jit=off",
        },
    }
    app.config.update(
        SQLALCHEMY_DATABASE_URI=url,
        SQLALCHEMY_ENGINE_OPTIONS=engine_options,
        # A separate pool, so that lock holders cannot starve their own sessions of connections.
        SQLALCHEMY_BINDS={LOCK_BIND_KEY: {"url": url, **engine_options}},
    )
    db.init_app(app)
    migrate.init_app(app, db, directory=str(MIGRATIONS_DIRECTORY))


def init_rate_limits(app: Flask, settings: Settings) -> None:
    app.config.update(
        RATELIMIT_STORAGE_URI=settings.redis_url,
        RATELIMIT_STORAGE_OPTIONS={
            "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
            "socket_timeout": REDIS_TIMEOUT_SECONDS,
        },
        RATELIMIT_KEY_PREFIX=settings.redis_key_prefix,
    )
    app.before_request(identify_client)
    limiter.init_app(app)
    app.after_request(add_retry_after_header)


def init_mail(app: Flask, settings: Settings) -> None:
    app.config.update(
        MAIL_SERVER=settings.mail_server,
        MAIL_PORT=settings.mail_port,
        MAIL_USE_TLS=settings.mail_use_tls,
        MAIL_USERNAME=settings.mail_username,
        MAIL_PASSWORD=settings.mail_password and settings.mail_password.get_secret_value(),
        MAIL_DEFAULT_SENDER=settings.mail_default_sender,
        MAIL_DEBUG=False,
    )
    mail.init_app(app)


def init_api(app: Flask) -> None:
    app.config.update(API_TITLE="Greentag", API_VERSION="1", OPENAPI_VERSION="3.1.0")
    api = Api(app, spec_kwargs={"security": [{"bearer": []}]})
    api.spec.components.security_scheme("bearer", {"type": "http", "scheme": "bearer"})
    for blueprint in BLUEPRINTS:
        api.register_blueprint(blueprint)
    # Registered last, to replace flask-smorest's own error body.
    register_error_handlers(app)


def init_socketio(app: Flask, settings: Settings) -> None:
    socketio.init_app(
        app,
        message_queue=settings.redis_url,
        channel=f"{settings.redis_key_prefix}:socketio",
        transports=["websocket"],
        max_http_buffer_size=MAX_BODY_BYTES,
        # Sockets authenticate with a token, never a cookie, so the origin grants nothing.
        cors_allowed_origins="*",
        manage_session=False,
    )


def init_http_layer(app: Flask, settings: Settings) -> None:
    app.config.update(COMPRESS_ALGORITHM=["gzip"], COMPRESS_LEVEL=4)
    compress.init_app(app)
    app.after_request(add_security_headers)
    if settings.cors_origins:
        CORS(app, origins=settings.cors_origins, expose_headers=["Retry-After"], max_age=3600)
    if proxy_count := settings.trusted_proxy_count:
        proxy_fix = ProxyFix(app.wsgi_app, x_for=proxy_count, x_proto=proxy_count)
        app.wsgi_app = proxy_fix  # type: ignore[method-assign]


def add_security_headers(response: Response) -> Response:
    response.headers.setdefault("Cache-Control", "no-store")
    response.headers["X-Content-Type-Options"] = "nosniff"
    return response
