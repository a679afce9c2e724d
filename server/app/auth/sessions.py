"""Signs users in and out, and rotates their refresh tokens."""

from sqlalchemy import delete, select

from app.auth.codes import verify_code
from app.auth.tokens import REFRESH_TOKEN_LIFETIME, TokenClaims, decode_token, encode_token
from app.clock import get_now
from app.errors import ApiError
from app.extensions import db
from app.models.user import AuthSession, User
from app.transactions import commit


class InvalidRefreshTokenError(ApiError):
    def __init__(self) -> None:
        super().__init__(401, "unauthorized", "refreshToken is invalid, expired or revoked.")


def sign_in(email: str, code: str, display_name: str | None, phone: str | None) -> AuthSession:
    """Return a new session for email's user, who is created on the first sign-in."""
    code_rows = verify_code(email, code)
    user = db.session.scalar(select(User).filter_by(auth_subject=email))
    if user is None:
        if not display_name:
            raise ApiError(422, "profile_required", "displayName is required for a new user.")
        user = User(
            auth_subject=email, display_name=display_name, phone=phone, created_at=get_now()
        )

    for row in code_rows:
        row.is_used = True
    auth_session = AuthSession(user=user, expires_at=get_now() + REFRESH_TOKEN_LIFETIME)
    db.session.add(auth_session)
    commit()
    return auth_session


def issue_tokens(auth_session: AuthSession) -> dict[str, str]:
    claims = TokenClaims(auth_session.id, auth_session.generation + 1)
    return {
        "accessToken": encode_token("access", claims),
        "refreshToken": encode_token("refresh", claims),
    }


def refresh_session(refresh_token: str) -> AuthSession:
    """Accept refresh_token until its successor is used, so that a lost response is harmless.

    Use after that means that two parties hold the session's tokens, and revokes the session.
    """
    claims = decode_token("refresh", refresh_token)
    if claims is None:
        raise InvalidRefreshTokenError
    auth_session = db.session.get(AuthSession, claims.session_id, with_for_update=True)
    if auth_session is None:
        raise InvalidRefreshTokenError
    if claims.generation < auth_session.generation:
        db.session.delete(auth_session)
        commit()
        raise InvalidRefreshTokenError

    auth_session.generation = claims.generation
    auth_session.expires_at = get_now() + REFRESH_TOKEN_LIFETIME
    commit()
    return auth_session


def sign_out(refresh_token: str) -> None:
    if claims := decode_token("refresh", refresh_token):
        db.session.execute(delete(AuthSession).filter_by(id=claims.session_id))
        commit()
