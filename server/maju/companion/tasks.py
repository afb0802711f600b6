"""Extracts the memories that an app could not request, because it was killed or offline."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from maju.accounts.models import User
from maju.companion.extraction import extract_next_batch
from maju.companion.models import CompanionMessage
from maju.context import AppContext
from maju.database import get_current_time

# Until then, the app's own request is expected.
UNREAD_MESSAGE_AGE = timedelta(seconds=30)


async def queue_missed_extractions(context: AppContext) -> None:
    async with context.database() as session:
        user_ids = await session.scalars(
            select(CompanionMessage.user_id)
            .join(User)
            .where(
                CompanionMessage.needs_extraction,
                CompanionMessage.created_at < get_current_time() - UNREAD_MESSAGE_AGE,
                User.deleted_at.is_(None),
            )
            .distinct()
        )
    for user_id in user_ids:
        await context.jobs.enqueue(extract_user_memories, user_id)


async def extract_user_memories(context: AppContext, user_id: UUID) -> None:
    if (await extract_next_batch(context, user_id)).has_more:
        await context.jobs.enqueue(extract_user_memories, user_id)
