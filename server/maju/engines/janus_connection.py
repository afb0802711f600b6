"""Janus's WebSocket transport. Janus destroys a session and its media when the socket closes."""

import asyncio
import json
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager
from typing import Any
from uuid import uuid4

from websockets import Subprotocol, WebSocketException
from websockets.asyncio.client import ClientConnection, connect

from maju.engines.errors import EngineError

VIDEO_ROOM_PLUGIN = "janus.plugin.videoroom"
# Janus expires a session after 60 s without a request.
KEEPALIVE_INTERVAL_SECONDS = 20
REPLY_TIMEOUT_SECONDS = 10

JanusMessage = dict[str, Any]


@contextmanager
def convert_malformed_replies() -> Iterator[None]:
    """Janus's messages are read without a schema, so a malformed one fails where it is accessed."""
    try:
        yield
    except (AttributeError, LookupError, TypeError, ValueError) as error:
        raise EngineError(f"Janus sent a malformed message ({type(error).__name__})") from error


class JanusConnection:
    def __init__(self, socket: ClientConnection, api_secret: str | None) -> None:
        self._socket = socket
        self._common_fields: JanusMessage = {"apisecret": api_secret} if api_secret else {}

    async def create_session(self) -> None:
        reply = await self.request_reply({"janus": "create"})
        self._common_fields["session_id"] = reply["data"]["id"]

    async def attach_handle(self) -> int:
        reply = await self.request_reply({"janus": "attach", "plugin": VIDEO_ROOM_PLUGIN})
        return int(reply["data"]["id"])

    async def send_message(self, message: JanusMessage) -> None:
        await self._socket.send(json.dumps({**message, **self._common_fields, "transaction": uuid4().hex}))

    async def request_reply(self, message: JanusMessage) -> JanusMessage:
        """Only for use before joining a room: afterwards the next message may be an unrelated event."""
        await self.send_message(message)
        async with asyncio.timeout(REPLY_TIMEOUT_SECONDS):
            return await self.receive_message()

    async def receive_message(self) -> JanusMessage:
        while True:
            message: JanusMessage = json.loads(await self._socket.recv())
            if message["janus"] == "error":
                raise EngineError(f"Janus returned error {message['error']['code']}")
            if message["janus"] != "ack":
                return message

    async def send_keepalives(self) -> None:
        while True:
            await asyncio.sleep(KEEPALIVE_INTERVAL_SECONDS)
            await self.send_message({"janus": "keepalive"})


@asynccontextmanager
async def connect_to_janus(url: str, api_secret: str | None) -> AsyncIterator[JanusConnection]:
    try:
        async with connect(url, subprotocols=[Subprotocol("janus-protocol")], proxy=None) as socket:
            connection = JanusConnection(socket, api_secret)
            with convert_malformed_replies():
                await connection.create_session()
            keepalive_task = asyncio.create_task(connection.send_keepalives())
            try:
                yield connection
            finally:
                keepalive_task.cancel()
                await asyncio.gather(keepalive_task, return_exceptions=True)
    except (OSError, WebSocketException) as error:
        raise EngineError(f"Janus connection failed with {type(error).__name__}") from error
