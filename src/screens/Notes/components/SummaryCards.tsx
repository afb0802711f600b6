import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Icon, type IconName } from '../../../components/Icon';
import { colors, spacing } from '../../../constants/theme';
import { useSurroundingLanguage } from '../../../hooks/useSurroundingLanguage';
import { getLineText, MIN_SUMMARY_UTTERANCE_COUNT } from '../../../services/notes/transcript';
import type { Conversation, Utterance } from '../../../services/sync/records';
import { useConnectivityStore } from '../../../stores/connectivityStore';
import { requestSummary } from '../../../stores/notesStore';
import { ignoreShownFailure } from '../../../stores/syncStore';

interface SummaryProps {
  conversation: Conversation;
}

export function SummaryCards({
  conversation,
  utterances,
}: SummaryProps & { utterances: readonly Utterance[] }) {
  const { t } = useTranslation();
  const language = useSurroundingLanguage();
  const { actionItems, summaryLanguage, summaryState } = conversation;
  const hasOtherLanguage =
    (summaryState === 'done' && summaryLanguage !== language) ||
    utterances.some((utterance) => getLineText(utterance, language).language !== language);

  return (
    <>
      {hasOtherLanguage && summaryState !== 'pending' && (
        <Banner
          icon="language"
          message={t('notes.otherLanguage')}
          action={{
            label: t('notes.translate'),
            onPress: () => requestSummary(conversation).catch(ignoreShownFailure),
          }}
        />
      )}
      <TitledCard icon="sparkles" color={colors.primaryBright} title={t('notes.summary')}>
        <View aria-live="polite" style={styles.body}>
          <SummaryBody conversation={conversation} />
        </View>
      </TitledCard>
      {summaryState === 'done' && actionItems.length > 0 && (
        <TitledCard icon="list" color={colors.amber} title={t('notes.actionItems')}>
          {actionItems.map((item, index) => (
            <View key={index} style={styles.actionItem}>
              <View style={styles.bullet}>
                <Icon name="arrow-forward-circle-outline" size={20} color={colors.textMuted} />
              </View>
              <AppText language={summaryLanguage} selectable style={styles.actionText}>
                {item}
              </AppText>
            </View>
          ))}
        </TitledCard>
      )}
    </>
  );
}

function SummaryBody({ conversation }: SummaryProps) {
  const { t } = useTranslation();
  const isOnline = useConnectivityStore((state) => state.isOnline);
  const { summary, summaryLanguage, summaryState, utteranceCount } = conversation;
  const retryButton = (
    <Button
      label={t(summaryState === 'failed' ? 'common.retry' : 'notes.summarize')}
      icon="refresh"
      variant="secondary"
      size="small"
      style={styles.button}
      onPress={() => requestSummary(conversation).catch(ignoreShownFailure)}
    />
  );

  if (utteranceCount < MIN_SUMMARY_UTTERANCE_COUNT) {
    return <AppText color={colors.textMuted}>{t('notes.tooShort')}</AppText>;
  }
  switch (summaryState) {
    case 'done':
      return (
        <AppText language={summaryLanguage} selectable>
          {summary}
        </AppText>
      );
    case 'pending':
      return (
        <View style={styles.row}>
          {isOnline && <ActivityIndicator aria-hidden color={colors.primaryBright} />}
          <AppText color={colors.textMuted} style={styles.text}>
            {t(isOnline ? 'notes.summaryPending' : 'notes.summaryOffline')}
          </AppText>
        </View>
      );
    case 'failed':
      return (
        <>
          <AppText color={colors.textMuted}>{t('notes.summaryFailed')}</AppText>
          {retryButton}
        </>
      );
    case 'none':
      return retryButton;
  }
}

interface TitledCardProps {
  icon: IconName;
  color: string;
  title: string;
  children: ReactNode;
}

function TitledCard({ icon, color, title, children }: TitledCardProps) {
  return (
    <Card style={styles.body}>
      <View style={styles.row}>
        <Icon name={icon} size={20} color={color} />
        <AppText
          variant="bodyStrong"
          color={color}
          accessibilityRole="header"
          aria-level={2}
          style={styles.text}
        >
          {title}
        </AppText>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  actionItem: { flexDirection: 'row', gap: spacing.sm },
  // It stays beside its bullet when the summary's direction differs from the interface's.
  actionText: { flexShrink: 1 },
  bullet: { paddingTop: spacing.xxs },
  text: { flex: 1 },
  button: { alignSelf: 'flex-start' },
});
