"""Authenticated HTTP calls to Accela."""

import logging
from functools import cache
from http.cookiejar import DefaultCookiePolicy
from typing import Any
from urllib.parse import quote, urlencode

import requests

from app.clients.accela.entities import AccelaApp, Tenant
from app.clients.accela.responses import classify_failure, classify_transport_failure
from app.clients.accela.values import JsonObject, get_object

logger = logging.getLogger(__name__)


def build_path(*segments: str, **query: str | int) -> str:
    path = "/v4/" + "/".join(quote(segment, safe=",") for segment in segments)
    return f"{path}?{urlencode(query, safe=',')}" if query else path


@cache
def get_http_session() -> requests.Session:
    """Return the process's connection pool. All users share it, so it accepts no cookies."""
    session = requests.Session()
    session.cookies.set_policy(DefaultCookiePolicy(allowed_domains=[]))
    return session


class Transport:
    """Never retries: only the caller knows whether a repeat is safe."""

    def __init__(self, app: AccelaApp, tenant: Tenant, access_token: str) -> None:
        self._app = app
        self._tenant = tenant
        self.headers = {
            # Accela takes the token without a "Bearer " prefix.
            "Authorization": access_token,
            "x-accela-appid": app.client_id,
            "x-accela-agency": tenant.name,
            "x-accela-environment": tenant.environment,
        }

    def send_request(self, method: str, path: str, **options: Any) -> JsonObject:
        """Return the envelope of a successful response, or raise an AccelaError."""
        try:
            response = get_http_session().request(
                method,
                self._app.api_url.rstrip("/") + path,
                headers=self.headers,
                timeout=(self._app.connect_timeout_seconds, self._app.read_timeout_seconds),
                allow_redirects=False,
                **options,
            )
        except requests.RequestException as error:
            raise classify_transport_failure(error) from error
        self._log_response(method, path, response)
        try:
            body = response.json()
        except requests.JSONDecodeError:
            body = None
        # Accela's Swagger declares availableDates as an array without an envelope.
        envelope = {"result": body} if isinstance(body, list) else get_object(body)
        if response.status_code >= 300 or not envelope:
            raise classify_failure(response.status_code, envelope, response.headers)
        return envelope

    def _log_response(self, method: str, path: str, response: requests.Response) -> None:
        logger.log(
            logging.INFO if response.ok else logging.WARNING,
            "Accela call completed",
            extra={
                "agency": self._tenant.name,
                "method": method,
                "path": path.partition("?")[0],
                "status": response.status_code,
                "trace_id": response.headers.get("x-accela-traceId"),
            },
        )
