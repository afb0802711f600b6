"""Reads the numbers of a text. An ambiguous notation keeps all of its readings."""

import unicodedata
from dataclasses import dataclass
from decimal import Decimal
from functools import cache
from itertools import product

import regex

from maju.interpretation.number_words import get_multipliers, get_number_words
from maju.languages import LanguageCode

Reading = tuple[Decimal, ...]

# Languages that write a unit or particle directly after a number word.
_UNSPACED_LANGUAGES: frozenset[LanguageCode] = frozenset({"ja", "km", "ko", "lo", "my", "th", "zh"})
# Languages that may write the multiplier before the digits.
_PREFIX_MULTIPLIER_LANGUAGES: frozenset[LanguageCode] = frozenset({"my", "si"})
_BUDDHIST_ERA_LANGUAGES: frozenset[LanguageCode] = frozenset({"km", "lo", "th"})
_BUDDHIST_ERA_OFFSET = 543
_BUDDHIST_ERA_YEARS = range(2400, 2700)
_AFTERNOON_HOURS = range(13, 25)
_MAX_GROUP_COUNT = 4

_NUMERAL = r"(?:\d{1,3}(?:[ ']\d{3}(?!\d))+(?:[.,]\d+)?|\d+(?:[.,]\d+)*)"
_GROUPED_INTEGER_PATTERN = regex.compile(r"[1-9]\d{0,2}(?:([., '])(?:\d{2}\1)*\d{3}(?:\1\d{3})*)")
_DECIMAL_PATTERN = regex.compile(r"(.+)[.,](\d+)")
_ZERO_MINUTES_PATTERN = regex.compile(r"(?<=\d)[:h]00(?!\d)")
_CLOCK_SUFFIX_PATTERN = regex.compile(r"[:h]| ?(?:시(?!간)|時(?!間)|点|h\b|uhr|heure|hora|час|giờ|น\.|цаг)")
_CLOCK_PREFIX_PATTERN = regex.compile(r"(?<=\b(?:las|pukul|jam|soat|сағат) )")
_MONTH_SUFFIX_PATTERN = regex.compile(r"월|月|(?:-р| дугаар| дүгээр) сар")
_MONTH_PREFIX_PATTERN = regex.compile(r"(?<=tháng )")


@dataclass(frozen=True, slots=True)
class Number:
    """`values` are the meanings of the whole notation: 1,500 is 1500 or 1.5.

    `alternatives` are other correct ways to render it: 3,5 as the list (3, 5), 15:00 as (3,).
    """

    digits: str
    values: frozenset[Decimal]
    alternatives: tuple[Reading, ...]
    is_month: bool


def parse_numbers(text: str, language: LanguageCode) -> list[Number]:
    text = _ZERO_MINUTES_PATTERN.sub(":", _normalize_text(text))
    return [_parse_number(match, text, language) for match in _get_number_pattern(language).finditer(text)]


def parse_number_words(text: str, language: LanguageCode) -> list[Decimal]:
    """Return the values of the common number words of `text`."""
    text = _get_number_pattern(language).sub(" ", _normalize_text(text))
    words = _get_normalized_words(language)
    return [Decimal(words[match[0]]) for match in _get_word_pattern(language).finditer(text)]


def _normalize_text(text: str) -> str:
    text = regex.sub(r"\d", lambda match: str(int(match[0])), text)
    text = regex.sub(r"[\u00a0\u2009\u202f]", " ", unicodedata.normalize("NFC", text).lower())
    return text.translate(str.maketrans("٫٬．：’‘ʻ", ".,.:'''"))


@cache
def _get_normalized_words(language: LanguageCode) -> dict[str, int]:
    return {_normalize_text(word): value for word, value in get_number_words(language).items()}


@cache
def _get_word_pattern(language: LanguageCode) -> regex.Pattern[str]:
    left_boundary = r"\b" if language == "ko" or language not in _UNSPACED_LANGUAGES else ""
    right_boundary = "" if language in _UNSPACED_LANGUAGES else r"\b"
    return regex.compile(
        rf"{left_boundary}\L<words>{right_boundary}", words=list(_get_normalized_words(language))
    )


