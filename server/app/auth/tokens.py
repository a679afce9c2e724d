"""Encodes and decodes the JWTs of an AuthSession."""

from dataclasses import dataclass
from datetime import timedelta
from typing import Literal
from uuid import UUID

import jwt

from app.clock import get_now
from app.config import get_settings

ALGORITHM = "HS256"
ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
REFRESH_TOKEN_LIFETIME = timedelta(days=90)

TokenType = Literal["access", "refresh"]


@dataclass(frozen=True)
class TokenClaims:
    session_id: UUID
    generation: int


def load_signing_key() -> jwt.Key:
    return jwt.Key.load(get_settings().secret_key.get_secret_value(), ALGORITHM)


def encode_token(token_type: TokenType, claims: TokenClaims) -> str:
    lifetime = ACCESS_TOKEN_LIFETIME if token_type == "access" else REFRESH_TOKEN_LIFETIME
    payload = {
        "aud": token_type,
        "sid": str(claims.session_id),
        "gen": claims.generation,
        "exp": get_now() + lifetime,
    }
    return jwt.encode(payload, load_signing_key(), ALGORITHM)


def decode_token(token_type: TokenType, token: str) -> TokenClaims | None:
    """Return the claims, or None if token is malformed, expired or of the other type."""
    try:
        payload = jwt.decode(
            token,
            load_signing_key(),
            [ALGORITHM],
            audience=token_type,
            # PyJWT would compare with the system time instead of the application's clock.
            options={"verify_exp": False},
        )
    except jwt.InvalidTokenError:
        return None
    if payload["exp"] <= get_now().timestamp():
        return None
    return TokenClaims(UUID(payload["sid"]), payload["gen"])
