"""Assembles and serves the API."""

import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import uvicorn
from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from uvicorn.middleware.proxy_headers import ProxyHeadersMiddleware

from maju.context import open_context
from maju.engines.container import Engines
from maju.error_handlers import ErrorFormatMiddleware, add_error_handlers
from maju.jobs.queue import CeleryJobQueue, JobQueue, create_celery_app
from maju.limits.dependencies import KILOBYTE
from maju.logs import RequestLogMiddleware, configure_logging
from maju.routers import ROUTERS
from maju.schemas import ErrorResponse
from maju.settings import Settings

MAX_SOCKET_FRAME_SIZE = 512 * KILOBYTE
# Longer than a pause between turns, so that a turn does not wait for a new connection.
KEEP_ALIVE_TIMEOUT_SECONDS = 75
SHUTDOWN_TIMEOUT_SECONDS = 15


def create_app(settings: Settings, engines: Engines, jobs: JobQueue | None = None) -> FastAPI:
    @asynccontextmanager
    async def run_lifespan(app: FastAPI) -> AsyncIterator[None]:
        job_queue = jobs or CeleryJobQueue(create_celery_app(settings))
        async with open_context(settings, engines, job_queue) as app.state.context:
            yield

    app = FastAPI(
        title="Maju",
        lifespan=run_lifespan,
        openapi_url=None,
        generate_unique_id_function=lambda route: route.name,
        separate_input_output_schemas=False,
        responses={"default": {"model": ErrorResponse, "description": "Error"}},
    )
    for router in ROUTERS:
        app.include_router(router)
    add_error_handlers(app)
    # The last middleware added is the first to see a request.
    app.add_middleware(ErrorFormatMiddleware)
    app.add_middleware(
        CORSMiddleware,
        allow_origins=settings.cors_origins,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Retry-After", "X-Request-Id"],
        max_age=7200,
    )
    app.add_middleware(RequestLogMiddleware)
    app.add_middleware(ProxyHeadersMiddleware, trusted_hosts=settings.trusted_proxies)
    return app


def create_server(app: FastAPI, settings: Settings) -> uvicorn.Server:
    config = uvicorn.Config(
        app,
        host=settings.api_host,
        port=settings.api_port,
        log_config=None,
        access_log=False,
        server_header=False,
        # create_app applies TRUSTED_PROXIES; Uvicorn's own default would trust loopback.
        proxy_headers=False,
        ws_max_size=MAX_SOCKET_FRAME_SIZE,
        # Compression costs each socket memory and time, and gains little on PCM.
        ws_per_message_deflate=False,
        timeout_keep_alive=KEEP_ALIVE_TIMEOUT_SECONDS,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
    )
    return uvicorn.Server(config)


def freeze_startup_objects() -> None:
    """A full garbage collection would otherwise scan the imported modules, and stall every request."""
    gc.collect()
    gc.freeze()


def run_api(app: FastAPI, settings: Settings) -> None:
    configure_logging(settings.log_level)
    freeze_startup_objects()
    create_server(app, settings).run()
