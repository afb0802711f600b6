"""llama.cpp 9222 with random weights, a context of 8,192 tokens and seed 1.

The text is noise. These tests show that the server accepts each request and enforces each schema.
"""

from datetime import date

import pytest

from maju.engines import chat_companion
from maju.engines.chat_client import CHAT_COMPLETIONS_PATH, ChatClient
from maju.engines.chat_companion import ChatCompanion
from maju.engines.chat_messages import ChatMessage
from maju.engines.companion import KnownMemory, MemoryProposal, Riddle, UserStatement, WordProposal


@pytest.fixture
def companion(create_recorded_client):
    client = create_recorded_client("llama_cpp", "RECORD_LLAMA_CPP_URL", CHAT_COMPLETIONS_PATH)
    return ChatCompanion(ChatClient(client, "random", context_tokens=8_192, supports_images=False))


async def test_companion_reply(companion, monkeypatch):
    # A random model never stops by itself.
    monkeypatch.setattr(chat_companion, "REPLY_TOKENS", 5)
    messages = [ChatMessage("system", "Be brief."), ChatMessage("user", "안녕")]

    assert len([delta async for delta in companion.stream_reply(messages)]) == 5


async def test_companion_memories(companion):
    statement = UserStatement("시어머니 생신은 음력 1월 15일", date(2027, 1, 11), "ko")

    proposals = await companion.extract_memories([statement], [KnownMemory("Likes tea", None)])

    assert isinstance(proposals[0], MemoryProposal)


async def test_companion_words(companion):
    assert isinstance(await companion.propose_words("en", ["apple"], ["e"]), WordProposal)


async def test_companion_riddle(companion):
    assert isinstance(await companion.create_riddle("ko", ["수건"]), Riddle)
