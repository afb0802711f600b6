import logging

import pytest

from tests.support.example_requests import Scenario


@pytest.fixture(autouse=True)
def disable_rate_limits(monkeypatch):
    """A 429 would answer a request before the code under test runs."""
    monkeypatch.setattr("maju.limits.service.get_allowances", lambda limit, caller: {})


@pytest.fixture(autouse=True)
def disable_reply_delay(monkeypatch):
    monkeypatch.setattr("dev.fakes.companion.WORD_DELAY_SECONDS", 0)


@pytest.fixture(autouse=True)
def fail_on_logged_error(caplog):
    """A crash in a socket or after a response has started shows only in the log."""
    yield
    errors = [record for record in caplog.get_records("call") if record.levelno >= logging.ERROR]
    assert [caplog.handler.format(record) for record in errors[:1]] == []


@pytest.fixture
async def scenario(create_user, engines):
    return Scenario(await create_user(plan="plus"), create_user, engines)
