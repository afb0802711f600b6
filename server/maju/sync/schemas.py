from typing import Literal, Self
from uuid import UUID

from pydantic import ConfigDict, Field, model_validator

from maju.conversations.schemas import ConversationRecord, UtteranceRecord
from maju.glossaries.schemas import GlossaryRecord, TermRecord
from maju.memories.schemas import MemoryRecord
from maju.schemas import ApiModel
from maju.sync.collections import COLLECTIONS, CollectionName

MAX_BATCH_RECORD_COUNT = 1_000


class RecordChange(ApiModel):
    """All fields of a created record, or the changed fields of an updated one.

    The fields are validated per record, so that one invalid record does not fail its batch.
    """

    model_config = ConfigDict(extra="allow")

    id: UUID


class ChangeBatch(ApiModel):
    """Applied once per id. parentId is the glossary of terms, or the conversation of utterances."""

    id: UUID
    collection: CollectionName
    parent_id: UUID | None = None
    operation: Literal["create", "update", "delete"]
    records: list[RecordChange] = Field(max_length=MAX_BATCH_RECORD_COUNT)

    @model_validator(mode="after")
    def check_parent_id(self) -> Self:
        if (self.parent_id is None) != (COLLECTIONS[self.collection].parent is None):
            raise ValueError("parent_id must be set if and only if collection has a parent")
        return self


class Refusal(ApiModel):
    record_id: UUID
    code: str


class PushResult(ApiModel):
    refusals: list[Refusal]


class TombstoneRecord(ApiModel):
    collection: CollectionName
    record_id: UUID
    parent_id: UUID | None


class ChangePage(ApiModel):
    """The current state of the records that changed after the requested cursor, up to cursor."""

    conversations: list[ConversationRecord]
    utterances: list[UtteranceRecord]
    glossaries: list[GlossaryRecord]
    terms: list[TermRecord]
    memories: list[MemoryRecord]
    tombstones: list[TombstoneRecord]
    cursor: int
    has_more: bool
