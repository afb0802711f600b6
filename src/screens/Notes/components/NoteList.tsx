import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { memo } from 'react';

import { ListSeparator, listStyles } from '../../../components/ListSeparator';
import { SectionLabel } from '../../../components/SectionLabel';
import { useStagedRows } from '../../../hooks/useStagedRows';
import { useSurroundingLanguage } from '../../../hooks/useSurroundingLanguage';
import { formatRelativeDate } from '../../../i18n/formatting';
import type { NoteRow } from '../hooks/useNoteRows';
import { NoteCard } from './NoteCard';

/** A new note must come into view at the top, not push the start of the list out of it. */
const SCROLL_ANCHORING = { disabled: true };

/** Memoized, so that the screen renders no row until `rows` changes. */
export const NoteList = memo(function NoteList({ rows }: { rows: readonly NoteRow[] }) {
  const stagedRows = useStagedRows(rows);
  return (
    <FlashList
      {...stagedRows}
      keyExtractor={({ type, conversation }) => `${type}/${conversation.id}`}
      getItemType={({ type }) => type}
      renderItem={renderRow}
      ItemSeparatorComponent={ListSeparator}
      contentContainerStyle={listStyles.content}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={SCROLL_ANCHORING}
    />
  );
});

function renderRow({ item: { type, conversation } }: ListRenderItemInfo<NoteRow>) {
  return type === 'day' ? (
    <DayHeading date={conversation.createdAt} />
  ) : (
    <NoteCard conversation={conversation} />
  );
}

function DayHeading({ date }: { date: string }) {
  return <SectionLabel>{formatRelativeDate(date, useSurroundingLanguage())}</SectionLabel>;
}
