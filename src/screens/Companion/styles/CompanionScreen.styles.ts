import { StyleSheet } from 'react-native';

import { spacing } from '../../../constants/theme';

export const styles = StyleSheet.create({
  content: { gap: 0 },
  banners: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
  controls: { gap: spacing.xs, paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
});
