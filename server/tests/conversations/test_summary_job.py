import asyncio
from dataclasses import replace
from datetime import timedelta
from uuid import UUID

import pytest
from sqlalchemy import func, update

from dev.fakes.behavior import FakeBehavior
from dev.fakes.summarizer import FIXED_SUMMARY
from maju.conversations import tasks
from maju.conversations.models import Conversation
from tests.support.sync import (
    build_conversation,
    build_glossary,
    build_term,
    build_utterance,
    create_record,
    pull_changes,
    push_batch,
)
from tests.support.waiting import wait_until


class RecordingSummarizer:
    """Holds each call while can_finish is clear."""

    def __init__(self, summarizer):
        self._summarizer = summarizer
        self.calls = []
        self.can_finish = asyncio.Event()
        self.can_finish.set()

    async def summarize_transcript(self, lines, language):
        self.calls.append((lines, language))
        await self.can_finish.wait()
        return await self._summarizer.summarize_transcript(lines, language)


@pytest.fixture
def engines(engines):
    return replace(engines, summarizer=RecordingSummarizer(engines.summarizer))


async def request_summary(user, note, language="en"):
    request = {"id": note["id"], "summaryState": "pending", "summaryLanguage": language}
    await push_batch(user, "conversations", "update", [request])


async def save_note(user, utterance_count=8, **utterance_fields):
    note = await create_record(user, "conversations", build_conversation(utteranceCount=utterance_count))
    utterances = [build_utterance(**utterance_fields) for _ in range(utterance_count)]
    await push_batch(user, "utterances", "create", utterances, parent=note)
    await request_summary(user, note)
    return note


async def pull_note(user):
    return (await pull_changes(user))["conversations"][0]


async def start_held_job(context, engines, note):
    summarizer = engines.summarizer
    summarizer.can_finish.clear()
    call_count = len(summarizer.calls)
    job = asyncio.create_task(tasks.summarize_conversation(context, UUID(note["id"])))
    await wait_until(lambda: len(summarizer.calls) > call_count)
    return job


async def kill_worker_mid_job(context, engines, note):
    job = await start_held_job(context, engines, note)
    job.cancel()
    await asyncio.wait([job])
    engines.summarizer.can_finish.set()
    async with context.database.begin() as session:
        await session.execute(update(Conversation).values(summary_lease_expires_at=func.now()))


@pytest.mark.parametrize("utterance_count", [5, 8])
async def test_a_note_gets_a_summary_and_action_items(context, jobs, user, utterance_count):
    await save_note(user, utterance_count)

    await jobs.run_pending(context)

    note = await pull_note(user)
    assert note["summaryState"] == "done"
    assert (note["summary"], note["actionItems"]) == (FIXED_SUMMARY.text, FIXED_SUMMARY.action_items)


async def test_four_utterances_are_too_short_to_summarize(context, engines, jobs, user):
    await save_note(user, 4)

    await jobs.run_pending(context)

    assert ((await pull_note(user))["summaryState"], engines.summarizer.calls) == ("none", [])


async def test_every_line_of_a_90_minute_session_reaches_the_summarizer_in_order(
    context, engines, jobs, user
):
    note = await create_record(user, "conversations", build_conversation())
    start_times = [
        f"2027-01-11T0{second // 3600}:{second // 60 % 60:02}:{second % 60:02}Z" for second in range(5400)
    ]
    utterances = [build_utterance(startedAt=time, translations={"en": time}) for time in start_times[::5]]
    await push_batch(user, "utterances", "create", utterances[1000:], parent=note)
    await push_batch(user, "utterances", "create", utterances[:1000], parent=note)
    await request_summary(user, note)

    await jobs.run_pending(context)

    assert engines.summarizer.calls == [([f"Korean speaker: {time}" for time in start_times[::5]], "en")]


@pytest.mark.parametrize("utterance_count", [3, 12])
async def test_missing_translations_are_filled_in(context, jobs, user, utterance_count):
    await save_note(user, utterance_count, text="네", translations={"th": "ครับ"})

    await jobs.run_pending(context)

    translations = [utterance["translations"] for utterance in (await pull_changes(user))["utterances"]]
    assert translations == [{"th": "ครับ", "en": "[en] 네"}] * utterance_count


