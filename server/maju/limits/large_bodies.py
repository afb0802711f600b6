"""Bounds the memory of a route that takes megabytes of JSON.

FastAPI buffers and parses a JSON body before it runs any dependency, so neither the token check nor the
rate limit can do this.
"""

from collections.abc import Callable, Coroutine
from contextlib import nullcontext
from typing import Any

from fastapi import Request, Response
from fastapi.routing import APIRoute

from maju.context import get_context
from maju.errors import ApiError
from maju.limits.dependencies import MEGABYTE

MIN_LARGE_BODY_SIZE = MEGABYTE
# A parsed value takes about 25 times the memory of its shortest JSON.
MAX_JSON_DELIMITER_COUNT = 20_000
JSON_DELIMITERS = b",[{"


def may_have_large_body(request: Request) -> bool:
    declared_size = int(request.headers.get("content-length", 0))
    return declared_size >= MIN_LARGE_BODY_SIZE or "transfer-encoding" in request.headers


class LargeJsonRoute(APIRoute):
    """A large body stays unread until one of the process's large_body_slots is free."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()

        async def handle_bounded_request(request: Request) -> Response:
            context = await get_context(request)
            async with context.large_body_slots if may_have_large_body(request) else nullcontext():
                body = await request.body()
                if sum(map(body.count, JSON_DELIMITERS)) > MAX_JSON_DELIMITER_COUNT:
                    raise ApiError(
                        413, "body_too_large", f"body exceeds {MAX_JSON_DELIMITER_COUNT} JSON values"
                    )
                return await handle_request(request)

        return handle_bounded_request
