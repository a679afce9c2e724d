"""The agency sign-in: an OAuth authorization-code flow whose state is bound to one user."""

import secrets
from datetime import timedelta
from urllib.parse import urlencode

from sqlalchemy import delete

from app.agencies.connections import (
    AgencyUnavailableError,
    build_accela_app,
    build_oauth,
    build_tenant,
)
from app.agencies.links import activate_link
from app.clients.accela import AccelaClient, AccelaError, AuthorizationRefusedError
from app.clock import get_now
from app.config import get_settings
from app.errors import ApiError, NotFoundError, ValidationFailedError
from app.extensions import db
from app.models.agency import Agency, AgencyLink, LinkAuthorization
from app.models.user import User
from app.transactions import commit

AUTHORIZATION_LIFETIME = timedelta(minutes=30)


class InvalidStateError(ApiError):
    def __init__(self) -> None:
        super().__init__(400, "invalid_state", "state is unknown, expired or already used.")


def is_return_url_allowed(return_url: str) -> bool:
    """Return whether return_url is an APP_RETURN_URLS entry or a path below one."""
    if not return_url.isascii() or not return_url.isprintable() or "#" in return_url:
        return False
    return any(
        return_url == entry or return_url.startswith(entry if entry.endswith("/") else f"{entry}/")
        for entry in get_settings().app_return_urls
    )


def start_authorization(user: User, agency_id: str, return_url: str) -> str:
    """Return the URL of the agency's sign-in page."""
    agency = db.session.get(Agency, agency_id)
    if agency is None:
        raise NotFoundError("Agency")
    if not is_return_url_allowed(return_url):
        raise ValidationFailedError({"returnUrl": "not_allowed"})

    authorization = LinkAuthorization(
        state=secrets.token_urlsafe(32),
        user_id=user.id,
        agency_id=agency.id,
        code_verifier=secrets.token_urlsafe(48),
        return_url=return_url,
        expires_at=get_now() + AUTHORIZATION_LIFETIME,
    )
    db.session.add(authorization)
    commit()
    oauth = build_oauth(agency)
    return oauth.build_authorization_url(authorization.state, authorization.code_verifier)


def build_return_url(parameters: dict[str, str]) -> str:
    """Return the app's URL with the agency's callback parameters. Stores nothing.

    The callback carries no bearer token. Completing the link here would let an attacker attach a
    victim's agency account to the attacker's user, by sending the victim an authorization URL.
    """
    authorization = db.session.get(LinkAuthorization, parameters["state"])
    if authorization is None or authorization.expires_at <= get_now():
        raise InvalidStateError
    separator = "&" if "?" in authorization.return_url else "?"
    return f"{authorization.return_url}{separator}{urlencode(parameters)}"


def consume_authorization(user: User, state: str) -> tuple[Agency, str]:
    """Delete user's authorization with state, and return its agency and PKCE verifier."""
    row = db.session.execute(
        delete(LinkAuthorization)
        .where(
            LinkAuthorization.state == state,
            LinkAuthorization.user_id == user.id,
            LinkAuthorization.expires_at > get_now(),
        )
        .returning(LinkAuthorization.agency_id, LinkAuthorization.code_verifier)
    ).first()
    commit()
    if row is None:
        raise InvalidStateError
    return db.session.get_one(Agency, row.agency_id), row.code_verifier


def complete_authorization(
    user: User, code: str, state: str, agency_name: str | None, environment: str | None
) -> AgencyLink:
    agency, code_verifier = consume_authorization(user, state)
    # The agency's sign-in page lets the user choose another agency or environment.
    for actual, expected in [
        (agency_name, agency.accela_name),
        (environment, agency.accela_environment),
    ]:
        if actual and actual.upper() != expected:
            raise ApiError(400, "agency_mismatch", f"Sign-in was not for {expected}.")

    oauth, tenant = build_oauth(agency), build_tenant(agency)
    # Frees the transaction's connection for the calls. Reading a row would take one again.
    db.session.rollback()
    try:
        tokens = oauth.exchange_code(code, code_verifier)
        client = AccelaClient(build_accela_app(), tenant, tokens.access_token)
        profile = client.get_citizen_profile()
    except AuthorizationRefusedError:
        raise ApiError(400, "authorization_refused", "The agency refused code.") from None
    except AccelaError as error:
        raise AgencyUnavailableError(error) from error
    return activate_link(user, agency, profile.external_id, tokens)
