"""Seeded property tests: matching and enforcement never damage other text."""

import asyncio
from itertools import pairwise

import regex
from hypothesis import given, settings
from hypothesis import strategies as st

from maju.glossaries.term_enforcement import enforce_terms, insert_placeholders, restore_placeholders
from maju.glossaries.text_folding import fold_term
from maju.interpretation.translation import translate_text
from tests.support.terminology import ScriptedTranslator, create_terminology, list_underlined_texts

SEEDED = settings(derandomize=True, database=None, deadline=None, max_examples=300)

SOURCE_TERMS = ["arc", "arc weld", "용접", "용접봉", "배", "焊接", "หมวก", "لحام", "Straße", "a.b", "(x)"]
OTHER_FRAGMENTS = [
    "search",
    "ARC",
    "에서",
    "관",
    " ",
    "  ",
    ".",
    "\n",
    "😀",
    "e\u0301",
    "\u0301",
    "请",
    "เ",
    "ال",
    "15",
    "İ",
]
TERMS = {source_text: f"ΩT{index}Ω" for index, source_text in enumerate(SOURCE_TERMS)}

languages = st.sampled_from(["en", "ko", "zh", "th", "ar", "de"])
texts = st.lists(st.sampled_from(SOURCE_TERMS + OTHER_FRAGMENTS), max_size=12).map("".join)


def find_terms(text, language):
    return create_terminology(language, "fil", TERMS).find_terms(text, language, "fil")


def remove_spans_and_spaces(text, spans):
    kept_indices = set(range(len(text))).difference(*(range(start, end) for start, end in spans))
    return "".join(text[index] for index in sorted(kept_indices) if text[index] != " ")


@SEEDED
@given(texts, languages)
def test_matches_are_ordered_and_disjoint(text, language):
    assert all(first.end <= second.start for first, second in pairwise(find_terms(text, language)))


@SEEDED
@given(texts, languages)
def test_matches_cover_their_term_in_whole_graphemes(text, language):
    boundaries = {0, *(cluster.end() for cluster in regex.finditer(r"\X", text))}
    for match in find_terms(text, language):
        assert {match.start, match.end} <= boundaries
        assert fold_term(text[match.start : match.end]).startswith(fold_term(match.entry.source_text))


@SEEDED
@given(texts, languages)
def test_placeholders_change_only_the_matches(text, language):
    matches = find_terms(text, language)
    restored = restore_placeholders(insert_placeholders(text, matches), matches)
    assert [restored.text[start:end] for start, end in restored.term_spans] == [
        match.entry.target_text for match in matches
    ]
    assert remove_spans_and_spaces(restored.text, restored.term_spans) == remove_spans_and_spaces(
        text, [(match.start, match.end) for match in matches]
    )


@SEEDED
@given(st.text(st.characters(exclude_characters="Ω용접")), languages)
def test_translation_without_a_term_is_unchanged(translation, language):
    entries = [match.entry for match in find_terms("용접", language)]
    assert enforce_terms(translation, entries, language, "fil").text == translation


@SEEDED
@given(
    texts.filter(lambda text: "\n" not in text and "." not in text),
    texts,
    st.sampled_from(["", "⟦ZQ", "⟦ZQ9⟧", "[zq 0]"]),
)
def test_target_forms_appear_whatever_the_translator_returns(text, reply, damaged_placeholder):
    terminology = create_terminology("ko", "fil", TERMS)
    translator = ScriptedTranslator(reply, reply, reply + damaged_placeholder)
    result = asyncio.run(translate_text(translator, text, "ko", "fil", terminology=terminology))
    expected_texts = {match.entry.target_text for match in find_terms(text, "ko")}
    assert set(list_underlined_texts(result)) == expected_texts
    assert "zq" not in result.text.lower()
