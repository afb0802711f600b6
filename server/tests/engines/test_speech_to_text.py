import httpx
import pytest

from maju.engines.concurrency import Priority
from maju.engines.pcm import BYTES_PER_SECOND, decode_wav
from maju.engines.routed_speech_to_text import RoutedSpeechToText
from maju.engines.settings import TranscriberEndpoint
from maju.engines.speech_to_text import Transcript, TranscriptionTask
from maju.engines.transcription_client import MAX_PROMPT_BYTES, TranscriptionClient
from tests.support.audio import create_machine_noise, create_silence, create_speech
from tests.support.engines import create_engine_client, parse_form_parts, parse_request_fields

SPEECH = create_speech()


class ScriptedTranscriber:
    """Answers with bodies in order, and then repeats the last."""

    def __init__(self, *bodies, protocol="whisper.cpp"):
        self.requests = []
        self.audio_chunks = []
        self._bodies = bodies
        endpoint = TranscriberEndpoint(url="", protocol=protocol)
        self.client = TranscriptionClient(create_engine_client(self._handle_request), endpoint)

    def _handle_request(self, request):
        body = self._bodies[min(len(self.requests), len(self._bodies) - 1)]
        self.requests.append(parse_request_fields(request))
        self.audio_chunks.append(decode_wav(parse_form_parts(request)["file"])[0])
        return httpx.Response(200, json=body)


async def transcribe_audio(transcriber, languages, pcm=SPEECH, hints=None, **overrides):
    adapter = RoutedSpeechToText(
        transcriber.client, {language: item.client for language, item in overrides.items()}
    )
    return await adapter.transcribe_audio(
        TranscriptionTask(pcm=pcm, languages=languages, hints=hints or {}), Priority.LIVE
    )


def create_segment_body(text, no_speech_prob=0.01, avg_logprob=-0.2):
    return {
        "text": text,
        "segments": [{"text": text, "no_speech_prob": no_speech_prob, "avg_logprob": avg_logprob}],
    }


async def test_empty_prompt_is_sent_to_clear_the_previous_one():
    transcriber = ScriptedTranscriber({"text": "네"})
    await transcribe_audio(transcriber, ["ko"])
    assert transcriber.requests[0]["prompt"] == ""


async def test_hints_fill_the_prompt_up_to_its_limit():
    transcriber = ScriptedTranscriber({"text": "네"})
    await transcribe_audio(transcriber, ["ko"], hints={"ko": [f"용접봉 {index}" for index in range(100)]})
    assert transcriber.requests[0]["prompt"].startswith("용접봉 0, 용접봉 1")
    assert len(transcriber.requests[0]["prompt"].encode()) <= MAX_PROMPT_BYTES


async def test_openai_protocol_omits_the_language_to_detect_it():
    transcriber = ScriptedTranscriber({"text": "네", "language": "ko"}, protocol="openai")
    await transcribe_audio(transcriber, ["en", "ko"])
    assert transcriber.requests == [{"response_format": "verbose_json", "prompt": "", "model": "default"}]


async def test_hindi_is_ignored_when_the_pair_is_korean_and_urdu():
    probabilities = {"hi": 0.8, "ur": 0.15, "ko": 0.01}
    transcriber = ScriptedTranscriber(
        {"text": "आप कैसे हैं", "language": "hindi", "language_probabilities": probabilities},
        {"text": "آپ کیسے ہیں"},
    )
    assert await transcribe_audio(transcriber, ["ko", "ur"]) == Transcript("آپ کیسے ہیں", "ur")
    assert [request["language"] for request in transcriber.requests] == ["auto", "ur"]


