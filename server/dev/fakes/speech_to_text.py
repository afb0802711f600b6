from collections import defaultdict, deque
from collections.abc import Iterable
from dataclasses import dataclass, field
from uuid import UUID

from dev.fakes.behavior import FakeControls
from dev.fakes.canned_transcripts import CANNED_TRANSCRIPTS
from maju.engines.concurrency import Priority
from maju.engines.speech_to_text import WEAKLY_RECOGNIZED_LANGUAGES, Transcript, TranscriptionTask
from maju.languages import LanguageCode
from maju.logs import get_trace


@dataclass
class Speaker:
    script: deque[Transcript] = field(default_factory=deque)
    turn_counts: defaultdict[LanguageCode, int] = field(default_factory=lambda: defaultdict(int))
    last_audio_length: int = 0
    last_audio_hash: int | None = None
    last_transcript: Transcript | None = None


class FakeSpeechToText:
    """Gives each user their scripted transcripts, then canned ones. Detection alternates the languages."""

    def __init__(self, controls: FakeControls) -> None:
        self._controls = controls
        self._speakers: defaultdict[UUID | None, Speaker] = defaultdict(Speaker)

    def script_transcripts(self, user_id: UUID, transcripts: Iterable[Transcript]) -> None:
        self._speakers[user_id] = Speaker(script=deque(transcripts))

    def is_recognition_weak(self, language: LanguageCode) -> bool:
        return language in WEAKLY_RECOGNIZED_LANGUAGES

    async def transcribe_audio(self, task: TranscriptionTask, priority: Priority) -> Transcript:
        await self._controls.apply_behavior("speech_to_text")
        speaker = self._speakers[get_trace().user_id]
        transcript = find_same_turn(speaker, task) or take_next_transcript(speaker, task)
        speaker.last_audio_length, speaker.last_audio_hash = len(task.pcm), hash(task.pcm)
        speaker.last_transcript = transcript
        return transcript


def find_same_turn(speaker: Speaker, task: TranscriptionTask) -> Transcript | None:
    """A later run of one turn extends the audio of the earlier run, and must not advance the script."""
    is_extension = (
        len(task.pcm) > speaker.last_audio_length
        and hash(task.pcm[: speaker.last_audio_length]) == speaker.last_audio_hash
    )
    transcript = speaker.last_transcript
    return transcript if is_extension and transcript and transcript.language in task.languages else None


def take_next_transcript(speaker: Speaker, task: TranscriptionTask) -> Transcript:
    if speaker.script:
        scripted = speaker.script.popleft()
        return (
            scripted if scripted.language in task.languages else Transcript(scripted.text, task.languages[0])
        )
    language = min(task.languages, key=lambda candidate: speaker.turn_counts[candidate])
    texts = CANNED_TRANSCRIPTS[language]
    text = texts[speaker.turn_counts[language] % len(texts)]
    speaker.turn_counts[language] += 1
    return Transcript(text, language)
