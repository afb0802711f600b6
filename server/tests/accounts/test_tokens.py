from datetime import timedelta

from sqlalchemy import delete, select, update

from maju.accounts.models import RefreshToken, User
from maju.database import get_current_time
from maju.signing import sign_token


async def test_guest_is_a_free_user_in_the_chosen_language(create_user):
    user = await create_user("vi")
    profile = (await user.client.get("/me")).json()
    assert (profile["isGuest"], profile["plan"], profile["uiLanguage"]) == (True, "free", "vi")


async def test_guest_can_be_created_without_a_body(anonymous_client):
    response = await anonymous_client.post("/auth/guest")
    assert set(response.json()) == {"userId", "token", "refreshToken"}


async def test_interface_language_is_saved(user):
    await user.client.patch("/me", json={"uiLanguage": "fil"})
    assert (await user.client.get("/me")).json()["uiLanguage"] == "fil"


async def test_expired_token_is_refused(user, settings):
    token = sign_token(settings, "api", user.id, get_current_time() - timedelta(seconds=1))
    response = await user.client.get("/me", headers={"Authorization": f"Bearer {token}"})
    assert (response.status_code, response.json()["code"]) == (401, "invalid_token")


async def test_file_signature_is_not_an_access_token(user, settings):
    token = sign_token(settings, "file", user.id, get_current_time() + timedelta(hours=1))
    response = await user.client.get("/me", headers={"Authorization": f"Bearer {token}"})
    assert response.status_code == 401


async def test_refresh_token_can_be_used_repeatedly(user, anonymous_client):
    for _ in range(2):
        response = await anonymous_client.post("/auth/refresh", json={"refreshToken": user.refresh_token})
    headers = {"Authorization": f"Bearer {response.json()['token']}"}
    assert (await anonymous_client.get("/me", headers=headers)).json()["id"] == str(user.id)


async def test_refresh_token_is_stored_hashed(user, context):
    async with context.database() as session:
        assert user.refresh_token not in await session.scalar(select(RefreshToken.token_hash))


async def test_unknown_refresh_token_is_not_reported_as_a_deletion(anonymous_client):
    response = await anonymous_client.post("/auth/refresh", json={"refreshToken": "unknown"})
    assert (response.status_code, response.json()["code"]) == (401, "invalid_token")


async def test_token_of_a_deleted_account_reports_the_deletion(user, context):
    async with context.database.begin() as session:
        await session.execute(update(User).values(deleted_at=get_current_time()))
    assert (await user.client.get("/me")).json()["code"] == "account_deleted"


async def test_refresh_reports_the_deletion_after_the_user_row_is_removed(user, context):
    async with context.database.begin() as session:
        await session.execute(delete(User))
    response = await user.client.post("/auth/refresh", json={"refreshToken": user.refresh_token})
    assert response.json()["code"] == "account_deleted"
