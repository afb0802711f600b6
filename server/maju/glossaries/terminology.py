"""The terms that apply to one request, from all of its glossaries."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from itertools import chain, zip_longest
from typing import NamedTuple

from maju.glossaries.term_matcher import TermEntry, TermMatch, TermMatcher, find_matches
from maju.languages import LanguageCode

MAX_HINT_COUNT = 30

Direction = tuple[LanguageCode, LanguageCode]


class TermRecord(NamedTuple):
    source_language: LanguageCode
    source_text: str
    target_language: LanguageCode
    target_text: str


class TermIndex:
    """The matchers of one glossary. Earlier records win over later ones."""

    def __init__(self, records: Sequence[TermRecord]) -> None:
        self.term_count = len(records)
        explicit_entries: defaultdict[Direction, list[TermEntry]] = defaultdict(list)
        reversed_entries: defaultdict[Direction, list[TermEntry]] = defaultdict(list)
        hints: defaultdict[LanguageCode, list[str]] = defaultdict(list)
        for source_language, source_text, target_language, target_text in records:
            source_text, target_text = source_text.strip(), target_text.strip()
            if not source_text or not target_text:
                continue
            explicit_entries[source_language, target_language].append(TermEntry(source_text, target_text))
            reversed_entries[target_language, source_language].append(TermEntry(target_text, source_text))
            hints[source_language].append(source_text)
            hints[target_language].append(target_text)
        self.explicit_matchers = _build_matchers(explicit_entries)
        self.reversed_matchers = _build_matchers(reversed_entries)
        self.hints = {language: texts[:MAX_HINT_COUNT] for language, texts in hints.items()}


def _build_matchers(entries: dict[Direction, list[TermEntry]]) -> dict[Direction, TermMatcher]:
    return {direction: TermMatcher(entries[direction], direction[0]) for direction in entries}


@dataclass(frozen=True, slots=True)
class Terminology:
    """An explicit pair wins over a reversed one; after that, an earlier index wins."""

    indexes: tuple[TermIndex, ...] = ()

    def find_terms(self, text: str, source: LanguageCode, target: LanguageCode) -> list[TermMatch]:
        matchers = [
            *(index.explicit_matchers.get((source, target)) for index in self.indexes),
            *(index.reversed_matchers.get((source, target)) for index in self.indexes),
        ]
        return find_matches(text, [matcher for matcher in matchers if matcher])

    def list_hints(self, language: LanguageCode, recent_terms: Iterable[str] = ()) -> list[str]:
        """Return transcriber hints: `recent_terms`, then the first terms of each glossary in turn."""
        interleaved = chain.from_iterable(
            zip_longest(*(index.hints.get(language, ()) for index in self.indexes))
        )
        return list(dict.fromkeys(filter(None, chain(recent_terms, interleaved))))[:MAX_HINT_COUNT]


EMPTY_TERMINOLOGY = Terminology()