@pytest.mark.parametrize(
    ("body", "languages", "expected_language"),
    [
        ({"text": "TIG 용접 OK"}, ["en", "ko"], "ko"),
        ({"text": "Start welding"}, ["ko", "en"], "en"),
        ({"text": "Buenos días", "language": "spanish"}, ["en", "es"], "es"),
        ({"text": "Salamat sa iyo", "language": "tagalog"}, ["en", "fil"], "fil"),
        ({"text": "आप कैसे हैं", "language": "hi"}, ["ko", "ur"], "ur"),
        ({"text": "네", "language_probabilities": {"en": 0.31, "ko": 0.3}}, ["en", "ko"], "ko"),
    ],
)
async def test_language_is_chosen_without_decisive_probabilities(body, languages, expected_language):
    assert (await transcribe_audio(ScriptedTranscriber(body), languages)).language == expected_language


async def test_default_transcriber_keeps_a_turn_in_its_language():
    default, override = ScriptedTranscriber({"text": "네", "language": "korean"}), ScriptedTranscriber()
    assert await transcribe_audio(default, ["km", "ko"], km=override) == Transcript("네", "ko")
    assert override.requests == []


async def test_override_transcribes_a_turn_that_is_not_in_the_other_language():
    default = ScriptedTranscriber(
        {"text": "xin", "language": "vietnamese", "language_probabilities": {"vi": 0.7, "ko": 0.1}}
    )
    override = ScriptedTranscriber({"text": "សួស្តី"}, protocol="openai")
    assert await transcribe_audio(default, ["ko", "km"], km=override) == Transcript("សួស្តី", "km")


async def test_shared_override_detects_between_its_own_languages():
    default, override = ScriptedTranscriber(), ScriptedTranscriber({"text": "ສະບາຍດີ"}, protocol="openai")
    assert await transcribe_audio(default, ["km", "lo"], km=override, lo=override) == Transcript(
        "ສະບາຍດີ", "lo"
    )


def test_override_removes_the_weak_recognition_mark():
    adapter = RoutedSpeechToText(ScriptedTranscriber().client, {"km": ScriptedTranscriber().client})
    assert [adapter.is_recognition_weak(language) for language in ["ko", "km", "lo"]] == [False, False, True]


async def test_long_audio_is_split_at_a_pause_without_loss():
    transcriber = ScriptedTranscriber({"text": "first"}, {"text": "second"})
    pcm = create_speech(30) + create_silence(0.5) + create_speech(29)
    assert (await transcribe_audio(transcriber, ["en"], pcm)).text == "first second"
    assert b"".join(transcriber.audio_chunks) == pcm
    assert 30 < len(transcriber.audio_chunks[0]) / BYTES_PER_SECOND < 30.5


async def test_silence_is_not_sent():
    transcriber = ScriptedTranscriber()
    assert (await transcribe_audio(transcriber, ["ko", "en"], create_silence(2))).text == ""


@pytest.mark.parametrize(
    "body",
    [
        create_segment_body("감사합니다."),
        create_segment_body("Thank you. Thank you."),
        create_segment_body("시청해 주셔서 감사합니다."),
        create_segment_body("MBC 뉴스 김철수입니다."),
        create_segment_body(" [BLANK_AUDIO]"),
        create_segment_body(" (engine noise)"),
        create_segment_body("용접, 안전모"),
        create_segment_body("I do not know. " * 20),
        create_segment_body("오늘 날씨", no_speech_prob=0.9, avg_logprob=-1.4),
    ],
)
async def test_text_invented_for_noise_is_dropped(body):
    transcript = await transcribe_audio(
        ScriptedTranscriber(body), ["ko"], create_machine_noise(), {"ko": ["용접", "안전모"]}
    )
    assert transcript.text == ""


@pytest.mark.parametrize(
    "text", ["감사합니다.", "용접", "네 네 네 네", "0 0 0 0 1 1 1 1", "กรุณาสวมหมวกนิรภัยก่อนเข้าพื้นที่ทำงานทุกครั้ง"]
)
async def test_spoken_text_passes(text):
    transcript = await transcribe_audio(
        ScriptedTranscriber(create_segment_body(text)), ["ko"], hints={"ko": ["용접"]}
    )
    assert transcript.text == text
