"""A SongMaker that returns one synthesized tune for any lyrics."""

import io
import wave

import numpy as np

from dev.fakes.behavior import FakeControls
from maju.engines.song_maker import SongAudio
from maju.languages import LanguageCode

SAMPLE_RATE = 16_000
NOTE_SECONDS = 0.5
MIDDLE_C_HERTZ = 261.63
# Semitones above middle C; the tune lasts 32 seconds.
MELODY = [0, 4, 7, 12, 7, 11, 14, 11, 9, 12, 16, 12, 5, 9, 12, 7] * 4


class FakeSongMaker:
    def __init__(self, controls: FakeControls) -> None:
        self._controls = controls

    async def submit_song(self, lyrics: str, style: str, language: LanguageCode) -> str:
        await self._controls.apply_behavior("song_maker")
        return "fake-task"

    async def fetch_song(self, task_id: str) -> SongAudio | None:
        return SongAudio(synthesize_tune(), "audio/wav")


def synthesize_tune() -> bytes:
    times = np.arange(int(SAMPLE_RATE * NOTE_SECONDS)) / SAMPLE_RATE
    notes = [
        np.sin(2 * np.pi * MIDDLE_C_HERTZ * 2 ** (semitone / 12) * times) * np.exp(-8 * times)
        for semitone in MELODY
    ]
    output = io.BytesIO()
    with wave.open(output, "wb") as writer:
        writer.setparams((1, 2, SAMPLE_RATE, 0, "NONE", ""))
        writer.writeframes((np.concatenate(notes) * 8_000).astype("<i2").tobytes())
    return output.getvalue()
