"""The Mailer interface and its SMTP adapter."""

from dataclasses import dataclass
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr
from typing import Protocol

import aiosmtplib

from maju.engines.errors import EngineError
from maju.settings import Settings

# Shorter than the app's 15 s request timeout.
SMTP_TIMEOUT_SECONDS = 10


@dataclass(frozen=True, kw_only=True)
class Mail:
    recipient: str
    subject: str
    body: str


class Mailer(Protocol):
    async def send_mail(self, mail: Mail) -> None:
        """Raise EngineError if the mail was not accepted for delivery."""


class SmtpMailer:
    def __init__(self, settings: Settings) -> None:
        self._settings = settings

    async def send_mail(self, mail: Mail) -> None:
        settings = self._settings
        try:
            await aiosmtplib.send(
                self._create_message(mail),
                hostname=settings.smtp_host,
                port=settings.smtp_port,
                username=settings.smtp_username,
                password=settings.smtp_password.get_secret_value() if settings.smtp_password else None,
                use_tls=settings.smtp_security == "tls",
                start_tls=settings.smtp_security == "starttls",
                timeout=SMTP_TIMEOUT_SECONDS,
            )
        except (aiosmtplib.SMTPException, OSError) as error:
            # The server's reply can quote the recipient, so only the exception's type is kept.
            raise EngineError(
                f"SMTP delivery failed with {type(error).__name__}", code="email_failed"
            ) from None

    def _create_message(self, mail: Mail) -> EmailMessage:
        _, sender_address = parseaddr(self._settings.smtp_sender)
        message = EmailMessage()
        message["From"] = self._settings.smtp_sender
        message["To"] = mail.recipient
        message["Subject"] = mail.subject
        message["Date"] = formatdate(usegmt=True)
        message["Message-ID"] = make_msgid(domain=sender_address.rpartition("@")[2])
        # Quoted-printable passes through servers without 8BITMIME.
        message.set_content(mail.body, cte="quoted-printable")
        return message


def create_mailer(settings: Settings) -> Mailer | None:
    if not settings.smtp_host:
        return None
    if "@" not in settings.smtp_sender:
        raise SystemExit("Invalid settings (see .env.example). SMTP_HOST needs an address in SMTP_SENDER.")
    return SmtpMailer(settings)
