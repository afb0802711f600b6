from datetime import datetime

from fastapi import APIRouter
from sqlalchemy import select

from maju.context import Context
from maju.health.models import SchedulerRun
from maju.schemas import ApiModel

router = APIRouter(tags=["health"])


class Readiness(ApiModel):
    scheduler_last_run_at: datetime | None


@router.get("/health", status_code=204)
async def get_health() -> None:
    """The process is running."""


@router.get("/ready")
async def get_readiness(context: Context) -> Readiness:
    """503 while the database is unreachable."""
    async with context.database() as session:
        return Readiness(scheduler_last_run_at=await session.scalar(select(SchedulerRun.ran_at)))
