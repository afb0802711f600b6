from sqlalchemy import func, update

from maju.conversations.models import Conversation
from maju.songs.models import Song
from tests.support.pending_jobs import get_song_state, get_summary_state, request_song, request_summary
from tests.support.processes import STARTUP_TIMEOUT_SECONDS, run_process
from tests.support.waiting import wait_until


async def expire_leases(context):
    async with context.database.begin() as session:
        await session.execute(update(Conversation).values(summary_lease_expires_at=func.now()))
        await session.execute(update(Song).values(lease_expires_at=func.now()))


async def test_next_worker_finishes_the_jobs_of_a_killed_one(context, process_settings, stub_engine, user):
    conversation = await request_summary(user)
    song = await request_song(user)

    async def get_states():
        return await get_summary_state(user, conversation), await get_song_state(user, song)

    async def are_jobs_finished():
        return "pending" not in await get_states()

    stub_engine.is_responsive.clear()
    # Both jobs reach the engine only if the first hanging one blocks neither the scheduler nor the other.
    async with run_process("worker", process_settings | {"worker_concurrency": 1}) as worker:
        job_paths = {"/v1/chat/completions", "/release_task"}
        await wait_until(lambda: stub_engine.requested_paths == job_paths, STARTUP_TIMEOUT_SECONDS)
        worker.kill()
    assert await get_states() == ("pending", "pending")

    stub_engine.is_responsive.set()
    await expire_leases(context)
    async with run_process("worker", process_settings):
        await wait_until(are_jobs_finished, STARTUP_TIMEOUT_SECONDS, poll_interval_seconds=0.25)

    assert await get_states() == ("done", "ready")
