"""Relays one member's signalling. Their media session ends with the socket, whatever closes it."""

import asyncio
from contextlib import suppress
from datetime import timedelta
from uuid import UUID

from fastapi import WebSocket
from pydantic import TypeAdapter

from maju.calls import service
from maju.calls.ice_servers import create_ice_servers
from maju.calls.models import CallKind, CallMember
from maju.calls.schemas import CallClientMessage, CallJoined, CallMemberResponse, CallMembers
from maju.context import AppContext
from maju.engines.call_media import MediaSession
from maju.limits.dependencies import get_caller
from maju.limits.service import RateLimit, consume_rate_limit
from maju.rooms.events import get_room_topic
from maju.sockets import receive_frame, run_until_first_exit

HEARTBEAT_INTERVAL_SECONDS = 5
CALL_MESSAGES = RateLimit(name="call_messages", window=timedelta(minutes=1), per_subject=600)

client_message_adapter: TypeAdapter[CallClientMessage] = TypeAdapter(CallClientMessage)


async def relay_client_messages(
    websocket: WebSocket, context: AppContext, member: CallMember, media: MediaSession
) -> None:
    while True:
        message = client_message_adapter.validate_json(await receive_frame(websocket))
        await consume_rate_limit(context, CALL_MESSAGES, get_caller(websocket, member.user_id))
        match message.type:
            case "publisherOffer":
                service.check_offer(message.sdp, member.kind)
                await media.publish_offer(message.sdp)
            case "subscriberAnswer":
                await media.answer_offer(message.sdp)
            case "candidate":
                await media.add_candidate(message.role, message.candidate)
            case "devices":
                await service.update_devices(context, member, message)


async def relay_media_events(websocket: WebSocket, media: MediaSession) -> None:
    async for event in media.receive_events():
        await websocket.send_text(event.model_dump_json())


async def watch_membership(websocket: WebSocket, context: AppContext, member: CallMember) -> None:
    """Raises when the member is kicked or replaced, the room ends, or the plan no longer allows video."""
    with context.notifications.subscribe(get_room_topic(member.room_id)) as signal:
        while True:
            signal.clear()
            members = await service.renew_membership(context, member)
            message = CallMembers(
                type="members", members=list(map(CallMemberResponse.model_validate, members))
            )
            # A client that stops reading must not postpone the next check.
            with suppress(TimeoutError):
                async with asyncio.timeout(HEARTBEAT_INTERVAL_SECONDS):
                    await websocket.send_text(message.model_dump_json())
                    await signal.wait()


async def serve_call(
    websocket: WebSocket, context: AppContext, room_id: UUID, user_id: UUID, kind: CallKind
) -> None:
    call_media = service.get_call_media(context)
    member = await service.join_call(context, room_id, user_id, kind)
    try:
        async with call_media.open_session(member.call_id, member.id) as media:
            joined = CallJoined(type="joined", ice_servers=create_ice_servers(context.settings, member.id))
            await websocket.send_text(joined.model_dump_json())
            await run_until_first_exit(
                relay_client_messages(websocket, context, member, media),
                relay_media_events(websocket, media),
                watch_membership(websocket, context, member),
            )
    finally:
        await service.remove_members(context, room_id, CallMember.id == member.id)
