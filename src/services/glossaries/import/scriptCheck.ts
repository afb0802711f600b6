import { LANGUAGES, type LanguageCode, type Script } from '../../../constants/languages';

const SCRIPT_LETTERS: Record<Script, RegExp> = {
  arabic: /\p{Script=Arabic}/u,
  bengali: /\p{Script=Bengali}/u,
  cyrillic: /\p{Script=Cyrillic}/u,
  devanagari: /\p{Script=Devanagari}/u,
  han: /\p{Script=Han}/u,
  hangul: /[\p{Script=Hangul}\p{Script=Han}]/u,
  japanese: /[\p{Script=Hiragana}\p{Script=Katakana}\p{Script=Han}]/u,
  khmer: /\p{Script=Khmer}/u,
  lao: /\p{Script=Lao}/u,
  latin: /\p{Script=Latin}/u,
  myanmar: /\p{Script=Myanmar}/u,
  sinhala: /\p{Script=Sinhala}/u,
  thai: /\p{Script=Thai}/u,
};

const LETTER = /\p{L}/u;

/** Latin letters fit every language, because codes such as "TIG" occur in all of them. */
export function canBeWrittenIn(text: string, language: LanguageCode): boolean {
  if (!LETTER.test(text) || SCRIPT_LETTERS.latin.test(text)) return true;
  // Uzbek is written in both Latin and Cyrillic.
  return SCRIPT_LETTERS[language === 'uz' ? 'cyrillic' : LANGUAGES[language].script].test(text);
}
