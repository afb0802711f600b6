from datetime import timedelta

from fastapi import APIRouter

from maju.accounts import service
from maju.accounts.dependencies import CurrentUser
from maju.accounts.schemas import (
    AccessToken,
    Credentials,
    GuestCreate,
    RefreshRequest,
    UserResponse,
    UserUpdate,
)
from maju.context import Context
from maju.limits.dependencies import SMALL_BODY_SIZE, WRITES, limit_anonymous_rate, limit_rate
from maju.limits.service import RateLimit

GUEST_CREATIONS = RateLimit(name="guest_creations", window=timedelta(minutes=10), per_ip=1_500)
TOKEN_REFRESHES = RateLimit(name="token_refreshes", window=timedelta(minutes=1), per_ip=3_000)

router = APIRouter(tags=["accounts"], max_body_size=SMALL_BODY_SIZE)


@router.post("/auth/guest", dependencies=[limit_anonymous_rate(GUEST_CREATIONS)])
async def create_guest(context: Context, body: GuestCreate | None = None) -> Credentials:
    return await service.create_guest(context, (body or GuestCreate()).ui_language)


@router.post("/auth/refresh", dependencies=[limit_anonymous_rate(TOKEN_REFRESHES)])
async def refresh_token(context: Context, body: RefreshRequest) -> AccessToken:
    return AccessToken(token=await service.refresh_access_token(context, body.refresh_token))


@router.get("/me")
async def get_me(user: CurrentUser) -> UserResponse:
    return UserResponse.model_validate(user)


@router.patch("/me", dependencies=[limit_rate(WRITES)])
async def update_me(context: Context, user: CurrentUser, body: UserUpdate) -> UserResponse:
    return UserResponse.model_validate(await service.update_user(context, user.id, body))
