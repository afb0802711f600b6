import pytest

from maju.interpretation.sentences import MAX_SENTENCE_COUNT, split_sentences


@pytest.mark.parametrize(
    ("sentences", "separator"),
    [
        (["Check block three first.", "Then call me!", "Ready?"], " "),
        (["No.", "Stop."], "\n"),
        (["확인해 주세요.", "3번 블록입니다."], " "),
        (["確認してください。", "「はい。」と言いました。"], ""),
        (["आप कैसे हैं।", "ठीक हूँ।"], " "),
        (["کیا حال ہے؟", "ٹھیک ہوں۔"], " "),
        (['He said "Stop."', "We stopped."], " "),
    ],
)
def test_text_is_split(sentences, separator):
    assert split_sentences(separator.join(sentences)) == sentences


@pytest.mark.parametrize(
    "text",
    [
        "Cut 3.5 mm off.",
        "Ask Mr. Kim or J. Park.",
        "Am 3. Mai um 9 a.m. bitte.",
        "Use e.g. this",
        "Well... Maybe",
    ],
)
def test_text_is_not_split(text):
    assert split_sentences(text) == [text]


def test_protected_span_is_not_split():
    assert split_sentences("Call Dept. Nine now", [(5, 15)]) == ["Call Dept. Nine now"]


def test_many_sentences_are_grouped_without_loss():
    text = " ".join(["Stop!"] * 100)
    sentences = split_sentences(text)
    assert len(sentences) <= MAX_SENTENCE_COUNT
    assert " ".join(sentences) == text
