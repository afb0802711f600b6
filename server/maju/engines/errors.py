"""Failures of an engine. Adapters and fakes raise only these."""

from maju.errors import ApiError


class EngineError(ApiError):
    """The engine refused the request or returned an unusable response."""

    def __init__(self, message: str, status_code: int = 502, code: str = "engine_failed") -> None:
        super().__init__(status_code, code, message)


class EngineOutputError(EngineError):
    """The engine answered, but its output is malformed or truncated. The same input may fail again."""


class EngineTimeoutError(EngineError):
    def __init__(self, message: str) -> None:
        super().__init__(message, 504, "engine_timeout")
