"""Failures that the fake reports in Accela's error envelope."""


class AccelaError(Exception):
    def __init__(
        self, status: int, code: str, message: str, headers: dict[str, str] | None = None
    ) -> None:
        super().__init__(message)
        self.status = status
        self.code = code
        self.message = message
        self.headers = headers or {}


class ValidationError(AccelaError):
    def __init__(self, message: str) -> None:
        super().__init__(400, "data_validation_error", message)


class NotFoundError(AccelaError):
    def __init__(self, message: str) -> None:
        super().__init__(404, "resource_not_found", message)


class RefusalError(AccelaError):
    """An agency's before-script stopped the write. Accela reports that as a server error."""

    def __init__(self, message: str) -> None:
        super().__init__(500, "internal_server_error", message)
