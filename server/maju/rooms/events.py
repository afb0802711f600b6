"""A room's event log. Sequence numbers are assigned under the room's row lock, so they commit in order."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from maju.conversations.models import Utterance
from maju.database import get_current_time
from maju.errors import NotFoundError
from maju.notifications import notify_topic
from maju.rooms.models import Room, RoomEvent, RoomEventType

EVENT_PAGE_SIZE = 200
ACTIVITY_EVENT_TYPES = {"file", "callState"}

# Built once, because every process runs them for every event or reconnection.
SELECT_EVENTS = (
    select(RoomEvent, Utterance)
    .outerjoin(Utterance, Utterance.id == RoomEvent.utterance_id)
    .where(RoomEvent.room_id == bindparam("room_id"), RoomEvent.sequence > bindparam("after_sequence"))
    .order_by(RoomEvent.sequence)
    .limit(EVENT_PAGE_SIZE)
)
SELECT_UTTERANCES = (
    select(RoomEvent.sequence, Utterance)
    .join(Utterance, Utterance.id == RoomEvent.utterance_id)
    .where(RoomEvent.room_id == bindparam("room_id"))
    .where(RoomEvent.sequence.between(bindparam("first_sequence"), bindparam("last_sequence")))
    .order_by(RoomEvent.sequence)
    .limit(bindparam("page_size"))
)
SELECT_UTTERANCE_SEQUENCE = select(RoomEvent.sequence).where(
    RoomEvent.room_id == bindparam("room_id"), RoomEvent.utterance_id == bindparam("utterance_id")
)


def get_room_topic(room_id: UUID) -> str:
    return f"room:{room_id}"


async def lock_room(session: AsyncSession, room_id: UUID) -> Room:
    """Every change to a room, its participants or its log starts here."""
    room = await session.get(Room, room_id, with_for_update={"key_share": True}, populate_existing=True)
    if room is None:
        raise NotFoundError("room")
    return room


async def append_event(
    session: AsyncSession, room: Room, event_type: RoomEventType, user_id: UUID | None = None
) -> None:
    """Append to the log of room, which session has locked. Every process relays it after the commit."""
    room.last_sequence += 1
    if event_type in ACTIVITY_EVENT_TYPES:
        room.last_activity_at = get_current_time()
    session.add(RoomEvent(room_id=room.id, sequence=room.last_sequence, type=event_type, user_id=user_id))
    await notify_topic(session, get_room_topic(room.id))


async def list_events(
    session: AsyncSession, room_id: UUID, after_sequence: int
) -> list[tuple[RoomEvent, Utterance | None]]:
    rows = await session.execute(SELECT_EVENTS, {"room_id": room_id, "after_sequence": after_sequence})
    return [(event, utterance) for event, utterance in rows]


async def list_utterances(
    session: AsyncSession, room_id: UUID, after_sequence: int, last_sequence: int
) -> Sequence[tuple[int, Utterance]]:
    """Return one page of (sequence, utterance) with after_sequence < sequence <= last_sequence."""
    parameters = {
        "room_id": room_id,
        "first_sequence": after_sequence + 1,
        "last_sequence": last_sequence,
        "page_size": EVENT_PAGE_SIZE,
    }
    rows = await session.execute(SELECT_UTTERANCES, parameters)
    return [(sequence, utterance) for sequence, utterance in rows]


async def find_utterance_sequence(session: AsyncSession, room_id: UUID, utterance_id: UUID) -> int | None:
    return await session.scalar(SELECT_UTTERANCE_SEQUENCE, {"room_id": room_id, "utterance_id": utterance_id})
