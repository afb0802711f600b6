const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;

/** A calendar day without a time zone, counted from 1970-01-01. */
export type EpochDay = number;

export function toEpochDay(year: number, month: number, day: number): EpochDay {
  return Date.UTC(year, month - 1, day) / DAY_MS;
}

/** Returns midnight UTC of `epochDay`; read it with the UTC getters or format it in the time zone UTC. */
export function toUtcDate(epochDay: EpochDay): Date {
  return new Date(epochDay * DAY_MS);
}

export function formatIsoDay(epochDay: EpochDay): string {
  return toUtcDate(epochDay).toISOString().slice(0, 10);
}

export function getLocalDay(timestamp: number, timeZone: string): EpochDay {
  return Math.floor((timestamp + getUtcOffsetMs(timestamp, timeZone)) / DAY_MS);
}

/** Returns the moment at which clocks in `timeZone` show `hour`:00 on `epochDay`. */
export function getLocalTimestamp(epochDay: EpochDay, hour: number, timeZone: string): number {
  const wallClockMs = epochDay * DAY_MS + hour * HOUR_MS;
  // The second lookup corrects an estimate that lies across a daylight saving transition.
  const estimate = wallClockMs - getUtcOffsetMs(wallClockMs, timeZone);
  return wallClockMs - getUtcOffsetMs(estimate, timeZone);
}

const formattersByTimeZone = new Map<string, Intl.DateTimeFormat>();

function getUtcOffsetMs(timestamp: number, timeZone: string): number {
  const formatter = formattersByTimeZone.get(timeZone) ?? createFormatter(timeZone);
  formattersByTimeZone.set(timeZone, formatter);
  const [month, day, year, hour, minute] = formatter.format(timestamp).split(/\D+/).map(Number);
  // Some engines write the first hour of a day as 24.
  const wallClockMs = Date.UTC(year, month - 1, day, hour % 24, minute);
  return wallClockMs - Math.floor(timestamp / MINUTE_MS) * MINUTE_MS;
}

function createFormatter(timeZone: string): Intl.DateTimeFormat {
  return new Intl.DateTimeFormat('en-US', {
    timeZone,
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
    hour12: false,
  });
}
