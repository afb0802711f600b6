import { StyleSheet } from 'react-native';

import { radii, spacing } from '../../../constants/theme';

export const styles = StyleSheet.create({
  pairCard: { borderRadius: radii.xl, padding: spacing.xl, gap: spacing.md },
  pairRow: { flexDirection: 'row', alignItems: 'center' },
  languageColumn: { flex: 1, alignSelf: 'stretch' },
  languageButton: { flexGrow: 1, alignItems: 'center', gap: spacing.xxs },
  // Scripts differ in line height. Growing keeps both names and both captions level.
  languageName: { flexGrow: 1, justifyContent: 'center', maxWidth: '100%', marginTop: spacing.sm },
  startButton: { marginTop: spacing.sm },
  noteRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  flexibleText: { flex: 1 },
  draftCard: { gap: spacing.md },
  draftRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  draftButton: { flex: 1 },
});
