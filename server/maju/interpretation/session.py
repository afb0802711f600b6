"""The turns of one interpreter socket."""

import asyncio
from uuid import UUID

from fastapi import WebSocket
from pydantic import TypeAdapter

from maju.context import AppContext
from maju.engines.pcm import SAMPLE_WIDTH_BYTES
from maju.errors import ApiError
from maju.interpretation import service
from maju.interpretation.messages import (
    CancelMessage,
    CommitMessage,
    FailedMessage,
    InterpreterClientMessage,
    PauseMessage,
    PingMessage,
    PongMessage,
    ResumeMessage,
    StartMessage,
    TextMessage,
)
from maju.interpretation.run import Outbox, Run, Turn
from maju.limits.dependencies import ENGINE_CALLS, get_caller
from maju.limits.service import RateLimitError, consume_rate_limit
from maju.sockets import receive_frame, run_until_first_exit

MAX_TURN_COUNT = 8
# The rate limit counts turns, so this bounds the engine calls of one turn.
MAX_SPECULATION_COUNT = 20
MAX_OUTBOX_SIZE = 32
TURN_ID_BYTES = 4

CLIENT_MESSAGE_ADAPTER: TypeAdapter[InterpreterClientMessage] = TypeAdapter(InterpreterClientMessage)


class InterpreterSession:
    def __init__(self, context: AppContext, websocket: WebSocket, user_id: UUID) -> None:
        self._context = context
        self._websocket = websocket
        self._user_id = user_id
        self._turns: dict[int, Turn] = {}
        self._runs: dict[int, tuple[Run, asyncio.Task[None]]] = {}
        self._outbox: Outbox = asyncio.Queue(MAX_OUTBOX_SIZE)

    async def serve_client(self) -> None:
        # Fills the glossary cache before the first turn needs it.
        await service.load_terminology(self._context, self._user_id)
        try:
            await run_until_first_exit(self._receive_frames(), self._send_frames())
        finally:
            for turn_id in list(self._turns):
                self._remove_turn(turn_id)

    async def _send_frames(self) -> None:
        while True:
            message, attachment = await self._outbox.get()
            await self._websocket.send_text(message.model_dump_json())
            if attachment is not None:
                await self._websocket.send_bytes(attachment)

    async def _receive_frames(self) -> None:
        while True:
            frame = await receive_frame(self._websocket)
            if isinstance(frame, bytes):
                await self._append_audio(frame)
            else:
                await self._handle_message(CLIENT_MESSAGE_ADAPTER.validate_json(frame))

    async def _handle_message(self, message: InterpreterClientMessage) -> None:
        if isinstance(message, PingMessage):
            await self._outbox.put((PongMessage(type="pong"), None))
        elif isinstance(message, StartMessage | TextMessage):
            await self._open_turn(message)
        elif isinstance(message, CancelMessage):
            self._remove_turn(message.turn_id)
        elif turn := self._get_open_turn(message.turn_id):
            match message:
                case PauseMessage():
                    self._start_speculation(turn, message.run)
                case ResumeMessage():
                    self._cancel_run(message.turn_id)
                case CommitMessage():
                    self._commit_turn(turn, message.run)

    def _get_open_turn(self, turn_id: int) -> Turn | None:
        turn = self._turns.get(turn_id)
        return turn if turn and not turn.committed.is_set() else None

    async def _open_turn(self, request: StartMessage | TextMessage) -> None:
        self._remove_turn(request.turn_id)
        if len(self._turns) >= MAX_TURN_COUNT:
            await self._refuse_turn(request.turn_id, "too_many_turns")
            return
        try:
            await consume_rate_limit(self._context, ENGINE_CALLS, get_caller(self._websocket, self._user_id))
        except RateLimitError as error:
            await self._refuse_turn(request.turn_id, error.code)
            return
        turn = Turn(request, await service.load_terminology(self._context, self._user_id, request.terms))
        self._turns[request.turn_id] = turn
        if isinstance(request, TextMessage):
            self._commit_turn(turn, run_number=0)

    async def _append_audio(self, frame: bytes) -> None:
        if len(frame) < TURN_ID_BYTES or len(frame) % SAMPLE_WIDTH_BYTES:
            raise ApiError(422, "invalid_input", "a binary frame must be a turn id and 16-bit samples")
        turn_id = int.from_bytes(frame[:TURN_ID_BYTES], "little")
        if turn := self._get_open_turn(turn_id):
            turn.pcm += frame[TURN_ID_BYTES:]
            if len(turn.pcm) > service.MAX_AUDIO_BYTES:
                await self._refuse_turn(turn_id, "audio_too_long")

    def _start_speculation(self, turn: Turn, run_number: int) -> None:
        self._cancel_run(turn.request.turn_id)
        turn.speculation_count += 1
        if turn.speculation_count <= MAX_SPECULATION_COUNT:
            self._start_run(turn, run_number)

    def _commit_turn(self, turn: Turn, run_number: int) -> None:
        turn.committed.set()
        run, _ = self._runs.get(turn.request.turn_id, (None, None))
        if run is None or run.number != run_number:
            self._cancel_run(turn.request.turn_id)
            self._start_run(turn, run_number)

    def _start_run(self, turn: Turn, run_number: int) -> None:
        run = Run(self._context.engines, turn, run_number, self._outbox)

        async def complete_turn() -> None:
            await run.interpret_turn()
            await turn.committed.wait()
            del self._turns[turn.request.turn_id], self._runs[turn.request.turn_id]

        self._runs[turn.request.turn_id] = (run, asyncio.create_task(complete_turn()))

    def _cancel_run(self, turn_id: int) -> None:
        if turn_id in self._runs:
            _, task = self._runs.pop(turn_id)
            task.cancel()

    def _remove_turn(self, turn_id: int) -> None:
        self._cancel_run(turn_id)
        self._turns.pop(turn_id, None)

    async def _refuse_turn(self, turn_id: int, code: str) -> None:
        self._remove_turn(turn_id)
        await self._outbox.put(
            (FailedMessage(type="failed", turn_id=turn_id, run=0, stage="request", code=code), None)
        )
