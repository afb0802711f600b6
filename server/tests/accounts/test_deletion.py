import pytest
from sqlalchemy import select
from websockets.exceptions import ConnectionClosed

from maju.accounts.models import User
from maju.accounts.tasks import purge_account, requeue_account_purges
from maju.conversations.models import Utterance
from maju.database import get_current_time
from tests.support.accounts import link_email
from tests.support.servers import connect_socket
from tests.support.user_rows import USER_TABLES, count_rows, insert_user_rows


@pytest.fixture
def delete_account(context, jobs):
    async def delete_and_purge(user):
        assert (await user.client.delete("/me")).status_code == 204
        await jobs.run_pending(context)

    return delete_and_purge


async def get_row_counts(context):
    return {table.name: await count_rows(context, table) for table in USER_TABLES}


async def test_deletion_empties_every_table_and_spares_other_users(create_user, context, delete_account):
    await insert_user_rows(context, (await create_user()).id)
    expected_counts = await get_row_counts(context)
    user = await create_user()
    await insert_user_rows(context, user.id)

    await delete_account(user)

    assert await get_row_counts(context) == expected_counts


async def test_deletion_removes_files(user, context, delete_account):
    stored_file = await context.storage.save_file(user.id, b"photo", "image/jpeg")

    await delete_account(user)

    assert not context.storage.get_path(stored_file.id).exists()


async def test_token_stops_working_before_the_job_runs(user):
    await user.client.delete("/me")

    assert (await user.client.get("/me")).json()["code"] == "account_deleted"


async def test_other_devices_learn_of_the_deletion_after_the_job(user, anonymous_client, delete_account):
    await delete_account(user)

    response = await anonymous_client.post("/auth/refresh", json={"refreshToken": user.refresh_token})

    assert (response.status_code, response.json()["code"]) == (401, "account_deleted")


async def test_deletion_closes_sockets(user, server_address):
    async with connect_socket(server_address, "/interpreter", user.token) as socket:
        await user.client.delete("/me")

        with pytest.raises(ConnectionClosed):
            await socket.recv()

    assert socket.close_code == 4410


async def test_lines_in_another_note_stay_without_name_or_id(user, create_user, context, delete_account):
    host = await create_user()
    async with context.database.begin() as session:
        session.add(
            Utterance(
                owner_id=host.id,
                speaker_id=user.id,
                speaker_name="Minsu",
                source_lang="en",
                text="Use the east gate.",
                translations={},
                started_at=get_current_time(),
                duration_ms=1_000,
            )
        )

    await delete_account(user)

    async with context.database() as session:
        line = await session.scalar(select(Utterance))
    assert (line.text, line.speaker_id, line.speaker_name) == ("Use the east gate.", None, None)


async def test_address_is_free_before_the_job_runs(user, create_user, engines):
    await link_email(user, engines)
    await user.client.delete("/me")

    assert (await link_email(await create_user(), engines)).json() == {"existingAccount": None}


async def test_lost_job_is_queued_again(user, context, jobs):
    await user.client.delete("/me")
    jobs.pending.clear()

    await requeue_account_purges(context)
    await jobs.run_pending(context)

    assert await count_rows(context, User) == 0


async def test_job_leaves_an_active_account_alone(user, context):
    await purge_account(context, user.id)

    assert (await user.client.get("/me")).status_code == 200
