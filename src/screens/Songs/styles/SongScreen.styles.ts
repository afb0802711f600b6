import { StyleSheet } from 'react-native';

import { spacing } from '../../../constants/theme';

export const styles = StyleSheet.create({
  titles: { gap: spacing.xxs, paddingTop: spacing.sm },
  status: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.md },
  lyrics: { gap: spacing.sm, marginTop: spacing.sm },
});
