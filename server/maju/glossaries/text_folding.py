"""Comparison form of text, with a mapping back to the original indices."""

import unicodedata
from dataclasses import dataclass

import regex

_CLUSTER_PATTERN = regex.compile(r"\s+|\X")
_APOSTROPHES = "‘’ʻʼ`"
_ZERO_WIDTH_SPACE = "\u200b"
_ARABIC_TATWEEL_AND_VOWEL_MARKS = "\u0640\u064b\u064c\u064d\u064e\u064f\u0650\u0651\u0652"
_TRANSLATION_TABLE = str.maketrans(
    _APOSTROPHES, "'" * len(_APOSTROPHES), _ZERO_WIDTH_SPACE + _ARABIC_TATWEEL_AND_VOWEL_MARKS
)


@dataclass(frozen=True, slots=True)
class FoldedText:
    """`start_indices` and `end_indices` map grapheme boundaries of `text` to the original string."""

    text: str
    start_indices: dict[int, int]
    end_indices: dict[int, int]


def _fold_characters(text: str) -> str:
    return unicodedata.normalize("NFKC", text).casefold().translate(_TRANSLATION_TABLE)


def fold_term(text: str) -> str:
    """Remove differences of case, Unicode form, width and whitespace."""
    return " ".join(_fold_characters(text).split())


def fold_text(text: str) -> FoldedText:
    """Fold like `fold_term`, one grapheme cluster at a time so that no match can split a cluster."""
    clusters: list[str] = []
    start_indices: dict[int, int] = {}
    end_indices: dict[int, int] = {}
    length = 0
    for match in _CLUSTER_PATTERN.finditer(text):
        cluster = " " if match[0].isspace() else _fold_characters(match[0])
        if not cluster:
            continue
        clusters.append(cluster)
        start_indices[length] = match.start()
        length += len(cluster)
        end_indices[length] = match.end()
    return FoldedText("".join(clusters), start_indices, end_indices)
