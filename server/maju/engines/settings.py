"""Types of the engine settings."""

from typing import Literal

from pydantic import BaseModel, ConfigDict, Field

from maju.languages import LanguageCode

TranscriptionProtocol = Literal["whisper.cpp", "openai"]

VOXCPM2_LANGUAGES: list[LanguageCode] = [
    "ko", "en", "ja", "zh", "vi", "fil", "th", "id", "my", "km", "lo", "hi", "ru", "ar", "fr", "de", "es",
]  # fmt: skip


class TranscriberEndpoint(BaseModel):
    """The defaults suit an override. Omnilingual ASR accepts audio under 40 seconds."""

    model_config = ConfigDict(extra="forbid")

    url: str
    languages: list[LanguageCode] = []
    protocol: TranscriptionProtocol = "openai"
    model: str = "default"
    max_duration_seconds: float = Field(default=38, ge=5)
    concurrency: int = Field(default=2, ge=1)
