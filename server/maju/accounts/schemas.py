from datetime import datetime
from uuid import UUID

from pydantic import Field

from maju.accounts.models import Plan
from maju.languages import LanguageCode
from maju.schemas import ApiModel


class GuestCreate(ApiModel):
    ui_language: LanguageCode = "en"


class Credentials(ApiModel):
    user_id: UUID
    token: str
    refresh_token: str


class RefreshRequest(ApiModel):
    refresh_token: str = Field(max_length=200)


class AccessToken(ApiModel):
    token: str


class UserResponse(ApiModel):
    id: UUID
    is_guest: bool
    ui_language: LanguageCode
    plan: Plan
    created_at: datetime


class UserUpdate(ApiModel):
    ui_language: LanguageCode
