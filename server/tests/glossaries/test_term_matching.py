import unicodedata

import pytest

from maju.glossaries.korean_particles import repair_particle
from maju.glossaries.terminology import MAX_HINT_COUNT, Terminology
from tests.support.terminology import create_terminology


def find_matched_texts(language, terms, text):
    terminology = create_terminology(language, "fil", dict.fromkeys(terms, "target"))
    return [text[match.start : match.end] for match in terminology.find_terms(text, language, "fil")]


@pytest.mark.parametrize(
    ("language", "term", "text", "expected_text"),
    [
        ("en", "welding", "WELDING starts", "WELDING"),
        ("en", "welding rod", "two welding  rods", "welding  rods"),
        ("en", "battery", "the batteries", "batteries"),
        ("en", "C++", "in C++, please", "C++"),
        ("de", "Schweißnaht", "die SCHWEISSNAHT", "SCHWEISSNAHT"),
        ("ko", "용접", "용접을 시작합니다", "용접"),
        ("ko", "용접", "CO2용접입니다", "용접"),
        ("ko", "TIG", "TIG로 하세요", "TIG"),
        ("ko", "배", "배에서 내리세요", "배"),
        ("ko", "용접", unicodedata.normalize("NFD", "용접을"), unicodedata.normalize("NFD", "용접")),
        ("vi", unicodedata.normalize("NFD", "mối hàn"), "Mối hàn này", "Mối hàn"),
        ("ja", "TIG溶接", "今日はＴＩＧ溶接です", "ＴＩＧ溶接"),
        ("zh", "焊接", "请检查焊接质量", "焊接"),
        ("th", "หมวก", "กรุณาสวมหมวกนิรภัย", "หมวก"),
        ("km", "មួក", "សូមពាក់មួកសុវត្ថិភាព", "មួក"),
        ("ar", "لحام", "ابدأ واللحام الآن", "لحام"),
        ("ru", "каска", "Наденьте каску", "каску"),
        ("uz", "qo'lqop", "Qo‘lqoplarni kiying", "Qo‘lqoplarni"),
        ("hi", "वेल्डिंग", "वेल्डिंग शुरू करें", "वेल्डिंग"),
    ],
)
def test_term_matches(language, term, text, expected_text):
    assert find_matched_texts(language, [term], text) == [expected_text]


@pytest.mark.parametrize(
    ("language", "term", "text"),
    [
        ("en", "arc", "search"),
        ("en", "arc", "the arch"),
        ("en", "car", "she cares"),
        ("en", "B-1", "block B-12"),
        ("fr", "cafe", "un cafe\u0301"),
        ("ko", "용접", "사용접수"),
        ("ko", "배", "배관을 보세요"),
        ("ja", "arc", "searchです"),
        ("th", "ก", "กิน"),
        ("th", "ลา", "เลา"),
        ("hi", "कम", "कमरा"),
        ("ar", "لحام", "ملحام"),
    ],
)
def test_term_does_not_match_inside_another_word(language, term, text):
    assert find_matched_texts(language, [term], text) == []


def test_longest_term_wins_even_when_it_starts_later():
    assert find_matched_texts("en", ["arc welding", "welding machine"], "arc welding machine") == [
        "welding machine"
    ]


def test_pair_applies_in_reverse():
    [match] = create_terminology("ko", "en", {"용접": "welding"}).find_terms("Welding starts now", "en", "ko")
    assert match.entry.target_text == "용접"


def test_explicit_pair_wins_over_a_reversed_pair_of_an_earlier_glossary():
    indexes = create_terminology("ko", "en", {"용접": "welding"}).indexes
    indexes += create_terminology("en", "ko", {"welding": "웰딩"}).indexes
    [match] = Terminology(indexes).find_terms("welding", "en", "ko")
    assert match.entry.target_text == "웰딩"


def test_pair_of_another_target_language_is_ignored():
    assert create_terminology("ko", "en", {"용접": "welding"}).find_terms("용접", "ko", "vi") == []


def test_hints_start_with_recent_terms_and_are_bounded():
    hints = create_terminology("ko", "en", {f"용어{index}": "term" for index in range(99)}).list_hints(
        "ko", ["용어98"]
    )
    assert (hints[:2], len(hints)) == (["용어98", "용어0"], MAX_HINT_COUNT)


@pytest.mark.parametrize(
    ("word", "following_text", "expected_text"),
    [
        ("용접", "가 끝났다", "이 끝났다"),
        ("크레인", "를", "을"),
        ("안전모", "은 어디", "는 어디"),
        ("안전모", "과는", "와는"),
        ("용접", "로", "으로"),
        ("드릴", "으로", "로"),
        ("용접", "가스", "가스"),
        ("TIG", "를", "를"),
    ],
)
def test_particle_agrees_with_the_term(word, following_text, expected_text):
    assert repair_particle(word, following_text) == expected_text
