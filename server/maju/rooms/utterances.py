"""Stores an utterance. This is a room's hot path, so it uses SQL: the ORM needs twice the round trips."""

import json
from datetime import timedelta
from uuid import UUID

from sqlalchemy import text

from maju.context import AppContext
from maju.conversations.models import Utterance
from maju.database import Database
from maju.errors import ApiError
from maju.limits.service import Caller, RateLimit, count_use
from maju.notifications import CHANNEL
from maju.rooms.errors import AbsentError
from maju.rooms.events import get_room_topic
from maju.rooms.messages import SendUtteranceMessage
from maju.rooms.participants import lock_as_participant

UTTERANCES = RateLimit(name="room_utterances", window=timedelta(minutes=1), per_subject=240)

# Does what lock_as_participant and events.append_event do, so the room is locked for no round trip.
# FOR SHARE rereads the speaker's row, and so sees a kick that committed during the wait for the room.
# The server's clock keeps the note in the order of the feed.
APPEND_UTTERANCE = text("""
    WITH locked_room AS (
        SELECT id FROM rooms WHERE id = :room_id AND state = 'open' FOR NO KEY UPDATE
    ), speaker AS (
        SELECT room_id, user_id, display_name FROM participants
        WHERE room_id = (SELECT id FROM locked_room) AND user_id = :speaker_id
            AND (status = 'present' OR role = 'host')
        FOR SHARE
    ), utterance AS (
        INSERT INTO utterances (
            id, room_id, speaker_id, speaker_name, source_lang, text, translations,
            started_at, duration_ms, sync_version
        )
        SELECT
            :id, room_id, user_id, display_name, :source_lang, :text, CAST(:translations AS jsonb),
            clock_timestamp(), :duration_ms, 0
        FROM speaker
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
    context: AppContext,
    autocommit_database: Database,
    room_id: UUID,
    speaker_id: UUID,
    message: SendUtteranceMessage,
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
    async with autocommit_database() as session:
        await count_use(session, UTTERANCES, Caller(speaker_id, None))
        if await session.scalar(APPEND_UTTERANCE, parameters):
            return
    # Nothing was stored: either the speaker may not write, which raises here, or id exists.
    async with context.database.begin() as session:
        await lock_as_participant(session, room_id, speaker_id)
        existing = await session.get(Utterance, message.id)
    if existing is None:
        # The speaker was absent, and another socket has readmitted them since.
        raise AbsentError
    if (existing.room_id, existing.speaker_id) != (room_id, speaker_id):
        raise ApiError(422, "invalid_input", "id belongs to another utterance")
