"""Text frames of the interpreter socket. docs/engines.md describes the protocol."""

from typing import Annotated, Literal, Self

from pydantic import Field, model_validator

from maju.interpretation.schemas import SpeechOptions, Text, TextRange, TranslationInputs
from maju.languages import LanguageCode
from maju.schemas import ApiModel

Counter = Annotated[int, Field(ge=0, lt=2**32)]
FailureStage = Literal["request", "transcription", "translation"]
SpeechStatus = Literal["ready", "noVoice", "failed"]


class StartMessage(TranslationInputs):
    """Opens a spoken turn. A null source is detected between the two languages."""

    type: Literal["start"]
    turn_id: Counter
    languages: list[LanguageCode] = Field(min_length=2, max_length=2)
    source: LanguageCode | None
    speech: SpeechOptions | None = None

    @model_validator(mode="after")
    def require_source_in_languages(self) -> Self:
        if self.source is not None and self.source not in self.languages:
            raise ValueError("source must be null or one of languages")
        return self


class TextMessage(TranslationInputs):
    """A typed turn, committed at once as run 0."""

    type: Literal["text"]
    turn_id: Counter
    text: Text
    source: LanguageCode
    target: LanguageCode
    speech: SpeechOptions | None = None


class PauseMessage(ApiModel):
    """Starts a speculative run on the audio so far."""

    type: Literal["pause"]
    turn_id: Counter
    run: Counter


class ResumeMessage(ApiModel):
    """Cancels the speculative run."""

    type: Literal["resume"]
    turn_id: Counter


class CommitMessage(ApiModel):
    """Keeps the speculative run with this number, or else starts that run on all audio."""

    type: Literal["commit"]
    turn_id: Counter
    run: Counter


class CancelMessage(ApiModel):
    type: Literal["cancel"]
    turn_id: Counter


class PingMessage(ApiModel):
    type: Literal["ping"]


class PongMessage(ApiModel):
    type: Literal["pong"]


class RunMessage(ApiModel):
    turn_id: int
    run: int


class TranscriptMessage(RunMessage):
    type: Literal["transcript"]
    text: str
    source: LanguageCode
    target: LanguageCode
    sentence_count: int
    term_ranges: list[TextRange]


class SentenceMessage(RunMessage):
    """The whole translation is the concatenation of separator and text of each sentence."""

    type: Literal["sentence"]
    index: int
    text: str
    separator: str
    term_ranges: list[TextRange]
    has_number_mismatch: bool


class SpeechMessage(RunMessage):
    """When status is ready, the next frame is binary and holds the clip."""

    type: Literal["speech"]
    index: int
    status: SpeechStatus
    mime_type: str | None


class DoneMessage(RunMessage):
    type: Literal["done"]


class NoSpeechMessage(RunMessage):
    type: Literal["noSpeech"]


class FailedMessage(RunMessage):
    """The request stage ends the whole turn, whatever its run."""

    type: Literal["failed"]
    stage: FailureStage
    code: str


InterpreterClientMessage = Annotated[
    StartMessage | TextMessage | PauseMessage | ResumeMessage | CommitMessage | CancelMessage | PingMessage,
    Field(discriminator="type"),
]
InterpreterServerMessage = Annotated[
    TranscriptMessage
    | SentenceMessage
    | SpeechMessage
    | DoneMessage
    | NoSpeechMessage
    | FailedMessage
    | PongMessage,
    Field(discriminator="type"),
]
