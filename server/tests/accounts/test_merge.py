import pytest

from maju.accounts.merge import list_user_columns
from maju.signing import read_token_subject
from tests.support.accounts import link_email
from tests.support.user_rows import count_rows, insert_user_rows


@pytest.fixture
async def account(create_user, engines):
    account = await create_user()
    await link_email(account, engines)
    return account


async def merge_guest(account, guest):
    return await account.client.post("/me/merge", json={"guestRefreshToken": guest.refresh_token})


async def list_columns_without_rows(context, user_id):
    return [
        str(column)
        for column in list_user_columns()
        if await count_rows(context, column.table, column == user_id) == 0
    ]


async def test_every_table_is_merged(account, user, context, jobs):
    await insert_user_rows(context, user.id)

    await merge_guest(account, user)
    await user.client.delete("/me")
    await jobs.run_pending(context)

    assert await list_columns_without_rows(context, account.id) == []


async def test_merge_succeeds_when_both_have_rows_in_every_table(account, user, context):
    await insert_user_rows(context, user.id)
    await insert_user_rows(context, account.id)

    assert (await merge_guest(account, user)).status_code == 204


async def test_merge_can_be_repeated(account, user):
    assert [(await merge_guest(account, user)).status_code for _ in range(2)] == [204, 204]


async def test_plus_moves_to_the_account(account, create_user):
    await merge_guest(account, await create_user(plan="plus"))

    assert (await account.client.get("/me")).json()["plan"] == "plus"


async def test_guest_refresh_token_does_not_open_the_account(account, user, anonymous_client, settings):
    await merge_guest(account, user)

    response = await anonymous_client.post("/auth/refresh", json={"refreshToken": user.refresh_token})

    assert read_token_subject(settings, "api", response.json()["token"]) == user.id


async def test_linked_account_cannot_be_the_source(account, user, engines):
    await link_email(user, engines, "nok@example.com")

    assert (await merge_guest(account, user)).status_code == 404


async def test_guest_cannot_be_the_target(user, create_user):
    assert (await merge_guest(await create_user(), user)).status_code == 409
