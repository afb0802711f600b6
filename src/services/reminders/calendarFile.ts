import type { Memory } from '../sync/records';
import type { Calendars } from './calendars';
import { formatIsoDay } from './epochDays';
import type { EpochDay } from './epochDays';
import { isDateMemory, listOccurrences } from './occurrences';
import type { DateMemory } from './occurrences';
import { REMINDER_HOUR } from './schedule';

/** iCalendar rules cannot express a lunar date portably, so each occurrence is an event of its own. */
const LUNAR_YEAR_COUNT = 20;
const MAX_LINE_BYTES = 75;

type CalendarFileInput = { memories: readonly Memory[]; calendars: Calendars; today: EpochDay; now: number };

/** Returns an iCalendar file (RFC 5545) with an all-day event and two alarms for each upcoming date. */
export function createCalendarFile({ memories, calendars, today, now }: CalendarFileInput): string {
  const events = memories.filter(isDateMemory).flatMap((memory) => {
    const maxCount = memory.date.calendar === 'solar' ? 1 : LUNAR_YEAR_COUNT;
    return listOccurrences(memory, today, calendars, maxCount).flatMap((day) =>
      createEvent(memory, day, now),
    );
  });
  const lines = [
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    'PRODID:-//Maju//Reminders//EN',
    ...events,
    'END:VCALENDAR',
  ];
  return lines.map((line) => `${foldLine(line)}\r\n`).join('');
}

function createEvent(memory: DateMemory, day: EpochDay, now: number): string[] {
  const isSolar = memory.date.calendar === 'solar';
  const text = memory.text.replace(/[\\;,]/g, '\\$&').replace(/\r\n|[\r\n]/g, '\\n');
  return [
    'BEGIN:VEVENT',
    // A stable UID makes a second import update the event instead of duplicating it.
    `UID:${isSolar ? memory.id : `${memory.id}-${formatDay(day)}`}@maju`,
    `DTSTAMP:${new Date(now).toISOString().replace(/[-:]|\.\d+/g, '')}`,
    `DTSTART;VALUE=DATE:${formatDay(day)}`,
    `DTEND;VALUE=DATE:${formatDay(day + 1)}`,
    ...(isSolar && memory.recurring ? [createYearlyRule(memory)] : []),
    `SUMMARY:${text}`,
    'TRANSP:TRANSPARENT',
    ...[`-PT${24 - REMINDER_HOUR}H`, `PT${REMINDER_HOUR}H`].flatMap((trigger) => [
      'BEGIN:VALARM',
      'ACTION:DISPLAY',
      `DESCRIPTION:${text}`,
      `TRIGGER:${trigger}`,
      'END:VALARM',
    ]),
    'END:VEVENT',
  ];
}

function createYearlyRule({ date }: DateMemory): string {
  const isLeapDay = date.month === 2 && date.day === 29;
  return isLeapDay ? 'RRULE:FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=-1' : 'RRULE:FREQ=YEARLY';
}

function formatDay(day: EpochDay): string {
  return formatIsoDay(day).replace(/-/g, '');
}

function foldLine(line: string): string {
  const encoder = new TextEncoder();
  let folded = '';
  let lineBytes = 0;
  for (const character of line) {
    const characterBytes = encoder.encode(character).length;
    if (lineBytes + characterBytes > MAX_LINE_BYTES) {
      folded += '\r\n ';
      lineBytes = 1;
    }
    folded += character;
    lineBytes += characterBytes;
  }
  return folded;
}
