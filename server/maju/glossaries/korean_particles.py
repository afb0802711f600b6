"""Korean particles, whose form depends on the final consonant of the preceding syllable."""

import regex

_FIRST_SYLLABLE = 0xAC00
_LAST_SYLLABLE = 0xD7A3
_FINAL_CONSONANT_COUNT = 28
_FINAL_RIEUL = 8

# (form after a consonant, form after a vowel)
_PARTICLE_PAIRS = [("이", "가"), ("을", "를"), ("은", "는"), ("과", "와"), ("으로", "로"), ("이랑", "랑")]
_PAIR_BY_PARTICLE = {particle: pair for pair in _PARTICLE_PAIRS for particle in pair}
_VARIABLE_PARTICLE_PATTERN = regex.compile(
    r"(?:으로|로)(?=(?:서|써|부터)?(?:는|도|만|의)?\b)|(?:과|와|이랑|랑)(?=(?:는|도|의)?\b)|[이가을를은는]\b"
)

PARTICLES_PATTERN = regex.compile(
    r"(?:들|이|가|을|를|은|는|과|와|의|도|만|에|에서|에게|한테|께|으로|로|부터|까지|보다|처럼|마다|하고|랑|나|요"
    r"|예요|에요|입니다|입니까|다|야|인가요|라고|라서)*\b"
)


def repair_particle(word: str, following_text: str) -> str:
    """Return `following_text` with its leading particle, if any, in the form that `word` requires."""
    match = _VARIABLE_PARTICLE_PATTERN.match(following_text)
    if match is None or not _FIRST_SYLLABLE <= ord(word[-1]) <= _LAST_SYLLABLE:
        return following_text
    consonant_form, vowel_form = _PAIR_BY_PARTICLE[match[0]]
    final_consonant = (ord(word[-1]) - _FIRST_SYLLABLE) % _FINAL_CONSONANT_COUNT
    takes_vowel_form = final_consonant == 0 or (final_consonant == _FINAL_RIEUL and vowel_form == "로")
    return (vowel_form if takes_vowel_form else consonant_form) + following_text[match.end() :]
