export const LANGUAGE_CODES = [
  'ko',
  'en',
  'ja',
  'zh',
  'vi',
  'fil',
  'th',
  'id',
  'my',
  'km',
  'lo',
  'ne',
  'bn',
  'si',
  'hi',
  'ur',
  'uz',
  'kk',
  'mn',
  'ru',
  'ar',
  'fr',
  'de',
  'es',
] as const;

export type LanguageCode = (typeof LANGUAGE_CODES)[number];

export type Script =
  | 'arabic'
  | 'bengali'
  | 'cyrillic'
  | 'devanagari'
  | 'han'
  | 'hangul'
  | 'japanese'
  | 'khmer'
  | 'lao'
  | 'latin'
  | 'myanmar'
  | 'sinhala'
  | 'thai';

export interface Language {
  nativeName: string;
  script: Script;
  /** BCP 47 tag, for Intl and speech synthesis. */
  locale: string;
  isRightToLeft: boolean;
}

function defineLanguage(nativeName: string, script: Script, locale: string): Language {
  return { nativeName, script, locale, isRightToLeft: script === 'arabic' };
}

export const LANGUAGES: Record<LanguageCode, Language> = {
  ko: defineLanguage('한국어', 'hangul', 'ko-KR'),
  en: defineLanguage('English', 'latin', 'en-US'),
  ja: defineLanguage('日本語', 'japanese', 'ja-JP'),
  zh: defineLanguage('中文', 'han', 'zh-CN'),
  vi: defineLanguage('Tiếng Việt', 'latin', 'vi-VN'),
  fil: defineLanguage('Filipino', 'latin', 'fil-PH'),
  th: defineLanguage('ไทย', 'thai', 'th-TH'),
  id: defineLanguage('Indonesia', 'latin', 'id-ID'),
  my: defineLanguage('မြန်မာ', 'myanmar', 'my-MM'),
  km: defineLanguage('ខ្មែរ', 'khmer', 'km-KH'),
  lo: defineLanguage('ລາວ', 'lao', 'lo-LA'),
  ne: defineLanguage('नेपाली', 'devanagari', 'ne-NP'),
  bn: defineLanguage('বাংলা', 'bengali', 'bn-BD'),
  si: defineLanguage('සිංහල', 'sinhala', 'si-LK'),
  hi: defineLanguage('हिन्दी', 'devanagari', 'hi-IN'),
  ur: defineLanguage('اردو', 'arabic', 'ur-PK'),
  uz: defineLanguage('Oʻzbekcha', 'latin', 'uz-UZ'),
  kk: defineLanguage('Қазақша', 'cyrillic', 'kk-KZ'),
  mn: defineLanguage('Монгол', 'cyrillic', 'mn-MN'),
  ru: defineLanguage('Русский', 'cyrillic', 'ru-RU'),
  ar: defineLanguage('العربية', 'arabic', 'ar-SA'),
  fr: defineLanguage('Français', 'latin', 'fr-FR'),
  de: defineLanguage('Deutsch', 'latin', 'de-DE'),
  es: defineLanguage('Español', 'latin', 'es-ES'),
};

export function isLanguageCode(value: unknown): value is LanguageCode {
  return LANGUAGE_CODES.some((code) => code === value);
}

export function getTextDirection(language: LanguageCode): 'ltr' | 'rtl' {
  return LANGUAGES[language].isRightToLeft ? 'rtl' : 'ltr';
}
