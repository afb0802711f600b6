"""Validates the model's proposals and applies them as new memories, corrections or repeats."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, timedelta
from uuid import UUID

from pydantic import ValidationError
from sqlalchemy.ext.asyncio import AsyncSession

from maju.companion.memory_selection import MemorySummary
from maju.companion.models import MemoryMention
from maju.companion.relevance import measure_coverage, strip_formatting, strip_formatting_of_texts
from maju.engines.companion import MemoryProposal, StatedDate, UserStatement
from maju.memories.dates import MemoryDate
from maju.memories.models import Memory, Occasion
from maju.sync.records import save_records

# A lunar month and day are at most this far behind the solar ones.
MAX_LUNAR_LAG = timedelta(days=51)


@dataclass(frozen=True, kw_only=True)
class StatedMemory:
    message_id: UUID
    text: str
    date: MemoryDate | None
    recurring: bool
    occasion: Occasion
    # The memory that the model says this one repeats or corrects.
    known_memory_id: UUID | None


def validate_proposal(
    proposal: MemoryProposal, message_id: UUID, statement: UserStatement, known: Sequence[MemorySummary]
) -> StatedMemory | None:
    """Return None if the proposal's quote is not in the statement, or if its date does not exist."""
    quote = strip_formatting(proposal.quote)
    if not quote or quote not in strip_formatting(statement.text):
        return None
    try:
        memory_date = _convert_date(proposal.date, statement.local_date) if proposal.date else None
    except ValidationError:
        return None

    index = proposal.known_memory_index
    known_memory = known[index] if index is not None and index < len(known) else None
    # A fact about a person must not replace that person's date, or the reverse.
    is_same_kind = known_memory is not None and (known_memory.date is None) == (memory_date is None)
    return StatedMemory(
        message_id=message_id,
        text=proposal.text,
        date=memory_date,
        recurring=proposal.date.is_recurring if proposal.date else False,
        occasion=proposal.date.occasion if proposal.date else "other",
        known_memory_id=known_memory.id if known_memory and is_same_kind else None,
    )


async def apply_stated_memories(
    session: AsyncSession,
    user_id: UUID,
    stated_memories: Sequence[StatedMemory],
    stored_summaries: Sequence[MemorySummary],
) -> list[Memory]:
    """Return the created and corrected memories. The caller read stored_summaries under the record lock."""
    changed_memories: dict[UUID, Memory] = {}
    summaries = list(stored_summaries)
    for stated in stated_memories:
        memory_id = stated.known_memory_id or _find_same_subject(stated, summaries)
        memory = await session.get(Memory, memory_id) if memory_id else Memory(user_id=user_id, source="auto")
        # memory is None if the user deleted it while the model worked; the mention then hides the message.
        if memory and (memory_id is None or _is_correction(stated, memory)):
            _copy_statement(stated, memory)
            await save_records(session, user_id, [memory])
            changed_memories[memory.id] = memory
            summaries.insert(
                0, MemorySummary(memory.id, memory.text, memory.date, memory.recurring, memory.occasion)
            )
        session.add(MemoryMention(message_id=stated.message_id, memory_id=memory.id if memory else None))
    return list(changed_memories.values())


def _convert_date(stated: StatedDate, today: date) -> MemoryDate:
    year = stated.year
    if year is None and not stated.is_recurring:
        # A one-off date without a year means its next occurrence.
        start = today if stated.calendar == "solar" else today - MAX_LUNAR_LAG
        year = start.year + ((stated.month, stated.day) < (start.month, start.day))
    return MemoryDate(
        calendar=stated.calendar,
        year=year,
        month=stated.month,
        day=stated.day,
        is_leap_month=stated.is_leap_month and stated.calendar != "solar",
    )


def _find_same_subject(stated: StatedMemory, summaries: Sequence[MemorySummary]) -> UUID | None:
    """Find a repeat or correction that the model did not report."""
    text = strip_formatting(stated.text)
    summary_texts = strip_formatting_of_texts([summary.text for summary in summaries])
    for summary, summary_text in zip(summaries, summary_texts, strict=True):
        if (summary.date is None) != (stated.date is None):
            continue
        if summary_text == text:
            return summary.id
        # "Sister's birthday" and "My sister's birthday" on one day are one occasion.
        if (
            stated.date
            and _is_same_date(stated.date, summary.date)
            and _is_rewording(stated.text, summary.text)
        ):
            return summary.id
    return None


def _is_correction(stated: StatedMemory, memory: Memory) -> bool:
    if memory.source == "manual" or memory.is_edited:
        return False
    if stated.date:
        return not _is_same_date(stated.date, memory.date) or _is_relabeling(stated, memory)
    return strip_formatting(stated.text) != strip_formatting(memory.text)


def _is_relabeling(stated: StatedMemory, memory: Memory) -> bool:
    """For example "No, that is my brother's birthday"."""
    return stated.known_memory_id is not None and not _is_rewording(stated.text, memory.text)


def _is_same_date(stated: MemoryDate, stored: MemoryDate | None) -> bool:
    """A date that only omits the stored year is the same date."""
    return stored is not None and stated in (stored, stored.model_copy(update={"year": None}))


def _is_rewording(first: str, second: str) -> bool:
    return measure_coverage(first, second) == 1 or measure_coverage(second, first) == 1


def _copy_statement(stated: StatedMemory, memory: Memory) -> None:
    memory.kind = "date" if stated.date else "fact"
    memory.text = stated.text
    memory.date = stated.date
    memory.recurring = stated.recurring
    memory.occasion = stated.occasion
    memory.source_message_id = stated.message_id
