import pytest

from maju.companion.message_language import infer_language


@pytest.mark.parametrize(
    ("text", "interface_language", "expected"),
    [
        ("Xin chào", "vi", "vi"),
        ("👍", "ur", "ur"),
        ("iPhone을 샀어요", "ko", "ko"),
        ("Good morning!", "ar", "en"),
        ("안녕하세요", "vi", "ko"),
        ("日本語を話します", "zh", "ja"),
        ("你好", "en", "zh"),
    ],
)
def test_infers_the_language_from_the_script(text, interface_language, expected):
    assert infer_language(text, interface_language) == expected
