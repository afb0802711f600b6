"""The word chain rules. The language model only proposes words; these functions accept or refuse them."""

import unicodedata
from collections.abc import Sequence
from enum import StrEnum

import regex

HANGUL_SYLLABLE_BASE = 0xAC00
SYLLABLES_PER_INITIAL = 588
SYLLABLES_PER_VOWEL = 28
INITIAL_NIEUN, INITIAL_RIEUL, INITIAL_IEUNG = 2, 5, 11
# The indexes of ㅑ, ㅒ, ㅕ, ㅖ, ㅛ, ㅠ and ㅣ among the 21 vowels.
PALATAL_VOWELS = {2, 3, 6, 7, 12, 17, 20}

KATAKANA_TO_HIRAGANA = {code_point: code_point - 0x60 for code_point in range(ord("ァ"), ord("ヶ") + 1)}
SMALL_TO_LARGE_KANA = str.maketrans("ぁぃぅぇぉっゃゅょゎゕゖ", "あいうえおつやゆよわかけ")

# Letters with which no word begins: Cyrillic signs, Thai and Lao vowels, Arabic hamza.
SKIPPED_LETTERS = set("ьъыฯะาำเแโใไๅະາຳເແໂໃໄء")
# Arabic and Urdu letters that occur only after the beginning of a word, with their initial equivalents.
FINAL_TO_INITIAL_LETTER = str.maketrans("ةىےںھ", "تاینہ")

WORD_PATTERNS = {
    "ko": regex.compile(r"[가-힣]{2,}"),
    "ja": regex.compile(r"[ぁ-ゖ][ぁ-ゖー]+"),
}
DEFAULT_WORD_PATTERN = regex.compile(r"\p{L}[\p{L}\p{M}\u200c\u200d '’‘-]*[\p{L}\p{M}]")


class WordViolation(StrEnum):
    MALFORMED = "malformed"
    KANA_REQUIRED = "kana_required"
    ENDS_WITH_N = "ends_with_n"
    WRONG_INITIAL = "wrong_initial"
    REPEATED = "repeated"
    UNKNOWN_WORD = "unknown_word"


def normalize_word(word: str) -> str:
    """Return the form in which words are compared: case, width, spacing and kana script do not count."""
    composed = unicodedata.normalize("NFKC", word)
    return " ".join(composed.casefold().translate(KATAKANA_TO_HIRAGANA).split())


def get_allowed_initials(previous_word: str, language: str) -> list[str]:
    """Return the syllables or letters with which the word after `previous_word` may begin."""
    last_unit = _split_chain_units(normalize_word(previous_word), language)[-1]
    if language == "ko":
        return list(dict.fromkeys([last_unit, _apply_initial_sound_rule(last_unit)]))
    return [last_unit]


def find_violation(word: str, played_words: Sequence[str], language: str) -> WordViolation | None:
    """Return the rule that `word` breaks as the next word after `played_words`, or None."""
    normalized = normalize_word(word)
    units = _split_chain_units(normalized, language)
    if language == "ja" and regex.search(r"\p{Han}", normalized):
        return WordViolation.KANA_REQUIRED
    if not units or not WORD_PATTERNS.get(language, DEFAULT_WORD_PATTERN).fullmatch(normalized):
        return WordViolation.MALFORMED
    if normalized in map(normalize_word, played_words):
        return WordViolation.REPEATED
    if played_words and units[0] not in get_allowed_initials(played_words[-1], language):
        return WordViolation.WRONG_INITIAL
    if language == "ja" and units[-1] == "ん":
        return WordViolation.ENDS_WITH_N
    return None


def _split_chain_units(normalized_word: str, language: str) -> list[str]:
    if language == "ko":
        return list(normalized_word)
    if language == "ja":
        return list(normalized_word.replace("ー", "").translate(SMALL_TO_LARGE_KANA))
    # NFD separates accents and tone marks from their letters, so "café" is followed by "e".
    decomposed = unicodedata.normalize("NFD", normalized_word).translate(FINAL_TO_INITIAL_LETTER)
    return [
        letter for letter in regex.findall(r"[\p{Ll}\p{Lo}]", decomposed) if letter not in SKIPPED_LETTERS
    ]


def _apply_initial_sound_rule(syllable: str) -> str:
    """Apply 두음 법칙: ㄹ and ㄴ become ㅇ before a palatal vowel, and any other ㄹ becomes ㄴ."""
    initial, remainder = divmod(ord(syllable) - HANGUL_SYLLABLE_BASE, SYLLABLES_PER_INITIAL)
    is_palatal = remainder // SYLLABLES_PER_VOWEL in PALATAL_VOWELS
    if initial in (INITIAL_RIEUL, INITIAL_NIEUN):
        initial = INITIAL_IEUNG if is_palatal else INITIAL_NIEUN
    return chr(HANGUL_SYLLABLE_BASE + initial * SYLLABLES_PER_INITIAL + remainder)
