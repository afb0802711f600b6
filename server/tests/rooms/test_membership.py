from uuid import UUID

import pytest

from maju.rooms import queries
from maju.rooms.accounts import transfer_rooms, withdraw_from_rooms
from maju.rooms.errors import KickedError
from maju.rooms.messages import SendUtteranceMessage
from maju.rooms.utterances import add_utterance
from tests.support.rooms import build_utterance, create_room, get_error, get_room, join_room


async def kick_user(caller, room, user):
    return await caller.client.delete(f"/rooms/{room['id']}/participants/{user.id}")


async def list_rooms(user, **parameters):
    return (await user.client.get("/rooms", params=parameters)).json()


@pytest.mark.parametrize(
    "fields",
    [
        {"displayName": "x" * 31},
        {"displayName": " "},
        {"title": ""},
        {"type": "dialect"},
        {"dialect": "jeju"},
    ],
)
async def test_invalid_room_is_refused(user, fields):
    body = {"title": "Meeting", "type": "group", "displayName": "Nok", "language": "th", **fields}
    assert get_error(await user.client.post("/rooms", json=body)) == (422, "invalid_input")


async def test_outsider_cannot_read_a_room(user, room):
    assert get_error(await user.client.get(f"/rooms/{room['id']}")) == (404, "not_found")


async def test_outsider_cannot_connect(connect, user):
    assert await (await connect(user, is_refused=True)).wait_for_close() == (4404, "not_found")


async def test_list_summarizes_a_room(member):
    [summary] = (await list_rooms(member))["rooms"]
    assert (summary["participantCount"], summary["languages"], summary["hasLeft"]) == (2, ["ko", "th"], False)


async def test_list_is_paged_from_the_newest_room(user, monkeypatch):
    monkeypatch.setattr(queries, "ROOM_PAGE_SIZE", 2)
    for title in "abc":
        await create_room(user, title=title)
    first_page = await list_rooms(user)
    last_page = await list_rooms(user, cursor=first_page["nextCursor"])
    assert [room["title"] for room in first_page["rooms"] + last_page["rooms"]] == ["c", "b", "a"]


async def test_language_change_reaches_the_others(connect, host, room, member):
    host_client = await connect(host)
    await member.client.patch(f"/rooms/{room['id']}/participants/me", json={"language": "ne"})
    await host_client.receive_message("participants")
    assert [participant["language"] for participant in host_client.room["participants"]] == ["ko", "ne"]


async def test_leaving_closes_the_socket(connect, room, member):
    client = await connect(member)
    await member.client.post(f"/rooms/{room['id']}/leave")
    assert await client.wait_for_close() == (4409, "room_left")


async def test_member_who_left_reads_nothing_later(connect, host, room, member):
    host_client = await connect(host)
    await host_client.send_utterance("before")
    await member.client.post(f"/rooms/{room['id']}/leave")
    await host_client.send_utterance("after")
    client = await connect(member)
    assert (client.get_backlog_texts(), await client.wait_for_close()) == (["before"], (4409, "room_left"))


async def test_member_who_left_rejoins_with_the_code(room, member):
    await member.client.post(f"/rooms/{room['id']}/leave")
    assert len((await join_room(member, room)).json()["participants"]) == 2


async def test_kick_closes_the_socket(connect, host, room, member):
    client = await connect(member)
    await kick_user(host, room, member)
    assert await client.wait_for_close() == (4403, "room_kicked")


async def test_kick_replaces_the_code(host, user, room, member):
    await kick_user(host, room, member)
    assert get_error(await join_room(user, room)) == (404, "room_code_unknown")


async def test_kicked_user_cannot_rejoin_with_the_new_code(host, room, member):
    await kick_user(host, room, member)
    assert get_error(await join_room(member, await get_room(host, room))) == (403, "room_kicked")


async def test_kicked_user_cannot_reconnect(connect, host, room, member):
    await kick_user(host, room, member)
    assert await (await connect(member, is_refused=True)).wait_for_close() == (4403, "room_kicked")


async def test_member_cannot_kick(room, member, add_member):
    assert get_error(await kick_user(member, room, await add_member())) == (403, "host_only")


async def test_withdrawing_the_host_ends_the_room(context, host, room, member):
    async with context.database.begin() as session:
        await withdraw_from_rooms(session, host.id)
    assert (await get_room(member, room))["state"] == "ended"


async def test_withdrawing_a_member_leaves_the_room(context, host, room, member):
    async with context.database.begin() as session:
        await withdraw_from_rooms(session, member.id)
    assert len((await get_room(host, room))["participants"]) == 1


async def test_transfer_to_a_member_makes_that_member_the_host(context, host, room, member):
    async with context.database.begin() as session:
        await transfer_rooms(session, source_user_id=host.id, target_user_id=member.id)
    transferred_room = await get_room(member, room)
    assert transferred_room["hostId"] == str(member.id)
    assert [participant["role"] for participant in transferred_room["participants"]] == ["host"]


async def test_utterance_that_arrives_after_a_kick_is_refused(app, context, host, room, member):
    await kick_user(host, room, member)
    database = app.state.room_relays.autocommit_database
    message = SendUtteranceMessage(**build_utterance())
    with pytest.raises(KickedError):
        await add_utterance(context, database, UUID(room["id"]), member.id, message)
