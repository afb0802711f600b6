"""Stores photos, songs and room files in STORAGE_DIRECTORY and signs their URLs."""

from collections.abc import AsyncIterable, AsyncIterator, Collection
from datetime import UTC, datetime
from pathlib import Path
from uuid import UUID, uuid4

import aiofiles
import aiofiles.os
from sqlalchemy import delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from maju.accounts.models import User
from maju.database import Database, get_current_time
from maju.errors import ApiError, NotFoundError
from maju.files.models import StoredFile
from maju.settings import Settings
from maju.signing import read_token_subject, sign_token

URL_PERIOD_SECONDS = 15 * 60


async def iterate_chunks(content: bytes | AsyncIterable[bytes]) -> AsyncIterator[bytes]:
    if isinstance(content, bytes):
        yield content
    else:
        async for chunk in content:
            yield chunk


class FileStorage:
    def __init__(self, settings: Settings, database: Database) -> None:
        self._settings = settings
        self._database = database

    def get_path(self, file_id: UUID) -> Path:
        return self._settings.storage_directory / "files" / file_id.hex[:2] / file_id.hex

    async def save_file(
        self,
        owner_id: UUID,
        content: bytes | AsyncIterable[bytes],
        content_type: str,
        download_name: str | None = None,
    ) -> StoredFile:
        """Stream content to disk. A failed or over-quota upload leaves nothing behind."""
        stored_file = StoredFile(
            id=uuid4(),
            owner_id=owner_id,
            size_bytes=0,
            content_type=content_type,
            download_name=download_name,
        )
        path = self.get_path(stored_file.id)
        await aiofiles.os.makedirs(path.parent, exist_ok=True)
        try:
            async with aiofiles.open(path, "wb") as output:
                async for chunk in iterate_chunks(content):
                    stored_file.size_bytes += await output.write(chunk)
            async with self._database.begin() as session:
                await self._check_quota(session, stored_file)
                session.add(stored_file)
        except BaseException:
            path.unlink(missing_ok=True)
            raise
        return stored_file

    async def read_file(self, file_id: UUID) -> bytes:
        async with aiofiles.open(self.get_path(file_id), "rb") as source:
            return await source.read()

    async def delete_files(self, file_ids: Collection[UUID]) -> None:
        """Bytes go before rows, so that a crash between the two leaves no untracked file."""
        for file_id in file_ids:
            await aiofiles.os.wrap(self.get_path(file_id).unlink)(missing_ok=True)
        async with self._database.begin() as session:
            await session.execute(delete(StoredFile).where(StoredFile.id.in_(file_ids)))

    async def delete_owner_files(self, owner_id: UUID) -> None:
        async with self._database() as session:
            file_ids = await session.scalars(select(StoredFile.id).where(StoredFile.owner_id == owner_id))
        await self.delete_files(file_ids.all())

    def create_signed_url(self, file_id: UUID) -> str:
        """Return a path on this API, valid for one to two periods and constant within one, for caches."""
        period_index = get_current_time().timestamp() // URL_PERIOD_SECONDS
        expires_at = datetime.fromtimestamp((period_index + 2) * URL_PERIOD_SECONDS, UTC)
        return f"/files/content?signature={sign_token(self._settings, 'file', file_id, expires_at)}"

    async def get_signed_file(self, signature: str) -> StoredFile:
        file_id = read_token_subject(self._settings, "file", signature)
        async with self._database() as session:
            stored_file = await session.scalar(
                select(StoredFile).join(User).where(StoredFile.id == file_id, User.deleted_at.is_(None))
            )
        if stored_file is None:
            raise NotFoundError("file")
        return stored_file

    async def _check_quota(self, session: AsyncSession, stored_file: StoredFile) -> None:
        # The owner's row lock serializes concurrent uploads.
        await session.get_one(User, stored_file.owner_id, with_for_update={"key_share": True})
        used_bytes = await session.scalar(
            select(func.sum(StoredFile.size_bytes)).where(StoredFile.owner_id == stored_file.owner_id)
        )
        quota_bytes = self._settings.storage_quota_bytes
        if (used_bytes or 0) + stored_file.size_bytes > quota_bytes:
            raise ApiError(413, "storage_quota_exceeded", f"stored files would exceed {quota_bytes} bytes")
