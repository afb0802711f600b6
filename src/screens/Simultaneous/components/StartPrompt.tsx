import { useTranslation } from 'react-i18next';
import { Platform, ScrollView, StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { EmptyState } from '../../../components/EmptyState';
import { LevelMeter } from '../../../components/LevelMeter';
import { colors, spacing } from '../../../constants/theme';
import { captureLevels, useSimultaneousStore } from '../../../stores/simultaneousStore';

const MICROPHONE_MESSAGE_KEY =
  Platform.OS === 'web' ? 'simultaneous.emptyMicrophone' : 'simultaneous.emptyPhone';

/** Fills the screen until the first caption arrives. */
export function StartPrompt() {
  const { t } = useTranslation();
  const isListening = useSimultaneousStore((state) => state.status === 'listening');
  const isTab = useSimultaneousStore((state) => state.audioSource === 'browserTab');

  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
      {isListening ? (
        <>
          <LevelMeter subscribe={captureLevels.subscribe} color={colors.violet} barCount={13} height={64} />
          <AppText variant="heading" align="center" color={colors.violet} aria-live="polite">
            {t('simultaneous.listening')}
          </AppText>
        </>
      ) : (
        <EmptyState
          icon="radio-outline"
          color={colors.violet}
          title={t('simultaneous.emptyTitle')}
          message={t(isTab ? 'simultaneous.emptyTab' : MICROPHONE_MESSAGE_KEY)}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.lg },
});
