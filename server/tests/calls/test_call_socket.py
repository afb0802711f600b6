import base64
import hmac
import time
from contextlib import AsyncExitStack
from dataclasses import replace
from datetime import timedelta

import pytest
from pydantic import SecretStr
from sqlalchemy import update

from dev.fakes.behavior import FakeBehavior
from maju.accounts.models import User
from maju.calls.models import CallMember
from maju.calls.service import join_call
from maju.calls.tasks import remove_expired_call_members
from maju.database import get_current_time
from maju.rooms.service import apply_plan_change
from tests.support.rooms import RoomClient, create_room, get_room, join_room
from tests.support.servers import connect_socket
from tests.support.waiting import wait_until

AUDIO_OFFER = "v=0\r\nm=audio 9 UDP/TLS/RTP/SAVPF 111\r\n"
VIDEO_OFFER = AUDIO_OFFER + "m=video 9 UDP/TLS/RTP/SAVPF 96\r\n"


@pytest.fixture
async def host(create_user):
    return await create_user()


@pytest.fixture
async def room(host):
    return await create_room(host)


@pytest.fixture
async def member(create_user, room):
    user = await create_user()
    await join_room(user, room)
    return user


@pytest.fixture
async def open_call_socket(server_address, room):
    async with AsyncExitStack() as stack:

        async def connect_user(user, kind="voice"):
            path = f"/rooms/{room['id']}/call?kind={kind}"
            return RoomClient(
                await stack.enter_async_context(connect_socket(server_address, path, user.token))
            )

        yield connect_user


@pytest.fixture
def enter_call(open_call_socket):
    async def join_user(user, kind="voice"):
        client = await open_call_socket(user, kind)
        await client.receive_message("members")
        return client

    return join_user


async def set_plan(context, user, plan):
    async with context.database.begin() as session:
        await session.execute(update(User).where(User.id == user.id).values(plan=plan))
        await apply_plan_change(session, user.id)


async def test_joining_starts_the_rooms_call(enter_call, member, host, room):
    await enter_call(member)
    assert (await get_room(host, room))["callState"] == "voice"


async def test_last_departure_ends_the_call(enter_call, host, room, engines):
    await (await enter_call(host)).socket.close()
    await wait_until(lambda: not engines.call_media.open_call_ids)
    assert (await get_room(host, room))["callState"] == "none"


async def test_late_member_joins_the_same_call(enter_call, host, member, engines):
    await enter_call(host)
    await enter_call(member)
    assert (len(engines.call_media.open_call_ids), len(engines.call_media.connected_member_ids)) == (1, 2)


async def test_others_see_a_member_mute(enter_call, host, member):
    host_client, member_client = await enter_call(host), await enter_call(member)
    await member_client.send_message({"type": "devices", "isMuted": True, "isCameraOn": False})

    async def receive_muted_user_ids():
        members = (await host_client.receive_message("members"))["members"]
        return [other["userId"] for other in members if other["isMuted"]]

    assert await wait_until(receive_muted_user_ids) == [str(member.id)]


async def test_outsider_cannot_join(open_call_socket, user):
    assert await (await open_call_socket(user)).wait_for_close() == (4404, "not_found")


async def test_video_needs_the_hosts_plan_even_for_a_plus_member(open_call_socket, context, member):
    await set_plan(context, member, "plus")
    assert await (await open_call_socket(member, "video")).wait_for_close() == (4403, "plus_required")


async def test_free_member_sends_video_in_a_plus_room(enter_call, context, host, member):
    await set_plan(context, host, "plus")
    client = await enter_call(member, "video")
    await client.send_message({"type": "publisherOffer", "sdp": VIDEO_OFFER})
    assert await client.receive_message("mediaConnected")


@pytest.mark.parametrize(
    "sdp", [VIDEO_OFFER, AUDIO_OFFER + "\nm=VIDEO 9", AUDIO_OFFER + "m=application 9", ""]
)
async def test_voice_member_can_offer_only_audio(enter_call, host, sdp):
    client = await enter_call(host)
    await client.send_message({"type": "publisherOffer", "sdp": sdp})
    assert await client.wait_for_close() == (4422, "invalid_input")


async def test_video_ends_when_the_hosts_plan_does(enter_call, context, host):
    await set_plan(context, host, "plus")
    client = await enter_call(host, "video")
    await set_plan(context, host, "free")
    assert await client.wait_for_close() == (4403, "plus_required")


async def test_kick_ends_the_members_media(enter_call, host, member, room, engines):
    client = await enter_call(member)
    await host.client.delete(f"/rooms/{room['id']}/participants/{member.id}")
    assert await client.wait_for_close() == (4403, "room_kicked")
    assert engines.call_media.connected_member_ids == set()


async def test_room_end_ends_the_call(enter_call, host, member, room):
    client = await enter_call(member)
    await host.client.post(f"/rooms/{room['id']}/end")
    assert await client.wait_for_close() == (4409, "room_ended")


async def test_second_socket_replaces_the_first(enter_call, host, room):
    first_client = await enter_call(host)
    await enter_call(host)
    assert await first_client.wait_for_close() == (4409, "call_replaced")
    assert (await get_room(host, room))["callState"] == "voice"


async def test_media_failure_leaves_no_call(open_call_socket, fake_controls, host, room):
    fake_controls.set_behavior("call_media", FakeBehavior(outcome="refuse"))
    assert await (await open_call_socket(host)).wait_for_close() == (4502, "engine_failed")
    assert (await get_room(host, room))["callState"] == "none"


async def test_server_without_janus_says_so(app, open_call_socket, context, engines, host):
    app.state.context = replace(context, engines=replace(engines, call_media=None))
    assert await (await open_call_socket(host)).wait_for_close() == (4501, "calls_unavailable")


async def test_member_of_a_killed_process_expires(context, host, room):
    await join_call(context, room["id"], host.id, "voice")
    async with context.database.begin() as session:
        await session.execute(
            update(CallMember).values(last_seen_at=get_current_time() - timedelta(minutes=1))
        )
    await remove_expired_call_members(context)
    assert (await get_room(host, room))["callState"] == "none"


async def test_turn_credential_is_signed_and_expires(open_call_socket, settings, host):
    settings.turn_urls, settings.turn_secret = ["turn:turn.example:3478"], SecretStr("secret")
    [server] = (await (await open_call_socket(host)).receive_message("joined"))["iceServers"]
    signature = hmac.digest(b"secret", server["username"].encode(), "sha1")
    assert base64.b64decode(server["credential"]) == signature
    assert 0 < int(server["username"].split(":")[0]) - time.time() <= 2 * 3600
