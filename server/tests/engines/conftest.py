"""Replays what real engines answered. docs/engines.md says how to record again."""

import json
import os
from pathlib import Path

import httpx
import pytest

from maju.engines.engine_client import EngineClient
from tests.support.engines import create_engine_client, parse_request_fields

RECORDING_DIRECTORY = Path(__file__).parent / "recordings"


class RecordingTransport(httpx.AsyncHTTPTransport):
    def __init__(self, path):
        super().__init__()
        self._path = path
        self._exchanges = []

    async def handle_async_request(self, request):
        await request.aread()
        response = await super().handle_async_request(request)
        body = (await response.aread()).decode()
        self._exchanges.append(
            {"request": parse_request_fields(request), "status": response.status_code, "body": body}
        )
        self._path.parent.mkdir(parents=True, exist_ok=True)
        self._path.write_text(
            json.dumps(self._exchanges, ensure_ascii=False, indent=2) + "\n", encoding="utf-8"
        )
        return httpx.Response(response.status_code, text=body)


@pytest.fixture
def create_recorded_client(request):
    """Record from the server at the address in url_variable if it is set, and replay otherwise."""

    def create(engine_name, url_variable, url_path):
        path = RECORDING_DIRECTORY / engine_name / f"{request.node.name.removeprefix('test_')}.json"
        if url := os.environ.get(url_variable):
            return EngineClient(url + url_path, 1, transport=RecordingTransport(path))
        exchanges = iter(json.loads(path.read_text(encoding="utf-8")))

        def replay_exchange(engine_request):
            exchange = next(exchanges)
            assert parse_request_fields(engine_request) == exchange["request"], f"record {path.name} again"
            return httpx.Response(exchange["status"], text=exchange["body"])

        return create_engine_client(replay_exchange)

    return create
