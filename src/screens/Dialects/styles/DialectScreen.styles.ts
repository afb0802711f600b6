import { StyleSheet } from 'react-native';

import { colors, radii, spacing } from '../../../constants/theme';

export const styles = StyleSheet.create({
  panel: { gap: spacing.md },
  noteCard: { gap: spacing.sm },
  phraseCard: { gap: spacing.lg, paddingTop: spacing.xxl, borderRadius: radii.xl },
  phraseText: { gap: spacing.xxs },
  standardForm: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
    backgroundColor: colors.fillSubtle,
  },
  shrinkingText: { flexShrink: 1 },
  controls: { flexDirection: 'row', alignItems: 'center' },
  playButton: { flex: 1 },
  activity: { height: 32, alignItems: 'center', justifyContent: 'center' },
  result: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.md,
    backgroundColor: colors.backgroundDeep,
  },
});
