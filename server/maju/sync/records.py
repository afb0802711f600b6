"""Writes synced records so that devices receive them. The caller commits.

Each function takes the user's lock, which lasts until the commit. Versions therefore become visible in
ascending order, and a pull cursor cannot pass a change that commits late.
"""

from collections.abc import Iterable, Sequence
from typing import Any
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import Select, Text, Uuid, column, delete, func, literal, null, select, update
from sqlalchemy.dialects.postgresql import JSONB, insert
from sqlalchemy.ext.asyncio import AsyncSession

from maju.sync.collections import COLLECTIONS, Collection
from maju.sync.models import SyncCounter, SyncedRecord, Tombstone


async def allocate_versions(session: AsyncSession, user_id: UUID, count: int) -> range:
    statement = (
        insert(SyncCounter)
        .values(user_id=user_id, last_version=count)
        .on_conflict_do_update(
            index_elements=[SyncCounter.user_id], set_={"last_version": SyncCounter.last_version + count}
        )
        .returning(SyncCounter.last_version)
    )
    # A flush would lock changed rows before the counter, the reverse of every other writer's order.
    with session.no_autoflush:
        last_version = (await session.execute(statement)).scalar_one()
    return range(last_version - count + 1, last_version + 1)


async def lock_records(session: AsyncSession, user_id: UUID) -> None:
    """Call before reading records that the transaction will change."""
    await allocate_versions(session, user_id, 0)


async def save_records(session: AsyncSession, user_id: UUID, records: Sequence[SyncedRecord]) -> None:
    """Insert or update records, which all belong to user_id."""
    for record, version in zip(records, await allocate_versions(session, user_id, len(records)), strict=True):
        record.sync_version = version
    session.add_all(records)
    await session.flush()
    for collection in COLLECTIONS.values():
        if parent := collection.parent:
            children = [record for record in records if isinstance(record, collection.model)]
            parent_ids = {getattr(child, parent.id_column.key) for child in children}
            await increment_revisions(session, collection, parent_ids)


async def insert_rows(
    session: AsyncSession, collection: Collection, user_id: UUID, rows: Sequence[dict[str, Any]]
) -> None:
    """Insert rows, which all have the same column names as keys.

    They travel as one JSON parameter, which for an import is several times faster than save_records.
    """
    if not rows:
        return
    versions = await allocate_versions(session, user_id, len(rows))
    versioned_rows = [row | {"sync_version": version} for row, version in zip(rows, versions, strict=True)]
    table_columns = collection.model.__table__.columns
    columns = [column(name, table_columns[name].type) for name in versioned_rows[0]]
    rows_json = literal(to_json(versioned_rows).decode(), Text).cast(JSONB)
    row_set = func.jsonb_to_recordset(rows_json).table_valued(*columns).render_derived(with_types=True)
    await session.execute(insert(collection.model).from_select(list(versioned_rows[0]), select(row_set)))
    if parent := collection.parent:
        await increment_revisions(session, collection, {row[parent.id_column.key] for row in rows})


async def delete_records(
    session: AsyncSession, collection: Collection, user_id: UUID, record_ids: Sequence[UUID]
) -> None:
    """Replace the records with tombstones. An id that user_id does not own is ignored."""
    versions = await allocate_versions(session, user_id, len(record_ids))
    model = collection.model
    no_id = null().cast(Uuid)
    parent_column = collection.parent.id_column if collection.parent else no_id
    source_column = collection.source_column or no_id
    deleted_rows = await session.execute(
        delete(model)
        .where(collection.owner_column == user_id, model.id.in_(record_ids))
        .returning(
            model.id.label("record_id"),
            parent_column.label("parent_id"),
            source_column.label("source_id"),
        )
    )
    tombstones = [
        {**row, "user_id": user_id, "collection": collection.name, "sync_version": version}
        for row, version in zip(deleted_rows.mappings(), versions, strict=False)
    ]
    if tombstones:
        await session.execute(insert(Tombstone).on_conflict_do_nothing(), tombstones)
        await increment_revisions(session, collection, {tombstone["parent_id"] for tombstone in tombstones})


async def increment_revisions(
    session: AsyncSession, collection: Collection, parent_ids: Iterable[UUID]
) -> None:
    parent = collection.parent
    if parent and parent.revision_column and (ids := list(parent_ids)):
        model = parent.collection.model
        await session.execute(
            update(model)
            .where(model.id.in_(ids))
            .values({parent.revision_column: parent.revision_column + 1})
        )


def select_deleted_source_ids(collection: Collection, user_id: UUID) -> Select[UUID | None]:
    """Select the source_column values of the user's deleted records, without nulls."""
    return select(Tombstone.source_id).where(
        Tombstone.user_id == user_id,
        Tombstone.collection == collection.name,
        Tombstone.source_id.is_not(None),
    )
