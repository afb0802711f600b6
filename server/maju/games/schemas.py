from typing import Annotated

from pydantic import Field, StringConstraints

from maju.games.models import RiddleState, WordChainState
from maju.games.word_chain_rules import WordViolation
from maju.languages import LanguageCode
from maju.schemas import ApiModel

MAX_ENTRY_LENGTH = 40


class GameStart(ApiModel):
    language: LanguageCode


class GameEntry(ApiModel):
    text: Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_ENTRY_LENGTH)]


class GameResponse(ApiModel):
    language: LanguageCode
    score: int
    best_score: int


class WordChainResponse(GameResponse):
    state: WordChainState
    words: list[str] = Field(description="The companion's words are at the even indexes.")
    initials: list[str] = Field(description="The next word begins with one of these.")
    hint: str | None
    violation: WordViolation | None = Field(description="Why the submitted word was not played.")


class RiddleResponse(GameResponse):
    state: RiddleState
    round_number: int
    round_count: int
    question: str
    hints: list[str]
    has_more_hints: bool
    wrong_guesses: list[str]
    points: int = Field(description="What solving this riddle is worth.")
    answer: str | None = Field(description="Null until the riddle is solved or given up.")
