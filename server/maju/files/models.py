from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from maju.database import Base, get_current_time


class StoredFile(Base):
    """A photo, song or room file in FileStorage. Its bytes count toward its owner's quota."""

    __tablename__ = "stored_files"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    size_bytes: Mapped[int]
    content_type: Mapped[str]
    # A file with a download name is served as an attachment.
    download_name: Mapped[str | None]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
