import { useEffect, useMemo, useState } from 'react';

import {
  findFuzzyMatches,
  findSubstringMatches,
  preloadFuzzySearch,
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
  // The previous result stays while a fuzzy search runs, so that the list recycles its rows.
  const [result, setResult] = useState({ matches: substringMatches, isFuzzy });
  if (!isFuzzy && result.matches !== substringMatches) setResult({ matches: substringMatches, isFuzzy });

  useEffect(() => prepareSearch(terms), [terms]);
  useEffect(preloadFuzzySearch, []);

  useEffect(() => {
    if (!isFuzzy) return;
    let isCurrent = true;
    void findFuzzyMatches(terms, query)
      // Offline, a browser may be unable to fetch fuse.js.
      .catch(() => [])
      .then((matches) => isCurrent && setResult({ matches, isFuzzy }));
    return () => {
      isCurrent = false;
    };
  }, [isFuzzy, terms, query]);

  return result;
}
