import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { FlagStack } from '../../components/FlagStack';
import { ListSeparator, listStyles } from '../../components/ListSeparator';
import { LoadingState } from '../../components/LoadingState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionLabel } from '../../components/SectionLabel';
import { useStagedRows } from '../../hooks/useStagedRows';
import { useSurroundingLanguage } from '../../hooks/useSurroundingLanguage';
import { formatRelativeDate } from '../../i18n/formatting';
import type { RootScreenProps } from '../../navigation/types';
import { formatNoteDetails, getNoteTitle } from '../../services/notes/noteText';
import type { Conversation } from '../../services/sync/records';
import { useRecords } from '../../stores/syncStore';
import { sortByTime } from '../../utils/sortByTime';
import { NoteActions } from './components/NoteActions';
import { SummaryCards } from './components/SummaryCards';
import { TranscriptLine } from './components/TranscriptLine';
import { useConversation } from './hooks/useConversation';
import { styles } from './styles/NoteScreen.styles';

export function NoteScreen({ navigation, route }: RootScreenProps<'Note'>) {
  const { t } = useTranslation();
  const { conversation, isLoading } = useConversation(route.params.conversationId);

  if (conversation) {
    return <NoteContent conversation={conversation} onClose={navigation.goBack} />;
  }
  return (
    <Screen header={<ScreenHeader onBack={navigation.goBack} />}>
      {isLoading ? <LoadingState /> : <EmptyState icon="document-text" title={t('notes.missingTitle')} />}
    </Screen>
  );
}

interface NoteContentProps {
  conversation: Conversation;
  onClose: () => void;
}

function NoteContent({ conversation, onClose }: NoteContentProps) {
  const { t } = useTranslation();
  const language = useSurroundingLanguage();
  const records = useRecords('utterances', conversation.id);
  const utterances = useMemo(() => sortByTime(records ?? [], ({ startedAt }) => startedAt), [records]);
  const stagedRows = useStagedRows(utterances);
  const date = formatRelativeDate(conversation.createdAt, language);

  const overview = (
    <View style={styles.overview}>
      <AppText variant="largeTitle" accessibilityRole="header">
        {getNoteTitle(conversation, t)}
      </AppText>
      <View style={styles.details}>
        <FlagStack languages={conversation.languages} />
        <AppText variant="secondary" style={styles.detailsText}>
          {`${date} · ${formatNoteDetails(conversation, language, t)}`}
        </AppText>
      </View>
      <SummaryCards conversation={conversation} utterances={utterances} />
      <SectionLabel>{t('notes.transcript')}</SectionLabel>
    </View>
  );

  return (
    <Screen
      hasGutter={false}
      header={
        <ScreenHeader
          onBack={onClose}
          actions={<NoteActions conversation={conversation} utterances={utterances} onDeleted={onClose} />}
        />
      }
    >
      <FlashList
        {...stagedRows}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <TranscriptLine utterance={item} languages={conversation.languages} />}
        ListHeaderComponent={overview}
        ListEmptyComponent={records ? null : <LoadingState />}
        ItemSeparatorComponent={ListSeparator}
        contentContainerStyle={listStyles.content}
        // The summary grows above the transcript, and must stay in view when it arrives.
        maintainVisibleContentPosition={{ disabled: true }}
        tabIndex={0}
      />
    </Screen>
  );
}
