import asyncio
import json
from dataclasses import replace

import pytest
from websockets import ConnectionClosed

from dev.fakes.behavior import FakeBehavior
from maju.engines.concurrency import EngineBusyError, Priority
from maju.engines.speech_to_text import Transcript
from maju.interpretation import session
from tests.support.audio import create_silence, create_speech
from tests.support.glossaries import create_glossary
from tests.support.servers import connect_socket
from tests.support.waiting import wait_until

SPEECH = create_speech()


class InterpreterClient:
    def __init__(self, websocket):
        self.websocket = websocket

    async def send_message(self, message_type, turn_id=1, **fields):
        await self.websocket.send(json.dumps({"type": message_type, "turnId": turn_id, **fields}))

    async def send_audio(self, pcm, turn_id=1):
        await self.websocket.send(turn_id.to_bytes(4, "little") + pcm)

    async def start_turn(self, turn_id=1, pcm=SPEECH, **fields):
        await self.send_message(
            "start", turn_id, **{"languages": ["ko", "en"], "source": None, "speech": {}} | fields
        )
        await self.send_audio(pcm, turn_id)

    async def commit_turn(self, turn_id=1, pcm=SPEECH, **fields):
        await self.start_turn(turn_id, pcm, **fields)
        await self.send_message("commit", turn_id, run=0)

    async def receive_until(self, *message_types):
        """Return the messages up to one of message_types. A clip is added to its message as `audio`."""
        messages = []
        while not messages or messages[-1]["type"] not in message_types:
            messages.append(json.loads(await self.websocket.recv()))
            if messages[-1].get("status") == "ready":
                messages[-1]["audio"] = await self.websocket.recv()
        return messages

    async def receive_run(self):
        return await self.receive_until("done", "noSpeech", "failed")

    async def receive_pending(self):
        """Return what the server sends before it has handled every earlier frame."""
        await self.send_message("ping")
        return (await self.receive_until("pong"))[:-1]


def select_messages(messages, message_type):
    return [message for message in messages if message["type"] == message_type]


@pytest.fixture
async def client(server_address, user):
    async with connect_socket(server_address, "/interpreter", user.token) as websocket:
        yield InterpreterClient(websocket)


@pytest.fixture
def script_transcripts(engines, user):
    return lambda *texts: engines.speech_to_text.script_transcripts(
        user.id, [Transcript(text, "ko") for text in texts]
    )


@pytest.fixture
def transcriptions(engines, monkeypatch):
    """The (audio length, priority) of each request to the transcriber."""
    requests = []
    transcribe_audio = engines.speech_to_text.transcribe_audio

    async def record_request(task, priority):
        requests.append((len(task.pcm), priority))
        return await transcribe_audio(task, priority)

    monkeypatch.setattr(engines.speech_to_text, "transcribe_audio", record_request)
    return requests


async def test_turn_is_interpreted_sentence_by_sentence(client, script_transcripts):
    script_transcripts("멈추세요! 뜨겁습니다.")
    await client.commit_turn()
    messages = await client.receive_run()
    assert messages[0] == {
        "type": "transcript",
        "turnId": 1,
        "run": 0,
        "text": "멈추세요! 뜨겁습니다.",
        "source": "ko",
        "target": "en",
        "sentenceCount": 2,
        "termRanges": [],
    }
    sentences = select_messages(messages, "sentence")
    assert (
        "".join(item["separator"] + item["text"] for item in sentences) == "[en] 멈추세요! [en] 뜨겁습니다."
    )
    assert [(item["index"], item["audio"][:4]) for item in select_messages(messages, "speech")] == [
        (0, b"RIFF"),
        (1, b"RIFF"),
    ]


async def test_committed_speculation_is_transcribed_once(client, transcriptions):
    await client.start_turn()
    await client.send_message("pause", run=0)
    assert (await client.receive_run())[-1]["type"] == "done"
    await client.send_audio(create_silence(1))
    await client.send_message("commit", run=0)
    assert await client.receive_pending() == []
    assert transcriptions == [(len(SPEECH), Priority.SPECULATIVE)]


async def test_resumed_turn_is_transcribed_whole(client, transcriptions, script_transcripts):
    script_transcripts("첫 번째", "두 번째")
    await client.start_turn()
    await client.send_message("pause", run=0)
    await client.receive_run()
    await client.send_message("resume")
    await client.send_audio(create_silence(3) + SPEECH)
    await client.send_message("commit", run=1)
    messages = await client.receive_run()
    assert (messages[0]["text"], {message["run"] for message in messages}) == ("첫 번째", {1})
    assert transcriptions[-1] == (5 * len(SPEECH), Priority.LIVE)


@pytest.mark.parametrize("message_type", ["resume", "cancel"])
async def test_engine_request_is_cancelled(client, engines, monkeypatch, message_type):
    engine_tasks = []

    async def wait_forever(task, priority):
        engine_tasks.append(asyncio.current_task())
        await asyncio.Event().wait()

    monkeypatch.setattr(engines.speech_to_text, "transcribe_audio", wait_forever)
    await client.start_turn()
    await client.send_message("pause", run=0)
    await wait_until(lambda: engine_tasks)
    await client.send_message(message_type)
    await wait_until(engine_tasks[0].cancelled)


