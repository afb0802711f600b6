"""The engines that an entry point hands to the application."""

from dataclasses import dataclass

from maju.engines.call_media import CallMedia
from maju.engines.companion import Companion
from maju.engines.mailer import Mailer
from maju.engines.receipt_verifier import ReceiptVerifier
from maju.engines.song_maker import SongMaker
from maju.engines.speech_to_text import SpeechToText
from maju.engines.summarizer import Summarizer
from maju.engines.text_to_speech import TextToSpeech
from maju.engines.translator import Translator


@dataclass(frozen=True, kw_only=True)
class Engines:
    speech_to_text: SpeechToText
    translator: Translator
    summarizer: Summarizer
    text_to_speech: TextToSpeech
    companion: Companion
    song_maker: SongMaker | None
    call_media: CallMedia | None
    mailer: Mailer | None
    receipt_verifier: ReceiptVerifier | None
