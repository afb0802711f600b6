"""The SpeechToText interface."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field
from typing import Protocol

from maju.engines.concurrency import Priority
from maju.languages import LanguageCode

# Whisper large-v3 has a word error rate above 30%, or no published figure, for these languages.
WEAKLY_RECOGNIZED_LANGUAGES: frozenset[LanguageCode] = frozenset(
    {"bn", "kk", "km", "lo", "mn", "my", "ne", "si", "uz"}
)


@dataclass(frozen=True, kw_only=True)
class TranscriptionTask:
    """languages holds the spoken language, or two candidates. hints are terms that may be spoken."""

    pcm: bytes
    languages: Sequence[LanguageCode]
    hints: Mapping[LanguageCode, Sequence[str]] = field(default_factory=dict)


@dataclass(frozen=True)
class Transcript:
    """text is empty when the audio holds no speech. language is one of the task's languages."""

    text: str
    language: LanguageCode


class SpeechToText(Protocol):
    def is_recognition_weak(self, language: LanguageCode) -> bool: ...

    async def transcribe_audio(self, task: TranscriptionTask, priority: Priority) -> Transcript: ...
