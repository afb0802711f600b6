import pytest

from maju.games.word_chain_rules import WordViolation, find_violation, get_allowed_initials


@pytest.mark.parametrize(
    ("language", "previous_word", "word"),
    [
        ("en", "apple", "Eagle"),
        ("fr", "café", "école"),
        ("de", "Fuß", "Sonne"),
        ("vi", "con cá", "áo dài"),
        ("ru", "соль", "лимон"),
        ("th", "ปลา", "เล่น"),
        ("ar", "مدرسة", "تفاح"),
        ("hi", "पानी", "नदी"),
        ("zh", "天空", "空气"),
        ("ko", "사과", "과일"),
        ("ko", "노력", "역사"),
        ("ko", "노력", "력사"),
        ("ko", "도로", "노래"),
        ("ko", "소녀", "여행"),
        ("ja", "りんご", "ゴリラ"),
        ("ja", "コーヒー", "ひこうき"),
        ("ja", "でんしゃ", "やま"),
    ],
)
def test_accepts_a_word_that_continues_the_chain(language, previous_word, word):
    assert find_violation(word, [previous_word], language) is None


@pytest.mark.parametrize(
    ("language", "played_words", "word", "expected"),
    [
        ("en", ["apple"], "tiger", WordViolation.WRONG_INITIAL),
        ("ko", ["우유"], "류머티즘", WordViolation.WRONG_INITIAL),
        ("ko", ["바나나"], "아기", WordViolation.WRONG_INITIAL),
        ("en", ["eagle"], " EAGLE ", WordViolation.REPEATED),
        ("ja", ["トマト"], "とまと", WordViolation.REPEATED),
        ("ja", ["うみ"], "みかん", WordViolation.ENDS_WITH_N),
        ("ja", ["うみ"], "水", WordViolation.KANA_REQUIRED),
        ("ko", ["사과"], "과", WordViolation.MALFORMED),
        ("ko", ["사과"], "apple", WordViolation.MALFORMED),
        ("en", ["apple"], "e4", WordViolation.MALFORMED),
        ("en", ["apple"], "", WordViolation.MALFORMED),
        ("ru", [], "ъь", WordViolation.MALFORMED),
    ],
)
def test_names_the_broken_rule(language, played_words, word, expected):
    assert find_violation(word, played_words, language) is expected


def test_lists_both_korean_initials_when_the_initial_sound_rule_applies():
    assert get_allowed_initials("요리", "ko") == ["리", "이"]
