"""The 24 supported languages."""

from typing import Literal, get_args

from typing_extensions import TypeAliasType

# A named alias becomes one shared schema in the OpenAPI file.
LanguageCode = TypeAliasType(
    "LanguageCode",
    Literal[
        "ko", "en", "ja", "zh", "vi", "fil", "th", "id", "my", "km", "lo", "ne",
        "bn", "si", "hi", "ur", "uz", "kk", "mn", "ru", "ar", "fr", "de", "es",
    ],
)  # fmt: skip

LANGUAGE_CODES: tuple[LanguageCode, ...] = get_args(LanguageCode.__value__)

ENGLISH_NAMES: dict[LanguageCode, str] = {
    "ko": "Korean",
    "en": "English",
    "ja": "Japanese",
    "zh": "Chinese",
    "vi": "Vietnamese",
    "fil": "Filipino",
    "th": "Thai",
    "id": "Indonesian",
    "my": "Burmese",
    "km": "Khmer",
    "lo": "Lao",
    "ne": "Nepali",
    "bn": "Bengali",
    "si": "Sinhala",
    "hi": "Hindi",
    "ur": "Urdu",
    "uz": "Uzbek",
    "kk": "Kazakh",
    "mn": "Mongolian",
    "ru": "Russian",
    "ar": "Arabic",
    "fr": "French",
    "de": "German",
    "es": "Spanish",
}
