"""The app fixture, with its fakes, creates users and state in the database that the processes share."""

from contextlib import AsyncExitStack
from dataclasses import replace

import pytest
from httpx import AsyncClient

from tests.support.stub_engine import serve_stub_engine

REQUEST_TIMEOUT_SECONDS = 60


@pytest.fixture
async def stub_engine(settings):
    async with serve_stub_engine(settings) as engine:
        yield engine


@pytest.fixture
def process_settings(settings, stub_engine):
    return {
        **stub_engine.get_settings(),
        "database_url": settings.database_url,
        "secret_key": settings.secret_key.get_secret_value(),
        "storage_directory": settings.storage_directory,
        "log_level": "WARNING",
    }


@pytest.fixture
async def connect_user():
    """Return a function that gives a user a client of the server at another address."""
    async with AsyncExitStack() as stack:

        async def connect(user, address):
            client = AsyncClient(
                base_url=f"http://{address}",
                headers=user.client.headers,
                timeout=REQUEST_TIMEOUT_SECONDS,
                trust_env=False,
            )
            return replace(user, client=await stack.enter_async_context(client))

        yield connect
