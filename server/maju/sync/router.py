from typing import Annotated

from fastapi import APIRouter, Query

from maju.accounts.dependencies import CurrentUser
from maju.context import Context
from maju.conversations.models import Conversation
from maju.conversations.tasks import enqueue_summaries
from maju.limits.dependencies import KILOBYTE, WRITES, limit_rate
from maju.sync.pull import read_change_page
from maju.sync.push import apply_batch
from maju.sync.schemas import ChangeBatch, ChangePage, PushResult

MAX_CURSOR = 2**53

router = APIRouter(tags=["sync"], max_body_size=480 * KILOBYTE)


@router.post("/sync/changes", dependencies=[limit_rate(WRITES)])
async def push_changes(context: Context, user: CurrentUser, body: ChangeBatch) -> PushResult:
    async with context.database.begin() as session:
        refusals = await apply_batch(session, user.id, body)
    if body.collection == "conversations":
        await enqueue_summaries(context, Conversation.id.in_(record.id for record in body.records))
    return PushResult(refusals=refusals)


@router.get("/sync/changes")
async def pull_changes(
    context: Context, user: CurrentUser, cursor: Annotated[int, Query(ge=0, le=MAX_CURSOR)] = 0
) -> ChangePage:
    async with context.database() as session:
        return await read_change_page(session, user.id, cursor)