@cache
def _get_number_pattern(language: LanguageCode) -> regex.Pattern[str]:
    boundary = "" if language in _UNSPACED_LANGUAGES else r"\b"
    multiplier = rf"(?P<token>\L<multipliers>){boundary}"
    numeral = rf"(?P<token>{_NUMERAL})"
    # 만 5천 starts with a multiplier.
    has_prefix = language == "ko" or language in _PREFIX_MULTIPLIER_LANGUAGES
    prefix = rf"(?:\b{multiplier} ?)?" if has_prefix else ""
    return regex.compile(
        rf"{prefix}{numeral}(?:(?: ?{multiplier}){{1,3}}(?: ?{numeral})?){{0,{_MAX_GROUP_COUNT}}}",
        multipliers=[_normalize_text(word) for word in get_multipliers(language)],
    )


def _parse_number(match: regex.Match[str], text: str, language: LanguageCode) -> Number:
    tokens = match.captures("token")
    numerals = [token for token in tokens if token[0].isdigit()]
    digit_groups = regex.findall(r"\d+", match[0])
    values: set[Decimal] = set()
    alternatives: list[Reading] = [tuple(Decimal(group) for group in digit_groups)]
    for reading in product(*(_parse_numeral(numeral) for numeral in numerals)):
        terms = _apply_multipliers(tokens, reading, language)
        values.add(sum(terms, Decimal(0)))
        # A multiplier may be another word (만 also means "only"), and adjacent terms separate numbers.
        alternatives += [reading, terms]
        if language in _PREFIX_MULTIPLIER_LANGUAGES and len(terms) == 2 and not tokens[0][0].isdigit():
            values.add(terms[0] * terms[1])

    first_group, *other_groups = alternatives[0]
    is_clock_time = bool(
        _CLOCK_SUFFIX_PATTERN.match(text, match.end()) or _CLOCK_PREFIX_PATTERN.match(text, match.start())
    )
    if is_clock_time and first_group in _AFTERNOON_HOURS:
        alternatives.append((first_group - 12, *filter(None, other_groups)))
    if other_groups == [5]:
        # 1.5 hours as 1 hour 30 minutes.
        alternatives.append((first_group, Decimal(30)))
    if language in _BUDDHIST_ERA_LANGUAGES and first_group in _BUDDHIST_ERA_YEARS:
        alternatives.append((first_group - _BUDDHIST_ERA_OFFSET,))
    is_month = bool(
        _MONTH_SUFFIX_PATTERN.match(text, match.end()) or _MONTH_PREFIX_PATTERN.match(text, match.start())
    )
    return Number("".join(digit_groups), frozenset(values), tuple(alternatives), is_month)


def _parse_numeral(numeral: str) -> list[Decimal]:
    """Return no value for a notation that is not one number, such as the date 11.01.2027."""
    values = [Decimal(integer)] if (integer := _parse_integer(numeral)) else []
    if values and numeral.endswith("000"):
        return values
    if (match := _DECIMAL_PATTERN.fullmatch(numeral)) and (integer := _parse_integer(match[1])):
        values.append(Decimal(f"{integer}.{match[2]}"))
    return values


def _parse_integer(numeral: str) -> str | None:
    is_integer = numeral.isdigit() or _GROUPED_INTEGER_PATTERN.fullmatch(numeral)
    return regex.sub(r"\D", "", numeral) if is_integer else None


def _apply_multipliers(tokens: list[str], numeral_values: Reading, language: LanguageCode) -> Reading:
    """Return the terms of the sum: 1억 2천만 gives (100000000, 20000000)."""
    remaining_values = iter(numeral_values)
    terms: list[Decimal] = []
    for token in tokens:
        if token[0].isdigit():
            terms.append(next(remaining_values))
            continue
        multiplier = _get_normalized_words(language)[token]
        factor = terms.pop() if terms else Decimal(1)
        while terms and terms[-1] < multiplier:
            factor += terms.pop()
        terms.append(factor * multiplier)
    return tuple(terms)
