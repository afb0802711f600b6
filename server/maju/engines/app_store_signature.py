"""Verifies App Store signed data with the checks of Apple's app-store-server-library."""

import base64
from datetime import UTC, datetime
from typing import Any

import jwt
from cryptography import x509
from cryptography.exceptions import InvalidSignature, UnsupportedAlgorithm
from cryptography.hazmat.primitives.hashes import SHA256
from cryptography.hazmat.primitives.serialization import Encoding, PublicFormat

from maju.engines.receipt_verifier import InvalidReceiptError

RECEIPT_SIGNER_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.11.1")
INTERMEDIATE_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.2.1")

VERIFICATION_ERRORS = (
    jwt.PyJWTError,
    x509.DuplicateExtension,
    x509.ExtensionNotFound,
    x509.InvalidVersion,
    InvalidSignature,
    UnsupportedAlgorithm,
    KeyError,
    TypeError,
    ValueError,
)


def verify_signed_data(token: str, root_sha256: str) -> dict[str, Any]:
    """Return the claims of token if its chain ends in the root certificate whose hash is root_sha256."""
    try:
        encoded_chain = jwt.get_unverified_header(token)["x5c"]
        leaf, intermediate, root = (
            x509.load_der_x509_certificate(base64.b64decode(item)) for item in encoded_chain
        )
        verify_chain(leaf, intermediate, root, root_sha256)
        public_key = leaf.public_key().public_bytes(Encoding.PEM, PublicFormat.SubjectPublicKeyInfo)
        claims = jwt.decode(token, jwt.Key.load(public_key, "ES256"), ["ES256"])
        signed_at = datetime.fromtimestamp(claims["signedDate"] / 1000, UTC)
    except VERIFICATION_ERRORS as error:
        raise InvalidReceiptError(f"signed data failed verification with {type(error).__name__}") from error
    if not all(
        item.not_valid_before_utc <= signed_at <= item.not_valid_after_utc
        for item in (leaf, intermediate, root)
    ):
        raise InvalidReceiptError("a certificate was not valid at signedDate")
    return claims


def verify_chain(
    leaf: x509.Certificate, intermediate: x509.Certificate, root: x509.Certificate, root_sha256: str
) -> None:
    if root.fingerprint(SHA256()).hex() != root_sha256:
        raise InvalidReceiptError("the root certificate does not match APP_STORE_ROOT_SHA256")
    intermediate.verify_directly_issued_by(root)
    leaf.verify_directly_issued_by(intermediate)
    if not intermediate.extensions.get_extension_for_class(x509.BasicConstraints).value.ca:
        raise InvalidReceiptError("the intermediate certificate is not a certificate authority")
    # Apple's root also certifies keys that developers hold; these extensions mark the App Store's own.
    intermediate.extensions.get_extension_for_oid(INTERMEDIATE_OID)
    leaf.extensions.get_extension_for_oid(RECEIPT_SIGNER_OID)
