from maju.engines.scripts import count_script_characters, uses_latin_script
from maju.languages import LANGUAGE_CODES, LanguageCode

# Of the languages that share a script, these are assumed.
SCRIPT_DEFAULTS: tuple[LanguageCode, ...] = ("en", "zh", "ru", "hi", "ar")
# Names and units in Latin letters are common in text of every script.
LATIN_LETTER_WEIGHT = 0.4


def infer_language(text: str, interface_language: LanguageCode) -> LanguageCode:
    """Return the language whose font, direction and voice suit text, judged by its script alone."""

    def score_language(language: LanguageCode) -> float:
        weight = LATIN_LETTER_WEIGHT if uses_latin_script(language) else 1
        return count_script_characters(text, language) * weight

    # max returns the first of equal candidates.
    return max((interface_language, *SCRIPT_DEFAULTS, *LANGUAGE_CODES), key=score_language)
