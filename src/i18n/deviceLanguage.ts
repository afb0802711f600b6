import { getLocales } from 'expo-localization';

import { isLanguageCode, type LanguageCode } from '../constants/languages';

/** Codes that Android and browsers still report for Filipino and Indonesian. */
const LEGACY_CODES: Record<string, LanguageCode> = { tl: 'fil', in: 'id' };

/** Returns the first supported language among the device's preferred ones, or English. */
export function getDeviceLanguage(): LanguageCode {
  const codes = getLocales().map(({ languageCode }) => LEGACY_CODES[languageCode ?? ''] ?? languageCode);
  return codes.find(isLanguageCode) ?? 'en';
}
