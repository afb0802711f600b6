import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import type { LanguageCode } from '../../../constants/languages';
import { colors, radii, spacing } from '../../../constants/theme';
import { useSurroundingLanguage } from '../../../hooks/useSurroundingLanguage';
import { formatTime } from '../../../i18n/formatting';
import { getCounterpartText, getLineText } from '../../../services/notes/transcript';
import type { Utterance } from '../../../services/sync/records';

interface TranscriptLineProps {
  utterance: Utterance;
  /** The conversation's languages, the owner's first. */
  languages: readonly LanguageCode[];
}

export const TranscriptLine = memo(function TranscriptLine({ utterance, languages }: TranscriptLineProps) {
  const language = useSurroundingLanguage();
  const line = getLineText(utterance, language);
  const counterpart = getCounterpartText(utterance, language, languages);
  const color = utterance.sourceLang === languages[0] ? colors.primaryBright : colors.amber;

  return (
    <View style={styles.line} testID="transcript-line">
      <View style={[styles.bar, { backgroundColor: color }]} />
      <View style={styles.texts}>
        {!!utterance.speakerName && (
          <AppText variant="chip" color={color}>
            {utterance.speakerName}
          </AppText>
        )}
        <AppText variant="bodyStrong" language={line.language} selectable style={styles.text}>
          {line.text}
        </AppText>
        <View style={styles.footer}>
          <AppText variant="secondary">
            {formatTime(utterance.startedAt, language) + (counterpart ? ' ·' : '')}
          </AppText>
          {counterpart && (
            <AppText
              variant="secondary"
              language={counterpart.language}
              selectable
              style={styles.counterpart}
            >
              {counterpart.text}
            </AppText>
          )}
        </View>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: spacing.md },
  bar: { width: 3, borderRadius: radii.full },
  texts: { flex: 1, alignItems: 'flex-start' },
  text: { maxWidth: '100%' },
  footer: { maxWidth: '100%', flexDirection: 'row', alignItems: 'baseline', gap: spacing.xs },
  counterpart: { flexShrink: 1 },
});
