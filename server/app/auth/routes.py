from typing import Any

from flask import Response
from flask_limiter.util import get_remote_address

from app.api import Blueprint, build_json_response
from app.auth import accounts, sessions
from app.auth.codes import send_code
from app.auth.guard import allow_anonymous, get_current_user
from app.auth.schemas import (
    CodeRequestSchema,
    ProfileUpdateSchema,
    RefreshTokenSchema,
    SessionRequestSchema,
    SessionSchema,
    TokensSchema,
)
from app.config import get_settings
from app.models.user import User
from app.rate_limits import limiter
from app.sync.entities.accounts import UserSchema
from app.sync.serialization import serialize_entity

blueprint = Blueprint("auth", __name__, description="Sign-in and the user's account")

limit_by_ip_address = limiter.limit(
    lambda: get_settings().sign_in_ip_rate_limit, key_func=get_remote_address
)


@blueprint.post("/auth/code")
@allow_anonymous
@limit_by_ip_address
@blueprint.arguments(CodeRequestSchema, as_kwargs=True)
@blueprint.response(204)
def request_code(email: str) -> None:
    """Mail a sign-in code. The response is the same whether or not the account exists."""
    send_code(email)


@blueprint.post("/auth/session")
@allow_anonymous
@limit_by_ip_address
@blueprint.arguments(SessionRequestSchema)
@blueprint.response(201, SessionSchema)
def create_session(body: dict[str, Any]) -> Response:
    """Exchange a sign-in code for tokens. Without displayName a new user gets 422."""
    auth_session = sessions.sign_in(**body)
    user = auth_session.user
    return build_json_response(
        {
            **sessions.issue_tokens(auth_session),
            "user": serialize_entity(user, User, user.id),
            "hasAgencyLinks": bool(accounts.list_links(user)),
        },
        201,
    )


@blueprint.post("/auth/refresh")
@allow_anonymous
@blueprint.arguments(RefreshTokenSchema, as_kwargs=True)
@blueprint.response(200, TokensSchema)
def refresh_tokens(refresh_token: str) -> Response:
    """Exchange a refresh token for new tokens."""
    return build_json_response(sessions.issue_tokens(sessions.refresh_session(refresh_token)))


@blueprint.post("/auth/sign-out")
@allow_anonymous
@blueprint.arguments(RefreshTokenSchema, as_kwargs=True)
@blueprint.response(204)
def revoke_session(refresh_token: str) -> None:
    """Revoke every token of the refresh token's session."""
    sessions.sign_out(refresh_token)


@blueprint.patch("/me")
@blueprint.arguments(ProfileUpdateSchema)
@blueprint.response(200, UserSchema)
def update_profile(changes: dict[str, Any]) -> Response:
    """Change the user's name, phone or notification settings."""
    user = get_current_user()
    accounts.update_profile(user, changes)
    return build_json_response(serialize_entity(user, User, user.id))


@blueprint.delete("/me")
@blueprint.response(204)
def delete_account() -> None:
    """Delete the user's account."""
    accounts.delete_account(get_current_user())
