import { StyleSheet } from 'react-native';

import { spacing } from '../../../constants/theme';

export const styles = StyleSheet.create({
  toolbar: { gap: spacing.xs, marginBottom: -spacing.xs, paddingHorizontal: spacing.gutter },
  activeRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  activeLabel: { flex: 1 },
});
