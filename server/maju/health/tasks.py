from sqlalchemy import func
from sqlalchemy.dialects.postgresql import insert

from maju.context import AppContext
from maju.health.models import SchedulerRun


async def record_scheduler_run(context: AppContext) -> None:
    async with context.database.begin() as session:
        await session.execute(
            insert(SchedulerRun)
            .values(id=1, ran_at=func.now())
            .on_conflict_do_update(index_elements=[SchedulerRun.id], set_={"ran_at": func.now()})
        )
