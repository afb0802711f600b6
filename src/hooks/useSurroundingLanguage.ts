import { useTranslation } from 'react-i18next';

import { isLanguageCode, type LanguageCode } from '../constants/languages';

/** Returns the language of the nearest I18nextProvider, or else of the interface. */
export function useSurroundingLanguage(): LanguageCode {
  const { i18n } = useTranslation();
  return isLanguageCode(i18n.language) ? i18n.language : 'en';
}
