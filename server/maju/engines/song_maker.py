from dataclasses import dataclass
from typing import Literal, Protocol


@dataclass(frozen=True)
class SongAudio:
    content: bytes
    extension: Literal["mp3", "wav"]


class SongGenerationError(Exception):
    """The engine gave up on the task, so polling it again cannot succeed."""


class SongMaker(Protocol):
    async def submit_song(self, lyrics: str, style: str, language: str) -> str:
        """Start generating a song and return the engine's task id."""

    async def fetch_song(self, task_id: str) -> SongAudio | None:
        """Return the finished song, or None while the task is pending."""
