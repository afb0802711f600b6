import { StyleSheet } from 'react-native';

import { radii, spacing } from '../../../constants/theme';

export const styles = StyleSheet.create({
  pairCard: { borderRadius: radii.xl, padding: spacing.xl, gap: spacing.md },
  pairRow: { flexDirection: 'row', alignItems: 'center' },
  languageColumn: { flex: 1, alignSelf: 'flex-start' },
  languageButton: { alignItems: 'center', gap: spacing.xxs },
  languageName: { marginTop: spacing.sm },
  startButton: { marginTop: spacing.sm },
  noteRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  flexibleText: { flex: 1 },
  draftCard: { gap: spacing.md },
  draftRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  draftButton: { flex: 1 },
});
