"""A TCP proxy in front of PostgreSQL. Stopping and starting it looks like a database restart."""

import asyncio
from contextlib import suppress

from sqlalchemy import make_url

from dev.databases import connect_to_cluster

CHUNK_SIZE = 65_536


async def copy_stream(reader, writer):
    with suppress(ConnectionError):
        while data := await reader.read(CHUNK_SIZE):
            writer.write(data)
            await writer.drain()
    writer.close()


class DatabaseProxy:
    def __init__(self, database_url):
        self._database_url = make_url(database_url)
        with connect_to_cluster(database_url) as connection:
            self._target_host, self._target_port = connection.info.host, connection.info.port
        self._server = None
        self._writers = set()
        self.is_available = True
        self.refused_count = 0

    async def start(self):
        """Return the database's address through the proxy."""
        self._server = await asyncio.start_server(self._relay_connection, "127.0.0.1", 0)
        url = self._database_url.difference_update_query(["host", "port"])
        port = self._server.sockets[0].getsockname()[1]
        return url.set(host="127.0.0.1", port=port).render_as_string(hide_password=False)

    def begin_outage(self):
        self.is_available = False
        for writer in self._writers:
            writer.transport.abort()
        self._writers.clear()

    def end_outage(self):
        self.is_available = True

    def close(self):
        self.begin_outage()
        self._server.close()

    async def _relay_connection(self, client_reader, client_writer):
        if not self.is_available:
            self.refused_count += 1
            client_writer.transport.abort()
            return
        self._writers.add(client_writer)
        if self._target_host.startswith("/"):
            connecting = asyncio.open_unix_connection(f"{self._target_host}/.s.PGSQL.{self._target_port}")
        else:
            connecting = asyncio.open_connection(self._target_host, self._target_port)
        reader, writer = await connecting
        await asyncio.gather(copy_stream(client_reader, writer), copy_stream(reader, client_writer))
