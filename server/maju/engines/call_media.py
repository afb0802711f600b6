"""The interface of the media server that carries calls.

A member has two peer connections: the publisher sends their tracks, and the subscriber receives
everyone else's.
"""

from collections.abc import AsyncIterator
from contextlib import AbstractAsyncContextManager
from typing import Literal, Protocol
from uuid import UUID

from pydantic import Field

from maju.schemas import ApiModel

ConnectionRole = Literal["publisher", "subscriber"]


class IceCandidate(ApiModel):
    candidate: str = Field(max_length=1_000)
    sdp_mid: str | None = Field(max_length=32)
    sdp_m_line_index: int | None = Field(ge=0, le=1_000)


class PublisherAnswer(ApiModel):
    type: Literal["publisherAnswer"]
    sdp: str


class SubscriberOffer(ApiModel):
    type: Literal["subscriberOffer"]
    sdp: str
    member_ids_by_mid: dict[str, UUID]


class MediaConnected(ApiModel):
    """The member's publisher connection is established."""

    type: Literal["mediaConnected"]


class SpeakingChanged(ApiModel):
    type: Literal["speaking"]
    member_id: UUID
    is_speaking: bool


MediaEvent = PublisherAnswer | SubscriberOffer | MediaConnected | SpeakingChanged


class MediaSession(Protocol):
    async def publish_offer(self, sdp: str) -> None: ...

    async def answer_offer(self, sdp: str) -> None: ...

    async def add_candidate(self, role: ConnectionRole, candidate: IceCandidate) -> None: ...

    def receive_events(self) -> AsyncIterator[MediaEvent]:
        """Raise EngineError when the session can no longer carry media."""


class CallMedia(Protocol):
    def open_session(self, call_id: UUID, member_id: UUID) -> AbstractAsyncContextManager[MediaSession]:
        """The member neither sends nor receives media after the context exits."""

    async def close_call(self, call_id: UUID) -> None: ...
