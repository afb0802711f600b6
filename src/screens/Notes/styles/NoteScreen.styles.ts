import { StyleSheet } from 'react-native';

import { spacing } from '../../../constants/theme';

export const styles = StyleSheet.create({
  overview: { gap: spacing.md, paddingBottom: spacing.md },
  details: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  detailsText: { flex: 1 },
});
