import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radii } from '../constants/theme';

interface ProgressBarProps {
  /** 0 to 1. */
  progress: number;
  accessibilityLabel: string;
  color?: string;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({
  progress,
  accessibilityLabel,
  color = colors.primaryBright,
  style,
}: ProgressBarProps) {
  const percent = Math.round(100 * Math.min(1, Math.max(0, progress)));
  return (
    <View
      accessible
      accessibilityRole="progressbar"
      accessibilityLabel={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, style]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: color }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: radii.full, backgroundColor: colors.fillStrong, overflow: 'hidden' },
  bar: { height: '100%', borderRadius: radii.full },
});
