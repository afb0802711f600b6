"""Number vocabulary of the 24 languages, in lower case. Machine-written."""

from maju.languages import LanguageCode

# One to ten in order; "/" separates the variants of one number.
_CARDINALS: dict[LanguageCode, str] = {
    "ar": (
        "واحد/واحدة اثنان/اثنين ثلاث/ثلاثة أربع/أربعة خمس/خمسة ست/ستة سبع/سبعة ثماني/ثمانية تسع/تسعة عشر/عشرة"
    ),
    "bn": "এক/একটি দুই/দুটি তিন/তিনটি চার/চারটি পাঁচ/পাঁচটি ছয় সাত আট নয় দশ",
    "de": "eins/ein/eine/einen/erste/ersten zwei/zweiten drei/dritten vier fünf sechs sieben acht neun zehn",
    "en": (
        "one/a/an/once/first two/twice/second/both three/third four/fourth five/fifth "
        "six seven eight nine ten"
    ),
    "es": "uno/un/una/primer/primero dos/segundo tres/tercer cuatro cinco seis siete ocho nueve diez",
    "fil": (
        "isa/isang dalawa/dalawang tatlo/tatlong apat lima/limang "
        "anim pito/pitong walo/walong siyam sampu/sampung"
    ),
    "fr": "un/une/premier deux/deuxième trois/troisième quatre cinq six sept huit neuf dix",
    "hi": "एक दो तीन चार पाँच/पांच छह सात आठ नौ दस",
    "id": "satu/pertama dua/kedua tiga/ketiga empat lima enam tujuh delapan sembilan sepuluh",
    "ja": "一 二 三 四 五 六 七 八 九 十",
    "kk": "бір екі үш төрт бес алты жеті сегіз тоғыз он",
    "km": "មួយ ពីរ បី បួន ប្រាំ ប្រាំមួយ ប្រាំពីរ ប្រាំបី ប្រាំបួន ដប់",
    "ko": "한/하나/하루/첫 두/둘/이틀 세/셋/사흘 네/넷 다섯 여섯 일곱 여덟 아홉 열",
    "lo": "ໜຶ່ງ ສອງ ສາມ ສີ່ ຫ້າ ຫົກ ເຈັດ ແປດ ເກົ້າ ສິບ",
    "mn": (
        "нэг хоёр гурав/гурван дөрөв/дөрвөн тав/таван "
        "зургаа/зургаан долоо/долоон найм/найман ес/есөн арав/арван"
    ),
    "my": "တစ် နှစ် သုံး လေး ငါး ခြောက် ခုနစ် ရှစ် ကိုး ဆယ်",
    "ne": "एक/एउटा दुई तीन चार पाँच छ सात आठ नौ दश/दस",
    "ru": "один/одна/одну два/две/двух три/трёх четыре пять шесть семь восемь девять десять",
    "si": "එක/එකක් දෙක/දෙකක් තුන/තුනක් හතර/හතරක් පහ/පහක් හය හත අට නවය දහය",
    "th": "หนึ่ง สอง สาม สี่ ห้า หก เจ็ด แปด เก้า สิบ",
    "ur": "ایک دو تین چار پانچ چھ سات آٹھ نو دس",
    "uz": "bir/bitta ikki/ikkita uch/uchta to'rt besh olti yetti sakkiz to'qqiz o'n",
    "vi": "một hai ba bốn năm sáu bảy tám chín mười",
    "zh": "一 二/两 三 四 五 六 七 八 九 十",
}

_LARGER_CARDINALS: dict[LanguageCode, dict[str, int]] = {
    "en": {
        "eleven": 11, "twelve": 12, "dozen": 12, "noon": 12, "thirteen": 13, "fourteen": 14, "fifteen": 15,
        "sixteen": 16, "seventeen": 17, "eighteen": 18, "nineteen": 19, "twenty": 20, "thirty": 30,
        "half": 30, "forty": 40, "fifty": 50, "sixty": 60, "seventy": 70, "eighty": 80, "ninety": 90,
    },
    "ko": {"열한": 11, "열두": 12, "열다섯": 15, "스무": 20, "스물": 20, "서른": 30, "마흔": 40, "쉰": 50},
}  # fmt: skip

