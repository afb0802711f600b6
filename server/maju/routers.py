"""Every route and socket message of the API."""

from typing import Any

from maju.accounts.router import router as accounts_router
from maju.billing.router import router as billing_router
from maju.calls.router import router as calls_router
from maju.calls.schemas import CallClientMessage, CallServerMessage
from maju.companion.router import router as companion_router
from maju.companion.schemas import ReplyEvent
from maju.files.content_router import router as file_content_router
from maju.games.router import router as games_router
from maju.health.router import router as health_router
from maju.interpretation.messages import InterpreterClientMessage, InterpreterServerMessage
from maju.interpretation.router import router as interpretation_router
from maju.rooms.files_router import router as room_files_router
from maju.rooms.messages import RoomClientMessage, RoomServerMessage
from maju.rooms.router import router as rooms_router
from maju.songs.router import router as songs_router
from maju.sync.router import router as sync_router

ROUTERS = [
    accounts_router,
    billing_router,
    calls_router,
    companion_router,
    file_content_router,
    games_router,
    health_router,
    interpretation_router,
    room_files_router,
    rooms_router,
    songs_router,
    sync_router,
]

# Schema name to type. OpenAPI has no sockets, so these are exported for the app's generated types.
SOCKET_MESSAGE_TYPES: dict[str, Any] = {
    "CallClientMessage": CallClientMessage,
    "CallServerMessage": CallServerMessage,
    "InterpreterClientMessage": InterpreterClientMessage,
    "InterpreterServerMessage": InterpreterServerMessage,
    "ReplyEvent": ReplyEvent,
    "RoomClientMessage": RoomClientMessage,
    "RoomServerMessage": RoomServerMessage,
}
