import type { Memory } from '../sync/records';
import type { Calendars } from './calendars';
import { formatIsoDay, getLocalDay, getLocalTimestamp } from './epochDays';
import { isDateMemory, listOccurrences } from './occurrences';
import type { DateMemory } from './occurrences';

export const REMINDER_HOUR = 9;
/** Android keeps 50 pending notifications per app, and iOS 64. */
export const MAX_REMINDER_COUNT = 48;
const SCHEDULED_YEAR_COUNT = 5;

export type Reminder = {
  id: string;
  memory: DateMemory;
  /** When the occasion is, seen from `timestamp`. */
  timing: 'today' | 'tomorrow';
  timestamp: number;
};

type ScheduleInput = { memories: readonly Memory[]; calendars: Calendars; now: number; timeZone: string };

/** Returns the nearest reminders after `now`: 09:00 in `timeZone` on each date and on the day before it. */
export function computeSchedule({ memories, calendars, now, timeZone }: ScheduleInput): Reminder[] {
  const today = getLocalDay(now, timeZone);
  const isTodayDue = now < getLocalTimestamp(today, REMINDER_HOUR, timeZone);
  return memories
    .filter(isDateMemory)
    .flatMap((memory) =>
      listOccurrences(memory, today, calendars, SCHEDULED_YEAR_COUNT).flatMap((day) => [
        { memory, timing: 'tomorrow' as const, day: day - 1 },
        { memory, timing: 'today' as const, day },
      ]),
    )
    .filter(({ day }) => day > today || (day === today && isTodayDue))
    .sort((a, b) => a.day - b.day)
    .slice(0, MAX_REMINDER_COUNT)
    .map(({ memory, timing, day }) => ({
      id: `${memory.id}/${formatIsoDay(day)}`,
      memory,
      timing,
      timestamp: getLocalTimestamp(day, REMINDER_HOUR, timeZone),
    }));
}
