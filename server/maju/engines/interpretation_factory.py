"""Builds the chat client and the speech adapters from settings."""

import shutil

from maju.engines.chat_client import CHAT_COMPLETIONS_PATH, ChatClient
from maju.engines.engine_client import EngineClient, resolve_endpoint_url
from maju.engines.espeak_text_to_speech import EspeakTextToSpeech
from maju.engines.http_text_to_speech import SPEECH_PATH, HttpTextToSpeech
from maju.engines.routed_speech_to_text import RoutedSpeechToText
from maju.engines.settings import TranscriberEndpoint
from maju.engines.text_to_speech import RoutedTextToSpeech, TextToSpeech
from maju.engines.transcription_client import TRANSCRIPTION_PATHS, TranscriptionClient
from maju.languages import LanguageCode
from maju.settings import Settings

# Whisper windows long audio itself, so the default transcriber takes a whole utterance.
DEFAULT_TRANSCRIBER_MAX_DURATION_SECONDS = 90


def require_setting(name: str, value: str | None) -> str:
    if not value:
        raise SystemExit(f"Invalid settings (see .env.example). {name}: Field required")
    return value


def create_chat_client(settings: Settings) -> ChatClient:
    url = resolve_endpoint_url(require_setting("LLM_URL", settings.llm_url), CHAT_COMPLETIONS_PATH)
    client = EngineClient(url, settings.llm_concurrency, settings.llm_api_key)
    return ChatClient(client, settings.llm_model, settings.llm_context_tokens, settings.llm_supports_images)


def create_transcription_client(endpoint: TranscriberEndpoint) -> TranscriptionClient:
    url = resolve_endpoint_url(endpoint.url, TRANSCRIPTION_PATHS[endpoint.protocol])
    return TranscriptionClient(EngineClient(url, endpoint.concurrency), endpoint)


def create_speech_to_text(settings: Settings) -> RoutedSpeechToText:
    default_endpoint = TranscriberEndpoint(
        url=require_setting("STT_URL", settings.stt_url),
        protocol=settings.stt_protocol,
        model=settings.stt_model,
        max_duration_seconds=DEFAULT_TRANSCRIBER_MAX_DURATION_SECONDS,
        concurrency=settings.stt_concurrency,
    )
    overrides: dict[LanguageCode, TranscriptionClient] = {}
    for endpoint in settings.stt_overrides:
        overrides |= dict.fromkeys(endpoint.languages, create_transcription_client(endpoint))
    return RoutedSpeechToText(create_transcription_client(default_endpoint), overrides)


def create_text_to_speech(settings: Settings) -> RoutedTextToSpeech:
    synthesizers: list[TextToSpeech] = []
    if settings.tts_url:
        client = EngineClient(resolve_endpoint_url(settings.tts_url, SPEECH_PATH), settings.tts_concurrency)
        synthesizers.append(
            HttpTextToSpeech(client, settings.tts_model, settings.tts_languages, settings.tts_voices)
        )
    if settings.espeak_enabled and (executable_path := shutil.which("espeak-ng")):
        synthesizers.append(EspeakTextToSpeech(executable_path, settings.tts_concurrency))
    return RoutedTextToSpeech(synthesizers)
