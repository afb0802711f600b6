from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from maju.languages import LANGUAGE_CODES, LanguageCode
from maju.schemas import MAX_TEXT_LENGTH, ApiModel

MAX_TERM_LENGTH = 200
MAX_REQUEST_TERM_COUNT = 500
MAX_CONTEXT_TURN_COUNT = 10

Text = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_TEXT_LENGTH)]


class TermPair(ApiModel):
    source_lang: LanguageCode
    source_text: str = Field(max_length=MAX_TERM_LENGTH)
    target_lang: LanguageCode
    target_text: str = Field(max_length=MAX_TERM_LENGTH)


class ContextTurn(ApiModel):
    language: LanguageCode
    text: str = Field(max_length=MAX_TEXT_LENGTH)


class TranslationInputs(ApiModel):
    """context holds recent turns, oldest first. terms holds the device's unsynced terms."""

    context: list[ContextTurn] = Field(default=[], max_length=MAX_CONTEXT_TURN_COUNT)
    terms: list[TermPair] = Field(default=[], max_length=MAX_REQUEST_TERM_COUNT)


class TextRange(ApiModel):
    """UTF-16 indices, as JavaScript strings count them."""

    start: int
    end: int


class TranscriptionResponse(ApiModel):
    """text is empty when the audio holds no speech."""

    text: str
    language: LanguageCode
    duration_ms: int


class TranslationRequest(TranslationInputs):
    text: Text
    source: LanguageCode
    targets: list[LanguageCode] = Field(min_length=1, max_length=len(LANGUAGE_CODES))
    room_id: UUID | None = None
    apply_terms: bool = True


class TranslationAnnotations(ApiModel):
    term_ranges: list[TextRange]
    has_number_mismatch: bool


class TranslationResponse(ApiModel):
    translations: dict[LanguageCode, str]
    annotations: dict[LanguageCode, TranslationAnnotations]
    failed_targets: list[LanguageCode]


class SpeechOptions(ApiModel):
    voice: str | None = Field(default=None, max_length=100)
    speed: float = Field(default=1, ge=0.5, le=2)


class SpeechRequest(SpeechOptions):
    text: Text
    language: LanguageCode


class LanguageCapabilities(ApiModel):
    voices: list[str]
    is_recognition_weak: bool


class OptionalFeatures(ApiModel):
    songs: bool
    calls: bool
    email: bool
    billing: bool


class Capabilities(ApiModel):
    languages: dict[LanguageCode, LanguageCapabilities]
    features: OptionalFeatures
