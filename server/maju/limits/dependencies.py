"""The body and rate limits that routes declare."""

from datetime import timedelta
from typing import Any
from uuid import UUID

from fastapi import Depends
from fastapi.requests import HTTPConnection

from maju.accounts.dependencies import CurrentUser
from maju.context import Context
from maju.limits.service import Caller, RateLimit, consume_rate_limit

KILOBYTE = 1024
MEGABYTE = 1024 * KILOBYTE
SMALL_BODY_SIZE = 16 * KILOBYTE

ENGINE_CALLS = RateLimit(name="engine_calls", window=timedelta(minutes=1), per_subject=240, per_ip=12_000)
WRITES = RateLimit(name="writes", window=timedelta(minutes=1), per_subject=600, per_ip=30_000)


def get_caller(connection: HTTPConnection, subject: UUID | str | None) -> Caller:
    return Caller(subject, connection.client.host if connection.client else None)


def limit_rate(limit: RateLimit) -> Any:
    """Return a route dependency that counts the request against the current user and address."""

    async def count_user_request(connection: HTTPConnection, context: Context, user: CurrentUser) -> None:
        await consume_rate_limit(context, limit, get_caller(connection, user.id))

    return Depends(count_user_request)


def limit_anonymous_rate(limit: RateLimit) -> Any:
    """Return a route dependency that counts the request against the address alone."""

    async def count_anonymous_request(connection: HTTPConnection, context: Context) -> None:
        await consume_rate_limit(context, limit, get_caller(connection, None))

    return Depends(count_anonymous_request)
