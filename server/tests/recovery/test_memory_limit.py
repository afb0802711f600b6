"""The production API under its memory limit, while requests at and over its size limits arrive."""

import asyncio
import base64
import json
from contextlib import suppress
from io import BytesIO

import httpx
import pytest
from PIL import Image

from maju.companion.router import MESSAGE_BODY_SIZE
from maju.limits.dependencies import MEGABYTE
from tests.support.example_requests import MULTIPART_START, Scenario, prepare_request
from tests.support.openapi import OPERATIONS
from tests.support.processes import run_api_process

OVERSIZED_BODY_CHUNK_COUNT = 100


async def generate_oversized_body():
    yield MULTIPART_START
    for _ in range(OVERSIZED_BODY_CHUNK_COUNT):
        yield b" " * MEGABYTE


def create_photo_body(edge_pixels):
    """A few hundred kilobytes that decode to four bytes a pixel."""
    output = BytesIO()
    Image.new("RGBA", (edge_pixels, edge_pixels)).save(output, "PNG", compress_level=1)
    return json.dumps({"image": base64.b64encode(output.getvalue()).decode()})


def create_padded_body():
    return json.dumps({"text": "Hello", "padding": "x" * (MESSAGE_BODY_SIZE - 100)}).encode()


def create_dense_json_body():
    """Each three bytes parse to an object of about 70."""
    return '{"text":"Hello","padding":[' + "{}," * (MESSAGE_BODY_SIZE // 3 - 20) + "{}]}"


@pytest.fixture
async def client(process_settings, connect_user, user):
    """Fails the test if the process no longer answers afterwards."""
    async with run_api_process(process_settings) as (_, address):
        client = (await connect_user(user, address)).client
        yield client
        assert (await client.get("/ready")).is_success


async def send_messages_concurrently(client, body, request_count=6):
    headers = {"Content-Type": "application/json"}
    responses = await asyncio.gather(
        *(client.post("/companion/messages", content=body, headers=headers) for _ in range(request_count))
    )
    return {response.status_code for response in responses}


async def test_undeclared_oversized_bodies(client, create_user, engines):
    scenario = Scenario(await create_user(plan="plus"), create_user, engines)

    async def send_oversized_body(operation):
        request = await prepare_request(scenario, operation)
        # The server may close the connection before the client has read the refusal.
        with suppress(httpx.WriteError, httpx.ReadError):
            headers = {"Authorization": f"Bearer {request.user.token}"}
            response = await request.send(client, content=generate_oversized_body(), headers=headers)
            assert response.status_code == 413, operation.id

    for operation in OPERATIONS.values():
        if operation.media_type:
            await send_oversized_body(operation)


async def test_photos_that_expand_when_decoded(client):
    assert await send_messages_concurrently(client, create_photo_body(5_000)) == {200}
    assert await send_messages_concurrently(client, create_photo_body(8_000)) == {422}


async def test_json_that_expands_when_parsed(client):
    assert await send_messages_concurrently(client, create_dense_json_body()) == {413}


async def test_many_bodies_at_the_size_limit(client):
    assert await send_messages_concurrently(client, create_padded_body(), request_count=40) == {200}
