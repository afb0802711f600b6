import { useDeferredValue } from 'react';

/** About two rows on each side. A search renders every mounted row again, so more would delay its results. */
const DRAW_DISTANCE = 120;

/** Returns a FlashList's `drawDistance`: 0 until its first rows are on screen, so that only they delay it. */
export function useDrawDistance(hasRows = true): number {
  return useDeferredValue(hasRows ? DRAW_DISTANCE : 0, 0);
}
