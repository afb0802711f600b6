"""Links an email address to a guest, or opens the account that already has it."""

import asyncio
import json
import secrets
from datetime import timedelta
from pathlib import Path
from uuid import UUID

from passlib.context import CryptContext
from sqlalchemy import delete, func, select
from sqlalchemy.dialects.postgresql import insert

from maju.accounts.models import EmailChallenge, User
from maju.accounts.schemas import CODE_LENGTH, EmailVerification
from maju.accounts.service import issue_credentials, lock_active_user
from maju.context import AppContext
from maju.database import get_current_time
from maju.engines.mailer import Mail
from maju.errors import ApiError
from maju.languages import LanguageCode
from maju.limits.service import Caller, RateLimit, consume_rate_limit, refund_rate_limit

CODE_LIFETIME_MINUTES = 10

MAILS_PER_ADDRESS = RateLimit(name="mails_per_address", window=timedelta(hours=1), per_subject=5)
CODE_FAILURES = RateLimit(name="code_failures", window=timedelta(days=1), per_subject=10, per_ip=2_000)

MAIL_TEMPLATES: dict[LanguageCode, dict[str, str]] = json.loads(
    Path(__file__).with_name("code_mail.json").read_text(encoding="utf-8")
)

# The short lifetime and CODE_FAILURES protect a code; more rounds would only slow the request.
code_hasher = CryptContext(schemes=["pbkdf2_sha256"], pbkdf2_sha256__rounds=20_000)


class InvalidCodeError(ApiError):
    def __init__(self) -> None:
        super().__init__(422, "invalid_email_code", "code is wrong, expired or already used")


def require_guest(user: User) -> None:
    if not user.is_guest:
        raise ApiError(409, "already_linked", "the account already has an email address")


def create_code_mail(recipient: str, language: LanguageCode, code: str) -> Mail:
    template = MAIL_TEMPLATES[language]
    return Mail(
        recipient=recipient,
        subject=template["subject"].format(code=code),
        body=template["body"].format(code=code, minutes=CODE_LIFETIME_MINUTES),
    )


async def send_code(context: AppContext, user: User, email: str) -> None:
    """Never reads whether email has an account, so neither the response nor its timing reveals that."""
    mailer = context.engines.mailer
    if mailer is None:
        raise ApiError(503, "email_unavailable", "SMTP_HOST is not set")
    require_guest(user)
    await consume_rate_limit(context, MAILS_PER_ADDRESS, Caller(email, None))

    code = str(secrets.randbelow(10**CODE_LENGTH)).zfill(CODE_LENGTH)
    challenge = {
        "email": email,
        "code_hash": await asyncio.to_thread(code_hasher.hash, code),
        "expires_at": get_current_time() + timedelta(minutes=CODE_LIFETIME_MINUTES),
    }
    # Sending first keeps the previous code valid when a resend fails.
    await mailer.send_mail(create_code_mail(email, user.ui_language, code))
    async with context.database.begin() as session:
        await session.execute(
            insert(EmailChallenge)
            .values(user_id=user.id, **challenge)
            .on_conflict_do_update(index_elements=[EmailChallenge.user_id], set_=challenge)
        )


async def check_code(
    context: AppContext, user_id: UUID, email: str, code: str, ip_address: str | None
) -> str:
    """Return the hash of the user's unexpired challenge for email if code matches it."""
    async with context.database() as session:
        code_hash = await session.scalar(
            select(EmailChallenge.code_hash)
            .filter_by(user_id=user_id, email=email)
            .where(EmailChallenge.expires_at > get_current_time())
        )
    if code_hash is None:
        raise InvalidCodeError
    # Counting before the comparison makes concurrent guesses count too.
    caller = Caller(email, ip_address)
    await consume_rate_limit(context, CODE_FAILURES, caller)
    if not await asyncio.to_thread(code_hasher.verify, code, code_hash):
        raise InvalidCodeError
    await refund_rate_limit(context, CODE_FAILURES, caller)
    return code_hash


async def verify_code(
    context: AppContext, user_id: UUID, email: str, code: str, ip_address: str | None
) -> EmailVerification:
    code_hash = await check_code(context, user_id, email, code, ip_address)
    async with context.database.begin() as session:
        # Two guests can verify the same new address at once; the second must find the first.
        await session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(email, 0))))
        user = await lock_active_user(session, user_id)
        require_guest(user)
        consumed_challenge = await session.scalar(
            delete(EmailChallenge)
            .filter_by(user_id=user_id, code_hash=code_hash)
            .returning(EmailChallenge.user_id)
        )
        if consumed_challenge is None:
            raise InvalidCodeError

        account_id = await session.scalar(select(User.id).filter_by(email=email))
        if account_id is not None:
            return EmailVerification(
                existing_account=issue_credentials(context.settings, session, account_id)
            )
        user.email = email
        user.is_guest = False
        return EmailVerification(existing_account=None)
