import { buildDateMemory } from '../../../test/syncRecords';
import type { Memory } from '../sync/records';
import { createCalendarFile } from './calendarFile';
import { loadCalendars } from './calendars';
import { toEpochDay } from './epochDays';

async function createLines(memory: Memory) {
  const calendars = await loadCalendars(['koreanLunar']);
  const today = toEpochDay(2027, 1, 11);
  return createCalendarFile({ memories: [memory], calendars, today, now: 0 }).split('\r\n');
}

test('a solar date repeats yearly with alarms at 09:00 on the day before and on the day', async () => {
  expect(await createLines(buildDateMemory())).toEqual(
    expect.arrayContaining([
      'DTSTART;VALUE=DATE:20270503',
      'RRULE:FREQ=YEARLY',
      'TRIGGER:-PT15H',
      'TRIGGER:PT9H',
    ]),
  );
});

test('February 29 repeats on the last day of February', async () => {
  const lines = await createLines(buildDateMemory({ month: 2, day: 29 }));

  expect(lines).toContain('RRULE:FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=-1');
});

test('a lunar date has one event per year and no rule', async () => {
  const lines = await createLines(buildDateMemory({ calendar: 'koreanLunar', month: 1, day: 15 }));

  expect(lines.filter((line) => /^(DTSTART|RRULE)/.test(line)).slice(0, 2)).toEqual([
    'DTSTART;VALUE=DATE:20270221',
    'DTSTART;VALUE=DATE:20280210',
  ]);
});

test('separators and line breaks in the text are escaped', async () => {
  const lines = await createLines(buildDateMemory({}, { text: 'Mom, Dad; us\nEND:VEVENT' }));

  expect(lines).toContain('SUMMARY:Mom\\, Dad\\; us\\nEND:VEVENT');
});

test('long lines fold within 75 bytes and unfold to the same text', async () => {
  const text = '시어머니 생신🎂'.repeat(12);

  const lines = await createLines(buildDateMemory({}, { text }));

  expect(Math.max(...lines.map((line) => Buffer.byteLength(line)))).toBeLessThanOrEqual(75);
  expect(lines.join('\r\n').replace(/\r\n /g, '')).toContain(`SUMMARY:${text}`);
});
