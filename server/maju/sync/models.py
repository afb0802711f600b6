from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from maju.database import Base


class SyncedRecord(Base):
    """A row that devices pull. Write it through maju.sync.records, which assigns sync_version."""

    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    sync_version: Mapped[int] = mapped_column(BigInteger, default=0)


class SyncCounter(Base):
    """The user's last sync_version. Its row lock makes versions commit in ascending order."""

    __tablename__ = "sync_counters"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), primary_key=True)
    last_version: Mapped[int] = mapped_column(BigInteger)


class Tombstone(Base):
    """What remains of a deleted record: ids, never text."""

    __tablename__ = "tombstones"
    __table_args__ = (Index(None, "user_id", "sync_version"),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), primary_key=True)
    record_id: Mapped[UUID] = mapped_column(primary_key=True)
    collection: Mapped[str]
    parent_id: Mapped[UUID | None]
    # The message that a memory came from, or the room that a conversation came from.
    source_id: Mapped[UUID | None] = mapped_column(index=True)
    sync_version: Mapped[int] = mapped_column(BigInteger)


class PushReceipt(Base):
    """The answer to an applied batch, repeated when a device sends that batch again."""

    __tablename__ = "push_receipts"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), primary_key=True)
    batch_id: Mapped[UUID] = mapped_column(primary_key=True)
    # Record id to error code.
    refusal_codes: Mapped[dict[str, str]] = mapped_column(JSONB)
