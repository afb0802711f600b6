"""What the fake transcriber hears, in turn. Machine-written."""

from maju.languages import LanguageCode

CANNED_TRANSCRIPTS: dict[LanguageCode, tuple[str, ...]] = {
    "ko": ("3번 블록 용접을 먼저 확인해 주세요.", "안전모를 꼭 써 주세요.", "점심시간은 12시부터입니다."),
    "en": ("Please check the welding on block 3 first.", "Please wear your helmet.", "Lunch starts at 12."),
    "ja": ("まず3番ブロックの溶接を確認してください。", "ヘルメットをかぶってください。"),
    "zh": ("请先检查3号分段的焊接。", "请戴上安全帽。"),
    "vi": ("Vui lòng kiểm tra mối hàn ở khối số 3 trước.", "Xin hãy đội mũ bảo hộ."),
    "fil": ("Pakisuri muna ang hinang sa block 3.", "Pakisuot ang iyong helmet."),
    "th": ("กรุณาตรวจรอยเชื่อมที่บล็อก 3 ก่อน", "กรุณาสวมหมวกนิรภัย"),
    "id": ("Tolong periksa dulu pengelasan di blok 3.", "Tolong pakai helm Anda."),
    "my": ("ဘလောက် ၃ က ဂဟေကို အရင်စစ်ပေးပါ။", "လုံခြုံရေးဦးထုပ် ဆောင်းပါ။"),
    "km": ("សូមពិនិត្យការផ្សារនៅប្លុកទី៣ជាមុនសិន។", "សូមពាក់មួកសុវត្ថិភាព។"),
    "lo": ("ກະລຸນາກວດຮອຍຈອດຢູ່ບລັອກ 3 ກ່ອນ", "ກະລຸນາໃສ່ໝວກນິລະໄພ"),
    "ne": ("कृपया पहिले ब्लक ३ को वेल्डिङ जाँच गर्नुहोस्।", "कृपया हेलमेट लगाउनुहोस्।"),
    "bn": ("দয়া করে আগে ৩ নম্বর ব্লকের ঝালাই পরীক্ষা করুন।", "দয়া করে হেলমেট পরুন।"),
    "si": ("කරුණාකර මුලින්ම 3 වන කොටසේ පෑස්සුම පරීක්ෂා කරන්න.", "කරුණාකර හිස් වැසුම පළඳින්න."),
    "hi": ("कृपया पहले ब्लॉक 3 की वेल्डिंग जाँचिए।", "कृपया हेलमेट पहनिए।"),
    "ur": ("براہ کرم پہلے بلاک 3 کی ویلڈنگ چیک کریں۔", "بلاک B-12 میں 3.5 mm کا فرق ہے۔"),
    "uz": ("Iltimos, avval 3-blokdagi payvandni tekshiring.", "Iltimos, kaska kiying."),
    "kk": ("Алдымен 3-блоктағы дәнекерлеуді тексеріңізші.", "Каска киіңізші."),
    "mn": ("Эхлээд 3-р блокийн гагнуурыг шалгана уу.", "Хамгаалалтын малгайгаа өмсөнө үү."),
    "ru": ("Пожалуйста, сначала проверьте сварку на блоке 3.", "Пожалуйста, наденьте каску."),
    "ar": ("يرجى فحص اللحام في الكتلة 3 أولاً.", "يرجى ارتداء الخوذة."),
    "fr": ("Veuillez d'abord vérifier la soudure du bloc 3.", "Veuillez porter votre casque."),
    "de": ("Bitte prüfen Sie zuerst die Schweißnaht an Block 3.", "Bitte tragen Sie Ihren Helm."),
    "es": ("Revise primero la soldadura del bloque 3, por favor.", "Póngase el casco, por favor."),
}
