"""Detects a number that changed in translation.

A number that is missing on one side may have been written as a word, so a change is reported only
when each side has a number in digits that the other side does not account for.
"""

from decimal import Decimal

from maju.interpretation.number_parser import Number, Reading, parse_number_words, parse_numbers
from maju.languages import LanguageCode

# Telephone and account numbers are regrouped freely; shorter digit strings are not (1.5 and 15).
_MIN_IDENTIFIER_LENGTH = 7
# The comparison is quadratic in the count of numbers, and no spoken sentence has this many digits.
_MAX_DIGIT_COUNT = 200


def has_number_mismatch(
    source_text: str, source: LanguageCode, target_text: str, target: LanguageCode
) -> bool:
    if not all(0 < sum(map(str.isdecimal, text)) <= _MAX_DIGIT_COUNT for text in (source_text, target_text)):
        return False
    source_numbers = parse_numbers(source_text, source)
    target_numbers = parse_numbers(target_text, target)
    # A month that one language writes as a number has a name in the other.
    if not (_has_month(source_numbers) and _has_month(target_numbers)):
        source_numbers = [number for number in source_numbers if not number.is_month]
        target_numbers = [number for number in target_numbers if not number.is_month]

    _remove_equal_numbers(source_numbers, target_numbers)
    _remove_alternative_renderings(source_numbers, target_numbers)
    _remove_alternative_renderings(target_numbers, source_numbers)
    _remove_numbers_written_as_words(source_numbers, parse_number_words(target_text, target))
    _remove_numbers_written_as_words(target_numbers, parse_number_words(source_text, source))

    return bool(source_numbers and target_numbers) and not _is_regrouped_identifier(
        source_numbers, target_numbers
    )


def _has_month(numbers: list[Number]) -> bool:
    return any(number.is_month for number in numbers)


def _remove_equal_numbers(numbers: list[Number], other_numbers: list[Number]) -> None:
    for number in list(numbers):
        if any(_remove_reading((value,), other_numbers) for value in number.values):
            numbers.remove(number)


def _remove_alternative_renderings(numbers: list[Number], other_numbers: list[Number]) -> None:
    for number in list(numbers):
        if any(_remove_reading(reading, other_numbers) for reading in number.alternatives):
            numbers.remove(number)


def _remove_reading(reading: Reading, numbers: list[Number]) -> bool:
    """Remove one number for each value of `reading`, or nothing if a value is absent."""
    remaining_numbers = list(numbers)
    for value in reading:
        number = next((number for number in remaining_numbers if value in number.values), None)
        if number is None:
            return False
        remaining_numbers.remove(number)
    numbers[:] = remaining_numbers
    return True


def _remove_numbers_written_as_words(numbers: list[Number], word_values: list[Decimal]) -> None:
    for value in word_values:
        _remove_reading((value,), numbers)


def _is_regrouped_identifier(source_numbers: list[Number], target_numbers: list[Number]) -> bool:
    source_digits = "".join(number.digits for number in source_numbers)
    target_digits = "".join(number.digits for number in target_numbers)
    return len(source_digits) >= _MIN_IDENTIFIER_LENGTH and source_digits == target_digits
