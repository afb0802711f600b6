import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';

const TAG = 'simultaneous';

/** A browser may refuse the wake lock; listening works without it. */
export function useScreenAwake(isEnabled: boolean): void {
  useEffect(() => {
    if (!isEnabled) return;
    const activation = activateKeepAwakeAsync(TAG);
    activation.catch(() => undefined);
    return () => void activation.then(() => deactivateKeepAwake(TAG)).catch(() => undefined);
  }, [isEnabled]);
}
