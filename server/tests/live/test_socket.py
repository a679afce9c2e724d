"""The socket under gunicorn, with events that this process emits through Redis."""

import pytest
import socketio
from sqlalchemy import delete, text

from app.auth.tokens import decode_token
from app.clock import get_system_time
from app.extensions import db
from app.models.user import AuthSession
from tests.factories import create_access_token, create_user
from tests.message_factories import post_message
from tests.processes import build_environment, run_gunicorn

TIMEOUT_SECONDS = 60
APPLICATION_NAME = "socket-test-server"


@pytest.fixture
def socket_events():
    """Overrides the fixture that intercepts emits."""


@pytest.fixture(scope="module")
def server_url(shared_app):
    environment = build_environment(
        shared_app, socket_session_check_seconds=0.2, pgappname=APPLICATION_NAME
    )
    with run_gunicorn(environment) as url:
        yield url


@pytest.fixture
def connect_socket(server_url, clock):
    """Returns a function that connects a client, whose received events are in a queue."""
    clock.now = get_system_time()
    clients = []

    def connect_client(auth):
        client = SocketClient()
        clients.append(client)
        client.connect(server_url, auth=auth, transports="websocket", wait_timeout=TIMEOUT_SECONDS)
        return client

    yield connect_client
    for client in clients:
        client.disconnect()


class SocketClient(socketio.Client):
    def __init__(self):
        super().__init__(reconnection=False, request_timeout=TIMEOUT_SECONDS, handle_sigint=False)
        self.events = self.eio.create_queue()
        self.on("changed", lambda *payload: self.events.put(("changed", *payload)))
        self.on("disconnect", lambda reason: self.events.put(("disconnect", reason)))

    def receive_event(self):
        return self.events.get(timeout=TIMEOUT_SECONDS)


def test_message_reaches_only_the_participants_live(
    connect_socket, client, other_user, contractor_thread
):
    unrelated_socket = connect_socket({"token": create_access_token(create_user().id)})
    participant_socket = connect_socket({"token": create_access_token(other_user.id)})

    post_message(client, contractor_thread)

    assert participant_socket.receive_event() == ("changed",)
    assert unrelated_socket.events.empty()


@pytest.mark.parametrize("auth", [None, "token", {"token": 7}, {"token": "invalid"}])
def test_connection_without_a_valid_token_is_refused(connect_socket, auth):
    with pytest.raises(socketio.exceptions.ConnectionError, match="namespaces failed"):
        connect_socket(auth)


def test_revoked_session_is_disconnected_and_the_other_stays(
    connect_socket, client, other_user, contractor_thread
):
    revoked_token = create_access_token(other_user.id)
    revoked_socket = connect_socket({"token": revoked_token})
    other_socket = connect_socket({"token": create_access_token(other_user.id)})

    session_id = decode_token("access", revoked_token).session_id
    db.session.execute(delete(AuthSession).filter_by(id=session_id))
    db.session.commit()

    assert revoked_socket.receive_event() == ("disconnect", "server disconnect")
    post_message(client, contractor_thread)
    assert other_socket.receive_event() == ("changed",)


def test_idle_sockets_hold_no_database_connection(connect_socket, user):
    for _ in range(8):
        connect_socket({"token": create_access_token(user.id)})

    statement = text(
        "SELECT count(*) FROM pg_stat_activity"
        " WHERE datname = current_database() AND application_name = :name"
    )

    # The pool has grown by at most one connect handler and the session monitor at a time.
    assert 1 <= db.session.scalar(statement, {"name": APPLICATION_NAME}) <= 2
