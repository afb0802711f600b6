import asyncio
from uuid import UUID

from sqlalchemy import select, update

from maju.conversations.models import Conversation
from maju.database import get_current_time
from maju.rooms.events import lock_room
from maju.rooms.models import Room
from maju.rooms.participants import record_presence
from maju.rooms.tasks import IDLE_TIMEOUT, end_idle_rooms
from tests.support.rooms import get_error, get_room, join_room


async def end_room(user, room):
    return await user.client.post(f"/rooms/{room['id']}/end")


async def make_rooms_idle(context, **values):
    async with context.database.begin() as session:
        await session.execute(
            update(Room).values(last_activity_at=get_current_time() - IDLE_TIMEOUT, **values)
        )


async def run_heartbeat(context, room, user):
    async with context.database.begin() as session:
        await record_presence(session, await lock_room(session, UUID(room["id"])), [user.id])


async def list_conversations(context):
    async with context.database() as session:
        return (await session.scalars(select(Conversation))).all()


async def test_end_closes_every_socket(connect, host, room, member):
    client = await connect(member)
    await end_room(host, room)
    await client.receive_message("end")
    assert await client.wait_for_close() == (4409, "room_ended")


async def test_member_cannot_end_the_room(room, member):
    assert get_error(await end_room(member, room)) == (403, "host_only")


async def test_ended_room_cannot_be_joined(host, user, room):
    await end_room(host, room)
    assert get_error(await join_room(user, room)) == (404, "room_code_unknown")


async def test_ended_room_is_read_only(connect, host, room, member):
    await (await connect(host)).send_utterance("a")
    await end_room(host, room)
    client = await connect(member)
    assert (client.get_backlog_texts(), await client.wait_for_close()) == (["a"], (4409, "room_ended"))


async def test_transcript_becomes_a_summarized_note_of_the_host(context, jobs, connect, host, room):
    client = await connect(host)
    for text in "abcde":
        await client.send_utterance(text)
    await end_room(host, room)
    await jobs.run_pending(context)
    [note] = await list_conversations(context)
    assert (note.owner_id, note.utterance_count, note.summary_state) == (host.id, 5, "done")


async def test_concurrent_ends_create_one_note(context, connect, host, room):
    await (await connect(host)).send_utterance()
    await make_rooms_idle(context)
    await asyncio.gather(end_room(host, room), end_idle_rooms(context), end_room(host, room))
    assert len(await list_conversations(context)) == 1


async def test_idle_room_ends_although_people_are_connected(context, host, room):
    await make_rooms_idle(context)
    await run_heartbeat(context, room, host)
    await end_idle_rooms(context)
    assert (await get_room(host, room))["state"] == "ended"


async def test_utterance_is_activity(context, connect, host, room):
    await make_rooms_idle(context)
    await (await connect(host)).send_utterance()
    await end_idle_rooms(context)
    assert (await get_room(host, room))["state"] == "open"


async def test_call_is_activity(context, host, room):
    await make_rooms_idle(context, call_state="voice")
    await run_heartbeat(context, room, host)
    await end_idle_rooms(context)
    assert (await get_room(host, room))["state"] == "open"
