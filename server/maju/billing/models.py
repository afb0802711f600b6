from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Text
from sqlalchemy.orm import Mapped, mapped_column

from maju.database import Base
from maju.engines.receipt_verifier import Store


class Subscription(Base):
    """A store subscription. The primary key lets it serve one account at a time."""

    __tablename__ = "subscriptions"

    store: Mapped[Store] = mapped_column(Text, primary_key=True)
    id: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    is_active: Mapped[bool] = mapped_column(default=False)
    # Google Play can keep reporting a replaced purchase token as valid.
    is_replaced: Mapped[bool] = mapped_column(default=False)
    expires_at: Mapped[datetime | None]
    # When the store was asked, so that a slow older answer cannot overwrite a newer one.
    checked_at: Mapped[datetime | None]
    next_check_at: Mapped[datetime | None] = mapped_column(index=True)
