"""Relays each room's event log to the sockets of this process.

One task per room reads new events once, serializes them once, and puts them in a bounded queue per
socket. It never waits for a socket, so a slow client delays no one.
"""

import asyncio
import logging
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager, suppress
from dataclasses import dataclass, field
from uuid import UUID

from sqlalchemy.ext.asyncio import async_sessionmaker

from maju.context import AppContext
from maju.conversations.models import Utterance
from maju.database import Database, create_database_engine
from maju.errors import NotFoundError
from maju.rooms.events import EVENT_PAGE_SIZE, get_room_topic, list_events, lock_room
from maju.rooms.messages import (
    RoomEventMessage,
    RoomParticipantsMessage,
    RoomUtterance,
    RoomUtteranceMessage,
)
from maju.rooms.models import Room, RoomEvent
from maju.rooms.participants import record_presence
from maju.rooms.queries import describe_room, restrict_room
from maju.rooms.schemas import RoomResponse
from maju.sockets import run_until_first_exit

HEARTBEAT_INTERVAL_SECONDS = 10
RETRY_DELAY_SECONDS = 1
# When a process dies, all its clients reconnect at once. They must not take the whole autocommit pool.
MAX_CONCURRENT_ADMISSIONS = 4
MAX_QUEUED_FRAMES = 2 * EVENT_PAGE_SIZE
STATE_EVENT_TYPES = {"join", "leave", "participants", "callState", "kick", "end", "file"}

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class Frame:
    """sequence is None for a frame that is not part of the log. A final frame ends the subscription."""

    text: str
    sequence: int | None = None
    is_final: bool = False


@dataclass(eq=False)
class Subscriber:
    user_id: UUID
    frames: asyncio.Queue[Frame] = field(default_factory=lambda: asyncio.Queue(MAX_QUEUED_FRAMES))
    # Set when the relay gives up on the socket. Its client reconnects and resumes from the log.
    dropped: asyncio.Event = field(default_factory=asyncio.Event)

    def enqueue_frame(self, frame: Frame) -> None:
        if self.frames.full():
            self.dropped.set()
        if not self.dropped.is_set():
            self.frames.put_nowait(frame)


def serialize_room(room: RoomResponse, *, is_host: bool) -> str:
    visible_room = restrict_room(room, is_host=is_host)
    return RoomParticipantsMessage(type="participants", room=visible_room).model_dump_json()


def serialize_event(event: RoomEvent, utterance: Utterance | None) -> str:
    if utterance:
        relayed_utterance = RoomUtterance.model_validate(utterance)
        return RoomUtteranceMessage(type="utterance", utterance=relayed_utterance).model_dump_json()
    return RoomEventMessage.model_validate(event).model_dump_json()


class RoomRelay:
    def __init__(
        self, context: AppContext, autocommit_database: Database, room_id: UUID, last_sequence: int
    ) -> None:
        self.subscribers: set[Subscriber] = set()
        self._context = context
        self._autocommit_database = autocommit_database
        self._room_id = room_id
        self._last_sequence = last_sequence

    async def relay_forever(self) -> None:
        # A heartbeat waits for the room's row lock and the main pool, so it has a task of its own.
        await run_until_first_exit(self._follow_log(), self._run_heartbeats())

    async def _follow_log(self) -> None:
        with self._context.notifications.subscribe(get_room_topic(self._room_id)) as signal:
            while True:
                signal.clear()
                try:
                    await self._relay_new_events()
                except Exception:
                    logger.exception("room relay failed; retrying")
                    await asyncio.sleep(RETRY_DELAY_SECONDS)
                    continue
                # The timeout recovers an event whose notification was lost.
                with suppress(TimeoutError):
                    async with asyncio.timeout(HEARTBEAT_INTERVAL_SECONDS):
                        await signal.wait()

    async def _run_heartbeats(self) -> None:
        while True:
            await asyncio.sleep(HEARTBEAT_INTERVAL_SECONDS)
            try:
                async with self._context.database.begin() as session:
                    room = await lock_room(session, self._room_id)
                    user_ids = {subscriber.user_id for subscriber in self.subscribers}
                    await record_presence(session, room, user_ids)
            except NotFoundError:
                for subscriber in self.subscribers:
                    subscriber.dropped.set()
            except Exception:
                logger.exception("room heartbeat failed")

    async def _relay_new_events(self) -> None:
        while await self._relay_event_page() == EVENT_PAGE_SIZE:
            pass

    async def _relay_event_page(self) -> int:
        async with self._autocommit_database() as session:
            events = await list_events(session, self._room_id, self._last_sequence)
            # The state goes first, so that a client knows the participant whom an event names.
            if any(event.type in STATE_EVENT_TYPES for event, _ in events):
                room = await session.get_one(Room, self._room_id)
                self._broadcast_room(await describe_room(session, room), room.last_sequence)
        for event, utterance in events:
            # A participants event only announces that the state has changed.
            if event.type != "participants":
                self._broadcast_event(event, utterance)
            self._last_sequence = event.sequence
        return len(events)

    def _broadcast_room(self, room: RoomResponse, sequence: int) -> None:
        host_frame = Frame(serialize_room(room, is_host=True), sequence)
        member_frame = Frame(serialize_room(room, is_host=False), sequence)
        for subscriber in self.subscribers:
            subscriber.enqueue_frame(host_frame if subscriber.user_id == room.host_id else member_frame)

    def _broadcast_event(self, event: RoomEvent, utterance: Utterance | None) -> None:
        text = serialize_event(event, utterance)
        departed_user_id = event.user_id if event.type in ("leave", "kick") else None
        for subscriber in self.subscribers:
            is_final = event.type == "end" or subscriber.user_id == departed_user_id
            subscriber.enqueue_frame(Frame(text, event.sequence, is_final))


class RoomRelays:
    """Runs a relay for each room that has a socket in this process."""

    def __init__(self, context: AppContext, autocommit_database: Database) -> None:
        self.autocommit_database = autocommit_database
        self.admission_slots = asyncio.Semaphore(MAX_CONCURRENT_ADMISSIONS)
        self._context = context
        self._relays: dict[UUID, tuple[RoomRelay, asyncio.Task[None]]] = {}

    @contextmanager
    def subscribe(self, room_id: UUID, user_id: UUID, last_sequence: int) -> Iterator[Subscriber]:
        """Queue every event that commits from now on. last_sequence is any committed sequence number."""
        if room_id not in self._relays:
            relay = RoomRelay(self._context, self.autocommit_database, room_id, last_sequence)
            self._relays[room_id] = (relay, asyncio.create_task(relay.relay_forever()))
        relay, task = self._relays[room_id]
        subscriber = Subscriber(user_id)
        relay.subscribers.add(subscriber)
        try:
            yield subscriber
        finally:
            relay.subscribers.remove(subscriber)
            if not relay.subscribers:
                task.cancel()
                del self._relays[room_id]


@asynccontextmanager
async def open_relays(context: AppContext) -> AsyncIterator[RoomRelays]:
    """Room sockets get their own pool, so that an utterance never queues behind requests or handshakes."""
    engine = create_database_engine(context.settings, is_autocommit=True)
    try:
        yield RoomRelays(context, async_sessionmaker(engine))
    finally:
        await engine.dispose()
