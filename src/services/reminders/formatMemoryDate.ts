import type { LanguageCode } from '../../constants/languages';
import { formatDateTime } from '../../i18n/formatting';
import { i18n } from '../../i18n/i18n';
import type { MemoryDate } from '../sync/records';
import { toEpochDay, toUtcDate, type EpochDay } from './epochDays';

const ANY_LEAP_YEAR = 2000;

export function formatEpochDay(
  day: EpochDay,
  language: LanguageCode,
  options: Intl.DateTimeFormatOptions = { month: 'short', day: 'numeric' },
): string {
  return formatDateTime(toUtcDate(day), language, { ...options, timeZone: 'UTC' });
}

/** "May 3" or "Lunar 1/15" */
export function formatMemoryDate(
  { calendar, month, day, isLeapMonth }: MemoryDate,
  language: LanguageCode,
): string {
  if (calendar === 'solar') {
    return formatEpochDay(toEpochDay(ANY_LEAP_YEAR, month, day), language);
  }
  return i18n.t(isLeapMonth ? 'memories.lunarLeapDate' : 'memories.lunarDate', { month, day, lng: language });
}
