from maju.engines.container import Engines
from maju.interpretation.schemas import Capabilities, LanguageCapabilities, OptionalFeatures
from maju.languages import LANGUAGE_CODES


def describe_capabilities(engines: Engines) -> Capabilities:
    languages = {
        language: LanguageCapabilities(
            voices=list(engines.text_to_speech.list_voices(language)),
            is_recognition_weak=engines.speech_to_text.is_recognition_weak(language),
        )
        for language in LANGUAGE_CODES
    }
    features = OptionalFeatures(
        songs=engines.song_maker is not None,
        calls=engines.call_media is not None,
        email=engines.mailer is not None,
        billing=engines.receipt_verifier is not None,
    )
    return Capabilities(languages=languages, features=features)
