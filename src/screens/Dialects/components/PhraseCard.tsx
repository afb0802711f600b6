import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { RecordButton } from '../../../components/RecordButton';
import { colors, withOpacity } from '../../../constants/theme';
import { getKanaReading } from '../../../services/dialects/comparisonUnits';
import { DIALECT_LANGUAGES, type DialectPhrase } from '../../../services/dialects/dialects';
import { useConnectivityStore } from '../../../stores/connectivityStore';
import { playPhrase } from '../../../stores/dialectStore';
import type { Meaning } from '../hooks/useMeanings';
import { usePractice } from '../hooks/usePractice';
import { styles } from '../styles/DialectScreen.styles';
import { PracticeFeedback } from './PracticeFeedback';

const NORMAL_SPEED = 1;
const SLOW_SPEED = 0.65;
const RECORD_BUTTON_SIZE = 72;

interface PhraseCardProps {
  phrase: DialectPhrase;
  meaning: Meaning;
  onNext?: () => void;
}

export function PhraseCard({ phrase, meaning, onNext }: PhraseCardProps) {
  const { t } = useTranslation();
  const isOnline = useConnectivityStore((state) => state.isOnline);
  const practice = usePractice(phrase);
  const [playingSpeed, setPlayingSpeed] = useState<number | null>(null);
  const [hasPlaybackFailed, setHasPlaybackFailed] = useState(false);
  const language = DIALECT_LANGUAGES[phrase.dialect];
  const reading = getKanaReading(phrase.dialectText, phrase.readings);
  const isRecording = practice.state.status === 'recording';

  async function playAtSpeed(speed: number) {
    setPlayingSpeed(speed);
    const result = await playPhrase(phrase, speed);
    setPlayingSpeed((currentSpeed) => (currentSpeed === speed ? null : currentSpeed));
    setHasPlaybackFailed(result === 'failed' || result === 'unavailable');
  }

  function renderPlayButton(speed: number, icon: 'volume-high' | 'hourglass-outline', label: string) {
    return (
      <IconButton
        icon={icon}
        caption={label}
        accessibilityLabel={label}
        color={playingSpeed === speed ? colors.pink : undefined}
        isDisabled={isRecording}
        onPress={() => playAtSpeed(speed)}
        style={styles.playButton}
      />
    );
  }

  return (
    <Card borderColor={withOpacity(colors.pink, 0.6)} style={styles.phraseCard}>
      <View style={styles.phraseText}>
        {reading !== phrase.dialectText && (
          <AppText variant="secondary" language={language} align="center">
            {reading}
          </AppText>
        )}
        <AppText variant="translation" language={language} align="center">
          {phrase.dialectText}
        </AppText>
        {meaning.language !== language && (
          <AppText language={meaning.language} color={colors.textSecondary} align="center">
            {meaning.text}
          </AppText>
        )}
      </View>
      <View style={styles.standardForm}>
        <AppText variant="overline">{t('dialects.standardForm')}</AppText>
        <AppText language={language} style={styles.shrinkingText}>
          {phrase.standardText}
        </AppText>
      </View>
      <View style={styles.controls}>
        {renderPlayButton(NORMAL_SPEED, 'volume-high', t('dialects.listen'))}
        <RecordButton
          isRecording={isRecording}
          isDisabled={practice.state.status === 'checking' || (!isOnline && !isRecording)}
          accessibilityLabel={isRecording ? t('common.stop') : t('dialects.record')}
          color={colors.pink}
          size={RECORD_BUTTON_SIZE}
          onStart={practice.startAttempt}
          onStop={practice.finishAttempt}
        />
        {renderPlayButton(SLOW_SPEED, 'hourglass-outline', t('dialects.slow'))}
      </View>
      {!isOnline && (
        <AppText variant="label" color={colors.danger} align="center">
          {t('common.noConnection')}
        </AppText>
      )}
      <PracticeFeedback practice={practice} language={language} onNext={onNext} />
      {(hasPlaybackFailed || !phrase.audioUrl) && (
        <AppText variant="caption" color={hasPlaybackFailed ? colors.amber : colors.textMuted} align="center">
          {hasPlaybackFailed ? t('dialects.noVoice') : t('dialects.syntheticVoice')}
        </AppText>
      )}
    </Card>
  );
}
