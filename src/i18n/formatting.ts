import { isSameYear } from 'date-fns/isSameYear';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';

import { LANGUAGES, type LanguageCode } from '../constants/languages';
import { createDateFormatter, NUMBERING_SYSTEM, type DateFormatter } from './dateFormatter';
import { i18n } from './i18n';

/** A Date, an ISO 8601 string or milliseconds since the epoch. */
export type DateInput = Date | string | number;

const BYTES_PER_KILOBYTE = 1024;
const BYTES_PER_MEGABYTE = 1024 * 1024;

// Constructing an Intl formatter costs far more than using one, and lists format every row.
const dateFormatters = new Map<string, DateFormatter>();
const numberFormats = new Map<string, Intl.NumberFormat>();

/** Formats with any Intl options, always in the Gregorian calendar. */
export function formatDateTime(
  date: DateInput,
  language: LanguageCode,
  options: Intl.DateTimeFormatOptions,
): string {
  const cacheKey = `${language} ${JSON.stringify(options)}`;
  const formatter = dateFormatters.get(cacheKey) ?? createDateFormatter(language, options);
  dateFormatters.set(cacheKey, formatter);
  return formatter(new Date(date));
}

/** "9:12 AM" */
export function formatTime(date: DateInput, language: LanguageCode): string {
  return formatDateTime(date, language, { hour: 'numeric', minute: '2-digit' });
}

/** "Jan 8", with the year unless it is the current one. */
export function formatDate(date: DateInput, language: LanguageCode): string {
  const year = isSameYear(date, Date.now()) ? undefined : 'numeric';
  return formatDateTime(date, language, { year, month: 'short', day: 'numeric' });
}

/** "Today", "Yesterday" or the date. */
export function formatRelativeDate(date: DateInput, language: LanguageCode): string {
  if (isToday(date)) {
    return i18n.t('common.today', { lng: language });
  }
  if (isYesterday(date)) {
    return i18n.t('common.yesterday', { lng: language });
  }
  return formatDate(date, language);
}

export function formatNumber(
  value: number,
  language: LanguageCode,
  options?: Intl.NumberFormatOptions,
): string {
  const cacheKey = `${language} ${JSON.stringify(options)}`;
  const format =
    numberFormats.get(cacheKey) ??
    new Intl.NumberFormat(LANGUAGES[language].locale, { numberingSystem: NUMBERING_SYSTEM, ...options });
  numberFormats.set(cacheKey, format);
  return format.format(value);
}

/** "340 KB" or "2.5 MB" */
export function formatFileSize(sizeBytes: number, language: LanguageCode): string {
  if (sizeBytes < BYTES_PER_MEGABYTE) {
    return `${formatNumber(Math.ceil(sizeBytes / BYTES_PER_KILOBYTE), language)} KB`;
  }
  return `${formatNumber(sizeBytes / BYTES_PER_MEGABYTE, language, { maximumFractionDigits: 1 })} MB`;
}

/** "4:05" or "1:02:03" */
export function formatDuration(durationMs: number): string {
  const totalSeconds = Math.floor(durationMs / 1000);
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return hours > 0 ? `${hours}:${String(minutes).padStart(2, '0')}:${seconds}` : `${minutes}:${seconds}`;
}
