from dataclasses import dataclass
from uuid import UUID

from httpx import AsyncClient
from sqlalchemy import update

from maju.accounts.models import User


@dataclass
class SignedInUser:
    id: UUID
    token: str
    refresh_token: str
    client: AsyncClient


async def create_signed_in_user(context, create_client, ui_language="en", plan="free"):
    client = await create_client()
    credentials = (await client.post("/auth/guest", json={"uiLanguage": ui_language})).json()
    client.headers["Authorization"] = f"Bearer {credentials['token']}"
    user_id = UUID(credentials["userId"])
    async with context.database.begin() as session:
        await session.execute(update(User).where(User.id == user_id).values(plan=plan))
    return SignedInUser(user_id, credentials["token"], credentials["refreshToken"], client)
