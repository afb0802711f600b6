import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { LanguageField } from '../../../components/LanguageField';
import { Screen } from '../../../components/Screen';
import type { LanguageCode } from '../../../constants/languages';
import { colors, gradients, spacing } from '../../../constants/theme';
import { getLanguage } from '../../../i18n/i18n';

interface GameIntroProps {
  header: ReactNode;
  /** The language of the previous game, if there was one. */
  previousLanguage?: LanguageCode;
  renderArtwork: (language: LanguageCode) => ReactNode;
  getRule: (language: LanguageCode) => string;
  scoring: string;
  isStarting: boolean;
  onStart: (language: LanguageCode) => void;
}

export function GameIntro({
  header,
  previousLanguage,
  renderArtwork,
  getRule,
  scoring,
  isStarting,
  onStart,
}: GameIntroProps) {
  const { t } = useTranslation();
  const [language, setLanguage] = useState(previousLanguage ?? getLanguage());

  return (
    <Screen
      header={header}
      footer={
        <Button
          label={t('games.start')}
          icon="play"
          isLoading={isStarting}
          onPress={() => onStart(language)}
        />
      }
      isScrollable
    >
      <Card gradient={gradients.hero} style={styles.card}>
        <View aria-hidden style={styles.artwork}>
          {renderArtwork(language)}
        </View>
        <AppText variant="heading" align="center">
          {getRule(language)}
        </AppText>
        <AppText variant="secondary" align="center" color={colors.textSecondary}>
          {scoring}
        </AppText>
      </Card>
      <LanguageField label={t('games.language')} language={language} onChange={setLanguage} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'center', gap: spacing.md, padding: spacing.xxl },
  artwork: { alignItems: 'center', paddingBottom: spacing.xxl },
});
