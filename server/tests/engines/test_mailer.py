"""SmtpMailer against a real SMTP server on loopback."""

import asyncio
from email import message_from_bytes, policy

import pytest
from aiosmtpd.smtp import SMTP, AuthResult
from pydantic import SecretStr

from dev.settings import DevelopmentSettings
from maju.engines.errors import EngineError
from maju.engines.mailer import Mail, create_mailer

MAIL = Mail(recipient="minsu@example.com", subject="Maju 인증 코드: 123456", body="코드를 입력하세요.")


class Inbox:
    def __init__(self):
        self.envelopes = []
        self.logins = []
        self.reply = "250 OK"

    async def handle_DATA(self, server, session, envelope):  # noqa: N802 (aiosmtpd's hook name)
        self.envelopes.append(envelope)
        return self.reply

    def authenticate_login(self, server, session, envelope, mechanism, login):
        self.logins.append(tuple(login))
        return AuthResult(success=True)


@pytest.fixture
def inbox():
    return Inbox()


@pytest.fixture
async def smtp_server(inbox):
    server = await asyncio.get_running_loop().create_server(
        lambda: SMTP(
            inbox, hostname="localhost", authenticator=inbox.authenticate_login, auth_require_tls=False
        ),
        "127.0.0.1",
        0,
    )
    yield server
    server.close()


@pytest.fixture
def smtp_settings(smtp_server):
    return DevelopmentSettings(
        _env_file=None,
        smtp_host="127.0.0.1",
        smtp_port=smtp_server.sockets[0].getsockname()[1],
        smtp_security="none",
        smtp_sender="Maju <codes@example.com>",
        smtp_username=None,
        smtp_password=None,
    )


async def test_mail_arrives_with_its_text_intact(inbox, smtp_settings):
    await create_mailer(smtp_settings).send_mail(MAIL)

    [envelope] = inbox.envelopes
    message = message_from_bytes(envelope.content, policy=policy.default)
    assert (envelope.mail_from, envelope.rcpt_tos) == ("codes@example.com", [MAIL.recipient])
    assert (message["Subject"], message.get_content().strip()) == (MAIL.subject, MAIL.body)


@pytest.mark.filterwarnings("ignore:Session.login_data is deprecated")
async def test_mailer_logs_in(inbox, smtp_settings):
    smtp_settings.smtp_username = "maju"
    smtp_settings.smtp_password = SecretStr("password")

    await create_mailer(smtp_settings).send_mail(MAIL)

    assert inbox.logins == [(b"maju", b"password")]


async def test_starttls_never_falls_back_to_plain_text(inbox, smtp_settings):
    smtp_settings.smtp_security = "starttls"

    with pytest.raises(EngineError):
        await create_mailer(smtp_settings).send_mail(MAIL)

    assert inbox.envelopes == []


async def test_refusal_does_not_quote_the_recipient(inbox, smtp_settings):
    inbox.reply = f"550 No mailbox {MAIL.recipient}"

    with pytest.raises(EngineError) as error:
        await create_mailer(smtp_settings).send_mail(MAIL)

    assert error.value.code == "email_failed"
    assert MAIL.recipient not in str(error.value)


def test_host_without_sender_is_refused_at_startup():
    with pytest.raises(SystemExit, match="SMTP_SENDER"):
        create_mailer(DevelopmentSettings(_env_file=None, smtp_host="127.0.0.1", smtp_sender=""))
