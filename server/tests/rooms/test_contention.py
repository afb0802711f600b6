"""Room sockets while the database pool, a room's row lock or a connection is unavailable."""

import asyncio
from contextlib import AsyncExitStack
from uuid import UUID

import pytest
from sqlalchemy import func, select, text

from maju.conversations.models import Utterance
from maju.errors import ApiError
from maju.rooms import relay
from maju.rooms.events import append_event, lock_room
from maju.rooms.messages import SendUtteranceMessage
from maju.rooms.participants import get_participant, has_recent_presence, remove_participant
from maju.rooms.utterances import add_utterance
from tests.support.rooms import build_utterance, expire_presence
from tests.support.waiting import wait_until

COUNT_LOCK_WAITS = text(
    "SELECT count(*) FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


@pytest.fixture
def start_blocked_utterance(app, context, room):
    """Start storing an utterance, and return its task once it waits for a lock."""

    async def has_lock_wait():
        async with context.database() as session:
            return await session.scalar(COUNT_LOCK_WAITS) > 0

    async def start_utterance(speaker):
        message = SendUtteranceMessage.model_validate(build_utterance("blocked"))
        database = app.state.room_relays.autocommit_database
        task = asyncio.create_task(add_utterance(context, database, UUID(room["id"]), speaker.id, message))
        await wait_until(has_lock_wait)
        return task

    return start_utterance


async def count_utterances(context, room):
    async with context.database() as session:
        return await session.scalar(select(func.count()).where(Utterance.room_id == UUID(room["id"])))


async def test_blocked_utterance_is_refused_after_a_kick(start_blocked_utterance, context, room, member):
    async with context.database.begin() as session:
        locked_room = await lock_room(session, UUID(room["id"]))
        task = await start_blocked_utterance(member)
        participant = await get_participant(session, locked_room.id, member.id)
        await remove_participant(session, locked_room, participant, "kicked")
    with pytest.raises(ApiError) as error:
        await task
    assert (error.value.code, await count_utterances(context, room)) == ("room_kicked", 0)


async def test_blocked_utterance_is_refused_after_the_end(start_blocked_utterance, context, room, member):
    async with context.database.begin() as session:
        locked_room = await lock_room(session, UUID(room["id"]))
        task = await start_blocked_utterance(member)
        locked_room.state = "ended"
    with pytest.raises(ApiError) as error:
        await task
    assert (error.value.code, await count_utterances(context, room)) == ("room_ended", 0)


async def test_blocked_utterance_follows_the_event_that_blocked_it(
    start_blocked_utterance, context, connect, room, host
):
    listener = await connect(host)
    async with context.database.begin() as session:
        locked_room = await lock_room(session, UUID(room["id"]))
        task = await start_blocked_utterance(host)
        await append_event(session, locked_room, "speechEnd", host.id)
    await task
    await listener.receive_message("speechEnd")
    assert (await listener.receive_utterance())["text"] == "blocked"


async def test_utterance_is_relayed_while_the_main_pool_is_exhausted(
    context, settings, connect, host, monkeypatch
):
    monkeypatch.setattr(relay, "HEARTBEAT_INTERVAL_SECONDS", 0.001)
    speaker = await connect(host)
    async with AsyncExitStack() as stack:
        for _ in range(settings.database_pool_size):
            await (await stack.enter_async_context(context.database())).connection()
        assert [(await speaker.send_utterance(text))["text"] for text in "ab"] == ["a", "b"]


async def test_reconnection_does_not_wait_for_the_room_lock(context, connect, room, host, member):
    await (await connect(host)).send_utterance("missed")
    async with context.database.begin() as session:
        await lock_room(session, UUID(room["id"]))
        assert (await connect(member)).get_backlog_texts() == ["missed"]


async def test_late_reconnection_records_presence(context, connect, room, member):
    await expire_presence(context, member)
    await connect(member)
    async with context.database() as session:
        assert has_recent_presence(await get_participant(session, UUID(room["id"]), member.id))


async def test_relay_recovers_from_lost_database_connections(app, context, settings, connect, room, host):
    listener = await connect(host)
    await listener.send_utterance()
    async with AsyncExitStack() as stack:
        database = app.state.room_relays.autocommit_database
        sessions = [await stack.enter_async_context(database()) for _ in range(settings.database_pool_size)]
        backend_ids = [await session.scalar(select(func.pg_backend_pid())) for session in sessions]
    async with context.database.begin() as session:
        for backend_id in backend_ids:
            await session.execute(select(func.pg_terminate_backend(backend_id)))
        await append_event(session, await lock_room(session, UUID(room["id"])), "speechStart", host.id)
    assert (await listener.receive_message("speechStart"))["userId"] == str(host.id)
