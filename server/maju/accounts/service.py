"""Guest accounts and their tokens."""

import hashlib
import secrets
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from maju.accounts.models import RefreshToken, User
from maju.accounts.schemas import Credentials, UserUpdate
from maju.context import AppContext
from maju.database import get_current_time
from maju.errors import ApiError
from maju.languages import LanguageCode
from maju.logs import get_trace
from maju.settings import Settings
from maju.signing import read_token_subject, sign_token

REFRESH_TOKEN_BYTES = 32


class InvalidTokenError(ApiError):
    def __init__(self) -> None:
        super().__init__(401, "invalid_token", "token is missing, invalid or expired")


class AccountDeletedError(ApiError):
    def __init__(self) -> None:
        super().__init__(401, "account_deleted", "the token's account is deleted")


def get_account_topic(user_id: UUID) -> str:
    """Notify this topic after deleting the account, to close its sockets in every process."""
    return f"account:{user_id}"


def hash_refresh_token(refresh_token: str) -> str:
    """The token is 256 random bits, so an unsalted hash is safe and can be the lookup key."""
    return hashlib.sha256(refresh_token.encode()).hexdigest()


def create_access_token(settings: Settings, user_id: UUID) -> str:
    expires_at = get_current_time() + timedelta(seconds=settings.token_lifetime_seconds)
    return sign_token(settings, "api", user_id, expires_at)


def issue_credentials(settings: Settings, session: AsyncSession, user_id: UUID) -> Credentials:
    refresh_token = secrets.token_urlsafe(REFRESH_TOKEN_BYTES)
    session.add(RefreshToken(token_hash=hash_refresh_token(refresh_token), user_id=user_id))
    token = create_access_token(settings, user_id)
    return Credentials(user_id=user_id, token=token, refresh_token=refresh_token)


async def create_guest(context: AppContext, ui_language: LanguageCode) -> Credentials:
    async with context.database.begin() as session:
        user = User(ui_language=ui_language)
        session.add(user)
        await session.flush()
        return issue_credentials(context.settings, session, user.id)


async def get_active_user(context: AppContext, user_id: UUID) -> User:
    async with context.database() as session:
        user = await session.get(User, user_id)
    if user is None:
        raise InvalidTokenError
    if user.deleted_at:
        raise AccountDeletedError
    return user


async def lock_active_user(session: AsyncSession, user_id: UUID) -> User:
    """The lock excludes a concurrent deletion, link or merge, and still admits new rows of the user."""
    user = await session.get(User, user_id, with_for_update={"key_share": True})
    if user is None or user.deleted_at:
        raise AccountDeletedError
    return user


async def authenticate_token(context: AppContext, token: str) -> User:
    user_id = read_token_subject(context.settings, "api", token)
    if user_id is None:
        raise InvalidTokenError
    get_trace().user_id = user_id
    return await get_active_user(context, user_id)


async def refresh_access_token(context: AppContext, refresh_token: str) -> str:
    async with context.database() as session:
        stored_token = await session.get(RefreshToken, hash_refresh_token(refresh_token))
    if stored_token is None:
        raise InvalidTokenError
    if stored_token.user_id is None:
        raise AccountDeletedError
    user = await get_active_user(context, stored_token.user_id)
    return create_access_token(context.settings, user.id)


async def revoke_refresh_token(context: AppContext, refresh_token: str) -> None:
    async with context.database.begin() as session:
        await session.execute(delete(RefreshToken).filter_by(token_hash=hash_refresh_token(refresh_token)))


async def update_user(context: AppContext, user_id: UUID, changes: UserUpdate) -> User:
    async with context.database.begin() as session:
        user = await session.get_one(User, user_id)
        user.ui_language = changes.ui_language
        return user
