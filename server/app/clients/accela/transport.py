"""Authenticated HTTP calls to Accela, with paging and batching."""

import logging
from collections.abc import Mapping
from functools import cache
from http.cookiejar import DefaultCookiePolicy
from typing import Any
from urllib.parse import quote, urlencode

import requests

from app.clients.accela.entities import AccelaApp, Listing, Tenant
from app.clients.accela.errors import AccelaError, TokenExpiredError, UnknownOutcomeError
from app.clients.accela.responses import classify_failure, classify_transport_failure
from app.clients.accela.values import JsonObject, get_object

logger = logging.getLogger(__name__)

MAX_BATCH_SIZE = 25
PAGE_SIZE = 200
MAX_PAGE_COUNT = 100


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
        self._headers = {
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
                headers=self._headers,
                timeout=(self._app.connect_timeout_seconds, self._app.read_timeout_seconds),
                allow_redirects=False,
                **options,
            )
        except requests.RequestException as error:
            raise classify_transport_failure(error) from error
        self._log_response(method, path, response)
        try:
            envelope = get_object(response.json())
        except requests.JSONDecodeError:
            envelope = {}
        if response.status_code >= 300 or not envelope:
            raise classify_failure(response.status_code, envelope, response.headers)
        return envelope

    def fetch_list(self, path: str) -> Listing[Any]:
        """Return the items of all pages."""
        return self._follow_pages(path, self.send_request("GET", _build_page_path(path, 0)))

    def fetch_lists(self, paths: Mapping[str, str]) -> dict[str, Listing[Any] | AccelaError]:
        """Return, under each key of paths, that list or its error.

        A failure of a whole batch, and an expired token, are raised.
        """
        keys = list(paths)
        results: dict[str, Listing[Any] | AccelaError] = {}
        for start_index in range(0, len(keys), MAX_BATCH_SIZE):
            batch_keys = keys[start_index : start_index + MAX_BATCH_SIZE]
            envelopes = self._send_batch([paths[key] for key in batch_keys])
            for key, envelope in zip(batch_keys, envelopes, strict=True):
                results[key] = self._read_sub_response(paths[key], get_object(envelope))
        return results

    def _send_batch(self, paths: list[str]) -> list[Any]:
        body = [{"method": "GET", "relativeUrl": _build_page_path(path, 0)} for path in paths]
        envelopes = self.send_request("POST", build_path("batch"), json=body).get("result")
        if not isinstance(envelopes, list) or len(envelopes) != len(paths):
            raise UnknownOutcomeError(f"Accela's batch result lacks {len(paths)} sub-responses")
        return envelopes

    def _read_sub_response(self, path: str, envelope: JsonObject) -> Listing[Any] | AccelaError:
        status = envelope.get("status")
        try:
            if status != 200:
                raise classify_failure(status if isinstance(status, int) else 0, envelope, {})
            return self._follow_pages(path, envelope)
        except TokenExpiredError:
            raise
        except AccelaError as error:
            return error

    def _follow_pages(self, path: str, envelope: JsonObject) -> Listing[Any]:
        items: list[Any] = []
        for _ in range(MAX_PAGE_COUNT):
            # Accela omits `result` when the list is empty.
            page_items = envelope.get("result", [])
            if not isinstance(page_items, list):
                break
            items.extend(page_items)
            page = get_object(envelope.get("page"))
            if not (page.get("hasmore") or page.get("hasMore")):
                return Listing(tuple(items))
            if not page_items:
                break
            envelope = self.send_request("GET", _build_page_path(path, len(items)))
        return Listing(tuple(items), is_complete=False)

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


def _build_page_path(path: str, offset: int) -> str:
    return f"{path}{'&' if '?' in path else '?'}offset={offset}&limit={PAGE_SIZE}"
