"""Chooses between the two languages of a conversation, whatever else the transcriber prefers."""

from collections.abc import Sequence

from maju.engines.scripts import count_script_characters, uses_latin_script
from maju.engines.transcription_client import Recognition, get_whisper_code
from maju.languages import ENGLISH_NAMES, LanguageCode

MIN_DECISIVE_PROBABILITY_RATIO = 1.5
MIN_PLAUSIBLE_PROBABILITY = 0.25
# Speech in other scripts often contains Latin names and codes; the reverse is rare.
NON_LATIN_CHARACTER_WEIGHT = 3

# Languages that transcribers report in place of the key.
CONFUSED_LANGUAGES: dict[LanguageCode, tuple[str, ...]] = {
    "bn": ("as", "assamese", "hi", "hindi"),
    "es": ("gl", "galician", "pt", "portuguese"),
    "hi": ("ur", "urdu", "ne", "nepali", "mr", "marathi"),
    "id": ("ms", "malay", "jw", "javanese"),
    "kk": ("tt", "tatar", "tr", "turkish"),
    "lo": ("th", "thai"),
    "ne": ("hi", "hindi", "mr", "marathi"),
    "ru": ("uk", "ukrainian", "be", "belarusian"),
    "th": ("lo", "lao"),
    "ur": ("hi", "hindi", "pa", "punjabi"),
    "uz": ("tr", "turkish", "az", "azerbaijani"),
}
WHISPER_NAMES: dict[LanguageCode, str] = {"fil": "tagalog", "my": "myanmar"}


def is_detected(recognition: Recognition, language: LanguageCode) -> bool:
    names = (
        language,
        get_whisper_code(language),
        ENGLISH_NAMES[language].lower(),
        WHISPER_NAMES.get(language),
    )
    return recognition.detected_language in names


def get_probability(recognition: Recognition, language: LanguageCode) -> float:
    return recognition.probabilities.get(get_whisper_code(language), 0)


def choose_language(recognition: Recognition, languages: Sequence[LanguageCode]) -> LanguageCode:
    """Decide by probability; when that is missing or close, by script and then by the detected language."""
    lower, higher = sorted(get_probability(recognition, language) for language in languages)
    is_decisive = higher > lower * MIN_DECISIVE_PROBABILITY_RATIO

    def get_evidence(language: LanguageCode) -> tuple[float, ...]:
        probability = get_probability(recognition, language)
        script_weight = 1 if uses_latin_script(language) else NON_LATIN_CHARACTER_WEIGHT
        return (
            probability if is_decisive else 0,
            count_script_characters(recognition.text, language) * script_weight,
            is_detected(recognition, language),
            recognition.detected_language in CONFUSED_LANGUAGES.get(language, ()),
            probability,
        )

    return max(languages, key=get_evidence)


def is_spoken_in(recognition: Recognition, language: LanguageCode, other_language: LanguageCode) -> bool:
    """Decide for a transcriber that knows language but not other_language, whose probability means little."""
    if is_detected(recognition, language):
        return True
    if recognition.probabilities:
        other_probability = get_probability(recognition, other_language)
        return get_probability(recognition, language) > max(MIN_PLAUSIBLE_PROBABILITY, other_probability)
    return (
        not recognition.detected_language
        and choose_language(recognition, (other_language, language)) == language
    )
