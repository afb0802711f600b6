"""Who is in a room. Functions that take a Room require its row lock."""

from collections.abc import Collection
from datetime import timedelta
from typing import Literal
from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from maju.database import get_current_time
from maju.errors import NotFoundError
from maju.rooms.errors import (
    AbsentError,
    HostOnlyError,
    KickedError,
    RoomEndedError,
    RoomFullError,
    RoomLeftError,
)
from maju.rooms.events import append_event, lock_room
from maju.rooms.models import Participant, Room

PRESENCE_TIMEOUT = timedelta(seconds=60)

# The host always counts toward capacity, so the host can rejoin without exceeding it.
COUNTS_TOWARD_CAPACITY = (Participant.role == "host") | (Participant.status == "present")

SELECT_ROOM_AND_PARTICIPANT = (
    select(Room, Participant)
    .join(Participant)
    .where(Room.id == bindparam("room_id"), Participant.user_id == bindparam("user_id"))
)


async def get_participant(session: AsyncSession, room_id: UUID, user_id: UUID) -> Participant:
    """Return a participant who may read the room: one who joined it and was not kicked."""
    participant = await session.get(Participant, (room_id, user_id))
    if participant is None:
        raise NotFoundError("room")
    if participant.status == "kicked":
        raise KickedError
    return participant


async def get_room_and_participant(
    session: AsyncSession, room_id: UUID, user_id: UUID
) -> tuple[Room, Participant]:
    """As get_participant, with the room from the same snapshot."""
    rows = await session.execute(SELECT_ROOM_AND_PARTICIPANT, {"room_id": room_id, "user_id": user_id})
    row = rows.one_or_none()
    if row is None:
        raise NotFoundError("room")
    room, participant = row
    if participant.status == "kicked":
        raise KickedError
    return room, participant


def has_recent_presence(participant: Participant) -> bool:
    """Whether participant is present and cannot time out before the next heartbeats."""
    elapsed_time = get_current_time() - participant.last_seen_at
    return participant.status == "present" and elapsed_time < PRESENCE_TIMEOUT / 2


def check_can_write(room: Room, participant: Participant) -> None:
    if room.state == "ended":
        raise RoomEndedError
    if participant.status == "left" and participant.role != "host":
        raise RoomLeftError


async def lock_as_participant(
    session: AsyncSession, room_id: UUID, user_id: UUID
) -> tuple[Room, Participant]:
    """Lock an open room in which user_id is present."""
    room = await lock_room(session, room_id)
    participant = await get_participant(session, room_id, user_id)
    check_can_write(room, participant)
    if participant.status != "present" and participant.role != "host":
        raise AbsentError
    return room, participant


async def lock_as_host(session: AsyncSession, room_id: UUID, user_id: UUID) -> Room:
    room, participant = await lock_as_participant(session, room_id, user_id)
    if participant.role != "host":
        raise HostOnlyError
    return room


async def count_participants(session: AsyncSession, room: Room) -> int:
    statement = select(func.count()).where(Participant.room_id == room.id, COUNTS_TOWARD_CAPACITY)
    return (await session.execute(statement)).scalar_one()


async def admit_participant(session: AsyncSession, room: Room, participant: Participant) -> None:
    """Make participant, new or returning, present. Raises RoomFullError."""
    if participant.status != "present":
        await release_absent_participants(session, room)
        if participant.role != "host" and await count_participants(session, room) >= room.capacity:
            raise RoomFullError(room.capacity)
        participant.status = "present"
        participant.left_at = None
        participant.leave_sequence = None
        session.add(participant)
        await append_event(session, room, "join", participant.user_id)
    participant.last_seen_at = get_current_time()


async def remove_participant(
    session: AsyncSession, room: Room, participant: Participant, status: Literal["absent", "left", "kicked"]
) -> None:
    """Every departure passes through here. The event closes the participant's sockets."""
    participant.status = status
    participant.left_at = get_current_time()
    await append_event(session, room, "kick" if status == "kicked" else "leave", participant.user_id)
    if status != "absent" and participant.role != "host":
        participant.leave_sequence = room.last_sequence


def match_timed_out_participants() -> ColumnElement[bool]:
    deadline = get_current_time() - PRESENCE_TIMEOUT
    return (Participant.status == "present") & (Participant.last_seen_at < deadline)


async def release_absent_participants(session: AsyncSession, room: Room) -> None:
    participants = await session.scalars(
        select(Participant).where(Participant.room_id == room.id, match_timed_out_participants())
    )
    for participant in participants.all():
        await remove_participant(session, room, participant, "absent")


async def record_presence(session: AsyncSession, room: Room, connected_user_ids: Collection[UUID]) -> None:
    """Record one heartbeat of a process. A call with someone connected keeps the room active."""
    if room.state == "ended":
        return
    await session.execute(
        update(Participant)
        .where(Participant.room_id == room.id, Participant.user_id.in_(connected_user_ids))
        .values(last_seen_at=get_current_time())
    )
    if room.call_state != "none":
        room.last_activity_at = get_current_time()
    await release_absent_participants(session, room)
