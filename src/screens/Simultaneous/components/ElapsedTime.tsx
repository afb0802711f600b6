import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { colors, radii, spacing } from '../../../constants/theme';
import { formatDuration } from '../../../i18n/formatting';
import { useSimultaneousStore } from '../../../stores/simultaneousStore';

export function ElapsedTime() {
  const elapsedMs = useSimultaneousStore((state) => state.elapsedMs);
  const isListening = useSimultaneousStore((state) => state.status === 'listening');
  if (!isListening && elapsedMs === 0) return null;

  const color = isListening ? colors.danger : colors.textMuted;
  return (
    <View style={styles.pill}>
      <View style={[styles.dot, { backgroundColor: color }]} />
      <AppText role="timer" variant="chip" color={color} maxFontSizeMultiplier={1.3} style={styles.time}>
        {formatDuration(elapsedMs)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.full,
    backgroundColor: colors.fill,
  },
  dot: { width: 10, height: 10, borderRadius: radii.full },
  time: { fontVariant: ['tabular-nums'] },
});
