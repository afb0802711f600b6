from datetime import timedelta
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Request
from pydantic import AwareDatetime

from maju.accounts.dependencies import CurrentUser
from maju.context import Context
from maju.files.multipart import iterate_multipart_file
from maju.limits.dependencies import MEGABYTE, SMALL_BODY_SIZE, WRITES, limit_rate
from maju.limits.service import RateLimit
from maju.rooms import shared_files
from maju.rooms.schemas import SharedFilePage, SharedFileResponse

MAX_FILE_SIZE = 25 * MEGABYTE
UPLOADS = RateLimit(name="room_uploads", window=timedelta(minutes=10), per_subject=60, per_ip=2_000)

# The route reads the stream itself, so FastAPI cannot derive this.
UPLOAD_REQUEST_BODY = {
    "required": True,
    "content": {
        "multipart/form-data": {
            "schema": {
                "type": "object",
                "properties": {"file": {"type": "string", "format": "binary"}},
                "required": ["file"],
            }
        }
    },
}

router = APIRouter(prefix="/rooms/{room_id}/files", tags=["files"], max_body_size=SMALL_BODY_SIZE)


@router.get("")
async def list_room_files(
    context: Context, user: CurrentUser, room_id: UUID, cursor: AwareDatetime | None = None
) -> SharedFilePage:
    return await shared_files.list_files(context, room_id, user.id, cursor)


@router.post(
    "",
    status_code=201,
    max_body_size=MAX_FILE_SIZE + SMALL_BODY_SIZE,
    dependencies=[limit_rate(UPLOADS)],
    openapi_extra={"requestBody": UPLOAD_REQUEST_BODY},
)
async def upload_room_file(
    request: Request,
    context: Context,
    user: CurrentUser,
    room_id: UUID,
    name: Annotated[str, Query(min_length=1, max_length=255)],
) -> SharedFileResponse:
    """name is a parameter because clients encode a non-ASCII multipart filename in different ways."""
    content = iterate_multipart_file(request.headers.get("content-type", ""), request.stream(), MAX_FILE_SIZE)
    return await shared_files.share_file(context, room_id, user.id, name, content)


@router.get("/{file_id}")
async def get_room_file(
    context: Context, user: CurrentUser, room_id: UUID, file_id: UUID
) -> SharedFileResponse:
    return await shared_files.get_file(context, room_id, user.id, file_id)


@router.delete("/{file_id}", status_code=204, dependencies=[limit_rate(WRITES)])
async def delete_room_file(context: Context, user: CurrentUser, room_id: UUID, file_id: UUID) -> None:
    await shared_files.delete_file(context, room_id, user.id, file_id)
