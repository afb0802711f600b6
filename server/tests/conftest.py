import os
from contextlib import AsyncExitStack
from functools import partial
from uuid import uuid4

import pytest
from httpx import ASGITransport, AsyncClient
from sqlalchemy import create_engine, text

from dev.databases import create_database_if_missing, drop_database, replace_database_name
from dev.engines import create_development_engines
from dev.fakes.behavior import FakeControls
from dev.settings import DevelopmentSettings
from maju.app import create_app
from maju.database import get_driver_url
from maju.migrations import migrate_database
from maju.tables import metadata
from tests.support.jobs import ManualJobQueue
from tests.support.servers import serve_app
from tests.support.users import create_signed_in_user


@pytest.fixture(scope="session")
def database_url():
    """A new database in the cluster that DATABASE_URL names, built from the migrations."""
    url = replace_database_name(DevelopmentSettings().database_url, f"maju_test_{uuid4().hex}")
    create_database_if_missing(url)
    migrate_database(url)
    yield url
    drop_database(url)


@pytest.fixture(scope="session")
def database_engine(database_url):
    engine = create_engine(get_driver_url(database_url), pool_pre_ping=True)
    yield engine
    engine.dispose()


@pytest.fixture
def settings(database_url, database_engine, tmp_path, monkeypatch):
    """Defaults on an empty database, whatever engines the developer's environment names."""
    with database_engine.begin() as connection:
        connection.execute(text(";".join(f"DELETE FROM {t.name}" for t in reversed(metadata.sorted_tables))))
    for name in set(os.environ) & {name.upper() for name in DevelopmentSettings.model_fields}:
        monkeypatch.delenv(name)
    return DevelopmentSettings(_env_file=None, database_url=database_url, storage_directory=tmp_path)


@pytest.fixture
def fake_controls(settings):
    return FakeControls(settings.storage_directory)


@pytest.fixture
def engines(settings):
    return create_development_engines(settings)


@pytest.fixture
def jobs():
    return ManualJobQueue()


@pytest.fixture
async def app(settings, engines, jobs):
    app = create_app(settings, engines, jobs)
    async with app.router.lifespan_context(app):
        yield app


@pytest.fixture
def context(app):
    return app.state.context


@pytest.fixture
async def create_client(app):
    async with AsyncExitStack() as stack:
        yield lambda **options: stack.enter_async_context(
            AsyncClient(transport=ASGITransport(app), base_url="http://test", **options)
        )


@pytest.fixture
async def anonymous_client(create_client):
    return await create_client()


@pytest.fixture
def create_user(context, create_client):
    return partial(create_signed_in_user, context, create_client)


@pytest.fixture
async def user(create_user):
    return await create_user()


@pytest.fixture
async def server_address(app, settings):
    """host:port of app on a real port, for sockets and streamed responses."""
    async with serve_app(app, settings, lifespan="off") as address:
        yield address
