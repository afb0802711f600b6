from datetime import timedelta

from dev.fakes.behavior import FakeControls
from maju.database import get_current_time
from maju.engines.receipt_verifier import InvalidReceiptError, Store, SubscriptionStatus

RECEIPT_PREFIX = "fake-purchase:"
SUBSCRIPTION_PERIOD = timedelta(days=30)


class FakeReceiptVerifier:
    """Accepts "fake-purchase:<purchaser's user id>" as a subscription that always renews."""

    def __init__(self, controls: FakeControls) -> None:
        self._controls = controls
        self.stores: list[Store] = ["appStore", "googlePlay"]

    async def verify_receipt(self, store: Store, receipt: str) -> SubscriptionStatus:
        return await self.fetch_status(store, receipt)

    async def fetch_status(self, store: Store, subscription_id: str) -> SubscriptionStatus:
        await self._controls.apply_behavior("receipt_verifier")
        if not subscription_id.startswith(RECEIPT_PREFIX):
            raise InvalidReceiptError(f"a fake receipt must start with {RECEIPT_PREFIX}")
        return SubscriptionStatus(
            subscription_id=subscription_id,
            is_active=True,
            expires_at=get_current_time() + SUBSCRIPTION_PERIOD,
            purchaser_id=subscription_id.removeprefix(RECEIPT_PREFIX),
        )

    def verify_app_store_notification(self, signed_payload: str) -> str | None:
        return None
