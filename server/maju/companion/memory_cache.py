"""Keeps large lists of memories in memory, because each chat message reads the whole list.

Each use compares the rows' count and highest sync_version, so a change through any process applies at once.
"""

from collections import OrderedDict
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from maju.companion.memory_selection import MemorySummary
from maju.memories.dates import MemoryDate
from maju.memories.models import Memory

# A shorter list loads about as fast as it is validated.
MIN_CACHED_MEMORY_COUNT = 200
MAX_CACHED_USER_COUNT = 32


class MemoryList(NamedTuple):
    last_version: int
    summaries: tuple[MemorySummary, ...]


async def load_memory_list(session: AsyncSession, user_id: UUID) -> MemoryList:
    result = await session.execute(
        select(
            Memory.id, Memory.text, Memory.date_json, Memory.recurring, Memory.occasion, Memory.sync_version
        )
        .where(Memory.user_id == user_id)
        .order_by(Memory.sync_version.desc())
    )
    rows = result.all()
    summaries = tuple(
        MemorySummary(
            memory_id, text, MemoryDate.model_validate(date_json) if date_json else None, recurring, occasion
        )
        for memory_id, text, date_json, recurring, occasion, _ in rows
    )
    return MemoryList(rows[0].sync_version if rows else 0, summaries)


async def is_list_current(session: AsyncSession, user_id: UUID, memory_list: MemoryList) -> bool:
    result = await session.execute(
        select(func.max(Memory.sync_version), func.count()).where(Memory.user_id == user_id)
    )
    return tuple(result.one()) == (memory_list.last_version, len(memory_list.summaries))


class MemoryCache:
    def __init__(self) -> None:
        self._lists: OrderedDict[UUID, MemoryList] = OrderedDict()

    async def load_summaries(self, session: AsyncSession, user_id: UUID) -> tuple[MemorySummary, ...]:
        """Return the user's memories, the most recently changed first. session must not have changed any."""
        memory_list = self._lists.pop(user_id, None)
        if memory_list is None or not await is_list_current(session, user_id, memory_list):
            memory_list = await load_memory_list(session, user_id)
        if len(memory_list.summaries) >= MIN_CACHED_MEMORY_COUNT:
            self._lists[user_id] = memory_list
            if len(self._lists) > MAX_CACHED_USER_COUNT:
                self._lists.popitem(last=False)
        return memory_list.summaries
