import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { colors, radii, spacing } from '../../../constants/theme';
import { useSurroundingLanguage } from '../../../hooks/useSurroundingLanguage';
import { formatNumber } from '../../../i18n/formatting';

export function ScoreBoard({ score, bestScore }: { score: number; bestScore: number }) {
  const { t } = useTranslation();
  return (
    <>
      <ScoreTile label={t('games.score')} value={score} color={colors.primaryBright} />
      <ScoreTile label={t('games.bestScore')} value={bestScore} color={colors.amber} />
    </>
  );
}

function ScoreTile({ label, value, color }: { label: string; value: number; color: string }) {
  const text = formatNumber(value, useSurroundingLanguage());
  return (
    <View accessible role="status" accessibilityLabel={`${label} ${text}`} style={styles.tile}>
      <AppText variant="heading" color={color} maxFontSizeMultiplier={1.2}>
        {text}
      </AppText>
      <AppText variant="caption" numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: 54,
    maxWidth: 84,
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.sm,
    backgroundColor: colors.fill,
  },
});
