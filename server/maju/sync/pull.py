"""Reads the changes after a device's cursor, one page at a time."""

from typing import Any
from uuid import UUID

from sqlalchemy import literal, select, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from maju.sync.collections import COLLECTIONS, IdColumn
from maju.sync.models import SyncCounter, SyncedRecord, Tombstone
from maju.sync.schemas import ChangePage

PAGE_SIZE = 300

# Field of ChangePage to its model and that model's owner column.
SOURCES: dict[str, tuple[type[SyncedRecord] | type[Tombstone], IdColumn]] = {
    **{collection.name: (collection.model, collection.owner_column) for collection in COLLECTIONS.values()},
    "tombstones": (Tombstone, Tombstone.user_id),
}


async def read_change_page(session: AsyncSession, user_id: UUID, cursor: int) -> ChangePage:
    """A row that changes during these queries gets a version above last_version, so a later pull has it."""
    last_version = await session.scalar(select(SyncCounter.last_version).filter_by(user_id=user_id)) or 0
    changes = await list_changes(session, user_id, cursor, last_version) if cursor < last_version else []
    page_cursor = changes[-1][1] if len(changes) == PAGE_SIZE else last_version

    rows_by_source: dict[str, Any] = {name: [] for name in SOURCES}
    for name in {name for name, _version in changes}:
        model, owner_column = SOURCES[name]
        rows = await session.execute(
            select(model.__table__)
            .where(owner_column == user_id, model.sync_version > cursor, model.sync_version <= page_cursor)
            .order_by(model.sync_version)
        )
        rows_by_source[name] = [dict(row) for row in rows.mappings()]
    return ChangePage(**rows_by_source, cursor=page_cursor, has_more=page_cursor < last_version)


async def list_changes(
    session: AsyncSession, user_id: UUID, cursor: int, last_version: int
) -> list[tuple[str, int]]:
    """Return the source name and version of the first PAGE_SIZE changes after cursor."""
    queries = [
        select(literal(name), model.sync_version)
        .where(owner_column == user_id, model.sync_version > cursor, model.sync_version <= last_version)
        .order_by(model.sync_version)
        .limit(PAGE_SIZE)
        for name, (model, owner_column) in SOURCES.items()
    ]
    rows = await session.execute(union_all(*queries).order_by("sync_version").limit(PAGE_SIZE))
    return [(name, version) for name, version in rows]
