"""JSON logs with request ids and per-stage timings. Logs hold no user text or token."""

import json
import logging
import time
import traceback
from collections.abc import Iterator
from contextlib import contextmanager
from contextvars import ContextVar
from dataclasses import dataclass, field
from datetime import UTC, datetime
from uuid import UUID, uuid4

from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

logger = logging.getLogger("maju.requests")


@dataclass
class RequestTrace:
    """Identifies the request, socket or job that the current task serves."""

    request_id: str = field(default_factory=lambda: uuid4().hex)
    user_id: UUID | None = None
    stage_durations_ms: dict[str, int] = field(default_factory=dict)


current_trace: ContextVar[RequestTrace | None] = ContextVar("current_trace", default=None)


def get_trace() -> RequestTrace:
    return current_trace.get() or RequestTrace()


def get_elapsed_ms(start_time: float) -> int:
    return round((time.perf_counter() - start_time) * 1000)


@contextmanager
def measure_stage(stage_name: str) -> Iterator[None]:
    """Add the block's duration to stage_name in the current request's log line."""
    start_time = time.perf_counter()
    try:
        yield
    finally:
        durations = get_trace().stage_durations_ms
        durations[stage_name] = durations.get(stage_name, 0) + get_elapsed_ms(start_time)


@contextmanager
def log_trace(event_name: str, trace: RequestTrace) -> Iterator[dict[str, object]]:
    """Run the block under trace, then log one line with the fields that the block added."""
    fields: dict[str, object] = {}
    start_time = time.perf_counter()
    token = current_trace.set(trace)
    try:
        yield fields
    finally:
        fields.update(durationMs=get_elapsed_ms(start_time), stagesMs=trace.stage_durations_ms)
        logger.info(event_name, extra={"fields": fields})
        current_trace.reset(token)


def describe_error(error: BaseException) -> dict[str, object]:
    """Omit the exception's message, which can quote user text."""
    description: dict[str, object] = {
        "type": type(error).__qualname__,
        "stack": [f"{f.filename}:{f.lineno} {f.name}" for f in traceback.extract_tb(error.__traceback__)],
    }
    if isinstance(error, BaseExceptionGroup):
        description["causes"] = [describe_error(cause) for cause in error.exceptions]
    elif error.__cause__:
        description["causes"] = [describe_error(error.__cause__)]
    return description


class JsonFormatter(logging.Formatter):
    def format(self, record: logging.LogRecord) -> str:
        entry: dict[str, object] = {
            "time": datetime.fromtimestamp(record.created, UTC).isoformat(timespec="milliseconds"),
            "level": record.levelname,
            "logger": record.name,
            "message": record.getMessage(),
            **getattr(record, "fields", {}),
        }
        if trace := current_trace.get():
            entry.update(requestId=trace.request_id, userId=trace.user_id)
        if record.exc_info and record.exc_info[1]:
            entry["error"] = describe_error(record.exc_info[1])
        return json.dumps(entry, default=str)


def configure_logging(level: str) -> None:
    handler = logging.StreamHandler()
    handler.setFormatter(JsonFormatter())
    # Libraries log URLs at INFO, and a URL can hold a receipt or a signature.
    logging.basicConfig(level=logging.WARNING, handlers=[handler], force=True)
    logging.getLogger("maju").setLevel(level)


class RequestLogMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "lifespan":
            await self.app(scope, receive, send)
            return
        trace = RequestTrace()
        with log_trace(scope["type"], trace) as fields:

            async def send_with_request_id(message: Message) -> None:
                if message["type"] == "http.response.start":
                    fields["status"] = message["status"]
                    MutableHeaders(scope=message)["X-Request-Id"] = trace.request_id
                await send(message)

            await self.app(scope, receive, send_with_request_id)
            # The route template, because a path can hold a room code.
            fields.update(method=scope.get("method"), route=getattr(scope.get("route"), "path", None))
