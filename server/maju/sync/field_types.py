"""Field types that keep a pushed record within what PostgreSQL and the app can read back."""

from datetime import UTC, datetime
from typing import Annotated

from pydantic import AwareDatetime, Field

MAX_INTEGER = 2**31 - 1

Timestamp = Annotated[
    AwareDatetime, Field(ge=datetime(1970, 1, 1, tzinfo=UTC), lt=datetime(3000, 1, 1, tzinfo=UTC))
]
NonNegativeInteger = Annotated[int, Field(ge=0, le=MAX_INTEGER)]
