from datetime import date, datetime
from typing import Literal
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, Text
from sqlalchemy.orm import Mapped, mapped_column

from maju.database import Base, get_current_time
from maju.languages import LanguageCode

Role = Literal["user", "ai"]


class CompanionMessage(Base):
    """A user's message, the reply to one, or the announcement of a finished song."""

    __tablename__ = "companion_messages"
    __table_args__ = (
        Index(None, "user_id", "sequence"),
        Index("ix_companion_messages_unextracted", "user_id", postgresql_where="needs_extraction"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    sequence: Mapped[int] = mapped_column(BigInteger, Identity())
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    role: Mapped[Role] = mapped_column(Text)
    text: Mapped[str]
    language: Mapped[LanguageCode]
    # The sender's calendar date, against which "today" and "tomorrow" in text are resolved.
    local_date: Mapped[date | None]
    # Unique, so that a retried message never gets a second reply.
    reply_to_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("companion_messages.id", ondelete="CASCADE"), unique=True
    )
    image_file_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("stored_files.id", ondelete="SET NULL"), index=True
    )
    audio_file_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("stored_files.id", ondelete="SET NULL"), index=True
    )
    song_id: Mapped[UUID | None] = mapped_column(ForeignKey("songs.id", ondelete="CASCADE"), unique=True)
    needs_extraction: Mapped[bool] = mapped_column(default=False)
    extraction_failure_count: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)


class MemoryMention(Base):
    """Links a memory to a user message that stated it, or whose reply recalled it."""

    __tablename__ = "memory_mentions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    message_id: Mapped[UUID] = mapped_column(
        ForeignKey("companion_messages.id", ondelete="CASCADE"), index=True
    )
    # Null once the memory is deleted, which keeps the message and its reply out of every later prompt.
    memory_id: Mapped[UUID | None] = mapped_column(ForeignKey("memories.id", ondelete="SET NULL"), index=True)


class Instruction(Base):
    __tablename__ = "instructions"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), primary_key=True)
    text: Mapped[str]
    updated_at: Mapped[datetime] = mapped_column(default=get_current_time)
