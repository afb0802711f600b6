import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { LevelMeter } from '../../../components/LevelMeter';
import { PermissionDenied } from '../../../components/PermissionDenied';
import { TypingDots } from '../../../components/TypingDots';
import { colors } from '../../../constants/theme';
import { useMicrophonePermission } from '../../../hooks/useMicrophonePermission';
import { getErrorCodeMessage } from '../../../i18n/errorMessages';
import type { Closeness, MarkedText, SpeechComparison } from '../../../services/dialects/compareSpeech';
import type { DialectLanguage } from '../../../services/dialects/dialects';
import type { usePractice } from '../hooks/usePractice';
import { styles } from '../styles/DialectScreen.styles';

const CLOSENESS_COLORS: Record<Closeness, string> = {
  same: colors.success,
  close: colors.amber,
  standardForm: colors.amber,
  different: colors.danger,
};

interface ResultProps {
  language: DialectLanguage;
  onNext?: () => void;
}

function MarkedLine({
  label,
  markedText,
  language,
}: {
  label: string;
  markedText: MarkedText;
  language: DialectLanguage;
}) {
  return (
    <View>
      <AppText variant="overline">{label}</AppText>
      <AppText variant="heading" language={language} underlinedRanges={markedText.differentRanges}>
        {markedText.text}
      </AppText>
    </View>
  );
}

function ComparisonResult({ comparison, language, onNext }: ResultProps & { comparison: SpeechComparison }) {
  const { t } = useTranslation();
  const { closeness, expected, transcript } = comparison;
  return (
    <View style={styles.result}>
      <AppText variant="bodyStrong" color={CLOSENESS_COLORS[closeness]} accessibilityRole="alert">
        {t(`dialects.closeness.${closeness}`)}
      </AppText>
      <MarkedLine label={t('dialects.heard')} markedText={transcript} language={language} />
      {closeness !== 'same' && (
        <MarkedLine label={t('dialects.target')} markedText={expected} language={language} />
      )}
      <AppText variant="caption">{t('dialects.wordsOnly')}</AppText>
      {onNext && (
        <Button
          label={t('dialects.next')}
          size="small"
          variant="secondary"
          color={colors.pink}
          onPress={onNext}
        />
      )}
    </View>
  );
}

export function PracticeFeedback({
  practice,
  ...resultProps
}: ResultProps & { practice: ReturnType<typeof usePractice> }) {
  const { t } = useTranslation();
  const { permission } = useMicrophonePermission();
  const { state } = practice;

  switch (state.status) {
    case 'idle':
      return null;
    case 'recording':
    case 'checking':
      return (
        <View style={styles.activity}>
          {state.status === 'recording' ? (
            <LevelMeter subscribe={practice.subscribeToLevel} color={colors.pink} />
          ) : (
            <TypingDots accessibilityLabel={t('dialects.checking')} />
          )}
        </View>
      );
    case 'noSpeech':
      return <Banner tone="warning" message={t('interpreter.status.noSpeech')} />;
    case 'compared':
      return <ComparisonResult comparison={state.comparison} {...resultProps} />;
    case 'requestFailed':
      return (
        <Banner
          tone="error"
          message={getErrorCodeMessage(state.errorCode)}
          action={{ label: t('common.retry'), onPress: () => practice.submitAttempt(state.samples) }}
        />
      );
    case 'captureFailed':
      if (state.errorCode !== 'permission_denied')
        return <Banner tone="error" message={getErrorCodeMessage(state.errorCode)} />;
      return permission === 'granted' ? null : <PermissionDenied permission="microphone" isCompact />;
  }
}
