"""Messages of the call socket."""

from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from maju.engines.call_media import ConnectionRole, IceCandidate, MediaEvent
from maju.schemas import ApiModel

MAX_SDP_LENGTH = 200_000


class PublisherOffer(ApiModel):
    type: Literal["publisherOffer"]
    sdp: str = Field(max_length=MAX_SDP_LENGTH)


class SubscriberAnswer(ApiModel):
    type: Literal["subscriberAnswer"]
    sdp: str = Field(max_length=MAX_SDP_LENGTH)


class CandidateFound(ApiModel):
    type: Literal["candidate"]
    role: ConnectionRole
    candidate: IceCandidate


class DevicesChanged(ApiModel):
    type: Literal["devices"]
    is_muted: bool
    is_camera_on: bool


class IceServer(ApiModel):
    urls: list[str]
    username: str = ""
    credential: str = ""


class CallJoined(ApiModel):
    type: Literal["joined"]
    ice_servers: list[IceServer]


class CallMemberResponse(ApiModel):
    id: UUID
    user_id: UUID
    is_muted: bool
    is_camera_on: bool


class CallMembers(ApiModel):
    """Sent on each change, and periodically as the socket's heartbeat."""

    type: Literal["members"]
    members: list[CallMemberResponse]


CallClientMessage = Annotated[
    PublisherOffer | SubscriberAnswer | CandidateFound | DevicesChanged, Field(discriminator="type")
]
CallServerMessage = Annotated[CallJoined | CallMembers | MediaEvent, Field(discriminator="type")]
