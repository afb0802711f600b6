import json
from datetime import date

import pytest

from maju.engines.chat_companion import ChatCompanion
from maju.engines.companion import KnownMemory, UserStatement
from maju.engines.errors import EngineOutputError
from tests.support.engines import ScriptedChatServer

NO_MEMORIES = '{"memories": []}'


async def extract_memories(server, text, known_memories=()):
    statement = UserStatement(text, date(2027, 1, 11), "vi")
    return await ChatCompanion(server.client).extract_memories([statement], known_memories)


def get_sent_data(server):
    return json.loads(server.requests[0]["messages"][-1]["content"])


async def test_sends_a_statement_unchanged_with_its_language_and_date():
    server = ScriptedChatServer(NO_MEMORIES)

    await extract_memories(server, "Tôi làm việc ở Geoje")

    assert get_sent_data(server)["statements"] == [
        {"index": 0, "localDate": "Monday 2027-01-11", "language": "vi", "text": "Tôi làm việc ở Geoje"}
    ]


async def test_fits_the_longest_input_into_the_smallest_context():
    server = ScriptedChatServer(NO_MEMORIES, context_tokens=2_048)

    await extract_memories(server, "가" * 5_000, [KnownMemory("나" * 100, None)] * 40)

    assert 0 < len(get_sent_data(server)["knownMemories"]) < 40


@pytest.mark.parametrize("reply", ["Sure! Here you are:", '{"memories": [{"text": "Likes tea"}]}'])
async def test_output_that_breaks_the_schema_is_an_output_error(reply):
    with pytest.raises(EngineOutputError):
        await extract_memories(ScriptedChatServer(reply), "Hello")
