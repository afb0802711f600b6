"""Where a term may start and end inside folded text, per script and language."""

import regex

from maju.glossaries.korean_particles import PARTICLES_PATTERN
from maju.languages import LanguageCode

_UNSPACED_SCRIPTS = r"\p{scx=Han}\p{scx=Hiragana}\p{scx=Katakana}\p{Thai}\p{Lao}\p{Khmer}\p{Myanmar}"
_HANGUL_PATTERN = regex.compile(r"\p{Hangul}")
# A character of a script that separates words with spaces and has no rule of its own.
_SPACED_PATTERN = regex.compile(rf"[[\p{{L}}\p{{M}}\p{{N}}]--[\p{{Hangul}}{_UNSPACED_SCRIPTS}]]", regex.V1)
_WORD_END = rf"(?!{_SPACED_PATTERN.pattern})"

# Thai and Lao vowels that are separate grapheme clusters but belong to the adjacent consonant.
_LEADING_VOWELS = frozenset("เแโใไເແໂໃໄ")
_TRAILING_VOWELS = frozenset("ะาະາ")

_ARABIC_PREFIX_PATTERN = regex.compile(r"(?<=(?<![\p{L}\p{M}])[وف]?(?:[بك]?(?:ال)?|لل?))")

_INFLECTIONAL_SUFFIXES: dict[LanguageCode, str] = {
    "ar": "ات|ان|ين|ون|ها|هم|كم|نا|ه|ك|ي|ا",
    "bn": "(?:টি|টা|গুলো|গুলি)?(?:ের|র|কে|তে|ে)?",
    "de": "e|en|er|ern|es|n|s",
    "en": "s|(?<=[sxzo]|[cs]h)es",
    "es": "(?<=[aeiou])s|(?<![aeiou])es",
    "fr": "s|(?<=u)x",
    "hi": "ों|ें",
    "id": "nya|ku|mu",
    "kk": "(?:[лдт][ае]р)?(?:с?[ыі]н?)?(?:[ндт][ыі]ң?|[ғқ]а|[гк]е|[дт][ае]н?|н[ае]н|[мбп]ен)?",
    "mn": "(?:ууд|үүд)?(?:ын|ийн|ы|ий|ыг|ийг|г|[аэоө]?[дт]|(?:аа|ээ|оо|өө)[ср]|т[аэо]й)?",
    "ne": "(?:हरू)?(?:ले|लाई|को|का|की|मा|बाट|सँग)?",
    "ru": "а|у|ом|ем|е|ы|и|ов|ей|ам|ами|ах",
    "si": "ක්|ට|ේ|ෙන්|වල",
    "ur": "وں|یں",
    "uz": "(?:lar)?(?:s?i)?(?:ning|ni|ga|ka|qa|dan|da)?",
}
_SUFFIX_PATTERNS = {
    language: regex.compile(f"(?:{suffixes}){_WORD_END}", regex.V1)
    for language, suffixes in _INFLECTIONAL_SUFFIXES.items()
}

# Inflections that replace the last letter of a term instead of following it.
_REPLACED_ENDINGS: dict[LanguageCode, dict[str, tuple[str, ...]]] = {
    "en": {"y": ("ies",)},
    "ru": {
        "а": ("ы", "и", "е", "у", "ой"),
        "я": ("и", "е", "ю", "ей"),
        "о": ("а", "у", "е", "ом"),
        "ь": ("и", "я", "ю", "ем"),
    },
}
_MIN_INFLECTED_LENGTH = 4


def list_inflected_forms(term: str, language: LanguageCode) -> list[str]:
    if language not in _REPLACED_ENDINGS or len(term) < _MIN_INFLECTED_LENGTH:
        return []
    return [term[:-1] + ending for ending in _REPLACED_ENDINGS[language].get(term[-1], ())]


def is_inside_word(left_character: str, right_character: str) -> bool:
    """Tell whether the two characters, when adjacent, read as one word of a spaced script."""
    return bool(_SPACED_PATTERN.match(left_character) and _SPACED_PATTERN.match(right_character))


def is_term_start(text: str, start: int, language: LanguageCode) -> bool:
    if start == 0:
        return True
    previous_character = text[start - 1]
    if _HANGUL_PATTERN.match(text[start]):
        return not _HANGUL_PATTERN.match(previous_character)
    if is_inside_word(previous_character, text[start]):
        return language == "ar" and bool(_ARABIC_PREFIX_PATTERN.match(text[:start], start))
    return previous_character not in _LEADING_VOWELS


def find_term_end(text: str, start: int, end: int, language: LanguageCode) -> int | None:
    """Return `end` extended over an inflectional suffix, or None if the term continues as another word."""
    if end == len(text):
        return end
    if _HANGUL_PATTERN.match(text[end - 1]):
        # Any ending may follow a Korean term, but one syllable also starts unrelated words: 배, 배관.
        is_single_syllable = end - start == 1 and _HANGUL_PATTERN.match(text[end])
        return None if is_single_syllable and not PARTICLES_PATTERN.match(text, end) else end
    if not is_inside_word(text[end - 1], text[end]):
        return None if text[end] in _TRAILING_VOWELS else end
    suffix = _SUFFIX_PATTERNS[language].match(text, end) if language in _SUFFIX_PATTERNS else None
    return suffix.end() if suffix else None
