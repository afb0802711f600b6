import { normalizeSearchText } from '../../utils/searchText';
import type { TermDraft } from './termDraft';

const INDEX_BATCH_SIZE = 1000;
const MAX_FUZZY_CANDIDATE_COUNT = 200;
/** One typo changes two or three character pairs. */
const MAX_MISSED_BIGRAM_COUNT = 4;
const FUZZY_THRESHOLD = 0.34;

/** Keyed by record identity: an edited term is a new object. */
const searchTexts = new WeakMap<TermDraft, string>();
const searchTextsByList = new WeakMap<readonly TermDraft[], string[]>();

/** Returns the term's fields, normalized, each between two line feeds. */
function getSearchText(term: TermDraft): string {
  let text = searchTexts.get(term);
  if (text === undefined) {
    const fields = normalizeSearchText(`${term.sourceText}\n${term.targetText}\n${term.note ?? ''}`);
    // `join` copies now. A concatenation would be copied by its first `includes`, during a search.
    text = ['', fields, ''].join('\n');
    searchTexts.set(term, text);
  }
  return text;
}

/** Returns the search text of each of `terms`, by index. */
function getSearchTexts(terms: readonly TermDraft[]): string[] {
  const texts = searchTextsByList.get(terms) ?? terms.map(getSearchText);
  searchTextsByList.set(terms, texts);
  return texts;
}

/** Normalizes `terms` in batches between frames, ahead of the first search. Returns a cancel function. */
export function prepareSearch(terms: readonly TermDraft[]): () => void {
  let timeout: ReturnType<typeof setTimeout>;
  function scheduleBatch(offset: number) {
    timeout = setTimeout(() => {
      terms.slice(offset, offset + INDEX_BATCH_SIZE).forEach(getSearchText);
      if (offset + INDEX_BATCH_SIZE < terms.length) scheduleBatch(offset + INDEX_BATCH_SIZE);
      else getSearchTexts(terms);
    });
  }
  scheduleBatch(0);
  return () => clearTimeout(timeout);
}

/** Returns the terms that contain `query`: whole fields first, then prefixes, then the rest. */
export function findSubstringMatches<Item extends TermDraft>(terms: readonly Item[], query: string): Item[] {
  const substring = normalizeSearchText(query);
  const prefix = `\n${substring}`;
  const wholeField = `${prefix}\n`;
  const exactMatches: Item[] = [];
  const prefixMatches: Item[] = [];
  const otherMatches: Item[] = [];
  getSearchTexts(terms).forEach((text, index) => {
    if (!text.includes(substring)) return;
    const term = terms[index];
    if (text.includes(wholeField)) exactMatches.push(term);
    else if (text.includes(prefix)) prefixMatches.push(term);
    else otherMatches.push(term);
  });
  return exactMatches.concat(prefixMatches, otherMatches);
}

/** Returns the terms that share the most character pairs with `pattern`. */
function selectFuzzyCandidates<Item extends TermDraft>(terms: readonly Item[], pattern: string): Item[] {
  const bigrams = Array.from({ length: pattern.length - 1 }, (_, index) => pattern.slice(index, index + 2));
  const maxMissCount = Math.min(bigrams.length - 1, MAX_MISSED_BIGRAM_COUNT);
  const termsByMissCount: Item[][] = bigrams.map(() => []);
  getSearchTexts(terms).forEach((text, index) => {
    let missCount = 0;
    for (const bigram of bigrams) {
      if (!text.includes(bigram)) missCount += 1;
      if (missCount > maxMissCount) break;
    }
    if (missCount <= maxMissCount) termsByMissCount[missCount].push(terms[index]);
  });
  return termsByMissCount.flat().slice(0, MAX_FUZZY_CANDIDATE_COUNT);
}

export function preloadFuzzySearch(): void {
  // `findFuzzyMatches` repeats a failed download.
  import('fuse.js').catch(() => undefined);
}

/** Returns near matches, best first. Fuse ranks only a shortlist: it is too slow for 20,000 terms. */
export async function findFuzzyMatches<Item extends TermDraft>(
  terms: readonly Item[],
  query: string,
): Promise<Item[]> {
  const { default: Fuse } = await import('fuse.js');
  const pattern = normalizeSearchText(query);
  const candidates = selectFuzzyCandidates(terms, pattern);
  const fuse = new Fuse(candidates.map(getSearchText), { threshold: FUZZY_THRESHOLD, ignoreLocation: true });
  return fuse.search(pattern).map(({ refIndex }) => candidates[refIndex]);
}
