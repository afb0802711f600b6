import { buildDateMemory } from '../../../test/syncRecords';
import { CALENDARS } from '../sync/records';
import type { MemoryDate } from '../sync/records';
import { SOLAR_CALENDAR, loadCalendars } from './calendars';
import { formatIsoDay, toEpochDay } from './epochDays';
import { isDateMemory, listNextOccurrences, listOccurrences } from './occurrences';

const TODAY = toEpochDay(2027, 1, 11);

async function listIsoDays(date: Partial<MemoryDate>, count: number, today = TODAY) {
  const [memory] = [buildDateMemory(date)].filter(isDateMemory);
  const calendars = await loadCalendars([memory.date.calendar]);
  return listOccurrences(memory, today, calendars, count).map(formatIsoDay);
}

test('February 29 is February 28 in common years', async () => {
  expect(await listIsoDays({ month: 2, day: 29 }, 3)).toEqual(['2027-02-28', '2028-02-29', '2029-02-28']);
});

test('a birth year does not move a yearly date', async () => {
  expect(await listIsoDays({ year: 1961 }, 1)).toEqual(['2027-05-03']);
});

test('a yearly date does not occur before its year', async () => {
  expect(await listIsoDays({ year: 2030 }, 2)).toEqual(['2030-05-03', '2031-05-03']);
});

describe('the Korean lunar calendar', () => {
  const calendar = 'koreanLunar';

  test('1/15 moves from year to year', async () => {
    expect(await listIsoDays({ calendar, month: 1, day: 15 }, 2)).toEqual(['2027-02-21', '2028-02-10']);
  });

  test('12/20, asked in January, belongs to the previous lunar year', async () => {
    expect(await listIsoDays({ calendar, month: 12, day: 20 }, 1)).toEqual(['2027-01-27']);
  });

  test('12/30 is the last day of a month with 29 days', async () => {
    const today = toEpochDay(2028, 6, 1);

    expect(await listIsoDays({ calendar, month: 12, day: 30 }, 1, today)).toEqual(['2029-02-12']);
  });

  test('5/10 is in the regular month of a year with a leap fifth month', async () => {
    const today = toEpochDay(2028, 1, 1);

    expect(await listIsoDays({ calendar, month: 5, day: 10 }, 1, today)).toEqual(['2028-06-02']);
  });

  test('leap 5/10 is in the leap month of 2028 and in the regular month of other years', async () => {
    const [regular2027, , regular2029] = await listIsoDays({ calendar, month: 5, day: 10 }, 3);

    const days = await listIsoDays({ calendar, month: 5, day: 10, isLeapMonth: true }, 3);

    expect(days).toEqual([regular2027, '2028-07-02', regular2029]);
  });
});

test.each([
  ['koreanLunar', '2027-02-07'],
  ['chineseLunar', '2027-02-06'],
  ['vietnameseLunar', '2027-02-06'],
] as const)('1/1 of 2027 in the calendar %s is %s', async (calendar, expectedDay) => {
  expect(await listIsoDays({ calendar, month: 1, day: 1 }, 1)).toEqual([expectedDay]);
});

test.each([
  ['chineseLunar', '2030-02-03'],
  ['vietnameseLunar', '2030-02-02'],
] as const)('1/1 of 2030 in the calendar %s is %s', async (calendar, expectedDay) => {
  expect(await listIsoDays({ calendar, year: 2030, month: 1, day: 1 }, 1)).toEqual([expectedDay]);
});

test.each(CALENDARS.slice(1))('the months of %s follow each other without a gap until 2049', async (name) => {
  const findMonth = (await loadCalendars([name]))[name];
  const months = Array.from({ length: 24 * 24 }, (_value, index) =>
    findMonth?.(2026 + Math.floor(index / 24), 1 + Math.floor((index % 24) / 2), index % 2 === 1),
  ).filter((month) => month !== undefined);

  const followingDays = months.map(({ firstDay, dayCount }) => firstDay + dayCount);

  expect(months.length).toBeGreaterThan(24 * 12);
  expect(followingDays.slice(0, -1)).toEqual(months.slice(1).map(({ firstDay }) => firstDay));
});

test('the list shows a date on its day as today, then later dates, then past one-off dates', () => {
  const memories = [
    buildDateMemory({ year: 2027, month: 1, day: 1 }, { recurring: false }),
    buildDateMemory({ month: 5, day: 3 }),
    buildDateMemory({ month: 1, day: 11 }),
  ];

  const occurrences = listNextOccurrences(memories, TODAY, SOLAR_CALENDAR);

  expect(occurrences.map(({ daysUntil }) => daysUntil)).toEqual([0, 112, -10]);
});
