from datetime import timedelta

from fastapi import APIRouter, Request

from maju.accounts import deletion, email_linking, merge, service
from maju.accounts.dependencies import CurrentUser
from maju.accounts.schemas import (
    AccessToken,
    Credentials,
    EmailCode,
    EmailStart,
    EmailVerification,
    GuestCreate,
    GuestMerge,
    RefreshRequest,
    UserResponse,
    UserUpdate,
)
from maju.context import Context
from maju.limits.dependencies import SMALL_BODY_SIZE, WRITES, get_caller, limit_anonymous_rate, limit_rate
from maju.limits.service import RateLimit

GUEST_CREATIONS = RateLimit(name="guest_creations", window=timedelta(minutes=10), per_ip=1_500)
TOKEN_REFRESHES = RateLimit(name="token_refreshes", window=timedelta(minutes=1), per_ip=3_000)
MAILS_PER_USER = RateLimit(name="mails_per_user", window=timedelta(hours=1), per_subject=10, per_ip=600)

router = APIRouter(tags=["accounts"], max_body_size=SMALL_BODY_SIZE)


@router.post("/auth/guest", dependencies=[limit_anonymous_rate(GUEST_CREATIONS)])
async def create_guest(context: Context, body: GuestCreate | None = None) -> Credentials:
    return await service.create_guest(context, (body or GuestCreate()).ui_language)


@router.post("/auth/refresh", dependencies=[limit_anonymous_rate(TOKEN_REFRESHES)])
async def refresh_token(context: Context, body: RefreshRequest) -> AccessToken:
    return AccessToken(token=await service.refresh_access_token(context, body.refresh_token))


@router.post("/auth/sign-out", status_code=204, dependencies=[limit_anonymous_rate(TOKEN_REFRESHES)])
async def revoke_refresh_token(context: Context, body: RefreshRequest) -> None:
    await service.revoke_refresh_token(context, body.refresh_token)


@router.post("/auth/email/start", status_code=204, dependencies=[limit_rate(MAILS_PER_USER)])
async def send_email_code(context: Context, user: CurrentUser, body: EmailStart) -> None:
    await email_linking.send_code(context, user, body.email)


@router.post("/auth/email/verify", dependencies=[limit_rate(WRITES)])
async def verify_email_code(
    context: Context, user: CurrentUser, request: Request, body: EmailCode
) -> EmailVerification:
    ip_address = get_caller(request, user.id).ip_address
    return await email_linking.verify_code(context, user.id, body.email, body.code, ip_address)


@router.get("/me")
async def get_me(user: CurrentUser) -> UserResponse:
    return UserResponse.model_validate(user)


@router.patch("/me", dependencies=[limit_rate(WRITES)])
async def update_me(context: Context, user: CurrentUser, body: UserUpdate) -> UserResponse:
    return UserResponse.model_validate(await service.update_user(context, user.id, body))


@router.post("/me/merge", status_code=204, dependencies=[limit_rate(WRITES)])
async def merge_guest(context: Context, user: CurrentUser, body: GuestMerge) -> None:
    await merge.merge_guest(context, user.id, body.guest_refresh_token)


@router.delete("/me", status_code=204, dependencies=[limit_rate(WRITES)])
async def delete_me(context: Context, user: CurrentUser) -> None:
    await deletion.request_deletion(context, user.id)
