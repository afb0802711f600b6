import { loadCalendars } from '../reminders/calendars';
import { formatIsoDay, toEpochDay } from '../reminders/epochDays';
import { isDateMemory, listNextOccurrences } from '../reminders/occurrences';
import type { Memory } from '../sync/records';

const MAX_OCCURRENCE_COUNT = 200;

/**
 * Returns the next solar date of each lunar memory by its id. The server has no lunar tables, so the
 * companion and the reminders cannot disagree.
 */
export async function getLunarOccurrences(
  memories: readonly Memory[],
  now: Date,
): Promise<Record<string, string>> {
  const lunarMemories = memories.filter(isDateMemory).filter(({ date }) => date.calendar !== 'solar');
  const calendars = await loadCalendars(lunarMemories.map(({ date }) => date.calendar));
  const today = toEpochDay(now.getFullYear(), now.getMonth() + 1, now.getDate());
  const occurrences = listNextOccurrences(lunarMemories, today, calendars).slice(0, MAX_OCCURRENCE_COUNT);
  return Object.fromEntries(occurrences.map(({ memory, day }) => [memory.id, formatIsoDay(day)]));
}
