"""Reads Accela's lists, with paging and batching."""

import logging
from collections.abc import Mapping
from typing import Any

from app.clients.accela import errors
from app.clients.accela.entities import Listing
from app.clients.accela.responses import classify_failure
from app.clients.accela.transport import Transport, build_path
from app.clients.accela.values import JsonObject, get_object

logger = logging.getLogger(__name__)

MAX_BATCH_SIZE = 25
PAGE_SIZE = 200
MAX_PAGE_COUNT = 100
# An agency can forbid /batch alone, and one slow record makes its whole batch time out.
BATCH_FALLBACK_ERRORS = (errors.ReasonedError, errors.NotFoundError, errors.ReadTimeoutError)
# One failure can be the record's. This many in a row are the agency's.
MAX_CONSECUTIVE_FAILURE_COUNT = 2

ListResult = Listing[Any] | errors.AccelaError


class ListReader:
    def __init__(self, transport: Transport) -> None:
        self._transport = transport
        self._is_batch_usable = True
        self._consecutive_failure_count = 0

    def fetch_list(self, path: str) -> Listing[Any]:
        """Return the items of all pages."""
        return self._follow_pages(path, self._fetch_page(path, 0))

    def fetch_lists(self, paths: Mapping[str, str]) -> dict[str, ListResult]:
        """Return, under each key of paths, that list or its error.

        An outage, and a rate limit or a rejected token on a whole call, are raised. A batch that
        succeeds has a valid token, so a sub-response that rejects it concerns only its record.
        """
        all_paths = list(paths.values())
        results: list[ListResult] = []
        for start_index in range(0, len(all_paths), MAX_BATCH_SIZE):
            results += self._fetch_group(all_paths[start_index : start_index + MAX_BATCH_SIZE])
        return dict(zip(paths, results, strict=True))

    def _fetch_group(self, paths: list[str]) -> list[ListResult]:
        if self._is_batch_usable:
            try:
                envelopes = self._send_batch(paths)
            except BATCH_FALLBACK_ERRORS as error:
                logger.warning("Batch failed, so its lists are read singly: %s", error)
                self._is_batch_usable = False
            else:
                return list(map(self._read_sub_response, paths, envelopes))
        return list(map(self._fetch_single_list, paths))

    def _send_batch(self, paths: list[str]) -> list[JsonObject]:
        # A sub-request does not inherit the headers of the batch.
        headers = self._transport.headers
        body = [
            {"method": "GET", "relativeUrl": _build_page_path(path, 0), "headers": headers}
            for path in paths
        ]
        result = self._transport.send_request("POST", build_path("batch"), json=body).get("result")
        if not isinstance(result, list) or len(result) != len(paths):
            raise errors.UnknownOutcomeError(f"Accela's batch lacks {len(paths)} sub-responses")
        return list(map(get_object, result))

    def _read_sub_response(self, path: str, envelope: JsonObject) -> ListResult:
        status, items = envelope.get("status"), envelope.get("result")
        try:
            if status != 200:
                raise classify_failure(status if isinstance(status, int) else 0, envelope, {})
            # A sub-response is documented without `page`, so a full one may be truncated.
            if "page" not in envelope and isinstance(items, list) and len(items) == PAGE_SIZE:
                return self.fetch_list(path)
            return self._follow_pages(path, envelope)
        except errors.AccelaError as error:
            return error

    def _fetch_single_list(self, path: str) -> ListResult:
        result: ListResult
        try:
            result = self.fetch_list(path)
        except (errors.ReasonedError, errors.NotFoundError) as error:
            result = error
        except (errors.NotSentError, errors.UnknownOutcomeError) as error:
            self._consecutive_failure_count += 1
            if self._consecutive_failure_count >= MAX_CONSECUTIVE_FAILURE_COUNT:
                raise
            return error
        self._consecutive_failure_count = 0
        return result

    def _fetch_page(self, path: str, offset: int) -> JsonObject:
        return self._transport.send_request("GET", _build_page_path(path, offset))

    def _follow_pages(self, path: str, envelope: JsonObject) -> Listing[Any]:
        items: list[Any] = []
        for _ in range(MAX_PAGE_COUNT):
            page_items = _get_page_items(envelope)
            if page_items is None:
                break
            items.extend(page_items)
            page = get_object(envelope.get("page"))
            if not (page.get("hasmore") or page.get("hasMore")):
                return Listing(tuple(items))
            if not page_items:
                break
            envelope = self._fetch_page(path, len(items))
        return Listing(tuple(items), is_complete=False)


def _get_page_items(envelope: JsonObject) -> list[Any] | None:
    """Return None if envelope holds no list. Accela omits `result` when the list is empty."""
    is_plain_success = envelope.get("status") == 200 and not envelope.get("code")
    items = envelope.get("result", [] if is_plain_success else None)
    return items if isinstance(items, list) else None


def _build_page_path(path: str, offset: int) -> str:
    return f"{path}{'&' if '?' in path else '?'}offset={offset}&limit={PAGE_SIZE}"
