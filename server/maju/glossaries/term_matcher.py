"""Dictionary lookup of terms in text. The cost depends on the text, not on the number of terms."""

from collections import defaultdict
from collections.abc import Iterable, Iterator, Sequence
from dataclasses import dataclass

from maju.glossaries.text_folding import FoldedText, fold_term, fold_text
from maju.glossaries.word_boundaries import find_term_end, is_term_start, list_inflected_forms
from maju.languages import LanguageCode


@dataclass(frozen=True, slots=True)
class TermEntry:
    """A term in the direction of one translation."""

    source_text: str
    target_text: str


@dataclass(frozen=True, slots=True)
class TermMatch:
    """`start` and `end` are indices of the searched text, and include an inflectional suffix."""

    start: int
    end: int
    entry: TermEntry


class TermMatcher:
    """Finds the `source_text` of entries. Among entries with the same folded text, the first wins."""

    def __init__(self, entries: Iterable[TermEntry], language: LanguageCode) -> None:
        self._language = language
        self._entries: dict[str, TermEntry] = {}
        for entry in entries:
            if key := fold_term(entry.source_text):
                self._entries.setdefault(key, entry)
        for key, entry in list(self._entries.items()):
            for inflected_key in list_inflected_forms(key, language):
                self._entries.setdefault(inflected_key, entry)
        self._key_lengths_by_initial: defaultdict[str, set[int]] = defaultdict(set)
        for key in self._entries:
            self._key_lengths_by_initial[key[0]].add(len(key))

    def iterate_candidates(self, folded: FoldedText) -> Iterator[tuple[int, TermMatch]]:
        """Yield every occurrence, overlapping ones too, with the length of its folded term."""
        for start, original_start in folded.start_indices.items():
            for length in self._key_lengths_by_initial.get(folded.text[start], ()):
                if start + length > len(folded.text):
                    continue
                entry = self._entries.get(folded.text[start : start + length])
                if entry is None or not is_term_start(folded.text, start, self._language):
                    continue
                end = find_term_end(folded.text, start, start + length, self._language)
                if end is not None and end in folded.end_indices:
                    yield length, TermMatch(original_start, folded.end_indices[end], entry)


def find_matches(text: str, matchers: Sequence[TermMatcher]) -> list[TermMatch]:
    """Return matches in text order, without overlaps. The longest term wins, then the earlier matcher."""
    if not matchers:
        return []
    folded = fold_text(text)
    candidates = [candidate for matcher in matchers for candidate in matcher.iterate_candidates(folded)]
    candidates.sort(key=lambda candidate: -candidate[0])
    matched_indices: set[int] = set()
    matches: list[TermMatch] = []
    for _, match in candidates:
        indices = range(match.start, match.end)
        if matched_indices.isdisjoint(indices):
            matched_indices.update(indices)
            matches.append(match)
    return sorted(matches, key=lambda match: match.start)
