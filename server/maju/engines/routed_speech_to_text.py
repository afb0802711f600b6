"""SpeechToText on a default transcriber, with other transcribers for some languages."""

from collections.abc import Mapping
from itertools import chain, zip_longest

from maju.engines.concurrency import Priority
from maju.engines.language_detection import choose_language, is_detected, is_spoken_in
from maju.engines.scripts import count_script_characters
from maju.engines.speech_to_text import WEAKLY_RECOGNIZED_LANGUAGES, Transcript, TranscriptionTask
from maju.engines.transcription_client import Recognition, TranscriptionClient
from maju.languages import LanguageCode


class RoutedSpeechToText:
    def __init__(
        self, default_client: TranscriptionClient, overrides: Mapping[LanguageCode, TranscriptionClient]
    ) -> None:
        self._default_client = default_client
        self._overrides = overrides

    def is_recognition_weak(self, language: LanguageCode) -> bool:
        return language in WEAKLY_RECOGNIZED_LANGUAGES and language not in self._overrides

    async def transcribe_audio(self, task: TranscriptionTask, priority: Priority) -> Transcript:
        if len(task.languages) == 1:
            return await self._transcribe_in(task.languages[0], task, priority)
        first_client, second_client = map(self._get_client, task.languages)
        detector = first_client if first_client is second_client else self._default_client
        hints = chain.from_iterable(
            zip_longest(*(task.hints.get(language, ()) for language in task.languages))
        )
        recognition = await detector.recognize_speech(task.pcm, None, list(filter(None, hints)), priority)

        language = self._choose_language(recognition, detector, task)
        if self._get_client(language) is detector and is_usable(recognition, language):
            return Transcript(recognition.text, language)
        return await self._transcribe_in(language, task, priority)

    def _get_client(self, language: LanguageCode) -> TranscriptionClient:
        return self._overrides.get(language, self._default_client)

    def _choose_language(
        self, recognition: Recognition, detector: TranscriptionClient, task: TranscriptionTask
    ) -> LanguageCode:
        first, second = task.languages
        knows_first, knows_second = (self._get_client(language) is detector for language in task.languages)
        if knows_first == knows_second:
            return choose_language(recognition, task.languages)
        known, unknown = (first, second) if knows_first else (second, first)
        return known if is_spoken_in(recognition, known, unknown) else unknown

    async def _transcribe_in(
        self, language: LanguageCode, task: TranscriptionTask, priority: Priority
    ) -> Transcript:
        hints = task.hints.get(language, ())
        recognition = await self._get_client(language).recognize_speech(task.pcm, language, hints, priority)
        return Transcript(recognition.text, language)


def is_usable(recognition: Recognition, language: LanguageCode) -> bool:
    """Tell whether the detection pass already gave the result that forcing language would."""
    if not recognition.text:
        return True
    if recognition.detected_language:
        return is_detected(recognition, language)
    return count_script_characters(recognition.text, language) > 0
