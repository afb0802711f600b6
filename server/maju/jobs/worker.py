"""Runs the registered jobs on a Celery worker. Its threads share one event loop and one AppContext."""

import logging
import threading
from collections.abc import Coroutine
from uuid import UUID

from anyio.from_thread import BlockingPortal, start_blocking_portal
from celery import Celery
from celery.beat import ScheduleEntry, Scheduler, Service

from maju.context import AppContext, open_context
from maju.engines.container import Engines
from maju.jobs.queue import CeleryJobQueue, Job, PeriodicJob, create_celery_app, publish_task
from maju.jobs.registry import JOBS, PERIODIC_JOBS
from maju.logs import RequestTrace, configure_logging, log_trace
from maju.settings import Settings

JOB_SLOT_TIMEOUT_SECONDS = 2

logger = logging.getLogger(__name__)


class ReconnectingScheduler(Scheduler):
    """Publishes through publish_task, because Scheduler's own producer does not survive an outage."""

    def apply_entry(self, entry: ScheduleEntry, producer: object = None) -> None:
        try:
            publish_task(self.app, str(entry.task))
        except Exception:
            logger.exception("could not enqueue periodic job %s", entry.task)


async def run_traced_job(name: str, trace: RequestTrace, coroutine: Coroutine[None, None, None]) -> None:
    with log_trace("job", trace) as fields:
        fields["job"] = name
        try:
            await coroutine
        except Exception:
            # Celery would log the exception's message, which can quote user text.
            logger.exception("job %s failed", name)


def register_job(celery_app: Celery, portal: BlockingPortal, context: AppContext, job: Job) -> None:
    """Each job has its own slots, so that a hanging engine cannot occupy every thread."""
    slots = threading.Semaphore(context.settings.worker_concurrency)

    @celery_app.task(name=job.__name__, shared=False)
    def run_job(record_id: UUID, request_id: str, user_id: UUID | None) -> None:
        if not slots.acquire(timeout=JOB_SLOT_TIMEOUT_SECONDS):
            # The record stays pending, so a periodic job queues it again.
            return
        try:
            portal.call(
                run_traced_job, job.__name__, RequestTrace(request_id, user_id), job(context, record_id)
            )
        finally:
            slots.release()


def register_periodic_job(
    celery_app: Celery, portal: BlockingPortal, context: AppContext, job: PeriodicJob
) -> None:
    @celery_app.task(name=job.__name__, shared=False)
    def run_periodic_job() -> None:
        portal.call(run_traced_job, job.__name__, RequestTrace(), job(context))


def run_worker(settings: Settings, engines: Engines) -> None:
    """Run jobs and their scheduler until the process is terminated. Jobs are idempotent, so several
    workers may each run a scheduler."""
    configure_logging(settings.log_level)
    celery_app = create_celery_app(settings)
    celery_app.conf.beat_schedule = {
        job.__name__: {"task": job.__name__, "schedule": interval} for job, interval in PERIODIC_JOBS.items()
    }
    context_manager = open_context(settings, engines, CeleryJobQueue(celery_app))
    with start_blocking_portal() as portal, portal.wrap_async_context_manager(context_manager) as context:
        for job in JOBS:
            register_job(celery_app, portal, context, job)
        for periodic_job in PERIODIC_JOBS:
            register_periodic_job(celery_app, portal, context, periodic_job)
        scheduler = Service(celery_app, scheduler_cls=ReconnectingScheduler)
        threading.Thread(target=scheduler.start, name="scheduler", daemon=True).start()
        thread_count = len(JOBS) * settings.worker_concurrency + len(PERIODIC_JOBS)
        celery_app.worker_main(["--quiet", "worker", "--pool=threads", f"--concurrency={thread_count}"])
