import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { colors, radii, spacing, typography } from '../constants/theme';
import { useLoopingProgress } from '../hooks/useLoopingProgress';

interface TypingDotsProps {
  accessibilityLabel: string;
  color?: string;
}

const DOT_PHASES = [0, 0.18, 0.36];

export function TypingDots({ accessibilityLabel, color = colors.textSecondary }: TypingDotsProps) {
  return (
    <View
      accessible
      accessibilityRole="progressbar"
      accessibilityLabel={accessibilityLabel}
      style={styles.dots}
    >
      {DOT_PHASES.map((phase) => (
        <Dot key={phase} phase={phase} color={color} />
      ))}
    </View>
  );
}

function Dot({ phase, color }: { phase: number; color: string }) {
  const progress = useLoopingProgress();
  const fade = useAnimatedStyle(() => ({
    opacity: 0.65 + 0.35 * Math.sin(2 * Math.PI * (progress.get() - phase)),
  }));
  return <Animated.View style={[styles.dot, { backgroundColor: color }, fade]} />;
}

const styles = StyleSheet.create({
  dots: { height: typography.body.lineHeight, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  dot: { width: 8, height: 8, borderRadius: radii.full },
});
