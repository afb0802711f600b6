"""Authentication and lifetime of a WebSocket.

A client offers the subprotocols ["maju.v1", token], because browsers cannot send headers. An ApiError
closes the socket with code 4000 + its HTTP status, and its code as the reason.
"""

import asyncio
from collections.abc import Callable, Coroutine
from contextlib import suppress
from datetime import timedelta
from uuid import UUID

from fastapi import WebSocket, WebSocketDisconnect
from fastapi.websockets import WebSocketState
from pydantic import ValidationError

from maju.accounts.models import User
from maju.accounts.service import (
    AccountDeletedError,
    InvalidTokenError,
    authenticate_token,
    get_account_topic,
    get_active_user,
)
from maju.context import AppContext
from maju.error_handlers import DATABASE_ERRORS
from maju.errors import ApiError
from maju.limits.dependencies import get_caller
from maju.limits.service import RateLimit, consume_rate_limit

SUBPROTOCOL = "maju.v1"
ERROR_CLOSE_CODE_OFFSET = 4000
ACCOUNT_DELETED_CLOSE_CODE = 4410
NORMAL_CLOSE_CODE = 1000

SOCKET_CONNECTIONS = RateLimit(
    name="socket_connections", window=timedelta(minutes=1), per_subject=120, per_ip=6_000
)


async def run_until_first_exit(*coroutines: Coroutine[None, None, None]) -> None:
    """Run coroutines concurrently. When one returns or raises, cancel the others and do as it did."""
    tasks = [asyncio.create_task(coroutine) for coroutine in coroutines]
    try:
        finished_tasks, _ = await asyncio.wait(tasks, return_when=asyncio.FIRST_COMPLETED)
    finally:
        for task in tasks:
            task.cancel()
        await asyncio.gather(*tasks, return_exceptions=True)
    finished_tasks.pop().result()


async def watch_account_deletion(context: AppContext, user_id: UUID) -> None:
    with context.notifications.subscribe(get_account_topic(user_id)) as signal:
        while True:
            await signal.wait()
            signal.clear()
            await get_active_user(context, user_id)


async def close_socket(websocket: WebSocket, code: int, reason: str = "") -> None:
    if websocket.client_state == websocket.application_state == WebSocketState.CONNECTED:
        with suppress(WebSocketDisconnect):
            await websocket.close(code, reason)


async def serve_socket(
    websocket: WebSocket, context: AppContext, handle_user: Callable[[User], Coroutine[None, None, None]]
) -> None:
    """Accept websocket and run handle_user until it exits, the client leaves or the account is deleted."""
    offered_protocols = websocket.scope["subprotocols"]
    # Accepting first lets a browser read the close code, which it cannot do for a refused handshake.
    await websocket.accept(SUBPROTOCOL if SUBPROTOCOL in offered_protocols else None)
    try:
        if len(offered_protocols) != 2:
            raise InvalidTokenError
        user = await authenticate_token(context, offered_protocols[1])
        await consume_rate_limit(context, SOCKET_CONNECTIONS, get_caller(websocket, user.id))
        await run_until_first_exit(handle_user(user), watch_account_deletion(context, user.id))
        await close_socket(websocket, NORMAL_CLOSE_CODE)
    except WebSocketDisconnect:
        return
    except AccountDeletedError as error:
        await close_socket(websocket, ACCOUNT_DELETED_CLOSE_CODE, error.code)
    except ApiError as error:
        await close_socket(websocket, ERROR_CLOSE_CODE_OFFSET + error.status_code, error.code)
    except ValidationError:
        await close_socket(websocket, ERROR_CLOSE_CODE_OFFSET + 422, "invalid_input")
    except DATABASE_ERRORS:
        await close_socket(websocket, ERROR_CLOSE_CODE_OFFSET + 503, "server_unavailable")


async def receive_frame(websocket: WebSocket) -> str | bytes:
    """Return the next text or binary frame."""
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(message["code"])
    frame: str | bytes = message["bytes"] if message.get("text") is None else message["text"]
    return frame
