"""Sentence segmentation. A missed boundary only delays speech; a wrong one harms the translation."""

import math
from collections.abc import Sequence

import regex

from maju.languages import LanguageCode

# Bounds the engine calls that one text can cause.
MAX_SENTENCE_COUNT = 16

_ABBREVIATIONS = (
    "mr|mrs|ms|dr|prof|st|no|nr|vs|etc|approx|sr|sra|dra|mme|bzw|ca|co|inc|ltd|jl|tp|ул|им|см|рис"
)
_CLOSING_MARKS = r"""["'”’»」』)]*"""
# A period after an abbreviation, an initial or a short number (a German ordinal) is not a boundary.
_PERIOD = rf"(?<!\b(?i:{_ABBREVIATIONS})|\b[\p{{Lu}}\p{{Ll}}]|\b\d{{1,2}}|\.)\."
_BOUNDARY_PATTERN = regex.compile(
    rf"(?:{_PERIOD}|[!?؟۔।॥]){_CLOSING_MARKS}\s+(?![\s\p{{Ll}}])|[。！？။។]+(?![」』”])\s*|\s*\n\s*"
)
_UNSPACED_LANGUAGES: frozenset[LanguageCode] = frozenset({"ja", "zh"})


def split_sentences(text: str, protected_spans: Sequence[tuple[int, int]] = ()) -> list[str]:
    """Split `text`, but never inside one of the (start, end) `protected_spans`."""
    boundaries = [
        match.end()
        for match in _BOUNDARY_PATTERN.finditer(text)
        if not any(start < match.end() < end for start, end in protected_spans)
    ]
    step = math.ceil((len(boundaries) + 1) / MAX_SENTENCE_COUNT)
    boundaries = boundaries[step - 1 :: step]
    sentences = (
        text[start:end].strip() for start, end in zip([0, *boundaries], [*boundaries, len(text)], strict=True)
    )
    return [sentence for sentence in sentences if sentence]


def get_sentence_separator(language: LanguageCode) -> str:
    return "" if language in _UNSPACED_LANGUAGES else " "
