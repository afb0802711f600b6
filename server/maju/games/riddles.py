"""The riddle game: five rounds, each worth one point less per hint."""

from uuid import UUID

import regex

from maju.context import AppContext
from maju.engines.companion import Riddle
from maju.engines.errors import EngineError
from maju.games.models import RiddleGame
from maju.games.persistence import GameStateError, find_or_create_game, load_game, save_game
from maju.games.schemas import RiddleResponse
from maju.games.word_chain_rules import normalize_word
from maju.languages import LanguageCode

ROUND_COUNT = 5
RIDDLE_POINTS = 3
MAX_ATTEMPT_COUNT = 3
MAX_USED_ANSWER_COUNT = 30
MAX_WRONG_GUESS_COUNT = 20
# These languages attach particles to a noun or write no spaces, so a word has no reliable end.
UNBOUNDED_LANGUAGES = {"ko", "ja", "zh", "th", "lo", "km", "my"}


def describe_game(game: RiddleGame) -> RiddleResponse:
    return RiddleResponse(
        language=game.language,
        score=game.score,
        best_score=game.best_score,
        state=game.state,
        round_number=game.round_number,
        round_count=ROUND_COUNT,
        question=game.question,
        hints=game.hints[: game.shown_hint_count],
        has_more_hints=game.shown_hint_count < len(game.hints),
        wrong_guesses=game.wrong_guesses,
        points=RIDDLE_POINTS - game.shown_hint_count,
        answer=None if game.state == "asking" else game.answers[0],
    )


async def start_game(context: AppContext, user_id: UUID, language: LanguageCode) -> RiddleResponse:
    game = await find_or_create_game(context, RiddleGame, user_id)
    game.language = language
    game.score = 0
    game.round_number = 0
    game.used_answers = game.used_answers or []
    return await _start_round(context, game)


async def start_next_round(context: AppContext, user_id: UUID) -> RiddleResponse:
    game = await load_game(context, RiddleGame, user_id)
    if game.state == "asking" or game.round_number == ROUND_COUNT:
        raise GameStateError(f"no round follows round {game.round_number} in state {game.state}")
    return await _start_round(context, game)


async def guess_answer(context: AppContext, user_id: UUID, guess: str) -> RiddleResponse:
    game = await _load_open_riddle(context, user_id)
    if any(contains_answer(guess, answer, game.language) for answer in game.answers):
        game.state = "solved"
        game.score += RIDDLE_POINTS - game.shown_hint_count
    else:
        game.wrong_guesses = [*game.wrong_guesses, guess][-MAX_WRONG_GUESS_COUNT:]
    await save_game(context, game)
    return describe_game(game)


async def show_hint(context: AppContext, user_id: UUID) -> RiddleResponse:
    game = await _load_open_riddle(context, user_id)
    game.shown_hint_count = min(game.shown_hint_count + 1, len(game.hints))
    await save_game(context, game)
    return describe_game(game)


async def give_up(context: AppContext, user_id: UUID) -> RiddleResponse:
    game = await _load_open_riddle(context, user_id)
    game.state = "revealed"
    await save_game(context, game)
    return describe_game(game)


def contains_answer(text: str, answer: str, language: LanguageCode) -> bool:
    """Match "It's a piano!" and "피아노요" to their answers, but not "eggplant" to "egg"."""
    pattern = regex.escape(normalize_word(answer))
    if language == "ko" or language not in UNBOUNDED_LANGUAGES:
        pattern = rf"\b{pattern}"
    if language not in UNBOUNDED_LANGUAGES:
        pattern = rf"{pattern}s?\b"
    return regex.search(pattern, normalize_word(text)) is not None


async def _load_open_riddle(context: AppContext, user_id: UUID) -> RiddleGame:
    game = await load_game(context, RiddleGame, user_id)
    if game.state != "asking":
        raise GameStateError(f"the riddle's state is {game.state}")
    return game


async def _start_round(context: AppContext, game: RiddleGame) -> RiddleResponse:
    riddle = await _create_riddle(context, game)
    game.state = "asking"
    game.round_number += 1
    game.question = riddle.question
    game.answers = [riddle.answer, *riddle.alternative_answers]
    game.hints = [hint for hint in riddle.hints if not contains_answer(hint, riddle.answer, game.language)]
    game.shown_hint_count = 0
    game.wrong_guesses = []
    game.used_answers = [*game.used_answers, riddle.answer][-MAX_USED_ANSWER_COUNT:]
    await save_game(context, game)
    return describe_game(game)


async def _create_riddle(context: AppContext, game: RiddleGame) -> Riddle:
    """Return a riddle that neither states its answer nor repeats an answer of this game."""
    game_answers = game.used_answers[len(game.used_answers) - game.round_number :]
    for _ in range(MAX_ATTEMPT_COUNT):
        riddle = await context.engines.companion.create_riddle(game.language, game.used_answers)
        is_repeated = normalize_word(riddle.answer) in map(normalize_word, game_answers)
        if not is_repeated and not contains_answer(riddle.question, riddle.answer, game.language):
            return riddle
    raise EngineError(f"the companion created no usable riddle in {MAX_ATTEMPT_COUNT} attempts")
