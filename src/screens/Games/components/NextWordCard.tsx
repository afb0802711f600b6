import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { WordChainResponse } from '../../../api/generated';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { colors, radii, spacing, withOpacity } from '../../../constants/theme';

export function NextWordCard({ game }: { game: WordChainResponse }) {
  const { t } = useTranslation();
  return (
    <Card borderColor={withOpacity(colors.amber, 0.35)} style={styles.card}>
      <View aria-live="polite" style={styles.texts}>
        <AppText variant="label" color={colors.textSecondary}>
          {t('games.wordChain.startsWith')}
        </AppText>
        {game.hint && (
          <AppText variant="title" language={game.language} color={colors.amber}>
            {game.hint}
          </AppText>
        )}
        {game.violation && (
          <AppText variant="secondary" color={colors.danger}>
            {t(`games.wordChain.violations.${game.violation}`)}
          </AppText>
        )}
      </View>
      {game.initials.map((initial) => (
        <View key={initial} style={styles.tile}>
          <AppText variant="title" language={game.language} color={colors.textOnColor}>
            {initial.toUpperCase()}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginTop: spacing.sm },
  texts: { flex: 1, alignItems: 'flex-start', gap: spacing.xxs },
  tile: {
    minWidth: 48,
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sm,
    backgroundColor: colors.amber,
  },
});
