import asyncio

from sqlalchemy import text

from maju.glossaries.models import Glossary
from maju.sync.pull import PAGE_SIZE
from maju.sync.records import save_records
from tests.support.sync import build_glossary, build_memory, create_record, pull_changes, push_batch

COUNT_LOCK_WAITS = text(
    "SELECT count(*) FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


async def wait_for_blocked_writer(context):
    while True:
        async with context.database() as session:
            if await session.scalar(COUNT_LOCK_WAITS):
                return


async def test_a_pull_needs_a_token(anonymous_client):
    assert (await anonymous_client.get("/sync/changes")).status_code == 401


async def test_a_pull_has_no_record_of_another_user(user, create_user):
    await create_record(await create_user(), "glossaries", build_glossary())

    assert (await pull_changes(user))["glossaries"] == []


async def test_a_pull_has_only_the_changes_after_its_cursor(user):
    await create_record(user, "glossaries", build_glossary())
    cursor = (await pull_changes(user))["cursor"]
    later_glossary = await create_record(user, "glossaries", build_glossary())

    assert (await pull_changes(user, cursor))["glossaries"] == [later_glossary]


async def test_pages_span_collections_without_a_gap_or_a_repeat(user):
    glossaries = [build_glossary() for _ in range(PAGE_SIZE - 1)]
    memories = [build_memory() for _ in range(PAGE_SIZE + 2)]
    await push_batch(user, "glossaries", "create", glossaries)
    await push_batch(user, "memories", "create", memories)

    first_page = (await user.client.get("/sync/changes")).json()
    changes = await pull_changes(user)

    assert len(first_page["glossaries"] + first_page["memories"]) == PAGE_SIZE
    assert changes["glossaries"] == glossaries
    assert [memory["id"] for memory in changes["memories"]] == [memory["id"] for memory in memories]


async def test_the_cursor_cannot_pass_a_change_that_commits_late(context, user):
    async with context.database.begin() as session:
        await save_records(session, user.id, [Glossary(owner_id=user.id, name="Late")])
        later_push = asyncio.create_task(create_record(user, "glossaries", build_glossary(name="Later")))
        await wait_for_blocked_writer(context)
        cursor = (await pull_changes(user))["cursor"]
    await later_push

    glossaries = (await pull_changes(user, cursor))["glossaries"]

    assert [glossary["name"] for glossary in glossaries] == ["Late", "Later"]
