import asyncio
from uuid import UUID

import pytest
from sqlalchemy import delete, select

from maju.accounts.models import User
from maju.app import create_app
from maju.conversations.service import anonymize_speaker
from maju.rooms import events, relay, socket
from maju.rooms.models import Participant
from maju.rooms.participants import match_timed_out_participants
from tests.support.rooms import build_utterance, expire_presence
from tests.support.servers import serve_app
from tests.support.waiting import wait_until


@pytest.fixture
async def second_server_address(settings, engines, jobs):
    """An API instance that shares only the database with the first."""
    async with serve_app(create_app(settings, engines, jobs), settings) as address:
        yield address


@pytest.fixture
def short_heartbeat(monkeypatch):
    monkeypatch.setattr(relay, "HEARTBEAT_INTERVAL_SECONDS", 0.05)


async def test_utterance_reaches_another_api_instance(second_server_address, connect, host, member):
    listener = await connect(member, address=second_server_address)
    await (await connect(host)).send_utterance()
    assert (await listener.receive_utterance())["translations"] == {"th": "สวัสดี"}


async def test_server_sets_the_speaker(connect, host, member):
    utterance = await (await connect(member)).send_utterance(speakerId=str(host.id), speakerName="민수")
    assert (utterance["speakerId"], utterance["speakerName"]) == (str(member.id), "Nok")


async def test_repeated_send_is_relayed_once(connect, host):
    client = await connect(host)
    first_utterance = await client.send_utterance("first")
    await client.send_message(build_utterance("first", id=first_utterance["id"]))
    assert (await client.send_utterance("second"))["text"] == "second"


async def test_concurrent_speakers_are_heard_in_one_order(second_server_address, connect, host, member):
    clients = [await connect(host), await connect(member, address=second_server_address)]

    async def exchange_utterances(client):
        for _ in range(15):
            await client.send_message(build_utterance())
        return [(await client.receive_utterance())["id"] for _ in range(30)]

    host_ids, member_ids = await asyncio.gather(*map(exchange_utterances, clients))
    assert (host_ids, len(set(host_ids))) == (member_ids, 30)


async def test_resume_sends_only_the_missed_utterances(connect, host, member):
    speaker = await connect(host)
    utterances = [await speaker.send_utterance(text) for text in ("a", "b", "c")]
    assert (await connect(member, after=utterances[0]["id"])).get_backlog_texts() == ["b", "c"]


async def test_resume_cannot_reach_before_the_join(connect, host, add_member):
    speaker = await connect(host)
    early_utterances = [await speaker.send_utterance(text) for text in ("a", "b")]
    member = await add_member()
    await speaker.send_utterance("c")
    assert (await connect(member, after=early_utterances[0]["id"])).get_backlog_texts() == ["c"]


async def test_long_backlog_arrives_whole(connect, host, monkeypatch):
    monkeypatch.setattr(events, "EVENT_PAGE_SIZE", 2)
    monkeypatch.setattr(socket, "EVENT_PAGE_SIZE", 2)
    speaker = await connect(host)
    for text in "abcde":
        await speaker.send_utterance(text)
    assert (await connect(host)).get_backlog_texts() == list("abcde")


async def test_connecting_during_speech_loses_and_repeats_nothing(connect, host, member):
    speaker = await connect(host)
    texts = [str(index) for index in range(40)]
    for text in texts:
        await speaker.send_message(build_utterance(text))
    listener = await connect(member)
    received_texts = listener.get_backlog_texts()
    while texts[-1] not in received_texts:
        received_texts.append((await listener.receive_utterance())["text"])
    assert received_texts == texts


@pytest.mark.parametrize(
    "fields",
    [
        {"text": " "},
        {"text": "x" * 5001},
        {"text": "\x00"},
        {"translations": {"xx": "?"}},
        {"durationMs": -1},
    ],
    ids=["blank text", "long text", "NUL", "unknown language", "negative duration"],
)
async def test_invalid_utterance_is_rejected(connect, host, fields):
    client = await connect(host)
    message = build_utterance(**fields)
    await client.send_message(message)
    rejection = await client.receive_message("rejected")
    assert (rejection["utteranceId"], rejection["code"]) == (message["id"], "invalid_input")


async def test_id_of_another_speaker_is_rejected(connect, host, member):
    utterance = await (await connect(host)).send_utterance()
    client = await connect(member)
    await client.send_message(build_utterance(id=utterance["id"]))
    assert (await client.receive_message("rejected"))["code"] == "invalid_input"


@pytest.mark.parametrize("frame", ["{", '{"type": "kick"}', b"\xff"])
async def test_malformed_frame_closes_the_socket(connect, host, frame):
    client = await connect(host)
    await client.socket.send(frame)
    assert await client.wait_for_close() == (4422, "invalid_input")


async def test_speech_start_names_the_speaker(connect, host, member):
    listener = await connect(member)
    await (await connect(host)).send_message({"type": "speechStart"})
    assert (await listener.receive_message("speechStart"))["userId"] == str(host.id)


async def test_stalled_subscriber_is_dropped_and_delays_nobody(app, connect, host, room, member, monkeypatch):
    speaker = await connect(host)
    monkeypatch.setattr(relay, "MAX_QUEUED_FRAMES", 2)
    with app.state.room_relays.subscribe(UUID(room["id"]), member.id, 0) as stalled_subscriber:
        for text in "abcd":
            assert (await speaker.send_utterance(text))["text"] == text
        assert stalled_subscriber.dropped.is_set()


async def test_silent_client_is_disconnected(connect, host, monkeypatch):
    monkeypatch.setattr(socket, "RECEIVE_TIMEOUT_SECONDS", 0.05)
    assert await (await connect(host)).wait_for_close() == (4408, "room_timeout")


async def test_client_is_pinged_while_it_waits_for_admission(app, connect, host, monkeypatch):
    monkeypatch.setattr(socket, "PING_INTERVAL_SECONDS", 0.05)
    app.state.room_relays.admission_slots = asyncio.Semaphore(0)
    client = await connect(host, is_refused=True)
    assert (await client.receive_message("ping"), client.room) == ({"type": "ping"}, None)


async def test_heartbeat_records_presence(short_heartbeat, context, connect, member):
    client = await connect(member)
    await expire_presence(context, member)

    async def is_presence_recorded():
        async with context.database() as session:
            return not await session.scalar(select(Participant).where(match_timed_out_participants()))

    await wait_until(is_presence_recorded)
    assert (await client.send_utterance())["speakerId"] == str(member.id)


async def test_heartbeat_relays_an_event_whose_notification_was_lost(
    short_heartbeat, connect, host, monkeypatch
):
    monkeypatch.setattr(relay, "get_room_topic", lambda room_id: "unrelated")
    client = await connect(host)
    assert (await client.send_utterance("a"))["text"] == "a"


async def test_line_of_a_deleted_user_has_no_speaker(context, connect, host, member):
    await (await connect(member)).send_utterance()
    async with context.database.begin() as session:
        await anonymize_speaker(session, member.id)
        await session.execute(delete(User).where(User.id == member.id))
    [utterance] = (await connect(host)).backlog
    assert (utterance["speakerId"], utterance["speakerName"]) == (None, None)
