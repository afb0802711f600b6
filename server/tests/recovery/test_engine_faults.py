"""The production adapters, against an engine on a real port that hangs or answers nonsense."""

import asyncio
import json

import pytest
from fastapi import Response
from sqlalchemy import func, select

from maju.app import create_app
from maju.calls.models import CallMember
from maju.engines.factory import create_engines
from tests.support import stub_engine as stub
from tests.support.example_requests import Scenario, prepare_request
from tests.support.openapi import OPERATIONS
from tests.support.pending_jobs import get_song_state, get_summary_state, request_song, request_summary
from tests.support.rooms import create_room, get_error
from tests.support.servers import connect_socket, serve_app

LIVE_OPERATION_IDS = [
    "transcribe_audio",
    "translate_text",
    "synthesize_speech",
    "send_companion_message",
    "start_word_chain",
    "start_riddles",
]
NONSENSE_RESPONSES = {
    "server_error": lambda: Response(status_code=500),
    "redirect": lambda: Response(status_code=302),
    "empty": Response,
    "html": lambda: Response(b"<html>\x00\xfe</html>"),
    "wrong_types": lambda: Response(b'{"text": 1, "choices": [null], "data": 1}'),
    "lone_surrogate": lambda: Response(
        b'{"text": "\\ud800", "choices": [{"message": {"content": "\\ud800"}}]}'
    ),
    "broken_encoding": lambda: Response(b"not gzip", headers={"Content-Encoding": "gzip"}),
    "endless_body": lambda: stub.create_endless_response(b"x" * 1_000_000),
    "endless_reply": lambda: stub.create_endless_response(stub.create_event("again " * 100_000)),
}
NONSENSE_JANUS_REPLIES = ["<html>", "[]", "{}", '{"janus": "success"}', '{"janus": "success", "data": 1}']


@pytest.fixture
def production_app(settings, stub_engine, jobs):
    production_settings = settings.model_copy(update=stub_engine.get_settings() | {"llm_concurrency": 8})
    return create_app(production_settings, create_engines(production_settings), jobs)


@pytest.fixture
async def address(production_app, settings):
    async with serve_app(production_app, settings) as address:
        yield address


@pytest.fixture
def send_request(address, connect_user, create_user, engines, user):
    async def send(operation_id):
        request = await prepare_request(Scenario(user, create_user, engines), OPERATIONS[operation_id])
        return await request.send((await connect_user(request.user, address)).client)

    return send


@pytest.fixture
def run_jobs(address, production_app, jobs):
    return lambda: jobs.run_pending(production_app.state.context)


def answer_with(stub_engine, create_response):
    async def answer(request):
        return create_response()

    stub_engine.answer = answer


async def get_turn_failure(address, user):
    async with connect_socket(address, "/interpreter", user.token) as socket:
        await socket.send(
            json.dumps({"type": "text", "turnId": 1, "text": "네", "source": "ko", "target": "en"})
        )
        async for frame in socket:
            if (message := json.loads(frame))["type"] == "failed":
                return message["stage"], message["code"]
    return None


async def get_call_close_reason(address, user):
    room = await create_room(user)
    async with connect_socket(address, f"/rooms/{room['id']}/call?kind=voice", user.token) as socket:
        await socket.wait_closed()
    return socket.close_reason


async def test_hanging_engines_time_out_and_serve_again(address, send_request, stub_engine, user):
    """All calls are concurrent, so that the test waits for the timeout once."""
    stub_engine.is_responsive.clear()
    turn_failure, call_close_reason, mail_response, *responses = await asyncio.gather(
        get_turn_failure(address, user),
        get_call_close_reason(address, user),
        *map(send_request, ["send_email_code", *LIVE_OPERATION_IDS]),
    )
    assert turn_failure == ("translation", "engine_timeout")
    assert call_close_reason == "engine_failed"
    assert get_error(mail_response) == (502, "email_failed")
    assert set(map(get_error, responses)) == {(504, "engine_timeout")}

    stub_engine.is_responsive.set()
    for operation_id in ["transcribe_audio", "translate_text", "synthesize_speech", "send_companion_message"]:
        assert (await send_request(operation_id)).is_success, operation_id


@pytest.mark.parametrize("name", NONSENSE_RESPONSES)
async def test_nonsense_fails_the_request(address, send_request, stub_engine, user, name):
    answer_with(stub_engine, NONSENSE_RESPONSES[name])
    for operation_id in [*LIVE_OPERATION_IDS, "extract_memories"]:
        assert get_error(await send_request(operation_id)) == (502, "engine_failed"), operation_id
    assert await get_turn_failure(address, user) == ("translation", "engine_failed")


@pytest.mark.parametrize("name", NONSENSE_RESPONSES)
async def test_nonsense_leaves_no_job_pending(run_jobs, stub_engine, user, name):
    answer_with(stub_engine, NONSENSE_RESPONSES[name])
    conversation, song = await request_summary(user), await request_song(user)

    await run_jobs()

    assert (await get_summary_state(user, conversation), await get_song_state(user, song)) == ("failed",) * 2


async def test_nul_in_a_transcript_is_removed(send_request, stub_engine):
    answer_with(stub_engine, lambda: Response(json.dumps({"text": "Check the\x00 valve."})))
    assert (await send_request("transcribe_audio")).json()["text"] == "Check the valve."


async def test_song_that_is_not_audio_fails(run_jobs, stub_engine, user):
    async def answer(request):
        return Response("<html>") if request.method == "GET" else await stub.answer_correctly(request)

    stub_engine.answer = answer
    song = await request_song(user)

    await run_jobs()

    assert await get_song_state(user, song) == "failed"


async def test_nonsense_from_janus_ends_the_call(address, context, stub_engine, user):
    for stub_engine.janus_reply in NONSENSE_JANUS_REPLIES:
        assert await get_call_close_reason(address, user) == "engine_failed", stub_engine.janus_reply
    async with context.database() as session:
        assert await session.scalar(select(func.count()).select_from(CallMember)) == 0
