import httpx
import pytest

from maju.engines.chat_client import ChatClient
from maju.engines.chat_messages import ChatImage, ChatMessage
from maju.engines.errors import EngineError
from tests.support.engines import ScriptedChatServer, create_engine_client

MESSAGES = [ChatMessage("user", "Hello")]
CHUNK = 'data: {"choices": [{"delta": {"content": "Hi"}}]}\n\n'


async def collect_stream(body):
    client = ChatClient(
        create_engine_client(lambda request: httpx.Response(200, text=body)), "model", 4_096, True
    )
    return [piece async for piece in client.stream_text(MESSAGES, max_tokens=10)]


async def test_prompt_over_the_context_is_not_sent():
    server = ScriptedChatServer("Hi", context_tokens=100)
    with pytest.raises(EngineError, match="LLM_CONTEXT_TOKENS"):
        await server.client.complete_text([ChatMessage("user", "가" * 90)], max_tokens=10)
    assert server.requests == []


async def test_image_is_not_sent_to_a_text_model():
    server = ScriptedChatServer("Hi")
    server.client.supports_images = False
    with pytest.raises(EngineError, match="LLM_SUPPORTS_IMAGES"):
        await server.client.complete_text(
            [ChatMessage("user", "Hi", (ChatImage(b"x", "image/png"),))], max_tokens=10
        )


async def test_empty_reply_is_a_failure():
    with pytest.raises(EngineError, match="empty"):
        await ScriptedChatServer(None).client.complete_text(MESSAGES, max_tokens=10)


async def test_stream_skips_comments_and_the_usage_chunk():
    assert await collect_stream(f': ping\n\n{CHUNK}data: {{"choices": []}}\n\ndata: [DONE]\n\n') == ["Hi"]


@pytest.mark.parametrize("ending", ["", 'data: {"error": {"code": 500}}\n\ndata: [DONE]\n\n'])
async def test_broken_stream_is_a_failure(ending):
    with pytest.raises(EngineError):
        await collect_stream(CHUNK + ending)
