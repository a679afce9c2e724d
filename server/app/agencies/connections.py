"""Calls the agency on behalf of a link, and keeps the link's tokens valid."""

from collections.abc import Callable
from datetime import timedelta
from typing import TypeVar
from uuid import UUID

from flask import current_app
from sqlalchemy import select

from app.agencies.encryption import decrypt_token, encrypt_token
from app.clients.accela import (
    AccelaApp,
    AccelaClient,
    AccelaError,
    AccelaOAuth,
    NotSentError,
    RefreshRefusedError,
    Tenant,
    TokenExpiredError,
    Tokens,
)
from app.clock import get_now
from app.config import get_settings
from app.errors import ApiError
from app.extensions import db
from app.locks import LockTimeoutError, hold_lock
from app.models.agency import Agency, AgencyLink, AgencyToken
from app.notifications.service import notify_link_expired
from app.transactions import commit

CALLBACK_PATH = "/agency-links/callback"
MAX_CONNECT_TIMEOUT_SECONDS = 3
EXPIRY_MARGIN = timedelta(minutes=1)

Result = TypeVar("Result")


class LinkExpiredError(ApiError):
    def __init__(self) -> None:
        super().__init__(409, "link_expired", "The agency link is not active; link it again.")


class AgencyUnavailableError(ApiError):
    def __init__(self, cause: AccelaError) -> None:
        super().__init__(502, "agency_unavailable", str(cause))


def build_accela_app() -> AccelaApp:
    settings = get_settings()
    return AccelaApp(
        api_url=settings.accela_api_url,
        auth_url=settings.accela_auth_url,
        client_id=settings.accela_client_id,
        client_secret=settings.accela_client_secret.get_secret_value(),
        connect_timeout_seconds=min(MAX_CONNECT_TIMEOUT_SECONDS, settings.accela_timeout_seconds),
        read_timeout_seconds=settings.accela_timeout_seconds,
    )


def build_tenant(agency: Agency) -> Tenant:
    return Tenant(
        name=agency.accela_name,
        environment=agency.accela_environment,
        timezone=agency.zone,
        inspection_status_overrides=agency.inspection_status_overrides,
        permit_status_overrides=agency.permit_status_overrides,
    )


def build_oauth(agency: Agency) -> AccelaOAuth:
    redirect_uri = get_settings().public_url + CALLBACK_PATH
    return AccelaOAuth(build_accela_app(), build_tenant(agency), redirect_uri)


def build_client(agency: Agency, access_token: str) -> AccelaClient:
    return AccelaClient(build_accela_app(), build_tenant(agency), access_token)


def get_link_lock_name(link_id: UUID) -> str:
    return f"link:{link_id}"


def store_tokens(row: AgencyToken, tokens: Tokens) -> None:
    row.encrypted_access_token = encrypt_token(tokens.access_token)
    row.encrypted_refresh_token = encrypt_token(tokens.refresh_token)
    row.refreshed_at = get_now()
    row.access_expires_at = row.refreshed_at + timedelta(seconds=tokens.expires_in_seconds)


def get_token_row(link_id: UUID) -> AgencyToken:
    row = db.session.scalar(
        select(AgencyToken)
        .join(AgencyLink)
        .where(AgencyLink.id == link_id, AgencyLink.status == "active")
        .execution_options(populate_existing=True, autoflush=False)
    )
    if row is None:
        raise LinkExpiredError
    return row


def refresh_access_token(link_id: UUID, stale_access_token: str) -> str:
    """Return a new access token, unless another process has already replaced stale_access_token.

    Raises LinkExpiredError if the agency refuses, and NotSentError on any other failure.
    """
    try:
        # A new app context has its own session: a refresh token is single-use, so its successor
        # must be committed whatever becomes of the caller's transaction.
        with current_app.app_context(), hold_lock(get_link_lock_name(link_id)):
            row = get_token_row(link_id)
            if decrypt_token(row.encrypted_access_token) == stale_access_token:
                exchange_refresh_token(row)
            return decrypt_token(row.encrypted_access_token)
    except (AccelaError, LockTimeoutError) as error:
        raise NotSentError(f"Token refresh of link {link_id} failed: {error}") from error


def exchange_refresh_token(row: AgencyToken) -> None:
    link = db.session.get_one(AgencyLink, row.link_id)
    try:
        tokens = build_oauth(link.agency).refresh_tokens(decrypt_token(row.encrypted_refresh_token))
    except RefreshRefusedError:
        link.status = "expired"
        link.expired_at = get_now()
        db.session.delete(row)
        notify_link_expired(link)
        commit()
        raise LinkExpiredError from None
    store_tokens(row, tokens)
    commit()


def call_with_link(link: AgencyLink, operation: Callable[[AccelaClient], Result]) -> Result:
    """Return operation(client), refreshing the link's access token at most once.

    The caller's transaction must not have updated link's row: a refresh may update it too.
    """
    row = get_token_row(link.id)
    access_token = decrypt_token(row.encrypted_access_token)
    if row.access_expires_at > get_now() + EXPIRY_MARGIN:
        try:
            return operation(build_client(link.agency, access_token))
        except TokenExpiredError:
            pass
    return operation(build_client(link.agency, refresh_access_token(link.id, access_token)))
