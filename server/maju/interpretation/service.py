"""Transcription, translation and synthesis, for the HTTP routes and the socket alike."""

import asyncio
from collections.abc import Sequence
from uuid import UUID

from maju.context import AppContext
from maju.engines.concurrency import Priority, limit_duration
from maju.engines.container import Engines
from maju.engines.engine_client import ENGINE_TIMEOUT_SECONDS
from maju.engines.errors import EngineError
from maju.engines.pcm import BYTES_PER_SECOND, SAMPLE_RATE_HZ, SAMPLE_WIDTH_BYTES, decode_wav, is_silent
from maju.engines.speech_to_text import Transcript, TranscriptionTask
from maju.engines.text_to_speech import AudioClip, SynthesisTask
from maju.errors import ApiError
from maju.glossaries.terminology import EMPTY_TERMINOLOGY, TermIndex, Terminology, TermRecord
from maju.interpretation.schemas import (
    ContextTurn,
    SpeechOptions,
    TermPair,
    TranslationAnnotations,
    TranslationRequest,
    TranslationResponse,
)
from maju.interpretation.translation import TranslatedText, translate_text
from maju.languages import LanguageCode
from maju.logs import measure_stage
from maju.rooms.queries import get_room_host_id

# A 60 s utterance with its pre-roll and trailing silence.
MAX_AUDIO_BYTES = 65 * BYTES_PER_SECOND


def decode_audio(body: bytes) -> bytes:
    """Return the PCM of a request body that is PCM or WAV."""
    try:
        pcm, sample_rate_hz = decode_wav(body) if body.startswith(b"RIFF") else (body, SAMPLE_RATE_HZ)
    except ValueError as error:
        raise ApiError(422, "invalid_audio", str(error)) from error
    if sample_rate_hz != SAMPLE_RATE_HZ or len(pcm) % SAMPLE_WIDTH_BYTES:
        raise ApiError(422, "invalid_audio", f"audio must be 16-bit samples at {SAMPLE_RATE_HZ} Hz")
    return pcm


async def load_terminology(
    context: AppContext, user_id: UUID, unsynced_terms: Sequence[TermPair] = (), room_id: UUID | None = None
) -> Terminology:
    """In order of precedence: the room host's glossaries, unsynced_terms, the user's glossaries."""
    records = [
        TermRecord(term.source_lang, term.source_text, term.target_lang, term.target_text)
        for term in unsynced_terms
    ]
    indexes = [TermIndex(records), *await context.terminology_cache.load_active_indexes(user_id)]
    if room_id is not None:
        async with context.database() as session:
            host_id = await get_room_host_id(session, room_id, user_id)
        if host_id != user_id:
            indexes = [*await context.terminology_cache.load_active_indexes(host_id), *indexes]
    return Terminology(tuple(indexes))


def list_hints(
    terminology: Terminology, language: LanguageCode, recent_turns: Sequence[ContextTurn]
) -> list[str]:
    """Few hints fit a transcriber's prompt, so the terms that the other person just used come first."""
    recent_terms: list[str] = []
    for turn in reversed(recent_turns):
        if turn.language != language:
            matches = terminology.find_terms(turn.text, turn.language, language)
            recent_terms += [match.entry.target_text for match in matches]
    return terminology.list_hints(language, recent_terms)


async def transcribe_audio(
    engines: Engines,
    pcm: bytes,
    languages: Sequence[LanguageCode],
    terminology: Terminology,
    recent_turns: Sequence[ContextTurn] = (),
    priority: Priority = Priority.LIVE,
) -> Transcript:
    if is_silent(pcm):
        return Transcript("", languages[0])
    hints = {language: list_hints(terminology, language, recent_turns) for language in languages}
    task = TranscriptionTask(pcm=pcm, languages=list(hints), hints=hints)
    with measure_stage("transcription"):
        async with limit_duration(ENGINE_TIMEOUT_SECONDS):
            return await engines.speech_to_text.transcribe_audio(task, priority)


async def translate_to_targets(
    context: AppContext, user_id: UUID, request: TranslationRequest
) -> TranslationResponse:
    """Raise only if no target could be translated."""
    terminology = EMPTY_TERMINOLOGY
    if request.apply_terms:
        terminology = await load_terminology(context, user_id, request.terms, request.room_id)
    results: dict[LanguageCode, TranslatedText] = {}
    errors: dict[LanguageCode, EngineError] = {}

    async def translate_to_target(target: LanguageCode) -> None:
        try:
            async with limit_duration(ENGINE_TIMEOUT_SECONDS):
                results[target] = await translate_text(
                    context.engines.translator,
                    request.text,
                    request.source,
                    target,
                    terminology=terminology,
                    context=request.context,
                )
        except EngineError as error:
            errors[target] = error

    with measure_stage("translation"):
        await asyncio.gather(*map(translate_to_target, dict.fromkeys(request.targets)))
    if errors and not results.keys() - {request.source}:
        raise next(iter(errors.values()))
    return TranslationResponse(
        translations={target: result.text for target, result in results.items()},
        annotations={
            target: TranslationAnnotations.model_validate(result) for target, result in results.items()
        },
        failed_targets=list(errors),
    )


async def synthesize_speech(
    engines: Engines,
    text: str,
    language: LanguageCode,
    options: SpeechOptions,
    priority: Priority = Priority.LIVE,
) -> AudioClip:
    task = SynthesisTask(text=text, language=language, voice=options.voice, speed=options.speed)
    with measure_stage("synthesis"):
        async with limit_duration(ENGINE_TIMEOUT_SECONDS):
            return await engines.text_to_speech.synthesize_speech(task, priority)
