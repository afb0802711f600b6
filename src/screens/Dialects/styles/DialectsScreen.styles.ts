import { StyleSheet } from 'react-native';

import { spacing } from '../../../constants/theme';

export const styles = StyleSheet.create({
  languageHeading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginTop: spacing.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  card: { flexGrow: 1, flexBasis: '40%', minWidth: 150, gap: spacing.xxs },
  progress: { flexGrow: 1, justifyContent: 'flex-end', gap: spacing.sm, marginTop: spacing.md },
});
