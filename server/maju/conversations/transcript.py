"""Puts a conversation's lines into its summary language."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from maju.context import AppContext
from maju.conversations.models import Conversation, Utterance
from maju.engines.concurrency import Priority
from maju.engines.errors import EngineError
from maju.glossaries.terminology import Terminology
from maju.interpretation.translation import translate_text
from maju.languages import ENGLISH_NAMES, LanguageCode
from maju.sync.records import lock_records, save_records

# Translations are saved in groups, so a job that is interrupted does not start over.
GROUP_SIZE = 5


def format_transcript_line(utterance: Utterance, language: LanguageCode) -> str:
    speaker = utterance.speaker_name or f"{ENGLISH_NAMES[utterance.source_lang]} speaker"
    text = utterance.translations.get(language) or utterance.text
    return " ".join(f"{speaker}: {text}".split())


async def fill_missing_translations(
    context: AppContext, conversation: Conversation, utterances: Sequence[Utterance]
) -> None:
    """A line that fails keeps its original, so that it does not cost the user the summary."""
    language = conversation.summary_language
    untranslated = [
        utterance
        for utterance in utterances
        if utterance.source_lang != language and not utterance.translations.get(language)
    ]
    if not untranslated:
        return
    indexes = await context.terminology_cache.load_active_indexes(conversation.owner_id)
    for start in range(0, len(untranslated), GROUP_SIZE):
        group = untranslated[start : start + GROUP_SIZE]
        texts_by_id = await translate_utterances(context, group, language, Terminology(tuple(indexes)))
        # Nothing is saved if the translator is down or the note was deleted.
        if not await save_translations(context, conversation, texts_by_id):
            return


async def translate_utterances(
    context: AppContext, utterances: Sequence[Utterance], language: LanguageCode, terminology: Terminology
) -> dict[UUID, str]:
    texts_by_id = {}
    for utterance in utterances:
        try:
            translation = await translate_text(
                context.engines.translator,
                utterance.text,
                utterance.source_lang,
                language,
                terminology=terminology,
                priority=Priority.BACKGROUND,
            )
        except EngineError:
            continue
        texts_by_id[utterance.id] = translation.text
    return texts_by_id


async def save_translations(
    context: AppContext, conversation: Conversation, texts_by_id: dict[UUID, str]
) -> int:
    """Return the number of lines saved."""
    owner_id = conversation.owner_id
    async with context.database.begin() as session:
        await lock_records(session, owner_id)
        query = select(Utterance).where(Utterance.id.in_(texts_by_id), Utterance.owner_id == owner_id)
        utterances = (await session.scalars(query)).all()
        for utterance in utterances:
            new_translation = {conversation.summary_language: texts_by_id[utterance.id]}
            utterance.translations = utterance.translations | new_translation
        await save_records(session, owner_id, utterances)
    return len(utterances)
