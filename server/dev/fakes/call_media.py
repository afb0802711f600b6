"""A CallMedia that reports a connection and carries no media."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from uuid import UUID

from dev.fakes.behavior import FakeControls
from maju.engines.call_media import ConnectionRole, IceCandidate, MediaConnected, MediaEvent


class FakeMediaSession:
    def __init__(self) -> None:
        self._events: asyncio.Queue[MediaEvent] = asyncio.Queue()

    async def publish_offer(self, sdp: str) -> None:
        self._events.put_nowait(MediaConnected(type="mediaConnected"))

    async def answer_offer(self, sdp: str) -> None:
        pass

    async def add_candidate(self, role: ConnectionRole, candidate: IceCandidate) -> None:
        pass

    async def receive_events(self) -> AsyncIterator[MediaEvent]:
        while True:
            yield await self._events.get()


class FakeCallMedia:
    def __init__(self, controls: FakeControls) -> None:
        self._controls = controls
        self.open_call_ids: set[UUID] = set()
        self.connected_member_ids: set[UUID] = set()

    @asynccontextmanager
    async def open_session(self, call_id: UUID, member_id: UUID) -> AsyncIterator[FakeMediaSession]:
        await self._controls.apply_behavior("call_media")
        self.open_call_ids.add(call_id)
        self.connected_member_ids.add(member_id)
        try:
            yield FakeMediaSession()
        finally:
            self.connected_member_ids.remove(member_id)

    async def close_call(self, call_id: UUID) -> None:
        self.open_call_ids.discard(call_id)
