import { isSameDay } from 'date-fns/isSameDay';
import { useMemo } from 'react';

import { useSearch } from '../../../hooks/useSearch';
import type { Conversation } from '../../../services/sync/records';
import { sortByTime } from '../../../utils/sortByTime';

/** A 'day' row is the heading above that day's first note. */
export type NoteRow = { type: 'day' | 'note'; conversation: Conversation };

function getSearchText({ title, summary, actionItems }: Conversation): string {
  return [title, summary ?? '', ...actionItems].join('\n');
}

/** Returns the notes that match `query`, newest first, under a heading per day. */
export function useNoteRows(conversations: readonly Conversation[] | undefined, query: string): NoteRow[] {
  const allNotes = useMemo(() => conversations ?? [], [conversations]);
  const matches = useSearch(allNotes, query, getSearchText);
  return useMemo(
    () =>
      sortByTime(matches, ({ createdAt }) => createdAt)
        .reverse()
        .flatMap((conversation, index, notes): NoteRow[] => {
          const row: NoteRow = { type: 'note', conversation };
          const continuesDay = index > 0 && isSameDay(conversation.createdAt, notes[index - 1].createdAt);
          return continuesDay ? [row] : [{ type: 'day', conversation }, row];
        }),
    [matches],
  );
}
