from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from maju.database import Base


class SchedulerRun(Base):
    """One row: the last time that a worker ran a scheduled job."""

    __tablename__ = "scheduler_runs"

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    ran_at: Mapped[datetime]
