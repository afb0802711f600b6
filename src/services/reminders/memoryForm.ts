import type { Memory, MemoryDate } from '../sync/records';
import { toEpochDay } from './epochDays';

const MIN_YEAR = 1900;
const MAX_SOLAR_YEAR = 2100;
/** The Korean table ends within lunar year 2050. */
const MAX_LUNAR_YEAR = 2049;
const MAX_LUNAR_DAY = 30;
const ANY_LEAP_YEAR = 2000;

/** Zero in ASCII, Arabic, Urdu, Devanagari, Bengali, Thai, Lao, Burmese, Khmer and full-width digits. */
const ZERO_CODE_POINTS = [0x30, 0x660, 0x6f0, 0x966, 0x9e6, 0xe50, 0xed0, 0x1040, 0x17e0, 0xff10];

export type MemoryForm = Pick<Memory, 'kind' | 'text' | 'occasion' | 'recurring'> &
  Pick<MemoryDate, 'calendar' | 'isLeapMonth'> & { month: string; day: string; year: string };

export type MemoryContent = Pick<Memory, 'kind' | 'text' | 'occasion' | 'recurring' | 'date'>;
export type NumberRange = { min: number; max: number };
/** For a number field, the range that it misses. */
export type DateErrors = Partial<Record<'month' | 'day' | 'year', NumberRange>>;

export function createMemoryForm(memory?: Memory): MemoryForm {
  const date = memory?.date;
  return {
    kind: memory?.kind ?? 'date',
    text: memory?.text ?? '',
    occasion: date ? memory.occasion : 'birthday',
    recurring: date ? memory.recurring : true,
    calendar: date?.calendar ?? 'solar',
    isLeapMonth: date?.isLeapMonth ?? false,
    month: String(date?.month ?? ''),
    day: String(date?.day ?? ''),
    year: String(date?.year ?? ''),
  };
}

/** `date` is null if any field has an error. A yearly date may omit its year. */
export function parseDateFields(form: MemoryForm): { date: MemoryDate | null; errors: DateErrors } {
  const isSolar = form.calendar === 'solar';
  const errors: DateErrors = {};

  function parseField(name: keyof DateErrors, min: number, max: number): number {
    const value = parseDigits(form[name]);
    if (!(value >= min && value <= max)) {
      errors[name] = { min, max };
    }
    return value;
  }

  const hasYear = !form.recurring || form.year.trim() !== '';
  const year = hasYear ? parseField('year', MIN_YEAR, isSolar ? MAX_SOLAR_YEAR : MAX_LUNAR_YEAR) : null;
  const month = parseField('month', 1, 12);
  const solarDayCount = errors.month ? 31 : countSolarDays(errors.year ? null : year, month);
  const day = parseField('day', 1, isSolar ? solarDayCount : MAX_LUNAR_DAY);
  const date = { calendar: form.calendar, year, month, day, isLeapMonth: !isSolar && form.isLeapMonth };
  return { date: Object.keys(errors).length > 0 ? null : date, errors };
}

/** Returns null while the form is incomplete. */
export function parseMemoryForm(form: MemoryForm): MemoryContent | null {
  const { kind, occasion, recurring } = form;
  const text = form.text.trim();
  const { date } = parseDateFields(form);
  if (text === '') {
    return null;
  }
  if (kind === 'fact') {
    return { kind, text, date: null, occasion: 'other', recurring: false };
  }
  return date && { kind, text, date, occasion, recurring };
}

function countSolarDays(year: number | null, month: number): number {
  return toEpochDay(year ?? ANY_LEAP_YEAR, month + 1, 1) - toEpochDay(year ?? ANY_LEAP_YEAR, month, 1);
}

/** Returns NaN if `text` holds anything but digits. A number pad can type the digits of the user's script. */
function parseDigits(text: string): number {
  return [...text.trim()].reduce((value, character) => {
    const codePoint = character.charCodeAt(0);
    const zero = ZERO_CODE_POINTS.find((start) => codePoint >= start && codePoint <= start + 9);
    return zero === undefined ? NaN : value * 10 + codePoint - zero;
  }, 0);
}
