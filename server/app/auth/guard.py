"""Requires an access token on every route that is not marked with allow_anonymous."""

from collections.abc import Callable
from typing import Any, TypeVar

from flask import Flask, Request, current_app, request
from flask_login import current_user
from sqlalchemy import bindparam, select

from app.api import Blueprint
from app.auth.tokens import decode_token
from app.errors import ApiError
from app.extensions import db, login_manager
from app.models.user import AuthSession, User

View = TypeVar("View", bound=Callable[..., Any])

SELECT_SESSION_USER = (
    select(User).join(AuthSession).where(AuthSession.id == bindparam("session_id"))
)


def allow_anonymous(view: View) -> View:
    """Exempt view from the token check, and mark it as public in the OpenAPI file."""
    view.__dict__["is_public"] = True
    public_view: View = Blueprint.doc(security=[])(view)
    return public_view


def find_user_by_access_token(access_token: str) -> User | None:
    """Return the token's user, or None if the token is invalid or its session is revoked."""
    claims = decode_token("access", access_token)
    if claims is None:
        return None
    return db.session.scalar(SELECT_SESSION_USER, {"session_id": claims.session_id})


def load_request_user(incoming_request: Request) -> User | None:
    authorization = incoming_request.authorization
    if authorization is None or authorization.type != "bearer" or not authorization.token:
        return None
    return find_user_by_access_token(authorization.token)


def require_user() -> None:
    # Routing errors have no endpoint, and CORS preflight requests carry no credentials.
    if request.endpoint is None or request.method == "OPTIONS":
        return
    is_public = getattr(current_app.view_functions[request.endpoint], "is_public", False)
    if not is_public and not current_user.is_authenticated:
        raise ApiError(401, "unauthorized", "Access token is missing, expired or revoked.")


def get_current_user() -> User:
    return db.session.get_one(User, current_user.id)


def init_authentication(app: Flask) -> None:
    login_manager.session_protection = None
    login_manager.request_loader(load_request_user)
    login_manager.init_app(app)
    app.before_request(require_user)
