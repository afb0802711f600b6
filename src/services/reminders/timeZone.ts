import { getCalendars } from 'expo-localization';

/** Asks the system each time, because the JavaScript engine keeps the time zone that it started in. */
export function getTimeZone(): string {
  return getCalendars()[0].timeZone ?? Intl.DateTimeFormat().resolvedOptions().timeZone;
}
