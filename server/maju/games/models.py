"""A user has one row per game. Starting again resets it, except for best_score."""

from typing import Literal
from uuid import UUID

from sqlalchemy import ForeignKey, Text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from maju.database import Base
from maju.languages import LanguageCode

WordChainState = Literal["playing", "won", "gave_up"]
RiddleState = Literal["asking", "solved", "revealed"]


class Game(Base):
    __abstract__ = True

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), primary_key=True)
    language: Mapped[LanguageCode]
    score: Mapped[int]
    best_score: Mapped[int]
    # Incremented by every move, so that a move based on an older state is refused.
    revision: Mapped[int]


class WordChainGame(Game):
    __tablename__ = "word_chain_games"

    state: Mapped[WordChainState] = mapped_column(Text)
    # The companion's words are at the even indexes.
    words: Mapped[list[str]] = mapped_column(ARRAY(Text))
    hint: Mapped[str | None]


class RiddleGame(Game):
    __tablename__ = "riddle_games"

    state: Mapped[RiddleState] = mapped_column(Text)
    round_number: Mapped[int]
    question: Mapped[str]
    # The first answer is the one that is shown.
    answers: Mapped[list[str]] = mapped_column(ARRAY(Text))
    hints: Mapped[list[str]] = mapped_column(ARRAY(Text))
    shown_hint_count: Mapped[int]
    wrong_guesses: Mapped[list[str]] = mapped_column(ARRAY(Text))
    # The answers of recent rounds and games, which the next riddle avoids.
    used_answers: Mapped[list[str]] = mapped_column(ARRAY(Text))