# Words that multiply the preceding digits, by decimal exponent.
_MULTIPLIERS: dict[LanguageCode, dict[int, str]] = {
    "ar": {3: "ألف ألفا ألفًا آلاف", 6: "مليون ملايين", 9: "مليار مليارات"},
    "bn": {2: "শ শত", 3: "হাজার", 5: "লাখ লক্ষ", 6: "মিলিয়ন", 7: "কোটি", 9: "বিলিয়ন"},
    "de": {3: "tausend tsd", 6: "million millionen mio", 9: "milliarde milliarden mrd"},
    "en": {
        2: "hundred",
        3: "thousand k grand",
        5: "lakh lakhs",
        6: "million m",
        7: "crore crores",
        9: "billion bn",
        12: "trillion",
    },
    "es": {3: "mil", 6: "millón millones", 12: "billón billones"},
    "fil": {2: "daan", 3: "libo libong", 6: "milyon milyong", 9: "bilyon bilyong"},
    "fr": {3: "mille", 6: "million millions", 9: "milliard milliards"},
    "hi": {2: "सौ", 3: "हज़ार हजार", 5: "लाख", 6: "मिलियन", 7: "करोड़", 9: "अरब बिलियन"},
    "id": {2: "ratus", 3: "ribu rb", 6: "juta jt", 9: "miliar milyar", 12: "triliun"},
    "ja": {2: "百", 3: "千", 4: "万", 8: "億", 12: "兆"},
    "kk": {2: "жүз", 3: "мың", 6: "миллион млн", 9: "миллиард млрд"},
    "km": {2: "រយ", 3: "ពាន់", 4: "ម៉ឺន", 5: "សែន", 6: "លាន"},
    "ko": {1: "십", 2: "백", 3: "천", 4: "만", 8: "억", 12: "조"},
    "lo": {2: "ຮ້ອຍ", 3: "ພັນ", 4: "ໝື່ນ", 5: "ແສນ", 6: "ລ້ານ", 9: "ຕື້"},
    "mn": {2: "зуу зуун", 3: "мянга мянган", 6: "сая", 9: "тэрбум"},
    "my": {2: "ရာ", 3: "ထောင်", 4: "သောင်း", 5: "သိန်း", 6: "သန်း"},
    "ne": {2: "सय", 3: "हजार", 5: "लाख", 6: "मिलियन", 7: "करोड", 9: "अर्ब"},
    "ru": {
        3: "тысяча тысячи тысячу тысяч тыс",
        6: "миллион миллиона миллионов млн",
        9: "миллиард миллиарда миллиардов млрд",
    },
    "si": {3: "දහස දහසක්", 5: "ලක්ෂ", 6: "මිලියන", 7: "කෝටි"},
    "th": {2: "ร้อย", 3: "พัน", 4: "หมื่น", 5: "แสน", 6: "ล้าน"},
    "ur": {2: "سو", 3: "ہزار", 5: "لاکھ", 6: "ملین", 7: "کروڑ", 9: "ارب"},
    "uz": {2: "yuz", 3: "ming", 6: "million mln", 9: "milliard mlrd"},
    "vi": {2: "trăm", 3: "nghìn ngàn k", 4: "vạn", 6: "triệu", 9: "tỷ tỉ"},
    "zh": {2: "百", 3: "千", 4: "万 萬", 8: "亿 億"},
}


def get_multipliers(language: LanguageCode) -> dict[str, int]:
    return {
        word: 10**exponent for exponent, words in _MULTIPLIERS[language].items() for word in words.split()
    }


def get_number_words(language: LanguageCode) -> dict[str, int]:
    """Return the words that name a number without any digit."""
    cardinals = {
        word: value
        for value, variants in enumerate(_CARDINALS[language].split(), start=1)
        for word in variants.split("/")
    }
    return get_multipliers(language) | cardinals | _LARGER_CARDINALS.get(language, {})
