"""A mock of Google's token endpoint and of the Play Developer API's subscription routes."""

from datetime import timedelta
from urllib.parse import parse_qs

import httpx
import jwt
from cryptography.hazmat.primitives.asymmetric import rsa

from maju.database import get_current_time
from maju.engines.google_play import GooglePlayClient, ServiceAccount
from tests.support.app_store import PRODUCT, export_private_key

TOKEN_URL = "https://oauth.test/token"
PURCHASES_PATH = f"/androidpublisher/v3/applications/{PRODUCT.application_id}/purchases/"
SERVICE_ACCOUNT_KEY = rsa.generate_private_key(public_exponent=65_537, key_size=2_048)


class MockGooglePlay:
    def __init__(self):
        self.purchases = {}
        self.is_available = True
        self.token_request_count = 0

    def create_client(self):
        account = ServiceAccount(
            client_email="maju@example.com",
            private_key=export_private_key(SERVICE_ACCOUNT_KEY),
            token_uri=TOKEN_URL,
        )
        return GooglePlayClient(
            httpx.AsyncClient(transport=httpx.MockTransport(self._handle_request)), PRODUCT, account
        )

    def set_purchase(self, token, user_id, state="ACTIVE", remaining_days=30, **fields):
        expiry_time = (get_current_time() + timedelta(days=remaining_days)).isoformat()
        self.purchases[token] = {
            "subscriptionState": f"SUBSCRIPTION_STATE_{state}",
            "acknowledgementState": "ACKNOWLEDGEMENT_STATE_PENDING",
            "lineItems": [{"productId": PRODUCT.product_id, "expiryTime": expiry_time}],
            "externalAccountIdentifiers": {"obfuscatedExternalAccountId": str(user_id)},
            **fields,
        }

    def _handle_request(self, request):
        if not self.is_available:
            return httpx.Response(503)
        if request.url == TOKEN_URL:
            return self._issue_token(request)
        assert request.headers["Authorization"] == "Bearer access-token"
        route, _, token = request.url.path.removeprefix(PURCHASES_PATH).rpartition("/")
        if (request.method, route) == ("POST", f"subscriptions/{PRODUCT.product_id}/tokens"):
            self.purchases[token.removesuffix(":acknowledge")]["acknowledgementState"] = (
                "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED"
            )
            return httpx.Response(204)
        assert (request.method, route) == ("GET", "subscriptionsv2/tokens")
        return (
            httpx.Response(200, json=self.purchases[token])
            if token in self.purchases
            else httpx.Response(410)
        )

    def _issue_token(self, request):
        [assertion] = parse_qs(request.content.decode())["assertion"]
        claims = jwt.decode(
            assertion, jwt.Key.load(SERVICE_ACCOUNT_KEY.public_key(), "RS256"), audience=TOKEN_URL
        )
        assert claims["scope"] == "https://www.googleapis.com/auth/androidpublisher"
        self.token_request_count += 1
        return httpx.Response(200, json={"access_token": "access-token", "expires_in": 3_600})
