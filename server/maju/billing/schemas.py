from datetime import datetime

from pydantic import Field

from maju.accounts.models import Plan
from maju.engines.receipt_verifier import Store
from maju.schemas import ApiModel


class ReceiptSubmission(ApiModel):
    """receipt is StoreKit's signed transaction or Google Play's purchase token."""

    store: Store
    receipt: str = Field(min_length=1, max_length=16_000)
    is_restore: bool = False


class ActiveSubscription(ApiModel):
    store: Store
    expires_at: datetime


class PlanResponse(ApiModel):
    """stores are those in which product_id can be bought."""

    plan: Plan
    subscription: ActiveSubscription | None
    product_id: str
    stores: list[Store]


class AppStoreNotification(ApiModel):
    signed_payload: str
