from datetime import datetime
from typing import Annotated
from uuid import UUID, uuid4

from pydantic import Field, StringConstraints

from maju.languages import LanguageCode
from maju.schemas import ApiModel
from maju.songs.models import SongState, SongStyle

MAX_LYRICS_LENGTH = 2_000


class SongCreate(ApiModel):
    id: UUID = Field(default_factory=uuid4, description="Sending an id again returns the same song.")
    lyrics: Annotated[
        str, StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_LYRICS_LENGTH)
    ]
    style: SongStyle
    language: LanguageCode | None = Field(default=None, description="Defaults to the interface language.")


class SongResponse(ApiModel):
    id: UUID
    title: str
    lyrics: str
    style: SongStyle
    language: LanguageCode
    state: SongState
    audio_url: str | None
    created_at: datetime