async def test_filled_translations_follow_the_glossary(context, jobs, user):
    glossary = await create_record(user, "glossaries", build_glossary())
    await create_record(user, "terms", build_term(), parent=glossary)
    await save_note(user, 1, text="용접을 시작합니다", translations={})

    await jobs.run_pending(context)

    assert "welding" in (await pull_changes(user))["utterances"][0]["translations"]["en"]


async def test_a_failing_translator_does_not_prevent_the_summary(context, fake_controls, jobs, user):
    fake_controls.set_behavior("translator", FakeBehavior(outcome="refuse"))
    await save_note(user, translations={})

    await jobs.run_pending(context)

    assert (await pull_note(user))["summaryState"] == "done"


@pytest.mark.parametrize("outcome", ["refuse", "timeout"])
async def test_a_failed_summary_can_be_retried(context, fake_controls, jobs, user, outcome):
    fake_controls.set_behavior("summarizer", FakeBehavior(outcome=outcome))
    note = await save_note(user)
    await jobs.run_pending(context)
    assert (await pull_note(user))["summaryState"] == "failed"

    fake_controls.set_behavior("summarizer", FakeBehavior())
    await request_summary(user, note)
    await jobs.run_pending(context)

    assert (await pull_note(user))["summaryState"] == "done"


async def test_a_summary_left_by_a_killed_worker_is_queued_again(context, engines, jobs, user):
    await kill_worker_mid_job(context, engines, await save_note(user))
    jobs.pending.clear()

    await tasks.enqueue_waiting_summaries(context)
    await jobs.run_pending(context)

    assert (await pull_note(user))["summaryState"] == "done"


async def test_a_summary_that_keeps_killing_workers_fails(context, engines, jobs, user):
    note = await save_note(user)
    for _ in range(tasks.MAX_ATTEMPT_COUNT):
        await kill_worker_mid_job(context, engines, note)

    await jobs.run_pending(context)

    assert (await pull_note(user))["summaryState"] == "failed"


async def test_a_duplicate_job_does_nothing_while_the_first_runs(context, engines, jobs, user):
    job = await start_held_job(context, engines, await save_note(user))

    await jobs.run_pending(context)

    assert len(engines.summarizer.calls) == 1
    engines.summarizer.can_finish.set()
    await job


async def test_a_running_job_renews_its_lease(context, engines, monkeypatch, user):
    monkeypatch.setattr(tasks, "LEASE_RENEWAL_INTERVAL", timedelta(milliseconds=10))
    note = await save_note(user)
    job = await start_held_job(context, engines, note)

    expiry_times = set()
    while len(expiry_times) < 2:
        async with context.database() as session:
            expiry_times.add((await session.get_one(Conversation, note["id"])).summary_lease_expires_at)

    engines.summarizer.can_finish.set()
    await job


async def test_a_title_edited_during_the_job_survives(context, engines, user):
    note = await save_note(user)
    job = await start_held_job(context, engines, note)

    await push_batch(user, "conversations", "update", [{"id": note["id"], "title": "Renamed"}])
    engines.summarizer.can_finish.set()
    await job

    note = await pull_note(user)
    assert (note["title"], note["summaryState"]) == ("Renamed", "done")


async def test_a_note_deleted_during_the_job_stays_deleted(context, engines, user):
    note = await save_note(user)
    job = await start_held_job(context, engines, note)

    await push_batch(user, "conversations", "delete", [note])
    engines.summarizer.can_finish.set()
    await job

    assert (await pull_changes(user))["conversations"] == []


async def test_a_language_requested_during_the_job_is_summarized_next(context, engines, jobs, user):
    note = await save_note(user)
    job = await start_held_job(context, engines, note)
    await request_summary(user, note, "vi")
    engines.summarizer.can_finish.set()
    await job

    await tasks.enqueue_waiting_summaries(context)
    await jobs.run_pending(context)

    assert [language for _lines, language in engines.summarizer.calls] == ["en", "vi"]
