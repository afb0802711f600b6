import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { spacing } from '../../../constants/theme';
import { useSurroundingLanguage } from '../../../hooks/useSurroundingLanguage';
import { formatRelativeDate } from '../../../i18n/formatting';

export function DayLabel({ date }: { date: string }) {
  const language = useSurroundingLanguage();
  return (
    <AppText variant="caption" align="center" style={styles.label}>
      {formatRelativeDate(date, language)}
    </AppText>
  );
}

const styles = StyleSheet.create({
  label: { paddingTop: spacing.sm },
});
