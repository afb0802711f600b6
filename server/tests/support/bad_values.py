"""Variants of a valid JSON value, each with one part replaced by a value that a server may mishandle."""

import re

BAD_TEXTS = ["", " ", "a\x00b", "a\ud800b", "\u202e\u0301\U0001f600%_\\'{0}(\r\n", "x" * 6_000]
BAD_NUMBERS = [-1, 0, 2**31, 2**63, 10**40, 0.5, float("nan"), float("inf")]
BAD_DATES = [
    "0001-01-01",
    "9999-12-31",
    "2027-02-30",
    "2027-01-11T09:12:00",
    "0001-01-01T00:00:00+23:59",
    "9999-12-31T23:59:59-23:59",
    10**18,
]
BAD_KEYS = ["\x00", "\ud800", "unknown"]
DATE_PATTERN = re.compile(r"\d{4}-\d\d-\d\d")
UUID_PATTERN = re.compile(r"[0-9a-f-]{36}")


def list_replacements(value):
    match value:
        case bool():
            return [None, "a\x00b"]
        case int() | float():
            return [None, "a\x00b", *BAD_NUMBERS]
        case list():
            return [None, {}, [], value * 2, value * 30]
        case dict():
            return [None, [], {}, *({**value, key: key} for key in BAD_KEYS)]
        case str() if DATE_PATTERN.match(value):
            return [None, "a\x00b", *BAD_DATES]
        case str() if UUID_PATTERN.fullmatch(value):
            return [None, "a\x00b", "a\ud800b", "00000000-0000-0000-0000-000000000000"]
    return [None, 1, *BAD_TEXTS]


def list_part_variants(value):
    """Return value once for each replacement of each of its members, at any depth."""
    if isinstance(value, dict):
        return [{**value, key: variant} for key in value for variant in list_variants(value[key])]
    if isinstance(value, list) and value:
        return [[variant, *value[1:]] for variant in list_variants(value[0])]
    return []


def list_variants(value):
    return [*list_replacements(value), *list_part_variants(value)]
