import json
import logging

import pytest

from maju.logs import JsonFormatter


@pytest.fixture(autouse=True)
def format_captured_logs(caplog):
    caplog.set_level(logging.INFO, logger="maju")
    caplog.handler.setFormatter(JsonFormatter())


async def test_request_line_has_the_id_that_the_response_reports(user, caplog):
    response = await user.client.get("/me")
    entry = json.loads(caplog.text.splitlines()[-1])
    assert (entry["requestId"], entry["route"]) == (response.headers["X-Request-Id"], "/me")


async def test_crash_gives_an_error_code_and_logs_no_exception_message(app, anonymous_client, caplog):
    @app.get("/crash")
    async def raise_error():
        raise ValueError("private sentence")

    response = await anonymous_client.get("/crash")
    assert response.json()["code"] == "server_error"
    assert "ValueError" in caplog.text
    assert "private sentence" not in caplog.text
