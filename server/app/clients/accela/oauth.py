"""Accela's OAuth2 authorization-code flow."""

from collections.abc import Callable
from functools import partial

import requests
from authlib.integrations.requests_client import OAuth2Session, OAuthError

from app.clients.accela.entities import AccelaApp, Tenant, Tokens
from app.clients.accela.errors import (
    AccelaError,
    AuthorizationRefusedError,
    NotSentError,
    RefreshRefusedError,
    UnknownOutcomeError,
)
from app.clients.accela.responses import classify_failure, classify_transport_failure
from app.clients.accela.values import JsonObject, require_text

SCOPE = "records inspections addresses users civicid documents batch_request"
DEFAULT_TOKEN_LIFETIME_SECONDS = 900
# These blame the app's credentials, so they must not expire every user's link.
CLIENT_ERROR_CODES = ("invalid_client", "unauthorized_client", "unauthorized_app")


class AccelaOAuth:
    """Any AccelaError other than the two refusals named below is transient."""

    def __init__(self, app: AccelaApp, tenant: Tenant, redirect_uri: str) -> None:
        self._app = app
        self._tenant = tenant
        self._redirect_uri = redirect_uri
        self._base_url = f"{app.auth_url.rstrip('/')}/oauth2"

    def build_authorization_url(self, state: str, code_verifier: str) -> str:
        """code_verifier is a random URL-safe string of 43 to 128 characters."""
        with self._create_session() as session:
            url, _ = session.create_authorization_url(
                f"{self._base_url}/authorize",
                state=state,
                code_verifier=code_verifier,
                scope=SCOPE,
                agency_name=self._tenant.name,
                environment=self._tenant.environment,
            )
        return str(url)

    def exchange_code(self, code: str, code_verifier: str) -> Tokens:
        """Raise AuthorizationRefusedError if Accela rejects the code."""
        fetch_token = partial(
            OAuth2Session.fetch_token,
            grant_type="authorization_code",
            code=code,
            code_verifier=code_verifier,
        )
        return self._request_tokens(fetch_token, AuthorizationRefusedError)

    def refresh_tokens(self, refresh_token: str) -> Tokens:
        """Raise RefreshRefusedError if Accela rejects refresh_token, which is single-use."""
        fetch_token = partial(
            OAuth2Session.refresh_token,
            refresh_token=refresh_token,
            environment=self._tenant.environment,
        )
        return self._request_tokens(fetch_token, RefreshRefusedError)

    def _create_session(self) -> OAuth2Session:
        session = OAuth2Session(
            self._app.client_id,
            self._app.client_secret,
            token_endpoint_auth_method="client_secret_post",
            redirect_uri=self._redirect_uri,
            code_challenge_method="S256",
            default_timeout=(self._app.connect_timeout_seconds, self._app.read_timeout_seconds),
        )
        session.headers["x-accela-appid"] = self._app.client_id
        return session

    def _request_tokens(
        self, fetch_token: Callable[..., JsonObject], refusal_type: type[AccelaError]
    ) -> Tokens:
        def check_status(response: requests.Response) -> requests.Response:
            if response.status_code in (400, 401):
                if any(code in response.text for code in CLIENT_ERROR_CODES):
                    raise NotSentError("Accela's token endpoint rejected client_id or its secret")
                raise refusal_type(f"Accela's token endpoint returned {response.status_code}")
            if not response.ok:
                raise classify_failure(response.status_code, {}, response.headers)
            return response

        with self._create_session() as session:
            session.register_compliance_hook("access_token_response", check_status)
            session.register_compliance_hook("refresh_token_response", check_status)
            try:
                token = fetch_token(session, f"{self._base_url}/token")
                return Tokens(
                    require_text(token, "access_token"),
                    require_text(token, "refresh_token"),
                    int(token.get("expires_in", DEFAULT_TOKEN_LIFETIME_SECONDS)),
                )
            except requests.RequestException as error:
                raise classify_transport_failure(error) from error
            except (OAuthError, ValueError) as error:
                raise UnknownOutcomeError("Accela returned an unusable token response") from error
