from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import timedelta
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, FastAPI, Query, Request, WebSocket
from pydantic import AwareDatetime

from maju.accounts.dependencies import CurrentUser
from maju.accounts.models import User
from maju.context import Context
from maju.limits.dependencies import SMALL_BODY_SIZE, WRITES, get_caller, limit_rate
from maju.limits.service import RateLimit
from maju.rooms import queries, service
from maju.rooms.codes import resolve_code
from maju.rooms.relay import open_relays
from maju.rooms.schemas import (
    ParticipantUpdate,
    RoomCreate,
    RoomJoin,
    RoomLookup,
    RoomPage,
    RoomPreview,
    RoomResponse,
    RoomUpdate,
)
from maju.rooms.socket import RoomSocket
from maju.sockets import serve_socket

ROOM_CREATIONS = RateLimit(name="room_creations", window=timedelta(minutes=10), per_subject=60, per_ip=2_000)
# Bounds the concurrent guesses that start before the first failure is counted.
CODE_ATTEMPTS = RateLimit(
    name="room_code_attempts", window=timedelta(minutes=1), per_subject=60, per_ip=2_000
)


@asynccontextmanager
async def create_relays(app: FastAPI) -> AsyncIterator[None]:
    async with open_relays(app.state.context) as app.state.room_relays:
        yield


router = APIRouter(prefix="/rooms", tags=["rooms"], max_body_size=SMALL_BODY_SIZE, lifespan=create_relays)


@router.get("")
async def list_rooms(context: Context, user: CurrentUser, cursor: AwareDatetime | None = None) -> RoomPage:
    return await queries.list_rooms(context, user.id, cursor)


@router.post("", status_code=201, dependencies=[limit_rate(ROOM_CREATIONS)])
async def create_room(context: Context, user: CurrentUser, body: RoomCreate) -> RoomResponse:
    return await service.create_room(context, user, body)


@router.post("/preview", dependencies=[limit_rate(CODE_ATTEMPTS)])
async def preview_room(
    request: Request, context: Context, user: CurrentUser, body: RoomLookup
) -> RoomPreview:
    room_id = await resolve_code(context, get_caller(request, user.id), body.code)
    return await queries.preview_room(context, room_id)


@router.post("/join", dependencies=[limit_rate(CODE_ATTEMPTS)])
async def join_room(request: Request, context: Context, user: CurrentUser, body: RoomJoin) -> RoomResponse:
    room_id = await resolve_code(context, get_caller(request, user.id), body.code)
    return await service.join_room(context, room_id, user.id, body)


@router.get("/{room_id}")
async def get_room(context: Context, user: CurrentUser, room_id: UUID) -> RoomResponse:
    return await queries.get_room(context, room_id, user.id)


@router.patch("/{room_id}", status_code=204, dependencies=[limit_rate(WRITES)])
async def update_room(context: Context, user: CurrentUser, room_id: UUID, body: RoomUpdate) -> None:
    await service.change_capacity(context, room_id, user.id, body.capacity)


@router.post("/{room_id}/end", status_code=204, dependencies=[limit_rate(WRITES)])
async def end_room(context: Context, user: CurrentUser, room_id: UUID) -> None:
    await service.end_room(context, room_id, user.id)


@router.post("/{room_id}/leave", status_code=204, dependencies=[limit_rate(WRITES)])
async def leave_room(context: Context, user: CurrentUser, room_id: UUID) -> None:
    await service.leave_room(context, room_id, user.id)


@router.patch("/{room_id}/participants/me", status_code=204, dependencies=[limit_rate(WRITES)])
async def update_participant(
    context: Context, user: CurrentUser, room_id: UUID, body: ParticipantUpdate
) -> None:
    await service.change_language(context, room_id, user.id, body.language)


@router.delete("/{room_id}/participants/{user_id}", status_code=204, dependencies=[limit_rate(WRITES)])
async def kick_participant(context: Context, user: CurrentUser, room_id: UUID, user_id: UUID) -> None:
    await service.kick_participant(context, room_id, user.id, user_id)


@router.websocket("/{room_id}/socket")
async def open_room_socket(
    websocket: WebSocket,
    context: Context,
    room_id: UUID,
    last_utterance_id: Annotated[UUID | None, Query(alias="after")] = None,
) -> None:
    async def serve_user(user: User) -> None:
        socket = RoomSocket(
            websocket=websocket,
            context=context,
            relays=websocket.app.state.room_relays,
            room_id=room_id,
            user_id=user.id,
        )
        await socket.serve(last_utterance_id)

    await serve_socket(websocket, context, serve_user)
