from dev.fakes.behavior import FakeControls
from maju.engines.mailer import Mail


class FakeMailer:
    """Prints each mail instead of sending it, and keeps each recipient's last one."""

    def __init__(self, controls: FakeControls) -> None:
        self._controls = controls
        self.last_mail_by_recipient: dict[str, Mail] = {}

    async def send_mail(self, mail: Mail) -> None:
        await self._controls.apply_behavior("mailer")
        self.last_mail_by_recipient[mail.recipient] = mail
        print(f"Mail to {mail.recipient}: {mail.subject}", flush=True)
