"""Errors that reach clients as {code, message}. The app translates code."""

from collections.abc import Mapping


class ApiError(Exception):
    """message is technical English and never contains user text."""

    def __init__(
        self, status_code: int, code: str, message: str, headers: Mapping[str, str] | None = None
    ) -> None:
        super().__init__(message)
        self.status_code = status_code
        self.code = code
        self.message = message
        self.headers = headers


class NotFoundError(ApiError):
    """The resource does not exist, or belongs to another user."""

    def __init__(self, resource_name: str) -> None:
        super().__init__(404, "not_found", f"{resource_name} not found")
