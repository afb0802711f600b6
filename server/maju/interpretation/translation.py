"""The translation rule of every mode: protect terms, translate, enforce terms, check numbers."""

import asyncio
import unicodedata
from collections.abc import Sequence
from dataclasses import dataclass, replace

from maju.engines.concurrency import Priority
from maju.engines.translator import TranslationTask, Translator
from maju.glossaries.term_enforcement import (
    EnforcedText,
    append_missing_terms,
    enforce_terms,
    insert_placeholders,
    restore_placeholders,
)
from maju.glossaries.terminology import EMPTY_TERMINOLOGY, Terminology
from maju.interpretation.number_check import has_number_mismatch
from maju.interpretation.schemas import ContextTurn, TextRange
from maju.interpretation.sentences import get_sentence_separator, split_sentences
from maju.languages import LanguageCode


@dataclass(frozen=True)
class TranslatedText:
    text: str
    term_ranges: list[TextRange]
    has_number_mismatch: bool


def create_sentence_tasks(
    text: str,
    source: LanguageCode,
    target: LanguageCode,
    terminology: Terminology,
    context: Sequence[ContextTurn],
) -> list[TranslationTask]:
    text = unicodedata.normalize("NFC", text).strip()
    term_spans = [(match.start, match.end) for match in terminology.find_terms(text, source, target)]
    recent_turns = tuple((turn.language, turn.text) for turn in context)
    return [
        TranslationTask(
            text=sentence, source=source, target=target, utterance=text, recent_turns=recent_turns
        )
        for sentence in split_sentences(text, term_spans)
    ]


async def translate_sentence(
    translator: Translator, task: TranslationTask, terminology: Terminology, priority: Priority
) -> TranslatedText:
    if task.source == task.target:
        return TranslatedText(task.text, [], has_number_mismatch=False)
    enforced = await translate_with_terms(translator, task, terminology, priority)
    term_ranges = convert_to_ranges(enforced.text, enforced.term_spans)
    is_mismatch = has_number_mismatch(task.text, task.source, enforced.text, task.target)
    return TranslatedText(enforced.text, term_ranges, is_mismatch)


async def translate_with_terms(
    translator: Translator, task: TranslationTask, terminology: Terminology, priority: Priority
) -> EnforcedText:
    """Escalate from the method that reads best to the one that always works."""
    matches = terminology.find_terms(task.text, task.source, task.target)
    entries = list(dict.fromkeys(match.entry for match in matches))
    protected_task = replace(task, terms=tuple((entry.source_text, entry.target_text) for entry in entries))

    async def request_translation(attempt: TranslationTask) -> EnforcedText:
        return enforce_terms(
            await translator.translate_sentence(attempt, priority), entries, task.source, task.target
        )

    enforced = await request_translation(protected_task)
    if enforced.missing_entries:
        omitted_terms = tuple(entry.target_text for entry in enforced.missing_entries)
        enforced = await request_translation(replace(protected_task, omitted_terms=omitted_terms))
    if not enforced.missing_entries:
        return enforced
    placeholder_task = replace(
        task, text=insert_placeholders(task.text, matches), utterance="", has_placeholders=True
    )
    restored = restore_placeholders(await translator.translate_sentence(placeholder_task, priority), matches)
    return restored or append_missing_terms(enforced)


async def translate_text(
    translator: Translator,
    text: str,
    source: LanguageCode,
    target: LanguageCode,
    *,
    terminology: Terminology = EMPTY_TERMINOLOGY,
    context: Sequence[ContextTurn] = (),
    priority: Priority = Priority.LIVE,
) -> TranslatedText:
    """Translate the sentences of text concurrently, and join them."""
    if source == target:
        return TranslatedText(text, [], has_number_mismatch=False)
    pending_sentences = [
        asyncio.create_task(translate_sentence(translator, task, terminology, priority))
        for task in create_sentence_tasks(text, source, target, terminology, context)
    ]
    try:
        return join_sentences(await asyncio.gather(*pending_sentences), target)
    finally:
        for pending_sentence in pending_sentences:
            pending_sentence.cancel()


def join_sentences(sentences: Sequence[TranslatedText], language: LanguageCode) -> TranslatedText:
    text = ""
    term_ranges: list[TextRange] = []
    for sentence in sentences:
        text += get_sentence_separator(language) if text else ""
        offset = count_utf16_units(text)
        term_ranges += [
            TextRange(start=offset + item.start, end=offset + item.end) for item in sentence.term_ranges
        ]
        text += sentence.text
    return TranslatedText(text, term_ranges, any(sentence.has_number_mismatch for sentence in sentences))


def find_term_ranges(
    text: str, source: LanguageCode, target: LanguageCode, terminology: Terminology
) -> list[TextRange]:
    """Return the ranges of the glossary terms in the source text."""
    matches = terminology.find_terms(text, source, target)
    return convert_to_ranges(text, [(match.start, match.end) for match in matches])


def convert_to_ranges(text: str, spans: Sequence[tuple[int, int]]) -> list[TextRange]:
    return [
        TextRange(start=count_utf16_units(text[:start]), end=count_utf16_units(text[:end]))
        for start, end in spans
    ]


def count_utf16_units(text: str) -> int:
    return len(text.encode("utf-16-le")) // 2
