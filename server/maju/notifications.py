"""Signals between processes over LISTEN/NOTIFY. A signal carries no data: subscribers reread rows."""

import asyncio
import logging
from collections.abc import Iterator
from contextlib import contextmanager

import psycopg
from sqlalchemy import func, make_url, select
from sqlalchemy.ext.asyncio import AsyncSession

from maju.database import CONNECT_TIMEOUT_SECONDS

CHANNEL = "maju_topics"
RECONNECT_DELAY_SECONDS = 1

logger = logging.getLogger(__name__)


async def notify_topic(session: AsyncSession, topic: str) -> None:
    """Signal topic's subscribers in every process when session commits."""
    await session.execute(select(func.pg_notify(CHANNEL, topic)))


class NotificationListener:
    def __init__(self, database_url: str) -> None:
        url = make_url(database_url).set(drivername="postgresql")
        self._connection_string = url.render_as_string(hide_password=False)
        self._signals: dict[str, set[asyncio.Event]] = {}

    @contextmanager
    def subscribe(self, topic: str) -> Iterator[asyncio.Event]:
        """Yield an event that is set on each notification. Clear it before rereading rows."""
        signal = asyncio.Event()
        signals = self._signals.setdefault(topic, set())
        signals.add(signal)
        try:
            yield signal
        finally:
            signals.remove(signal)
            if not signals:
                del self._signals[topic]

    async def listen_forever(self) -> None:
        while True:
            try:
                await self._listen_until_disconnected()
            except psycopg.OperationalError:
                logger.warning("notification listener disconnected")
                await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _listen_until_disconnected(self) -> None:
        async with await psycopg.AsyncConnection.connect(
            self._connection_string,
            autocommit=True,
            connect_timeout=CONNECT_TIMEOUT_SECONDS,
            keepalives_idle=30,
        ) as connection:
            await connection.execute(f"LISTEN {CHANNEL}")
            # Notifications sent before LISTEN are lost, so every subscriber rereads.
            for topic in self._signals:
                self._signal_topic(topic)
            async for notification in connection.notifies():
                self._signal_topic(notification.payload)

    def _signal_topic(self, topic: str) -> None:
        for signal in self._signals.get(topic, ()):
            signal.set()
