import pytest

from maju.companion.relevance import score_texts


@pytest.mark.parametrize(
    ("query", "expected", "other"),
    [
        ("Any ideas for my sisters?", "Sister likes hiking", "Works at a shipyard"),
        ("고양이가 아파요", "고양이 이름은 나비", "거제 조선소에서 일함"),
        ("딸은 뭘 좋아하지?", "딸 이름은 수아", "거제 조선소에서 일함"),
        ("วันนี้แมวไม่กินข้าว", "เลี้ยงแมวชื่อส้ม", "ทำงานที่อู่ต่อเรือ"),
        ("我的猫生病了", "养了一只猫", "在造船厂工作"),
        ("Mẹ thích gì?", "Mẹ sống ở Huế", "Làm việc ở xưởng đóng tàu"),
    ],
)
def test_scores_the_related_text_higher(query, expected, other):
    expected_score, other_score = score_texts(query, [expected, other])

    assert expected_score > other_score


def test_a_rare_term_outweighs_a_common_term():
    scores = score_texts("likes kimchi", ["Cooks kimchi", "Likes tea", "Likes rain", "Likes jazz"])

    assert scores[0] > scores[1]
