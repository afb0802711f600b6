import asyncio
from datetime import timedelta

import pytest

from dev.fakes.behavior import FakeBehavior
from maju.companion import extraction, tasks
from maju.engines.companion import StatedDate
from maju.engines.errors import EngineOutputError
from tests.support.companion import (
    build_proposal,
    extract_memories,
    list_memories,
    send_and_extract,
    send_message,
)
from tests.support.sync import build_memory, create_record, push_batch

BIRTHDAY_STATEMENT = "My sister's birthday is May 3"
MAY_3 = {"calendar": "solar", "year": None, "month": 5, "day": 3, "isLeapMonth": False}


def build_stated_date(**fields):
    return StatedDate(**(MAY_3 | {"isRecurring": True, "occasion": "birthday"} | fields))


async def delete_memory(user, memory):
    assert await push_batch(user, "memories", "delete", [{"id": memory["id"]}]) == {}


async def list_days(user):
    return [memory["date"]["day"] for memory in await list_memories(user)]


@pytest.fixture
async def birthday(user):
    (memory,) = await send_and_extract(user, BIRTHDAY_STATEMENT)
    return memory


async def test_stores_a_stated_birthday_as_a_recurring_date(user):
    message = (await send_message(user, BIRTHDAY_STATEMENT))["message"]

    await extract_memories(user)

    (memory,) = await list_memories(user)
    expected = {
        "text": "Sister's birthday",
        "kind": "date",
        "date": MAY_3,
        "recurring": True,
        "source": "auto",
    }
    assert memory == memory | expected | {"sourceMessageId": message["id"]}


async def test_stores_a_lunar_date_without_converting_it(user):
    (memory,) = await send_and_extract(user, "시어머니 생신은 음력 1월 15일")

    assert memory["date"] == MAY_3 | {"calendar": "koreanLunar", "month": 1, "day": 15}


async def test_resolves_today_from_the_senders_local_date(user):
    (memory,) = await send_and_extract(user, "Today is our anniversary", localDate="2027-05-03")

    assert (memory["date"], memory["recurring"]) == (MAY_3, True)


@pytest.mark.parametrize(
    ("text", "expected_year"),
    [("My exam is March 2", 2027), ("My exam is January 5", 2028), ("시험은 음력 12월 20일", 2026)],
)
async def test_a_one_off_date_gets_the_year_of_its_next_occurrence(user, text, expected_year):
    (memory,) = await send_and_extract(user, text, localDate="2027-01-11")

    assert memory["date"]["year"] == expected_year


async def test_a_fact_stated_in_vietnamese_is_stored_in_vietnamese(user, companion):
    companion.proposals = [build_proposal("làm việc ở Geoje", "Làm việc ở Geoje")]

    (memory,) = await send_and_extract(user, "Tôi làm việc ở Geoje")

    assert (memory["kind"], memory["text"]) == ("fact", "Làm việc ở Geoje")


async def test_reads_each_user_message_once_and_no_reply(user, companion):
    await send_and_extract(user, "First")

    await send_and_extract(user, "Second")

    assert companion.extracted_texts == ["First", "Second"]


async def test_a_correction_replaces_the_memory(user, birthday):
    await send_and_extract(user, "Sorry, May 4")

    assert [(memory["id"], memory["date"]["day"]) for memory in await list_memories(user)] == [
        (birthday["id"], 4)
    ]


async def test_a_correction_in_the_same_batch_leaves_one_memory(user):
    await send_message(user, BIRTHDAY_STATEMENT)

    await send_and_extract(user, "Sorry, May 4")

    assert await list_days(user) == [4]


async def test_a_corrected_fact_replaces_the_one_that_the_model_names(user, companion):
    await send_and_extract(user, "I live in Busan")
    companion.proposals = [build_proposal("moved to Ulsan", "Lives in Ulsan", known_memory_index=0)]

    await send_and_extract(user, "I moved to Ulsan")

    assert [memory["text"] for memory in await list_memories(user)] == ["Lives in Ulsan"]


async def test_a_fact_never_replaces_a_date(user, birthday, companion):
    companion.proposals = [build_proposal("likes tea", "Sister likes tea", known_memory_index=0)]

    await send_and_extract(user, "She likes tea")

    assert len(await list_memories(user)) == 2


async def test_a_repeat_adds_nothing(user, birthday):
    assert await send_and_extract(user, BIRTHDAY_STATEMENT) == []
    assert await list_memories(user) == [birthday]


async def test_a_reworded_repeat_that_the_model_misses_adds_nothing(user, birthday, companion):
    companion.proposals = [build_proposal("May 3", "My sister's birthday", date=build_stated_date())]

    assert await send_and_extract(user, "As I said, May 3") == []


