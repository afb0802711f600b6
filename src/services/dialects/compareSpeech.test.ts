import { compareSpeech, type MarkedText } from './compareSpeech';
import type { DialectPhrase } from './dialects';

function buildPhrase(fields: Omit<DialectPhrase, 'id' | 'meaningId'>): DialectPhrase {
  return { id: 'test.phrase', meaningId: 'phrase', ...fields };
}

function getDifferences({ text, differentRanges }: MarkedText): string[] {
  return differentRanges.map(({ start, end }) => text.slice(start, end));
}

describe('Korean', () => {
  const phrase = buildPhrase({
    dialect: 'gyeongsang',
    standardText: '어디 가니?',
    dialectText: '어데 가노?',
  });

  it('ignores spaces and punctuation', () => {
    expect(compareSpeech(phrase, '어데가노.').closeness).toBe('same');
  });

  it('counts one different vowel as one jamo of eight', () => {
    expect(compareSpeech(phrase, '어디 가노').similarity).toBe(7 / 8);
  });

  it('marks the differing syllable in both texts', () => {
    const comparison = compareSpeech(phrase, '어디 가노');

    expect(getDifferences(comparison.expected)).toEqual(['데']);
    expect(getDifferences(comparison.transcript)).toEqual(['디']);
  });

  it('reports a transcript in the standard form', () => {
    expect(compareSpeech(phrase, '어디 가니?').closeness).toBe('standardForm');
  });

  it('reports unrelated speech as different', () => {
    expect(compareSpeech(phrase, '감사합니다').closeness).toBe('different');
  });

  it('gives an empty transcript a similarity of 0', () => {
    expect(compareSpeech(phrase, '').similarity).toBe(0);
  });
});

describe('Japanese', () => {
  const phrase = buildPhrase({
    dialect: 'hakata',
    standardText: 'この席、取っているの？',
    dialectText: 'この席、取っとうと？',
    readings: { 席: 'せき', 取: 'と' },
  });

  it.each([
    ['hiragana', 'このせきとっとうと'],
    ['mixed kanji and kana', 'この席とっとうと'],
    ['katakana', 'コノセキトットウト'],
    ['a long vowel mark', 'この席、とっとーと？'],
  ])('accepts the reading written in %s', (_, transcript) => {
    expect(compareSpeech(phrase, transcript).closeness).toBe('same');
  });

  it('marks a kanji whose reading was not heard', () => {
    const comparison = compareSpeech(phrase, 'このいす、とっとうと');

    expect(getDifferences(comparison.expected)).toEqual(['席']);
  });
});

describe('English', () => {
  const phrase = buildPhrase({
    dialect: 'southern',
    standardText: "I'm about to leave.",
    dialectText: "I'm fixin' to leave.",
  });

  it('treats a dropped g, letter case and apostrophe style as the same word', () => {
    expect(compareSpeech(phrase, 'i’m fixing to leave').closeness).toBe('same');
  });

  it('marks whole words', () => {
    const comparison = compareSpeech(phrase, "I'm fixing to live.");

    expect(comparison.closeness).toBe('close');
    expect(getDifferences(comparison.transcript)).toEqual(['live']);
  });

  it('accepts an alternative spelling', () => {
    const contraction = buildPhrase({
      dialect: 'newYork',
      standardText: "Don't worry about it.",
      dialectText: 'Fuhgeddaboudit.',
      alternativeSpellings: ['Forget about it.'],
    });

    expect(compareSpeech(contraction, 'Forget about it!').closeness).toBe('same');
  });
});
