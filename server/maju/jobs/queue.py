"""Queues background jobs on Celery."""

import asyncio
import logging
from collections.abc import Callable, Coroutine
from typing import TYPE_CHECKING, Protocol
from uuid import UUID

from celery import Celery

from maju.database import get_driver_url
from maju.logs import get_trace
from maju.settings import Settings

if TYPE_CHECKING:
    from maju.context import AppContext

Job = Callable[["AppContext", UUID], Coroutine[None, None, None]]
PeriodicJob = Callable[["AppContext"], Coroutine[None, None, None]]

logger = logging.getLogger(__name__)


class JobQueue(Protocol):
    async def enqueue(self, job: Job, record_id: UUID) -> None:
        """Call after the record's pending state is committed."""


def create_celery_app(settings: Settings) -> Celery:
    database_url = get_driver_url(settings.database_url).render_as_string(hide_password=False)
    celery_app = Celery("maju", broker=settings.celery_broker_url or f"sqla+{database_url}")
    celery_app.conf.update(
        task_ignore_result=True,
        broker_connection_retry_on_startup=True,
        broker_connection_max_retries=None,
        worker_hijack_root_logger=False,
        worker_enable_remote_control=False,
    )
    if not settings.celery_broker_url:
        celery_app.conf.broker_transport_options = {"pool_pre_ping": True}
    return celery_app


def publish_task(celery_app: Celery, task_name: str, arguments: tuple[object, ...] = ()) -> None:
    """Use a new connection: a kept producer whose retries ran out in an outage fails from then on."""
    with celery_app.connection_for_write() as connection:
        celery_app.send_task(task_name, arguments, connection=connection)


def declare_job_queue(settings: Settings) -> None:
    """The database broker creates its tables on first use, which fails if two processes do so at once."""
    if settings.celery_broker_url:
        return
    celery_app = create_celery_app(settings)
    with celery_app.connection_for_write() as connection:
        connection.SimpleQueue(celery_app.conf.task_default_queue).close()


class CeleryJobQueue:
    def __init__(self, celery_app: Celery) -> None:
        self._celery_app = celery_app

    async def enqueue(self, job: Job, record_id: UUID) -> None:
        trace = get_trace()
        arguments = (record_id, trace.request_id, trace.user_id)
        try:
            await asyncio.to_thread(publish_task, self._celery_app, job.__name__, arguments)
        except Exception:
            # The pending state is in the record's row, so a periodic job queues it again.
            logger.exception("could not enqueue job %s", job.__name__)
