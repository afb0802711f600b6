"""The life cycle of a room, and what its participants do in it."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from maju.accounts.models import User
from maju.context import AppContext
from maju.conversations.models import Conversation
from maju.conversations.service import create_room_conversation
from maju.conversations.tasks import enqueue_summaries
from maju.database import get_current_time
from maju.errors import ApiError, NotFoundError
from maju.languages import LanguageCode
from maju.rooms.codes import UnknownCodeError, assign_code
from maju.rooms.errors import KickedError, PlusRequiredError, RoomFullError
from maju.rooms.events import append_event, lock_room
from maju.rooms.messages import SendSpeechStateMessage
from maju.rooms.models import Participant, ParticipantRole, Room
from maju.rooms.participants import (
    admit_participant,
    count_participants,
    get_participant,
    lock_as_host,
    lock_as_participant,
    remove_participant,
)
from maju.rooms.queries import describe_room, get_host_plan, restrict_room
from maju.rooms.schemas import CAPACITY_LIMITS, RoomCreate, RoomJoin, RoomResponse


def build_participant(room: Room, user_id: UUID, role: ParticipantRole) -> Participant:
    return Participant(
        room_id=room.id, user_id=user_id, role=role, status="absent", join_sequence=room.last_sequence
    )


async def create_room(context: AppContext, host: User, body: RoomCreate) -> RoomResponse:
    room = Room(
        host_id=host.id,
        title=body.title,
        type=body.type,
        dialect=body.dialect,
        capacity=CAPACITY_LIMITS[host.plan],
    )
    async with context.database.begin() as session:
        await assign_code(session, room)
        participant = build_participant(room, host.id, "host")
        participant.display_name, participant.language = body.display_name, body.language
        await admit_participant(session, room, participant)
        return await describe_room(session, room)


async def join_room(context: AppContext, room_id: UUID, user_id: UUID, body: RoomJoin) -> RoomResponse:
    try:
        async with context.database.begin() as session:
            room = await lock_room(session, room_id)
            # A kick or the end of the room may have committed since the code was resolved.
            if room.code != body.code or room.state == "ended":
                raise UnknownCodeError
            participant = await session.get(Participant, (room_id, user_id))
            participant = participant or build_participant(room, user_id, "member")
            if participant.status == "kicked":
                raise KickedError
            participant.display_name, participant.language = body.display_name, body.language
            if participant.status == "present":
                await append_event(session, room, "participants")
            await admit_participant(session, room, participant)
            room.last_activity_at = get_current_time()
            return restrict_room(await describe_room(session, room), is_host=participant.role == "host")
    except RoomFullError:
        async with context.database.begin() as session:
            await append_event(session, await lock_room(session, room_id), "joinRefused")
        raise


async def leave_room(context: AppContext, room_id: UUID, user_id: UUID) -> None:
    async with context.database.begin() as session:
        room = await lock_room(session, room_id)
        participant = await get_participant(session, room_id, user_id)
        if room.state == "open" and participant.status != "left":
            await remove_participant(session, room, participant, "left")


async def change_language(context: AppContext, room_id: UUID, user_id: UUID, language: LanguageCode) -> None:
    async with context.database.begin() as session:
        room, participant = await lock_as_participant(session, room_id, user_id)
        participant.language = language
        await append_event(session, room, "participants")


async def kick_participant(context: AppContext, room_id: UUID, host_id: UUID, user_id: UUID) -> None:
    """The code changes too, because the kicked person could return under a new guest account."""
    async with context.database.begin() as session:
        room = await lock_as_host(session, room_id, host_id)
        participant = await session.get(Participant, (room_id, user_id))
        if participant is None or participant.role == "host":
            raise NotFoundError("member")
        if participant.status != "kicked":
            await assign_code(session, room)
            await remove_participant(session, room, participant, "kicked")


async def change_capacity(context: AppContext, room_id: UUID, host_id: UUID, capacity: int) -> None:
    async with context.database.begin() as session:
        room = await lock_as_host(session, room_id, host_id)
        if capacity > CAPACITY_LIMITS[await get_host_plan(session, room)]:
            raise PlusRequiredError
        participant_count = await count_participants(session, room)
        if capacity < participant_count:
            raise ApiError(409, "capacity_too_low", f"capacity must be at least {participant_count}")
        room.capacity = capacity
        await append_event(session, room, "participants")


async def apply_plan_change(session: AsyncSession, host_id: UUID) -> None:
    """Update the open rooms of host_id, in the transaction that changed that user's plan.

    An upgrade keeps a capacity that the host had lowered. A downgrade removes no participant.
    """
    room_ids = await session.scalars(
        select(Room.id).where(Room.host_id == host_id, Room.state == "open").order_by(Room.id)
    )
    for room_id in room_ids.all():
        room = await lock_room(session, room_id)
        if room.capacity >= CAPACITY_LIMITS["free"]:
            room.capacity = CAPACITY_LIMITS[await get_host_plan(session, room)]
        await append_event(session, room, "participants")


async def mark_room_ended(session: AsyncSession, room: Room) -> None:
    """Every end of a room passes through here, under its row lock."""
    room.state = "ended"
    room.call_state = "none"
    room.ended_at = get_current_time()
    await append_event(session, room, "end")


async def end_locked_room(session: AsyncSession, room: Room) -> None:
    """End room and turn its transcript into the host's note, whose summary is left pending."""
    await mark_room_ended(session, room)
    host = await session.get_one(Participant, (room.id, room.host_id))
    await create_room_conversation(
        session,
        room_id=room.id,
        host_id=room.host_id,
        language=host.language,
        title=room.title,
        created_at=room.created_at,
    )


async def end_room(context: AppContext, room_id: UUID, host_id: UUID) -> None:
    async with context.database.begin() as session:
        await end_locked_room(session, await lock_as_host(session, room_id, host_id))
    await enqueue_summaries(context, Conversation.room_id == room_id)


async def report_speech_state(
    context: AppContext, room_id: UUID, speaker_id: UUID, message: SendSpeechStateMessage
) -> None:
    async with context.database.begin() as session:
        room, _ = await lock_as_participant(session, room_id, speaker_id)
        await append_event(session, room, message.type, speaker_id)
