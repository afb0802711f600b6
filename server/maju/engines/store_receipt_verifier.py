"""ReceiptVerifier on the stores that are configured."""

import httpx

from maju.engines.app_store import AppStoreClient, AppStoreCredentials
from maju.engines.errors import EngineError
from maju.engines.google_play import GooglePlayClient, ServiceAccount
from maju.engines.interpretation_factory import require_setting
from maju.engines.receipt_verifier import Store, SubscriptionStatus
from maju.engines.store_api import StoreProduct
from maju.settings import Settings

STORE_TIMEOUT_SECONDS = 10


class StoreReceiptVerifier:
    def __init__(self, clients: dict[Store, AppStoreClient | GooglePlayClient]) -> None:
        self._clients = clients
        self.stores = list(clients)

    async def verify_receipt(self, store: Store, receipt: str) -> SubscriptionStatus:
        return await self.fetch_status(store, self._get_client(store).read_subscription_id(receipt))

    async def fetch_status(self, store: Store, subscription_id: str) -> SubscriptionStatus:
        return await self._get_client(store).fetch_status(subscription_id)

    def verify_app_store_notification(self, signed_payload: str) -> str | None:
        client = self._clients.get("appStore")
        return client.verify_notification(signed_payload) if isinstance(client, AppStoreClient) else None

    def _get_client(self, store: Store) -> AppStoreClient | GooglePlayClient:
        if store not in self._clients:
            raise EngineError(f"store {store} is not configured")
        return self._clients[store]


def create_receipt_verifier(settings: Settings) -> StoreReceiptVerifier | None:
    """Return None if no store is configured."""
    if not settings.app_store_key_path and not settings.google_play_key_path:
        return None
    http_client = httpx.AsyncClient(timeout=STORE_TIMEOUT_SECONDS)
    product = StoreProduct(
        application_id=settings.store_application_id,
        product_id=settings.store_product_id,
        allows_test_purchases=settings.store_allows_test_purchases,
    )
    clients: dict[Store, AppStoreClient | GooglePlayClient] = {}
    if settings.app_store_key_path:
        credentials = AppStoreCredentials(
            issuer_id=require_setting("APP_STORE_ISSUER_ID", settings.app_store_issuer_id),
            key_id=require_setting("APP_STORE_KEY_ID", settings.app_store_key_id),
            private_key=settings.app_store_key_path.read_text(),
            root_sha256=settings.app_store_root_sha256,
        )
        clients["appStore"] = AppStoreClient(http_client, product, credentials)
    if settings.google_play_key_path:
        service_account = ServiceAccount.model_validate_json(settings.google_play_key_path.read_text())
        clients["googlePlay"] = GooglePlayClient(http_client, product, service_account)
    return StoreReceiptVerifier(clients)
