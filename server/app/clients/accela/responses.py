"""Classification of Accela's responses and of transport failures."""

from collections.abc import Mapping
from email.utils import parsedate_to_datetime

import requests
from urllib3.exceptions import NewConnectionError

from app.clients.accela import errors
from app.clients.accela.values import JsonObject, get_objects, get_text, strip_markup

DEFAULT_RETRY_AFTER_SECONDS = 60
MAX_RETRY_AFTER_SECONDS = 3600
MIN_EPOCH_SECONDS = 1_000_000_000


def classify_failure(
    status: int, envelope: JsonObject, headers: Mapping[str, str]
) -> errors.AccelaError:
    """Return the error for a response, or a batch sub-response, whose status is not 2xx."""
    code = get_text(envelope.get("code"))
    # A batch sub-response spells the key in lower case.
    trace_id = envelope.get("traceId") or envelope.get("traceid")
    message = f"Accela returned status={status} code={code} trace_id={trace_id}"
    reason = strip_markup(envelope.get("message"))
    if status == 401 and code in ("token_expired", "invalid_token"):
        return errors.TokenExpiredError(message)
    if status == 401:
        # The gateway rejected the app's credentials, before any agency saw the request.
        return errors.NotSentError(message)
    if status == 403:
        return errors.ForbiddenError(message, reason)
    if status == 404:
        return errors.NotFoundError(message)
    if status == 429:
        return errors.RateLimitedError(message, get_retry_after_seconds(headers))
    if 400 <= status < 500 and status != 408:
        return errors.RefusedError(message, reason)
    if status == 500 and code not in (None, "connection_failure"):
        return errors.PossibleRefusalError(message, reason)
    return errors.UnknownOutcomeError(message)


def classify_transport_failure(error: requests.RequestException) -> errors.AccelaError:
    message = f"Accela call failed with {type(error).__name__}"
    cause = getattr(error.args[0], "reason", None) if error.args else None
    if isinstance(error, requests.ConnectTimeout) or isinstance(cause, NewConnectionError):
        return errors.NotSentError(message)
    if isinstance(error, requests.ReadTimeout):
        return errors.ReadTimeoutError(message)
    return errors.UnknownOutcomeError(message)


def get_retry_after_seconds(headers: Mapping[str, str]) -> int:
    """The unit of X-RateLimit-Reset is undocumented: accept a duration or an epoch time."""
    try:
        seconds = int(headers.get("Retry-After") or headers["X-RateLimit-Reset"])
        if seconds >= MIN_EPOCH_SECONDS:
            seconds -= int(parsedate_to_datetime(headers["Date"]).timestamp())
    except (KeyError, ValueError):
        return DEFAULT_RETRY_AFTER_SECONDS
    return min(max(seconds, 1), MAX_RETRY_AFTER_SECONDS)


def get_written_item_id(envelope: JsonObject) -> str:
    """Return the id in a per-item result, which reports a refusal under HTTP 200."""
    item = next(iter(get_objects(envelope.get("result"))), {})
    if item.get("isSuccess") is False:
        raise errors.RefusedError(
            f"Accela returned isSuccess=false code={item.get('code')}",
            strip_markup(item.get("message")),
        )
    item_id = get_text(item.get("id"))
    if item_id is None:
        raise errors.UnknownOutcomeError("Accela returned a per-item result without an id")
    return item_id
