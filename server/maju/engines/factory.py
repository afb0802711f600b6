"""Builds the production adapters from settings."""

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


def create_engines(settings: Settings) -> Engines:
    chat_client = create_chat_client(settings)
    return Engines(
        mailer=create_mailer(settings),
        receipt_verifier=create_receipt_verifier(settings),
        call_media=create_call_media(settings),
        speech_to_text=create_speech_to_text(settings),
        translator=ChatTranslator(chat_client),
        summarizer=ChatSummarizer(chat_client),
        companion=ChatCompanion(chat_client),
        song_maker=create_song_maker(settings),
        text_to_speech=create_text_to_speech(settings),
    )
