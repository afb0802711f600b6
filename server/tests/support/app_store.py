"""A certificate chain shaped like Apple's, and a mock of the App Store Server API."""

import base64
from datetime import timedelta

import httpx
import jwt
from cryptography import x509
from cryptography.hazmat.primitives import serialization
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.hashes import SHA256

from maju.database import get_current_time
from maju.engines.app_store import AppStoreClient, AppStoreCredentials
from maju.engines.app_store_signature import INTERMEDIATE_OID, RECEIPT_SIGNER_OID
from maju.engines.store_api import StoreProduct

PRODUCT = StoreProduct(application_id="app.maju.interpreter", product_id="plus", allows_test_purchases=False)


def get_timestamp_ms(days_from_now=0):
    return int((get_current_time() + timedelta(days=days_from_now)).timestamp() * 1000)


def export_private_key(key):
    return key.private_bytes(
        serialization.Encoding.PEM, serialization.PrivateFormat.PKCS8, serialization.NoEncryption()
    ).decode()


def issue_certificate(name, issuer, is_authority, marker_oid=None):
    """Return (certificate, key). issuer is such a pair, or None for a root."""
    key = ec.generate_private_key(ec.SECP256R1())
    subject = x509.Name([x509.NameAttribute(x509.NameOID.COMMON_NAME, name)])
    builder = (
        x509.CertificateBuilder()
        .subject_name(subject)
        .issuer_name(issuer[0].subject if issuer else subject)
        .public_key(key.public_key())
        .serial_number(x509.random_serial_number())
        .not_valid_before(get_current_time() - timedelta(days=100))
        .not_valid_after(get_current_time() + timedelta(days=100))
        .add_extension(x509.BasicConstraints(ca=is_authority, path_length=None), critical=True)
    )
    if marker_oid:
        builder = builder.add_extension(x509.UnrecognizedExtension(marker_oid, b"\x05\x00"), critical=False)
    return builder.sign(issuer[1] if issuer else key, SHA256()), key


class CertificateChain:
    def __init__(self, leaf_oid=RECEIPT_SIGNER_OID, intermediate_oid=INTERMEDIATE_OID, is_authority=True):
        root = issue_certificate("Root", None, is_authority=True)
        intermediate = issue_certificate("Intermediate", root, is_authority, intermediate_oid)
        leaf, self.signing_key = issue_certificate("Leaf", intermediate, False, leaf_oid)
        self.certificates = [leaf, intermediate[0], root[0]]
        self.root_sha256 = root[0].fingerprint(SHA256()).hex()

    def sign_claims(self, **claims):
        x5c = [
            base64.b64encode(item.public_bytes(serialization.Encoding.DER)).decode()
            for item in self.certificates
        ]
        return jwt.encode(
            {"signedDate": get_timestamp_ms(), **claims},
            jwt.Key.load(self.signing_key, "ES256"),
            "ES256",
            {"x5c": x5c},
        )


class MockAppStore:
    """Holds one subscription. Tests change status, transaction and renewal_info."""

    def __init__(self):
        self.chain = CertificateChain()
        self.status = 1
        self.renewal_info = {}
        self.transaction = {
            "bundleId": PRODUCT.application_id,
            "productId": PRODUCT.product_id,
            "environment": "Production",
            "originalTransactionId": "1000",
            "expiresDate": get_timestamp_ms(30),
        }
        self.requested_hosts = []
        self._api_key = ec.generate_private_key(ec.SECP256R1())

    def create_client(self, product=PRODUCT):
        credentials = AppStoreCredentials(
            issuer_id="issuer",
            key_id="key",
            private_key=export_private_key(self._api_key),
            root_sha256=self.chain.root_sha256,
        )
        return AppStoreClient(
            httpx.AsyncClient(transport=httpx.MockTransport(self._handle_request)), product, credentials
        )

    def sign_transaction(self, **fields):
        self.transaction |= fields
        return self.chain.sign_claims(**self.transaction)

    def _handle_request(self, request):
        token = request.headers["Authorization"].removeprefix("Bearer ")
        claims = jwt.decode(
            token,
            jwt.Key.load(self._api_key.public_key(), "ES256"),
            audience="appstoreconnect-v1",
            issuer="issuer",
        )
        assert (claims["bid"], request.url.path) == (PRODUCT.application_id, "/inApps/v1/subscriptions/1000")
        self.requested_hosts.append(request.url.host)
        last_transaction = {
            "originalTransactionId": "1000",
            "status": self.status,
            "signedTransactionInfo": self.sign_transaction(),
            "signedRenewalInfo": self.chain.sign_claims(**self.renewal_info),
        }
        return httpx.Response(200, json={"data": [{"lastTransactions": [last_transaction]}]})
