from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from maju.database import get_current_time
from maju.languages import LanguageCode
from maju.sync.models import SyncedRecord


class Glossary(SyncedRecord):
    __tablename__ = "glossaries"
    __table_args__ = (Index(None, "owner_id", "sync_version"),)

    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    name: Mapped[str]
    active: Mapped[bool] = mapped_column(default=True)
    # Increases in the transaction of every change to the glossary's terms, for caches to validate against.
    terms_revision: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)


class Term(SyncedRecord):
    __tablename__ = "terms"
    __table_args__ = (Index(None, "owner_id", "sync_version"),)

    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    glossary_id: Mapped[UUID] = mapped_column(ForeignKey("glossaries.id", ondelete="CASCADE"), index=True)
    source_lang: Mapped[LanguageCode]
    source_text: Mapped[str]
    target_lang: Mapped[LanguageCode]
    target_text: Mapped[str]
    note: Mapped[str | None]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
