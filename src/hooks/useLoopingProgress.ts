import { useEffect } from 'react';
import {
  cancelAnimation,
  Easing,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { durations } from '../constants/theme';

const RESTING_PROGRESS = 0.25;

/** Returns a value that repeatedly advances by 1 per pulse, and rests under reduced motion. */
export function useLoopingProgress(isEnabled = true): SharedValue<number> {
  const progress = useSharedValue(RESTING_PROGRESS);
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (!isEnabled || isMotionReduced) return;
    const cycle = withTiming(progress.get() + 1, { duration: durations.pulse, easing: Easing.linear });
    progress.set(withRepeat(cycle, -1));
    return () => cancelAnimation(progress);
  }, [isEnabled, isMotionReduced, progress]);

  return progress;
}
