import logging
from datetime import timedelta

from sqlalchemy import select

from maju.billing.models import Subscription
from maju.billing.service import end_unconfirmed_subscription, recheck_subscription
from maju.context import AppContext
from maju.database import get_current_time
from maju.engines.errors import EngineError

RETRY_DELAY = timedelta(minutes=15)
# With the store timeout of 10 s, one run ends before its claims expire.
MAX_RECHECK_COUNT = 60

logger = logging.getLogger(__name__)


async def claim_due_subscriptions(context: AppContext) -> list[Subscription]:
    """Postponing each check hides it from other workers, and is its retry after a failure or a crash."""
    now = get_current_time()
    async with context.database.begin() as session:
        subscriptions = list(
            await session.scalars(
                select(Subscription)
                .where(Subscription.next_check_at <= now)
                .order_by(Subscription.next_check_at)
                .limit(MAX_RECHECK_COUNT)
                .with_for_update(skip_locked=True)
            )
        )
        for subscription in subscriptions:
            subscription.next_check_at = now + RETRY_DELAY
    return subscriptions


async def recheck_due_subscriptions(context: AppContext) -> None:
    """Applies renewals, expiries and refunds."""
    for subscription in await claim_due_subscriptions(context):
        try:
            await recheck_subscription(context, subscription.store, subscription.id)
        except EngineError:
            logger.warning("recheck in %s failed", subscription.store, exc_info=True)
            await end_unconfirmed_subscription(context, subscription.store, subscription.id)
