from datetime import timedelta

from sqlalchemy import select

from maju.context import AppContext
from maju.database import get_current_time
from maju.rooms.events import lock_room
from maju.rooms.models import Participant, Room
from maju.rooms.participants import match_timed_out_participants, release_absent_participants
from maju.rooms.service import end_locked_room

IDLE_TIMEOUT = timedelta(hours=2)


async def end_idle_rooms(context: AppContext) -> None:
    deadline = get_current_time() - IDLE_TIMEOUT
    async with context.database() as session:
        room_ids = await session.scalars(
            select(Room.id).where(Room.state == "open", Room.last_activity_at < deadline)
        )
    for room_id in room_ids.all():
        async with context.database.begin() as session:
            room = await lock_room(session, room_id)
            if room.state == "ended" or room.last_activity_at >= deadline:
                continue
            await end_locked_room(session, room)


async def release_timed_out_participants(context: AppContext) -> None:
    """Covers rooms in which nobody is connected. In the others the heartbeat does this sooner."""
    async with context.database() as session:
        room_ids = await session.scalars(
            select(Room.id)
            .join(Participant)
            .where(Room.state == "open", match_timed_out_participants())
            .distinct()
        )
    for room_id in room_ids.all():
        async with context.database.begin() as session:
            await release_absent_participants(session, await lock_room(session, room_id))
