"""HTTP access to one engine endpoint, with its concurrency limit, timeout and retries."""

import asyncio
import re
import time
from collections.abc import AsyncGenerator, Iterator, Mapping
from contextlib import aclosing, contextmanager
from typing import Any, TypeVar

import httpx
from pydantic import BaseModel, SecretStr, ValidationError

from maju.engines.concurrency import ConcurrencyLimiter, Priority, limit_duration
from maju.engines.errors import EngineError, EngineOutputError, EngineTimeoutError

ENGINE_TIMEOUT_SECONDS = 15
RETRY_STATUS_CODES = (429, 503)
INITIAL_RETRY_DELAY_SECONDS = 0.1
MAX_RETRY_DELAY_SECONDS = 2
# Several minutes of uncompressed speech.
MAX_RESPONSE_BYTES = 32 * 1024 * 1024
MAX_STREAM_BYTES = 2 * 1024 * 1024
MAX_STREAM_DURATION_SECONDS = 300
# The first alternative skips an escaped backslash, which does not start an escape.
NUL_ESCAPE_PATTERN = re.compile(rb"(\\\\)|\\u0000")

ModelType = TypeVar("ModelType", bound=BaseModel)


def resolve_endpoint_url(url: str, default_path: str) -> str:
    """Complete a server address or an OpenAI-style base (/v1) with default_path; keep any other path."""
    parsed_url = httpx.URL(url)
    base_path = parsed_url.path.rstrip("/")
    if base_path and not base_path.endswith("/v1"):
        return url
    return str(parsed_url.copy_with(path=base_path.removesuffix("/v1") + default_path))


def parse_engine_json(data: bytes | str, model: type[ModelType]) -> ModelType:
    """Drop NUL from every string, because PostgreSQL cannot store it."""
    encoded_data = data.encode() if isinstance(data, str) else data
    try:
        return model.model_validate_json(NUL_ESCAPE_PATTERN.sub(rb"\1", encoded_data))
    except ValidationError as error:
        raise EngineOutputError(f"engine response is not a valid {model.__name__}") from error


@contextmanager
def convert_http_errors() -> Iterator[None]:
    try:
        yield
    except httpx.TimeoutException as error:
        raise EngineTimeoutError("engine connection timed out") from error
    except httpx.HTTPError as error:
        raise EngineError(f"engine connection failed with {type(error).__name__}") from error


def check_response_size(response_bytes: int, max_bytes: int) -> None:
    if response_bytes > max_bytes:
        raise EngineOutputError(f"engine response exceeds {max_bytes} bytes")


async def read_response_body(response: httpx.Response) -> bytes:
    body = bytearray()
    async for chunk in response.aiter_bytes():
        body += chunk
        check_response_size(len(body), MAX_RESPONSE_BYTES)
    return bytes(body)


async def iterate_response_lines(response: httpx.Response) -> AsyncGenerator[str, None]:
    """Unlike aiter_lines, this is bounded, and does not split at U+2028, which a JSON string may hold."""
    deadline = time.monotonic() + MAX_STREAM_DURATION_SECONDS
    response_bytes, partial_line = 0, b""
    async for chunk in response.aiter_bytes():
        response_bytes += len(chunk)
        check_response_size(response_bytes, MAX_STREAM_BYTES)
        if time.monotonic() > deadline:
            raise EngineTimeoutError(f"engine stream did not end within {MAX_STREAM_DURATION_SECONDS} s")
        *lines, partial_line = (partial_line + chunk).split(b"\n")
        for line in lines:
            yield line.decode(errors="replace")
    yield partial_line.decode(errors="replace")


class EngineClient:
    def __init__(
        self,
        url: str,
        concurrency: int,
        api_key: SecretStr | None = None,
        transport: httpx.AsyncBaseTransport | None = None,
    ) -> None:
        self._url = url
        self._limiter = ConcurrencyLimiter(concurrency)
        headers = {"Authorization": f"Bearer {api_key.get_secret_value()}"} if api_key else {}
        # Engines are on the operator's own network, so proxy variables must not apply.
        self._http_client = httpx.AsyncClient(headers=headers, transport=transport, trust_env=False)

    async def post_json(
        self, body: Mapping[str, Any], priority: Priority, timeout_seconds: float = ENGINE_TIMEOUT_SECONDS
    ) -> bytes:
        request = self._http_client.build_request("POST", self._url, json=body, timeout=timeout_seconds)
        return await self._fetch_body(request, priority, timeout_seconds)

    async def post_wav(self, wav: bytes, fields: Mapping[str, str], priority: Priority) -> bytes:
        files = {"file": ("audio.wav", wav, "audio/wav")}
        request = self._http_client.build_request(
            "POST", self._url, data=fields, files=files, timeout=ENGINE_TIMEOUT_SECONDS
        )
        return await self._fetch_body(request, priority, ENGINE_TIMEOUT_SECONDS)

    async def stream_lines(
        self, body: Mapping[str, Any], priority: Priority, timeout_seconds: float
    ) -> AsyncGenerator[str, None]:
        """timeout_seconds applies to the response's start and to each later read."""
        request = self._http_client.build_request("POST", self._url, json=body, timeout=timeout_seconds)
        with convert_http_errors():
            async with self._limiter.acquire_slot(priority, timeout_seconds):
                async with limit_duration(timeout_seconds):
                    response = await self._send_with_retries(request)
                async with aclosing(response), aclosing(iterate_response_lines(response)) as lines:
                    async for line in lines:
                        yield line

    async def _fetch_body(self, request: httpx.Request, priority: Priority, timeout_seconds: float) -> bytes:
        with convert_http_errors():
            async with (
                self._limiter.acquire_slot(priority, timeout_seconds),
                limit_duration(timeout_seconds),
                aclosing(await self._send_with_retries(request)) as response,
            ):
                return await read_response_body(response)

    async def _send_with_retries(self, request: httpx.Request) -> httpx.Response:
        """Retry while the engine is loading or its queue is full. The caller bounds the duration."""
        delay_seconds = INITIAL_RETRY_DELAY_SECONDS
        while True:
            response = await self._http_client.send(request, stream=True)
            if response.is_success:
                return response
            await response.aclose()
            if response.status_code not in RETRY_STATUS_CODES:
                # The body is omitted because it can quote user text.
                raise EngineError(f"engine returned HTTP {response.status_code}")
            await asyncio.sleep(delay_seconds)
            delay_seconds = min(delay_seconds * 2, MAX_RETRY_DELAY_SECONDS)
