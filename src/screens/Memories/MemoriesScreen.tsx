import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { ListSeparator, listStyles } from '../../components/ListSeparator';
import { LoadingState } from '../../components/LoadingState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionLabel } from '../../components/SectionLabel';
import { SyncIndicator } from '../../components/SyncIndicator';
import { colors } from '../../constants/theme';
import { useStagedRows } from '../../hooks/useStagedRows';
import { useSyncOnFocus } from '../../hooks/useSyncOnFocus';
import type { RootScreenProps } from '../../navigation/types';
import type { Memory } from '../../services/sync/records';
import { useRecords } from '../../stores/syncStore';
import { CalendarExportButton } from './components/CalendarExportButton';
import { DateRow, NextDateCard } from './components/DateCards';
import { FactRow } from './components/FactRow';
import { MemoryEditorSheet } from './components/MemoryEditorSheet';
import { ReminderStatus } from './components/ReminderStatus';
import { useMemoryRows, type MemoryRow } from './hooks/useMemoryRows';

export function MemoriesScreen({ navigation }: RootScreenProps<'Memories'>) {
  const { t } = useTranslation();
  const memories = useRecords('memories');
  const rows = useMemoryRows(memories);
  const stagedRows = useStagedRows(rows);
  // A new `key` gives each opening of the editor a fresh form.
  const [editor, setEditor] = useState<{ key: number; isVisible: boolean; memory?: Memory }>({
    key: 0,
    isVisible: false,
  });
  useSyncOnFocus();

  function openEditor(memory?: Memory) {
    setEditor({ key: editor.key + 1, isVisible: true, memory });
  }

  function renderRow(row: MemoryRow) {
    switch (row.type) {
      case 'heading':
        return <SectionLabel>{t(`memories.${row.key}`)}</SectionLabel>;
      case 'nextDate':
        return <NextDateCard occurrence={row.occurrence} onPress={() => openEditor(row.occurrence.memory)} />;
      case 'date':
        return <DateRow occurrence={row.occurrence} onPress={() => openEditor(row.occurrence.memory)} />;
      case 'calendarExport':
        return <CalendarExportButton />;
      case 'fact':
        return <FactRow memory={row.memory} onPress={() => openEditor(row.memory)} />;
    }
  }

  const actions = (
    <>
      <SyncIndicator />
      <IconButton icon="add" accessibilityLabel={t('memories.add')} onPress={() => openEditor()} />
    </>
  );

  return (
    <Screen
      hasGutter={false}
      header={<ScreenHeader title={t('memories.title')} onBack={navigation.goBack} actions={actions} />}
    >
      {!memories && <LoadingState />}
      {memories?.length === 0 && (
        <EmptyState
          icon="heart"
          color={colors.pink}
          title={t('memories.emptyTitle')}
          message={t('memories.emptyMessage')}
          action={{ label: t('common.add'), icon: 'add', onPress: () => openEditor() }}
        />
      )}
      {!!memories?.length && (
        <FlashList
          {...stagedRows}
          keyExtractor={({ key }) => key}
          getItemType={({ type }) => type}
          renderItem={({ item }) => renderRow(item)}
          ListHeaderComponent={ReminderStatus}
          ItemSeparatorComponent={ListSeparator}
          contentContainerStyle={listStyles.content}
          maintainVisibleContentPosition={{ disabled: true }}
        />
      )}
      <MemoryEditorSheet
        key={editor.key}
        isVisible={editor.isVisible}
        memory={editor.memory}
        onClose={() => setEditor((current) => ({ ...current, isVisible: false }))}
      />
    </Screen>
  );
}
