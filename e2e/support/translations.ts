import { readFileSync } from 'node:fs';
import path from 'node:path';

import { createInstance, type TFunction } from 'i18next';

import { isLanguageCode, type LanguageCode } from '../../src/constants/languages';

const screenshotLanguage = process.env.SCREENSHOT_LANGUAGE;

/** The interface language of a person for whom the test names none. */
export const DEFAULT_LANGUAGE = isLanguageCode(screenshotLanguage) ? screenshotLanguage : 'en';

function readLocale(language: LanguageCode) {
  const localePath = path.join(__dirname, `../../src/locales/${language}.json`);
  return { translation: JSON.parse(readFileSync(localePath, 'utf8')) };
}

/** Returns the app's own `t` for `language`, so that one test can find controls in any language. */
export function getTranslator(language: LanguageCode): TFunction {
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    fallbackLng: 'en',
    resources: { en: readLocale('en'), [language]: readLocale(language) },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return i18n.t;
}
