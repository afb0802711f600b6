"""One participant's room socket: the room's state, the missed utterances, then live events."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from fastapi import WebSocket
from pydantic import TypeAdapter, ValidationError
from sqlalchemy.ext.asyncio import AsyncSession

from maju.context import AppContext
from maju.errors import ApiError
from maju.limits.service import Caller, RateLimit, consume_rate_limit
from maju.rooms import service
from maju.rooms.errors import AbsentError, RoomLeftError
from maju.rooms.events import EVENT_PAGE_SIZE, find_utterance_sequence, list_utterances, lock_room
from maju.rooms.messages import (
    RoomBacklogMessage,
    RoomClientMessage,
    RoomRejectionMessage,
    RoomSignalMessage,
    RoomUtterance,
    SendSpeechStateMessage,
    SendUtteranceMessage,
    UtteranceReference,
)
from maju.rooms.models import Participant, Room
from maju.rooms.participants import (
    admit_participant,
    check_can_write,
    get_participant,
    get_room_and_participant,
    has_recent_presence,
)
from maju.rooms.queries import describe_room
from maju.rooms.relay import Frame, RoomRelays, Subscriber, serialize_room
from maju.rooms.utterances import add_utterance
from maju.sockets import receive_frame, run_until_first_exit

PING_INTERVAL_SECONDS = 10
RECEIVE_TIMEOUT_SECONDS = 3 * PING_INTERVAL_SECONDS
PING_TEXT = RoomSignalMessage(type="ping").model_dump_json()

SPEECH_STATES = RateLimit(name="room_speech_states", window=timedelta(minutes=1), per_subject=120)

CLIENT_MESSAGE_ADAPTER: TypeAdapter[RoomClientMessage] = TypeAdapter(RoomClientMessage)


@dataclass(frozen=True, kw_only=True)
class RoomSocket:
    websocket: WebSocket
    context: AppContext
    relays: RoomRelays
    room_id: UUID
    user_id: UUID

    async def serve(self, last_utterance_id: UUID | None) -> None:
        await run_until_first_exit(self._relay_room(last_utterance_id), self._send_pings())

    async def _send_pings(self) -> None:
        """Pings need no database, so an overloaded server does not make its clients reconnect."""
        while True:
            await asyncio.sleep(PING_INTERVAL_SECONDS)
            await self.websocket.send_text(PING_TEXT)

    async def _relay_room(self, last_utterance_id: UUID | None) -> None:
        admission_sequence = await self._admit()
        # Subscribing before reading the backlog leaves no gap; _send_frames skips the overlap.
        with self.relays.subscribe(self.room_id, self.user_id, admission_sequence) as subscriber:
            room, participant = await self._send_room()
            last_sequence = participant.leave_sequence or room.last_sequence
            await self._send_backlog(participant, last_utterance_id, last_sequence)
            await self.websocket.send_text(RoomSignalMessage(type="ready").model_dump_json())
            check_can_write(room, participant)
            await run_until_first_exit(
                self._send_frames(subscriber, last_sequence),
                self._receive_messages(subscriber),
                self._wait_until_dropped(subscriber),
            )

    @asynccontextmanager
    async def _open_read_session(self) -> AsyncIterator[AsyncSession]:
        """Holds an admission slot, so nothing may be sent to the client inside."""
        async with self.relays.admission_slots, self.relays.autocommit_database() as session:
            yield session

    async def _admit(self) -> int:
        """Make the user present, unless the room is read-only for them. Returns the last sequence."""
        async with self._open_read_session() as session:
            room, participant = await get_room_and_participant(session, self.room_id, self.user_id)
        # The usual reconnection changes nothing, so it does not make the room's speakers wait for a lock.
        if has_recent_presence(participant):
            return room.last_sequence
        async with self.context.database.begin() as session:
            room = await lock_room(session, self.room_id)
            participant = await get_participant(session, self.room_id, self.user_id)
            if room.state == "open" and (participant.status != "left" or participant.role == "host"):
                await admit_participant(session, room, participant)
            return room.last_sequence

    async def _send_room(self) -> tuple[Room, Participant]:
        async with self._open_read_session() as session:
            room, participant = await get_room_and_participant(session, self.room_id, self.user_id)
            description = await describe_room(session, room)
        await self.websocket.send_text(serialize_room(description, is_host=participant.role == "host"))
        return room, participant

    async def _send_backlog(
        self, participant: Participant, last_utterance_id: UUID | None, last_sequence: int
    ) -> None:
        after_sequence = participant.join_sequence
        if last_utterance_id:
            async with self._open_read_session() as session:
                resume_sequence = await find_utterance_sequence(session, self.room_id, last_utterance_id)
            after_sequence = max(after_sequence, resume_sequence or 0)
        while after_sequence < last_sequence:
            async with self._open_read_session() as session:
                page = await list_utterances(session, self.room_id, after_sequence, last_sequence)
            if page:
                utterances = [RoomUtterance.model_validate(utterance) for _, utterance in page]
                message = RoomBacklogMessage(type="backlog", utterances=utterances)
                await self.websocket.send_text(message.model_dump_json())
            if len(page) < EVENT_PAGE_SIZE:
                return
            after_sequence = page[-1][0]

    async def _send_frames(self, subscriber: Subscriber, sent_sequence: int) -> None:
        while True:
            frame = await subscriber.frames.get()
            if frame.sequence is not None and frame.sequence <= sent_sequence:
                continue
            await self.websocket.send_text(frame.text)
            if frame.is_final:
                raise await self._get_departure_error()

    async def _get_departure_error(self) -> ApiError:
        """Return the error whose code tells the client whether to reconnect."""
        async with self.context.database() as session:
            room, participant = await get_room_and_participant(session, self.room_id, self.user_id)
        check_can_write(room, participant)
        return RoomLeftError() if participant.status == "left" else AbsentError()

    async def _wait_until_dropped(self, subscriber: Subscriber) -> None:
        await subscriber.dropped.wait()
        raise AbsentError

    async def _receive_messages(self, subscriber: Subscriber) -> None:
        while True:
            try:
                async with asyncio.timeout(RECEIVE_TIMEOUT_SECONDS):
                    frame = await receive_frame(self.websocket)
            except TimeoutError:
                raise AbsentError from None
            try:
                await self._handle_message(CLIENT_MESSAGE_ADAPTER.validate_json(frame))
            except (ValidationError, ApiError) as error:
                # Closing would make the client send the same utterance again on every reconnection.
                # A frame without an id fails validation here, which closes the socket.
                utterance_id = UtteranceReference.model_validate_json(frame).id
                code = error.code if isinstance(error, ApiError) else "invalid_input"
                rejection = RoomRejectionMessage(type="rejected", utterance_id=utterance_id, code=code)
                subscriber.enqueue_frame(Frame(rejection.model_dump_json()))

    async def _handle_message(self, message: RoomClientMessage) -> None:
        if isinstance(message, SendUtteranceMessage):
            await add_utterance(
                self.context, self.relays.autocommit_database, self.room_id, self.user_id, message
            )
        elif isinstance(message, SendSpeechStateMessage):
            # The indicator is cosmetic, so a refused one is dropped without an answer.
            with suppress(ApiError):
                await consume_rate_limit(self.context, SPEECH_STATES, Caller(self.user_id, None))
                await service.report_speech_state(self.context, self.room_id, self.user_id, message)
