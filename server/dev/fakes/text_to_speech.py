from collections.abc import Sequence

from dev.fakes.behavior import FakeControls
from maju.engines.concurrency import Priority
from maju.engines.pcm import BYTES_PER_SECOND, encode_wav
from maju.engines.text_to_speech import AudioClip, SynthesisTask, choose_voice
from maju.languages import LanguageCode

SILENT_CLIP = AudioClip(encode_wav(bytes(BYTES_PER_SECOND * 3 // 10)), "audio/wav")


class FakeTextToSpeech:
    """Returns 300 ms of silence. As with the recommended engines, Mongolian has no voice."""

    def __init__(self, controls: FakeControls) -> None:
        self._controls = controls

    def list_voices(self, language: LanguageCode) -> Sequence[str]:
        return [] if language == "mn" else ["female", "male"]

    async def synthesize_speech(self, task: SynthesisTask, priority: Priority) -> AudioClip:
        choose_voice(task, self.list_voices(task.language))
        await self._controls.apply_behavior("text_to_speech")
        return SILENT_CLIP
