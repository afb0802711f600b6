"""Applies a device's changes. The last change to arrive wins per field, and a deletion wins over all."""

from collections.abc import Iterable
from typing import Any
from uuid import UUID

from pydantic import ValidationError
from pydantic.alias_generators import to_snake
from sqlalchemy import ARRAY, ColumnElement, Uuid, any_, func, literal, select
from sqlalchemy.ext.asyncio import AsyncSession

from maju.sync.collections import COLLECTIONS, Collection, IdColumn
from maju.sync.models import PushReceipt, Tombstone
from maju.sync.records import delete_records, insert_rows, lock_records, save_records
from maju.sync.schemas import ChangeBatch, Refusal

FieldsById = dict[UUID, dict[str, Any]]
RefusalCodes = dict[UUID, str]


async def apply_batch(session: AsyncSession, user_id: UUID, batch: ChangeBatch) -> list[Refusal]:
    await lock_records(session, user_id)
    receipt = await session.get(PushReceipt, (user_id, batch.id))
    if receipt is None:
        refusal_codes = await apply_changes(session, user_id, batch)
        stored_codes = {str(record_id): code for record_id, code in refusal_codes.items()}
        receipt = PushReceipt(user_id=user_id, batch_id=batch.id, refusal_codes=stored_codes)
        session.add(receipt)
    return [
        Refusal(record_id=UUID(record_id), code=code) for record_id, code in receipt.refusal_codes.items()
    ]


async def apply_changes(session: AsyncSession, user_id: UUID, batch: ChangeBatch) -> RefusalCodes:
    collection = COLLECTIONS[batch.collection]
    fields_by_id = {record.id: record.model_extra or {} for record in batch.records}
    if batch.operation == "delete":
        await delete_records(session, collection, user_id, list(fields_by_id))
        return {}

    if batch.parent_id and await find_deleted_ids(session, user_id, [batch.parent_id]):
        return {}
    for record_id in await find_deleted_ids(session, user_id, fields_by_id):
        del fields_by_id[record_id]
    if batch.operation == "update":
        return await update_records(session, collection, user_id, fields_by_id)
    return await create_records(session, collection, user_id, batch.parent_id, fields_by_id)


def match_any_id(id_column: IdColumn, ids: Iterable[UUID]) -> ColumnElement[bool]:
    """Like in_(), but with one array parameter: the driver is slow to parse a thousand placeholders."""
    return id_column == any_(literal(list(ids), ARRAY(Uuid)))


async def find_deleted_ids(session: AsyncSession, user_id: UUID, ids: Iterable[UUID]) -> set[UUID]:
    query = select(Tombstone.record_id).where(
        Tombstone.user_id == user_id, match_any_id(Tombstone.record_id, ids)
    )
    return set(await session.scalars(query))


async def find_owner_ids(
    session: AsyncSession, collection: Collection, ids: Iterable[UUID]
) -> dict[UUID, UUID | None]:
    model = collection.model
    rows = await session.execute(select(model.id, collection.owner_column).where(match_any_id(model.id, ids)))
    return dict(rows.all())


async def create_records(
    session: AsyncSession,
    collection: Collection,
    user_id: UUID,
    parent_id: UUID | None,
    fields_by_id: FieldsById,
) -> RefusalCodes:
    parent = collection.parent
    common_values = {collection.owner_column.key: user_id}
    if parent and parent_id:
        if await find_owner_ids(session, parent.collection, [parent_id]) != {parent_id: user_id}:
            return dict.fromkeys(fields_by_id, "not_found")
        common_values[parent.id_column.key] = parent_id

    owner_ids = await find_owner_ids(session, collection, fields_by_id)
    refusal_codes = {record_id: "not_found" for record_id in owner_ids if owner_ids[record_id] != user_id}
    rows = []
    for record_id, fields in fields_by_id.items():
        if record_id in owner_ids:
            continue
        try:
            valid_fields = collection.fields_schema.model_validate(fields)
        except ValidationError:
            refusal_codes[record_id] = "invalid_input"
        else:
            rows.append({"id": record_id, **common_values, **valid_fields.model_dump(by_alias=False)})

    if parent:
        child_count = await session.scalar(select(func.count()).where(parent.id_column == parent_id)) or 0
        free_count = max(0, parent.max_child_count - child_count)
        refusal_codes |= {row["id"]: parent.limit_code for row in rows[free_count:]}
        rows = rows[:free_count]
    await insert_rows(session, collection, user_id, rows)
    return refusal_codes


async def update_records(
    session: AsyncSession, collection: Collection, user_id: UUID, fields_by_id: FieldsById
) -> RefusalCodes:
    model, schema = collection.model, collection.fields_schema
    records = await session.scalars(
        select(model).where(collection.owner_column == user_id, model.id.in_(fields_by_id))
    )
    refusal_codes = dict.fromkeys(fields_by_id, "not_found")
    updated_records = []
    for record in records:
        changes = {to_snake(name): value for name, value in fields_by_id[record.id].items()}
        current_values = {name: getattr(record, name) for name in schema.model_fields}
        refusal_codes[record.id] = "invalid_input"
        if not changes.keys() <= collection.editable_fields:
            continue
        try:
            valid_fields = schema.model_validate(current_values | changes)
        except ValidationError:
            continue
        new_values = {name: getattr(valid_fields, name) for name in changes}
        for name, value in {**new_values, **collection.edit_values}.items():
            setattr(record, name, value)
        updated_records.append(record)
        del refusal_codes[record.id]
    await save_records(session, user_id, updated_records)
    return refusal_codes
