"""Turns unread user messages into memories. Replies are never read, so they cannot create one."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import exists, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from maju.companion.memory_selection import MemorySummary, rank_memories
from maju.companion.memory_updates import StatedMemory, apply_stated_memories, validate_proposal
from maju.companion.models import CompanionMessage
from maju.companion.schemas import ExtractionResponse
from maju.context import AppContext
from maju.engines.chat_messages import estimate_tokens
from maju.engines.companion import KnownMemory, StatedDate, UserStatement
from maju.engines.errors import EngineOutputError
from maju.engines.token_budget import take_within_budget
from maju.logs import measure_stage
from maju.memories.schemas import MemoryRecord
from maju.sync.records import lock_records

MAX_BATCH_MESSAGE_COUNT = 8
MAX_KNOWN_MEMORY_COUNT = 40
# A correction such as "Sorry, May 4" shares no word with its memory, which is one of the latest.
LATEST_MEMORY_COUNT = 5
MAX_FAILURE_COUNT = 3


async def extract_next_batch(context: AppContext, user_id: UUID) -> ExtractionResponse:
    async with context.database() as session:
        messages = await _load_batch(session, user_id, context.engines.companion.prompt_token_budget // 4)
        if not messages:
            return ExtractionResponse(memories=[], has_more=False)
        summaries = await context.memory_cache.load_summaries(session, user_id)

    stated_memories = await _request_memories(context, messages, summaries)

    async with context.database.begin() as session:
        await lock_records(session, user_id)
        # Of two concurrent extractions, only the one that clears the flag applies a message.
        claimed_ids = set(
            await session.scalars(
                update(CompanionMessage)
                .where(CompanionMessage.id.in_(row.id for row in messages), CompanionMessage.needs_extraction)
                .values(needs_extraction=False)
                .returning(CompanionMessage.id)
            )
        )
        claimed_memories = [stated for stated in stated_memories if stated.message_id in claimed_ids]
        summaries = await context.memory_cache.load_summaries(session, user_id) if claimed_memories else ()
        memories = await apply_stated_memories(session, user_id, claimed_memories, summaries)
        has_more = await session.scalar(
            select(exists().where(CompanionMessage.user_id == user_id, CompanionMessage.needs_extraction))
        )
    return ExtractionResponse(
        memories=[MemoryRecord.model_validate(memory) for memory in memories], has_more=bool(has_more)
    )


async def _load_batch(session: AsyncSession, user_id: UUID, token_budget: int) -> list[CompanionMessage]:
    rows = await session.scalars(
        select(CompanionMessage)
        .where(CompanionMessage.user_id == user_id, CompanionMessage.needs_extraction)
        .order_by(CompanionMessage.sequence)
        .limit(MAX_BATCH_MESSAGE_COUNT)
    )
    messages = list(rows)
    # After unusable output, messages are read one at a time, which isolates the one that caused it.
    if messages and messages[0].extraction_failure_count > 0:
        return messages[:1]
    return take_within_budget(messages, lambda row: estimate_tokens(row.text), token_budget) or messages[:1]


async def _request_memories(
    context: AppContext, messages: Sequence[CompanionMessage], summaries: Sequence[MemorySummary]
) -> list[StatedMemory]:
    statements = [
        UserStatement(row.text, row.local_date or row.created_at.date(), row.language) for row in messages
    ]
    query = " ".join(row.text for row in reversed(messages))
    known = rank_memories(summaries, query, summaries[:LATEST_MEMORY_COUNT], MAX_KNOWN_MEMORY_COUNT)
    try:
        with measure_stage("extraction"):
            proposals = await context.engines.companion.extract_memories(
                statements, [_describe_known_memory(summary) for summary in known]
            )
    except EngineOutputError:
        await _record_failure(context, messages)
        raise

    stated_memories = []
    for proposal in sorted(proposals, key=lambda item: item.statement_index):
        index = proposal.statement_index
        if index < len(messages) and (
            stated := validate_proposal(proposal, messages[index].id, statements[index], known)
        ):
            stated_memories.append(stated)
    return stated_memories


def _describe_known_memory(summary: MemorySummary) -> KnownMemory:
    if summary.date is None:
        return KnownMemory(summary.text, None)
    date = StatedDate(**summary.date.model_dump(), is_recurring=summary.recurring, occasion=summary.occasion)
    return KnownMemory(summary.text, date)


async def _record_failure(context: AppContext, messages: Sequence[CompanionMessage]) -> None:
    """Skip a message after MAX_FAILURE_COUNT unusable outputs, so that it cannot block later ones."""
    failure_count = CompanionMessage.extraction_failure_count + 1
    async with context.database.begin() as session:
        await session.execute(
            update(CompanionMessage)
            .where(CompanionMessage.id.in_(row.id for row in messages), CompanionMessage.needs_extraction)
            .values(
                extraction_failure_count=failure_count, needs_extraction=failure_count < MAX_FAILURE_COUNT
            )
        )
