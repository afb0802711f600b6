import { LANGUAGE_CODES } from '../../constants/languages';
import { compareSpeech } from './compareSpeech';
import { getKanaReading } from './comparisonUnits';
import { DIALECT_PHRASES } from './dialectContent';
import { DIALECT_LANGUAGES, DIALECTS } from './dialects';
import { loadMeanings } from './meanings';

const SCRIPT_PATTERNS = { ko: /^[가-힣 .,?!]+$/, en: /^[A-Za-z '.,?!-]+$/, ja: /^[ぁ-ヶ一-龯ー、。？]+$/ };

const allPhrases = Object.values(DIALECT_PHRASES).flat();

describe.each(DIALECTS)('%s', (dialect) => {
  const phrases = DIALECT_PHRASES[dialect];

  it('has at least 15 distinct phrases', () => {
    expect(phrases.length).toBeGreaterThanOrEqual(15);
    expect(new Set(phrases.map((phrase) => phrase.id)).size).toBe(phrases.length);
    expect(new Set(phrases.map((phrase) => phrase.dialectText)).size).toBe(phrases.length);
  });

  it("is written in its language's script", () => {
    const texts = phrases.flatMap((phrase) => [phrase.standardText, phrase.dialectText]);

    expect(texts.filter((text) => !SCRIPT_PATTERNS[DIALECT_LANGUAGES[dialect]].test(text))).toEqual([]);
  });

  it('distinguishes every dialect form from its standard form', () => {
    expect(
      phrases.filter((phrase) => compareSpeech(phrase, phrase.standardText).closeness === 'same'),
    ).toEqual([]);
  });
});

it('has a reading for every kanji of a Japanese dialect form', () => {
  const readings = allPhrases.map((phrase) => getKanaReading(phrase.dialectText, phrase.readings));

  expect(readings.filter((reading) => /[一-龯]/.test(reading))).toEqual([]);
});

it.each(LANGUAGE_CODES)('has exactly the meanings that phrases use in %s', async (language) => {
  const meanings = await loadMeanings(language);
  const translatedIds = Object.keys(meanings).filter((meaningId) => meanings[meaningId].trim() !== '');

  expect(new Set(translatedIds)).toEqual(new Set(allPhrases.map((phrase) => phrase.meaningId)));
});
