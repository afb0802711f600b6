"""Runs the production entry in a child process, the API under a memory limit."""

import asyncio
import os
import resource
import socket
import sys
from contextlib import asynccontextmanager, suppress
from pathlib import Path

import httpx

from tests.support.waiting import wait_until

SERVER_DIRECTORY = Path(__file__).parents[2]
STARTUP_TIMEOUT_SECONDS = 60
# Linux counts thread stacks towards this too. macOS does not enforce it.
MEMORY_LIMIT_BYTES = 768 * 1024 * 1024


def limit_memory():
    resource.setrlimit(resource.RLIMIT_DATA, (MEMORY_LIMIT_BYTES, MEMORY_LIMIT_BYTES))


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as server:
        return server.getsockname()[1]


@asynccontextmanager
async def run_process(command, settings_values):
    """The process runs in storage_directory, so that it reads no .env file."""
    variables = {name.upper(): str(value) for name, value in settings_values.items()}
    process = await asyncio.create_subprocess_exec(
        *[sys.executable, "-m", "maju.main", command],
        cwd=settings_values["storage_directory"],
        # OpenBLAS would reserve a buffer for each core.
        env=os.environ | variables | {"PYTHONPATH": str(SERVER_DIRECTORY), "OPENBLAS_NUM_THREADS": "1"},
        preexec_fn=limit_memory if command == "api" else None,
    )
    try:
        yield process
    finally:
        with suppress(ProcessLookupError):
            process.kill()
        await process.wait()


@asynccontextmanager
async def run_api_process(settings_values):
    """Yield the process and its host:port once it answers."""
    port = find_free_port()
    async with (
        run_process("api", settings_values | {"api_port": port}) as process,
        httpx.AsyncClient(trust_env=False) as client,
    ):

        async def is_healthy():
            with suppress(httpx.TransportError):
                return (await client.get(f"http://127.0.0.1:{port}/health")).is_success

        await wait_until(is_healthy, STARTUP_TIMEOUT_SECONDS)
        yield process, f"127.0.0.1:{port}"
