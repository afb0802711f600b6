import asyncio
import json
from contextlib import asynccontextmanager
from datetime import timedelta
from uuid import uuid4

from sqlalchemy import update

from maju.database import get_current_time
from maju.rooms.models import Participant
from maju.rooms.participants import PRESENCE_TIMEOUT
from tests.support.servers import connect_socket

RECEIVE_TIMEOUT_SECONDS = 20


async def create_room(host, **fields):
    body = {"title": "Safety meeting", "type": "group", "displayName": "민수", "language": "ko", **fields}
    response = await host.client.post("/rooms", json=body)
    assert response.status_code == 201, response.text
    return response.json()


async def join_room(user, room, **fields):
    body = {"code": room["code"], "displayName": "Nok", "language": "th", **fields}
    return await user.client.post("/rooms/join", json=body)


async def get_room(user, room):
    return (await user.client.get(f"/rooms/{room['id']}")).json()


async def expire_presence(context, user):
    last_seen_at = get_current_time() - PRESENCE_TIMEOUT - timedelta(seconds=1)
    async with context.database.begin() as session:
        await session.execute(
            update(Participant).where(Participant.user_id == user.id).values(last_seen_at=last_seen_at)
        )


def get_error(response):
    return response.status_code, response.json()["code"]


def build_utterance(text="안녕하세요", **fields):
    return {
        "type": "utterance",
        "id": str(uuid4()),
        "sourceLang": "ko",
        "text": text,
        "translations": {"th": "สวัสดี"},
        "durationMs": 900,
        **fields,
    }


class RoomClient:
    def __init__(self, socket):
        self.socket = socket
        self.room = None
        self.backlog = []

    async def send_message(self, message):
        await self.socket.send(json.dumps(message))

    async def receive_message(self, message_type):
        """Return the next message of message_type. Keeps room and backlog current on the way."""
        async with asyncio.timeout(RECEIVE_TIMEOUT_SECONDS):
            while True:
                message = json.loads(await self.socket.recv())
                self.room = message.get("room", self.room)
                self.backlog += message.get("utterances", [])
                if message["type"] == message_type:
                    return message

    async def receive_utterance(self):
        return (await self.receive_message("utterance"))["utterance"]

    async def send_utterance(self, text="안녕하세요", **fields):
        """Send an utterance and return it as relayed."""
        await self.send_message(build_utterance(text, **fields))
        return await self.receive_utterance()

    async def wait_for_close(self):
        async with asyncio.timeout(RECEIVE_TIMEOUT_SECONDS):
            await self.socket.wait_closed()
        return self.socket.close_code, self.socket.close_reason

    def get_backlog_texts(self):
        return [utterance["text"] for utterance in self.backlog]


@asynccontextmanager
async def open_room_socket(server_address, user, room, after=None):
    path = f"/rooms/{room['id']}/socket" + (f"?after={after}" if after else "")
    async with connect_socket(server_address, path, user.token) as socket:
        yield RoomClient(socket)
