import struct
import sys

import httpx
import pytest

from maju.engines.concurrency import Priority
from maju.engines.errors import EngineError
from maju.engines.espeak_text_to_speech import EspeakTextToSpeech
from maju.engines.http_text_to_speech import HttpTextToSpeech
from maju.engines.pcm import encode_wav
from maju.engines.settings import VOXCPM2_LANGUAGES
from maju.engines.text_to_speech import NoVoiceError, RoutedTextToSpeech, SynthesisTask
from maju.languages import LANGUAGE_CODES
from tests.support.engines import create_engine_client, parse_request_fields

TASK = SynthesisTask(text="안녕하세요", language="ko", voice="unknown", speed=1.25)
WAV = encode_wav(bytes(100), 22_050)
# The RIFF and data lengths that espeak-ng 1.51 writes to a pipe.
PIPED_WAV = WAV[:4] + struct.pack("<I", 0x7FFFF024) + WAV[8:40] + struct.pack("<I", 0x7FFFF000) + WAV[44:]


def create_http_adapter(content, requests=None):
    def answer_request(request):
        if requests is not None:
            requests.append(parse_request_fields(request))
        return httpx.Response(200, content=content)

    return HttpTextToSpeech(create_engine_client(answer_request), "voxcpm2", VOXCPM2_LANGUAGES, ["default"])


@pytest.fixture
def create_espeak_adapter(tmp_path):
    def create(output, exit_code=0):
        path = tmp_path / "espeak-ng"
        path.write_text(
            f"#!{sys.executable}\nimport sys\nsys.stdout.buffer.write({output!r})\nsys.exit({exit_code})"
        )
        path.chmod(0o755)
        return EspeakTextToSpeech(str(path), concurrency=1)

    return create


async def test_unknown_voice_becomes_the_first_voice():
    requests = []
    await create_http_adapter(WAV, requests).synthesize_speech(TASK, Priority.LIVE)
    assert requests == [
        {
            "model": "voxcpm2",
            "input": "안녕하세요",
            "voice": "default",
            "speed": 1.25,
            "response_format": "mp3",
        }
    ]


@pytest.mark.parametrize(
    ("content", "expected_type"), [(WAV, "audio/wav"), (b"ID3\x04", "audio/mpeg")], ids=["wav", "mp3"]
)
async def test_media_type_follows_the_content(content, expected_type):
    assert (
        await create_http_adapter(content).synthesize_speech(TASK, Priority.LIVE)
    ).mime_type == expected_type


async def test_response_that_is_not_audio_is_a_failure():
    with pytest.raises(EngineError):
        await create_http_adapter(b'{"error": "busy"}').synthesize_speech(TASK, Priority.LIVE)


async def test_espeak_header_gets_real_lengths(create_espeak_adapter):
    assert (await create_espeak_adapter(PIPED_WAV).synthesize_speech(TASK, Priority.LIVE)).data == WAV


async def test_espeak_exit_code_is_a_failure(create_espeak_adapter):
    with pytest.raises(EngineError, match="exited with 1"):
        await create_espeak_adapter(b"", exit_code=1).synthesize_speech(TASK, Priority.LIVE)


@pytest.mark.parametrize("language", ["ja", "th", "my", "ar", "fil", "km", "lo", "mn"])
async def test_espeak_is_not_used_where_it_fails(create_espeak_adapter, language):
    adapter = RoutedTextToSpeech([create_espeak_adapter(PIPED_WAV)])
    with pytest.raises(NoVoiceError):
        await adapter.synthesize_speech(SynthesisTask(text="text", language=language), Priority.LIVE)


def test_both_engines_cover_every_language_but_mongolian(create_espeak_adapter):
    adapter = RoutedTextToSpeech([create_http_adapter(WAV), create_espeak_adapter(WAV)])
    assert [language for language in LANGUAGE_CODES if not adapter.list_voices(language)] == ["mn"]
