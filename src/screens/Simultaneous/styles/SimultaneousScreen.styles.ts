import { StyleSheet } from 'react-native';

import { spacing } from '../../../constants/theme';

export const styles = StyleSheet.create({
  content: { gap: spacing.sm },
  top: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
});
