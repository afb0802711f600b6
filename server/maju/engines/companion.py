"""The Companion interface. Its structured results are proposals: callers validate them before use."""

from collections.abc import AsyncGenerator, Sequence
from dataclasses import dataclass
from datetime import date
from typing import Annotated, Protocol

from pydantic import Field, StringConstraints

from maju.engines.chat_messages import ChatMessage
from maju.languages import LanguageCode
from maju.memories.dates import Calendar
from maju.memories.models import Occasion
from maju.schemas import ApiModel

ShortText = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=40)]
Sentence = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=200)]


@dataclass(frozen=True)
class UserStatement:
    text: str
    local_date: date
    language: LanguageCode


class StatedDate(ApiModel):
    calendar: Calendar
    year: int | None = Field(ge=1900, le=2100)
    month: int = Field(ge=1, le=12)
    day: int = Field(ge=1, le=31)
    is_leap_month: bool
    is_recurring: bool
    occasion: Occasion


@dataclass(frozen=True)
class KnownMemory:
    text: str
    date: StatedDate | None


class MemoryProposal(ApiModel):
    statement_index: int = Field(ge=0, le=99)
    quote: Sentence
    text: Sentence
    date: StatedDate | None
    known_memory_index: int | None = Field(ge=0, le=99)


class WordProposal(ApiModel):
    is_last_word_real: bool
    words: list[ShortText] = Field(max_length=8)


class Riddle(ApiModel):
    answer: ShortText
    alternative_answers: list[ShortText] = Field(max_length=5)
    question: Sentence
    hints: list[Sentence] = Field(min_length=2, max_length=2)


class Companion(Protocol):
    @property
    def prompt_token_budget(self) -> int:
        """The estimated tokens that the messages of `stream_reply` may take."""

    @property
    def supports_images(self) -> bool: ...

    def stream_reply(self, messages: Sequence[ChatMessage]) -> AsyncGenerator[str, None]: ...

    async def extract_memories(
        self, statements: Sequence[UserStatement], known_memories: Sequence[KnownMemory]
    ) -> list[MemoryProposal]:
        """Propose memories from `statements`, oldest first. The first of `known_memories` is the newest."""

    async def propose_words(
        self, language: LanguageCode, played_words: Sequence[str], initials: Sequence[str]
    ) -> WordProposal:
        """Judge the last of `played_words` and propose words that begin with one of `initials`."""

    async def create_riddle(self, language: LanguageCode, used_answers: Sequence[str]) -> Riddle: ...
