from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from maju.conversations.models import ConversationMode, SummaryState
from maju.languages import LANGUAGE_CODES, LanguageCode
from maju.schemas import MAX_TEXT_LENGTH, ApiModel
from maju.sync.field_types import NonNegativeInteger, Timestamp

MAX_TITLE_LENGTH = 200
MAX_SPEAKER_NAME_LENGTH = 30
MAX_SUMMARY_LENGTH = 20_000
MAX_ACTION_ITEM_COUNT = 200
MAX_ACTION_ITEM_LENGTH = 500
# A translation can be several times longer than its source.
MAX_TRANSLATION_LENGTH = 4 * MAX_TEXT_LENGTH
MAX_UTTERANCES_PER_CONVERSATION = 20_000

ActionItem = Annotated[str, Field(max_length=MAX_ACTION_ITEM_LENGTH)]


class ConversationFields(ApiModel):
    mode: ConversationMode
    languages: list[LanguageCode] = Field(min_length=1, max_length=len(LANGUAGE_CODES))
    title: str = Field(max_length=MAX_TITLE_LENGTH)
    summary: str | None = Field(default=None, max_length=MAX_SUMMARY_LENGTH)
    action_items: list[ActionItem] = Field(default=[], max_length=MAX_ACTION_ITEM_COUNT)
    summary_state: SummaryState = "none"
    summary_language: LanguageCode
    utterance_count: NonNegativeInteger
    duration_ms: NonNegativeInteger
    created_at: Timestamp


class ConversationRecord(ApiModel):
    id: UUID
    mode: ConversationMode
    languages: list[LanguageCode]
    title: str
    summary: str | None
    action_items: list[str]
    summary_state: SummaryState
    summary_language: LanguageCode
    utterance_count: int
    duration_ms: int
    created_at: datetime


class UtteranceFields(ApiModel):
    speaker_name: str | None = Field(default=None, max_length=MAX_SPEAKER_NAME_LENGTH)
    source_lang: LanguageCode
    text: str = Field(max_length=MAX_TEXT_LENGTH)
    translations: dict[LanguageCode, Annotated[str, Field(max_length=MAX_TRANSLATION_LENGTH)]]
    started_at: Timestamp
    duration_ms: NonNegativeInteger


class UtteranceRecord(ApiModel):
    id: UUID
    conversation_id: UUID
    speaker_name: str | None
    source_lang: LanguageCode
    text: str
    translations: dict[LanguageCode, str]
    started_at: datetime
    duration_ms: int
