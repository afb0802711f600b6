"""Who is in a room's call, and who may be."""

import logging
import re
from collections.abc import Sequence
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from maju.calls.models import CallKind, CallMember
from maju.calls.schemas import DevicesChanged
from maju.context import AppContext
from maju.database import get_current_time
from maju.engines.call_media import CallMedia
from maju.engines.errors import EngineError
from maju.errors import ApiError, NotFoundError
from maju.notifications import notify_topic
from maju.rooms.errors import PlusRequiredError, RoomLeftError
from maju.rooms.events import append_event, get_room_topic, lock_room
from maju.rooms.models import Room
from maju.rooms.participants import check_can_write, get_participant
from maju.rooms.queries import get_host_plan

ALLOWED_MEDIA_SECTIONS: dict[CallKind, list[list[str]]] = {
    "voice": [["audio"]],
    "video": [["audio"], ["audio", "video"]],
}
MEDIA_SECTION_PATTERN = re.compile(r"(?:^|[\r\n])[ \t]*m=\s*(\S*)", re.IGNORECASE)

logger = logging.getLogger(__name__)


def get_call_media(context: AppContext) -> CallMedia:
    if context.engines.call_media is None:
        raise ApiError(501, "calls_unavailable", "JANUS_URL is not set")
    return context.engines.call_media


def check_offer(sdp: str, kind: CallKind) -> None:
    """Janus has no audio-only room option, so video is kept out of a voice call here."""
    if MEDIA_SECTION_PATTERN.findall(sdp) not in ALLOWED_MEDIA_SECTIONS[kind]:
        raise ApiError(422, "invalid_input", f"the offer's media sections are not allowed for kind {kind}")


async def check_access(session: AsyncSession, room: Room, user_id: UUID, kind: CallKind) -> None:
    participant = await get_participant(session, room.id, user_id)
    check_can_write(room, participant)
    if participant.status != "present" and participant.role != "host":
        raise RoomLeftError
    if kind == "video" and await get_host_plan(session, room) != "plus":
        raise PlusRequiredError


async def list_members(session: AsyncSession, room_id: UUID) -> Sequence[CallMember]:
    statement = select(CallMember).where(CallMember.room_id == room_id).order_by(CallMember.joined_at)
    return (await session.scalars(statement)).all()


async def publish_call_state(session: AsyncSession, room: Room) -> None:
    """Derive call_state of room, which session has locked, from its members."""
    kinds = {member.kind for member in await list_members(session, room.id)}
    if room.state == "open":
        room.call_state = "video" if "video" in kinds else "voice" if kinds else "none"
        await append_event(session, room, "callState")


async def join_call(context: AppContext, room_id: UUID, user_id: UUID, kind: CallKind) -> CallMember:
    """Replaces the user's earlier member, which a reconnection or another device leaves behind."""
    async with context.database.begin() as session:
        room = await lock_room(session, room_id)
        await check_access(session, room, user_id, kind)
        call_id = await session.scalar(
            select(CallMember.call_id).where(CallMember.room_id == room_id).limit(1)
        )
        await session.execute(
            delete(CallMember).where(CallMember.room_id == room_id, CallMember.user_id == user_id)
        )
        member = CallMember(call_id=call_id or uuid4(), room_id=room_id, user_id=user_id, kind=kind)
        session.add(member)
        await publish_call_state(session, room)
    return member


async def remove_members(context: AppContext, room_id: UUID, condition: ColumnElement[bool]) -> None:
    """Remove the members that match condition, and close the call if none remains."""
    async with context.database.begin() as session:
        room = await lock_room(session, room_id)
        call_id = await session.scalar(
            delete(CallMember).where(CallMember.room_id == room_id, condition).returning(CallMember.call_id)
        )
        await publish_call_state(session, room)
        has_members = bool(await list_members(session, room_id))
    if call_id and not has_members:
        try:
            await get_call_media(context).close_call(call_id)
        except EngineError:
            logger.exception("could not close call %s", call_id)


async def update_devices(context: AppContext, member: CallMember, devices: DevicesChanged) -> None:
    async with context.database.begin() as session:
        await session.execute(
            update(CallMember)
            .where(CallMember.id == member.id)
            .values(is_muted=devices.is_muted, is_camera_on=devices.is_camera_on and member.kind == "video")
        )
        await notify_topic(session, get_room_topic(member.room_id))


async def renew_membership(context: AppContext, member: CallMember) -> Sequence[CallMember]:
    """Return the call's members, or raise the reason why member must leave it."""
    async with context.database.begin() as session:
        room = await session.get(Room, member.room_id)
        if room is None:
            raise NotFoundError("room")
        await check_access(session, room, member.user_id, member.kind)
        members = await list_members(session, member.room_id)
        current_id = next((other.id for other in members if other.user_id == member.user_id), None)
        if current_id is None:
            raise ApiError(408, "timeout", "the call member expired and must reconnect")
        if current_id != member.id:
            raise ApiError(409, "call_replaced", "the user joined the call on another socket")
        await session.execute(
            update(CallMember).where(CallMember.id == member.id).values(last_seen_at=get_current_time())
        )
    return members
