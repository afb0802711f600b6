from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from maju.sync.collections import COLLECTIONS
from maju.sync.models import PushReceipt, SyncCounter, Tombstone
from maju.sync.records import allocate_versions, lock_records


async def merge_records(session: AsyncSession, *, source_user_id: UUID, target_user_id: UUID) -> None:
    """Give every synced record of the source user to the target user, under the same id.

    Tombstones and receipts move too, so the source's device can push its outbox as the target.
    """
    for user_id in sorted([source_user_id, target_user_id]):
        await lock_records(session, user_id)
    source_counter = select(SyncCounter.last_version).filter_by(user_id=source_user_id)
    versions = await allocate_versions(session, target_user_id, await session.scalar(source_counter) or 0)
    version_offset = versions.start - 1

    for collection in COLLECTIONS.values():
        model = collection.model
        await session.execute(
            update(model)
            .where(collection.owner_column == source_user_id)
            .values({collection.owner_column: target_user_id})
            .values(sync_version=model.sync_version + version_offset)
        )

    # Both users can have used the same record id or batch id, which is part of the primary key.
    target_record_ids = select(Tombstone.record_id).filter_by(user_id=target_user_id).correlate(None)
    await session.execute(
        delete(Tombstone).filter_by(user_id=source_user_id).where(Tombstone.record_id.in_(target_record_ids))
    )
    await session.execute(
        update(Tombstone)
        .filter_by(user_id=source_user_id)
        .values(user_id=target_user_id, sync_version=Tombstone.sync_version + version_offset)
    )
    target_batch_ids = select(PushReceipt.batch_id).filter_by(user_id=target_user_id).correlate(None)
    await session.execute(
        update(PushReceipt)
        .filter_by(user_id=source_user_id)
        .where(PushReceipt.batch_id.not_in(target_batch_ids))
        .values(user_id=target_user_id)
    )
