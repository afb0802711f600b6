from dataclasses import dataclass
from typing import Protocol

from maju.languages import LanguageCode


@dataclass(frozen=True)
class SongAudio:
    content: bytes
    media_type: str


class SongGenerationError(Exception):
    """The engine gave up on the task, so polling it again cannot succeed."""


class SongMaker(Protocol):
    async def submit_song(self, lyrics: str, style: str, language: LanguageCode) -> str:
        """Start generating a song and return the engine's task id."""

    async def fetch_song(self, task_id: str) -> SongAudio | None:
        """Return the finished song, or None while the task is pending."""
