"""The rules of every store, exercised through Google Play."""

import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import update

from maju.billing.models import Subscription
from maju.billing.tasks import recheck_due_subscriptions
from maju.database import get_current_time
from tests.support.rooms import create_room, open_room_socket

TOKEN = "abc.AO-J1_x"


async def submit_receipt(user, receipt=TOKEN, **fields):
    return (
        await user.client.post(
            "/billing/receipts", json={"store": "googlePlay", "receipt": receipt, **fields}
        )
    ).json()


async def get_plans(*users):
    return [(await user.client.get("/billing/plan")).json()["plan"] for user in users]


async def run_recheck(context, **fields):
    async with context.database.begin() as session:
        await session.execute(update(Subscription).values(next_check_at=get_current_time(), **fields))
    await recheck_due_subscriptions(context)


@pytest.fixture
async def subscriber(user, google_play):
    google_play.set_purchase(TOKEN, user.id)
    await submit_receipt(user)
    return user


async def test_plan_needs_a_token(anonymous_client):
    assert (await anonymous_client.get("/billing/plan")).status_code == 401


async def test_purchase_is_acknowledged(subscriber, google_play):
    assert google_play.purchases[TOKEN]["acknowledgementState"] == "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED"


async def test_access_token_is_reused(subscriber, google_play):
    await submit_receipt(subscriber)
    assert google_play.token_request_count == 1


@pytest.mark.parametrize(
    ("state", "remaining_days", "expected_plan"),
    [
        ("ACTIVE", 30, "plus"),
        ("IN_GRACE_PERIOD", 3, "plus"),
        ("CANCELED", 3, "plus"),
        ("CANCELED", -1, "free"),
        ("PENDING", 30, "free"),
        ("ON_HOLD", 30, "free"),
        ("EXPIRED", -1, "free"),
    ],
)
async def test_plan_follows_the_state(user, google_play, state, remaining_days, expected_plan):
    google_play.set_purchase(TOKEN, user.id, state, remaining_days)
    assert (await submit_receipt(user))["plan"] == expected_plan


@pytest.mark.parametrize("fields", [{"testPurchase": {}}, {"lineItems": [{"productId": "other"}]}])
async def test_purchase_of_something_else_is_refused(user, google_play, fields):
    google_play.set_purchase(TOKEN, user.id, **fields)
    assert (await submit_receipt(user))["code"] == "receipt_invalid"


@pytest.mark.parametrize("receipt", ["unknown", "a/b", "..", "a?b"])
async def test_invalid_token_leaves_the_plan_free(user, receipt):
    assert ((await submit_receipt(user, receipt))["code"], await get_plans(user)) == (
        "receipt_invalid",
        ["free"],
    )


async def test_store_outage_is_not_a_refusal(user, google_play):
    google_play.is_available = False
    assert (await submit_receipt(user))["code"] == "engine_failed"


async def test_receipt_does_not_serve_a_second_account(subscriber, create_user):
    other_user = await create_user()
    assert (await submit_receipt(other_user))["code"] == "receipt_other_account"
    assert await get_plans(subscriber, other_user) == ["plus", "free"]


async def test_restore_moves_the_subscription(subscriber, create_user):
    other_user = await create_user()
    await submit_receipt(other_user, isRestore=True)
    assert await get_plans(subscriber, other_user) == ["free", "plus"]


async def test_purchaser_does_not_take_a_restored_subscription_back_unasked(subscriber, create_user):
    await submit_receipt(await create_user(), isRestore=True)
    assert (await submit_receipt(subscriber))["code"] == "receipt_other_account"


async def test_concurrent_restores_leave_one_subscriber(google_play, create_user):
    users = [await create_user() for _ in range(4)]
    google_play.set_purchase(TOKEN, users[0].id)
    await asyncio.gather(*(submit_receipt(user, isRestore=True) for user in users))
    assert (await get_plans(*users)).count("plus") == 1


async def test_replaced_token_serves_nobody(subscriber, google_play, create_user):
    other_user = await create_user()
    google_play.set_purchase("new", other_user.id, linkedPurchaseToken=TOKEN)
    await submit_receipt(other_user, "new")
    await submit_receipt(subscriber, isRestore=True)
    assert await get_plans(subscriber, other_user) == ["free", "plus"]


async def test_renewal_keeps_plus(context, subscriber):
    await run_recheck(context, expires_at=get_current_time())
    subscription = (await subscriber.client.get("/billing/plan")).json()["subscription"]
    assert subscription["expiresAt"] > (get_current_time() + timedelta(days=29)).isoformat()


async def test_refund_ends_plus(context, subscriber, google_play):
    google_play.set_purchase(TOKEN, subscriber.id, "EXPIRED", remaining_days=0)
    await run_recheck(context)
    assert await get_plans(subscriber) == ["free"]


async def test_purchase_that_the_store_forgot_ends_plus(context, subscriber, google_play):
    google_play.purchases.clear()
    await run_recheck(context)
    assert await get_plans(subscriber) == ["free"]


async def test_recovered_payment_gives_plus_again(context, user, google_play):
    google_play.set_purchase(TOKEN, user.id, "ON_HOLD", remaining_days=-1)
    await submit_receipt(user)
    google_play.set_purchase(TOKEN, user.id)
    await run_recheck(context)
    assert await get_plans(user) == ["plus"]


async def test_subscription_is_not_rechecked_before_it_is_due(context, subscriber, google_play):
    google_play.purchases.clear()
    await recheck_due_subscriptions(context)
    assert await get_plans(subscriber) == ["plus"]


@pytest.mark.parametrize(("hours_since_expiry", "expected_plan"), [(1, "plus"), (25, "free")])
async def test_store_outage_keeps_plus_for_a_day(
    context, subscriber, google_play, hours_since_expiry, expected_plan
):
    google_play.is_available = False
    await run_recheck(context, expires_at=get_current_time() - timedelta(hours=hours_since_expiry))
    assert await get_plans(subscriber) == [expected_plan]


async def test_purchase_raises_the_capacity_of_an_open_room_at_once(user, google_play, server_address):
    google_play.set_purchase(TOKEN, user.id)
    async with open_room_socket(server_address, user, await create_room(user)) as client:
        await client.receive_message("ready")
        await submit_receipt(user)
        while client.room["hostPlan"] == "free":
            await client.receive_message("participants")
        assert client.room["capacity"] == 20
