"""Chooses which of a user's memories fit into a prompt."""

import calendar
from collections.abc import Mapping, Sequence
from datetime import date
from itertools import zip_longest
from typing import NamedTuple
from uuid import UUID

from maju.companion.relevance import score_texts
from maju.memories.dates import MemoryDate
from maju.memories.models import Occasion

UPCOMING_DAY_COUNT = 30


class MemorySummary(NamedTuple):
    id: UUID
    text: str
    date: MemoryDate | None
    recurring: bool
    occasion: Occasion


def find_next_occurrences(
    memories: Sequence[MemorySummary], today: date, lunar_occurrences: Mapping[UUID, date]
) -> dict[UUID, date]:
    """Return, by memory id, each date's first occurrence on or after today."""
    occurrences = {}
    for memory in memories:
        if memory.date is None:
            continue
        if memory.date.calendar == "solar":
            years = [today.year, today.year + 1] if memory.recurring else [memory.date.year]
            candidates = [_clamp_date(year, memory.date.month, memory.date.day) for year in years if year]
        else:
            candidates = [lunar_occurrences[memory.id]] if memory.id in lunar_occurrences else []
        if occurrence := next((candidate for candidate in candidates if candidate >= today), None):
            occurrences[memory.id] = occurrence
    return occurrences


def list_upcoming_memories(
    memories: Sequence[MemorySummary], occurrences: Mapping[UUID, date], today: date
) -> list[MemorySummary]:
    upcoming = [
        memory
        for memory in memories
        if memory.id in occurrences and (occurrences[memory.id] - today).days <= UPCOMING_DAY_COUNT
    ]
    return sorted(upcoming, key=lambda memory: occurrences[memory.id])


def rank_memories(
    memories: Sequence[MemorySummary], query: str, prioritized: Sequence[MemorySummary], max_count: int
) -> list[MemorySummary]:
    """Alternate between prioritized and the best matches of query, so that neither crowds out the other.

    The remaining memories follow in their given order, up to max_count in all.
    """
    scores = score_texts(query, [memory.text for memory in memories])
    indexes = sorted(range(len(memories)), key=lambda index: -scores[index])
    relevant = [memories[index] for index in indexes[:max_count] if scores[index] > 0]
    alternating = [memory for pair in zip_longest(prioritized, relevant) for memory in pair if memory]
    return list({memory.id: memory for memory in [*alternating, *memories[:max_count]]}.values())[:max_count]


def _clamp_date(year: int, month: int, day: int) -> date:
    """February 29 falls on February 28 in a common year."""
    return date(year, month, min(day, calendar.monthrange(year, month)[1]))