async def test_two_people_can_share_a_birthday(user, birthday):
    await send_and_extract(user, "My brother's birthday is May 3")

    assert await list_days(user) == [3, 3]


async def test_never_overwrites_an_edited_memory(user, birthday):
    await push_batch(user, "memories", "update", [{"id": birthday["id"], "date": MAY_3 | {"day": 9}}])

    await send_and_extract(user, "Sorry, May 4")

    assert await list_days(user) == [9]


async def test_never_overwrites_a_manual_memory(user):
    await create_record(
        user, "memories", build_memory(kind="date", text="Sister's birthday", date=MAY_3, recurring=True)
    )

    await send_and_extract(user, "My sister's birthday is May 4")

    assert await list_days(user) == [3]


async def test_a_date_that_only_the_companion_mentions_is_not_stored(user, companion):
    companion.reply = "Your sister's birthday is May 3, right?"

    assert await send_and_extract(user, "Hello") == []


@pytest.mark.parametrize(
    "proposal",
    [
        pytest.param(
            build_proposal("born on May 3", "Birthday", date=build_stated_date()), id="invented quote"
        ),
        pytest.param(build_proposal("!", "Likes tea"), id="empty quote"),
        pytest.param(build_proposal("Hello", "Likes tea", statement_index=7), id="unknown statement"),
        pytest.param(
            build_proposal("Hello", "Birthday", date=build_stated_date(month=2, day=30)), id="no such day"
        ),
    ],
)
async def test_discards_an_invalid_proposal(user, companion, proposal):
    companion.proposals = [proposal]

    assert await send_and_extract(user, "Hello!") == []


async def test_a_deleted_memory_is_not_restored(user, birthday):
    await delete_memory(user, birthday)

    await send_and_extract(user, "The weather is nice")

    assert await list_memories(user) == []


async def test_every_exchange_about_a_deleted_memory_leaves_the_prompt(user, birthday, companion):
    await send_and_extract(user, "Sorry, May 4")
    await send_and_extract(user, "My sister's birthday is May 4")
    await send_and_extract(user, "What do you remember?")
    await send_and_extract(user, "The weather is nice")
    await delete_memory(user, birthday)

    await send_message(user, "Hello")

    user_texts = [message.text for message in companion.prompts[-1] if message.role == "user"]
    assert user_texts == ["The weather is nice", "Hello"]
    assert "May" not in companion.get_last_prompt_text()


async def test_a_memory_deleted_during_its_correction_stays_deleted(user, birthday, companion):
    companion.proposals = [
        build_proposal("May 4", "Sister's birthday", date=build_stated_date(day=4), known_memory_index=0)
    ]
    companion.during_extraction = lambda _: delete_memory(user, birthday)

    await send_and_extract(user, "Sorry, May 4")

    assert await list_memories(user) == []


async def test_a_deleted_memory_can_be_stated_again(user, birthday):
    await delete_memory(user, birthday)

    assert len(await send_and_extract(user, BIRTHDAY_STATEMENT)) == 1


async def test_concurrent_extractions_store_one_memory(user):
    await send_message(user, BIRTHDAY_STATEMENT)

    await asyncio.gather(extract_memories(user), extract_memories(user))

    assert await list_days(user) == [3]


async def test_the_memory_appears_after_any_number_of_timeouts(user, fake_controls):
    await send_message(user, BIRTHDAY_STATEMENT)
    fake_controls.set_behavior("companion", FakeBehavior(outcome="timeout"))
    for _ in range(extraction.MAX_FAILURE_COUNT + 1):
        assert (await user.client.post("/companion/extract")).status_code == 504
    assert await list_memories(user) == []
    fake_controls.set_behavior("companion", FakeBehavior())

    assert len(await extract_memories(user)) == 1


async def test_a_message_with_unusable_output_does_not_block_the_next(user, companion):
    async def fail_on_first_message(statements):
        if statements[0].text == "First":
            raise EngineOutputError("reply was truncated")

    companion.during_extraction = fail_on_first_message
    await send_message(user, "First")
    await send_message(user, BIRTHDAY_STATEMENT)
    for _ in range(extraction.MAX_FAILURE_COUNT):
        await user.client.post("/companion/extract")

    assert len(await extract_memories(user)) == 1


async def test_the_job_extracts_what_a_killed_app_did_not_request(user, context, jobs, monkeypatch):
    monkeypatch.setattr(tasks, "UNREAD_MESSAGE_AGE", timedelta(0))
    monkeypatch.setattr(extraction, "MAX_BATCH_MESSAGE_COUNT", 1)
    await send_message(user, "Hello")
    await send_message(user, BIRTHDAY_STATEMENT)

    await tasks.queue_missed_extractions(context)
    await jobs.run_pending(context)

    assert await list_days(user) == [3]
