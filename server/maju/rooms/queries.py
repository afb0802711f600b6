"""Read-only views of rooms."""

from collections import defaultdict
from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from maju.accounts.models import Plan, User
from maju.context import AppContext
from maju.errors import NotFoundError
from maju.languages import LanguageCode
from maju.rooms.models import Participant, Room, SharedFile
from maju.rooms.participants import COUNTS_TOWARD_CAPACITY, get_participant
from maju.rooms.schemas import (
    CAPACITY_LIMITS,
    ParticipantResponse,
    RoomFields,
    RoomPage,
    RoomPreview,
    RoomResponse,
    RoomSummary,
)

ROOM_PAGE_SIZE = 30

# Built once, because each connection and each change of a room runs them.
SELECT_LISTED_PARTICIPANTS = (
    select(Participant.user_id, Participant.display_name, Participant.language, Participant.role)
    .add_columns((Participant.status == "present").label("is_present"))
    .where(Participant.room_id == bindparam("room_id"), COUNTS_TOWARD_CAPACITY)
    .order_by(Participant.joined_at)
)
SELECT_HOST_PLAN_AND_FILE_COUNT = select(
    User.plan, select(func.count()).where(SharedFile.room_id == bindparam("room_id")).scalar_subquery()
).where(User.id == bindparam("host_id"))


async def get_host_plan(session: AsyncSession, room: Room) -> Plan:
    return (await session.execute(select(User.plan).where(User.id == room.host_id))).scalar_one()


async def get_room_host_id(session: AsyncSession, room_id: UUID, user_id: UUID) -> UUID:
    """Return the host of an open room that user_id has joined and not left."""
    host_id = await session.scalar(
        select(Room.host_id)
        .join(Participant)
        .where(Room.id == room_id, Room.state == "open", Participant.user_id == user_id)
        .where(Participant.status.in_(["present", "absent"]))
    )
    if host_id is None:
        raise NotFoundError("room")
    return host_id


async def describe_room(session: AsyncSession, room: Room) -> RoomResponse:
    """Return the host's view of room. Pass it through restrict_room for any other user."""
    parameters = {"room_id": room.id, "host_id": room.host_id}
    participants = await session.execute(SELECT_LISTED_PARTICIPANTS, parameters)
    host_plan, file_count = (await session.execute(SELECT_HOST_PLAN_AND_FILE_COUNT, parameters)).one()
    return RoomResponse(
        **dict(RoomFields.model_validate(room)),
        code=room.code if room.state == "open" else None,
        host_plan=host_plan,
        max_capacity=CAPACITY_LIMITS[host_plan],
        participants=[ParticipantResponse(**fields) for fields in participants.mappings()],
        file_count=file_count,
    )


def restrict_room(room: RoomResponse, *, is_host: bool) -> RoomResponse:
    return room if is_host else room.model_copy(update={"code": None})


async def get_room(context: AppContext, room_id: UUID, user_id: UUID) -> RoomResponse:
    async with context.database() as session:
        participant = await get_participant(session, room_id, user_id)
        room = await describe_room(session, await session.get_one(Room, room_id))
    return restrict_room(room, is_host=participant.role == "host")


async def preview_room(context: AppContext, room_id: UUID) -> RoomPreview:
    async with context.database() as session:
        room = await describe_room(session, await session.get_one(Room, room_id))
    return RoomPreview(
        title=room.title,
        type=room.type,
        host_name=next(item.display_name for item in room.participants if item.role == "host"),
        host_plan=room.host_plan,
        languages=list(dict.fromkeys(item.language for item in room.participants)),
    )


async def list_participant_languages(
    session: AsyncSession, room_ids: Collection[UUID]
) -> dict[UUID, list[LanguageCode]]:
    """Return one language per participant: those in an open room, and all who took part in an ended one."""
    rows = await session.execute(
        select(Participant.room_id, Participant.language)
        .join(Room)
        .where(Room.id.in_(room_ids), COUNTS_TOWARD_CAPACITY | (Room.state == "ended"))
        .order_by(Participant.joined_at)
    )
    languages = defaultdict(list)
    for room_id, language in rows:
        languages[room_id].append(language)
    return languages


async def list_rooms(context: AppContext, user_id: UUID, cursor: datetime | None) -> RoomPage:
    """Return the user's rooms, most recently joined first."""
    statement = (
        select(Room, Participant)
        .join(Participant)
        .where(Participant.user_id == user_id, Participant.status != "kicked")
        .order_by(Participant.joined_at.desc())
        .limit(ROOM_PAGE_SIZE)
    )
    if cursor:
        statement = statement.where(Participant.joined_at < cursor)
    async with context.database() as session:
        rows = (await session.execute(statement)).all()
        languages = await list_participant_languages(session, [room.id for room, _ in rows])
    summaries = [
        RoomSummary(
            **dict(RoomFields.model_validate(room)),
            participant_count=len(languages[room.id]),
            languages=list(dict.fromkeys(languages[room.id])),
            has_left=participant.status == "left" and participant.role != "host",
        )
        for room, participant in rows
    ]
    next_cursor = rows[-1].Participant.joined_at if len(rows) == ROOM_PAGE_SIZE else None
    return RoomPage(rooms=summaries, next_cursor=next_cursor)
