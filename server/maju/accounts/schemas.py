from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, EmailStr, Field

from maju.accounts.models import Plan
from maju.languages import LanguageCode
from maju.schemas import ApiModel

CODE_LENGTH = 6

EmailAddress = Annotated[EmailStr, AfterValidator(str.lower)]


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
    email: str | None
    ui_language: LanguageCode
    plan: Plan
    created_at: datetime


class UserUpdate(ApiModel):
    ui_language: LanguageCode


class EmailStart(ApiModel):
    email: EmailAddress


class EmailCode(ApiModel):
    email: EmailAddress
    code: str = Field(pattern=f"^[0-9]{{{CODE_LENGTH}}}$")


class EmailVerification(ApiModel):
    """existing_account opens the account that has the address. None means that the caller now has it."""

    existing_account: Credentials | None


class GuestMerge(ApiModel):
    guest_refresh_token: str = Field(max_length=200)
