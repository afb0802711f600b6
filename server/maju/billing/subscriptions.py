"""Changes to subscription rows and to the plans that follow from them. The caller commits.

Lock order: subscriptions, then users, then rooms.
"""

from collections.abc import Iterable
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from maju.accounts.models import Plan, User
from maju.billing.models import Subscription
from maju.engines.receipt_verifier import Store, SubscriptionStatus
from maju.rooms.service import apply_plan_change

RECHECK_INTERVAL = timedelta(hours=6)
# Both stores retry a failed payment for up to 60 days.
RECOVERY_PERIOD = timedelta(days=60)


async def lock_subscription(session: AsyncSession, store: Store, subscription_id: str) -> Subscription:
    """Create the row if it is missing, so that concurrent first submissions also take turns."""
    await session.execute(
        insert(Subscription).values(store=store, id=subscription_id).on_conflict_do_nothing()
    )
    return await session.get_one(Subscription, (store, subscription_id), with_for_update=True)


async def apply_status(
    session: AsyncSession, subscription: Subscription, status: SubscriptionStatus, checked_at: datetime
) -> list[UUID | None]:
    """Return the owners whose plan may have changed."""
    if subscription.checked_at is None or subscription.checked_at <= checked_at:
        subscription.checked_at = checked_at
        subscription.expires_at = status.expires_at
        subscription.is_active = status.is_active and not subscription.is_replaced
        subscription.next_check_at = get_next_check_time(subscription, status.expires_at, checked_at)
    if status.replaced_subscription_id is None:
        return [subscription.user_id]
    replaced = await lock_subscription(session, subscription.store, status.replaced_subscription_id)
    replaced.is_replaced, replaced.is_active, replaced.next_check_at = True, False, None
    return [subscription.user_id, replaced.user_id]


def get_next_check_time(subscription: Subscription, expires_at: datetime, now: datetime) -> datetime | None:
    if subscription.is_active:
        return min(expires_at, now + RECHECK_INTERVAL)
    can_recover = not subscription.is_replaced and now < expires_at + RECOVERY_PERIOD
    return now + RECHECK_INTERVAL if can_recover else None


async def find_active_subscription(session: AsyncSession, user_id: UUID) -> Subscription | None:
    subscriptions = await session.scalars(
        select(Subscription)
        .where(Subscription.user_id == user_id, Subscription.is_active)
        .order_by(Subscription.expires_at.desc())
    )
    return subscriptions.first()


async def update_plans(session: AsyncSession, user_ids: Iterable[UUID | None]) -> None:
    users = await session.scalars(
        select(User)
        .where(User.id.in_(set(user_ids) - {None}))
        .order_by(User.id)
        .with_for_update(key_share=True)
    )
    for user in users.all():
        plan: Plan = "plus" if await find_active_subscription(session, user.id) else "free"
        if user.plan != plan:
            user.plan = plan
            await apply_plan_change(session, user.id)
