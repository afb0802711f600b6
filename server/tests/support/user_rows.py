"""Fills every table from the schema alone, so that a new table is tested without new code."""

from datetime import date, datetime
from uuid import UUID, uuid4

from sqlalchemy import JSON, func, insert, select

from maju.database import get_current_time
from maju.tables import metadata

# A new table must be listed here, or else be emptied by an account's deletion.
TABLES_WITHOUT_USER_DATA = {
    "rate_windows",  # Hashed keys that expire within a day.
    "refresh_tokens",  # Hashes that lose their user id.
    "scheduler_runs",
}

USER_TABLES = [table for table in metadata.sorted_tables if table.name not in TABLES_WITHOUT_USER_DATA]

LANGUAGE_CODE_LENGTH = 3

VALUE_FACTORIES = {
    UUID: uuid4,
    bool: bool,
    bytes: bytes,
    date: lambda: get_current_time().date(),
    datetime: get_current_time,
    float: float,
    int: int,
    list: list,
    str: lambda: uuid4().hex,
}


def create_value(column):
    if isinstance(column.type, JSON):
        return {}
    if getattr(column.type, "length", None) == LANGUAGE_CODE_LENGTH:
        return "en"
    return VALUE_FACTORIES[column.type.python_type]()


async def insert_user_rows(context, user_id):
    """Insert one row into each of USER_TABLES, with every foreign key leading to user_id."""
    rows = {"users": {"id": user_id}}
    async with context.database.begin() as session:
        for table in USER_TABLES:
            if table.name in rows:
                continue
            values = {
                column.name: create_value(column)
                for column in table.columns
                if not (column.nullable or column.default or column.server_default)
                and column is not table.autoincrement_column
            }
            for key in table.foreign_keys:
                if key.column.table.name in rows:
                    values[key.parent.name] = rows[key.column.table.name][key.column.name]
            result = await session.execute(insert(table).values(values).returning(table))
            rows[table.name] = result.mappings().one()


async def count_rows(context, table, *conditions):
    async with context.database() as session:
        return await session.scalar(select(func.count()).select_from(table).where(*conditions))
