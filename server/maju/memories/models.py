from datetime import datetime
from typing import Any, Literal
from uuid import UUID

from sqlalchemy import ForeignKey, Index, Text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from maju.database import get_current_time
from maju.memories.dates import MemoryDate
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
    date_json: Mapped[dict[str, Any] | None] = mapped_column("date", JSONB(none_as_null=True))
    recurring: Mapped[bool] = mapped_column(default=False)
    occasion: Mapped[Occasion] = mapped_column(Text, default="other")
    source: Mapped[MemorySource] = mapped_column(Text)
    # Not a foreign key: a memory copied from another account keeps the id of a message that is gone.
    source_message_id: Mapped[UUID | None]
    # Set by any edit from a device. Extraction never overwrites such a memory.
    is_edited: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    @property
    def date(self) -> MemoryDate | None:
        return None if self.date_json is None else MemoryDate.model_validate(self.date_json)

    @date.setter
    def date(self, value: MemoryDate | None) -> None:
        self.date_json = None if value is None else value.model_dump(by_alias=False)
