import asyncio
from collections import Counter

import pytest

from maju.accounts.models import User
from maju.rooms.service import apply_plan_change
from maju.rooms.tasks import release_timed_out_participants
from tests.support.rooms import create_room, expire_presence, get_error, get_room, join_room


@pytest.fixture
async def members(add_member):
    """Fills the free room."""
    return [await add_member() for _ in range(3)]


async def change_plan(context, user, plan):
    async with context.database.begin() as session:
        (await session.get_one(User, user.id)).plan = plan
        await apply_plan_change(session, user.id)


async def change_capacity(user, room, capacity):
    return await user.client.patch(f"/rooms/{room['id']}", json={"capacity": capacity})


@pytest.mark.parametrize(("plan", "capacity"), [("free", 4), ("plus", 20)])
async def test_capacity_is_exact_under_concurrent_joins(create_user, plan, capacity):
    room = await create_room(await create_user(plan=plan))
    users = [await create_user() for _ in range(capacity + 5)]
    responses = await asyncio.gather(*(join_room(user, room) for user in users))
    assert Counter(response.status_code for response in responses) == {200: capacity - 1, 409: 6}


async def test_plan_of_the_joiner_does_not_count(create_user, room, members):
    assert get_error(await join_room(await create_user(plan="plus"), room)) == (409, "room_full")


async def test_host_learns_of_a_refused_join(connect, host, user, room, members):
    host_client = await connect(host)
    await join_room(user, room)
    assert await host_client.receive_message("joinRefused") == {"type": "joinRefused", "userId": None}


async def test_joining_twice_counts_once(room, members):
    assert len((await join_room(members[0], room)).json()["participants"]) == 4


async def test_host_rejoins_a_full_room(connect, host, user, room, members):
    await host.client.post(f"/rooms/{room['id']}/leave")
    assert get_error(await join_room(user, room)) == (409, "room_full")
    host_client = await connect(host)
    assert [participant["isPresent"] for participant in host_client.room["participants"]] == [True] * 4


async def test_host_language_stays_listed_while_the_host_is_away(host, room, member):
    await host.client.post(f"/rooms/{room['id']}/leave")
    participants = (await get_room(member, room))["participants"]
    assert [(item["language"], item["isPresent"]) for item in participants] == [("ko", False), ("th", True)]


async def test_timed_out_member_no_longer_counts(context, user, room, members):
    await expire_presence(context, members[0])
    assert (await join_room(user, room)).status_code == 200


async def test_job_releases_a_timed_out_member(context, host, room, member):
    await expire_presence(context, member)
    await release_timed_out_participants(context)
    assert len((await get_room(host, room))["participants"]) == 1


async def test_timed_out_member_returns_without_the_code(context, connect, member):
    await expire_presence(context, member)
    await release_timed_out_participants(context)
    assert len((await connect(member)).room["participants"]) == 2


async def test_timed_out_member_cannot_exceed_capacity(context, connect, add_member, members):
    await expire_presence(context, members[0])
    await add_member()
    client = await connect(members[0], is_refused=True)
    assert await client.wait_for_close() == (4409, "room_full")


async def test_host_lowers_capacity(host, user, room, member):
    await change_capacity(host, room, 2)
    assert get_error(await join_room(user, room)) == (409, "room_full")


@pytest.mark.parametrize(
    ("capacity", "expected_error"),
    [(1, (422, "invalid_input")), (3, (409, "capacity_too_low")), (5, (403, "plus_required"))],
)
async def test_capacity_outside_the_allowed_range_is_refused(host, room, members, capacity, expected_error):
    assert get_error(await change_capacity(host, room, capacity)) == expected_error


async def test_member_cannot_change_capacity(room, member):
    assert get_error(await change_capacity(member, room, 3)) == (403, "host_only")


async def test_upgrade_reaches_connected_participants(context, connect, host, member):
    client = await connect(member)
    await change_plan(context, host, "plus")
    room = (await client.receive_message("participants"))["room"]
    assert (room["hostPlan"], room["capacity"], room["maxCapacity"]) == ("plus", 20, 20)


async def test_upgrade_keeps_a_lowered_capacity(context, host, room):
    await change_capacity(host, room, 2)
    await change_plan(context, host, "plus")
    assert (await get_room(host, room))["capacity"] == 2


async def test_downgrade_lowers_capacity_and_removes_nobody(context, host, room, members, add_member):
    await change_plan(context, host, "plus")
    await add_member()
    await change_plan(context, host, "free")
    updated_room = await get_room(host, room)
    assert (updated_room["capacity"], len(updated_room["participants"])) == (4, 5)
