from sqlalchemy import delete, func

from maju.context import AppContext
from maju.limits.models import RateWindow


async def purge_expired_rate_windows(context: AppContext) -> None:
    async with context.database.begin() as session:
        await session.execute(delete(RateWindow).where(RateWindow.expires_at < func.now()))
