"""The Translator interface."""

from dataclasses import dataclass
from typing import Protocol

from maju.engines.concurrency import Priority
from maju.languages import LanguageCode


@dataclass(frozen=True, kw_only=True)
class TranslationTask:
    """One sentence of an utterance.

    terms are (source form, target form) pairs, and omitted_terms the target forms that a previous attempt
    lacked. recent_turns are (language, text) pairs, oldest first.
    """

    text: str
    source: LanguageCode
    target: LanguageCode
    utterance: str = ""
    recent_turns: tuple[tuple[LanguageCode, str], ...] = ()
    terms: tuple[tuple[str, str], ...] = ()
    omitted_terms: tuple[str, ...] = ()
    has_placeholders: bool = False


class Translator(Protocol):
    async def translate_sentence(self, task: TranslationTask, priority: Priority) -> str: ...
