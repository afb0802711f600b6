"""The word chain game. The companion opens, and loses when it has no legal word left."""

import random
from collections.abc import Sequence
from uuid import UUID

import regex

from maju.context import AppContext
from maju.engines.errors import EngineError
from maju.errors import ApiError
from maju.games.models import WordChainGame
from maju.games.persistence import GameStateError, find_or_create_game, load_game, save_game
from maju.games.schemas import WordChainResponse
from maju.games.word_chain_rules import WordViolation, find_violation, get_allowed_initials
from maju.languages import LanguageCode

WORD_POINTS = 2
HINTED_WORD_POINTS = 1
WIN_POINTS = 5
MAX_WORD_COUNT = 200


def describe_game(game: WordChainGame, violation: WordViolation | None = None) -> WordChainResponse:
    return WordChainResponse(
        language=game.language,
        score=game.score,
        best_score=game.best_score,
        state=game.state,
        words=game.words,
        initials=get_allowed_initials(game.words[-1], game.language),
        hint=game.hint,
        violation=violation,
    )


async def start_game(context: AppContext, user_id: UUID, language: LanguageCode) -> WordChainResponse:
    _, opening_words = await _propose_legal_words(context, language, [])
    if not opening_words:
        raise EngineError(f"the companion proposed no legal opening word in language {language}")
    game = await find_or_create_game(context, WordChainGame, user_id)
    game.language = language
    game.state = "playing"
    game.words = [random.choice(opening_words)]
    game.score = 0
    game.hint = None
    await save_game(context, game)
    return describe_game(game)


async def play_word(context: AppContext, user_id: UUID, word: str) -> WordChainResponse:
    game = await _load_running_game(context, user_id)
    if violation := find_violation(word, game.words, game.language):
        return describe_game(game, violation)
    is_real_word, reply_words = await _propose_legal_words(context, game.language, [*game.words, word])
    if not is_real_word:
        return describe_game(game, WordViolation.UNKNOWN_WORD)

    game.score += HINTED_WORD_POINTS if game.hint else WORD_POINTS
    game.hint = None
    game.words = [*game.words, word]
    if reply_words and len(game.words) < MAX_WORD_COUNT:
        game.words = [*game.words, reply_words[0]]
    else:
        game.state = "won"
        game.score += WIN_POINTS
    await save_game(context, game)
    return describe_game(game)


async def show_hint(context: AppContext, user_id: UUID) -> WordChainResponse:
    game = await _load_running_game(context, user_id)
    if game.hint is None:
        _, words = await _propose_legal_words(context, game.language, game.words)
        if not words:
            raise ApiError(409, "no_hint", "the companion proposed no legal word")
        game.hint = mask_word(words[0])
        await save_game(context, game)
    return describe_game(game)


async def give_up(context: AppContext, user_id: UUID) -> WordChainResponse:
    game = await _load_running_game(context, user_id)
    game.state = "gave_up"
    await save_game(context, game)
    return describe_game(game)


def mask_word(word: str) -> str:
    """Hide the last third of word, and at least one grapheme."""
    graphemes = regex.findall(r"\X", word)
    hidden_count = max(1, len(graphemes) // 3)
    return "".join(graphemes[:-hidden_count]) + "•" * hidden_count


async def _load_running_game(context: AppContext, user_id: UUID) -> WordChainGame:
    game = await load_game(context, WordChainGame, user_id)
    if game.state != "playing":
        raise GameStateError(f"the game's state is {game.state}")
    return game


async def _propose_legal_words(
    context: AppContext, language: LanguageCode, played_words: Sequence[str]
) -> tuple[bool, list[str]]:
    """Return whether the last played word is real, and the proposed words that obey the rules."""
    initials = get_allowed_initials(played_words[-1], language) if played_words else []
    proposal = await context.engines.companion.propose_words(language, played_words, initials)
    words = [word.strip() for word in proposal.words if find_violation(word, played_words, language) is None]
    return proposal.is_last_word_real, words
