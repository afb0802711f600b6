import pytest

from maju.engines.companion import Riddle
from maju.games.riddles import contains_answer

PATH = "/companion/riddles"


async def post_move(user, path="", **body):
    return (await user.client.post(PATH + path, json=body)).json()


def build_riddle(answer, question, hints=("It is small.", "It is round.")):
    return Riddle(answer=answer, alternative_answers=[], question=question, hints=hints)


@pytest.fixture
async def player(user):
    """A user whose riddle has the answer "piano"."""
    await post_move(user, language="en")
    return user


async def test_the_answer_stays_on_the_server_until_solved(player):
    responses = [
        await post_move(player, "/hint"),
        await post_move(player, "/hint"),
        await post_move(player, "/guesses", text="door"),
        (await player.client.get(PATH)).json(),
    ]

    assert "piano" not in str(responses)


async def test_a_correct_guess_scores_and_reveals_the_answer(player):
    game = await post_move(player, "/guesses", text="Piano")

    assert (game["state"], game["score"], game["answer"]) == ("solved", 3, "piano")


async def test_each_available_hint_costs_a_point(player):
    for _ in range(3):
        await post_move(player, "/hint")

    assert (await post_move(player, "/guesses", text="piano"))["score"] == 1


async def test_a_revealed_answer_cannot_score(player):
    answer = (await post_move(player, "/give-up"))["answer"]

    assert (await post_move(player, "/guesses", text=answer))["code"] == "game_changed"


async def test_an_open_riddle_cannot_be_skipped(player):
    assert (await post_move(player, "/next"))["code"] == "game_changed"


async def test_the_game_ends_after_five_riddles(player):
    for _ in range(4):
        await post_move(player, "/give-up")
        await post_move(player, "/next")
    await post_move(player, "/give-up")

    assert (await post_move(player, "/next"))["code"] == "game_changed"


async def test_discards_a_riddle_that_repeats_or_states_its_answer(player, companion):
    companion.riddles = [
        build_riddle("Piano", "What has keys?"),
        build_riddle("egg", "What is an egg?"),
        build_riddle("coin", "What has a head and a tail?"),
    ]
    await post_move(player, "/give-up")

    assert (await post_move(player, "/next"))["question"] == "What has a head and a tail?"


async def test_drops_a_hint_that_states_the_answer(user, companion):
    companion.riddles = [
        build_riddle("coin", "What has a head and a tail?", ["It is a coin.", "It is round."])
    ]
    await post_move(user, language="en")

    assert (await post_move(user, "/hint"))["hints"] == ["It is round."]


@pytest.mark.parametrize(
    ("language", "text", "answer", "expected"),
    [
        ("en", "It's a Piano!", "piano", True),
        ("en", "eggs", "egg", True),
        ("en", "eggplant", "egg", False),
        ("ko", "정답은 수건이요", "수건", True),
        ("ko", "손수건", "수건", False),
        ("ja", "それはぴあのです", "ピアノ", True),
        ("th", "คือเงาครับ", "เงา", True),
    ],
)
def test_matches_a_guess_to_the_answer(language, text, answer, expected):
    assert contains_answer(text, answer, language) is expected
