"""Moves a guest's data into a linked account."""

from uuid import UUID

from sqlalchemy import Column, Update, exists, select, tuple_, update
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from maju.accounts.models import EmailChallenge, RefreshToken, User
from maju.accounts.service import hash_refresh_token, lock_active_user
from maju.context import AppContext
from maju.errors import ApiError, NotFoundError
from maju.rooms.accounts import transfer_rooms
from maju.rooms.service import apply_plan_change
from maju.sync.merge import merge_records
from maju.tables import metadata

# Moving the guest's secrets would give their holder access to the account.
UNMERGED_TABLE_NAMES = {RefreshToken.__tablename__, EmailChallenge.__tablename__}


def list_user_columns() -> list[Column[UUID]]:
    """Return every column that refers to a user, so that a new table is merged without new code."""
    return [
        foreign_key.parent
        for table in metadata.sorted_tables
        for foreign_key in table.foreign_keys
        if foreign_key.target_fullname == "users.id" and table.name not in UNMERGED_TABLE_NAMES
    ]


async def find_columns_with_user(session: AsyncSession, user_id: UUID) -> list[Column[UUID]]:
    """One query for all columns spares each empty one a savepoint and an update."""
    columns = list_user_columns()
    result = await session.execute(select(*(exists().where(column == user_id) for column in columns)))
    return [column for column, has_rows in zip(columns, result.one(), strict=True) if has_rows]


async def try_update(session: AsyncSession, statement: Update) -> bool:
    """Return False, with nothing changed, if statement violates a constraint."""
    try:
        async with session.begin_nested():
            await session.execute(statement)
    except IntegrityError:
        return False
    return True


async def reassign_rows(
    session: AsyncSession, column: Column[UUID], guest_id: UUID, account_id: UUID
) -> None:
    """A row that conflicts with one of the account's stays with the guest."""
    statement = update(column.table).where(column == guest_id).values({column: account_id})
    if await try_update(session, statement):
        return
    key_columns = list(column.table.primary_key)
    for key in (await session.execute(select(*key_columns).where(column == guest_id))).all():
        await try_update(session, statement.where(tuple_(*key_columns) == tuple(key)))


async def merge_guest(context: AppContext, account_id: UUID, guest_refresh_token: str) -> None:
    """Can be repeated. The emptied guest remains until its device has switched accounts and deletes it."""
    async with context.database.begin() as session:
        account = await lock_active_user(session, account_id)
        if account.is_guest:
            raise ApiError(409, "not_linked", "a guest can be merged only into a linked account")
        guest = await session.scalar(
            select(User)
            .join(RefreshToken)
            .where(RefreshToken.token_hash == hash_refresh_token(guest_refresh_token))
            .where(User.is_guest, User.deleted_at.is_(None))
            .with_for_update(of=User, key_share=True)
        )
        if guest is None:
            raise NotFoundError("guest")

        # These two keep room roles and sync versions consistent, which a plain reassignment cannot.
        await transfer_rooms(session, source_user_id=guest.id, target_user_id=account.id)
        await merge_records(session, source_user_id=guest.id, target_user_id=account.id)
        for column in await find_columns_with_user(session, guest.id):
            await reassign_rows(session, column, guest.id, account.id)
        if guest.plan == "plus":
            account.plan, guest.plan = "plus", "free"
            await apply_plan_change(session, account.id)
