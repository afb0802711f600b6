import os

from alembic import context
from sqlalchemy import NullPool, create_engine

from maju.database import get_driver_url
from maju.tables import metadata


def is_application_object(name: str | None, object_type: str, parent_names: object) -> bool:
    """Celery's database broker creates and owns the kombu_ tables."""
    return not (object_type == "table" and name and name.startswith("kombu_"))


database_url = context.config.attributes.get("database_url") or os.environ["DATABASE_URL"]
with create_engine(get_driver_url(database_url), poolclass=NullPool).connect() as connection:
    context.configure(connection, target_metadata=metadata, include_name=is_application_object)
    with context.begin_transaction():
        context.run_migrations()
