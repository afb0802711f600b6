"""The TextToSpeech interface, and its routing by language."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Protocol

from maju.engines.concurrency import Priority
from maju.errors import ApiError
from maju.languages import LanguageCode


@dataclass(frozen=True, kw_only=True)
class SynthesisTask:
    """A voice that the language does not have stands for the language's first voice."""

    text: str
    language: LanguageCode
    voice: str | None = None
    speed: float = 1


@dataclass(frozen=True)
class AudioClip:
    data: bytes
    mime_type: str


class NoVoiceError(ApiError):
    def __init__(self, language: LanguageCode) -> None:
        super().__init__(422, "no_voice", f"no voice is configured for language {language}")


class TextToSpeech(Protocol):
    def list_voices(self, language: LanguageCode) -> Sequence[str]: ...

    async def synthesize_speech(self, task: SynthesisTask, priority: Priority) -> AudioClip: ...


def choose_voice(task: SynthesisTask, voices: Sequence[str]) -> str:
    if not voices:
        raise NoVoiceError(task.language)
    return task.voice if task.voice is not None and task.voice in voices else voices[0]


class RoutedTextToSpeech:
    """Uses the first of synthesizers that has a voice for the language."""

    def __init__(self, synthesizers: Sequence[TextToSpeech]) -> None:
        self._synthesizers = synthesizers

    def list_voices(self, language: LanguageCode) -> Sequence[str]:
        synthesizer = self._find_synthesizer(language)
        return synthesizer.list_voices(language) if synthesizer else []

    async def synthesize_speech(self, task: SynthesisTask, priority: Priority) -> AudioClip:
        synthesizer = self._find_synthesizer(task.language)
        if synthesizer is None:
            raise NoVoiceError(task.language)
        return await synthesizer.synthesize_speech(task, priority)

    def _find_synthesizer(self, language: LanguageCode) -> TextToSpeech | None:
        return next(
            (synthesizer for synthesizer in self._synthesizers if synthesizer.list_voices(language)), None
        )
