from uuid import UUID

from maju.accounts.service import get_account_topic, lock_active_user
from maju.accounts.tasks import purge_account
from maju.context import AppContext
from maju.database import get_current_time
from maju.notifications import notify_topic
from maju.rooms.accounts import withdraw_from_rooms


async def request_deletion(context: AppContext, user_id: UUID) -> None:
    """Stop the account's tokens, sockets and rooms at once, and queue the removal of its data."""
    async with context.database.begin() as session:
        user = await lock_active_user(session, user_id)
        user.deleted_at = get_current_time()
        # The address can be linked again at once, and no longer opens this account.
        user.email = None
        await withdraw_from_rooms(session, user_id)
        await notify_topic(session, get_account_topic(user_id))
    await context.jobs.enqueue(purge_account, user_id)
