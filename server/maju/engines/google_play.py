"""Subscription status from the Google Play Developer API. A subscription id is its purchase token."""

import re
from datetime import datetime, timedelta

import httpx
import jwt
from pydantic import BaseModel, SecretStr

from maju.database import get_current_time
from maju.engines.engine_client import convert_http_errors, parse_engine_json
from maju.engines.errors import EngineError
from maju.engines.receipt_verifier import InvalidReceiptError, SubscriptionStatus
from maju.engines.store_api import StoreModel, StoreProduct, request_purchase

API_URL = "https://androidpublisher.googleapis.com/androidpublisher/v3/applications"
OAUTH_SCOPE = "https://www.googleapis.com/auth/androidpublisher"
JWT_GRANT_TYPE = "urn:ietf:params:oauth:grant-type:jwt-bearer"
ASSERTION_LIFETIME = timedelta(minutes=5)
TOKEN_EXPIRY_MARGIN = timedelta(minutes=1)
# The token becomes a path segment, so it must not be able to name another route.
PURCHASE_TOKEN_PATTERN = re.compile(r"[\w-][\w.-]{0,1999}", re.ASCII)
# A cancelled subscription does not renew, but lasts until its expiry.
ENTITLED_STATES = (
    "SUBSCRIPTION_STATE_ACTIVE",
    "SUBSCRIPTION_STATE_IN_GRACE_PERIOD",
    "SUBSCRIPTION_STATE_CANCELED",
)


class ServiceAccount(BaseModel):
    client_email: str
    private_key: SecretStr
    token_uri: str


class TokenResponse(BaseModel):
    access_token: str
    expires_in: int


class LineItem(StoreModel):
    product_id: str
    expiry_time: datetime | None = None


class AccountIdentifiers(StoreModel):
    obfuscated_external_account_id: str | None = None


class SubscriptionPurchase(StoreModel):
    subscription_state: str
    line_items: tuple[LineItem, ...] = ()
    acknowledgement_state: str | None = None
    linked_purchase_token: str | None = None
    test_purchase: dict[str, object] | None = None
    external_account_identifiers: AccountIdentifiers = AccountIdentifiers()


class GooglePlayClient:
    def __init__(
        self, http_client: httpx.AsyncClient, product: StoreProduct, service_account: ServiceAccount
    ) -> None:
        self._http_client = http_client
        self._product = product
        self._service_account = service_account
        self._access_token = ""
        self._access_token_expires_at = get_current_time()

    def read_subscription_id(self, receipt: str) -> str:
        if not PURCHASE_TOKEN_PATTERN.fullmatch(receipt):
            raise InvalidReceiptError("receipt is not a purchase token")
        return receipt

    async def fetch_status(self, subscription_id: str) -> SubscriptionStatus:
        response = await self._request_purchase("GET", f"subscriptionsv2/tokens/{subscription_id}")
        purchase = parse_engine_json(response, SubscriptionPurchase)
        item = next(
            (item for item in purchase.line_items if item.product_id == self._product.product_id), None
        )
        if item is None:
            raise InvalidReceiptError("the purchase is for another productId")
        if purchase.test_purchase is not None and not self._product.allows_test_purchases:
            raise InvalidReceiptError("the purchase is a test, and STORE_ALLOWS_TEST_PURCHASES is false")
        now = get_current_time()
        expires_at = item.expiry_time or now
        is_active = purchase.subscription_state in ENTITLED_STATES and expires_at > now
        # Google refunds a purchase that stays unacknowledged for three days.
        if is_active and purchase.acknowledgement_state == "ACKNOWLEDGEMENT_STATE_PENDING":
            await self._acknowledge_purchase(subscription_id)
        return SubscriptionStatus(
            subscription_id=subscription_id,
            is_active=is_active,
            expires_at=expires_at,
            purchaser_id=purchase.external_account_identifiers.obfuscated_external_account_id,
            # A pending purchase has not replaced the linked one yet.
            replaced_subscription_id=purchase.linked_purchase_token if is_active else None,
        )

    async def _acknowledge_purchase(self, token: str) -> None:
        try:
            await self._request_purchase(
                "POST", f"subscriptions/{self._product.product_id}/tokens/{token}:acknowledge"
            )
        except InvalidReceiptError as error:
            # The purchase is known to be valid, so this must not end the subscription.
            raise EngineError("Google Play refused the acknowledgement") from error

    async def _request_purchase(self, method: str, path: str) -> bytes:
        if self._access_token_expires_at <= get_current_time():
            await self._refresh_access_token()
        url = f"{API_URL}/{self._product.application_id}/purchases/{path}"
        return await request_purchase(self._http_client, method, url, self._access_token)

    async def _refresh_access_token(self) -> None:
        account, now = self._service_account, get_current_time()
        claims = {
            "iss": account.client_email,
            "scope": OAUTH_SCOPE,
            "aud": account.token_uri,
            "iat": now,
            "exp": now + ASSERTION_LIFETIME,
        }
        assertion = jwt.encode(claims, jwt.Key.load(account.private_key.get_secret_value(), "RS256"), "RS256")
        with convert_http_errors():
            response = await self._http_client.post(
                account.token_uri, data={"grant_type": JWT_GRANT_TYPE, "assertion": assertion}
            )
            response.raise_for_status()
        token = parse_engine_json(response.content, TokenResponse)
        self._access_token = token.access_token
        self._access_token_expires_at = now + timedelta(seconds=token.expires_in) - TOKEN_EXPIRY_MARGIN
