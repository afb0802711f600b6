"""The fake Companion's words and riddles (machine-written). Other languages use the English ones."""

from maju.engines.companion import Riddle

_WORD_LISTS = {
    "en": (
        "apple anchor arrow bridge banana basket candle castle cloud dragon desert drum eagle engine "
        "elephant earth evening forest feather flag garden guitar grape harbor hammer honey island "
        "igloo idea jacket jungle kitchen kettle koala lemon ladder lantern mountain melon mirror "
        "night needle notebook ocean orange onion pencil piano planet queen quilt river rabbit rocket "
        "rainbow sunset spoon ship star tiger table train tomato umbrella uncle violin village "
        "window whale winter xylophone yacht yogurt yard zebra zoo"
    ),
    "ko": (
        "사과 과자 과일 자전거 자동차 거미 거울 미소 미역 소나기 소리 기차 기러기 차표 차고 표지 "
        "도시 도로 시계 시장 계란 계단 난로 노래 노력 내일 일기 일요일 역사 사자 사진 진주 주사 주전자 구두 "
        "두부 부자 부산 산소 장미 이사 이불 불고기 고래 고기 단어 어머니 나무 나비 무지개 개미 비누 누나 "
        "바다 다리 라디오 오리 우유 유리 수박 박수 학교 교실 실내 가수 가방 방울 울타리 "
        "지도 지구 하마 마차 아기 전화 화가"
    ),
    "ja": (
        "りんご ごりら らっぱ ぱんだ だるま まくら らくだ だんご ごま まど どんぐり りす すいか かさ さかな "
        "なす すずめ めがね ねこ こあら こま あめ いぬ うみ えき おに きつね くるま けむり しか せみ そら "
        "たまご ちず つくえ てがみ とけい にわ ぬの のり "
        "はな ひこうき ふね へび ほし みず むし もも やま ゆき"
    ),
}
WORDS = {language: word_list.split() for language, word_list in _WORD_LISTS.items()}

# Each row holds the accepted answers, the question and two hints.
_RIDDLE_ROWS = {
    "en": [
        ("piano", "I have 88 keys but open no doors. What am I?", "I make music.", "I am black and white."),
        (
            "towel",
            "The more I dry, the wetter I get. What am I?",
            "I hang on a wall.",
            "You need me after a bath.",
        ),
        ("clock/watch", "I have a face and two hands, but no arms. What am I?", "I never stop.", "I tick."),
        ("egg", "You must break me before you use me. What am I?", "I am in your kitchen.", "A hen gave me."),
        (
            "shadow",
            "I follow you all day and leave at night. What am I?",
            "I weigh nothing.",
            "I need light.",
        ),
        ("needle", "I have one eye but cannot see. What am I?", "I am sharp.", "I pull a thread."),
    ],
    "ko": [
        ("나이", "먹을수록 많아지는 것은?", "누구나 먹어요.", "해마다 하나씩 늘어요."),
        ("수건/타월", "닦을수록 젖는 것은?", "벽에 걸려 있어요.", "씻은 뒤에 써요."),
        ("시계", "쉬지 않고 가는데 늘 제자리인 것은?", "바늘이 있어요.", "똑딱 소리가 나요."),
        ("달걀/계란", "깨야만 쓸 수 있는 것은?", "부엌에 있어요.", "닭이 낳아요."),
        ("그림자", "낮에는 따라오고 밤에는 사라지는 것은?", "무게가 없어요.", "빛이 있어야 생겨요."),
        ("바늘", "귀는 하나인데 듣지 못하는 것은?", "뾰족해요.", "실과 함께 다녀요."),
    ],
}
RIDDLES = {
    language: [
        Riddle(
            answer=answers.split("/")[0],
            alternative_answers=answers.split("/")[1:],
            question=question,
            hints=hints,
        )
        for answers, question, *hints in rows
    ]
    for language, rows in _RIDDLE_ROWS.items()
}
