from datetime import timedelta

from fastapi import APIRouter

from maju.accounts.dependencies import CurrentUser
from maju.billing import service
from maju.billing.schemas import AppStoreNotification, PlanResponse, ReceiptSubmission
from maju.context import Context
from maju.limits.dependencies import KILOBYTE, limit_anonymous_rate, limit_rate
from maju.limits.service import RateLimit

RECEIPTS = RateLimit(name="receipts", window=timedelta(minutes=10), per_subject=30, per_ip=1_000)
STORE_NOTIFICATIONS = RateLimit(name="store_notifications", window=timedelta(minutes=1), per_ip=1_200)

router = APIRouter(prefix="/billing", tags=["billing"], max_body_size=64 * KILOBYTE)


@router.get("/plan")
async def get_plan(context: Context, user: CurrentUser) -> PlanResponse:
    return await service.describe_plan(context, user.id)


@router.post("/receipts", dependencies=[limit_rate(RECEIPTS)])
async def submit_receipt(context: Context, user: CurrentUser, body: ReceiptSubmission) -> PlanResponse:
    """An expired, refunded or pending purchase is not an error: the plan in the response stays free."""
    await service.submit_receipt(context, user.id, body)
    return await service.describe_plan(context, user.id)


@router.post(
    "/app-store/notifications", status_code=204, dependencies=[limit_anonymous_rate(STORE_NOTIFICATIONS)]
)
async def receive_app_store_notification(context: Context, body: AppStoreNotification) -> None:
    await service.handle_app_store_notification(context, body.signed_payload)
