from datetime import timedelta
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from maju.accounts.models import User
from maju.context import AppContext
from maju.database import get_current_time
from maju.errors import ApiError, NotFoundError
from maju.songs.models import Song
from maju.songs.schemas import SongCreate, SongResponse
from maju.songs.tasks import advance_song

MAX_SONG_COUNT = 50
GENERATION_TIMEOUT = timedelta(minutes=15)


def describe_song(context: AppContext, song: Song) -> SongResponse:
    return SongResponse(
        id=song.id,
        title=song.title,
        lyrics=song.lyrics,
        style=song.style,
        language=song.language,
        state=song.state,
        audio_url=context.storage.create_signed_url(song.audio_file_id) if song.audio_file_id else None,
        created_at=song.created_at,
    )


async def list_songs(context: AppContext, user_id: UUID) -> list[Song]:
    async with context.database() as session:
        return list(
            await session.scalars(
                select(Song).where(Song.user_id == user_id).order_by(Song.created_at.desc())
            )
        )


async def get_song(context: AppContext, user_id: UUID, song_id: UUID) -> Song:
    async with context.database() as session:
        return _require_owner(await session.get(Song, song_id), user_id)


async def create_song(context: AppContext, user: User, body: SongCreate) -> Song:
    _require_song_maker(context)
    async with context.database.begin() as session:
        # The user's row lock serializes the quota check and retries of one id.
        await session.get_one(User, user.id, with_for_update={"key_share": True})
        if existing_song := await session.get(Song, body.id):
            return _require_owner(existing_song, user.id)
        await _check_quota(session, user.id)
        song = Song(
            id=body.id,
            user_id=user.id,
            lyrics=body.lyrics,
            style=body.style,
            language=body.language or user.ui_language,
            deadline=get_current_time() + GENERATION_TIMEOUT,
        )
        session.add(song)
    await context.jobs.enqueue(advance_song, song.id)
    return song


async def retry_song(context: AppContext, user_id: UUID, song_id: UUID) -> Song:
    _require_song_maker(context)
    async with context.database.begin() as session:
        song = _require_owner(await session.get(Song, song_id, with_for_update=True), user_id)
        if song.state != "failed":
            return song
        song.state = "pending"
        song.engine_task_id = None
        song.deadline = get_current_time() + GENERATION_TIMEOUT
    await context.jobs.enqueue(advance_song, song.id)
    return song


async def delete_song(context: AppContext, user_id: UUID, song_id: UUID) -> None:
    async with context.database.begin() as session:
        song = _require_owner(await session.get(Song, song_id, with_for_update=True), user_id)
        await session.delete(song)
    if song.audio_file_id:
        await context.storage.delete_files([song.audio_file_id])


def _require_owner(song: Song | None, user_id: UUID) -> Song:
    if song is None or song.user_id != user_id:
        raise NotFoundError("song")
    return song


def _require_song_maker(context: AppContext) -> None:
    if context.engines.song_maker is None:
        raise ApiError(503, "songs_unavailable", "SONG_URL is not set")


async def _check_quota(session: AsyncSession, user_id: UUID) -> None:
    song_count = await session.scalar(select(func.count()).where(Song.user_id == user_id))
    if song_count is not None and song_count >= MAX_SONG_COUNT:
        raise ApiError(422, "song_quota_exceeded", f"a user may keep {MAX_SONG_COUNT} songs")
