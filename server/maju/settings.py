"""Server configuration, read from environment variables and server/.env."""

from pathlib import Path
from typing import Annotated, TypeVar

from pydantic import BeforeValidator, Field, SecretStr, ValidationError
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict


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

    # Accounts
    secret_key: SecretStr = Field(min_length=32)
    token_lifetime_seconds: int = 900


SettingsType = TypeVar("SettingsType", bound=Settings)


def load_settings(settings_type: type[SettingsType]) -> SettingsType:
    """Exit with one line that names each missing or invalid environment variable."""
    try:
        return settings_type()
    except ValidationError as error:
        problems = [f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
        raise SystemExit(f"Invalid settings (see .env.example). {'; '.join(problems)}") from None
