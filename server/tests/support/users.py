from dataclasses import dataclass
from uuid import UUID

from httpx import AsyncClient


@dataclass
class SignedInUser:
    id: UUID
    token: str
    refresh_token: str
    client: AsyncClient
