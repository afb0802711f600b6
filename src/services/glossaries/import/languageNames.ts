import { LANGUAGE_CODES, LANGUAGES, type LanguageCode } from '../../../constants/languages';
import { getLanguage, i18n, loadLocale } from '../../../i18n/i18n';
import { normalizeSearchText } from '../../../utils/searchText';

export type LanguageNames = ReadonlyMap<string, LanguageCode>;

const QUALIFIER = /\(.*\)/;
const SEPARATORS = /[\s_.:-]/g;
const KOREAN_ALIASES: Partial<Record<LanguageCode, string[]>> = { ko: ['국문', '한글'], en: ['영문'] };

/** Reduces "Source_Term", "source term" and "Source term (required)" to one key. */
export function normalizeLabel(label: string): string {
  return normalizeSearchText(label).replace(QUALIFIER, '').replace(SEPARATORS, '');
}

/** Maps each language's codes and its native, English, Korean and interface names to its code. */
export async function loadLanguageNames(): Promise<LanguageNames> {
  // Offline, a browser cannot fetch the Korean names; the others still apply.
  await loadLocale('ko').catch(() => undefined);
  return new Map(
    LANGUAGE_CODES.flatMap((code) => {
      const { locale, nativeName } = LANGUAGES[code];
      const translatedNames = ['en', 'ko', getLanguage()].map((lng) => i18n.t(`languages.${code}`, { lng }));
      const names = [code, locale, nativeName, ...translatedNames, ...(KOREAN_ALIASES[code] ?? [])];
      return names.map((name) => [normalizeLabel(name), code] as const);
    }),
  );
}
