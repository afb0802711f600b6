from datetime import date

import pytest

from dev.fakes.memory_extraction import extract_memories
from maju.engines.companion import UserStatement


def extract_dates(*texts):
    proposals = extract_memories([UserStatement(text, date(2027, 1, 11), "en") for text in texts], [])
    return [
        (item.text, item.date.calendar, item.date.month, item.date.day) for item in proposals if item.date
    ]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        (
            "I passed! And my sister's birthday is May 3, so I want to go.",
            ("Sister's birthday", "solar", 5, 3),
        ),
        ("Our wedding anniversary is on the 22nd of March", ("Wedding anniversary", "solar", 3, 22)),
        ("Mina’s birthday is Sept. 9, 1998", ("Mina’s birthday", "solar", 9, 9)),
        ("My birthday is tomorrow", ("My birthday", "solar", 1, 12)),
        ("My grandma's birthday is Chinese lunar 8/15", ("Grandma's birthday", "chineseLunar", 8, 15)),
        ("여동생 생일은 5월 3일이야", ("여동생 생일", "solar", 5, 3)),
        ("시어머니 생신은 음력 1월 15일", ("시어머니 생신", "koreanLunar", 1, 15)),
        ("오늘은 우리 결혼기념일이에요", ("결혼기념일", "solar", 1, 11)),
    ],
)
def test_extracts_a_plainly_stated_date(text, expected):
    assert extract_dates(text) == [expected]


def test_extracts_two_dates_from_one_sentence():
    assert len(extract_dates("My mom's birthday is May 3 and my dad's birthday is June 1")) == 2


def test_a_korean_correction_keeps_the_label_and_calendar():
    assert extract_dates("할머니 생신은 음력 3월 2일", "아니, 3월 5일")[-1] == (
        "할머니 생신",
        "koreanLunar",
        3,
        5,
    )


def test_recognizes_a_leap_month():
    (proposal,) = extract_memories(
        [UserStatement("아버지 생신은 음력 윤5월 10일", date(2027, 1, 11), "ko")], []
    )

    assert proposal.date.is_leap_month


@pytest.mark.parametrize(
    "text", ["I may 3D print it", "Is your birthday today?", "See you May 3", "생일은 13월 1일"]
)
def test_ignores_text_that_states_no_occasion_and_date(text):
    assert extract_dates(text) == []
