"""Failures of Accela calls, classified by what the caller may conclude about a write."""


class AccelaError(Exception):
    """Base class. The message is technical and holds no token or user text."""


class TokenExpiredError(AccelaError):
    """The access token was rejected and the call had no effect. A refresh may help."""


class NotFoundError(AccelaError):
    """The resource does not exist and the call had no effect."""


class RateLimitedError(AccelaError):
    """HTTP 429. The call had no effect."""

    def __init__(self, message: str, retry_after_seconds: int) -> None:
        super().__init__(message)
        self.retry_after_seconds = retry_after_seconds


class ReasonedError(AccelaError):
    """Base class of errors with the agency's own words in `reason`, as capped plain text."""

    def __init__(self, message: str, reason: str | None = None) -> None:
        super().__init__(message)
        self.reason = reason


class ForbiddenError(ReasonedError):
    """HTTP 403: the agency does not grant this account the call. The token is still valid."""


class RefusedError(ReasonedError):
    """The agency rejected the request and changed nothing."""


class PossibleRefusalError(ReasonedError):
    """HTTP 500: an agency script stopped the write, or the write succeeded and then failed.

    It is a refusal if a new read of the record does not show the write.
    """


class NotSentError(AccelaError):
    """The request certainly did not reach the agency, so it can be resent at once."""


class UnknownOutcomeError(AccelaError):
    """No usable response arrived. A write may have committed, or may still commit."""


class ReadTimeoutError(UnknownOutcomeError):
    """The request was sent, and no response arrived within the read timeout."""


class AuthorizationRefusedError(AccelaError):
    """The authorization code was rejected."""


class RefreshRefusedError(AccelaError):
    """The refresh token was rejected, so the user has to link the agency again."""


# The agency will not perform the call for this account, and a retry does not help. Accela answers
# 400 for some records that the account may not read.
DENIAL_ERRORS = (ForbiddenError, NotFoundError, RefusedError)
