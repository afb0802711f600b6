from datetime import datetime
from typing import Literal
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Text
from sqlalchemy.orm import Mapped, mapped_column

from maju.database import Base, get_current_time
from maju.languages import LanguageCode

Plan = Literal["free", "plus"]


class User(Base):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    is_guest: Mapped[bool] = mapped_column(default=True)
    email: Mapped[str | None] = mapped_column(unique=True)
    ui_language: Mapped[LanguageCode]
    plan: Mapped[Plan] = mapped_column(Text, default="free")
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    deleted_at: Mapped[datetime | None] = mapped_column(index=True)


class RefreshToken(Base):
    __tablename__ = "refresh_tokens"

    token_hash: Mapped[str] = mapped_column(primary_key=True)
    # The hash outlives a deleted user, so that the user's other devices are told to wipe their data.
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"), index=True)


class EmailChallenge(Base):
    """The code that was last mailed at a user's request."""

    __tablename__ = "email_challenges"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), primary_key=True)
    email: Mapped[str]
    code_hash: Mapped[str]
    expires_at: Mapped[datetime]
