from sqlalchemy import text

from maju.context import AppContext


async def purge_consumed_messages(context: AppContext) -> None:
    """Celery's database broker marks a consumed message invisible and never deletes it."""
    if context.settings.celery_broker_url:
        return
    async with context.database.begin() as session:
        await session.execute(text("DELETE FROM kombu_message WHERE NOT visible"))
