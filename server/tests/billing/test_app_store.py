from dataclasses import replace

import pytest

from tests.support.app_store import PRODUCT, CertificateChain, get_timestamp_ms


@pytest.fixture
def submit_receipt(user, app_store):
    app_store.transaction["appAccountToken"] = str(user.id).upper()

    async def submit(receipt):
        return (
            await user.client.post("/billing/receipts", json={"store": "appStore", "receipt": receipt})
        ).json()

    return submit


async def send_notification(client, chain, signed_transaction):
    payload = chain.sign_claims(notificationType="REFUND", data={"signedTransactionInfo": signed_transaction})
    return await client.post("/billing/app-store/notifications", json={"signedPayload": payload})


async def test_purchase_gives_plus(app_store, submit_receipt):
    plan = await submit_receipt(app_store.sign_transaction())
    assert (plan["plan"], plan["subscription"]["store"]) == ("plus", "appStore")


@pytest.mark.parametrize(
    "fields",
    [
        {"bundleId": "com.example"},
        {"productId": "other"},
        {"environment": "Sandbox"},
        {"environment": "Xcode"},
    ],
)
async def test_transaction_for_something_else_is_refused(app_store, submit_receipt, fields):
    assert (await submit_receipt(app_store.sign_transaction(**fields)))["code"] == "receipt_invalid"


async def test_allowed_sandbox_transaction_is_checked_in_the_sandbox(app_store):
    client = app_store.create_client(replace(PRODUCT, allows_test_purchases=True))
    await client.fetch_status(client.read_subscription_id(app_store.sign_transaction(environment="Sandbox")))
    assert app_store.requested_hosts == ["api.storekit-sandbox.itunes.apple.com"]


async def test_expired_transaction_leaves_the_plan_free(app_store, submit_receipt):
    app_store.status = 2
    assert (await submit_receipt(app_store.sign_transaction(expiresDate=get_timestamp_ms(-1))))[
        "plan"
    ] == "free"


async def test_grace_period_gives_plus(app_store, submit_receipt):
    app_store.status, app_store.renewal_info = 4, {"gracePeriodExpiresDate": get_timestamp_ms(5)}
    assert (await submit_receipt(app_store.sign_transaction(expiresDate=get_timestamp_ms(-1))))[
        "plan"
    ] == "plus"


async def test_transaction_signed_before_a_refund_leaves_the_plan_free(app_store, submit_receipt):
    receipt = app_store.sign_transaction()
    app_store.transaction["revocationDate"] = get_timestamp_ms()
    assert (await submit_receipt(receipt))["plan"] == "free"


async def test_refund_notification_ends_plus(user, anonymous_client, app_store, submit_receipt):
    await submit_receipt(app_store.sign_transaction())
    await send_notification(
        anonymous_client, app_store.chain, app_store.sign_transaction(revocationDate=get_timestamp_ms())
    )
    assert (await user.client.get("/me")).json()["plan"] == "free"


async def test_notification_from_another_signer_is_refused(anonymous_client, app_store):
    response = await send_notification(anonymous_client, CertificateChain(), app_store.sign_transaction())
    assert (response.status_code, app_store.requested_hosts) == (422, [])


async def test_notification_without_a_transaction_is_accepted(anonymous_client, app_store):
    assert (await send_notification(anonymous_client, app_store.chain, None)).status_code == 204
