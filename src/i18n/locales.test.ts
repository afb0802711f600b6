import { LANGUAGE_CODES, LANGUAGES } from '../constants/languages';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
// In these forms a language may write the number as a word, as Arabic does.
const EXACT_COUNT_SUFFIX = /_(zero|one|two)$/;
const PLACEHOLDER = /{{.*?}}/g;
const UNTRANSLATED_NAMES = /Maju|Plus|CSV|TSV|UTF-8|QR|MB/g;
/** A language in Latin script shares single words, such as "Video", with English. */
const MAX_SHARED_WORD_COUNT = 2;
const MAX_SHARED_STRING_RATIO = 0.1;

function flattenStrings(tree, prefix = '') {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenStrings(value, `${prefix}${key}.`),
  );
}

function readStrings(language): Record<string, string> {
  return Object.fromEntries(flattenStrings(jest.requireActual(`../locales/${language}.json`)));
}

const english = readStrings('en');

function getEnglishText(key) {
  return english[key.replace(PLURAL_SUFFIX, '_other')];
}

function listPlaceholders(key, text) {
  const placeholders = [...new Set(text.match(PLACEHOLDER))].sort();
  return EXACT_COUNT_SUFFIX.test(key) ? placeholders.filter((name) => name !== '{{count}}') : placeholders;
}

function countEnglishWords(text) {
  return (
    text
      .replace(PLACEHOLDER, '')
      .replace(UNTRANSLATED_NAMES, '')
      .match(/[A-Za-z]{2,}/g)?.length ?? 0
  );
}

describe.each(LANGUAGE_CODES.filter((code) => code !== 'en'))('%s', (language) => {
  const strings = readStrings(language);
  const entries = Object.entries(strings);
  const sharedEntries = entries.filter(([key, text]) => text === getEnglishText(key));

  test('has every key, with each plural form of the language', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = Object.keys(english).flatMap((key) =>
      PLURAL_SUFFIX.test(key) ? pluralCategories.map((form) => key.replace(PLURAL_SUFFIX, `_${form}`)) : key,
    );
    expect(Object.keys(strings).sort()).toEqual([...new Set(expectedKeys)].sort());
  });

  test('keeps every placeholder', () => {
    const changedEntries = entries.filter(
      ([key, text]) =>
        String(listPlaceholders(key, text)) !== String(listPlaceholders(key, getEnglishText(key))),
    );
    expect(changedEntries).toEqual([]);
  });

  test('leaves no English in place', () => {
    const maxWordCount = /^[\p{Script=Latin}\p{P}\p{Lm} ]+$/u.test(LANGUAGES[language].nativeName)
      ? MAX_SHARED_WORD_COUNT
      : 0;
    expect(sharedEntries.filter(([, text]) => countEnglishWords(text) > maxWordCount)).toEqual([]);
    expect(sharedEntries.length / entries.length).toBeLessThan(MAX_SHARED_STRING_RATIO);
  });
});
