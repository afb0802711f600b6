import { StyleSheet } from 'react-native';

import { colors, sizes, spacing } from '../../../constants/theme';

export const styles = StyleSheet.create({
  accountCard: { gap: spacing.lg },
  accountRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  accountText: { flex: 1, alignItems: 'flex-start', gap: spacing.xxs },
  accountName: { maxWidth: '100%' },
  group: { paddingVertical: spacing.xs },
  divider: { height: 1, marginStart: sizes.iconTile + spacing.md, backgroundColor: colors.divider },
});
