from uuid import UUID

from fastapi import APIRouter, WebSocket

from maju.calls.models import CallKind
from maju.calls.socket import serve_call
from maju.context import Context
from maju.sockets import serve_socket

router = APIRouter()


@router.websocket("/rooms/{room_id}/call")
async def open_call_socket(websocket: WebSocket, context: Context, room_id: UUID, kind: CallKind) -> None:
    await serve_socket(
        websocket, context, lambda user: serve_call(websocket, context, room_id, user.id, kind)
    )
