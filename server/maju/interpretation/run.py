"""One attempt to interpret a turn: transcribe, then translate and synthesize sentence by sentence."""

import asyncio
import logging
from collections.abc import Awaitable, Callable
from dataclasses import dataclass, field
from functools import partial
from typing import TypedDict, TypeVar

from maju.engines.concurrency import EngineBusyError, Priority, limit_duration
from maju.engines.container import Engines
from maju.engines.engine_client import ENGINE_TIMEOUT_SECONDS
from maju.engines.errors import EngineError
from maju.engines.text_to_speech import NoVoiceError
from maju.engines.translator import TranslationTask
from maju.glossaries.terminology import Terminology
from maju.interpretation import service
from maju.interpretation.messages import (
    DoneMessage,
    FailedMessage,
    FailureStage,
    NoSpeechMessage,
    SentenceMessage,
    SpeechMessage,
    SpeechStatus,
    StartMessage,
    TextMessage,
    TranscriptMessage,
)
from maju.interpretation.sentences import get_sentence_separator
from maju.interpretation.translation import (
    TranslatedText,
    create_sentence_tasks,
    find_term_ranges,
    translate_sentence,
)
from maju.languages import LanguageCode
from maju.logs import measure_stage
from maju.schemas import ApiModel

logger = logging.getLogger(__name__)

Result = TypeVar("Result")
# A message, and the binary frame that must directly follow it.
Outbox = asyncio.Queue[tuple[ApiModel, bytes | None]]


class RunKey(TypedDict):
    turn_id: int
    run: int


@dataclass
class Turn:
    request: StartMessage | TextMessage
    terminology: Terminology
    pcm: bytearray = field(default_factory=bytearray)
    committed: asyncio.Event = field(default_factory=asyncio.Event)
    speculation_count: int = 0


class Run:
    def __init__(self, engines: Engines, turn: Turn, number: int, outbox: Outbox) -> None:
        self.number = number
        self._engines = engines
        self._turn = turn
        self._pcm = bytes(turn.pcm)
        self._key = RunKey(turn_id=turn.request.turn_id, run=number)
        self._outbox = outbox
        self._stage: FailureStage = "transcription"

    async def interpret_turn(self) -> None:
        """Send the results. The last message is done, noSpeech or failed."""
        try:
            text, source, target = await self._get_source_text()
            if not text:
                await self._send_message(NoSpeechMessage(type="noSpeech", **self._key))
                return
            self._stage = "translation"
            await self._interpret_text(text, source, target)
            await self._send_message(DoneMessage(type="done", **self._key))
        except Exception as error:
            logger.warning("%s failed", self._stage, exc_info=error)
            code = error.code if isinstance(error, EngineError) else "server_error"
            await self._send_message(FailedMessage(type="failed", stage=self._stage, code=code, **self._key))

    async def _get_source_text(self) -> tuple[str, LanguageCode, LanguageCode]:
        request = self._turn.request
        if isinstance(request, TextMessage):
            return request.text, request.source, request.target
        candidates = [request.source] if request.source else request.languages
        transcript = await self._call_engine(
            partial(
                service.transcribe_audio,
                self._engines,
                self._pcm,
                candidates,
                self._turn.terminology,
                request.context,
            )
        )
        first, second = request.languages
        return transcript.text, transcript.language, second if transcript.language == first else first

    async def _interpret_text(self, text: str, source: LanguageCode, target: LanguageCode) -> None:
        """Each sentence is synthesized while the next is translated."""
        tasks = create_sentence_tasks(
            text, source, target, self._turn.terminology, self._turn.request.context
        )
        await self._send_message(
            TranscriptMessage(
                type="transcript",
                text=text,
                source=source,
                target=target,
                sentence_count=len(tasks),
                term_ranges=find_term_ranges(text, source, target, self._turn.terminology),
                **self._key,
            )
        )
        translations: asyncio.Queue[str] = asyncio.Queue()
        synthesis = asyncio.create_task(self._synthesize_sentences(translations, len(tasks), target))
        try:
            for index, task in enumerate(tasks):
                sentence = await self._call_engine(partial(self._translate_sentence, task))
                translations.put_nowait(sentence.text)
                await self._send_message(
                    SentenceMessage(
                        type="sentence",
                        index=index,
                        text=sentence.text,
                        separator=get_sentence_separator(target) if index else "",
                        term_ranges=sentence.term_ranges,
                        has_number_mismatch=sentence.has_number_mismatch,
                        **self._key,
                    )
                )
            await synthesis
        finally:
            synthesis.cancel()

    async def _translate_sentence(self, task: TranslationTask, priority: Priority) -> TranslatedText:
        with measure_stage("translation"):
            async with limit_duration(ENGINE_TIMEOUT_SECONDS):
                return await translate_sentence(
                    self._engines.translator, task, self._turn.terminology, priority
                )

    async def _synthesize_sentences(
        self, translations: asyncio.Queue[str], count: int, language: LanguageCode
    ) -> None:
        options = self._turn.request.speech
        if options is None:
            return
        for index in range(count):
            text = await translations.get()
            try:
                clip = await self._call_engine(
                    partial(service.synthesize_speech, self._engines, text, language, options)
                )
            except (NoVoiceError, EngineError) as error:
                status: SpeechStatus = "noVoice" if isinstance(error, NoVoiceError) else "failed"
                await self._send_message(
                    SpeechMessage(type="speech", index=index, status=status, mime_type=None, **self._key)
                )
            else:
                message = SpeechMessage(
                    type="speech", index=index, status="ready", mime_type=clip.mime_type, **self._key
                )
                await self._send_message(message, clip.data)

    async def _call_engine(self, call: Callable[[Priority], Awaitable[Result]]) -> Result:
        """Before the commit, use only a free engine slot; without one, wait for the commit."""
        if not self._turn.committed.is_set():
            try:
                return await call(Priority.SPECULATIVE)
            except EngineBusyError:
                await self._turn.committed.wait()
        return await call(Priority.LIVE)

    async def _send_message(self, message: ApiModel, attachment: bytes | None = None) -> None:
        await self._outbox.put((message, attachment))
