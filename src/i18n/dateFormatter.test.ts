import { createDateFormatter } from './dateFormatter';

const DATE = new Date(Date.UTC(2027, 4, 3, 15, 30));

describe('in a runtime without the locale', () => {
  beforeEach(() => jest.spyOn(Intl.DateTimeFormat, 'supportedLocalesOf').mockReturnValue([]));
  afterEach(() => jest.restoreAllMocks());

  test.each([
    ['my', 'မေ 3'],
    ['km', '3 ឧសភា'],
  ] as const)('a date in %s is "%s"', (language, expectedText) => {
    const formatter = createDateFormatter(language, { month: 'short', day: 'numeric', timeZone: 'UTC' });

    expect(formatter(DATE)).toBe(expectedText);
  });

  test('a time uses the 24-hour clock', () => {
    const formatter = createDateFormatter('my', { hour: 'numeric', minute: '2-digit', timeZone: 'UTC' });

    expect(formatter(DATE)).toBe('15:30');
  });
});
