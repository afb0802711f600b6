from contextlib import AsyncExitStack

import pytest

from tests.support.rooms import create_room, join_room, open_room_socket


@pytest.fixture
async def host(create_user):
    return await create_user("ko")


@pytest.fixture
async def room(host):
    return await create_room(host)


@pytest.fixture
def add_member(create_user, room):
    async def add(**fields):
        user = await create_user("th")
        assert (await join_room(user, room, **fields)).status_code == 200
        return user

    return add


@pytest.fixture
async def member(add_member):
    return await add_member()


@pytest.fixture
async def connect(server_address, room):
    """Open a socket to room and, unless is_refused, read up to the ready message."""
    async with AsyncExitStack() as stack:

        async def connect_user(user, after=None, address=server_address, is_refused=False):
            client = await stack.enter_async_context(open_room_socket(address, user, room, after))
            if not is_refused:
                await client.receive_message("ready")
            return client

        yield connect_user
