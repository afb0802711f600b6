"""Server configuration, read from environment variables and server/.env."""

from pathlib import Path
from typing import Annotated, Literal, TypeVar

from pydantic import BeforeValidator, Field, FilePath, SecretStr, ValidationError
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

from maju.engines.settings import VOXCPM2_LANGUAGES, TranscriberEndpoint, TranscriptionProtocol
from maju.languages import LanguageCode


def split_commas(value: str | list[str]) -> list[str]:
    items = value.split(",") if isinstance(value, str) else value
    return [item.strip() for item in items if item.strip()]


CommaSeparated = Annotated[list[str], NoDecode, BeforeValidator(split_commas)]


class Settings(BaseSettings):
    model_config = SettingsConfigDict(
        env_file=".env", env_ignore_empty=True, extra="ignore", hide_input_in_errors=True
    )

    # Process
    api_host: str = "127.0.0.1"
    api_port: int = 8000
    trusted_proxies: CommaSeparated = []
    cors_origins: CommaSeparated = []
    log_level: str = "INFO"

    # State
    database_url: str
    database_pool_size: int = 10
    celery_broker_url: str | None = None
    worker_concurrency: int = 8
    storage_directory: Path = Path("storage")
    storage_quota_bytes: int = 1_000_000_000

    # Calls
    janus_url: str | None = None
    janus_api_secret: SecretStr | None = None
    stun_urls: CommaSeparated = []
    turn_urls: CommaSeparated = []
    turn_secret: SecretStr | None = None

    # Accounts
    secret_key: SecretStr = Field(min_length=32)
    token_lifetime_seconds: int = 900

    # Mail
    smtp_host: str | None = None
    smtp_port: int | None = None
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_sender: str = ""

    # Speech to text
    stt_url: str | None = None
    stt_protocol: TranscriptionProtocol = "whisper.cpp"
    stt_model: str = "default"
    stt_concurrency: int = Field(default=2, ge=1)
    stt_overrides: list[TranscriberEndpoint] = []

    # Language model
    llm_url: str | None = None
    llm_model: str = "gemma4:26b"
    llm_api_key: SecretStr | None = None
    llm_context_tokens: int = Field(default=8_192, ge=2_048)
    llm_supports_images: bool = True
    llm_concurrency: int = Field(default=4, ge=1)

    # Text to speech
    tts_url: str | None = None
    tts_model: str = "voxcpm2"
    tts_languages: Annotated[list[LanguageCode], NoDecode, BeforeValidator(split_commas)] = VOXCPM2_LANGUAGES
    tts_voices: CommaSeparated = ["default"]
    tts_concurrency: int = Field(default=4, ge=1)
    espeak_enabled: bool = True

    # Songs
    song_url: str | None = None
    song_api_key: SecretStr | None = None

    # Plus
    store_application_id: str = "app.maju.interpreter"
    store_product_id: str = "maju_plus_monthly"
    store_allows_test_purchases: bool = False
    app_store_key_path: FilePath | None = None
    app_store_key_id: str | None = None
    app_store_issuer_id: str | None = None
    # Apple Root CA - G3
    app_store_root_sha256: str = "63343abfb89a6a03ebb57e9b3f5fa7be7c4f5c756f3017b3a8c488c3653e9179"
    google_play_key_path: FilePath | None = None


SettingsType = TypeVar("SettingsType", bound=Settings)


def load_settings(settings_type: type[SettingsType]) -> SettingsType:
    """Exit with one line that names each missing or invalid environment variable."""
    try:
        return settings_type()
    except ValidationError as error:
        problems = [f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
        raise SystemExit(f"Invalid settings (see .env.example). {'; '.join(problems)}") from None
