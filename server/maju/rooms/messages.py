"""Messages of the room socket. docs/rooms.md describes their order."""

from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, StringConstraints

from maju.languages import LanguageCode
from maju.rooms.schemas import RoomResponse
from maju.schemas import MAX_TEXT_LENGTH, ApiModel

MAX_DURATION_MS = 65_000
# Korean or Chinese text grows about threefold in an alphabetic language.
MAX_TRANSLATION_LENGTH = 3 * MAX_TEXT_LENGTH

UtteranceText = Annotated[
    str, StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_TEXT_LENGTH)
]
TranslationText = Annotated[str, StringConstraints(min_length=1, max_length=MAX_TRANSLATION_LENGTH)]


class UtteranceReference(ApiModel):
    id: UUID


class SendUtteranceMessage(UtteranceReference):
    """The client generates id, which makes a repeated send harmless. The server sets the speaker."""

    type: Literal["utterance"]
    source_lang: LanguageCode
    text: UtteranceText
    translations: dict[LanguageCode, TranslationText]
    duration_ms: int = Field(ge=0, le=MAX_DURATION_MS)


class SendSpeechStateMessage(ApiModel):
    type: Literal["speechStart", "speechEnd"]


class RoomPongMessage(ApiModel):
    type: Literal["pong"]


RoomClientMessage = Annotated[
    SendUtteranceMessage | SendSpeechStateMessage | RoomPongMessage, Field(discriminator="type")
]


class RoomUtterance(ApiModel):
    id: UUID
    speaker_id: UUID | None
    speaker_name: str | None
    source_lang: LanguageCode
    text: str
    translations: dict[LanguageCode, str]
    started_at: datetime
    duration_ms: int


class RoomParticipantsMessage(ApiModel):
    """The whole current state of the room, sent first and after each change."""

    type: Literal["participants"]
    room: RoomResponse


class RoomBacklogMessage(ApiModel):
    type: Literal["backlog"]
    utterances: list[RoomUtterance]


class RoomUtteranceMessage(ApiModel):
    """Also acknowledges the utterance to its speaker."""

    type: Literal["utterance"]
    utterance: RoomUtterance


class RoomEventMessage(ApiModel):
    """user_id is the participant whom the event concerns."""

    type: Literal[
        "join", "leave", "callState", "kick", "end", "file", "joinRefused", "speechStart", "speechEnd"
    ]
    user_id: UUID | None


class RoomRejectionMessage(ApiModel):
    type: Literal["rejected"]
    utterance_id: UUID
    code: str


class RoomSignalMessage(ApiModel):
    """ready follows the backlog. The client answers ping with pong."""

    type: Literal["ready", "ping"]


RoomServerMessage = Annotated[
    RoomParticipantsMessage
    | RoomBacklogMessage
    | RoomUtteranceMessage
    | RoomEventMessage
    | RoomRejectionMessage
    | RoomSignalMessage,
    Field(discriminator="type"),
]
