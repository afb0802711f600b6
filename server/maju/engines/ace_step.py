"""SongMaker on the ACE-Step 1.5 API: submit a task, poll it, download its file."""

from typing import Any

import httpx
from pydantic import BaseModel, Field, RootModel, SecretStr

from maju.engines.audio_types import detect_audio_type
from maju.engines.chat_messages import estimate_tokens
from maju.engines.concurrency import limit_duration
from maju.engines.engine_client import (
    ENGINE_TIMEOUT_SECONDS,
    convert_http_errors,
    parse_engine_json,
    read_response_body,
)
from maju.engines.errors import EngineError
from maju.engines.song_maker import SongAudio, SongGenerationError
from maju.languages import LanguageCode
from maju.settings import Settings

STATUS_PENDING, STATUS_READY = 0, 1
AUDIO_PATH_PREFIX = "/v1/audio?"
MIN_DURATION_SECONDS = 30
MAX_DURATION_SECONDS = 240
# A token of lyrics is roughly one sung syllable.
SECONDS_PER_TOKEN = 0.4
LANGUAGE_CODE_OVERRIDES: dict[LanguageCode, str] = {"fil": "tl"}
UNSUPPORTED_LANGUAGES: frozenset[LanguageCode] = frozenset({"my", "km", "lo", "si", "uz", "kk", "mn"})


class SubmittedTask(BaseModel):
    task_id: str


class SubmitResponse(BaseModel):
    data: SubmittedTask


class TaskStatus(BaseModel):
    status: int
    # A JSON string that holds a TaskOutputs.
    result: str | None = None


class QueryResponse(BaseModel):
    data: list[TaskStatus] = Field(min_length=1)


class TaskOutput(BaseModel):
    file: str


class TaskOutputs(RootModel[list[TaskOutput]]):
    root: list[TaskOutput] = Field(min_length=1)


class AceStepSongMaker:
    def __init__(
        self, url: str, api_key: SecretStr | None, transport: httpx.AsyncBaseTransport | None = None
    ) -> None:
        headers = {"Authorization": f"Bearer {api_key.get_secret_value()}"} if api_key else {}
        # The engine is on the operator's own network, so proxy variables must not apply.
        self._http_client = httpx.AsyncClient(
            base_url=url,
            headers=headers,
            timeout=ENGINE_TIMEOUT_SECONDS,
            transport=transport,
            trust_env=False,
        )

    async def submit_song(self, lyrics: str, style: str, language: LanguageCode) -> str:
        duration_seconds = MIN_DURATION_SECONDS + round(estimate_tokens(lyrics) * SECONDS_PER_TOKEN)
        body: dict[str, Any] = {
            "prompt": style,
            "lyrics": lyrics,
            "audio_duration": min(duration_seconds, MAX_DURATION_SECONDS),
            "audio_format": "mp3",
            "batch_size": 1,
            # With use_format the engine rewrites the user's lyrics.
            "use_format": False,
        }
        if language not in UNSUPPORTED_LANGUAGES:
            body["vocal_language"] = LANGUAGE_CODE_OVERRIDES.get(language, language)
        return parse_engine_json(await self._send("POST", "/release_task", body), SubmitResponse).data.task_id

    async def fetch_song(self, task_id: str) -> SongAudio | None:
        """The engine reports an unknown task_id as pending, so the caller needs a deadline."""
        response = await self._send("POST", "/query_result", {"task_id_list": [task_id]})
        task = parse_engine_json(response, QueryResponse).data[0]
        if task.status == STATUS_PENDING:
            return None
        if task.status != STATUS_READY or not task.result:
            raise SongGenerationError(f"task {task_id} ended with status {task.status}")
        path = parse_engine_json(task.result, TaskOutputs).root[0].file
        # An absolute URL would carry the API key to another host.
        if not path.startswith(AUDIO_PATH_PREFIX):
            raise SongGenerationError(f"the file of task {task_id} is not under {AUDIO_PATH_PREFIX}")
        content = await self._send("GET", path)
        if media_type := detect_audio_type(content):
            return SongAudio(content, media_type)
        raise SongGenerationError(f"the file of task {task_id} is neither MP3 nor WAV")

    async def _send(self, method: str, path: str, body: dict[str, Any] | None = None) -> bytes:
        with convert_http_errors():
            async with (
                limit_duration(ENGINE_TIMEOUT_SECONDS),
                self._http_client.stream(method, path, json=body) as response,
            ):
                if not response.is_success:
                    raise EngineError(f"engine returned HTTP {response.status_code}")
                return await read_response_body(response)


def create_song_maker(settings: Settings) -> AceStepSongMaker | None:
    return AceStepSongMaker(settings.song_url, settings.song_api_key) if settings.song_url else None
