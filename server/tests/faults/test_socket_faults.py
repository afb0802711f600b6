"""Every socket of the app, opened without access and sent bad frames."""

import asyncio
import json
from contextlib import suppress

import pytest
from fastapi.routing import iter_route_contexts
from pydantic import TypeAdapter, ValidationError
from websockets import ConnectionClosed, InvalidStatus

from maju.app import MAX_SOCKET_FRAME_SIZE
from maju.routers import SOCKET_MESSAGE_TYPES
from tests.support.bad_values import list_variants
from tests.support.openapi import build_example, get_schema
from tests.support.rooms import RECEIVE_TIMEOUT_SECONDS, create_room
from tests.support.servers import connect_socket

CLIENT_MESSAGE_NAMES = {
    "/interpreter": "InterpreterClientMessage",
    "/rooms/{room_id}/socket": "RoomClientMessage",
    "/rooms/{room_id}/call?kind=voice": "CallClientMessage",
}
ROOM_PATHS = [path for path in CLIENT_MESSAGE_NAMES if "{room_id}" in path]
MALFORMED_FRAMES = ["", "{", "null", "[" * 5_000, '{"type":"\\ud800"}', '{"type":"\\u0000"}', b"", b"\xff"]
EXAMPLE_VALUES = {"languages": ["ko", "en"], "target": "en", "translations": {"en": "Hello"}}
INVALID_INPUT_CLOSE_CODE = 4422
MESSAGE_TOO_BIG_CLOSE_CODE = 1009


@pytest.fixture
async def send_frames(server_address, scenario):
    """Return a function that sends frames to a socket of the user's room, and returns the close code."""
    room = await create_room(scenario.user)

    async def send(path, frames, token=scenario.user.token):
        async with (
            asyncio.timeout(RECEIVE_TIMEOUT_SECONDS),
            connect_socket(server_address, path.format(room_id=room["id"]), token) as socket,
        ):
            with suppress(ConnectionClosed):
                for frame in frames:
                    await socket.send(frame)
                async for _ in socket:
                    pass
        return socket.close_code

    return send


def list_accepted_variants(message_name):
    """Return the bad messages that pass validation. All others end as a malformed frame does."""
    adapter = TypeAdapter(SOCKET_MESSAGE_TYPES[message_name])
    frames = []
    for schema in get_schema(message_name)["oneOf"]:
        for variant in list_variants(build_example(schema, EXAMPLE_VALUES)):
            with suppress(ValidationError):
                adapter.validate_json(json.dumps(variant))
                frames.append(json.dumps(variant))
    return frames


def test_every_socket_route_is_covered(app):
    socket_paths = {route.path for route in iter_route_contexts(app.routes) if not route.methods}
    assert socket_paths == {path.partition("?")[0] for path in CLIENT_MESSAGE_NAMES}


@pytest.mark.parametrize("path", CLIENT_MESSAGE_NAMES)
async def test_invalid_token_closes_the_socket(send_frames, path):
    assert await send_frames(path, [], token="invalid") == 4401


@pytest.mark.parametrize("path", ROOM_PATHS)
async def test_another_users_room_is_not_found(send_frames, user, path):
    assert await send_frames(path, [], token=user.token) == 4404


@pytest.mark.parametrize("path", ROOM_PATHS)
async def test_malformed_room_id_is_refused(send_frames, path):
    with pytest.raises(InvalidStatus, match="403"):
        await send_frames(path.replace("{room_id}", "%00%ED%A0%80"), [])


@pytest.mark.parametrize("path", CLIENT_MESSAGE_NAMES)
async def test_malformed_frame_closes_the_socket(send_frames, path):
    for frame in MALFORMED_FRAMES:
        assert await send_frames(path, [frame]) == INVALID_INPUT_CLOSE_CODE, frame


@pytest.mark.parametrize("path", CLIENT_MESSAGE_NAMES)
async def test_oversized_frame_closes_the_socket(send_frames, path):
    assert await send_frames(path, [" " * (MAX_SOCKET_FRAME_SIZE + 1)]) == MESSAGE_TOO_BIG_CLOSE_CODE


@pytest.mark.parametrize(("path", "message_name"), CLIENT_MESSAGE_NAMES.items())
async def test_bad_values_cause_no_server_error(send_frames, path, message_name):
    for frame in list_accepted_variants(message_name):
        # Frames are handled in order, so the malformed one closes a socket that survived the first.
        assert await send_frames(path, [frame, "{"]) == INVALID_INPUT_CLOSE_CODE, frame[:500]
