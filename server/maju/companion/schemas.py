from datetime import date, datetime
from typing import Annotated, Literal, Self
from uuid import UUID, uuid4

from pydantic import Base64Bytes, Field, StringConstraints, model_validator

from maju.companion.models import Role
from maju.languages import LanguageCode
from maju.memories.schemas import MemoryRecord
from maju.schemas import MAX_TEXT_LENGTH, ApiModel

MAX_INSTRUCTION_LENGTH = 1_000
MAX_LUNAR_OCCURRENCE_COUNT = 200


class CompanionMessageCreate(ApiModel):
    id: UUID = Field(default_factory=uuid4, description="Sending an id again retries that message.")
    text: Annotated[str, StringConstraints(strip_whitespace=True, max_length=MAX_TEXT_LENGTH)] = ""
    image: Base64Bytes | None = Field(default=None, description="A JPEG, PNG, WebP or GIF photo in base64.")
    language: LanguageCode | None = Field(default=None, description="Defaults to the interface language.")
    local_date: date | None = Field(
        default=None, ge=date(2000, 1, 1), lt=date(2100, 1, 1), description="Defaults to the UTC date."
    )
    lunar_occurrences: dict[UUID, date] = Field(
        default_factory=dict,
        max_length=MAX_LUNAR_OCCURRENCE_COUNT,
        description="The next solar date of each lunar memory by its id, as the app's reminders have it.",
    )

    @model_validator(mode="after")
    def require_content(self) -> Self:
        if not self.text and not self.image:
            raise ValueError("text or image is required")
        return self


class CompanionMessageResponse(ApiModel):
    id: UUID
    sequence: int
    role: Role
    text: str
    language: LanguageCode
    reply_to_id: UUID | None
    image_url: str | None
    audio_url: str | None
    song_id: UUID | None
    created_at: datetime


class CompanionMessagePage(ApiModel):
    messages: list[CompanionMessageResponse] = Field(description="Oldest first.")
    has_older: bool


class CompanionExchange(ApiModel):
    type: Literal["exchange"]
    message: CompanionMessageResponse
    reply: CompanionMessageResponse


class ReplyDelta(ApiModel):
    type: Literal["delta"]
    text: str


class ReplyFailure(ApiModel):
    type: Literal["failure"]
    code: str


ReplyEvent = Annotated[ReplyDelta | CompanionExchange | ReplyFailure, Field(discriminator="type")]


class ExtractionResponse(ApiModel):
    memories: list[MemoryRecord] = Field(description="The memories that this call created or corrected.")
    has_more: bool = Field(description="Whether unread messages remain.")


class InstructionBody(ApiModel):
    text: Annotated[str, StringConstraints(strip_whitespace=True, max_length=MAX_INSTRUCTION_LENGTH)]
