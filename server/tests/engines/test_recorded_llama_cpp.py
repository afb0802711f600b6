"""llama.cpp 9222, with random weights, a context of 4,096 tokens and a default grammar that forces REPLY."""

from typing import Literal

import pytest
from pydantic import BaseModel, Field

from maju.engines.chat_client import CHAT_COMPLETIONS_PATH, ChatClient
from maju.engines.chat_messages import ChatImage, ChatMessage
from maju.engines.chat_translator import ChatTranslator
from maju.engines.concurrency import Priority
from maju.engines.errors import EngineError
from maju.engines.translator import TranslationTask

REPLY = "Please wear a helmet."
MESSAGES = [ChatMessage("user", "안녕")]


class Label(BaseModel):
    name: str = Field(max_length=12)
    kind: Literal["fact", "date"]


@pytest.fixture
def chat_client(create_recorded_client):
    client = create_recorded_client("llama_cpp", "RECORD_LLAMA_CPP_URL", CHAT_COMPLETIONS_PATH)
    return ChatClient(client, "random", context_tokens=8_192, supports_images=True)


async def test_plain_reply(chat_client):
    assert await chat_client.complete_text(MESSAGES, max_tokens=50) == REPLY


async def test_streamed_reply(chat_client):
    assert "".join([piece async for piece in chat_client.stream_text(MESSAGES, max_tokens=50)]) == REPLY


async def test_structured_reply(chat_client):
    assert isinstance(await chat_client.complete_json(MESSAGES, Label, max_tokens=400), Label)


async def test_truncated_reply_is_a_failure(chat_client):
    with pytest.raises(EngineError, match="truncated"):
        await chat_client.complete_json(MESSAGES, Label, max_tokens=3)


async def test_context_overflow_is_a_failure(chat_client):
    with pytest.raises(EngineError, match="HTTP 400"):
        await chat_client.complete_text([ChatMessage("user", "가" * 1_500)], max_tokens=50)


async def test_image_for_a_text_model_is_a_failure(chat_client):
    with pytest.raises(EngineError, match="HTTP 500"):
        await chat_client.complete_text(
            [ChatMessage("user", "Hi", (ChatImage(b"x", "image/png"),))], max_tokens=50
        )


async def test_translation(chat_client):
    task = TranslationTask(text="안전모를 쓰세요.", source="ko", target="en", terms=(("안전모", "helmet"),))
    assert await ChatTranslator(chat_client).translate_sentence(task, Priority.LIVE) == REPLY
