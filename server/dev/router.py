"""Routes that only the development entry serves."""

from fastapi import APIRouter

from dev.engines import list_fake_names
from dev.fakes.behavior import FakeBehavior, FakeControls
from dev.fakes.mailer import FakeMailer
from dev.fakes.speech_to_text import FakeSpeechToText
from maju.accounts.dependencies import CurrentUser
from maju.context import Context
from maju.engines.mailer import Mail
from maju.engines.speech_to_text import Transcript
from maju.errors import NotFoundError
from maju.schemas import ApiModel

router = APIRouter(prefix="/dev")


class EngineReport(ApiModel):
    fakes: list[str]


class TranscriptScript(ApiModel):
    transcripts: list[Transcript]


@router.get("/engines")
async def get_engine_report(context: Context) -> EngineReport:
    return EngineReport(fakes=list_fake_names(context.engines))


@router.put("/engines/{engine_name}/behavior", status_code=204)
async def set_fake_behavior(
    context: Context, user: CurrentUser, engine_name: str, body: FakeBehavior
) -> None:
    """Applies to the caller's requests and to the jobs that they queue."""
    if engine_name not in list_fake_names(context.engines):
        raise NotFoundError("fake engine")
    FakeControls(context.settings.storage_directory).set_behavior(engine_name, body, user.id)


@router.put("/transcripts", status_code=204)
async def script_transcripts(context: Context, user: CurrentUser, body: TranscriptScript) -> None:
    """Sets what the fake transcriber hears in the caller's next turns."""
    if not isinstance(context.engines.speech_to_text, FakeSpeechToText):
        raise NotFoundError("fake engine")
    context.engines.speech_to_text.script_transcripts(user.id, body.transcripts)


@router.get("/mail/{recipient}")
async def get_last_mail(context: Context, recipient: str) -> Mail:
    mailer = context.engines.mailer
    if not isinstance(mailer, FakeMailer) or recipient not in mailer.last_mail_by_recipient:
        raise NotFoundError("mail")
    return mailer.last_mail_by_recipient[recipient]
