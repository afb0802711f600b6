import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { colors, radii } from '../constants/theme';
import { useLoopingProgress } from '../hooks/useLoopingProgress';

interface LevelMeterProps {
  /** The input level, 0 to 1. With neither this nor `subscribe`, the bars move by themselves. */
  level?: SharedValue<number>;
  /** Registers a listener for levels, 0 to 1, and returns a function that removes it. */
  subscribe?: (listener: (level: number) => void) => () => void;
  color?: string;
  barCount?: number;
  height?: number;
}

const BAR_WIDTH = 4;
const BAR_WEIGHTS = [1, 0.6, 0.85, 0.5, 0.3];
const SMOOTHING_MS = 80;
const AUTOMATIC_LEVEL = 0.9;

/** Animates on the UI thread: a new level renders no component. */
export function LevelMeter({
  level,
  subscribe,
  color = colors.primaryBright,
  barCount = 9,
  height = 32,
}: LevelMeterProps) {
  const isAutomatic = !level && !subscribe;
  const ownLevel = useSharedValue(0);
  const progress = useLoopingProgress(isAutomatic);

  useEffect(() => {
    ownLevel.set(isAutomatic ? AUTOMATIC_LEVEL : 0);
    return subscribe?.((nextLevel) => ownLevel.set(withTiming(nextLevel, { duration: SMOOTHING_MS })));
  }, [isAutomatic, ownLevel, subscribe]);

  return (
    <View aria-hidden style={[styles.meter, { height }]} testID="level-meter">
      {Array.from({ length: barCount }, (_, index) => (
        <LevelBar
          key={index}
          distanceFromCenter={Math.abs(index - Math.floor(barCount / 2))}
          level={level ?? ownLevel}
          progress={isAutomatic ? progress : undefined}
          color={color}
          maxHeight={height}
        />
      ))}
    </View>
  );
}

interface LevelBarProps {
  distanceFromCenter: number;
  level: SharedValue<number>;
  progress?: SharedValue<number>;
  color: string;
  maxHeight: number;
}

function LevelBar({ distanceFromCenter, level, progress, color, maxHeight }: LevelBarProps) {
  const weight = BAR_WEIGHTS[distanceFromCenter % BAR_WEIGHTS.length];
  const barHeight = useAnimatedStyle(() => {
    const wave = progress ? 0.7 + 0.3 * Math.sin(4 * Math.PI * progress.get() + 2 * distanceFromCenter) : 1;
    const fraction = 0.12 + 0.88 * Math.min(1, level.get());
    return { height: BAR_WIDTH + (maxHeight - BAR_WIDTH) * weight * wave * fraction };
  });
  return <Animated.View style={[styles.bar, { backgroundColor: color }, barHeight]} />;
}

const styles = StyleSheet.create({
  meter: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  bar: { width: BAR_WIDTH, borderRadius: radii.full },
});
