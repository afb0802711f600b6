import asyncio
from datetime import timedelta

import pytest
from httpx import ASGITransport, AsyncClient
from sqlalchemy import func, select, update

from maju.app import create_app
from maju.database import get_current_time
from maju.limits.models import RateWindow
from maju.limits.service import Caller, RateLimit, RateLimitError, check_rate_limit, consume_rate_limit
from maju.limits.tasks import purge_expired_rate_windows

LIMIT = RateLimit(name="test", window=timedelta(minutes=1), per_subject=2, per_ip=3)


async def count_allowed(context, callers):
    calls = [consume_rate_limit(context, LIMIT, caller) for caller in callers]
    return (await asyncio.gather(*calls, return_exceptions=True)).count(None)


async def expire_windows(context):
    async with context.database.begin() as session:
        await session.execute(update(RateWindow).values(expires_at=get_current_time() - LIMIT.window))


async def count_windows(context):
    async with context.database() as session:
        return await session.scalar(select(func.count()).select_from(RateWindow))


async def test_limit_is_exact_under_concurrent_use(context):
    assert await count_allowed(context, [Caller("user", "192.0.2.1")] * 10) == 2


async def test_new_users_share_the_limit_of_their_address(context):
    assert await count_allowed(context, [Caller(f"user{index}", "192.0.2.1") for index in range(5)]) == 3


async def test_refused_requests_do_not_exhaust_a_shared_address(context):
    await count_allowed(context, [Caller("first", "192.0.2.1")] * 10)
    assert await count_allowed(context, [Caller("second", "192.0.2.1")]) == 1


async def test_addresses_in_one_ipv6_network_share_a_limit(context):
    assert await count_allowed(context, [Caller(None, f"2001:db8::{index}") for index in range(5)]) == 3


async def test_limit_resets_after_its_window(context):
    await count_allowed(context, [Caller("user", None)] * 2)
    await expire_windows(context)
    assert await count_allowed(context, [Caller("user", None)] * 3) == 2


async def test_check_raises_once_the_limit_is_exhausted(context):
    await count_allowed(context, [Caller("user", None)] * 2)
    with pytest.raises(RateLimitError) as raised:
        await check_rate_limit(context, LIMIT, Caller("user", None))
    assert 0 < int(raised.value.headers["Retry-After"]) <= 60


async def test_expired_windows_are_purged(context):
    await count_allowed(context, [Caller("user", None)])
    await expire_windows(context)
    await purge_expired_rate_windows(context)
    assert await count_windows(context) == 0


@pytest.mark.parametrize(("trusted_proxies", "expected_window_count"), [([], 1), (["127.0.0.1"], 2)])
async def test_forwarded_address_counts_only_from_a_trusted_proxy(
    settings, engines, jobs, trusted_proxies, expected_window_count
):
    app = create_app(settings.model_copy(update={"trusted_proxies": trusted_proxies}), engines, jobs)
    client = AsyncClient(transport=ASGITransport(app), base_url="http://test")
    async with app.router.lifespan_context(app), client:
        for address in ["192.0.2.1", "192.0.2.2"]:
            await client.post("/auth/guest", headers={"X-Forwarded-For": address})
        assert await count_windows(app.state.context) == expected_window_count
