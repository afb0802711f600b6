import asyncio

import pytest
from sqlalchemy import update

from maju.glossaries.models import Glossary, Term
from maju.glossaries.terminology import Terminology
from maju.glossaries.terminology_cache import TerminologyCache
from tests.support.glossaries import create_glossary


@pytest.fixture
async def glossary_id(context, user):
    return await create_glossary(context, user.id, {"용접": "welding"})


async def test_unchanged_glossary_is_indexed_once(context, user, glossary_id):
    first, second = await asyncio.gather(
        *(context.terminology_cache.load_active_indexes(user.id) for _ in range(2))
    )
    assert first == second == await context.terminology_cache.load_active_indexes(user.id)


async def test_edit_through_another_process_is_seen(context, user, glossary_id):
    await context.terminology_cache.load_active_indexes(user.id)
    async with context.database.begin() as session:
        await session.execute(update(Term).values(target_text="weld"))
        await session.execute(update(Glossary).values(terms_revision=Glossary.terms_revision + 1))
    terminology = Terminology(tuple(await context.terminology_cache.load_active_indexes(user.id)))
    assert terminology.list_hints("en") == ["weld"]


async def test_deactivated_glossary_is_dropped(context, user, glossary_id):
    await context.terminology_cache.load_active_indexes(user.id)
    async with context.database.begin() as session:
        await session.execute(update(Glossary).values(active=False))
    assert await context.terminology_cache.load_active_indexes(user.id) == []


async def test_least_recently_used_index_is_evicted(context, user, create_user, glossary_id):
    other_user = await create_user()
    await create_glossary(context, other_user.id, {"안전모": "helmet"})
    cache = TerminologyCache(context.database, max_term_count=1)
    indexes = await cache.load_active_indexes(user.id)
    await cache.load_active_indexes(other_user.id)
    assert await cache.load_active_indexes(user.id) != indexes
