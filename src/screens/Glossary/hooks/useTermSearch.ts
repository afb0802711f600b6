import { useEffect, useMemo, useState } from 'react';

import {
  findFuzzyMatches,
  findSubstringMatches,
  prepareSearch,
} from '../../../services/glossaries/termSearch';
import type { Term } from '../../../services/sync/records';

/** Returns the terms that contain `query` or, when none does, those that resemble it. */
export function useTermSearch(terms: readonly Term[], query: string) {
  const substringMatches = useMemo(
    () => (query.trim() === '' ? terms : findSubstringMatches(terms, query)),
    [terms, query],
  );
  const isFuzzy = substringMatches.length === 0;
  const [fuzzyMatches, setFuzzyMatches] = useState<readonly Term[] | null>(null);
  if (!isFuzzy && fuzzyMatches) setFuzzyMatches(null);

  useEffect(() => prepareSearch(terms), [terms]);

  useEffect(() => {
    if (!isFuzzy) return;
    let isCurrent = true;
    void findFuzzyMatches(terms, query)
      // Offline, a browser may be unable to fetch fuse.js.
      .catch(() => [])
      .then((matches) => isCurrent && setFuzzyMatches(matches));
    return () => {
      isCurrent = false;
    };
  }, [isFuzzy, terms, query]);

  return { matches: fuzzyMatches ?? substringMatches, isFuzzy, isPending: isFuzzy && !fuzzyMatches };
}
