from collections.abc import Callable, Iterable
from typing import TypeVar

from maju.engines.chat_messages import estimate_tokens

Item = TypeVar("Item")


def truncate_text(text: str, token_budget: int) -> str:
    while text and estimate_tokens(text) > token_budget:
        text = text[: len(text) * 9 // 10]
    return text


def take_within_budget(
    items: Iterable[Item], count_tokens: Callable[[Item], int], token_budget: int
) -> list[Item]:
    """Return the longest prefix of items whose tokens fit token_budget."""
    taken = []
    for item in items:
        token_budget -= count_tokens(item)
        if token_budget < 0:
            break
        taken.append(item)
    return taken
