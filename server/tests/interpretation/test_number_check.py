from itertools import permutations

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from dev.fakes.canned_transcripts import CANNED_TRANSCRIPTS
from maju.interpretation.number_check import has_number_mismatch
from maju.languages import LANGUAGE_CODES

CHANGED_NUMBERS = [
    ("15 mm", "en", "50 mm", "ko"),
    ("15 mm", "en", "1.5 mm", "ko"),
    ("15 mm", "en", "150 mm", "ko"),
    ("15 m", "en", "१६ मीटर", "hi"),
    ("3,5 mm", "de", "3 mm", "en"),
    ("3만 원", "ko", "3,000 won", "en"),
    ("3만 원", "ko", "3 thousand won", "en"),
    ("3만 5천 원", "ko", "30,000 won", "en"),
    ("Cut two pipes to 15 mm", "en", "파이프 2개를 50mm로 자르세요", "ko"),
    ("15 by 15", "en", "15 x 50", "ko"),
    ("block B-12", "en", "B-21 블록", "ko"),
    ("3월 5일", "ko", "4月5日", "ja"),
    ("010-1234-5678", "ko", "010 1234 5687", "en"),
    ("at 3 pm", "en", "16시에", "ko"),
]
EQUAL_NUMBERS = [
    ("15 mm", "en", "१५ मिमी", "hi"),
    ("15 mm", "en", "۱۵ ملی میٹر", "ur"),
    ("3.5 mm", "en", "٣٫٥ مم", "ar"),
    ("15 mm", "en", "１５ミリ", "ja"),
    ("3만 원", "ko", "30,000 won", "en"),
    ("3만 5천 원", "ko", "35.000 won", "vi"),
    ("만 5천 원", "ko", "15,000 won", "en"),
    ("1억 2천만 원", "ko", "120 million won", "en"),
    ("250만 원", "ko", "2,5 triệu won", "vi"),
    ("10万", "zh", "1,00,000", "hi"),
    ("2 लाख", "ne", "200 000", "ru"),
    ("ලක්ෂ 3", "si", "300,000", "en"),
    ("3,5 mm", "de", "3.5 mm", "en"),
    ("1.234,5", "de", "1,234.5", "en"),
    ("3만 주세요", "ko", "Only 3, please", "en"),
    ("fifteen millimetres", "en", "15mm", "ko"),
    ("15 mm", "en", "십오 밀리", "ko"),
    ("3 boxes and five bags", "en", "세 상자와 5봉지", "ko"),
    ("2 people in May", "en", "5월에 이인", "ko"),
    ("May 3, 2027", "en", "2027년 5월 3일", "ko"),
    ("11.01.2027", "de", "2027-01-11", "en"),
    ("at 3 pm", "en", "um 15:00 Uhr", "de"),
    ("at 3:30 pm", "en", "15시 30분에", "ko"),
    ("at 3:30 pm", "en", "pukul 15.30", "id"),
    ("1.5 hours", "en", "1시간 30분", "ko"),
    ("in 2027", "en", "ปี 2570", "th"),
    ("010-1234-5678", "ko", "01012345678", "en"),
    ("0 1 0 1 2 3 4 5 6 7", "en", "010-123-4567", "ko"),
    ("3 to 5", "en", "3~5", "ko"),
    ("rooms 3,5", "en", "3호와 5호", "ko"),
]


@pytest.mark.parametrize(("first_text", "first", "second_text", "second"), CHANGED_NUMBERS)
def test_changed_number_is_reported_in_both_directions(first_text, first, second_text, second):
    assert has_number_mismatch(first_text, first, second_text, second)
    assert has_number_mismatch(second_text, second, first_text, first)


@pytest.mark.parametrize(("first_text", "first", "second_text", "second"), EQUAL_NUMBERS)
def test_equal_numbers_raise_no_warning(first_text, first, second_text, second):
    assert not has_number_mismatch(first_text, first, second_text, second)
    assert not has_number_mismatch(second_text, second, first_text, first)


def test_one_sentence_in_all_languages_raises_no_warning():
    assert not any(
        has_number_mismatch(CANNED_TRANSCRIPTS[source][0], source, CANNED_TRANSCRIPTS[target][0], target)
        for source, target in permutations(LANGUAGE_CODES, 2)
    )


@settings(derandomize=True, database=None, deadline=None, max_examples=300)
@given(st.text("0123456789१۵.,: '만천千km시월-"), st.sampled_from(LANGUAGE_CODES))
def test_text_never_differs_from_itself(text, language):
    assert not has_number_mismatch(text, language, text, language)


def test_table_of_numbers_is_not_checked():
    assert not has_number_mismatch("1 " * 2_500, "en", "2 " * 2_500, "ko")
