import type Fuse from 'fuse.js';
import { useEffect, useMemo, useState } from 'react';

import { normalizeSearchText } from '../utils/searchText';

const FUZZY_OPTIONS = { threshold: 0.3, ignoreLocation: true };
const MAX_FUZZY_RESULT_COUNT = 50;

/**
 * Returns the `items` whose text contains `query` or, if none does, the nearest fuzzy matches.
 * `getText` must keep its identity between renders.
 */
export function useSearch<Item>(
  items: readonly Item[],
  query: string,
  getText: (item: Item) => string,
): readonly Item[] {
  const normalizedQuery = normalizeSearchText(query);
  const isSearching = normalizedQuery !== '';
  const [FuzzyIndex, setFuzzyIndex] = useState<typeof Fuse>();

  useEffect(() => {
    if (isSearching) {
      // A browser that is offline cannot download fuse.js, and keeps the substring search.
      import('fuse.js').then(
        (module) => setFuzzyIndex(() => module.default),
        () => undefined,
      );
    }
  }, [isSearching]);

  const texts = useMemo(
    () => (isSearching ? items.map((item) => normalizeSearchText(getText(item))) : null),
    [isSearching, items, getText],
  );

  return useMemo(() => {
    if (!texts) {
      return items;
    }
    const matches = items.filter((_item, index) => texts[index].includes(normalizedQuery));
    if (matches.length > 0 || !FuzzyIndex) {
      return matches;
    }
    return new FuzzyIndex(texts, FUZZY_OPTIONS)
      .search(normalizedQuery, { limit: MAX_FUZZY_RESULT_COUNT })
      .map(({ refIndex }) => items[refIndex]);
  }, [items, texts, normalizedQuery, FuzzyIndex]);
}
