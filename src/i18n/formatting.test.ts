import { formatDate, formatDuration, formatFileSize, formatRelativeDate } from './formatting';

beforeAll(() => jest.useFakeTimers({ now: new Date(2027, 0, 11, 9) }));
afterAll(() => jest.useRealTimers());

test.each([
  [new Date(2027, 0, 11, 0, 5), 'Today'],
  [new Date(2027, 0, 10, 23, 55), 'Yesterday'],
  [new Date(2027, 0, 8), 'Jan 8'],
  [new Date(2026, 11, 31), 'Dec 31, 2026'],
])('%s is "%s"', (date, expectedText) => {
  expect(formatRelativeDate(date, 'en')).toBe(expectedText);
});

test('Thai dates use the Gregorian year', () => {
  expect(formatDate(new Date(2026, 4, 3), 'th')).toContain('2026');
});

test('Arabic dates use Latin digits, like the counts beside them', () => {
  expect(formatDate(new Date(2027, 4, 23), 'ar')).toContain('23');
});

test.each([
  [5_900, '0:05'],
  [768_000, '12:48'],
  [3_723_000, '1:02:03'],
])('%d ms is %s', (durationMs, expectedText) => {
  expect(formatDuration(durationMs)).toBe(expectedText);
});

test("a file size uses the language's decimal separator", () => {
  expect(formatFileSize(2.5 * 1024 * 1024, 'de')).toBe('2,5 MB');
});
