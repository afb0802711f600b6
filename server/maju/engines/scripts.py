"""The writing system of each language."""

import regex

from maju.languages import LANGUAGE_CODES, LanguageCode

_NON_LATIN_SCRIPTS: dict[LanguageCode, str] = {
    "ar": r"\p{Arabic}",
    "bn": r"\p{Bengali}",
    "hi": r"\p{Devanagari}",
    "ja": r"\p{Hiragana}\p{Katakana}\p{Han}",
    "kk": r"\p{Cyrillic}",
    "km": r"\p{Khmer}",
    "ko": r"\p{Hangul}",
    "lo": r"\p{Lao}",
    "mn": r"\p{Cyrillic}",
    "my": r"\p{Myanmar}",
    "ne": r"\p{Devanagari}",
    "ru": r"\p{Cyrillic}",
    "si": r"\p{Sinhala}",
    "th": r"\p{Thai}",
    "ur": r"\p{Arabic}",
    "zh": r"\p{Han}",
}
_LATIN = r"\p{Latin}"
_SCRIPT_PATTERNS = {
    language: regex.compile(f"[{_NON_LATIN_SCRIPTS.get(language, _LATIN)}]") for language in LANGUAGE_CODES
}


def count_script_characters(text: str, language: LanguageCode) -> int:
    return len(_SCRIPT_PATTERNS[language].findall(text))


def uses_latin_script(language: LanguageCode) -> bool:
    return language not in _NON_LATIN_SCRIPTS
