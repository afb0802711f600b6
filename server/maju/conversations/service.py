"""What other domains do to notes. The caller commits."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from maju.conversations.models import Conversation, Utterance
from maju.languages import LanguageCode
from maju.sync.collections import CONVERSATIONS
from maju.sync.records import lock_records, save_records, select_deleted_source_ids


async def create_room_conversation(
    session: AsyncSession,
    *,
    room_id: UUID,
    host_id: UUID,
    language: LanguageCode,
    title: str,
    created_at: datetime,
) -> Conversation | None:
    """Copy the room's lines into a note in language, the host's in the room, with a pending summary.

    Returns None if the room has no lines or already became a note, even one that was deleted since.
    """
    await lock_records(session, host_id)
    has_note = exists().where(Conversation.room_id == room_id)
    had_note = select_deleted_source_ids(CONVERSATIONS, host_id).filter_by(source_id=room_id).exists()
    if await session.scalar(select(has_note | had_note)):
        return None
    lines = list(
        await session.scalars(
            select(Utterance).where(Utterance.room_id == room_id).order_by(Utterance.started_at)
        )
    )
    if not lines:
        return None

    elapsed_ms = (lines[-1].started_at - lines[0].started_at) // timedelta(milliseconds=1)
    conversation = Conversation(
        owner_id=host_id,
        room_id=room_id,
        mode="room",
        languages=list(dict.fromkeys([language, *(line.source_lang for line in lines)])),
        title=title,
        summary_state="pending",
        summary_language=language,
        utterance_count=len(lines),
        duration_ms=elapsed_ms + lines[-1].duration_ms,
        created_at=created_at,
    )
    await save_records(session, host_id, [conversation])
    await save_records(session, host_id, [copy_room_line(line, conversation) for line in lines])
    return conversation


def copy_room_line(line: Utterance, conversation: Conversation) -> Utterance:
    """Keep only the host's translation: a room line can have one for each of 20 listeners."""
    language = conversation.summary_language
    return Utterance(
        conversation_id=conversation.id,
        owner_id=conversation.owner_id,
        speaker_id=line.speaker_id,
        speaker_name=line.speaker_name,
        source_lang=line.source_lang,
        text=line.text,
        translations={language: line.translations[language]} if language in line.translations else {},
        started_at=line.started_at,
        duration_ms=line.duration_ms,
    )


async def anonymize_speaker(session: AsyncSession, user_id: UUID) -> None:
    """Remove the user's id and name from every line, so that the owners' devices drop them too."""
    is_spoken_by_user = Utterance.speaker_id == user_id
    # Locking in a fixed order prevents a deadlock between two deletions.
    owner_ids = await session.scalars(
        select(Utterance.owner_id).where(is_spoken_by_user).distinct().order_by(Utterance.owner_id)
    )
    for owner_id in owner_ids.all():
        if owner_id is not None:
            await lock_records(session, owner_id)
        lines = list(
            await session.scalars(select(Utterance).where(is_spoken_by_user, Utterance.owner_id == owner_id))
        )
        for line in lines:
            line.speaker_id = None
            line.speaker_name = None
        if owner_id is not None:
            await save_records(session, owner_id, lines)
    await session.flush()
