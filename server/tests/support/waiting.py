import asyncio
import inspect

POLL_INTERVAL_SECONDS = 0.02


async def wait_until(predicate, timeout_seconds=20, poll_interval_seconds=POLL_INTERVAL_SECONDS):
    """Return the first truthy result of predicate, which may be asynchronous."""
    async with asyncio.timeout(timeout_seconds):
        while True:
            result = predicate()
            if result := await result if inspect.isawaitable(result) else result:
                return result
            await asyncio.sleep(poll_interval_seconds)
