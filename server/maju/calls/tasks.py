from datetime import timedelta

from sqlalchemy import select

from maju.calls.models import CallMember
from maju.calls.service import remove_members
from maju.context import AppContext
from maju.database import get_current_time

MEMBER_TIMEOUT = timedelta(seconds=30)


async def remove_expired_call_members(context: AppContext) -> None:
    """A killed API process leaves its call members behind."""
    is_expired = CallMember.last_seen_at < get_current_time() - MEMBER_TIMEOUT
    async with context.database() as session:
        room_ids = await session.scalars(select(CallMember.room_id).where(is_expired).distinct())
    for room_id in room_ids:
        await remove_members(context, room_id, is_expired)
