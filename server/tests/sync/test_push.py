from uuid import UUID, uuid4

import pytest
from sqlalchemy import select

from maju.glossaries.models import Glossary
from maju.glossaries.schemas import MAX_TERMS_PER_GLOSSARY
from maju.memories.models import Memory
from maju.sync.collections import MEMORIES
from maju.sync.records import select_deleted_source_ids
from tests.support.sync import (
    build_glossary,
    build_memory,
    build_term,
    create_record,
    pull_changes,
    push_batch,
)


@pytest.fixture
async def glossary(user):
    return await create_record(user, "glossaries", build_glossary())


async def update_glossary(user, glossary, batch_id=None, **fields):
    return await push_batch(
        user, "glossaries", "update", [{"id": glossary["id"], **fields}], batch_id=batch_id
    )


async def test_a_created_record_is_pulled(user, glossary):
    assert (await pull_changes(user))["glossaries"] == [glossary]


async def test_edits_of_different_fields_both_survive(user, glossary):
    await update_glossary(user, glossary, name="Dock")
    await update_glossary(user, glossary, active=False)

    assert (await pull_changes(user))["glossaries"] == [glossary | {"name": "Dock", "active": False}]


async def test_a_resent_batch_does_not_overwrite_a_later_edit(user, glossary):
    batch_id = uuid4()
    await update_glossary(user, glossary, batch_id, name="First")
    await update_glossary(user, glossary, name="Second")

    await update_glossary(user, glossary, batch_id, name="First")

    assert (await pull_changes(user))["glossaries"][0]["name"] == "Second"


async def test_a_resent_batch_gets_the_same_refusals(user, glossary):
    batch_id = uuid4()
    await update_glossary(user, glossary, batch_id, name="")

    assert await update_glossary(user, glossary, batch_id, name="") == {glossary["id"]: "invalid_input"}


async def test_a_repeated_create_keeps_later_edits(user, glossary):
    await update_glossary(user, glossary, name="Dock")

    await create_record(user, "glossaries", glossary)

    assert (await pull_changes(user))["glossaries"][0]["name"] == "Dock"


@pytest.mark.parametrize("operation", ["create", "update"])
async def test_a_deletion_wins_over_a_later_change(user, glossary, operation):
    await push_batch(user, "glossaries", "delete", [glossary])

    refusals = await push_batch(user, "glossaries", operation, [glossary])

    assert (refusals, (await pull_changes(user))["glossaries"]) == ({}, [])


async def test_deleting_a_glossary_leaves_one_tombstone_and_no_terms(user, glossary):
    await create_record(user, "terms", build_term(), parent=glossary)

    await push_batch(user, "glossaries", "delete", [glossary])
    await create_record(user, "terms", build_term(), parent=glossary)

    changes = await pull_changes(user)
    assert changes["terms"] == []
    assert changes["tombstones"] == [
        {"collection": "glossaries", "recordId": glossary["id"], "parentId": None}
    ]


@pytest.mark.parametrize(
    "fields",
    [{"sourceText": ""}, {"note": "a\x00"}, {"targetLang": "xx"}, {"createdAt": "0001-01-01T00:00+09:00"}],
)
async def test_an_invalid_record_is_refused_alone(user, glossary, fields):
    invalid_term, valid_term = build_term(**fields), build_term()

    refusals = await push_batch(user, "terms", "create", [invalid_term, valid_term], parent=glossary)

    assert refusals == {invalid_term["id"]: "invalid_input"}
    assert [term["id"] for term in (await pull_changes(user))["terms"]] == [valid_term["id"]]


async def test_a_field_that_is_not_editable_is_refused(user, glossary):
    assert await update_glossary(user, glossary, ownerId=str(uuid4())) == {glossary["id"]: "invalid_input"}


async def test_terms_past_the_limit_are_refused(user, glossary):
    terms = [build_term() for _ in range(MAX_TERMS_PER_GLOSSARY + 1)]
    refusals = {}

    for start in range(0, len(terms), 999):
        refusals |= await push_batch(user, "terms", "create", terms[start : start + 999], parent=glossary)

    assert refusals == {terms[-1]["id"]: "glossary_full"}


async def test_every_change_to_terms_increments_the_revision(context, user, glossary):
    term = build_term()
    changes = [("create", term), ("update", {"id": term["id"], "targetText": "weld"}), ("delete", term)]
    revisions = []

    for operation, record in changes:
        await push_batch(user, "terms", operation, [record], parent=glossary)
        async with context.database() as session:
            revisions.append(await session.scalar(select(Glossary.terms_revision)))

    assert revisions == [1, 2, 3]


@pytest.mark.parametrize("operation", ["create", "update", "delete"])
async def test_another_user_cannot_change_a_record(user, create_user, glossary, operation):
    await push_batch(await create_user(), "glossaries", operation, [glossary | {"name": "Taken"}])

    assert (await pull_changes(user))["glossaries"] == [glossary]


async def test_another_user_cannot_add_a_term(create_user, glossary):
    term = build_term()

    refusals = await push_batch(await create_user(), "terms", "create", [term], parent=glossary)

    assert refusals == {term["id"]: "not_found"}


async def test_an_edited_memory_is_marked(context, user):
    memory = await create_record(user, "memories", build_memory(source="auto"))

    await push_batch(user, "memories", "update", [{"id": memory["id"], "text": "Vegetarian"}])

    async with context.database() as session:
        assert await session.scalar(select(Memory.is_edited))


async def test_a_deleted_memory_leaves_its_source_message_id(context, user):
    memory = await create_record(user, "memories", build_memory(sourceMessageId=str(uuid4())))

    await push_batch(user, "memories", "delete", [memory])

    async with context.database() as session:
        source_ids = await session.scalars(select_deleted_source_ids(MEMORIES, user.id))
    assert source_ids.all() == [UUID(memory["sourceMessageId"])]


async def test_a_lunar_date_is_stored_whole(user):
    date = {"calendar": "koreanLunar", "year": None, "month": 2, "day": 30, "isLeapMonth": True}

    await create_record(user, "memories", build_memory(kind="date", date=date))

    assert (await pull_changes(user))["memories"][0]["date"] == date


@pytest.mark.parametrize("date", [None, {"month": 2, "day": 30}, {"year": 2027, "month": 2, "day": 29}])
async def test_a_date_that_does_not_exist_is_refused(user, date):
    memory = build_memory(kind="date", date=date)

    assert await push_batch(user, "memories", "create", [memory]) == {memory["id"]: "invalid_input"}
