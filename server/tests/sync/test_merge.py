from uuid import uuid4

import pytest

from maju.sync.merge import merge_records
from tests.support.sync import build_glossary, build_term, create_record, pull_changes, push_batch


@pytest.fixture
async def guest(create_user):
    return await create_user()


async def merge_guest(context, guest, user):
    async with context.database.begin() as session:
        await merge_records(session, source_user_id=guest.id, target_user_id=user.id)


async def test_a_synced_device_of_the_account_receives_the_records_of_the_guest(context, guest, user):
    glossary = await create_record(guest, "glossaries", build_glossary())
    term = await create_record(guest, "terms", build_term(), parent=glossary)
    await push_batch(user, "glossaries", "create", [build_glossary() for _ in range(3)])
    cursor = (await pull_changes(user))["cursor"]

    await merge_guest(context, guest, user)

    changes = await pull_changes(user, cursor)
    assert (changes["glossaries"], changes["terms"]) == ([glossary], [term | {"glossaryId": glossary["id"]}])


async def test_a_batch_of_the_guest_is_not_applied_again(context, guest, user):
    glossary = await create_record(guest, "glossaries", build_glossary())
    first_edit, batch_id = [{"id": glossary["id"], "name": "First"}], uuid4()
    await push_batch(guest, "glossaries", "update", first_edit, batch_id=batch_id)
    await merge_guest(context, guest, user)
    await push_batch(user, "glossaries", "update", [{"id": glossary["id"], "name": "Second"}])

    await push_batch(user, "glossaries", "update", first_edit, batch_id=batch_id)

    assert (await pull_changes(user))["glossaries"][0]["name"] == "Second"


async def test_a_deletion_by_the_guest_still_wins(context, guest, user):
    glossary = await create_record(guest, "glossaries", build_glossary())
    await push_batch(guest, "glossaries", "delete", [glossary])
    await merge_guest(context, guest, user)

    await create_record(user, "glossaries", glossary)

    assert (await pull_changes(user))["glossaries"] == []
