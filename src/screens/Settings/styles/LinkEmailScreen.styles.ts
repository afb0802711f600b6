import { StyleSheet } from 'react-native';

import { spacing, typography } from '../../../constants/theme';

export const styles = StyleSheet.create({
  introduction: { gap: spacing.sm, marginBottom: spacing.md },
  icon: { alignSelf: 'flex-start', marginBottom: spacing.sm },
  codeInput: { fontSize: typography.largeTitle.fontSize, letterSpacing: spacing.md, textAlign: 'center' },
});
