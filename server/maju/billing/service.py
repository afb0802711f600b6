from datetime import timedelta
from uuid import UUID

from maju.accounts.models import User
from maju.billing.models import Subscription
from maju.billing.schemas import ActiveSubscription, PlanResponse, ReceiptSubmission
from maju.billing.subscriptions import apply_status, find_active_subscription, lock_subscription, update_plans
from maju.context import AppContext
from maju.database import get_current_time
from maju.engines.errors import EngineError
from maju.engines.receipt_verifier import InvalidReceiptError, ReceiptVerifier, Store
from maju.errors import ApiError

# How long an expired subscription keeps its plan while the store cannot confirm a renewal.
STORE_OUTAGE_TOLERANCE = timedelta(days=1)


def get_verifier(context: AppContext, store: Store) -> ReceiptVerifier:
    verifier = context.engines.receipt_verifier
    if verifier is None or store not in verifier.stores:
        raise EngineError(f"store {store} is not configured", 503, "billing_unavailable")
    return verifier


async def describe_plan(context: AppContext, user_id: UUID) -> PlanResponse:
    async with context.database() as session:
        user = await session.get_one(User, user_id)
        subscription = await find_active_subscription(session, user_id)
    verifier = context.engines.receipt_verifier
    return PlanResponse(
        plan=user.plan,
        subscription=ActiveSubscription.model_validate(subscription) if subscription else None,
        product_id=context.settings.store_product_id,
        stores=verifier.stores if verifier else [],
    )


async def submit_receipt(context: AppContext, user_id: UUID, submission: ReceiptSubmission) -> None:
    """Only a restore takes a subscription that another account bought or holds."""
    checked_at = get_current_time()
    status = await get_verifier(context, submission.store).verify_receipt(
        submission.store, submission.receipt
    )
    async with context.database.begin() as session:
        subscription = await lock_subscription(session, submission.store, status.subscription_id)
        previous_owner_id = subscription.user_id
        is_purchaser = (status.purchaser_id or "").lower() == str(user_id)
        # A purchaser who subscribes again after an expiry takes the subscription back.
        is_own = previous_owner_id == user_id or (is_purchaser and not subscription.is_active)
        if not is_own and not submission.is_restore:
            raise ApiError(409, "receipt_other_account", "the subscription belongs to another account")
        subscription.user_id = user_id
        owner_ids = await apply_status(session, subscription, status, checked_at)
        await update_plans(session, [previous_owner_id, *owner_ids])


async def recheck_subscription(context: AppContext, store: Store, subscription_id: str) -> None:
    """Raise EngineError if the store cannot answer."""
    checked_at = get_current_time()
    try:
        status = await get_verifier(context, store).fetch_status(store, subscription_id)
    except InvalidReceiptError:
        status = None
    async with context.database.begin() as session:
        subscription = await session.get(Subscription, (store, subscription_id), with_for_update=True)
        if subscription is None:
            return
        if status is None:
            subscription.is_active, subscription.next_check_at = False, None
            await update_plans(session, [subscription.user_id])
        else:
            await update_plans(session, await apply_status(session, subscription, status, checked_at))


async def end_unconfirmed_subscription(context: AppContext, store: Store, subscription_id: str) -> None:
    async with context.database.begin() as session:
        subscription = await session.get(Subscription, (store, subscription_id), with_for_update=True)
        if (
            subscription
            and subscription.expires_at
            and subscription.expires_at + STORE_OUTAGE_TOLERANCE < get_current_time()
        ):
            subscription.is_active = False
            await update_plans(session, [subscription.user_id])


async def handle_app_store_notification(context: AppContext, signed_payload: str) -> None:
    """A notification only prompts a recheck, so duplicates and reordering are harmless."""
    subscription_id = get_verifier(context, "appStore").verify_app_store_notification(signed_payload)
    if subscription_id is not None:
        await recheck_subscription(context, "appStore", subscription_id)
