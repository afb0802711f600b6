"""The production API and worker, while their connections to PostgreSQL are cut and refused."""

import pytest

from tests.support.database_proxy import DatabaseProxy
from tests.support.pending_jobs import get_song_state, request_song
from tests.support.processes import STARTUP_TIMEOUT_SECONDS, run_api_process, run_process
from tests.support.rooms import build_utterance, create_room, get_error, join_room, open_room_socket
from tests.support.waiting import wait_until

# Enough for the listener, the consumer and the scheduler each to run out of retries.
OUTAGE_REFUSAL_COUNT = 20


@pytest.fixture
async def proxy(process_settings):
    proxy = DatabaseProxy(process_settings["database_url"])
    process_settings["database_url"] = await proxy.start()
    yield proxy
    proxy.close()


@pytest.fixture
async def api_address(proxy, process_settings):
    async with run_api_process(process_settings) as (_, address):
        yield address


async def test_requests_get_503_during_an_outage_and_succeed_after_it(proxy, api_address, connect_user, user):
    client = (await connect_user(user, api_address)).client
    await client.put("/companion/instructions", json={"text": "Be brief"})

    proxy.begin_outage()
    assert (await client.get("/health")).status_code == 204
    assert get_error(await client.get("/ready")) == (503, "server_unavailable")
    assert get_error(await client.get("/companion/instructions")) == (503, "server_unavailable")
    # A 401 would end a guest's session.
    response = await client.post("/auth/refresh", json={"refreshToken": user.refresh_token})
    assert get_error(response) == (503, "server_unavailable")

    proxy.end_outage()
    assert (await client.get("/companion/instructions")).json() == {"text": "Be brief"}


async def test_room_socket_resumes_after_an_outage(proxy, api_address, server_address, create_user):
    host, member = await create_user(), await create_user()
    room = await create_room(host)
    await join_room(member, room)
    resent_utterance = build_utterance("sent during the outage")

    async with open_room_socket(server_address, host, room) as host_client:
        async with open_room_socket(api_address, member, room) as member_client:
            await member_client.receive_message("ready")
            proxy.begin_outage()
            await member_client.send_message(resent_utterance)
            assert await member_client.wait_for_close() == (4503, "server_unavailable")
        await host_client.send_utterance("missed")
        proxy.end_outage()

        async with open_room_socket(api_address, member, room) as member_client:
            await member_client.receive_message("ready")
            assert member_client.get_backlog_texts() == ["missed"]
            await member_client.send_message(resent_utterance)
            assert (await host_client.receive_utterance())["id"] == resent_utterance["id"]
            assert (await member_client.receive_utterance())["id"] == resent_utterance["id"]
            await host_client.send_utterance("live")
            assert (await member_client.receive_utterance())["text"] == "live"


async def test_worker_and_scheduler_resume_after_an_outage(proxy, process_settings, user):
    """user's API queues nothing on Celery, so only the scheduler can start these songs."""

    async def wait_for_song(song):
        async def is_ready():
            return await get_song_state(user, song) == "ready"

        await wait_until(is_ready, STARTUP_TIMEOUT_SECONDS, poll_interval_seconds=0.25)

    async with run_process("worker", process_settings):
        await wait_for_song(await request_song(user))
        proxy.begin_outage()
        song = await request_song(user)
        await wait_until(lambda: proxy.refused_count >= OUTAGE_REFUSAL_COUNT, STARTUP_TIMEOUT_SECONDS)
        proxy.end_outage()

        await wait_for_song(song)
