import type { DialectLanguage } from './dialects';

/** A piece of display text and the symbols that represent it in a comparison. */
export interface ComparisonUnit {
  text: string;
  /** Empty for spaces and punctuation, which are never compared. */
  symbols: string[];
}

const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;
const ENGLISH_WORD_OR_SEPARATOR = /[\p{L}\p{N}'’]+|[^\p{L}\p{N}'’]+/gu;
const KATAKANA = /[ァ-ヶ]/g;
const KATAKANA_TO_HIRAGANA_OFFSET = 0x60;
const LONG_VOWEL_MARK = 'ー';

/** Maps each vowel to the kana that `ー` lengthens with it. Long "o" is usually spelled with う. */
const KANA_BY_LONG_VOWEL = {
  あ: 'あかがさざただなはばぱまやゃらわ',
  い: 'いきぎしじちぢにひびぴみり',
  う: 'うくぐすずつづぬふぶぷむゆゅるおこごそぞとどのほぼぽもよょろを',
  え: 'えけげせぜてでねへべぺめれ',
};

function splitEnglish(text: string): ComparisonUnit[] {
  return (text.match(ENGLISH_WORD_OR_SEPARATOR) ?? []).map((piece) => {
    // Transcribers write "fixin'" as "fixing".
    const word = piece
      .toLowerCase()
      .replace(/in['’]$/, 'ing')
      .replace(/['’]/g, '');
    return { text: piece, symbols: LETTER_OR_DIGIT.test(word) ? [word] : [] };
  });
}

function splitKorean(text: string): ComparisonUnit[] {
  // NFD decomposes a Hangul syllable into its jamo.
  return [...text].map((character) => ({
    text: character,
    symbols: LETTER_OR_DIGIT.test(character) ? [...character.normalize('NFD')] : [],
  }));
}

function convertToHiragana(text: string): string {
  return text.replace(KATAKANA, (kana) =>
    String.fromCharCode(kana.charCodeAt(0) - KATAKANA_TO_HIRAGANA_OFFSET),
  );
}

function getLongVowel(previousKana: string | undefined): string {
  const entry = Object.entries(KANA_BY_LONG_VOWEL).find(
    ([, kana]) => previousKana !== undefined && kana.includes(previousKana),
  );
  return entry?.[0] ?? LONG_VOWEL_MARK;
}

/** Splits `text` into the keys of `readings`, longest first, and single characters. */
function splitAtKanjiWords(text: string, readings: Record<string, string>): string[] {
  const kanjiWords = Object.keys(readings).sort((left, right) => right.length - left.length);
  return text.match(new RegExp([...kanjiWords, '.'].join('|'), 'gu')) ?? [];
}

export function getKanaReading(text: string, readings: Record<string, string> = {}): string {
  return splitAtKanjiWords(text, readings)
    .map((piece) => readings[piece] ?? piece)
    .join('');
}

function splitJapanese(text: string, readings: Record<string, string>): ComparisonUnit[] {
  const units: ComparisonUnit[] = [];
  for (const piece of splitAtKanjiWords(text, readings)) {
    const kana =
      piece === LONG_VOWEL_MARK
        ? getLongVowel(units.at(-1)?.symbols.at(-1))
        : convertToHiragana(readings[piece] ?? piece);
    units.push({ text: piece, symbols: LETTER_OR_DIGIT.test(kana) ? [...kana] : [] });
  }
  return units;
}

/** Splits `text` into words (English), jamo (Korean) or hiragana (Japanese, using `readings`). */
export function splitIntoUnits(
  text: string,
  language: DialectLanguage,
  readings: Record<string, string> = {},
): ComparisonUnit[] {
  const normalizedText = text.normalize('NFC').trim();
  switch (language) {
    case 'en':
      return splitEnglish(normalizedText);
    case 'ko':
      return splitKorean(normalizedText);
    case 'ja':
      return splitJapanese(normalizedText, readings);
  }
}
