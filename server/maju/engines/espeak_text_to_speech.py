"""TextToSpeech on the espeak-ng program."""

import asyncio
from collections.abc import Sequence
from subprocess import DEVNULL, PIPE

from maju.engines.concurrency import ConcurrencyLimiter, Priority, limit_duration
from maju.engines.engine_client import ENGINE_TIMEOUT_SECONDS
from maju.engines.errors import EngineError
from maju.engines.pcm import decode_wav, encode_wav
from maju.engines.text_to_speech import AudioClip, SynthesisTask, choose_voice
from maju.languages import LanguageCode

# Japanese, Thai and Burmese are absent because espeak-ng garbles them while exiting with 0, and Arabic
# because it drops the vowels. It has no Filipino, Khmer, Lao or Mongolian.
ESPEAK_LANGUAGES: dict[LanguageCode, str] = {
    "bn": "bn",
    "de": "de",
    "en": "en-us",
    "es": "es",
    "fr": "fr-fr",
    "hi": "hi",
    "id": "id",
    "kk": "kk",
    "ko": "ko",
    "ne": "ne",
    "ru": "ru",
    "si": "si",
    "ur": "ur",
    "uz": "uz",
    "vi": "vi",
    "zh": "cmn-latn-pinyin",
}
VOICE_VARIANTS = {"female": "+f3", "male": ""}
WORDS_PER_MINUTE = 160


class EspeakTextToSpeech:
    def __init__(self, executable_path: str, concurrency: int) -> None:
        self._executable_path = executable_path
        self._limiter = ConcurrencyLimiter(concurrency)

    def list_voices(self, language: LanguageCode) -> Sequence[str]:
        return list(VOICE_VARIANTS) if language in ESPEAK_LANGUAGES else []

    async def synthesize_speech(self, task: SynthesisTask, priority: Priority) -> AudioClip:
        variant = VOICE_VARIANTS[choose_voice(task, self.list_voices(task.language))]
        arguments = [
            "-v",
            ESPEAK_LANGUAGES[task.language] + variant,
            "-s",
            str(round(WORDS_PER_MINUTE * task.speed)),
        ]
        # espeak-ng reads text between double brackets as phonemes.
        text = task.text.replace("[", " ").replace("]", " ")
        async with (
            self._limiter.acquire_slot(priority, ENGINE_TIMEOUT_SECONDS),
            limit_duration(ENGINE_TIMEOUT_SECONDS),
        ):
            output = await self._run_program([*arguments, "-b", "1", "--stdin", "--stdout"], text)
        try:
            # The header of piped output has placeholder lengths, which players reject or misread.
            return AudioClip(encode_wav(*decode_wav(output)), "audio/wav")
        except ValueError as error:
            raise EngineError("espeak-ng output is not WAV") from error

    async def _run_program(self, arguments: list[str], text: str) -> bytes:
        try:
            process = await asyncio.create_subprocess_exec(
                self._executable_path, *arguments, stdin=PIPE, stdout=PIPE, stderr=DEVNULL
            )
        except OSError as error:
            raise EngineError("espeak-ng could not be started") from error
        try:
            output, _ = await process.communicate(text.encode())
        finally:
            if process.returncode is None:
                process.kill()
                await process.wait()
        if process.returncode != 0:
            raise EngineError(f"espeak-ng exited with {process.returncode}")
        return output
