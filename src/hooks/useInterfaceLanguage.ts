import type { LanguageCode } from '../constants/languages';
import { getErrorCodeMessage } from '../i18n/errorMessages';
import { showToast } from '../services/feedback/toasts';
import { setInterfaceLanguage, usePreferencesStore } from '../stores/preferencesStore';

function selectLanguage(language: LanguageCode): void {
  setInterfaceLanguage(language).catch(() =>
    showToast({ message: getErrorCodeMessage('network'), tone: 'error' }),
  );
}

/** Returns the interface language, and a setter that says so when the locale cannot be downloaded. */
export function useInterfaceLanguage() {
  const language = usePreferencesStore((state) => state.interfaceLanguage);
  return { language, selectLanguage };
}
