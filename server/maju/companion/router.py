from collections.abc import AsyncIterator
from datetime import timedelta
from typing import Annotated

from fastapi import APIRouter, Header, Query
from fastapi.sse import EventSourceResponse, format_sse_event

from maju.accounts.dependencies import CurrentUser
from maju.companion import chat, extraction, instructions, messages
from maju.companion.schemas import (
    CompanionExchange,
    CompanionMessageCreate,
    CompanionMessagePage,
    ExtractionResponse,
    InstructionBody,
    ReplyDelta,
    ReplyFailure,
)
from maju.context import Context
from maju.errors import ApiError
from maju.limits.dependencies import ENGINE_CALLS, MEGABYTE, SMALL_BODY_SIZE, WRITES, limit_rate
from maju.limits.large_bodies import LargeJsonRoute
from maju.limits.service import RateLimit

# A 10 MB photo in base64, with its text.
MESSAGE_BODY_SIZE = 14 * MEGABYTE
MAX_SEQUENCE = 2**63 - 1
CHAT_MESSAGES = RateLimit(name="chat_messages", window=timedelta(minutes=1), per_subject=60, per_ip=3_000)
# Without these headers a reverse proxy buffers the whole reply.
STREAM_HEADERS = {"Cache-Control": "no-cache", "X-Accel-Buffering": "no"}

router = APIRouter(
    prefix="/companion", tags=["companion"], max_body_size=SMALL_BODY_SIZE, route_class=LargeJsonRoute
)


@router.get("/messages")
async def list_companion_messages(
    context: Context, user: CurrentUser, before: Annotated[int | None, Query(ge=0, le=MAX_SEQUENCE)] = None
) -> CompanionMessagePage:
    """Return the newest page of messages whose sequence is less than before."""
    return await messages.list_messages(context, user.id, before)


@router.post(
    "/messages",
    response_model=CompanionExchange,
    max_body_size=MESSAGE_BODY_SIZE,
    dependencies=[limit_rate(CHAT_MESSAGES)],
)
async def send_companion_message(
    context: Context,
    user: CurrentUser,
    body: CompanionMessageCreate,
    accept: Annotated[str, Header(include_in_schema=False)] = "",
) -> ReplyDelta | CompanionExchange | EventSourceResponse:
    """Return the exchange. With `Accept: text/event-stream`, stream ReplyEvent objects instead."""
    message = await messages.save_user_message(context, user, body)
    events = chat.generate_reply(context, user, message, body)
    if EventSourceResponse.media_type in accept:
        return EventSourceResponse(_encode_events(events), headers=STREAM_HEADERS)
    return [event async for event in events][-1]


@router.post("/extract", dependencies=[limit_rate(ENGINE_CALLS)])
async def extract_memories(context: Context, user: CurrentUser) -> ExtractionResponse:
    """Read one batch of messages that extraction has not read, and return the memories that it stored."""
    return await extraction.extract_next_batch(context, user.id)


@router.get("/instructions")
async def get_instructions(context: Context, user: CurrentUser) -> InstructionBody:
    return InstructionBody(text=await instructions.load_instructions(context, user.id))


@router.put("/instructions", dependencies=[limit_rate(WRITES)])
async def update_instructions(context: Context, user: CurrentUser, body: InstructionBody) -> InstructionBody:
    await instructions.save_instructions(context, user.id, body.text)
    return body


async def _encode_events(events: AsyncIterator[ReplyDelta | CompanionExchange]) -> AsyncIterator[bytes]:
    try:
        async for event in events:
            yield format_sse_event(data_str=event.model_dump_json())
    except ApiError as error:
        # The status line has been sent, so the failure is the last event.
        yield format_sse_event(data_str=ReplyFailure(type="failure", code=error.code).model_dump_json())
