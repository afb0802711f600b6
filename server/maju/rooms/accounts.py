"""What deleting or merging an account does to its rooms. The caller commits."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from maju.conversations.models import Utterance
from maju.rooms.events import append_event, lock_room
from maju.rooms.models import Participant, Room, RoomEvent, SharedFile
from maju.rooms.participants import remove_participant
from maju.rooms.service import mark_room_ended


async def lock_open_rooms(session: AsyncSession, user_id: UUID) -> list[Room]:
    """Lock in the order of ids, so that two such transactions cannot deadlock."""
    room_ids = await session.scalars(
        select(Room.id)
        .join(Participant)
        .where(Participant.user_id == user_id, Room.state == "open")
        .order_by(Room.id)
    )
    return [await lock_room(session, room_id) for room_id in room_ids.all()]


async def withdraw_from_rooms(session: AsyncSession, user_id: UUID) -> None:
    """End the rooms that user_id hosts, without a note, and leave the others."""
    for room in await lock_open_rooms(session, user_id):
        participant = await session.get_one(Participant, (room.id, user_id))
        if participant.role == "host":
            await mark_room_ended(session, room)
        elif participant.status == "present":
            await remove_participant(session, room, participant, "left")


async def list_hosted_file_ids(session: AsyncSession, host_id: UUID) -> Sequence[UUID]:
    """Return the stored files, of any uploader, that deleting the rooms of host_id would orphan."""
    return (await session.scalars(select(SharedFile.id).join(Room).where(Room.host_id == host_id))).all()


async def transfer_rooms(session: AsyncSession, *, source_user_id: UUID, target_user_id: UUID) -> None:
    """Give the source's rooms, lines and files to the target. In a room of both, the host role wins."""
    open_rooms = await lock_open_rooms(session, source_user_id)
    hosted_room_ids = select(Room.id).where(Room.host_id == source_user_id)
    await session.execute(
        delete(Participant).where(
            Participant.user_id == target_user_id, Participant.room_id.in_(hosted_room_ids)
        )
    )
    target_room_ids = select(Participant.room_id).where(Participant.user_id == target_user_id)
    await session.execute(
        delete(Participant).where(
            Participant.user_id == source_user_id, Participant.room_id.in_(target_room_ids)
        )
    )
    for column in (
        Participant.user_id,
        Room.host_id,
        RoomEvent.user_id,
        SharedFile.uploader_id,
        Utterance.speaker_id,
    ):
        await session.execute(
            update(column.class_).where(column == source_user_id).values({column: target_user_id})
        )
    for room in open_rooms:
        await append_event(session, room, "participants")
