import json

import httpx
import pytest

from maju.engines.chat_client import ChatClient
from maju.engines.chat_summarizer import ChatSummarizer
from maju.engines.engine_client import EngineClient
from maju.engines.errors import EngineError
from maju.engines.summarizer import Summary

CONTEXT_TOKENS = 4_096


def create_summarizer(create_reply, finish_reason="stop"):
    """Return the summarizer and the list of its requests. create_reply takes the request's index."""
    requests = []

    def answer_request(request):
        content = json.dumps(create_reply(len(requests)))
        requests.append(json.loads(request.content))
        choice = {"message": {"content": content}, "finish_reason": finish_reason}
        return httpx.Response(200, json={"choices": [choice]})

    client = EngineClient("http://llm.test", 2, transport=httpx.MockTransport(answer_request))
    return ChatSummarizer(ChatClient(client, "model", CONTEXT_TOKENS, supports_images=False)), requests


def create_numbered_reply(index):
    return {"summary": f"Part {index}.", "actionItems": [f"Task {index}."]}


def list_user_texts(requests):
    return [request["messages"][1]["content"] for request in requests]


async def test_a_short_transcript_takes_one_request_in_the_users_language():
    summarizer, requests = create_summarizer(create_numbered_reply)

    summary = await summarizer.summarize_transcript(["A: Hello", "B: 안녕하세요"], "vi")

    assert summary == Summary("Part 0.", ["Task 0."])
    assert list_user_texts(requests) == ["A: Hello\nB: 안녕하세요"]
    assert "written in Vietnamese" in requests[0]["messages"][0]["content"]


async def test_every_line_of_a_long_transcript_reaches_the_model():
    summarizer, requests = create_summarizer(create_numbered_reply)
    lines = [f"민수: {index}번 블록 용접부터 확인해 주세요." for index in range(3_000)]

    await summarizer.summarize_transcript(lines, "en")

    assert "\n".join(list_user_texts(requests)[:-1]) == "\n".join(lines)


async def test_the_notes_of_all_parts_are_merged():
    summarizer, requests = create_summarizer(create_numbered_reply)

    summary = await summarizer.summarize_transcript(["가" * 2_000] * 3, "en")

    assert list_user_texts(requests)[-1] == "\n".join(
        f"Summary: Part {index}.\nAction item: Task {index}." for index in range(3)
    )
    assert summary.text == "Part 3."


async def test_a_line_longer_than_the_context_is_split_not_truncated():
    summarizer, requests = create_summarizer(create_numbered_reply)

    await summarizer.summarize_transcript(["가" * 5_000], "en")

    assert "".join(list_user_texts(requests)[:-1]) == "가" * 5_000


async def test_notes_that_never_shrink_fail():
    summarizer, _requests = create_summarizer(lambda _: {"summary": "가" * 1_500, "actionItems": []})

    with pytest.raises(EngineError):
        await summarizer.summarize_transcript(["가" * 2_000] * 2, "en")


@pytest.mark.parametrize(
    ("reply", "finish_reason"),
    [
        ({"summary": "Cut", "actionItems": []}, "length"),
        ({"summary": " ", "actionItems": []}, "stop"),
        ({"summary": "\x00", "actionItems": []}, "stop"),
        ({"text": "Wrong shape"}, "stop"),
    ],
)
async def test_an_unusable_reply_fails(reply, finish_reason):
    summarizer, _requests = create_summarizer(lambda _: reply, finish_reason)

    with pytest.raises(EngineError):
        await summarizer.summarize_transcript(["A: Hello"], "en")
