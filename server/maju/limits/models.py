from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from maju.database import Base


class RateWindow(Base):
    """Counts one subject's uses of one rate limit until expires_at."""

    __tablename__ = "rate_windows"
    # Counters skip the write-ahead log: a database crash only resets them.
    __table_args__ = ({"prefixes": ["UNLOGGED"]},)

    key: Mapped[str] = mapped_column(primary_key=True)
    use_count: Mapped[int]
    expires_at: Mapped[datetime]
