"""Fixtures: the application on its own PostgreSQL database, which the migrations build."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import uuid4

import flask_migrate
import psycopg
import pytest
from flask.testing import FlaskClient
from sqlalchemy import make_url, text

from app.extensions import db, mail, socketio
from app.factory import create_app
from tests.factories import create_access_token, create_user
from tests.settings import DATABASE_SERVER_URL, NOW, TEST_SETTINGS

pytest_plugins = ["tests.accela_fake", "tests.full_account", "tests.message_fixtures"]


@dataclass
class FakeClock:
    now: datetime = NOW

    def __call__(self):
        return self.now

    def advance(self, **duration):
        self.now += timedelta(**duration)


class TaskQueue:
    """Holds enqueued Celery tasks until a test runs them."""

    def __init__(self, celery):
        self.celery = celery
        self.calls = []

    def append_call(self, name, args=None, kwargs=None, **options):
        self.calls.append((name, args or (), kwargs or {}))

    def run_all(self):
        while self.calls:
            name, args, kwargs = self.calls.pop(0)
            self.celery.tasks[name](*args, **kwargs)
        db.session.rollback()


class ApiClient(FlaskClient):
    """Gives each request its own app context and session, as in production."""

    user_id = None

    def open(self, *args, **kwargs):
        if self.user_id:
            # A new token for each request, so that tests can advance the clock.
            access_token = create_access_token(self.user_id)
            self.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {access_token}"
        with self.application.app_context():
            response = super().open(*args, **kwargs)
        db.session.expire_all()
        return response


@pytest.fixture(scope="session")
def database_url():
    server_url = make_url(DATABASE_SERVER_URL)
    database_name = f"greentag_test_{uuid4().hex[:12]}"
    admin_url = server_url.set(database="postgres").render_as_string(hide_password=False)
    with psycopg.connect(admin_url, autocommit=True) as connection:
        connection.execute(f"CREATE DATABASE {database_name}")
        connection.execute(f"ALTER DATABASE {database_name} SET synchronous_commit = off")
        yield server_url.set(database=database_name).render_as_string(hide_password=False)
        connection.execute(f"DROP DATABASE {database_name} WITH (FORCE)")


@pytest.fixture(scope="session")
def shared_app(database_url, tmp_path_factory):
    overrides = {
        "database_url": database_url,
        "redis_key_prefix": f"greentag-test-{uuid4().hex[:12]}",
        "attachments_directory": tmp_path_factory.mktemp("attachments"),
    }
    app = create_app(TEST_SETTINGS | overrides, FakeClock())
    app.test_client_class = ApiClient
    app.extensions["mail"].suppress = True
    app.extensions["celery"].loader.import_default_modules()
    with app.app_context():
        flask_migrate.upgrade()
    return app


@pytest.fixture
def app(shared_app, task_queue, socket_events):
    """The application with an app context pushed, an empty database and the clock at NOW."""
    shared_app.extensions["clock"].now = NOW
    with shared_app.app_context():
        yield shared_app
        db.session.rollback()
        tables = reversed(db.metadata.sorted_tables)
        db.session.execute(text("; ".join(f"DELETE FROM {table.name}" for table in tables)))
        db.session.commit()


@pytest.fixture
def clock(app):
    return app.extensions["clock"]


@pytest.fixture
def task_queue(shared_app, monkeypatch):
    celery = shared_app.extensions["celery"]
    queue = TaskQueue(celery)
    monkeypatch.setattr(celery, "send_task", queue.append_call)
    return queue


@pytest.fixture
def socket_events(monkeypatch):
    """The (event, rooms) pairs that were emitted."""
    events = []
    monkeypatch.setattr(socketio, "emit", lambda event, to: events.append((event, to)))
    return events


@pytest.fixture
def sent_mails(app):
    with mail.record_messages() as messages:
        yield messages


@pytest.fixture
def override_settings(app, monkeypatch):
    def apply_overrides(**values):
        settings = app.extensions["settings"].model_copy(update=values)
        monkeypatch.setitem(app.extensions, "settings", settings)

    return apply_overrides


@pytest.fixture
def create_client(app):
    """Returns a function that creates an HTTP client for a user, or an anonymous one."""

    def create_user_client(user=None):
        client = app.test_client()
        client.user_id = user and user.id
        return client

    return create_user_client


@pytest.fixture
def user(app):
    return create_user()


@pytest.fixture
def client(create_client, user):
    return create_client(user)
