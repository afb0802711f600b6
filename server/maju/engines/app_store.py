"""Subscription status from the App Store Server API.

A transaction that was signed before a refund still verifies, so it only identifies the subscription.
"""

from dataclasses import dataclass, field
from datetime import datetime, timedelta
from typing import Literal, TypeVar

import httpx
import jwt
from pydantic import ValidationError

from maju.database import get_current_time
from maju.engines.app_store_signature import verify_signed_data
from maju.engines.engine_client import parse_engine_json
from maju.engines.errors import EngineError
from maju.engines.receipt_verifier import InvalidReceiptError, SubscriptionStatus
from maju.engines.store_api import StoreModel, StoreProduct, request_purchase

API_URLS = {
    "Production": "https://api.storekit.itunes.apple.com",
    "Sandbox": "https://api.storekit-sandbox.itunes.apple.com",
}
API_TOKEN_LIFETIME = timedelta(minutes=5)
ACTIVE_STATUS = 1
GRACE_PERIOD_STATUS = 4

SignedModel = TypeVar("SignedModel", bound=StoreModel)


@dataclass(frozen=True, kw_only=True)
class AppStoreCredentials:
    issuer_id: str
    key_id: str
    private_key: str = field(repr=False)
    root_sha256: str


class Transaction(StoreModel):
    """Dates are in milliseconds, which Pydantic detects."""

    bundle_id: str
    product_id: str
    environment: Literal["Production", "Sandbox"]
    original_transaction_id: str
    expires_date: datetime
    revocation_date: datetime | None = None
    app_account_token: str | None = None


class RenewalInfo(StoreModel):
    grace_period_expires_date: datetime | None = None


class LastTransaction(StoreModel):
    original_transaction_id: str
    status: int
    signed_transaction_info: str
    signed_renewal_info: str


class SubscriptionGroup(StoreModel):
    last_transactions: list[LastTransaction]


class StatusResponse(StoreModel):
    data: list[SubscriptionGroup]


class NotificationData(StoreModel):
    signed_transaction_info: str | None = None


class Notification(StoreModel):
    data: NotificationData = NotificationData()


class AppStoreClient:
    """A subscription id is "<environment>:<originalTransactionId>"."""

    def __init__(
        self, http_client: httpx.AsyncClient, product: StoreProduct, credentials: AppStoreCredentials
    ) -> None:
        self._http_client = http_client
        self._product = product
        self._credentials = credentials

    def read_subscription_id(self, receipt: str) -> str:
        transaction = self._verify_transaction(receipt)
        return f"{transaction.environment}:{transaction.original_transaction_id}"

    def verify_notification(self, signed_payload: str) -> str | None:
        signed_transaction = self._verify_data(signed_payload, Notification).data.signed_transaction_info
        return self.read_subscription_id(signed_transaction) if signed_transaction else None

    async def fetch_status(self, subscription_id: str) -> SubscriptionStatus:
        last = await self._fetch_last_transaction(subscription_id)
        transaction = self._verify_transaction(last.signed_transaction_info)
        expires_at = transaction.expires_date
        if last.status == GRACE_PERIOD_STATUS:
            expires_at = (
                self._verify_data(last.signed_renewal_info, RenewalInfo).grace_period_expires_date
                or expires_at
            )
        is_entitled = (
            last.status in (ACTIVE_STATUS, GRACE_PERIOD_STATUS) and transaction.revocation_date is None
        )
        return SubscriptionStatus(
            subscription_id=subscription_id,
            is_active=is_entitled and expires_at > get_current_time(),
            expires_at=expires_at,
            purchaser_id=transaction.app_account_token,
        )

    async def _fetch_last_transaction(self, subscription_id: str) -> LastTransaction:
        environment, transaction_id = subscription_id.split(":")
        url = f"{API_URLS[environment]}/inApps/v1/subscriptions/{transaction_id}"
        response = await request_purchase(self._http_client, "GET", url, self._create_api_token())
        for group in parse_engine_json(response, StatusResponse).data:
            for last in group.last_transactions:
                if last.original_transaction_id == transaction_id:
                    return last
        raise EngineError("the App Store's status response lacks the requested subscription")

    def _create_api_token(self) -> str:
        now = get_current_time()
        claims = {
            "iss": self._credentials.issuer_id,
            "iat": now,
            "exp": now + API_TOKEN_LIFETIME,
            "aud": "appstoreconnect-v1",
            "bid": self._product.application_id,
        }
        key = jwt.Key.load(self._credentials.private_key, "ES256")
        return jwt.encode(claims, key, "ES256", headers={"kid": self._credentials.key_id})

    def _verify_transaction(self, token: str) -> Transaction:
        transaction = self._verify_data(token, Transaction)
        if (transaction.bundle_id, transaction.product_id) != (
            self._product.application_id,
            self._product.product_id,
        ):
            raise InvalidReceiptError("the transaction is for another bundleId or productId")
        if transaction.environment != "Production" and not self._product.allows_test_purchases:
            raise InvalidReceiptError(
                "the transaction is from the sandbox, and STORE_ALLOWS_TEST_PURCHASES is false"
            )
        return transaction

    def _verify_data(self, token: str, model: type[SignedModel]) -> SignedModel:
        try:
            return model.model_validate(verify_signed_data(token, self._credentials.root_sha256))
        except ValidationError as error:
            raise InvalidReceiptError(f"signed data is not a valid {model.__name__}") from error
