"""Room codes, and the limit on guessing them."""

import secrets
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from maju.context import AppContext
from maju.errors import ApiError
from maju.limits.service import Caller, RateLimit, check_rate_limit, consume_rate_limit
from maju.rooms.models import Room

CODE_ALPHABET = "ABCDEFGHJKLMNPQRSTUVWXYZ23456789"
CODE_LENGTH = 6
MAX_CODE_ATTEMPTS = 5

FAILED_CODES = RateLimit(name="failed_room_codes", window=timedelta(minutes=10), per_subject=10, per_ip=400)


class UnknownCodeError(ApiError):
    def __init__(self) -> None:
        super().__init__(404, "room_code_unknown", "no open room has this code")


def generate_code() -> str:
    return "".join(secrets.choice(CODE_ALPHABET) for _ in range(CODE_LENGTH))


async def assign_code(session: AsyncSession, room: Room) -> None:
    """Save room, new or locked, under a code that no open room has. The unique index decides."""
    for _ in range(MAX_CODE_ATTEMPTS):
        try:
            async with session.begin_nested():
                room.code = generate_code()
                session.add(room)
        except IntegrityError:
            continue
        # Rolling back to a savepoint expires the attributes of room.
        await session.refresh(room)
        return
    raise RuntimeError(f"no unused room code in {MAX_CODE_ATTEMPTS} attempts")


async def resolve_code(context: AppContext, caller: Caller, code: str) -> UUID:
    """Return the id of the open room with code. A failure counts against FAILED_CODES."""
    await check_rate_limit(context, FAILED_CODES, caller)
    async with context.database() as session:
        room_id = await session.scalar(select(Room.id).where(Room.code == code, Room.state == "open"))
    if room_id is None:
        await consume_rate_limit(context, FAILED_CODES, caller)
        raise UnknownCodeError
    return room_id