async def test_speculation_without_a_free_slot_waits_for_the_commit(client, engines, monkeypatch):
    async def translate_when_live(task, priority):
        if priority is Priority.SPECULATIVE:
            raise EngineBusyError
        return "Hello"

    monkeypatch.setattr(engines.translator, "translate_sentence", translate_when_live)
    await client.start_turn()
    await client.send_message("pause", run=0)
    await client.receive_until("transcript")
    assert await client.receive_pending() == []
    await client.send_message("commit", run=0)
    assert [message["type"] for message in await client.receive_run()] == ["sentence", "speech", "done"]


async def test_slow_turn_does_not_block_the_next(client, engines, monkeypatch, script_transcripts):
    is_released = asyncio.Event()

    async def delay_first_turn(task, priority):
        if task.text == "하나":
            await is_released.wait()
        return "Done"

    monkeypatch.setattr(engines.translator, "translate_sentence", delay_first_turn)
    script_transcripts("하나", "둘")
    await client.commit_turn(1)
    await client.receive_until("transcript")
    await client.commit_turn(2)
    assert (await client.receive_run())[-1] == {"type": "done", "turnId": 2, "run": 0}
    is_released.set()
    assert (await client.receive_run())[-1] == {"type": "done", "turnId": 1, "run": 0}


async def test_korean_twice_goes_to_english_twice(client, script_transcripts):
    script_transcripts("네", "알겠습니다")
    for turn_id in (1, 2):
        await client.commit_turn(turn_id, create_speech(0.25), languages=["en", "ko"])
        assert (await client.receive_run())[0]["target"] == "en"


async def test_silence_is_no_speech(client):
    await client.commit_turn(pcm=create_silence(1))
    assert await client.receive_run() == [{"type": "noSpeech", "turnId": 1, "run": 0}]


async def test_transcript_marks_glossary_terms(client, context, user):
    await create_glossary(context, user.id, {"용접": "welding"})
    await client.send_message("text", text="오늘 용접을 합니다", source="ko", target="en")
    transcript, *_ = await client.receive_run()
    assert transcript["termRanges"] == [{"start": 3, "end": 5}]


async def test_typed_turn_uses_the_glossary(client, context, user):
    await create_glossary(context, user.id, {"용접": "welding"})
    await client.send_message("text", text="용접", source="ko", target="en")
    _, sentence, _ = await client.receive_run()
    assert (sentence["text"], sentence["termRanges"]) == ("[en] welding", [{"start": 5, "end": 12}])


@pytest.mark.parametrize(
    ("engine_name", "stage"), [("speech_to_text", "transcription"), ("translator", "translation")]
)
async def test_failure_names_its_stage(client, fake_controls, engine_name, stage):
    fake_controls.set_behavior(engine_name, FakeBehavior(outcome="timeout"))
    await client.commit_turn()
    failure = (await client.receive_run())[-1]
    assert (failure["stage"], failure["code"]) == (stage, "engine_timeout")


async def test_synthesis_failure_leaves_the_text(client, fake_controls):
    fake_controls.set_behavior("text_to_speech", FakeBehavior(outcome="refuse"))
    await client.commit_turn()
    *_, speech, done = await client.receive_run()
    assert (speech["status"], done["type"]) == ("failed", "done")


async def test_language_without_a_voice_is_reported(client):
    await client.commit_turn(languages=["ko", "mn"], source="ko")
    assert select_messages(await client.receive_run(), "speech")[0]["status"] == "noVoice"


async def test_audio_over_the_limit_ends_the_turn(client):
    await client.start_turn()
    for _ in range(7):
        await client.send_audio(create_silence(10))
    assert [message["code"] for message in await client.receive_pending()] == ["audio_too_long"]


async def test_open_turns_are_limited(client):
    for turn_id in range(session.MAX_TURN_COUNT + 1):
        await client.start_turn(turn_id)
    assert [message["code"] for message in await client.receive_pending()] == ["too_many_turns"]


async def test_finished_turns_do_not_count_toward_the_limit(client):
    for turn_id in range(session.MAX_TURN_COUNT + 1):
        await client.commit_turn(turn_id)
        assert (await client.receive_run())[-1]["type"] == "done"


async def test_turns_are_rate_limited(client, monkeypatch):
    monkeypatch.setattr(session, "ENGINE_CALLS", replace(session.ENGINE_CALLS, per_subject=1))
    await client.start_turn(1)
    await client.start_turn(2)
    assert [message["code"] for message in await client.receive_pending()] == ["rate_limited"]


@pytest.mark.parametrize("frame", ["not json", '{"type": "start", "turnId": 1}', b"\x01\x00\x00\x00\x01"])
async def test_malformed_frame_closes_the_socket(client, frame):
    await client.websocket.send(frame)
    with pytest.raises(ConnectionClosed, match="4422"):
        await client.websocket.recv()
