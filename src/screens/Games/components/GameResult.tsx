import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { colors, gradients, spacing, withOpacity } from '../../../constants/theme';
import { useSurroundingLanguage } from '../../../hooks/useSurroundingLanguage';
import { formatNumber } from '../../../i18n/formatting';

export function GameResult({ title, score }: { title: string; score: number }) {
  const { t } = useTranslation();
  const language = useSurroundingLanguage();
  return (
    <Card gradient={gradients.premium} borderColor={withOpacity(colors.amber, 0.35)} style={styles.card}>
      <IconTile icon="trophy" color={colors.amber} size={56} />
      <AppText variant="heading" align="center" accessibilityRole="alert" style={styles.title}>
        {title}
      </AppText>
      <AppText variant="display" color={colors.amber}>
        {formatNumber(score, language)}
      </AppText>
      <AppText variant="secondary">{t('games.score')}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', padding: spacing.xl },
  title: { marginTop: spacing.md, marginBottom: spacing.sm },
});
