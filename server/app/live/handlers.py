"""The Socket.IO endpoint. Its only event, `changed`, is emitted by commit() and has no payload."""

import logging
from typing import Any
from uuid import UUID

from flask import Flask, current_app, request
from flask_socketio import ConnectionRefusedError as SocketRefusedError
from flask_socketio import disconnect, join_room
from sqlalchemy import select

from app.auth.guard import find_user_by_access_token
from app.auth.tokens import decode_token
from app.config import get_settings
from app.extensions import db, socketio
from app.models.user import AuthSession
from app.sql import match_any
from app.transactions import get_user_room

logger = logging.getLogger(__name__)

MONITOR_KEY = "socket_session_monitor"

# The AuthSession of each socket that is connected to this process.
session_ids_by_socket_id: dict[str, UUID] = {}


def get_socket_id() -> str:
    socket_id: str = request.sid  # type: ignore[attr-defined]
    return socket_id


@socketio.on("connect")
def handle_connect(auth: Any = None) -> None:
    """Join the user's room. The database connection returns to the pool when this handler ends."""
    token = auth.get("token") if isinstance(auth, dict) else None
    if not isinstance(token, str) or not token.isascii():
        raise SocketRefusedError("unauthorized")
    claims = decode_token("access", token)
    user = find_user_by_access_token(token)
    if claims is None or user is None:
        raise SocketRefusedError("unauthorized")

    session_ids_by_socket_id[get_socket_id()] = claims.session_id
    join_room(get_user_room(user.id))
    if MONITOR_KEY not in current_app.extensions:
        app = current_app.app_context().app
        app.extensions[MONITOR_KEY] = socketio.start_background_task(monitor_sessions, app)


@socketio.on("disconnect")
def handle_disconnect(reason: str | None = None) -> None:
    session_ids_by_socket_id.pop(get_socket_id(), None)


def monitor_sessions(app: Flask) -> None:
    """Run for the life of the process, because any other process can revoke a session."""
    while True:
        with app.app_context():
            interval_seconds = get_settings().socket_session_check_seconds
            try:
                disconnect_revoked_sockets()
            except Exception:
                logger.exception("Socket session check failed")
        socketio.sleep(interval_seconds)


def disconnect_revoked_sockets() -> None:
    """Check all of this process's sockets with one query."""
    connected = dict(session_ids_by_socket_id)
    if not connected:
        return
    statement = select(AuthSession.id).where(match_any(AuthSession.id, connected.values()))
    valid_session_ids = set(db.session.scalars(statement))
    for socket_id, session_id in connected.items():
        if session_id not in valid_session_ids:
            session_ids_by_socket_id.pop(socket_id, None)
            disconnect(socket_id, namespace="/")
