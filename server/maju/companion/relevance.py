"""Lexical relevance that needs neither a dictionary nor spaces between words."""

import math
import unicodedata
from collections.abc import Sequence

import regex

MAX_QUERY_TERM_COUNT = 64
STEM_LENGTH = 5

SEPARATOR_PATTERN = regex.compile(r"[\p{P}\n]")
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
    folded_texts = [_fold_text(text) for text in texts]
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
    """Return only the letters, marks and digits of `text`, case-folded, for equality checks."""
    return regex.sub(r"[^\p{L}\p{M}\p{N}]", "", _fold_text(text))


def _fold_text(text: str) -> str:
    """Every word of the result follows a space."""
    return " " + SEPARATOR_PATTERN.sub(" ", unicodedata.normalize("NFC", text).casefold())


def _split_ngrams(run: str, length: int) -> list[str]:
    return [run[start : start + length] for start in range(len(run) - length + 1)]
