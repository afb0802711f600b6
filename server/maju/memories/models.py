from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import ForeignKey, Index, Text
from sqlalchemy.orm import Mapped, mapped_column

from maju.database import get_current_time
from maju.memories.dates import MemoryDate, MemoryDateType
from maju.sync.models import SyncedRecord

MemoryKind = Literal["fact", "date"]
MemorySource = Literal["auto", "manual"]
Occasion = Literal["birthday", "anniversary", "other"]


class Memory(SyncedRecord):
    __tablename__ = "memories"
    __table_args__ = (Index(None, "user_id", "sync_version"),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    kind: Mapped[MemoryKind] = mapped_column(Text)
    text: Mapped[str]
    date: Mapped[MemoryDate | None] = mapped_column(MemoryDateType)
    recurring: Mapped[bool] = mapped_column(default=False)
    occasion: Mapped[Occasion] = mapped_column(Text, default="other")
    source: Mapped[MemorySource] = mapped_column(Text)
    # Not a foreign key: a memory copied from another account keeps the id of a message that is gone.
    source_message_id: Mapped[UUID | None]
    # Set by any edit from a device. Extraction never overwrites such a memory.
    is_edited: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
