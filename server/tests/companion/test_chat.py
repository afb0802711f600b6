import asyncio
import base64
import json
from io import BytesIO
from uuid import uuid4

import pytest
from PIL import Image

from dev.fakes.behavior import FakeBehavior
from maju.companion import messages
from tests.support.companion import list_message_texts, send_message

DEFAULT_REPLY = "I’m listening. Tell me more!"


def encode_photo():
    output = BytesIO()
    Image.new("RGB", (2000, 1000)).save(output, "PNG")
    return base64.b64encode(output.getvalue()).decode()


async def stream_message(user, text):
    response = await user.client.post(
        "/companion/messages", json={"text": text}, headers={"Accept": "text/event-stream"}
    )
    return [json.loads(event.removeprefix("data: ")) for event in response.text.strip().split("\n\n")]


async def test_stores_the_message_and_its_reply(user):
    await send_message(user, "Hello")

    assert await list_message_texts(user) == ["Hello", DEFAULT_REPLY]


async def test_streams_the_reply_before_the_exchange(user):
    *deltas, exchange = await stream_message(user, "Hello")

    assert len(deltas) > 1
    assert "".join(delta["text"] for delta in deltas) == exchange["reply"]["text"]


async def test_a_failed_stream_ends_with_the_error_code(user, fake_controls):
    fake_controls.set_behavior("companion", FakeBehavior(outcome="timeout"))

    assert await stream_message(user, "Hello") == [{"type": "failure", "code": "engine_timeout"}]


async def test_an_empty_reply_is_a_failure(user, companion):
    companion.reply = " \x00"

    assert (await user.client.post("/companion/messages", json={"text": "Hello"})).status_code == 502


async def test_a_refusal_is_a_normal_message(user, companion):
    companion.reply = "I can’t help with that."

    assert (await send_message(user, "Help me cheat"))["reply"]["text"] == companion.reply


async def test_a_retry_after_a_failure_adds_no_duplicate(user, fake_controls):
    message_id = str(uuid4())
    fake_controls.set_behavior("companion", FakeBehavior(outcome="refuse"))
    await user.client.post("/companion/messages", json={"id": message_id, "text": "Hello"})
    fake_controls.set_behavior("companion", FakeBehavior())

    await send_message(user, "Hello", id=message_id)

    assert await list_message_texts(user) == ["Hello", DEFAULT_REPLY]


async def test_concurrent_retries_share_one_reply(user):
    message_id = str(uuid4())

    await asyncio.gather(*(send_message(user, "Hello", id=message_id) for _ in range(3)))

    assert await list_message_texts(user) == ["Hello", DEFAULT_REPLY]


async def test_a_retry_of_an_answered_message_skips_the_model(user, companion):
    first = await send_message(user, "Hello")

    second = await send_message(user, "Hello", id=first["message"]["id"])

    assert second["reply"]["id"] == first["reply"]["id"]
    assert len(companion.prompts) == 1


async def test_another_users_message_id_is_not_found(user, create_user):
    message_id = (await send_message(user, "Hello"))["message"]["id"]
    stranger = await create_user()

    response = await stranger.client.post("/companion/messages", json={"id": message_id, "text": "Hi"})

    assert response.status_code == 404
    assert await list_message_texts(stranger) == []


async def test_pages_the_history_backwards(user, monkeypatch):
    monkeypatch.setattr(messages, "PAGE_SIZE", 3)
    await send_message(user, "First")
    await send_message(user, "Second")

    newest = (await user.client.get("/companion/messages")).json()
    before = newest["messages"][0]["sequence"]
    oldest = (await user.client.get("/companion/messages", params={"before": before})).json()

    assert (newest["hasOlder"], oldest["hasOlder"]) == (True, False)
    assert [message["text"] for message in oldest["messages"]] == ["First"]


async def test_the_prompt_has_the_language_local_date_and_instructions(create_user, companion):
    user = await create_user("th")
    await user.client.put("/companion/instructions", json={"text": "Call me Nok"})

    await send_message(user, "สวัสดี", localDate="2027-05-03")

    for expected in ("Reply in Thai", "Monday, 2027-05-03", "Call me Nok"):
        assert expected in companion.get_last_prompt_text()


async def test_refuses_instructions_over_1000_characters(user):
    assert (await user.client.put("/companion/instructions", json={"text": "가" * 1001})).status_code == 422


@pytest.mark.parametrize(
    ("body", "expected_code"),
    [
        ({"text": "  "}, "invalid_input"),
        ({"text": "a" * 5001}, "invalid_input"),
        ({"image": "abc"}, "invalid_input"),
        ({"image": base64.b64encode(b"plain text").decode()}, "invalid_photo"),
    ],
)
async def test_refuses_an_invalid_message(user, body, expected_code):
    response = await user.client.post("/companion/messages", json=body)

    assert (response.status_code, response.json()["code"]) == (422, expected_code)


async def test_serves_the_resized_photo_by_a_signed_url(user, anonymous_client):
    exchange = await send_message(user, "", image=encode_photo())

    response = await anonymous_client.get(exchange["message"]["imageUrl"])

    assert Image.open(BytesIO(response.content)).size == (1280, 640)


async def test_a_follow_up_question_sees_the_photo(user, companion):
    await send_message(user, "Look", image=encode_photo())

    await send_message(user, "What color is it?")

    assert [len(message.images) for message in companion.prompts[-1]] == [0, 1, 0, 0]


async def test_refuses_a_photo_for_a_text_only_model(user, companion):
    companion.supports_images = False

    response = await user.client.post("/companion/messages", json={"image": encode_photo()})

    assert response.json()["code"] == "photos_unavailable"
