import { useMemo } from 'react';

import { notifications } from '../../../services/reminders/notifications';
import type { DateOccurrence } from '../../../services/reminders/occurrences';
import type { Memory } from '../../../services/sync/records';
import { useDateOccurrences } from '../../../stores/remindersStore';
import { sortByTime } from '../../../utils/sortByTime';

export type MemoryRow =
  | { type: 'heading'; key: 'dates' | 'facts' }
  | { type: 'nextDate'; key: string; occurrence: DateOccurrence }
  | { type: 'date'; key: string; occurrence: DateOccurrence }
  | { type: 'calendarExport'; key: 'calendarExport' }
  | { type: 'fact'; key: string; memory: Memory };

export function useMemoryRows(memories: readonly Memory[] | undefined): MemoryRow[] {
  const occurrences = useDateOccurrences();
  return useMemo(() => {
    const rows: MemoryRow[] = [];
    if (occurrences.length > 0) {
      rows.push({ type: 'heading', key: 'dates' });
    }
    occurrences.forEach((occurrence, index) => {
      const isNext = index === 0 && occurrence.daysUntil >= 0;
      rows.push({ type: isNext ? 'nextDate' : 'date', key: occurrence.memory.id, occurrence });
    });
    if (!notifications.isSupported && occurrences.some(({ daysUntil }) => daysUntil >= 0)) {
      rows.push({ type: 'calendarExport', key: 'calendarExport' });
    }

    // A date that no loaded calendar can place is listed with the facts, so that it stays editable.
    const listedIds = new Set(occurrences.map(({ memory }) => memory.id));
    const facts = (memories ?? []).filter(({ id }) => !listedIds.has(id));
    if (facts.length > 0) {
      rows.push({ type: 'heading', key: 'facts' });
    }
    for (const memory of sortByTime(facts, ({ createdAt }) => createdAt).reverse()) {
      rows.push({ type: 'fact', key: memory.id, memory });
    }
    return rows;
  }, [memories, occurrences]);
}
