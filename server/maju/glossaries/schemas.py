from datetime import datetime
from uuid import UUID

from pydantic import Field

from maju.languages import LanguageCode
from maju.schemas import ApiModel
from maju.sync.field_types import Timestamp

MAX_GLOSSARY_NAME_LENGTH = 100
MAX_TERM_TEXT_LENGTH = 200
MAX_TERM_NOTE_LENGTH = 500
MAX_TERMS_PER_GLOSSARY = 20_000


class GlossaryFields(ApiModel):
    name: str = Field(min_length=1, max_length=MAX_GLOSSARY_NAME_LENGTH)
    active: bool
    created_at: Timestamp


class GlossaryRecord(ApiModel):
    id: UUID
    name: str
    active: bool
    created_at: datetime


class TermFields(ApiModel):
    source_lang: LanguageCode
    source_text: str = Field(min_length=1, max_length=MAX_TERM_TEXT_LENGTH)
    target_lang: LanguageCode
    target_text: str = Field(min_length=1, max_length=MAX_TERM_TEXT_LENGTH)
    note: str | None = Field(default=None, max_length=MAX_TERM_NOTE_LENGTH)
    created_at: Timestamp


class TermRecord(ApiModel):
    id: UUID
    glossary_id: UUID
    source_lang: LanguageCode
    source_text: str
    target_lang: LanguageCode
    target_text: str
    note: str | None
    created_at: datetime
