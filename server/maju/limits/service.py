"""Fixed-window rate limits, counted in PostgreSQL so that they hold across processes."""

import hashlib
import ipaddress
import math
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select, text, update
from sqlalchemy.ext.asyncio import AsyncSession

from maju.context import AppContext
from maju.database import get_current_time
from maju.errors import ApiError
from maju.limits.models import RateWindow

IPV6_SUBSCRIBER_PREFIX_LENGTH = 64

COUNT_USE = text("""
    INSERT INTO rate_windows (key, use_count, expires_at)
    SELECT unnest(CAST(:keys AS text[])), 1, now() + :window
    ON CONFLICT (key) DO UPDATE SET
        use_count = CASE WHEN rate_windows.expires_at > now() THEN rate_windows.use_count + 1 ELSE 1 END,
        expires_at = CASE
            WHEN rate_windows.expires_at > now() THEN rate_windows.expires_at ELSE excluded.expires_at END
    RETURNING key, use_count, expires_at
""")


@dataclass(frozen=True, kw_only=True)
class RateLimit:
    """per_ip allows for a class of 200 people behind one address."""

    name: str
    window: timedelta
    per_subject: int | None = None
    per_ip: int | None = None


@dataclass(frozen=True)
class Caller:
    """subject is a user id, or another value that a limit counts by, such as an email address."""

    subject: UUID | str | None
    ip_address: str | None


class RateLimitError(ApiError):
    def __init__(self, limit: RateLimit, expires_at: datetime) -> None:
        retry_after_seconds = max(1, math.ceil((expires_at - get_current_time()).total_seconds()))
        headers = {"Retry-After": str(retry_after_seconds)}
        super().__init__(429, "rate_limited", f"rate limit {limit.name} exceeded", headers)


def get_subscriber_address(ip_address: str) -> str:
    """One IPv6 subscriber controls a whole /64 network."""
    try:
        address = ipaddress.IPv6Address(ip_address)
    except ValueError:
        return ip_address
    network = ipaddress.IPv6Network((address, IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False)
    return str(address.ipv4_mapped or network)


def get_allowances(limit: RateLimit, caller: Caller) -> dict[str, int]:
    """Keys are hashed so that the table holds no address."""
    allowances = {}
    if limit.per_subject and caller.subject:
        allowances[f"{limit.name}:subject:{caller.subject}"] = limit.per_subject
    if limit.per_ip and caller.ip_address:
        allowances[f"{limit.name}:ip:{get_subscriber_address(caller.ip_address)}"] = limit.per_ip
    return {hashlib.sha256(key.encode()).hexdigest(): count for key, count in allowances.items()}


async def consume_rate_limit(context: AppContext, limit: RateLimit, caller: Caller) -> None:
    """Count one use, and raise RateLimitError if it exceeds limit."""
    async with context.database() as session:
        await session.connection(execution_options={"isolation_level": "AUTOCOMMIT"})
        await count_use(session, limit, caller)


async def count_use(autocommit_session: AsyncSession, limit: RateLimit, caller: Caller) -> None:
    """As consume_rate_limit. In a transaction, callers from one address would queue for its row lock."""
    allowances = get_allowances(limit, caller)
    windows = await autocommit_session.execute(COUNT_USE, {"keys": list(allowances), "window": limit.window})
    for key, use_count, expires_at in windows:
        if use_count > allowances[key]:
            # A refused use does not count, so one user cannot exhaust a shared address.
            await subtract_use(autocommit_session, limit, caller)
            raise RateLimitError(limit, expires_at)


async def subtract_use(session: AsyncSession, limit: RateLimit, caller: Caller) -> None:
    for key in get_allowances(limit, caller):
        await session.execute(
            update(RateWindow).filter_by(key=key).values(use_count=RateWindow.use_count - 1)
        )


async def check_rate_limit(context: AppContext, limit: RateLimit, caller: Caller) -> None:
    """Raise RateLimitError if limit is exhausted, without counting. For limits on failed attempts."""
    allowances = get_allowances(limit, caller)
    async with context.database() as session:
        windows = await session.scalars(
            select(RateWindow).where(
                RateWindow.key.in_(allowances), RateWindow.expires_at > get_current_time()
            )
        )
        for window in windows:
            if window.use_count >= allowances[window.key]:
                raise RateLimitError(limit, window.expires_at)


async def refund_rate_limit(context: AppContext, limit: RateLimit, caller: Caller) -> None:
    """Take back one use, for an attempt that was counted in advance and then succeeded."""
    async with context.database.begin() as session:
        await subtract_use(session, limit, caller)
