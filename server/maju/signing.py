"""Signed, expiring tokens. The audience keeps a token of one kind from serving as another."""

from datetime import datetime
from typing import Literal
from uuid import UUID

import jwt

from maju.settings import Settings

ALGORITHM = "HS256"

Audience = Literal["api", "file"]


def load_signing_key(settings: Settings) -> jwt.Key:
    return jwt.Key.load(settings.secret_key.get_secret_value(), ALGORITHM)


def sign_token(settings: Settings, audience: Audience, subject: UUID, expires_at: datetime) -> str:
    claims = {"aud": audience, "sub": str(subject), "exp": expires_at}
    return jwt.encode(claims, load_signing_key(settings), ALGORITHM)


def read_token_subject(settings: Settings, audience: Audience, token: str) -> UUID | None:
    """Return None for an invalid or expired token."""
    try:
        claims = jwt.decode(token, load_signing_key(settings), [ALGORITHM], audience=audience)
    except jwt.InvalidTokenError:
        return None
    return UUID(claims["sub"])
