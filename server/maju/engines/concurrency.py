"""Limits the simultaneous requests that one process sends to an engine."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import AsyncExitStack, asynccontextmanager
from enum import Enum, auto

from maju.engines.errors import EngineError, EngineTimeoutError


class Priority(Enum):
    LIVE = auto()
    SPECULATIVE = auto()
    BACKGROUND = auto()


class EngineBusyError(EngineError):
    def __init__(self) -> None:
        super().__init__("no free engine slot for a speculative request")


class ConcurrencyLimiter:
    """Live requests queue for a slot, speculative ones never queue, and background ones leave one free."""

    def __init__(self, slot_count: int) -> None:
        self._slots = asyncio.Semaphore(slot_count)
        self._background_slots = asyncio.Semaphore(max(1, slot_count - 1))

    @asynccontextmanager
    async def acquire_slot(self, priority: Priority, timeout_seconds: float) -> AsyncIterator[None]:
        """timeout_seconds bounds the wait for the slot, not its use."""
        if priority is Priority.SPECULATIVE and self._slots.locked():
            raise EngineBusyError
        async with AsyncExitStack() as stack:
            if priority is Priority.BACKGROUND:
                await stack.enter_async_context(self._background_slots)
            async with limit_duration(timeout_seconds):
                await stack.enter_async_context(self._slots)
            yield


@asynccontextmanager
async def limit_duration(timeout_seconds: float) -> AsyncIterator[None]:
    try:
        async with asyncio.timeout(timeout_seconds):
            yield
    except TimeoutError as error:
        raise EngineTimeoutError(f"no engine response within {timeout_seconds} s") from error
