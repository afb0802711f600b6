from fastapi import APIRouter

from maju.accounts.dependencies import CurrentUser
from maju.context import Context
from maju.games import riddles, word_chain
from maju.games.models import RiddleGame, WordChainGame
from maju.games.persistence import load_game
from maju.games.schemas import GameEntry, GameStart, RiddleResponse, WordChainResponse
from maju.limits.dependencies import ENGINE_CALLS, SMALL_BODY_SIZE, WRITES, limit_rate

router = APIRouter(prefix="/companion", tags=["games"], max_body_size=SMALL_BODY_SIZE)


@router.get("/word-chain")
async def get_word_chain(context: Context, user: CurrentUser) -> WordChainResponse:
    game = await load_game(context, WordChainGame, user.id)
    return word_chain.describe_game(game)


@router.post("/word-chain", dependencies=[limit_rate(ENGINE_CALLS)])
async def start_word_chain(context: Context, user: CurrentUser, body: GameStart) -> WordChainResponse:
    return await word_chain.start_game(context, user.id, body.language)


@router.post("/word-chain/words", dependencies=[limit_rate(ENGINE_CALLS)])
async def play_chain_word(context: Context, user: CurrentUser, body: GameEntry) -> WordChainResponse:
    return await word_chain.play_word(context, user.id, body.text)


@router.post("/word-chain/hint", dependencies=[limit_rate(ENGINE_CALLS)])
async def show_word_chain_hint(context: Context, user: CurrentUser) -> WordChainResponse:
    return await word_chain.show_hint(context, user.id)


@router.post("/word-chain/give-up", dependencies=[limit_rate(WRITES)])
async def give_up_word_chain(context: Context, user: CurrentUser) -> WordChainResponse:
    return await word_chain.give_up(context, user.id)


@router.get("/riddles")
async def get_riddle(context: Context, user: CurrentUser) -> RiddleResponse:
    game = await load_game(context, RiddleGame, user.id)
    return riddles.describe_game(game)


@router.post("/riddles", dependencies=[limit_rate(ENGINE_CALLS)])
async def start_riddles(context: Context, user: CurrentUser, body: GameStart) -> RiddleResponse:
    return await riddles.start_game(context, user.id, body.language)


@router.post("/riddles/guesses", dependencies=[limit_rate(WRITES)])
async def guess_riddle_answer(context: Context, user: CurrentUser, body: GameEntry) -> RiddleResponse:
    return await riddles.guess_answer(context, user.id, body.text)


@router.post("/riddles/hint", dependencies=[limit_rate(WRITES)])
async def show_riddle_hint(context: Context, user: CurrentUser) -> RiddleResponse:
    return await riddles.show_hint(context, user.id)


@router.post("/riddles/give-up", dependencies=[limit_rate(WRITES)])
async def give_up_riddle(context: Context, user: CurrentUser) -> RiddleResponse:
    return await riddles.give_up(context, user.id)


@router.post("/riddles/next", dependencies=[limit_rate(ENGINE_CALLS)])
async def start_next_riddle(context: Context, user: CurrentUser) -> RiddleResponse:
    return await riddles.start_next_round(context, user.id)
