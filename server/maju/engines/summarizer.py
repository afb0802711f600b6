"""The Summarizer interface."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Protocol

from maju.languages import LanguageCode


@dataclass(frozen=True)
class Summary:
    text: str
    action_items: list[str]


class Summarizer(Protocol):
    async def summarize_transcript(self, lines: Sequence[str], language: LanguageCode) -> Summary:
        """Summarize all of lines, each "speaker: text", in language."""
        ...
