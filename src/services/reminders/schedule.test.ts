import { buildDateMemory, buildMemory } from '../../../test/syncRecords';
import type { Memory } from '../sync/records';
import { SOLAR_CALENDAR } from './calendars';
import { MAX_REMINDER_COUNT, computeSchedule } from './schedule';

function getSchedule(memories: Memory[], now = '2027-01-11T12:00+09:00', timeZone = 'Asia/Seoul') {
  return computeSchedule({ memories, calendars: SOLAR_CALENDAR, now: Date.parse(now), timeZone });
}

function getTimestamps(...parameters: Parameters<typeof getSchedule>) {
  return getSchedule(...parameters).map(({ timestamp }) => timestamp);
}

test.each([
  ['Asia/Seoul', '+09:00'],
  ['Asia/Kathmandu', '+05:45'],
  ['America/Los_Angeles', '-07:00'],
])('May 3 in %s is announced at 09:00 local on May 2 and 3, then next year', (timeZone, offset) => {
  const timestamps = getTimestamps([buildDateMemory()], undefined, timeZone);

  const expectedDays = ['2027-05-02', '2027-05-03', '2028-05-02', '2028-05-03'];
  expect(timestamps.slice(0, 4)).toEqual(expectedDays.map((day) => Date.parse(`${day}T09:00${offset}`)));
});

test('the day before says tomorrow and the day itself says today', () => {
  const [first, second] = getSchedule([buildDateMemory()]);

  expect([first.timing, second.timing]).toEqual(['tomorrow', 'today']);
});

test('both reminders stay at 09:00 across a daylight saving transition', () => {
  const timestamps = getTimestamps(
    [buildDateMemory({ month: 3, day: 14 })],
    undefined,
    'America/Los_Angeles',
  );

  expect(timestamps.slice(0, 2)).toEqual(
    ['2027-03-13T09:00-08:00', '2027-03-14T09:00-07:00'].map(Date.parse),
  );
});

test('a date saved at 14:00 on its day is scheduled for next year', () => {
  const [timestamp] = getTimestamps([buildDateMemory({ month: 1, day: 11 })], '2027-01-11T14:00+09:00');

  expect(timestamp).toBe(Date.parse('2028-01-10T09:00+09:00'));
});

test('a date saved just after midnight on its day is announced at 09:00', () => {
  const [timestamp] = getTimestamps([buildDateMemory({ month: 1, day: 11 })], '2027-01-11T00:10+09:00');

  expect(timestamp).toBe(Date.parse('2027-01-11T09:00+09:00'));
});

test('January 1 is announced on December 31 of the year before', () => {
  const [timestamp] = getTimestamps([buildDateMemory({ month: 1, day: 1 })]);

  expect(timestamp).toBe(Date.parse('2027-12-31T09:00+09:00'));
});

test('a one-off date has two reminders', () => {
  expect(getSchedule([buildDateMemory({ year: 2027 }, { recurring: false })])).toHaveLength(2);
});

test('a past one-off date and a fact have no reminders', () => {
  expect(getSchedule([buildDateMemory({ year: 2026 }, { recurring: false }), buildMemory()])).toEqual([]);
});

test('of 40 dates, the nearest reminders are scheduled up to the limit', () => {
  const memories = Array.from({ length: 40 }, (_value, index) =>
    buildDateMemory({ month: 11 - Math.floor(index / 4), day: 20 - (index % 4) * 5 }),
  );

  const schedule = getSchedule(memories);

  expect(schedule).toHaveLength(MAX_REMINDER_COUNT);
  expect(new Set(schedule.map(({ memory }) => memory))).toEqual(new Set(memories.slice(16)));
});
