from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import AfterValidator, Field, StringConstraints, model_validator

from maju.accounts.models import Plan
from maju.languages import LanguageCode
from maju.rooms.models import CallState, DialectId, ParticipantRole, RoomState, RoomType
from maju.schemas import ApiModel

MIN_CAPACITY = 2
CAPACITY_LIMITS: dict[Plan, int] = {"free": 4, "plus": 20}


def normalize_code(code: str) -> str:
    return "".join(code.split()).upper()


RoomCode = Annotated[str, StringConstraints(max_length=32), AfterValidator(normalize_code)]
DisplayName = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=30)]
RoomTitle = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=80)]


class RoomCreate(ApiModel):
    title: RoomTitle
    type: RoomType
    dialect: DialectId | None = None
    display_name: DisplayName
    language: LanguageCode

    @model_validator(mode="after")
    def check_dialect(self) -> Self:
        if (self.type == "dialect") != (self.dialect is not None):
            raise ValueError("dialect must be set if and only if type is dialect")
        return self


class RoomLookup(ApiModel):
    code: RoomCode


class RoomJoin(RoomLookup):
    display_name: DisplayName
    language: LanguageCode


class RoomUpdate(ApiModel):
    capacity: int = Field(ge=MIN_CAPACITY, le=CAPACITY_LIMITS["plus"])


class ParticipantUpdate(ApiModel):
    language: LanguageCode


class ParticipantResponse(ApiModel):
    user_id: UUID
    display_name: str
    language: LanguageCode
    role: ParticipantRole
    is_present: bool


class RoomFields(ApiModel):
    id: UUID
    host_id: UUID
    title: str
    type: RoomType
    dialect: DialectId | None
    capacity: int
    state: RoomState
    call_state: CallState
    created_at: datetime
    ended_at: datetime | None


class RoomResponse(RoomFields):
    code: str | None = Field(description="Only the host of an open room receives the code.")
    host_plan: Plan
    max_capacity: int
    participants: list[ParticipantResponse] = Field(description="The host and every present member.")
    file_count: int


class RoomSummary(RoomFields):
    participant_count: int
    languages: list[LanguageCode]
    has_left: bool


class RoomPage(ApiModel):
    rooms: list[RoomSummary]
    next_cursor: datetime | None


class RoomPreview(ApiModel):
    title: str
    type: RoomType
    host_name: str
    host_plan: Plan
    languages: list[LanguageCode]


class SharedFileResponse(ApiModel):
    id: UUID
    room_id: UUID
    uploader_id: UUID
    uploader_name: str
    name: str
    size_bytes: int
    url: str = Field(description="A short-lived signed path on this API.")
    created_at: datetime


class SharedFilePage(ApiModel):
    files: list[SharedFileResponse]
    next_cursor: datetime | None
