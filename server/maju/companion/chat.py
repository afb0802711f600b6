"""Generates the reply to a stored user message."""

from collections.abc import AsyncIterator
from contextlib import aclosing

from maju.accounts.models import User
from maju.companion.instructions import load_instructions
from maju.companion.messages import describe_message, find_reply, load_recent_exchanges, save_reply
from maju.companion.models import CompanionMessage
from maju.companion.prompt import Prompt, PromptInput, build_prompt
from maju.companion.relevance import measure_coverage
from maju.companion.schemas import CompanionExchange, CompanionMessageCreate, ReplyDelta
from maju.context import AppContext
from maju.database import get_current_time
from maju.engines.chat_messages import ChatImage, ChatMessage
from maju.engines.errors import EngineError
from maju.logs import measure_stage
from maju.schemas import UNSTORABLE_CHARACTERS

# A photo stays in the prompt for this many exchanges, so that follow-up questions can refer to it.
PHOTO_FOLLOW_UP_COUNT = 3
# A reply recalls a memory when it contains this fraction of the memory's terms.
RECALL_COVERAGE = 0.6


async def generate_reply(
    context: AppContext, user: User, message: CompanionMessage, body: CompanionMessageCreate
) -> AsyncIterator[ReplyDelta | CompanionExchange]:
    """Yield the reply's deltas, then the stored exchange. An answered message yields only the exchange."""
    async with context.database() as session:
        reply = await find_reply(session, message.id)
    if reply is None:
        prompt = await _load_prompt(context, user, message, body)
        text = ""
        with measure_stage("companion"):
            async with aclosing(context.engines.companion.stream_reply(prompt.messages)) as deltas:
                async for delta in deltas:
                    storable_delta = UNSTORABLE_CHARACTERS.sub("", delta)
                    text += storable_delta
                    yield ReplyDelta(type="delta", text=storable_delta)
        if not text.strip():
            raise EngineError("the companion's reply is empty")
        recalled_ids = [
            memory.id for memory in prompt.memories if measure_coverage(memory.text, text) >= RECALL_COVERAGE
        ]
        reply = await save_reply(context, message, text.strip(), recalled_ids)
    yield CompanionExchange(
        type="exchange", message=describe_message(context, message), reply=describe_message(context, reply)
    )


async def _load_prompt(
    context: AppContext, user: User, message: CompanionMessage, body: CompanionMessageCreate
) -> Prompt:
    async with context.database() as session:
        memories = await context.memory_cache.load_summaries(session, user.id)
        exchanges = await load_recent_exchanges(session, user.id)
    recent_messages = [message, *(earlier for earlier, _ in exchanges[:PHOTO_FOLLOW_UP_COUNT])]
    photo_message = next((recent for recent in recent_messages if recent.image_file_id), None)

    async def convert_user_message(row: CompanionMessage) -> ChatMessage:
        if row is photo_message and row.image_file_id and context.engines.companion.supports_images:
            image = ChatImage(
                data=await context.storage.read_file(row.image_file_id), media_type="image/jpeg"
            )
            return ChatMessage(role="user", text=row.text, images=(image,))
        return ChatMessage(role="user", text=row.text or "(photo)")

    source = PromptInput(
        message=await convert_user_message(message),
        language=body.language or user.ui_language,
        today=body.local_date or get_current_time().date(),
        instructions=await load_instructions(context, user.id),
        memories=memories,
        lunar_occurrences=body.lunar_occurrences,
        exchanges=[
            (await convert_user_message(earlier), ChatMessage(role="assistant", text=reply.text))
            for earlier, reply in exchanges
        ],
    )
    return build_prompt(source, context.engines.companion.prompt_token_budget)
