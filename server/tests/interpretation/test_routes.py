import pytest

from dev.fakes.behavior import FakeBehavior
from dev.fakes.canned_transcripts import CANNED_TRANSCRIPTS
from maju.engines.errors import EngineError
from maju.engines.pcm import encode_wav
from maju.engines.speech_to_text import Transcript
from maju.languages import LANGUAGE_CODES
from tests.support.audio import create_silence, create_speech
from tests.support.glossaries import create_glossary
from tests.support.rooms import create_room, join_room

REQUEST = {"text": "용접 시작", "source": "ko", "targets": ["en"]}
UNSYNCED_TERM = {"sourceLang": "ko", "sourceText": "용접", "targetLang": "en", "targetText": "weld"}


async def translate_to_english(user, **fields):
    return (await user.client.post("/translate", json=REQUEST | fields)).json()["translations"]["en"]


@pytest.mark.parametrize("path", ["/stt?languages=ko", "/translate", "/tts"])
async def test_engine_route_needs_a_token(anonymous_client, path):
    assert (await anonymous_client.post(path, json={})).status_code == 401


@pytest.mark.parametrize("body", [create_speech(), encode_wav(create_speech())], ids=["pcm", "wav"])
async def test_audio_is_transcribed(user, body):
    response = await user.client.post("/stt?languages=ko", content=body)
    assert response.json() == {"text": CANNED_TRANSCRIPTS["ko"][0], "language": "ko", "durationMs": 1_000}


async def test_silence_has_an_empty_transcript(user):
    assert (await user.client.post("/stt?languages=ko", content=create_silence(1))).json()["text"] == ""


@pytest.mark.parametrize(
    "body", [b"odd", b"RIFF1234", encode_wav(bytes(100), 44_100)], ids=["odd", "header", "rate"]
)
async def test_invalid_audio_is_refused(user, body):
    assert (await user.client.post("/stt?languages=ko", content=body)).json()["code"] == "invalid_audio"


async def test_audio_over_the_limit_is_refused(user):
    assert (await user.client.post("/stt?languages=ko", content=create_silence(66))).status_code == 413


async def test_active_terms_are_transcriber_hints(context, user, monkeypatch):
    async def echo_hints(task, priority):
        return Transcript(", ".join(task.hints["ko"]), "ko")

    monkeypatch.setattr(context.engines.speech_to_text, "transcribe_audio", echo_hints)
    await create_glossary(context, user.id, {"용접": "welding"})
    assert (await user.client.post("/stt?languages=ko", content=create_speech())).json()["text"] == "용접"


async def test_text_is_translated_for_each_target(context, user):
    await create_glossary(context, user.id, {"용접": "welding"})
    response = await user.client.post("/translate", json=REQUEST | {"targets": ["en", "th", "ko"]})
    assert response.json()["translations"] == {
        "en": "[en] welding 시작",
        "th": "[th] 용접 시작",
        "ko": "용접 시작",
    }
    assert response.json()["annotations"]["en"] == {
        "termRanges": [{"start": 5, "end": 12}],
        "hasNumberMismatch": False,
    }


async def test_unsynced_term_wins_over_the_stored_one(context, user):
    await create_glossary(context, user.id, {"용접": "welding"})
    assert await translate_to_english(user, terms=[UNSYNCED_TERM]) == "[en] weld 시작"


async def test_glossary_of_another_user_does_not_apply(context, user, create_user):
    await create_glossary(context, (await create_user()).id, {"용접": "welding"})
    assert await translate_to_english(user) == "[en] 용접 시작"


async def test_host_glossary_wins_in_a_room(context, user, create_user):
    host = await create_user()
    await create_glossary(context, host.id, {"용접": "welding"})
    room = await create_room(host)
    await join_room(user, room)
    assert await translate_to_english(user, roomId=room["id"], terms=[UNSYNCED_TERM]) == "[en] welding 시작"


async def test_room_of_others_is_not_found(user, create_user):
    room = await create_room(await create_user())
    assert (await user.client.post("/translate", json=REQUEST | {"roomId": room["id"]})).status_code == 404


async def test_terms_can_be_turned_off(context, user):
    await create_glossary(context, user.id, {"용접": "welding"})
    assert await translate_to_english(user, applyTerms=False) == "[en] 용접 시작"


async def test_one_failed_target_does_not_fail_the_others(context, user, monkeypatch):
    async def refuse_thai(task, priority):
        if task.target == "th":
            raise EngineError("refused")
        return "Start"

    monkeypatch.setattr(context.engines.translator, "translate_sentence", refuse_thai)
    body = (await user.client.post("/translate", json=REQUEST | {"targets": ["en", "th"]})).json()
    assert (body["translations"], body["failedTargets"]) == ({"en": "Start"}, ["th"])


@pytest.mark.parametrize(("outcome", "expected_status"), [("refuse", 502), ("timeout", 504)])
async def test_translator_failure_is_reported(user, fake_controls, outcome, expected_status):
    fake_controls.set_behavior("translator", FakeBehavior(outcome=outcome))
    assert (await user.client.post("/translate", json=REQUEST)).status_code == expected_status


@pytest.mark.parametrize("fields", [{"text": " "}, {"text": "가" * 5_001}, {"targets": []}, {"source": "xx"}])
async def test_invalid_translation_request_is_refused(user, fields):
    assert (await user.client.post("/translate", json=REQUEST | fields)).status_code == 422


async def test_speech_is_audio(user):
    response = await user.client.post("/tts", json={"text": "Hello", "language": "en"})
    assert (response.headers["content-type"], response.content[:4]) == ("audio/wav", b"RIFF")


async def test_language_without_a_voice_is_refused(user):
    assert (await user.client.post("/tts", json={"text": "Сайн", "language": "mn"})).json()[
        "code"
    ] == "no_voice"


async def test_capabilities_describe_every_language(anonymous_client):
    languages = (await anonymous_client.get("/capabilities")).json()["languages"]
    assert tuple(languages) == LANGUAGE_CODES
    assert languages["mn"] == {"voices": [], "isRecognitionWeak": True}
