from datetime import timedelta
from uuid import UUID

from fastapi import APIRouter

from maju.accounts.dependencies import CurrentUser
from maju.context import Context
from maju.limits.dependencies import KILOBYTE, WRITES, limit_rate
from maju.limits.service import RateLimit
from maju.songs import service
from maju.songs.schemas import SongCreate, SongResponse

SONG_GENERATIONS = RateLimit(name="song_generations", window=timedelta(hours=1), per_subject=10, per_ip=600)

router = APIRouter(prefix="/songs", tags=["songs"], max_body_size=32 * KILOBYTE)


@router.get("")
async def list_songs(context: Context, user: CurrentUser) -> list[SongResponse]:
    """Newest first. The quota keeps the list within one page."""
    return [service.describe_song(context, song) for song in await service.list_songs(context, user.id)]


@router.post("", dependencies=[limit_rate(SONG_GENERATIONS)])
async def create_song(context: Context, user: CurrentUser, body: SongCreate) -> SongResponse:
    return service.describe_song(context, await service.create_song(context, user, body))


@router.get("/{song_id}")
async def get_song(context: Context, user: CurrentUser, song_id: UUID) -> SongResponse:
    return service.describe_song(context, await service.get_song(context, user.id, song_id))


@router.post("/{song_id}/retry", dependencies=[limit_rate(SONG_GENERATIONS)])
async def retry_song(context: Context, user: CurrentUser, song_id: UUID) -> SongResponse:
    return service.describe_song(context, await service.retry_song(context, user.id, song_id))


@router.delete("/{song_id}", status_code=204, dependencies=[limit_rate(WRITES)])
async def delete_song(context: Context, user: CurrentUser, song_id: UUID) -> None:
    await service.delete_song(context, user.id, song_id)
