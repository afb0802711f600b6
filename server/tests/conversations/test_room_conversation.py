import asyncio

import pytest

from maju.conversations.models import Utterance
from maju.conversations.service import anonymize_speaker, create_room_conversation
from maju.database import get_current_time
from maju.rooms.models import Room
from tests.support.sync import pull_changes, push_batch


@pytest.fixture
async def speaker(create_user):
    return await create_user("ko")


@pytest.fixture
async def room(context, user, speaker):
    room = Room(code="K7MQ4X", host_id=user.id, title="Safety meeting", type="group", capacity=4)
    async with context.database.begin() as session:
        session.add(room)
        await session.flush()
        line = {"source_lang": "ko", "text": "네", "translations": {"en": "Yes", "th": "ครับ"}}
        session.add(Utterance(room_id=room.id, speaker_id=speaker.id, speaker_name="민수", **line))
    return room


async def create_note(context, room):
    async with context.database.begin() as session:
        await create_room_conversation(
            session,
            room_id=room.id,
            host_id=room.host_id,
            language="en",
            title=room.title,
            created_at=get_current_time(),
        )


async def test_the_host_receives_the_lines_in_their_language(context, user, room):
    await create_note(context, room)

    (line,) = (await pull_changes(user))["utterances"]
    assert (line["speakerName"], line["text"], line["translations"]) == ("민수", "네", {"en": "Yes"})


async def test_concurrent_calls_create_one_note(context, user, room):
    await asyncio.gather(create_note(context, room), create_note(context, room))

    assert len((await pull_changes(user))["conversations"]) == 1


async def test_a_deleted_note_is_not_created_again(context, user, room):
    await create_note(context, room)
    await push_batch(user, "conversations", "delete", (await pull_changes(user))["conversations"])

    await create_note(context, room)

    assert (await pull_changes(user))["conversations"] == []


async def test_a_device_of_the_host_drops_the_name_of_a_deleted_speaker(context, user, speaker, room):
    await create_note(context, room)
    cursor = (await pull_changes(user))["cursor"]

    async with context.database.begin() as session:
        await anonymize_speaker(session, speaker.id)

    (line,) = (await pull_changes(user, cursor))["utterances"]
    assert (line["speakerName"], line["text"]) == (None, "네")
