import { buildTerm } from '../../../test/syncRecords';
import { findFuzzyMatches, findSubstringMatches } from './termSearch';

const tackWelding = buildTerm('glossary', { sourceText: '가용접', targetText: 'tack welding' });
const weldingRod = buildTerm('glossary', { sourceText: '용접봉', targetText: 'welding rod' });
const welding = buildTerm('glossary', { sourceText: '용접', targetText: 'welding' });
const hardHat = buildTerm('glossary', {
  sourceText: '안전모',
  targetLang: 'vi',
  targetText: 'mũ bảo hộ',
  note: 'Yellow',
});
const terms = [tackWelding, weldingRod, welding, hardHat];

describe('findSubstringMatches', () => {
  it('ranks a whole field before a prefix before an inner match', () => {
    expect(findSubstringMatches(terms, 'Welding')).toEqual([welding, weldingRod, tackWelding]);
  });

  it.each([
    ['without diacritics', 'bao ho'],
    ['by its note', 'yellow'],
    ['while a Hangul syllable is being composed', '안저'],
  ])('finds a term %s', (_name, query) => {
    expect(findSubstringMatches(terms, query)).toEqual([hardHat]);
  });
});

describe('findFuzzyMatches', () => {
  it.each(['wleding rod', '용접붕'])('ranks the intended term first for the typo %s', async (query) => {
    expect((await findFuzzyMatches(terms, query))[0]).toBe(weldingRod);
  });

  it('finds a typo at the end of 20,000 terms', async () => {
    const otherTerms = Array.from({ length: 19_999 }, (_, index) => ({
      ...welding,
      targetText: `building ${index}`,
    }));

    expect((await findFuzzyMatches([...otherTerms, weldingRod], 'weldng rod'))[0]).toBe(weldingRod);
  });

  it.each(['x', 'quartz'])('finds nothing for the unrelated query %s', async (query) => {
    expect(await findFuzzyMatches(terms, query)).toEqual([]);
  });
});
