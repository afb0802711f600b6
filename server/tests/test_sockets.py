import pytest
from fastapi import WebSocket
from sqlalchemy import update
from websockets.exceptions import ConnectionClosed

from maju.accounts.models import User
from maju.accounts.service import get_account_topic
from maju.database import get_current_time
from maju.notifications import notify_topic
from maju.sockets import receive_frame, serve_socket
from tests.support.servers import connect_socket


@pytest.fixture(autouse=True)
def add_identity_socket(app, context):
    @app.websocket("/identity")
    async def serve_identity(websocket: WebSocket):
        async def send_user_id(user):
            await websocket.send_text(str(user.id))
            await receive_frame(websocket)

        await serve_socket(websocket, context, send_user_id)


async def get_close_code(socket):
    with pytest.raises(ConnectionClosed) as raised:
        await socket.recv()
    return raised.value.rcvd.code


async def test_token_subprotocol_identifies_the_user(server_address, user):
    async with connect_socket(server_address, "/identity", user.token) as socket:
        assert (socket.subprotocol, await socket.recv()) == ("maju.v1", str(user.id))


async def test_invalid_token_closes_the_socket(server_address):
    async with connect_socket(server_address, "/identity", "invalid") as socket:
        assert await get_close_code(socket) == 4401


async def test_account_deletion_closes_an_open_socket(server_address, user, context):
    async with connect_socket(server_address, "/identity", user.token) as socket:
        await socket.recv()
        async with context.database.begin() as session:
            await session.execute(update(User).values(deleted_at=get_current_time()))
            await notify_topic(session, get_account_topic(user.id))
        assert await get_close_code(socket) == 4410
