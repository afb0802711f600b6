"""Generates songs in short steps, so that no worker thread waits for the engine and a crash loses nothing."""

import logging
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select, update

from maju.companion.models import CompanionMessage
from maju.context import AppContext
from maju.database import get_current_time
from maju.engines.errors import EngineError
from maju.engines.song_maker import SongAudio, SongGenerationError, SongMaker
from maju.errors import ApiError
from maju.songs.models import Song, SongStyle

LEASE_DURATION = timedelta(minutes=2)

STYLE_PROMPTS: dict[SongStyle, str] = {
    "pop": "upbeat pop, catchy chorus, bright synthesizers, clear vocals",
    "ballad": "slow emotional ballad, piano and strings, warm vocals",
    "trot": "Korean trot, cheerful two-beat rhythm, brass, expressive vibrato vocals",
    "rock": "energetic rock, electric guitars, live drums, powerful vocals",
    "hiphop": "hip hop, deep bass, crisp drums, rhythmic rap vocals",
    "acoustic": "gentle acoustic folk, guitar, soft intimate vocals",
}

logger = logging.getLogger(__name__)


async def poll_pending_songs(context: AppContext) -> None:
    async with context.database() as session:
        song_ids = await session.scalars(
            select(Song.id).where(Song.state == "pending", Song.lease_expires_at <= get_current_time())
        )
    for song_id in song_ids:
        await context.jobs.enqueue(advance_song, song_id)


async def advance_song(context: AppContext, song_id: UUID) -> None:
    """Submit the song if that has not happened, and store its audio if the engine has finished."""
    song = await _acquire_lease(context, song_id)
    if song is None:
        return
    try:
        if context.engines.song_maker is None or song.deadline < get_current_time():
            raise SongGenerationError(f"song {song_id} did not finish before {song.deadline}")
        if audio := await _fetch_audio(context, context.engines.song_maker, song):
            await _complete_song(context, song, audio)
        else:
            await _update_song(context, song_id, lease_expires_at=get_current_time())
    except (SongGenerationError, ApiError):
        logger.exception("song %s failed", song_id)
        await _update_song(context, song_id, state="failed", lease_expires_at=get_current_time())


async def _acquire_lease(context: AppContext, song_id: UUID) -> Song | None:
    now = get_current_time()
    async with context.database.begin() as session:
        return await session.scalar(
            update(Song)
            .where(Song.id == song_id, Song.state == "pending", Song.lease_expires_at <= now)
            .values(lease_expires_at=now + LEASE_DURATION)
            .returning(Song)
        )


async def _fetch_audio(context: AppContext, song_maker: SongMaker, song: Song) -> SongAudio | None:
    task_id = song.engine_task_id
    if task_id is None:
        task_id = await song_maker.submit_song(song.lyrics, STYLE_PROMPTS[song.style], song.language)
        await _update_song(context, song.id, engine_task_id=task_id)
    try:
        return await song_maker.fetch_song(task_id)
    except EngineError:
        # The engine's task outlives a failed poll; the deadline ends the retries.
        logger.exception("could not poll song %s", song.id)
        return None


async def _complete_song(context: AppContext, song: Song, audio: SongAudio) -> None:
    audio_file = await context.storage.save_file(song.user_id, audio.content, audio.media_type)
    async with context.database.begin() as session:
        stored_song = await session.get(Song, song.id, with_for_update=True)
        if stored_song and stored_song.state == "pending":
            stored_song.state = "ready"
            stored_song.audio_file_id = audio_file.id
            session.add(
                CompanionMessage(
                    user_id=song.user_id,
                    role="ai",
                    text=song.title,
                    language=song.language,
                    song_id=song.id,
                    audio_file_id=audio_file.id,
                )
            )
            return
    # The song was deleted during the download.
    await context.storage.delete_files([audio_file.id])


async def _update_song(context: AppContext, song_id: UUID, **values: object) -> None:
    async with context.database.begin() as session:
        await session.execute(update(Song).where(Song.id == song_id).values(values))
