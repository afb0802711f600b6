"""Builds the development engines: the real adapter where its setting is present, else the fake."""

from dataclasses import fields

from dev.fakes.behavior import FakeControls
from dev.fakes.call_media import FakeCallMedia
from dev.fakes.companion import FakeCompanion
from dev.fakes.mailer import FakeMailer
from dev.fakes.receipt_verifier import FakeReceiptVerifier
from dev.fakes.song_maker import FakeSongMaker
from dev.fakes.speech_to_text import FakeSpeechToText
from dev.fakes.summarizer import FakeSummarizer
from dev.fakes.text_to_speech import FakeTextToSpeech
from dev.fakes.translator import FakeTranslator
from maju.engines.ace_step import create_song_maker
from maju.engines.chat_companion import ChatCompanion
from maju.engines.chat_summarizer import ChatSummarizer
from maju.engines.chat_translator import ChatTranslator
from maju.engines.container import Engines
from maju.engines.interpretation_factory import (
    create_chat_client,
    create_speech_to_text,
    create_text_to_speech,
)
from maju.engines.janus import create_call_media
from maju.engines.mailer import create_mailer
from maju.engines.store_receipt_verifier import create_receipt_verifier
from maju.settings import Settings


def create_development_engines(settings: Settings) -> Engines:
    controls = FakeControls(settings.storage_directory)
    chat_client = create_chat_client(settings) if settings.llm_url else None
    # Real translations are worth hearing, so espeak-ng speaks them even without TTS_URL.
    has_real_speech = settings.tts_url or settings.llm_url
    return Engines(
        mailer=create_mailer(settings) or FakeMailer(controls),
        receipt_verifier=create_receipt_verifier(settings) or FakeReceiptVerifier(controls),
        call_media=create_call_media(settings) or FakeCallMedia(controls),
        speech_to_text=create_speech_to_text(settings) if settings.stt_url else FakeSpeechToText(controls),
        translator=ChatTranslator(chat_client) if chat_client else FakeTranslator(controls),
        summarizer=ChatSummarizer(chat_client) if chat_client else FakeSummarizer(controls),
        companion=ChatCompanion(chat_client) if chat_client else FakeCompanion(controls),
        song_maker=create_song_maker(settings) or FakeSongMaker(controls),
        text_to_speech=create_text_to_speech(settings) if has_real_speech else FakeTextToSpeech(controls),
    )


def list_fake_names(engines: Engines) -> list[str]:
    return [
        field.name
        for field in fields(engines)
        if type(getattr(engines, field.name)).__module__.startswith("dev.fakes")
    ]
