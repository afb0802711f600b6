"""The process-wide resources that routes, sockets and jobs share."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy.ext.asyncio import async_sessionmaker

from maju.companion.memory_cache import MemoryCache
from maju.database import Database, create_database_engine
from maju.engines.container import Engines
from maju.files.storage import FileStorage
from maju.glossaries.terminology_cache import TerminologyCache
from maju.jobs.queue import JobQueue
from maju.notifications import NotificationListener
from maju.settings import Settings

MAX_CONCURRENT_LARGE_BODY_COUNT = 3


@dataclass(frozen=True, kw_only=True)
class AppContext:
    settings: Settings
    engines: Engines
    database: Database
    storage: FileStorage
    jobs: JobQueue
    notifications: NotificationListener
    terminology_cache: TerminologyCache
    memory_cache: MemoryCache
    large_body_slots: asyncio.Semaphore


@asynccontextmanager
async def open_context(settings: Settings, engines: Engines, jobs: JobQueue) -> AsyncIterator[AppContext]:
    database_engine = create_database_engine(settings)
    database = async_sessionmaker(database_engine, expire_on_commit=False)
    notifications = NotificationListener(settings.database_url)
    listener_task = asyncio.create_task(notifications.listen_forever())
    try:
        yield AppContext(
            settings=settings,
            engines=engines,
            database=database,
            storage=FileStorage(settings, database),
            jobs=jobs,
            notifications=notifications,
            terminology_cache=TerminologyCache(database),
            memory_cache=MemoryCache(),
            large_body_slots=asyncio.Semaphore(MAX_CONCURRENT_LARGE_BODY_COUNT),
        )
    finally:
        listener_task.cancel()
        await asyncio.wait([listener_task])
        await database_engine.dispose()


async def get_context(connection: HTTPConnection) -> AppContext:
    context: AppContext = connection.app.state.context
    return context


Context = Annotated[AppContext, Depends(get_context)]
