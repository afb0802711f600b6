import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { LoadingState } from '../../../components/LoadingState';
import { ProgressBar } from '../../../components/ProgressBar';
import { colors, gradients, withOpacity } from '../../../constants/theme';
import { DIALECT_PHRASES } from '../../../services/dialects/dialectContent';
import { type Dialect, DIALECT_LANGUAGES } from '../../../services/dialects/dialects';
import { useDialectStore } from '../../../stores/dialectStore';
import { useDialectProgress } from '../hooks/useDialectProgress';
import { useMeanings } from '../hooks/useMeanings';
import { styles } from '../styles/DialectScreen.styles';
import { PhraseCard } from './PhraseCard';

interface DialectPanelProps {
  dialect: Dialect;
}

function PhraseList({ dialect }: DialectPanelProps) {
  const { t } = useTranslation();
  const phrases = DIALECT_PHRASES[dialect];
  const practicedIds = useDialectStore((state) => state.practicedPhraseIds);
  const getMeaning = useMeanings();
  const [openIndex, setOpenIndex] = useState(0);

  return phrases.map((phrase, index) => {
    const meaning = getMeaning(phrase.meaningId);
    const isPracticed = practicedIds.includes(phrase.id);
    if (index === openIndex) {
      const openNextPhrase = index < phrases.length - 1 ? () => setOpenIndex(index + 1) : undefined;
      return <PhraseCard key={phrase.id} phrase={phrase} meaning={meaning} onNext={openNextPhrase} />;
    }
    return (
      <ListRow
        key={phrase.id}
        title={phrase.dialectText}
        titleLanguage={DIALECT_LANGUAGES[dialect]}
        subtitle={meaning.text}
        accessibilityLabel={[phrase.dialectText, meaning.text, isPracticed ? t('dialects.practiced') : '']
          .join(' ')
          .trim()}
        trailing={
          <Icon
            name={isPracticed ? 'checkmark-circle' : 'chevron-down'}
            color={isPracticed ? colors.success : colors.textMuted}
          />
        }
        onPress={() => setOpenIndex(index)}
      />
    );
  });
}

/** A dialect's note, progress, phrases and practice. The parent scrolls it. */
export function DialectPanel({ dialect }: DialectPanelProps) {
  const { t } = useTranslation();
  const { progress, progressLabel } = useDialectProgress(dialect);
  const isLoaded = useDialectStore((state) => state.isLoaded);
  if (!isLoaded) return <LoadingState />;

  return (
    <View style={styles.panel}>
      <Card gradient={gradients.date} borderColor={withOpacity(colors.pink, 0.25)} style={styles.noteCard}>
        <AppText variant="secondary" color={colors.textPrimary}>
          {t(`dialects.notes.${dialect}`)}
        </AppText>
        <ProgressBar progress={progress} color={colors.pink} accessibilityLabel={progressLabel} />
        <AppText variant="captionStrong" color={colors.pink}>
          {progressLabel}
        </AppText>
      </Card>
      <PhraseList key={dialect} dialect={dialect} />
      <AppText variant="caption" align="center">
        {t('dialects.machineWritten')}
      </AppText>
    </View>
  );
}
