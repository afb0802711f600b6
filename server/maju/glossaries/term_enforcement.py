"""Text operations that make the target forms of matched terms appear in a translation."""

from collections.abc import Sequence
from dataclasses import dataclass

import regex

from maju.glossaries.korean_particles import repair_particle
from maju.glossaries.term_matcher import TermEntry, TermMatch, TermMatcher, find_matches
from maju.glossaries.text_folding import fold_term
from maju.glossaries.word_boundaries import is_inside_word
from maju.languages import LanguageCode

# Translators change or drop the brackets and add spaces; the letters and the number usually survive.
_PLACEHOLDER_PATTERN = regex.compile(
    r"(?:[⟦\[【〚{<]+\s*)?ZQ[\s_-]*(\d{1,4})(?:\s*[⟧\]】〛}>]+)?", regex.IGNORECASE
)
_PLACEHOLDER_REMNANT_PATTERN = regex.compile(r"[⟦⟧]|ZQ", regex.IGNORECASE)


@dataclass(frozen=True, slots=True)
class EnforcedText:
    """`term_spans` are (start, end) indices of `text`; `missing_entries` have no target form in it."""

    text: str
    term_spans: tuple[tuple[int, int], ...]
    missing_entries: tuple[TermEntry, ...] = ()


def enforce_terms(
    translation: str, entries: Sequence[TermEntry], source: LanguageCode, target: LanguageCode
) -> EnforcedText:
    """Locate the target forms of `entries`, and replace source forms that were left untranslated."""
    if not entries:
        return EnforcedText(translation, ())
    target_matcher = TermMatcher(
        (TermEntry(entry.target_text, entry.target_text) for entry in entries), target
    )
    present_entries = {match.entry for match in find_matches(translation, [target_matcher])}
    absent_entries = [entry for entry in entries if not _has_target_form(entry, present_entries)]
    matches = find_matches(translation, [target_matcher, TermMatcher(absent_entries, source)])
    # A target form that is already present keeps the translator's case and inflection.
    replacements = [
        (match.start, match.end, match.entry.target_text if match.entry in absent_entries else None)
        for match in matches
    ]
    text, spans = _replace_spans(translation, replacements)
    applied_entries = {match.entry for match in matches}
    missing_entries = tuple(entry for entry in entries if not _has_target_form(entry, applied_entries))
    return EnforcedText(text, spans, missing_entries)


def _has_target_form(entry: TermEntry, found_entries: set[TermEntry]) -> bool:
    return any(fold_term(found.target_text) == fold_term(entry.target_text) for found in found_entries)


def insert_placeholders(text: str, matches: Sequence[TermMatch]) -> str:
    replacements = [(match.start, match.end, f"⟦ZQ{index}⟧") for index, match in enumerate(matches)]
    return _replace_spans(text, replacements)[0]


def restore_placeholders(translation: str, matches: Sequence[TermMatch]) -> EnforcedText | None:
    """Return None unless every placeholder is recognizable, since a damaged one cannot be removed."""
    placeholders = list(_PLACEHOLDER_PATTERN.finditer(translation))
    if {int(placeholder[1]) for placeholder in placeholders} != set(range(len(matches))):
        return None
    if _PLACEHOLDER_REMNANT_PATTERN.search(_PLACEHOLDER_PATTERN.sub(" ", translation)):
        return None
    replacements = [
        (placeholder.start(), placeholder.end(), matches[int(placeholder[1])].entry.target_text)
        for placeholder in placeholders
    ]
    return EnforcedText(*_replace_spans(translation, replacements))


def append_missing_terms(enforced: EnforcedText) -> EnforcedText:
    """Add each missing target form in parentheses after the sentence."""
    text, spans = enforced.text, list(enforced.term_spans)
    for target_text in dict.fromkeys(entry.target_text for entry in enforced.missing_entries):
        text += " ("
        spans.append((len(text), len(text) + len(target_text)))
        text += f"{target_text})"
    return EnforcedText(text, tuple(spans))


def _replace_spans(
    text: str, replacements: Sequence[tuple[int, int, str | None]]
) -> tuple[str, tuple[tuple[int, int], ...]]:
    """Apply ordered (start, end, replacement) triples, and return the new text and spans.

    A replacement of None keeps the span's text.
    """
    boundaries = [*(start for start, _, _ in replacements), len(text)]
    result = text[: boundaries[0]]
    spans: list[tuple[int, int]] = []
    for (start, end, replacement), next_start in zip(replacements, boundaries[1:], strict=True):
        term, following_text = text[start:end], text[end:next_start]
        if replacement is not None:
            term, following_text = replacement, repair_particle(replacement, following_text)
            if is_inside_word(result[-1:], term[0]):
                result += " "
            if is_inside_word(term[-1], following_text[:1]):
                following_text = f" {following_text}"
        spans.append((len(result), len(result) + len(term)))
        result += term + following_text
    return result, tuple(spans)
