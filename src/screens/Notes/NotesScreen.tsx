import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { ListSeparator, listStyles } from '../../components/ListSeparator';
import { LoadingState } from '../../components/LoadingState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SearchField } from '../../components/SearchField';
import { SectionLabel } from '../../components/SectionLabel';
import { SyncIndicator } from '../../components/SyncIndicator';
import { useSurroundingLanguage } from '../../hooks/useSurroundingLanguage';
import { useSyncOnFocus } from '../../hooks/useSyncOnFocus';
import { formatRelativeDate } from '../../i18n/formatting';
import type { TabScreenProps } from '../../navigation/types';
import { useRecords } from '../../stores/syncStore';
import { NoteCard } from './components/NoteCard';
import { useNoteRows } from './hooks/useNoteRows';
import { styles } from './styles/NotesScreen.styles';

export function NotesScreen({ navigation }: TabScreenProps<'Notes'>) {
  const { t } = useTranslation();
  const language = useSurroundingLanguage();
  const conversations = useRecords('conversations');
  const [query, setQuery] = useState('');
  const rows = useNoteRows(conversations, query);
  useSyncOnFocus();

  function renderContent() {
    if (!conversations) {
      return <LoadingState />;
    }
    if (conversations.length === 0) {
      return (
        <EmptyState
          icon="document-text"
          title={t('notes.emptyTitle')}
          message={t('notes.emptyMessage')}
          action={{
            label: t('tabs.interpret'),
            icon: 'mic',
            onPress: () => navigation.navigate('Interpret'),
          }}
        />
      );
    }
    return (
      <>
        <SearchField
          value={query}
          onChangeText={setQuery}
          placeholder={t('notes.search')}
          style={styles.search}
        />
        {rows.length === 0 ? (
          <EmptyState icon="search" title={t('notes.noMatchTitle')} message={t('notes.noMatchMessage')} />
        ) : (
          <FlashList
            data={rows}
            keyExtractor={({ type, conversation }) => `${type}/${conversation.id}`}
            getItemType={({ type }) => type}
            renderItem={({ item: { type, conversation } }) =>
              type === 'day' ? (
                <SectionLabel>{formatRelativeDate(conversation.createdAt, language)}</SectionLabel>
              ) : (
                <NoteCard
                  conversation={conversation}
                  onPress={() => navigation.navigate('Note', { conversationId: conversation.id })}
                />
              )
            }
            ItemSeparatorComponent={ListSeparator}
            contentContainerStyle={listStyles.content}
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
            // A new note must come into view at the top, not push the list's start out of it.
            maintainVisibleContentPosition={{ disabled: true }}
          />
        )}
      </>
    );
  }

  return (
    <Screen
      edges={['top']}
      hasGutter={false}
      style={styles.content}
      header={<ScreenHeader title={t('tabs.notes')} actions={<SyncIndicator />} />}
    >
      {renderContent()}
    </Screen>
  );
}
