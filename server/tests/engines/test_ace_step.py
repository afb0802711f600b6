"""The adapter against a mock written from ACE-Step 1.5's API documentation."""

import json

import httpx
import pytest
from pydantic import SecretStr

from maju.engines.ace_step import AceStepSongMaker
from maju.engines.errors import EngineError
from maju.engines.song_maker import SongAudio, SongGenerationError


class MockAceStep:
    def __init__(self):
        self.requests = []
        self.status_code = 200
        self.task = {"status": 1, "result": json.dumps([{"file": "/v1/audio?path=%2Fout%2F1.mp3"}])}

    def handle_request(self, request):
        self.requests.append(request)
        if request.url.path == "/v1/audio":
            return httpx.Response(self.status_code, content=b"ID3 audio")
        data = {"task_id": "task-1"} if request.url.path == "/release_task" else [self.task]
        return httpx.Response(self.status_code, json={"data": data, "code": self.status_code, "error": None})


@pytest.fixture
def server():
    return MockAceStep()


@pytest.fixture
def song_maker(server):
    return AceStepSongMaker(
        "http://ace-step.test", SecretStr("key"), httpx.MockTransport(server.handle_request)
    )


async def test_submits_one_mp3_with_unchanged_lyrics(song_maker, server):
    task_id = await song_maker.submit_song("Mahal kita", "ballad", "fil")

    assert task_id == "task-1"
    assert json.loads(server.requests[0].content) == {
        "prompt": "ballad",
        "lyrics": "Mahal kita",
        "vocal_language": "tl",
        "audio_duration": 32,
        "audio_format": "mp3",
        "batch_size": 1,
        "use_format": False,
    }


async def test_omits_a_language_that_the_engine_does_not_list(song_maker, server):
    await song_maker.submit_song("Сайн уу", "pop", "mn")

    assert "vocal_language" not in json.loads(server.requests[0].content)


async def test_a_full_queue_is_an_engine_error(song_maker, server):
    server.status_code = 429

    with pytest.raises(EngineError):
        await song_maker.submit_song("La la", "pop", "en")


async def test_a_pending_task_has_no_song(song_maker, server):
    server.task = {"status": 0, "result": "[]"}

    assert await song_maker.fetch_song("task-1") is None


async def test_downloads_a_finished_song_with_the_key(song_maker, server):
    assert await song_maker.fetch_song("task-1") == SongAudio(b"ID3 audio", "audio/mpeg")
    assert server.requests[-1].url.params["path"] == "/out/1.mp3"
    assert server.requests[-1].headers["Authorization"] == "Bearer key"


@pytest.mark.parametrize(
    "task",
    [
        pytest.param({"status": 2, "result": "[]"}, id="failed"),
        pytest.param({"status": 1, "result": json.dumps([{"file": "/other/1.mp3"}])}, id="unexpected path"),
    ],
)
async def test_an_unusable_task_fails_without_a_download(song_maker, server, task):
    server.task = task

    with pytest.raises(SongGenerationError):
        await song_maker.fetch_song("task-1")
    assert len(server.requests) == 1
