import { StyleSheet } from 'react-native';

import { spacing } from '../../../constants/theme';

export const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  benefits: { paddingVertical: spacing.sm },
  footer: { flexGrow: 1, justifyContent: 'flex-end', gap: spacing.sm },
  price: { paddingVertical: spacing.sm },
});
