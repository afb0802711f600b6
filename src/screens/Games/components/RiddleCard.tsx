import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { RiddleResponse } from '../../../api/generated';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { ProgressBar } from '../../../components/ProgressBar';
import { colors, getTint, gradients, radii, spacing } from '../../../constants/theme';

export function RiddleCard({ game }: { game: RiddleResponse }) {
  const { t } = useTranslation();
  const roundLabel = t('games.riddles.round', { number: game.roundNumber, total: game.roundCount });
  const isSolved = game.state === 'solved';
  const answerColor = isSolved ? colors.success : colors.blue;

  return (
    <Card gradient={gradients.hero} style={styles.card}>
      <AppText variant="label" color={colors.textSecondary}>
        {roundLabel}
      </AppText>
      <ProgressBar progress={game.roundNumber / game.roundCount} accessibilityLabel={roundLabel} />
      <View aria-live="polite" style={styles.riddle}>
        <AppText variant="translation" language={game.language} align="center">
          {game.question}
        </AppText>
        {game.hints.map((hint) => (
          <View key={hint} style={styles.hint}>
            <Icon name="bulb" size={18} color={colors.amber} />
            <AppText language={game.language} color={colors.amber} style={styles.hintText}>
              {hint}
            </AppText>
          </View>
        ))}
        {game.answer !== null && (
          <View style={[styles.answer, { backgroundColor: getTint(answerColor) }]}>
            <AppText variant="label" color={isSolved ? colors.success : colors.textSecondary}>
              {isSolved ? t('games.riddles.solved', { points: game.points }) : t('games.riddles.revealed')}
            </AppText>
            <AppText variant="largeTitle" language={game.language} align="center">
              {game.answer}
            </AppText>
          </View>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: spacing.sm, padding: spacing.xl },
  riddle: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg, paddingVertical: spacing.lg },
  hint: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  hintText: { flexShrink: 1 },
  answer: { alignItems: 'center', padding: spacing.lg, borderRadius: radii.md },
});
