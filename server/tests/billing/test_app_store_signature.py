import jwt
import pytest

from maju.engines.app_store_signature import verify_signed_data
from maju.engines.receipt_verifier import InvalidReceiptError
from tests.support.app_store import CertificateChain, get_timestamp_ms


def assert_refused(chain, **claims):
    with pytest.raises(InvalidReceiptError):
        verify_signed_data(chain.sign_claims(**claims), chain.root_sha256)


def test_valid_chain_is_accepted():
    chain = CertificateChain()
    assert verify_signed_data(chain.sign_claims(productId="plus"), chain.root_sha256)["productId"] == "plus"


def test_other_root_is_refused():
    with pytest.raises(InvalidReceiptError, match="APP_STORE_ROOT_SHA256"):
        verify_signed_data(CertificateChain().sign_claims(), CertificateChain().root_sha256)


@pytest.mark.parametrize("replaced_count", [1, 2], ids=["leaf", "leaf and intermediate"])
def test_certificate_that_the_root_did_not_certify_is_refused(replaced_count):
    chain, other_chain = CertificateChain(), CertificateChain()
    chain.certificates[:replaced_count] = other_chain.certificates[:replaced_count]
    chain.signing_key = other_chain.signing_key
    assert_refused(chain)


def test_signature_by_another_key_is_refused():
    chain = CertificateChain()
    chain.signing_key = CertificateChain().signing_key
    assert_refused(chain)


@pytest.mark.parametrize("options", [{"leaf_oid": None}, {"intermediate_oid": None}, {"is_authority": False}])
def test_certificate_without_its_extension_is_refused(options):
    assert_refused(CertificateChain(**options))


def test_short_chain_is_refused():
    chain = CertificateChain()
    del chain.certificates[1]
    assert_refused(chain)


@pytest.mark.parametrize("days_from_now", [-200, 200])
def test_signature_outside_the_certificate_validity_is_refused(days_from_now):
    assert_refused(CertificateChain(), signedDate=get_timestamp_ms(days_from_now))


def test_unsigned_token_is_refused():
    chain = CertificateChain()
    x5c = jwt.get_unverified_header(chain.sign_claims())["x5c"]
    with pytest.raises(InvalidReceiptError):
        verify_signed_data(
            jwt.encode({"signedDate": get_timestamp_ms()}, None, "none", {"x5c": x5c}), chain.root_sha256
        )


@pytest.mark.parametrize("token", ["", "a.b.c", "e30.e30.", "영수증"])
def test_malformed_token_is_refused(token):
    with pytest.raises(InvalidReceiptError):
        verify_signed_data(token, CertificateChain().root_sha256)
