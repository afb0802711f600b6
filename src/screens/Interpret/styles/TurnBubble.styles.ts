import { StyleSheet } from 'react-native';

import { colors, radii, sizes, spacing, withOpacity } from '../../../constants/theme';

export const styles = StyleSheet.create({
  bubble: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.transparent,
    backgroundColor: colors.fillSubtle,
  },
  selectedBubble: { backgroundColor: colors.fill },
  warningBubble: { borderColor: withOpacity(colors.amber, 0.6) },
  failedBubble: {
    borderColor: withOpacity(colors.danger, 0.5),
    backgroundColor: withOpacity(colors.danger, 0.08),
  },
  mainContent: { gap: spacing.xs },
  noticeRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  noticeText: { flex: 1 },
  backTranslation: {
    gap: spacing.xxs,
    marginTop: spacing.xs,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.fillStrong,
  },
});
