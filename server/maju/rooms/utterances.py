"""Stores an utterance. This is a room's hot path, so it uses SQL: the ORM needs twice the round trips."""

import json
from datetime import timedelta
from uuid import UUID

from sqlalchemy import text

from maju.context import AppContext
from maju.conversations.models import Utterance
from maju.errors import ApiError
from maju.limits.service import Caller, RateLimit, count_use
from maju.notifications import CHANNEL
from maju.rooms.events import get_room_topic
from maju.rooms.messages import SendUtteranceMessage
from maju.rooms.participants import lock_as_participant

UTTERANCES = RateLimit(name="room_utterances", window=timedelta(minutes=1), per_subject=240)

# A statement of its own, so that the next one sees a kick that committed while this one waited.
LOCK_ROOM = text("SELECT FROM rooms WHERE id = :room_id FOR NO KEY UPDATE")

# Does what events.append_event does. The server's clock keeps the note in the order of the feed.
APPEND_UTTERANCE = text("""
    WITH utterance AS (
        INSERT INTO utterances (
            id, room_id, speaker_id, speaker_name, source_lang, text, translations,
            started_at, duration_ms, sync_version
        )
        SELECT
            :id, room_id, user_id, display_name, :source_lang, :text, CAST(:translations AS jsonb),
            clock_timestamp(), :duration_ms, 0
        FROM participants JOIN rooms ON rooms.id = room_id
        WHERE room_id = :room_id AND user_id = :speaker_id AND state = 'open'
            AND (status = 'present' OR role = 'host')
        ON CONFLICT (id) DO NOTHING
        RETURNING room_id, started_at
    ), room AS (
        UPDATE rooms SET last_sequence = last_sequence + 1, last_activity_at = utterance.started_at
        FROM utterance WHERE rooms.id = utterance.room_id
        RETURNING rooms.id, last_sequence
    )
    INSERT INTO room_events (room_id, sequence, type, user_id, utterance_id)
    SELECT id, last_sequence, 'utterance', :speaker_id, :id FROM room
    RETURNING sequence, pg_notify(:channel, :topic)
""")


async def add_utterance(
    context: AppContext, room_id: UUID, speaker_id: UUID, message: SendUtteranceMessage
) -> None:
    """Append message to the room's log, unless the speaker has sent it before."""
    parameters = {
        "id": message.id,
        "room_id": room_id,
        "speaker_id": speaker_id,
        "source_lang": message.source_lang,
        "text": message.text,
        "translations": json.dumps(message.translations),
        "duration_ms": message.duration_ms,
        "channel": CHANNEL,
        "topic": get_room_topic(room_id),
    }
    async with context.database.begin() as session:
        await count_use(session, UTTERANCES, Caller(speaker_id, None))
        await session.execute(LOCK_ROOM, {"room_id": room_id})
        if await session.scalar(APPEND_UTTERANCE, parameters):
            return
        # Nothing was stored: either the speaker may not write, which raises here, or id exists.
        await lock_as_participant(session, room_id, speaker_id)
        existing = await session.get_one(Utterance, message.id)
    if (existing.room_id, existing.speaker_id) != (room_id, speaker_id):
        raise ApiError(422, "invalid_input", "id belongs to another utterance")
