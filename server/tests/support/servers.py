import asyncio
from contextlib import asynccontextmanager

from websockets.asyncio.client import connect

from maju.app import create_server
from maju.sockets import SUBPROTOCOL
from tests.support.waiting import wait_until


@asynccontextmanager
async def serve_app(app, settings, lifespan="on"):
    """Serve app on a free loopback port, and yield its host:port."""
    server = create_server(app, settings.model_copy(update={"api_port": 0}))
    server.config.lifespan = lifespan
    task = asyncio.create_task(server.serve())
    await wait_until(lambda: server.started)
    try:
        yield f"127.0.0.1:{server.servers[0].sockets[0].getsockname()[1]}"
    finally:
        server.should_exit = True
        await task


def connect_socket(server_address, path, token):
    return connect(f"ws://{server_address}{path}", subprotocols=[SUBPROTOCOL, token], proxy=None)
