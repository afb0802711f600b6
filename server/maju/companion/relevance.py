"""Lexical relevance that needs neither a dictionary nor spaces between words."""

import math
import unicodedata
from collections.abc import Sequence

import regex

MAX_QUERY_TERM_COUNT = 64
STEM_LENGTH = 5

SEPARATOR_PATTERN = regex.compile(r"[\p{P}\p{S}\n]")
RUN_PATTERN = regex.compile(
    r"(?P<hangul>\p{Hangul}+)"
    r"|(?P<ideographic>[\p{Han}\p{Hiragana}\p{Katakana}ー]+)"
    r"|(?P<unspaced>[\p{Thai}\p{Lao}\p{Khmer}\p{Myanmar}]+)"
    r"|(?P<word>[[\p{L}\p{M}\p{N}]--[\p{Hangul}\p{Han}\p{Hiragana}\p{Katakana}\p{Thai}]]{2,})",
    regex.VERSION1,
)


def extract_terms(text: str) -> list[str]:
    """Return distinct substrings to search for. A leading space anchors a term to the start of a word."""
    terms: list[str] = []
    for match in RUN_PATTERN.finditer(_fold_text(text)):
        run = match.group()
        if match.lastgroup == "hangul":
            # The first syllable finds a one-syllable noun behind its particle: 딸 in 딸은.
            terms += [f" {run[0]}", *_split_ngrams(run, 2)]
        elif match.lastgroup == "ideographic":
            terms += [*regex.findall(r"\p{Han}", run), *_split_ngrams(run, 2)]
        elif match.lastgroup == "unspaced":
            terms += _split_ngrams(run, 3)
        else:
            terms.append(f" {run[:STEM_LENGTH]}")
    return list(dict.fromkeys(terms))


def score_texts(query: str, texts: Sequence[str]) -> list[float]:
    """Score each of `texts` by the terms that it shares with `query`; a rarer term weighs more."""
    folded_texts = _fold_texts(texts)
    scores = [0.0] * len(texts)
    for term in extract_terms(query)[:MAX_QUERY_TERM_COUNT]:
        matching_indexes = [index for index, text in enumerate(folded_texts) if term in text]
        weight = math.log(1 + len(texts) / max(len(matching_indexes), 1))
        for index in matching_indexes:
            scores[index] += weight
    return scores


def measure_coverage(text: str, containing_text: str) -> float:
    """Return the fraction of the terms of `text` that occur in `containing_text`."""
    terms = extract_terms(text)
    folded_text = _fold_text(containing_text)
    return sum(term in folded_text for term in terms) / max(len(terms), 1)


def strip_formatting(text: str) -> str:
    """Return text without case, spacing, punctuation and symbols, for equality checks."""
    return strip_formatting_of_texts([text])[0]


def strip_formatting_of_texts(texts: Sequence[str]) -> list[str]:
    return ["".join(text.split()) for text in _fold_texts(texts)]


def _fold_text(text: str) -> str:
    return _fold_texts([text])[0]


def _fold_texts(texts: Sequence[str]) -> list[str]:
    """Case-fold texts so that every word follows a space.

    One pass over the joined texts is several times faster than one per text. Stored text has no NUL.
    """
    joined_text = "".join(f" {text}\0" for text in texts)
    return SEPARATOR_PATTERN.sub(" ", unicodedata.normalize("NFC", joined_text).casefold()).split("\0")[:-1]


def _split_ngrams(run: str, length: int) -> list[str]:
    return [run[start : start + length] for start in range(len(run) - length + 1)]
