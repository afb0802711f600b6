import { getStarterTerms, STARTER_IDS } from './starters';

describe.each(STARTER_IDS)('the %s starter', (starterId) => {
  const terms = getStarterTerms(starterId);

  it('has at least 40 terms', () => {
    expect(terms.length).toBeGreaterThanOrEqual(40);
  });

  it('has distinct English forms, because a pair also applies in reverse', () => {
    expect(new Set(terms.map(({ targetText }) => targetText.toLowerCase())).size).toBe(terms.length);
  });
});
