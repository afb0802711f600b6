import pytest

from dev.fakes.behavior import FakeBehavior
from maju.engines.companion import WordProposal
from maju.games.models import WordChainGame
from maju.games.persistence import GameStateError, load_game, save_game

PATH = "/companion/word-chain"


async def play_word(user, text):
    return (await user.client.post(f"{PATH}/words", json={"text": text})).json()


@pytest.fixture
async def player(user):
    """A user whose game has opened with "apple"."""
    await user.client.post(PATH, json={"language": "en"})
    return user


async def test_another_user_has_no_game(player, create_user):
    assert (await (await create_user()).client.get(PATH)).status_code == 404


async def test_a_legal_word_scores_and_is_answered(player):
    game = await play_word(player, "egg")

    assert (game["words"], game["initials"], game["score"]) == (["apple", "egg", "garden"], ["n"], 2)


async def test_an_illegal_word_is_not_played(player):
    game = await play_word(player, "tiger")

    assert (game["violation"], game["words"]) == ("wrong_initial", ["apple"])


async def test_a_word_that_the_model_does_not_know_is_not_played(player, companion):
    companion.word_proposal = WordProposal(is_last_word_real=False, words=["zoo"])

    game = await play_word(player, "ezz")

    assert (game["violation"], game["words"]) == ("unknown_word", ["apple"])


async def test_skips_the_models_illegal_words(player, companion):
    companion.word_proposal = WordProposal(is_last_word_real=True, words=["tiger", "Eagle", "earth"])

    assert (await play_word(player, "eagle"))["words"][-1] == "earth"


async def test_the_player_wins_when_the_model_has_no_legal_word(player, companion):
    companion.word_proposal = WordProposal(is_last_word_real=True, words=["tiger"])

    game = await play_word(player, "egg")

    assert (game["state"], game["score"]) == ("won", 7)


async def test_a_hint_masks_the_end_of_a_legal_word(player):
    assert (await player.client.post(f"{PATH}/hint")).json()["hint"] == "eagl•"


async def test_a_hinted_word_scores_less(player):
    await player.client.post(f"{PATH}/hint")

    assert (await play_word(player, "egg"))["score"] == 1


async def test_no_word_can_follow_giving_up(player):
    await player.client.post(f"{PATH}/give-up")

    assert (await play_word(player, "egg"))["code"] == "game_changed"


async def test_a_new_game_keeps_the_best_score(player):
    await play_word(player, "egg")

    game = (await player.client.post(PATH, json={"language": "ko"})).json()

    assert (game["words"], game["score"], game["bestScore"]) == (["사과"], 0, 2)


async def test_an_engine_failure_leaves_the_turn_open(player, fake_controls):
    fake_controls.set_behavior("companion", FakeBehavior(outcome="timeout"))

    await play_word(player, "egg")

    assert (await player.client.get(PATH)).json()["words"] == ["apple"]


async def test_refuses_a_move_based_on_an_older_state(player, context):
    stale_game = await load_game(context, WordChainGame, player.id)
    await play_word(player, "egg")

    with pytest.raises(GameStateError):
        await save_game(context, stale_game)
