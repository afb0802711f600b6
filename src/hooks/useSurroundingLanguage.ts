import { useCallback, useContext, useSyncExternalStore } from 'react';
import { I18nContext } from 'react-i18next';

import type { LanguageCode } from '../constants/languages';
import { getLanguage, i18n as interfaceI18n } from '../i18n/i18n';

/**
 * Returns the language of the nearest I18nextProvider, or else of the interface. Every text and icon
 * calls this, and `useTranslation` would copy the i18next instance and build a `t` function for each.
 */
export function useSurroundingLanguage(): LanguageCode {
  const i18n = useContext(I18nContext)?.i18n ?? interfaceI18n;
  const subscribe = useCallback(
    (listener: () => void) => {
      i18n.on('languageChanged', listener);
      return () => i18n.off('languageChanged', listener);
    },
    [i18n],
  );
  return useSyncExternalStore(subscribe, () => getLanguage(i18n));
}
