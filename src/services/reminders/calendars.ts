import type { MemoryDate } from '../sync/records';
import { toEpochDay } from './epochDays';
import type { EpochDay } from './epochDays';

const JULIAN_DAY_OF_EPOCH = 2_440_588;

export type CalendarName = MemoryDate['calendar'];
export type Month = { firstDay: EpochDay; dayCount: number };

/** Returns undefined if `year` has no such leap month, or lies outside the calendar's table. */
export type MonthFinder = (year: number, month: number, isLeapMonth: boolean) => Month | undefined;
export type Calendars = Partial<Record<CalendarName, MonthFinder>>;

export const SOLAR_CALENDAR: Calendars = { solar: findSolarMonth };

const LOADERS: Record<CalendarName, () => Promise<MonthFinder>> = {
  solar: async () => findSolarMonth,
  koreanLunar: loadKoreanCalendar,
  chineseLunar: loadChineseCalendar,
  vietnameseLunar: loadVietnameseCalendar,
};

/** Loads the solar calendar and `names`. The lunar libraries are large, so each is imported on first use. */
export async function loadCalendars(names: readonly CalendarName[]): Promise<Calendars> {
  const entries = await Promise.all([...new Set(names)].map(async (name) => [name, await LOADERS[name]()]));
  return { ...SOLAR_CALENDAR, ...Object.fromEntries(entries) };
}

function findSolarMonth(year: number, month: number): Month {
  const firstDay = toEpochDay(year, month, 1);
  return { firstDay, dayCount: toEpochDay(year, month + 1, 1) - firstDay };
}

async function loadKoreanCalendar(): Promise<MonthFinder> {
  const { default: KoreanLunarCalendar } = await import('korean-lunar-calendar');
  const calendar = new KoreanLunarCalendar();
  return (year, month, isLeapMonth) => {
    const isValid = calendar.setLunarDate(year, month, 1, isLeapMonth);
    if (!isValid || Boolean(calendar.getLunarCalendar().intercalation) !== isLeapMonth) {
      return undefined;
    }
    const solarDate = calendar.getSolarCalendar();
    return {
      firstDay: toEpochDay(solarDate.year, solarDate.month, solarDate.day),
      dayCount: calendar.setLunarDate(year, month, 30, isLeapMonth) ? 30 : 29,
    };
  };
}

async function loadChineseCalendar(): Promise<MonthFinder> {
  const { LunarMonth } = await import('lunar-typescript');
  return (year, month, isLeapMonth) => {
    // The library numbers a leap month negatively.
    const lunarMonth = LunarMonth.fromYm(year, isLeapMonth ? -month : month);
    return lunarMonth
      ? { firstDay: lunarMonth.getFirstJulianDay() - JULIAN_DAY_OF_EPOCH, dayCount: lunarMonth.getDayCount() }
      : undefined;
  };
}

async function loadVietnameseCalendar(): Promise<MonthFinder> {
  const { getYearInfo } = await import('@dqcai/vn-lunar');
  return (year, month, isLeapMonth) => {
    const monthStarts = [...getYearInfo(year), getYearInfo(year + 1)[0]];
    const index = monthStarts.findIndex((start) => start.month === month && start.leap === isLeapMonth);
    return index < 0
      ? undefined
      : {
          firstDay: monthStarts[index].jd - JULIAN_DAY_OF_EPOCH,
          dayCount: monthStarts[index + 1].jd - monthStarts[index].jd,
        };
  };
}
