import asyncio
from contextlib import AsyncExitStack

import httpx
import pytest

from maju.engines.concurrency import ConcurrencyLimiter, EngineBusyError, Priority
from maju.engines.engine_client import resolve_endpoint_url
from maju.engines.errors import EngineError, EngineTimeoutError
from tests.support.engines import create_engine_client


@pytest.mark.parametrize(
    ("url", "expected_url"),
    [
        ("http://engine:80/", "http://engine/v1/audio/speech"),
        ("http://engine/v1", "http://engine/v1/audio/speech"),
        ("http://engine/tts/v1/", "http://engine/tts/v1/audio/speech"),
        ("http://engine/speak", "http://engine/speak"),
    ],
)
def test_endpoint_url_is_completed(url, expected_url):
    assert resolve_endpoint_url(url, "/v1/audio/speech") == expected_url


async def test_loading_engine_is_retried():
    responses = iter([httpx.Response(503), httpx.Response(429), httpx.Response(200, text="ready")])
    assert (
        await create_engine_client(lambda request: next(responses)).post_json({}, Priority.LIVE) == b"ready"
    )


async def test_retries_end_at_the_timeout():
    with pytest.raises(EngineTimeoutError):
        await create_engine_client(lambda request: httpx.Response(503)).post_json({}, Priority.LIVE, 0.05)


async def test_unreachable_engine_is_a_failure():
    def refuse_connection(request):
        raise httpx.ConnectError("refused")

    with pytest.raises(EngineError, match="ConnectError"):
        await create_engine_client(refuse_connection).post_json({}, Priority.LIVE)


async def test_speculation_needs_a_free_slot():
    limiter = ConcurrencyLimiter(1)
    async with limiter.acquire_slot(Priority.LIVE, 1), AsyncExitStack() as stack:
        with pytest.raises(EngineBusyError):
            await stack.enter_async_context(limiter.acquire_slot(Priority.SPECULATIVE, 1))


async def test_jobs_leave_a_slot_for_a_live_request():
    is_released = asyncio.Event()

    async def answer_request(request):
        if b"job" in request.content:
            await is_released.wait()
        return httpx.Response(200, text="answer")

    client = create_engine_client(answer_request, concurrency=2)
    jobs = [asyncio.create_task(client.post_json({"job": index}, Priority.BACKGROUND)) for index in range(3)]
    assert await asyncio.create_task(client.post_json({}, Priority.LIVE)) == b"answer"
    assert not any(job.done() for job in jobs)
    is_released.set()
    await asyncio.gather(*jobs)
