import { useMemo } from 'react';

import { useSearch } from '../../../hooks/useSearch';
import type { Conversation } from '../../../services/sync/records';
import { sortByTime } from '../../../utils/sortByTime';

/** A 'day' row is the heading above that day's first note. */
export type NoteRow = { type: 'day' | 'note'; conversation: Conversation };

function getSearchText({ title, summary, actionItems }: Conversation): string {
  return [title, summary ?? '', ...actionItems].join('\n');
}

function buildNoteRows(conversations: readonly Conversation[]): NoteRow[] {
  const rows: NoteRow[] = [];
  let dayStart = Infinity;
  for (const conversation of sortByTime(conversations, ({ createdAt }) => createdAt).reverse()) {
    const timestamp = Date.parse(conversation.createdAt);
    if (timestamp < dayStart) {
      dayStart = new Date(timestamp).setHours(0, 0, 0, 0);
      rows.push({ type: 'day', conversation });
    }
    rows.push({ type: 'note', conversation });
  }
  return rows;
}

/** Returns the notes that match `query`, newest first, under a heading per day. */
export function useNoteRows(conversations: readonly Conversation[] | undefined, query: string): NoteRow[] {
  const allNotes = useMemo(() => conversations ?? [], [conversations]);
  const matches = useSearch(allNotes, query, getSearchText);
  return useMemo(() => buildNoteRows(matches), [matches]);
}
