from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import ForeignKey, Index, Text, text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column

from maju.database import get_current_time
from maju.languages import LanguageCode
from maju.sync.models import SyncedRecord

ConversationMode = Literal["onePhone", "room", "simultaneous"]
SummaryState = Literal["none", "pending", "done", "failed"]


class Conversation(SyncedRecord):
    __tablename__ = "conversations"
    __table_args__ = (
        Index(None, "owner_id", "sync_version"),
        Index(None, "summary_lease_expires_at", postgresql_where=text("summary_state = 'pending'")),
    )

    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    # Not a foreign key: the note outlives its room.
    room_id: Mapped[UUID | None] = mapped_column(unique=True)
    mode: Mapped[ConversationMode] = mapped_column(Text)
    # The owner's language is first.
    languages: Mapped[list[LanguageCode]] = mapped_column(ARRAY(Text))
    title: Mapped[str]
    summary: Mapped[str | None]
    action_items: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    summary_state: Mapped[SummaryState] = mapped_column(Text, default="none")
    summary_language: Mapped[LanguageCode]
    # A running summary job renews its lease, so an expired lease means that its worker died.
    summary_lease_expires_at: Mapped[datetime | None]
    summary_attempt_count: Mapped[int] = mapped_column(default=0)
    utterance_count: Mapped[int] = mapped_column(default=0)
    duration_ms: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)


class Utterance(SyncedRecord):
    """A line of a room (room_id), or of a note (conversation_id and owner_id). Only the latter is synced."""

    __tablename__ = "utterances"
    __table_args__ = (Index(None, "owner_id", "sync_version"),)

    room_id: Mapped[UUID | None] = mapped_column(ForeignKey("rooms.id", ondelete="CASCADE"), index=True)
    conversation_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("conversations.id", ondelete="CASCADE"), index=True
    )
    owner_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    speaker_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"), index=True)
    speaker_name: Mapped[str | None]
    source_lang: Mapped[LanguageCode]
    text: Mapped[str]
    translations: Mapped[dict[LanguageCode, str]] = mapped_column(JSONB, default=dict)
    started_at: Mapped[datetime] = mapped_column(default=get_current_time)
    duration_ms: Mapped[int] = mapped_column(default=0)
