"""whisper.cpp 1.8.3, with synthetic weights that always give TRANSCRIPT with ko 0.88 and en 0.12."""

import pytest

from maju.engines import transcription_client
from maju.engines.concurrency import Priority
from maju.engines.errors import EngineError
from maju.engines.routed_speech_to_text import RoutedSpeechToText
from maju.engines.settings import TranscriberEndpoint
from maju.engines.speech_to_text import Transcript, TranscriptionTask
from maju.engines.transcription_client import TranscriptionClient
from tests.support.audio import create_speech

TRANSCRIPT = "오늘 용접 작업을 시작하기 전에 안전모를 착용하세요"


@pytest.fixture
def transcribe_audio(create_recorded_client):
    client = create_recorded_client("whisper_cpp", "RECORD_WHISPER_CPP_URL", "/inference")
    adapter = RoutedSpeechToText(
        TranscriptionClient(client, TranscriberEndpoint(url="", protocol="whisper.cpp")), {}
    )
    return lambda *languages: adapter.transcribe_audio(
        TranscriptionTask(pcm=create_speech(2), languages=languages), Priority.LIVE
    )


async def test_long_korean_segment_is_intact(transcribe_audio):
    assert await transcribe_audio("ko") == Transcript(TRANSCRIPT, "ko")


async def test_language_is_detected(transcribe_audio):
    assert await transcribe_audio("en", "ko") == Transcript(TRANSCRIPT, "ko")


async def test_language_outside_the_pair_is_not_chosen(transcribe_audio):
    assert (await transcribe_audio("es", "en")).language == "en"


async def test_filipino_is_accepted(transcribe_audio):
    assert (await transcribe_audio("fil")).language == "fil"


async def test_error_with_status_200_is_a_failure(transcribe_audio, monkeypatch):
    monkeypatch.setattr(transcription_client, "encode_wav", lambda pcm: b"not audio")
    with pytest.raises(EngineError, match="not a valid TranscriptionBody"):
        await transcribe_audio("ko")
