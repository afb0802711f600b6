from typing import Annotated, Any
from uuid import UUID

from fastapi import APIRouter, Query, Request, Response, WebSocket

from maju.accounts.dependencies import CurrentUser
from maju.context import Context
from maju.engines.pcm import BYTES_PER_SECOND
from maju.interpretation import service
from maju.interpretation.capabilities import describe_capabilities
from maju.interpretation.schemas import (
    Capabilities,
    SpeechRequest,
    TranscriptionResponse,
    TranslationRequest,
    TranslationResponse,
)
from maju.interpretation.session import InterpreterSession
from maju.languages import LanguageCode
from maju.limits.dependencies import ENGINE_CALLS, KILOBYTE, limit_rate
from maju.sockets import serve_socket

BINARY_CONTENT: dict[str, Any] = {"schema": {"type": "string", "format": "binary"}}

router = APIRouter(tags=["interpretation"])


@router.get("/capabilities")
async def get_capabilities(context: Context) -> Capabilities:
    return describe_capabilities(context.engines)


@router.post(
    "/stt",
    max_body_size=service.MAX_AUDIO_BYTES + KILOBYTE,
    dependencies=[limit_rate(ENGINE_CALLS)],
    openapi_extra={
        "requestBody": {"required": True, "content": {"application/octet-stream": BINARY_CONTENT}}
    },
)
async def transcribe_audio(
    context: Context,
    user: CurrentUser,
    request: Request,
    languages: Annotated[list[LanguageCode], Query(min_length=1, max_length=2)],
    room_id: Annotated[UUID | None, Query(alias="roomId")] = None,
) -> TranscriptionResponse:
    """The body is 16 kHz mono 16-bit PCM or WAV. With two languages, the spoken one is detected."""
    terminology = await service.load_terminology(context, user.id, room_id=room_id)
    pcm = service.decode_audio(await request.body())
    transcript = await service.transcribe_audio(context.engines, pcm, languages, terminology)
    return TranscriptionResponse(
        text=transcript.text, language=transcript.language, duration_ms=len(pcm) * 1000 // BYTES_PER_SECOND
    )


@router.post("/translate", max_body_size=512 * KILOBYTE, dependencies=[limit_rate(ENGINE_CALLS)])
async def translate_text(
    context: Context, user: CurrentUser, body: TranslationRequest
) -> TranslationResponse:
    return await service.translate_to_targets(context, user.id, body)


@router.post(
    "/tts",
    max_body_size=64 * KILOBYTE,
    dependencies=[limit_rate(ENGINE_CALLS)],
    response_class=Response,
    responses={200: {"content": {"audio/mpeg": BINARY_CONTENT, "audio/wav": BINARY_CONTENT}}},
)
async def synthesize_speech(context: Context, body: SpeechRequest) -> Response:
    clip = await service.synthesize_speech(context.engines, body.text, body.language, body)
    return Response(clip.data, media_type=clip.mime_type)


@router.websocket("/interpreter")
async def serve_interpreter(context: Context, websocket: WebSocket) -> None:
    await serve_socket(
        websocket, context, lambda user: InterpreterSession(context, websocket, user.id).serve_client()
    )
