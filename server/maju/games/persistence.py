"""Loads and saves games. No lock is held between the two, because the engine works meanwhile."""

from typing import TypeVar
from uuid import UUID

from maju.accounts.models import User
from maju.context import AppContext
from maju.errors import ApiError, NotFoundError
from maju.games.models import Game

GameType = TypeVar("GameType", bound=Game)


class GameStateError(ApiError):
    def __init__(self, message: str) -> None:
        super().__init__(409, "game_changed", message)


async def _find_game(context: AppContext, game_type: type[GameType], user_id: UUID) -> GameType | None:
    async with context.database() as session:
        return await session.get(game_type, user_id)


async def load_game(context: AppContext, game_type: type[GameType], user_id: UUID) -> GameType:
    game = await _find_game(context, game_type, user_id)
    if game is None:
        raise NotFoundError("game")
    return game


async def find_or_create_game(context: AppContext, game_type: type[GameType], user_id: UUID) -> GameType:
    """A created game is not stored until save_game."""
    return await _find_game(context, game_type, user_id) or game_type(
        user_id=user_id, best_score=0, revision=0
    )


async def save_game(context: AppContext, game: Game) -> None:
    async with context.database.begin() as session:
        # The user's row is the lock, because a first game has no row yet.
        await session.get_one(User, game.user_id, with_for_update={"key_share": True})
        stored_game = await session.get(type(game), game.user_id)
        if stored_game and stored_game.revision != game.revision:
            raise GameStateError(f"another move changed revision {game.revision} first")
        game.revision += 1
        game.best_score = max(game.best_score, game.score)
        await session.merge(game)
