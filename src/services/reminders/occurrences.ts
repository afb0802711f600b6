import type { Memory, MemoryDate } from '../sync/records';
import type { Calendars } from './calendars';
import { toUtcDate } from './epochDays';
import type { EpochDay } from './epochDays';

export type DateMemory = Memory & { date: MemoryDate };
type DateRule = Pick<DateMemory, 'date' | 'recurring'>;

export function isDateMemory(memory: Memory): memory is DateMemory {
  return memory.date !== null;
}

/**
 * Returns the day on which `date` falls in `year` of its own calendar. A day that the month lacks becomes
 * the month's last day, and a leap month that the year lacks becomes the regular month.
 */
function findDayInYear(date: MemoryDate, year: number, calendars: Calendars): EpochDay | undefined {
  const findMonth = calendars[date.calendar];
  const month = findMonth?.(year, date.month, date.isLeapMonth) ?? findMonth?.(year, date.month, false);
  return month && month.firstDay + Math.min(date.day, month.dayCount) - 1;
}

/** Returns the next `maxCount` occurrences at most, from `today` inclusive. */
export function listOccurrences(
  { date, recurring }: DateRule,
  today: EpochDay,
  calendars: Calendars,
  maxCount: number,
): EpochDay[] {
  // The last months of a lunar year fall in the following solar year.
  const firstYear = Math.max(toUtcDate(today).getUTCFullYear() - 1, date.year ?? 0);
  const years =
    !recurring && date.year !== null
      ? [date.year]
      : Array.from({ length: maxCount + 2 }, (_value, index) => firstYear + index);
  return years
    .map((year) => findDayInYear(date, year, calendars))
    .filter((day) => day !== undefined)
    .filter((day) => day >= today)
    .slice(0, maxCount);
}

export type DateOccurrence = { memory: DateMemory; day: EpochDay; daysUntil: number };

/** Returns each date's next occurrence, nearest first, followed by the past one-off dates, latest first. */
export function listNextOccurrences(
  memories: readonly Memory[],
  today: EpochDay,
  calendars: Calendars,
): DateOccurrence[] {
  const occurrences = memories.filter(isDateMemory).flatMap((memory) => {
    const { date } = memory;
    const day =
      listOccurrences(memory, today, calendars, 1).at(0) ??
      (date.year === null ? undefined : findDayInYear(date, date.year, calendars));
    return day === undefined ? [] : [{ memory, day, daysUntil: day - today }];
  });
  return [
    ...occurrences.filter(({ day }) => day >= today).sort((a, b) => a.day - b.day),
    ...occurrences.filter(({ day }) => day < today).sort((a, b) => b.day - a.day),
  ];
}
