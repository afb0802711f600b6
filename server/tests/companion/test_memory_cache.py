import pytest

from maju.companion.memory_cache import MIN_CACHED_MEMORY_COUNT
from tests.support.sync import build_memory, create_record, push_batch


@pytest.fixture
def load_summaries(context, user):
    async def load():
        async with context.database() as session:
            return await context.memory_cache.load_summaries(session, user.id)

    return load


@pytest.fixture
async def oldest_memory(user, load_summaries):
    """One of the memories of a cached list."""
    memories = [build_memory() for _ in range(MIN_CACHED_MEMORY_COUNT + 1)]
    await push_batch(user, "memories", "create", memories)
    await load_summaries()
    return memories[0]


async def test_unchanged_list_is_reused(oldest_memory, load_summaries):
    assert await load_summaries() is await load_summaries()


async def test_edit_applies_at_once(user, oldest_memory, load_summaries):
    await push_batch(user, "memories", "update", [{"id": oldest_memory["id"], "text": "Edited"}])
    assert (await load_summaries())[0].text == "Edited"


async def test_deletion_applies_at_once(user, oldest_memory, load_summaries):
    await push_batch(user, "memories", "delete", [{"id": oldest_memory["id"]}])
    assert oldest_memory["id"] not in [str(summary.id) for summary in await load_summaries()]


async def test_replacement_with_the_same_count_applies_at_once(user, oldest_memory, load_summaries):
    await push_batch(user, "memories", "delete", [{"id": oldest_memory["id"]}])
    await create_record(user, "memories", build_memory(text="New"))
    assert (await load_summaries())[0].text == "New"
