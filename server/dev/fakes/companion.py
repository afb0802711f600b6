"""A Companion with canned English and Korean replies, pattern-based extraction and fixed game content."""

import asyncio
import re
from collections.abc import AsyncGenerator, Sequence
from datetime import date

from dev.fakes.behavior import FakeControls
from dev.fakes.game_content import RIDDLES, WORDS
from dev.fakes.memory_extraction import extract_memories
from maju.companion.prompt import MEMORIES_HEADING
from maju.engines.chat_messages import ChatMessage
from maju.engines.companion import KnownMemory, MemoryProposal, Riddle, UserStatement, WordProposal
from maju.games.word_chain_rules import find_violation
from maju.languages import LanguageCode

WORD_DELAY_SECONDS = 0.015
MAX_PROPOSED_WORD_COUNT = 8

# Each pair is English, then Korean.
PHOTO_REPLY = ("What a nice photo! Where did you take it?", "멋진 사진이네요! 어디에서 찍었어요?")
DATE_REPLY = (
    "That’s a day to celebrate! Shall we write a song for it?",
    "뜻깊은 날이네요! 노래를 만들어 볼까요?",
)
RECALL_REPLY = ("Here is what I remember: {}", "제가 기억하는 내용이에요: {}")
NO_MEMORY_REPLY = ("Nothing yet. Tell me about yourself!", "아직 없어요. 당신의 이야기를 들려주세요!")
DEFAULT_REPLY = ("I’m listening. Tell me more!", "듣고 있어요. 더 이야기해 주세요!")
RECALL_PATTERN = re.compile(r"(?:do you remember|when is|기억|언제).*\?", re.IGNORECASE)


class FakeCompanion:
    prompt_token_budget = 7_500
    supports_images = True

    def __init__(self, controls: FakeControls) -> None:
        self._controls = controls

    async def stream_reply(self, messages: Sequence[ChatMessage]) -> AsyncGenerator[str, None]:
        await self._controls.apply_behavior("companion")
        for word in re.findall(r"\S+\s*", compose_reply(messages)):
            await asyncio.sleep(WORD_DELAY_SECONDS)
            yield word

    async def extract_memories(
        self, statements: Sequence[UserStatement], known_memories: Sequence[KnownMemory]
    ) -> list[MemoryProposal]:
        await self._controls.apply_behavior("companion")
        return extract_memories(statements, known_memories)

    async def propose_words(
        self, language: LanguageCode, played_words: Sequence[str], initials: Sequence[str]
    ) -> WordProposal:
        await self._controls.apply_behavior("companion")
        words = [
            word
            for word in WORDS.get(language, WORDS["en"])
            if not find_violation(word, played_words, language)
        ]
        # One opening word makes every game start alike, which browser tests rely on.
        word_count = MAX_PROPOSED_WORD_COUNT if played_words else 1
        return WordProposal(is_last_word_real=True, words=words[:word_count])

    async def create_riddle(self, language: LanguageCode, used_answers: Sequence[str]) -> Riddle:
        await self._controls.apply_behavior("companion")
        last_use_indexes = {answer: index for index, answer in enumerate(used_answers)}
        return min(
            RIDDLES.get(language, RIDDLES["en"]), key=lambda riddle: last_use_indexes.get(riddle.answer, -1)
        )


def compose_reply(messages: Sequence[ChatMessage]) -> str:
    system_text, message = messages[0].text, messages[-1]
    is_korean = "Reply in Korean" in system_text or re.search("[가-힣]", message.text) is not None
    if message.images:
        return PHOTO_REPLY[is_korean]
    if RECALL_PATTERN.search(message.text):
        memory_lines = system_text.partition(MEMORIES_HEADING)[2]
        return RECALL_REPLY[is_korean].format(memory_lines) if memory_lines else NO_MEMORY_REPLY[is_korean]
    proposals = extract_memories([UserStatement(message.text, date.min, "en")], [])
    return (DATE_REPLY if any(proposal.date for proposal in proposals) else DEFAULT_REPLY)[is_korean]
