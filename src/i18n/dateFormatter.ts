import { LANGUAGES, type LanguageCode } from '../constants/languages';

export type DateFormatter = (date: Date) => string;

/** Strings, counts and timers use Latin digits in every language, so formatted values must match them. */
export const NUMBERING_SYSTEM = 'latn';

interface DateFallback {
  /** A locale that every runtime has, with the same order of day and month. */
  patternLocale: 'en-GB' | 'en-US';
  /** January to December, separated by "|". */
  monthNames: string;
}

/** Desktop Chromium has no date data for these languages, and writes "Jan" or "M01" instead. */
const DATE_FALLBACKS: Partial<Record<LanguageCode, DateFallback>> = {
  kk: { patternLocale: 'en-GB', monthNames: 'қаң.|ақп.|нау.|сәу.|мам.|мау.|шіл.|там.|қыр.|қаз.|қар.|жел.' },
  km: { patternLocale: 'en-GB', monthNames: 'មករា|កុម្ភៈ|មីនា|មេសា|ឧសភា|មិថុនា|កក្កដា|សីហា|កញ្ញា|តុលា|វិច្ឆិកា|ធ្នូ' },
  lo: { patternLocale: 'en-GB', monthNames: 'ມ.ກ.|ກ.ພ.|ມ.ນ.|ມ.ສ.|ພ.ພ.|ມິ.ຖ.|ກ.ລ.|ສ.ຫ.|ກ.ຍ.|ຕ.ລ.|ພ.ຈ.|ທ.ວ.' },
  mn: {
    patternLocale: 'en-US',
    monthNames:
      '1-р сар|2-р сар|3-р сар|4-р сар|5-р сар|6-р сар|7-р сар|8-р сар|9-р сар|10-р сар|11-р сар|12-р сар',
  },
  my: { patternLocale: 'en-US', monthNames: 'ဇန်|ဖေ|မတ်|ဧ|မေ|ဇွန်|ဇူ|ဩ|စက်|အောက်|နို|ဒီ' },
  ne: {
    patternLocale: 'en-US',
    monthNames: 'जनवरी|फेब्रुअरी|मार्च|अप्रिल|मे|जुन|जुलाई|अगस्ट|सेप्टेम्बर|अक्टोबर|नोभेम्बर|डिसेम्बर',
  },
  si: { patternLocale: 'en-US', monthNames: 'ජන|පෙබ|මාර්තු|අප්‍රේල්|මැයි|ජූනි|ජූලි|අගෝ|සැප්|ඔක්|නොවැ|දෙසැ' },
  uz: { patternLocale: 'en-GB', monthNames: 'Yan|Fev|Mar|Apr|May|Iyn|Iyl|Avg|Sen|Okt|Noy|Dek' },
};

function hasMonthNames(locale: string): boolean {
  const isSupported = Intl.DateTimeFormat.supportedLocalesOf(locale).length > 0;
  return isSupported && !/^M\d/.test(new Intl.DateTimeFormat(locale, { month: 'short' }).format(0));
}

/** Uses the 24-hour clock and omits the weekday, so that no English word remains. */
function createFallbackFormatter(fallback: DateFallback, options: Intl.DateTimeFormatOptions): DateFormatter {
  const format = new Intl.DateTimeFormat(fallback.patternLocale, {
    ...options,
    weekday: undefined,
    hourCycle: 'h23',
  });
  const monthFormat = new Intl.DateTimeFormat('en-US', { month: 'numeric', timeZone: options.timeZone });
  const monthNames = fallback.monthNames.split('|');
  return (date) =>
    format
      .formatToParts(date)
      .map(({ type, value }) => (type === 'month' ? monthNames[Number(monthFormat.format(date)) - 1] : value))
      .join('');
}

export function createDateFormatter(
  language: LanguageCode,
  options: Intl.DateTimeFormatOptions,
): DateFormatter {
  const { locale } = LANGUAGES[language];
  const fallback = DATE_FALLBACKS[language];
  if (fallback && !hasMonthNames(locale)) {
    return createFallbackFormatter(fallback, options);
  }
  const format = new Intl.DateTimeFormat(locale, {
    calendar: 'gregory',
    numberingSystem: NUMBERING_SYSTEM,
    ...options,
  });
  return (date) => format.format(date);
}
