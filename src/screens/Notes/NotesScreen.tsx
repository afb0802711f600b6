import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { LoadingState } from '../../components/LoadingState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SearchField } from '../../components/SearchField';
import { SyncIndicator } from '../../components/SyncIndicator';
import { useSyncOnFocus } from '../../hooks/useSyncOnFocus';
import type { TabScreenProps } from '../../navigation/types';
import { useRecords } from '../../stores/syncStore';
import { NoteList } from './components/NoteList';
import { useNoteRows } from './hooks/useNoteRows';
import { styles } from './styles/NotesScreen.styles';

export function NotesScreen({ navigation }: TabScreenProps<'Notes'>) {
  const { t } = useTranslation();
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
          <NoteList rows={rows} />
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
