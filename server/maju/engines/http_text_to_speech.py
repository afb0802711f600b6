"""TextToSpeech on an OpenAI-style /v1/audio/speech endpoint."""

from collections.abc import Sequence

from maju.engines.audio_types import detect_audio_type
from maju.engines.concurrency import Priority
from maju.engines.engine_client import EngineClient
from maju.engines.errors import EngineError
from maju.engines.text_to_speech import AudioClip, SynthesisTask, choose_voice
from maju.languages import LanguageCode

SPEECH_PATH = "/v1/audio/speech"


class HttpTextToSpeech:
    def __init__(
        self, client: EngineClient, model: str, languages: Sequence[LanguageCode], voices: Sequence[str]
    ) -> None:
        self._client = client
        self._model = model
        self._languages = languages
        self._voices = voices

    def list_voices(self, language: LanguageCode) -> Sequence[str]:
        return self._voices if language in self._languages else []

    async def synthesize_speech(self, task: SynthesisTask, priority: Priority) -> AudioClip:
        body = {
            "model": self._model,
            "input": task.text,
            "voice": choose_voice(task, self.list_voices(task.language)),
            "speed": task.speed,
            # Every phone and browser plays MP3, and it downloads several times faster than WAV.
            "response_format": "mp3",
        }
        data = await self._client.post_json(body, priority)
        # Some servers return WAV for every response_format.
        if mime_type := detect_audio_type(data):
            return AudioClip(data, mime_type)
        raise EngineError("speech response is neither MP3 nor WAV")
