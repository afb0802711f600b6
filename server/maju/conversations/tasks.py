"""The summary job. Its state is the conversation's row, and a lease shows that a worker is on it."""

import asyncio
import logging
from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, func, select, update

from maju.context import AppContext
from maju.conversations.models import Conversation, Utterance
from maju.conversations.transcript import fill_missing_translations, format_transcript_line
from maju.engines.errors import EngineError
from maju.engines.summarizer import Summary
from maju.sync.records import lock_records, save_records

MIN_SUMMARY_UTTERANCE_COUNT = 5
LEASE_DURATION = timedelta(seconds=90)
LEASE_RENEWAL_INTERVAL = timedelta(seconds=20)
# A conversation that kills this many workers fails instead of killing more.
MAX_ATTEMPT_COUNT = 3
MAX_ENQUEUED_COUNT = 100

IS_WAITING = (Conversation.summary_state == "pending") & (
    Conversation.summary_lease_expires_at.is_(None) | (Conversation.summary_lease_expires_at < func.now())
)

logger = logging.getLogger(__name__)


async def enqueue_summaries(context: AppContext, *conditions: ColumnElement[bool]) -> None:
    query = select(Conversation.id).where(IS_WAITING, *conditions).limit(MAX_ENQUEUED_COUNT)
    async with context.database() as session:
        conversation_ids = (await session.scalars(query)).all()
    for conversation_id in conversation_ids:
        await context.jobs.enqueue(summarize_conversation, conversation_id)


async def enqueue_waiting_summaries(context: AppContext) -> None:
    """Queue the summaries of ended rooms, and those that a lost message or a killed worker left pending."""
    await enqueue_summaries(context)


async def summarize_conversation(context: AppContext, conversation_id: UUID) -> None:
    conversation = await acquire_lease(context, conversation_id)
    if conversation is None:
        return
    if conversation.summary_attempt_count > MAX_ATTEMPT_COUNT:
        await finish_summary(context, conversation, None, has_failed=True)
        return

    renewal_task = asyncio.create_task(renew_lease_forever(context, conversation_id))
    summary, has_failed = None, False
    try:
        summary = await write_summary(context, conversation)
    except EngineError as error:
        logger.warning("summary failed: %s", error.message)
        has_failed = True
    finally:
        renewal_task.cancel()
        await asyncio.gather(renewal_task, return_exceptions=True)
    await finish_summary(context, conversation, summary, has_failed=has_failed)


async def acquire_lease(context: AppContext, conversation_id: UUID) -> Conversation | None:
    async with context.database.begin() as session:
        return await session.scalar(
            update(Conversation)
            .where(Conversation.id == conversation_id, IS_WAITING)
            .values(
                summary_lease_expires_at=func.now() + LEASE_DURATION,
                summary_attempt_count=Conversation.summary_attempt_count + 1,
            )
            .returning(Conversation)
        )


async def renew_lease_forever(context: AppContext, conversation_id: UUID) -> None:
    while True:
        await asyncio.sleep(LEASE_RENEWAL_INTERVAL.total_seconds())
        async with context.database.begin() as session:
            await session.execute(
                update(Conversation)
                .where(Conversation.id == conversation_id)
                .values(summary_lease_expires_at=func.now() + LEASE_DURATION)
            )


async def write_summary(context: AppContext, conversation: Conversation) -> Summary | None:
    """Translate the lines that need it, and return None if the conversation is too short to summarize."""
    language = conversation.summary_language
    await fill_missing_translations(context, conversation, await load_utterances(context, conversation.id))
    utterances = await load_utterances(context, conversation.id)
    if len(utterances) < MIN_SUMMARY_UTTERANCE_COUNT:
        return None
    lines = [format_transcript_line(utterance, language) for utterance in utterances]
    return await context.engines.summarizer.summarize_transcript(lines, language)


async def load_utterances(context: AppContext, conversation_id: UUID) -> Sequence[Utterance]:
    query = select(Utterance).filter_by(conversation_id=conversation_id).order_by(Utterance.started_at)
    async with context.database() as session:
        return (await session.scalars(query)).all()


async def finish_summary(
    context: AppContext, leased: Conversation, summary: Summary | None, *, has_failed: bool
) -> None:
    async with context.database.begin() as session:
        await lock_records(session, leased.owner_id)
        conversation = await session.get(Conversation, leased.id)
        # One that was merged into another account meanwhile is queued again when its lease expires.
        if conversation is None or conversation.owner_id != leased.owner_id:
            return
        conversation.summary_lease_expires_at = None
        conversation.summary_attempt_count = 0
        # If the user asked for another language meanwhile, it stays pending and is queued again.
        if conversation.summary_language == leased.summary_language:
            conversation.summary = summary.text if summary else None
            conversation.action_items = summary.action_items if summary else []
            conversation.summary_state = "failed" if has_failed else "done" if summary else "none"
            await save_records(session, conversation.owner_id, [conversation])
