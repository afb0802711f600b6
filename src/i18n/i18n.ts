import './pluralRules';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { isLanguageCode, type LanguageCode } from '../constants/languages';
import english from '../locales/en.json';
import { setDocumentLanguage } from './documentLanguage';
import { localeLoaders } from './localeLoaders';

const NAMESPACE = 'translation';

/** The i18next instance of the interface language. */
export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  resources: { en: { [NAMESPACE]: english } },
  initAsync: false,
  interpolation: { escapeValue: false },
  // Components render again when a locale finishes loading.
  react: { bindI18nStore: 'added', useSuspense: false },
});

i18n.on('languageChanged', setDocumentLanguage);

/** Loads the strings of `language` once. Rejects when the web build cannot fetch them. */
export async function loadLocale(language: LanguageCode): Promise<void> {
  if (language === 'en' || i18n.hasResourceBundle(language, NAMESPACE)) {
    return;
  }
  const locale = await localeLoaders[language]();
  i18n.addResourceBundle(language, NAMESPACE, locale.default);
}

/** Returns the language of an i18next instance, by default the interface language. */
export function getLanguage(instance: { language: string } = i18n): LanguageCode {
  return isLanguageCode(instance.language) ? instance.language : 'en';
}
