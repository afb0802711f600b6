from datetime import datetime
from typing import Self
from uuid import UUID

from pydantic import Field, model_validator

from maju.memories.dates import Calendar, MemoryDate
from maju.memories.models import MemoryKind, MemorySource, Occasion
from maju.schemas import ApiModel
from maju.sync.field_types import Timestamp

MAX_MEMORY_TEXT_LENGTH = 500


class MemoryFields(ApiModel):
    kind: MemoryKind
    text: str = Field(min_length=1, max_length=MAX_MEMORY_TEXT_LENGTH)
    date: MemoryDate | None = None
    recurring: bool = False
    occasion: Occasion = "other"
    source: MemorySource
    source_message_id: UUID | None = None
    created_at: Timestamp

    @model_validator(mode="after")
    def check_kind(self) -> Self:
        if (self.kind == "date") != (self.date is not None):
            raise ValueError('date must be set if and only if kind is "date"')
        return self


class MemoryDateRecord(ApiModel):
    calendar: Calendar
    year: int | None
    month: int
    day: int
    is_leap_month: bool


class MemoryRecord(ApiModel):
    id: UUID
    kind: MemoryKind
    text: str
    date: MemoryDateRecord | None
    recurring: bool
    occasion: Occasion
    source: MemorySource
    source_message_id: UUID | None
    created_at: datetime
