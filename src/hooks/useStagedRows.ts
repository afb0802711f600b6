import { useMemo } from 'react';

import { useDrawDistance } from './useDrawDistance';

/** More rows than fit a screen. */
const FIRST_ROW_COUNT = 40;
/** By default FlashList fills its first screen two rows at a time, with a layout pass for each pair. */
const OVERRIDE_PROPS = { initialDrawBatchSize: 8 };

/**
 * Returns the props of a FlashList of thousands of rows that starts at its top. The list
 * lays out every row that it is given, so it gets the rest once the first ones are on screen.
 */
export function useStagedRows<Row>(rows: readonly Row[]) {
  const drawDistance = useDrawDistance(rows.length > 0);
  const isFirstRender = drawDistance === 0;
  const data = useMemo(() => (isFirstRender ? rows.slice(0, FIRST_ROW_COUNT) : rows), [isFirstRender, rows]);
  return { data, drawDistance, overrideProps: OVERRIDE_PROPS };
}
