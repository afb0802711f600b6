import asyncio

import pytest
from sqlalchemy import select, update

from dev.fakes.behavior import FakeBehavior
from maju.accounts.email_linking import create_code_mail
from maju.accounts.models import EmailChallenge
from maju.accounts.tasks import purge_expired_email_challenges
from maju.database import get_current_time
from maju.languages import LANGUAGE_CODES
from tests.support.accounts import EMAIL, link_email, read_code, start_linking, verify_code


def get_wrong_code(engines):
    return "000001" if read_code(engines) == "000000" else "000000"


async def expire_challenges(context):
    async with context.database.begin() as session:
        await session.execute(update(EmailChallenge).values(expires_at=get_current_time()))


async def test_new_address_is_linked_to_the_guest(user, engines):
    response = await link_email(user, engines)

    profile = (await user.client.get("/me")).json()
    assert response.json() == {"existingAccount": None}
    assert (profile["email"], profile["isGuest"]) == (EMAIL, False)


async def test_known_address_opens_the_existing_account_with_its_plan(create_user, engines, anonymous_client):
    account = await create_user(plan="plus")
    await link_email(account, engines)

    credentials = (await link_email(await create_user(), engines)).json()["existingAccount"]

    response = await anonymous_client.get("/me", headers={"Authorization": f"Bearer {credentials['token']}"})
    assert (response.json()["id"], response.json()["plan"]) == (str(account.id), "plus")


async def test_start_does_not_reveal_whether_an_address_is_known(create_user, engines):
    await link_email(await create_user(), engines)
    guest = await create_user()

    responses = [await start_linking(guest, email) for email in (EMAIL, "unknown@example.com")]

    assert [(response.status_code, response.content) for response in responses] == [(204, b"")] * 2


async def test_address_is_case_insensitive(user, engines):
    await start_linking(user, EMAIL.upper())

    assert (await verify_code(user, read_code(engines))).status_code == 200


@pytest.mark.parametrize("email", ["", "minsu", "minsu@example.com\r\nBcc: nok@example.com"])
async def test_invalid_address_is_refused(user, email):
    assert (await start_linking(user, email)).status_code == 422


async def test_code_is_stored_hashed(user, engines, context):
    await start_linking(user)

    async with context.database() as session:
        code_hash = await session.scalar(select(EmailChallenge.code_hash))
    assert code_hash.startswith("$pbkdf2-sha256$")


async def test_code_works_once(create_user, engines):
    await link_email(await create_user(), engines)
    guest = await create_user()
    await start_linking(guest)

    responses = await asyncio.gather(*(verify_code(guest, read_code(engines)) for _ in range(3)))

    assert sorted(response.status_code for response in responses) == [200, 422, 422]


async def test_code_works_only_for_the_user_who_requested_it(user, create_user, engines):
    await start_linking(user)

    response = await verify_code(await create_user(), read_code(engines))

    assert response.json()["code"] == "invalid_email_code"


async def test_code_works_only_for_its_address(user, engines):
    await start_linking(user)

    assert (await verify_code(user, read_code(engines), "nok@example.com")).status_code == 422


async def test_expired_code_is_refused(user, engines, context):
    await start_linking(user)
    await expire_challenges(context)

    assert (await verify_code(user, read_code(engines))).status_code == 422


async def test_expired_challenges_are_purged(user, context):
    await start_linking(user)
    await expire_challenges(context)

    await purge_expired_email_challenges(context)

    async with context.database() as session:
        assert await session.scalar(select(EmailChallenge)) is None


async def test_ten_failures_across_codes_and_users_block_the_address(create_user, engines):
    for _ in range(2):
        guest = await create_user()
        await start_linking(guest)
        for _ in range(5):
            assert (await verify_code(guest, get_wrong_code(engines))).status_code == 422

    assert (await link_email(await create_user(), engines)).status_code == 429


async def test_concurrent_failures_count_toward_the_limit(user, engines):
    await start_linking(user)

    responses = await asyncio.gather(*(verify_code(user, get_wrong_code(engines)) for _ in range(15)))

    assert sorted(response.status_code for response in responses) == [422] * 10 + [429] * 5


async def test_success_does_not_count_as_a_failure(user, create_user, engines):
    await start_linking(user)
    for _ in range(9):
        await verify_code(user, get_wrong_code(engines))
    await verify_code(user, read_code(engines))

    assert (await link_email(await create_user(), engines)).status_code == 200


async def test_resends_to_an_address_are_limited(create_user):
    status_codes = [(await start_linking(await create_user())).status_code for _ in range(6)]

    assert status_codes == [204] * 5 + [429]


async def test_failed_resend_keeps_the_previous_code(user, engines, fake_controls):
    await start_linking(user)
    fake_controls.set_behavior("mailer", FakeBehavior(outcome="refuse"))

    assert (await start_linking(user)).status_code == 502
    assert (await verify_code(user, read_code(engines))).status_code == 200


async def test_linked_account_cannot_link_another_address(user, engines):
    await link_email(user, engines)

    assert (await start_linking(user, "nok@example.com")).json()["code"] == "already_linked"


async def test_mail_is_in_the_interface_language(create_user, engines):
    await start_linking(await create_user("ko"))

    assert engines.mailer.last_mail_by_recipient[EMAIL].subject.startswith("Maju 인증 코드")


@pytest.mark.parametrize("language", LANGUAGE_CODES)
def test_every_language_has_a_mail_with_the_code(language):
    mail = create_code_mail(EMAIL, language, "123456")

    assert "123456" in mail.subject
    assert "123456" in mail.body


async def test_sign_out_revokes_the_refresh_token(user, anonymous_client):
    body = {"refreshToken": user.refresh_token}

    await anonymous_client.post("/auth/sign-out", json=body)

    assert (await anonymous_client.post("/auth/refresh", json=body)).json()["code"] == "invalid_token"
