"""Files that the participants of a Plus room share."""

import re
import unicodedata
from collections.abc import AsyncIterable
from datetime import datetime
from uuid import UUID

from sqlalchemy import Select, delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from maju.context import AppContext
from maju.errors import ApiError, NotFoundError
from maju.rooms.errors import HostOnlyError, PlusRequiredError
from maju.rooms.events import append_event, lock_room
from maju.rooms.models import Participant, Room, SharedFile
from maju.rooms.participants import check_can_write, get_participant
from maju.rooms.queries import get_host_plan
from maju.rooms.schemas import SharedFilePage, SharedFileResponse

FILE_PAGE_SIZE = 50
# With a download name, this type makes a browser save the file instead of rendering it.
SHARED_FILE_CONTENT_TYPE = "application/octet-stream"
# Path separators, control characters, and the direction overrides that can disguise an extension.
UNSAFE_NAME_CHARACTERS = re.compile(r"[/\\\x00-\x1f\x7f\u202a-\u202e\u2066-\u2069]")


def sanitize_file_name(name: str) -> str:
    # Apple file systems report decomposed Hangul, which other systems draw as separate letters.
    safe_name = UNSAFE_NAME_CHARACTERS.sub("_", unicodedata.normalize("NFC", name)).strip()
    if not safe_name.strip("."):
        raise ApiError(422, "invalid_input", "name must contain more than dots and spaces")
    return safe_name


async def lock_for_upload(session: AsyncSession, room_id: UUID, user_id: UUID) -> tuple[Room, Participant]:
    """An absent participant may upload: a phone's file picker can suspend the app past the timeout."""
    room = await lock_room(session, room_id)
    uploader = await get_participant(session, room_id, user_id)
    check_can_write(room, uploader)
    if await get_host_plan(session, room) != "plus":
        raise PlusRequiredError
    return room, uploader


def describe_file(context: AppContext, file: SharedFile, uploader_name: str) -> SharedFileResponse:
    return SharedFileResponse(
        id=file.id,
        room_id=file.room_id,
        uploader_id=file.uploader_id,
        uploader_name=uploader_name,
        name=file.name,
        size_bytes=file.size_bytes,
        url=context.storage.create_signed_url(file.id),
        created_at=file.created_at,
    )


async def share_file(
    context: AppContext, room_id: UUID, user_id: UUID, name: str, content: AsyncIterable[bytes]
) -> SharedFileResponse:
    """Permission is checked before content is read, and again after, because an upload takes time."""
    name = sanitize_file_name(name)
    async with context.database.begin() as session:
        await lock_for_upload(session, room_id, user_id)
    stored_file = await context.storage.save_file(user_id, content, SHARED_FILE_CONTENT_TYPE, name)
    file = SharedFile(
        id=stored_file.id, room_id=room_id, uploader_id=user_id, name=name, size_bytes=stored_file.size_bytes
    )
    try:
        async with context.database.begin() as session:
            room, uploader = await lock_for_upload(session, room_id, user_id)
            session.add(file)
            await append_event(session, room, "file", user_id)
    except ApiError:
        await context.storage.delete_files([stored_file.id])
        raise
    return describe_file(context, file, uploader.display_name)


def select_visible_files(reader: Participant) -> Select[SharedFile, str]:
    """Select (file, uploader name). A member who has left sees no file that was shared later."""
    statement = (
        select(SharedFile, Participant.display_name)
        .join(
            Participant,
            (Participant.room_id == SharedFile.room_id) & (Participant.user_id == SharedFile.uploader_id),
        )
        .where(SharedFile.room_id == reader.room_id)
    )
    if reader.status == "left" and reader.role != "host":
        return statement.where(SharedFile.created_at <= reader.left_at)
    return statement


async def list_files(
    context: AppContext, room_id: UUID, user_id: UUID, cursor: datetime | None
) -> SharedFilePage:
    async with context.database() as session:
        statement = select_visible_files(await get_participant(session, room_id, user_id))
        if cursor:
            statement = statement.where(SharedFile.created_at < cursor)
        rows = await session.execute(statement.order_by(SharedFile.created_at.desc()).limit(FILE_PAGE_SIZE))
    files = [describe_file(context, file, uploader_name) for file, uploader_name in rows]
    next_cursor = files[-1].created_at if len(files) == FILE_PAGE_SIZE else None
    return SharedFilePage(files=files, next_cursor=next_cursor)


async def get_file(context: AppContext, room_id: UUID, user_id: UUID, file_id: UUID) -> SharedFileResponse:
    async with context.database() as session:
        statement = select_visible_files(await get_participant(session, room_id, user_id))
        row = (await session.execute(statement.where(SharedFile.id == file_id))).first()
    if row is None:
        raise NotFoundError("file")
    return describe_file(context, *row)


async def delete_file(context: AppContext, room_id: UUID, user_id: UUID, file_id: UUID) -> None:
    """The uploader or the host deletes a file, also after the end, which frees the uploader's quota."""
    file = await get_file(context, room_id, user_id, file_id)
    async with context.database.begin() as session:
        room = await lock_room(session, room_id)
        if user_id not in (file.uploader_id, room.host_id):
            raise HostOnlyError
        await session.execute(delete(SharedFile).where(SharedFile.id == file_id))
        await append_event(session, room, "participants")
    await context.storage.delete_files([file_id])
