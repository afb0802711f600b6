import pytest

from dev.fakes.translator import FakeTranslator
from maju.interpretation.translation import translate_text
from tests.support.terminology import ScriptedTranslator, create_terminology, list_underlined_texts

TERMINOLOGY = create_terminology(
    "ko", "en", {"용접": "welding", "용접봉": "welding rod", "아크": "arc", "5번 독": "Dock No. 5"}
)


async def translate_to_english(translator, text):
    return await translate_text(translator, text, "ko", "en", terminology=TERMINOLOGY)


async def translate_to_korean(translator, text):
    return await translate_text(translator, text, "en", "ko", terminology=TERMINOLOGY)


async def test_longest_term_is_protected():
    translator = ScriptedTranslator("Welding rods, please.")
    result = await translate_to_english(translator, "용접봉을 주세요")
    assert [task.terms for task in translator.tasks] == [(("용접봉", "welding rod"),)]
    assert (result.text, list_underlined_texts(result)) == ("Welding rods, please.", ["Welding rods"])


async def test_untranslated_term_is_replaced(fake_controls):
    assert (
        await translate_to_english(FakeTranslator(fake_controls), "용접봉을 주세요")
    ).text == "[en] welding rod을 주세요"


async def test_reversed_pair_is_enforced(fake_controls):
    assert (
        await translate_to_korean(FakeTranslator(fake_controls), "Welding starts now")
    ).text == "[ko] 용접 starts now"


async def test_term_inside_another_word_is_left_alone(fake_controls):
    assert (await translate_to_korean(FakeTranslator(fake_controls), "search")).text == "[ko] search"


async def test_ignored_term_is_named_in_a_second_attempt():
    translator = ScriptedTranslator("Give me the electrode", "Give me the welding rod")
    assert (await translate_to_english(translator, "용접봉을 주세요")).text == "Give me the welding rod"
    assert translator.tasks[1].omitted_terms == ("welding rod",)


async def test_longer_target_form_does_not_stand_for_a_shorter_one():
    translator = ScriptedTranslator(
        "Take the welding rod and start", "Take the welding rod and start welding"
    )
    result = await translate_to_english(translator, "용접봉을 들고 용접을 시작하세요")
    assert list_underlined_texts(result) == ["welding rod", "welding"]


@pytest.mark.parametrize("placeholder", ["⟦ZQ0⟧", "[ZQ0]", "⟦ zq 0", "ZQ-0", "【ZQ०】"])
async def test_placeholder_is_restored_despite_damage(placeholder):
    translator = ScriptedTranslator(
        "Give me the stick", "Give me the stick", f"Give me the {placeholder} now"
    )
    assert (await translate_to_english(translator, "용접봉을 주세요")).text == "Give me the welding rod now"
    assert translator.tasks[2].text == "⟦ZQ0⟧을 주세요"


@pytest.mark.parametrize(
    "reply", ["Give me the ⟦ЗК0⟧", "Give me the ZK0", "Give me it", "Give me ⟦ZQ0⟧ ⟦ZQ⟧"]
)
async def test_lost_placeholder_is_never_shown(reply):
    result = await translate_to_english(
        ScriptedTranslator("Give me the stick", "Give me the stick", reply), "용접봉을 주세요"
    )
    assert (result.text, list_underlined_texts(result)) == (
        "Give me the stick (welding rod)",
        ["welding rod"],
    )


async def test_particle_is_repaired_after_a_placeholder():
    translator = ScriptedTranslator("땜질이 시작됩니다", "땜질이 시작됩니다", "⟦ZQ0⟧가 시작됩니다")
    assert (await translate_to_korean(translator, "Welding starts now")).text == "용접이 시작됩니다"


async def test_ranges_count_utf16_units_across_sentences(fake_controls):
    result = await translate_to_english(FakeTranslator(fake_controls), "😀 좋아요! 😀 아크 용접 시작")
    assert list_underlined_texts(result) == ["arc", "welding"]


async def test_sentence_is_translated_with_its_utterance_as_context():
    translator = ScriptedTranslator("네.")
    await translate_to_korean(translator, "Stop! It is hot.")
    assert [(task.text, task.utterance) for task in translator.tasks] == [
        ("Stop!", "Stop! It is hot."),
        ("It is hot.", "Stop! It is hot."),
    ]


async def test_changed_number_is_reported():
    assert (
        await translate_to_korean(ScriptedTranslator("50 mm로 자르세요"), "Cut it to 15 mm")
    ).has_number_mismatch
