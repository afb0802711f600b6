from datetime import datetime
from typing import Literal
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, Text
from sqlalchemy.orm import Mapped, mapped_column

from maju.database import Base, get_current_time
from maju.languages import LanguageCode

SongState = Literal["pending", "ready", "failed"]
SongStyle = Literal["pop", "ballad", "trot", "rock", "hiphop", "acoustic"]

MAX_TITLE_LENGTH = 60


class Song(Base):
    __tablename__ = "songs"
    __table_args__ = (Index("ix_songs_pending", "id", postgresql_where="state = 'pending'"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    lyrics: Mapped[str]
    style: Mapped[SongStyle] = mapped_column(Text)
    language: Mapped[LanguageCode]
    state: Mapped[SongState] = mapped_column(Text, default="pending")
    audio_file_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("stored_files.id", ondelete="SET NULL"), index=True
    )
    engine_task_id: Mapped[str | None]
    deadline: Mapped[datetime]
    # A job owns the song until this time, so that two jobs never submit or download it twice.
    lease_expires_at: Mapped[datetime] = mapped_column(default=get_current_time)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    @property
    def title(self) -> str:
        """The first line of the lyrics that is not a section tag such as [Verse]."""
        lines = [line.strip() for line in self.lyrics.splitlines() if line.strip()]
        return next((line for line in lines if not line.startswith("[")), self.lyrics)[:MAX_TITLE_LENGTH]
