from uuid import UUID

from sqlalchemy import delete, exists, select

from maju.accounts.models import EmailChallenge, User
from maju.context import AppContext
from maju.conversations.service import anonymize_speaker
from maju.database import get_current_time
from maju.files.models import StoredFile
from maju.rooms.accounts import list_hosted_file_ids


async def purge_account(context: AppContext, user_id: UUID) -> None:
    """Remove the files and rows of a deleted account. Rows follow the user through ON DELETE CASCADE."""
    deleted_user = select(User).where(User.id == user_id, User.deleted_at.is_not(None))
    async with context.database() as session:
        if await session.scalar(deleted_user) is None:
            return
        hosted_file_ids = await list_hosted_file_ids(session, user_id)
    await context.storage.delete_files(hosted_file_ids)
    await context.storage.delete_owner_files(user_id)

    async with context.database.begin() as session:
        await anonymize_speaker(session, user_id)
        await session.execute(deleted_user.with_for_update())
        # An upload that was under way can have added a file since; the next run removes its bytes first.
        has_files = exists().where(StoredFile.owner_id == user_id)
        await session.execute(delete(User).where(User.id == user_id, ~has_files))


async def requeue_account_purges(context: AppContext) -> None:
    async with context.database() as session:
        user_ids = (await session.scalars(select(User.id).where(User.deleted_at.is_not(None)))).all()
    for user_id in user_ids:
        await context.jobs.enqueue(purge_account, user_id)


async def purge_expired_email_challenges(context: AppContext) -> None:
    async with context.database.begin() as session:
        await session.execute(delete(EmailChallenge).where(EmailChallenge.expires_at <= get_current_time()))
