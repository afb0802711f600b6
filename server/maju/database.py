"""Database connections and the base class of all models."""

from datetime import UTC, datetime
from typing import Any, ClassVar

from sqlalchemy import URL, DateTime, MetaData, String, Text, make_url
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession, async_sessionmaker, create_async_engine
from sqlalchemy.orm import DeclarativeBase

from maju.languages import LanguageCode
from maju.settings import Settings

CONNECT_TIMEOUT_SECONDS = 5

Database = async_sessionmaker[AsyncSession]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        datetime: DateTime(timezone=True),
        str: Text(),
        LanguageCode: String(3),
    }


def get_current_time() -> datetime:
    return datetime.now(UTC)


def get_driver_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_database_engine(settings: Settings, *, is_autocommit: bool = False) -> AsyncEngine:
    """With is_autocommit a statement takes one round trip: there is no ping, BEGIN or COMMIT.

    The first statement after a database restart then fails, so its caller must retry.
    """
    return create_async_engine(
        get_driver_url(settings.database_url),
        pool_size=settings.database_pool_size,
        max_overflow=0,
        pool_pre_ping=not is_autocommit,
        isolation_level="AUTOCOMMIT" if is_autocommit else None,
        # Statement parameters are user text, and exceptions are logged.
        hide_parameters=True,
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS, "options": "-c timezone=UTC"},
    )
