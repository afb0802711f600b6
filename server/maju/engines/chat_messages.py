"""Chat messages, and an estimate of their size that needs no tokenizer."""

import base64
import math
from collections.abc import Iterable
from dataclasses import dataclass
from typing import Any, Literal

ASCII_CHARACTERS_PER_TOKEN = 3
MESSAGE_OVERHEAD_TOKENS = 8
IMAGE_TOKENS = 1_200


@dataclass(frozen=True)
class ChatImage:
    data: bytes
    media_type: str


@dataclass(frozen=True)
class ChatMessage:
    role: Literal["system", "user", "assistant"]
    text: str
    images: tuple[ChatImage, ...] = ()


def estimate_tokens(text: str) -> int:
    """Err on the high side: a character outside ASCII counts as one token."""
    ascii_count = len(text.encode("ascii", errors="ignore"))
    return math.ceil(ascii_count / ASCII_CHARACTERS_PER_TOKEN) + len(text) - ascii_count


def estimate_message_tokens(messages: Iterable[ChatMessage]) -> int:
    return sum(
        MESSAGE_OVERHEAD_TOKENS + estimate_tokens(message.text) + IMAGE_TOKENS * len(message.images)
        for message in messages
    )


def serialize_message(message: ChatMessage) -> dict[str, Any]:
    if not message.images:
        return {"role": message.role, "content": message.text}
    # Data URLs, because Ollama refuses remote ones.
    urls = [
        f"data:{image.media_type};base64,{base64.b64encode(image.data).decode()}" for image in message.images
    ]
    image_parts = [{"type": "image_url", "image_url": {"url": url}} for url in urls]
    return {"role": message.role, "content": [*image_parts, {"type": "text", "text": message.text}]}
