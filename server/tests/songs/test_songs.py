import asyncio
from dataclasses import replace
from datetime import timedelta
from uuid import UUID, uuid4

import pytest

from dev.fakes.behavior import FakeBehavior
from dev.fakes.song_maker import FakeSongMaker
from maju.engines.errors import EngineError
from maju.engines.song_maker import SongGenerationError
from maju.songs import service
from maju.songs.tasks import advance_song, poll_pending_songs

SONG = {"lyrics": "[Verse]\nHappy birthday, Mina\nFrom across the sea", "style": "ballad"}


class ScriptedSongMaker(FakeSongMaker):
    """Each poll first consumes one of poll_results: None for pending, or an exception to raise."""

    def __init__(self, controls):
        super().__init__(controls)
        self.submission_count = 0
        self.poll_results = []

    async def submit_song(self, lyrics, style, language):
        self.submission_count += 1
        return await super().submit_song(lyrics, style, language)

    async def fetch_song(self, task_id):
        if not self.poll_results:
            return await super().fetch_song(task_id)
        if error := self.poll_results.pop(0):
            raise error
        return None


@pytest.fixture
def song_maker(fake_controls):
    return ScriptedSongMaker(fake_controls)


@pytest.fixture
def engines(engines, song_maker):
    return replace(engines, song_maker=song_maker)


@pytest.fixture
async def song_id(user):
    return (await user.client.post("/songs", json=SONG)).json()["id"]


async def get_song(user, song_id):
    return (await user.client.get(f"/songs/{song_id}")).json()


async def test_a_new_song_is_pending_and_titled_by_its_first_line(user, song_id):
    song = await get_song(user, song_id)

    assert (song["state"], song["title"], song["audioUrl"]) == ("pending", "Happy birthday, Mina", None)


async def test_the_job_stores_the_audio(user, song_id, context, jobs):
    await jobs.run_pending(context)

    response = await user.client.get((await get_song(user, song_id))["audioUrl"])

    assert response.content.startswith(b"RIFF")


async def test_concurrent_jobs_submit_and_announce_a_song_once(user, song_id, context, song_maker):
    await asyncio.gather(advance_song(context, UUID(song_id)), advance_song(context, UUID(song_id)))

    messages = (await user.client.get("/companion/messages")).json()["messages"]
    assert [message["songId"] for message in messages] == [song_id]
    assert song_maker.submission_count == 1


async def test_polling_outlasts_a_pending_task_and_a_failed_poll(user, song_id, context, jobs, song_maker):
    song_maker.poll_results = [None, EngineError("connection failed")]
    await jobs.run_pending(context)

    for _ in range(2):
        await poll_pending_songs(context)
        await jobs.run_pending(context)

    assert (await get_song(user, song_id))["state"] == "ready"
    assert song_maker.submission_count == 1


async def test_a_lost_job_is_queued_again(user, song_id, context, jobs):
    jobs.pending.clear()

    await poll_pending_songs(context)
    await jobs.run_pending(context)

    assert (await get_song(user, song_id))["state"] == "ready"


async def test_a_song_fails_at_its_deadline(user, context, jobs, monkeypatch):
    monkeypatch.setattr(service, "GENERATION_TIMEOUT", timedelta(0))
    song_id = (await user.client.post("/songs", json=SONG)).json()["id"]

    await jobs.run_pending(context)

    assert (await get_song(user, song_id))["state"] == "failed"


async def test_a_refused_song_fails(user, song_id, context, jobs, fake_controls):
    fake_controls.set_behavior("song_maker", FakeBehavior(outcome="refuse"))

    await jobs.run_pending(context)

    assert (await get_song(user, song_id))["state"] == "failed"


async def test_a_retry_submits_a_failed_song_again(user, song_id, context, jobs, song_maker):
    song_maker.poll_results = [SongGenerationError("task failed")]
    await jobs.run_pending(context)

    await user.client.post(f"/songs/{song_id}/retry")
    await jobs.run_pending(context)

    assert ((await get_song(user, song_id))["state"], song_maker.submission_count) == ("ready", 2)


async def test_the_same_id_creates_one_song(user):
    body = SONG | {"id": str(uuid4())}

    await asyncio.gather(user.client.post("/songs", json=body), user.client.post("/songs", json=body))

    assert len((await user.client.get("/songs")).json()) == 1


async def test_deleting_a_song_removes_its_audio_and_chat_message(user, song_id, context, jobs):
    await jobs.run_pending(context)
    audio_url = (await get_song(user, song_id))["audioUrl"]

    await user.client.delete(f"/songs/{song_id}")

    assert (await user.client.get(audio_url)).status_code == 404
    assert (await user.client.get("/companion/messages")).json()["messages"] == []


@pytest.mark.parametrize(("method", "suffix"), [("GET", ""), ("POST", "/retry"), ("DELETE", "")])
async def test_another_users_song_is_not_found(song_id, create_user, method, suffix):
    stranger = await create_user()

    assert (await stranger.client.request(method, f"/songs/{song_id}{suffix}")).status_code == 404


@pytest.mark.parametrize("fields", [{"lyrics": " "}, {"lyrics": "가" * 2001}, {"style": "polka"}])
async def test_refuses_an_invalid_song(user, fields):
    assert (await user.client.post("/songs", json=SONG | fields)).status_code == 422


async def test_refuses_a_song_over_the_quota(user, song_id, monkeypatch):
    monkeypatch.setattr(service, "MAX_SONG_COUNT", 1)

    assert (await user.client.post("/songs", json=SONG)).json()["code"] == "song_quota_exceeded"
