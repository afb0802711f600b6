"""The chat completions protocol of Ollama, llama.cpp and vLLM, shared by every language model adapter."""

from collections.abc import AsyncGenerator, Sequence
from contextlib import aclosing
from typing import Any

from pydantic import BaseModel, Field

from maju.engines.chat_messages import ChatMessage, estimate_message_tokens, serialize_message
from maju.engines.concurrency import Priority
from maju.engines.engine_client import ENGINE_TIMEOUT_SECONDS, EngineClient, ModelType, parse_engine_json
from maju.engines.errors import EngineError, EngineOutputError

CHAT_COMPLETIONS_PATH = "/v1/chat/completions"


class Content(BaseModel):
    content: str | None = None


class Choice(BaseModel):
    message: Content
    finish_reason: str | None = None


class Completion(BaseModel):
    choices: list[Choice] = Field(min_length=1)


class ChunkChoice(BaseModel):
    delta: Content = Content()


class CompletionChunk(BaseModel):
    """choices is empty in a usage chunk, and absent from an error event."""

    choices: list[ChunkChoice]


class ChatClient:
    """Methods raise EngineError. Without a temperature, the model's own default applies."""

    def __init__(self, client: EngineClient, model: str, context_tokens: int, supports_images: bool) -> None:
        self._client = client
        self._model = model
        self._context_tokens = context_tokens
        self.supports_images = supports_images

    def get_prompt_budget(self, max_tokens: int) -> int:
        """Return the tokens available to messages when the reply may take max_tokens."""
        return self._context_tokens - max_tokens

    async def complete_text(
        self,
        messages: Sequence[ChatMessage],
        *,
        max_tokens: int,
        temperature: float | None = None,
        priority: Priority = Priority.LIVE,
        timeout_seconds: float = ENGINE_TIMEOUT_SECONDS,
    ) -> str:
        body = self._build_body(messages, max_tokens, temperature)
        return await self._fetch_content(body, priority, timeout_seconds)

    async def complete_json(
        self,
        messages: Sequence[ChatMessage],
        result_type: type[ModelType],
        *,
        max_tokens: int,
        temperature: float | None = None,
        priority: Priority = Priority.LIVE,
        timeout_seconds: float = ENGINE_TIMEOUT_SECONDS,
    ) -> ModelType:
        json_schema = {
            "name": result_type.__name__,
            "strict": True,
            "schema": result_type.model_json_schema(),
        }
        body = self._build_body(messages, max_tokens, temperature)
        body["response_format"] = {"type": "json_schema", "json_schema": json_schema}
        return parse_engine_json(await self._fetch_content(body, priority, timeout_seconds), result_type)

    async def stream_text(
        self,
        messages: Sequence[ChatMessage],
        *,
        max_tokens: int,
        temperature: float | None = None,
        priority: Priority = Priority.LIVE,
        timeout_seconds: float = ENGINE_TIMEOUT_SECONDS,
    ) -> AsyncGenerator[str, None]:
        """Yield the reply in pieces. Reaching max_tokens ends it normally; a broken stream raises."""
        body = self._build_body(messages, max_tokens, temperature) | {"stream": True}
        async with aclosing(self._client.stream_lines(body, priority, timeout_seconds)) as lines:
            async for line in lines:
                field_name, _, data = line.partition(":")
                if field_name != "data":
                    continue
                if data.strip() == "[DONE]":
                    return
                for choice in parse_engine_json(data, CompletionChunk).choices:
                    if choice.delta.content:
                        yield choice.delta.content
        raise EngineError("chat stream ended before [DONE]")

    def _build_body(
        self, messages: Sequence[ChatMessage], max_tokens: int, temperature: float | None
    ) -> dict[str, Any]:
        # Ollama answers 200 in both cases, after truncating the prompt or ignoring the image.
        if estimate_message_tokens(messages) > self.get_prompt_budget(max_tokens):
            raise EngineError(f"prompt and max_tokens exceed LLM_CONTEXT_TOKENS ({self._context_tokens})")
        if not self.supports_images and any(message.images for message in messages):
            raise EngineError("a message has an image, but LLM_SUPPORTS_IMAGES is false")
        body = {
            "model": self._model,
            "messages": [serialize_message(message) for message in messages],
            # Ollama ignores max_completion_tokens.
            "max_tokens": max_tokens,
            # Ollama disables thinking by the first field; llama.cpp and vLLM by either.
            "reasoning_effort": "none",
            "chat_template_kwargs": {"enable_thinking": False},
        }
        return body if temperature is None else body | {"temperature": temperature}

    async def _fetch_content(self, body: dict[str, Any], priority: Priority, timeout_seconds: float) -> str:
        response = await self._client.post_json(body, priority, timeout_seconds)
        choice = parse_engine_json(response, Completion).choices[0]
        if choice.finish_reason == "length":
            raise EngineOutputError(f"reply was truncated at max_tokens ({body['max_tokens']})")
        content = (choice.message.content or "").strip()
        if not content:
            raise EngineOutputError("reply is empty")
        return content
