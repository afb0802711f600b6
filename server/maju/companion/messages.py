"""Stores and reads the chat history."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from maju.accounts.models import User
from maju.companion.message_language import infer_language
from maju.companion.models import CompanionMessage, MemoryMention
from maju.companion.photos import MAX_PHOTO_BYTES, InvalidPhotoError, sanitize_photo_in_thread
from maju.companion.schemas import CompanionMessageCreate, CompanionMessagePage, CompanionMessageResponse
from maju.context import AppContext
from maju.database import get_current_time
from maju.errors import ApiError, NotFoundError
from maju.memories.models import Memory

PAGE_SIZE = 40
RECENT_EXCHANGE_COUNT = 20


def describe_message(context: AppContext, message: CompanionMessage) -> CompanionMessageResponse:
    def sign_url(file_id: UUID | None) -> str | None:
        return context.storage.create_signed_url(file_id) if file_id else None

    return CompanionMessageResponse(
        id=message.id,
        sequence=message.sequence,
        role=message.role,
        text=message.text,
        language=message.language,
        reply_to_id=message.reply_to_id,
        image_url=sign_url(message.image_file_id),
        audio_url=sign_url(message.audio_file_id),
        song_id=message.song_id,
        created_at=message.created_at,
    )


async def list_messages(context: AppContext, user_id: UUID, before: int | None) -> CompanionMessagePage:
    query = select(CompanionMessage).where(CompanionMessage.user_id == user_id)
    if before is not None:
        query = query.where(CompanionMessage.sequence < before)
    async with context.database() as session:
        rows = (
            await session.scalars(query.order_by(CompanionMessage.sequence.desc()).limit(PAGE_SIZE + 1))
        ).all()
    return CompanionMessagePage(
        messages=[describe_message(context, row) for row in reversed(rows[:PAGE_SIZE])],
        has_older=len(rows) > PAGE_SIZE,
    )


async def save_user_message(
    context: AppContext, user: User, body: CompanionMessageCreate
) -> CompanionMessage:
    """Store body once. A retry with the same id returns the stored message."""
    async with context.database() as session:
        message = await session.get(CompanionMessage, body.id)
    message = message or await _insert_user_message(context, user, body)
    if message.user_id != user.id or message.role != "user":
        raise NotFoundError("message")
    return message


async def find_reply(session: AsyncSession, message_id: UUID) -> CompanionMessage | None:
    return await session.scalar(select(CompanionMessage).where(CompanionMessage.reply_to_id == message_id))


async def save_reply(
    context: AppContext, message: CompanionMessage, text: str, recalled_memory_ids: Sequence[UUID]
) -> CompanionMessage:
    """Store the reply to message, or return the one that a concurrent retry stored first."""
    async with context.database.begin() as session:
        await session.get_one(CompanionMessage, message.id, with_for_update={"key_share": True})
        if existing_reply := await find_reply(session, message.id):
            return existing_reply
        reply = CompanionMessage(
            user_id=message.user_id,
            role="ai",
            text=text,
            language=infer_language(text, message.language),
            reply_to_id=message.id,
        )
        session.add(reply)
        for memory_id in recalled_memory_ids:
            # The subquery gives null if the memory was deleted while the reply was generated.
            current_id = select(Memory.id).where(Memory.id == memory_id).scalar_subquery()
            await session.execute(insert(MemoryMention).values(message_id=message.id, memory_id=current_id))
    return reply


async def load_recent_exchanges(
    session: AsyncSession, user_id: UUID
) -> list[tuple[CompanionMessage, CompanionMessage]]:
    """Return (message, reply) pairs, newest first, without those that mention a deleted memory."""
    reply = aliased(CompanionMessage)
    mentions_deleted_memory = exists().where(
        MemoryMention.message_id == CompanionMessage.id, MemoryMention.memory_id.is_(None)
    )
    rows = await session.execute(
        select(CompanionMessage, reply)
        .join(reply, reply.reply_to_id == CompanionMessage.id)
        .where(reply.user_id == user_id, ~mentions_deleted_memory)
        .order_by(reply.sequence.desc())
        .limit(RECENT_EXCHANGE_COUNT)
    )
    return [(row[0], row[1]) for row in rows]


async def _insert_user_message(
    context: AppContext, user: User, body: CompanionMessageCreate
) -> CompanionMessage:
    image_file_id = await _save_photo(context, user.id, body.image) if body.image else None
    async with context.database.begin() as session:
        await session.execute(
            insert(CompanionMessage)
            .values(
                id=body.id,
                user_id=user.id,
                role="user",
                text=body.text,
                language=infer_language(body.text, body.language or user.ui_language),
                local_date=body.local_date or get_current_time().date(),
                image_file_id=image_file_id,
                needs_extraction=bool(body.text),
            )
            .on_conflict_do_nothing()
        )
        message = await session.get_one(CompanionMessage, body.id)
    if image_file_id and message.image_file_id != image_file_id:
        # A concurrent retry stored the message first, with its own copy of the photo.
        await context.storage.delete_files([image_file_id])
    return message


async def _save_photo(context: AppContext, user_id: UUID, content: bytes) -> UUID:
    if not context.engines.companion.supports_images:
        raise ApiError(422, "photos_unavailable", "the configured language model does not accept images")
    if len(content) > MAX_PHOTO_BYTES:
        raise ApiError(413, "body_too_large", f"image exceeds {MAX_PHOTO_BYTES} bytes")
    try:
        photo = await sanitize_photo_in_thread(content)
    except InvalidPhotoError as error:
        raise ApiError(422, "invalid_photo", str(error)) from error
    return (await context.storage.save_file(user_id, photo, "image/jpeg")).id
