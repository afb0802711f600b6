import { useEffect, useState } from 'react';

import { durations } from '../../constants/theme';

/** Follows `isVisible`, but stays true for the length of the exit animation. */
export function useIsPresent(isVisible: boolean): boolean {
  const [isPresent, setIsPresent] = useState(isVisible);
  if (isVisible && !isPresent) setIsPresent(true);

  useEffect(() => {
    if (isVisible || !isPresent) return;
    const timeout = setTimeout(() => setIsPresent(false), durations.normal);
    return () => clearTimeout(timeout);
  }, [isVisible, isPresent]);

  return isPresent;
}
