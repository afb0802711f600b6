"""The ReceiptVerifier interface."""

from dataclasses import dataclass
from datetime import datetime
from typing import Literal, Protocol

from maju.errors import ApiError

Store = Literal["appStore", "googlePlay"]


class InvalidReceiptError(ApiError):
    def __init__(self, message: str) -> None:
        super().__init__(422, "receipt_invalid", message)


@dataclass(frozen=True, kw_only=True)
class SubscriptionStatus:
    """What the store says now. purchaser_id is the user id that the app attached to the purchase."""

    subscription_id: str
    is_active: bool
    expires_at: datetime
    purchaser_id: str | None = None
    replaced_subscription_id: str | None = None


class ReceiptVerifier(Protocol):
    """Methods raise InvalidReceiptError for a refusal, and EngineError when the store cannot answer."""

    @property
    def stores(self) -> list[Store]: ...

    async def verify_receipt(self, store: Store, receipt: str) -> SubscriptionStatus: ...

    async def fetch_status(self, store: Store, subscription_id: str) -> SubscriptionStatus: ...

    def verify_app_store_notification(self, signed_payload: str) -> str | None:
        """Return the id of the subscription that changed, if the notification is about one."""
