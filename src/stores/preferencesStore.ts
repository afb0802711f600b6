import { z } from 'zod';
import { create } from 'zustand';

import { LANGUAGE_CODES, type LanguageCode } from '../constants/languages';
import { getDeviceLanguage } from '../i18n/deviceLanguage';
import { i18n, loadLocale } from '../i18n/i18n';
import { DEVICE_OWNER } from '../services/storage/deviceStorage';
import { createStoredValue } from '../services/storage/storedValue';

const preferencesSchema = z.object({ interfaceLanguage: z.enum(LANGUAGE_CODES) });

type Preferences = z.infer<typeof preferencesSchema>;

const storedPreferences = createStoredValue('preferences', { version: 1, schema: preferencesSchema });

/** Preferences of the device, which apply before an account exists. */
export const usePreferencesStore = create<Preferences>(() => ({ interfaceLanguage: 'en' }));

let requestedLanguage: LanguageCode = 'en';

/** Returns false when a later request replaced this one while its locale loaded. */
async function applyInterfaceLanguage(language: LanguageCode): Promise<boolean> {
  requestedLanguage = language;
  await loadLocale(language);
  if (language !== requestedLanguage) {
    return false;
  }
  await i18n.changeLanguage(language);
  usePreferencesStore.setState({ interfaceLanguage: language });
  return true;
}

/** Applies the saved interface language, else the device's. English remains if that cannot load. */
export async function loadPreferences(): Promise<void> {
  const preferences = await storedPreferences.read(DEVICE_OWNER);
  await applyInterfaceLanguage(preferences?.interfaceLanguage ?? getDeviceLanguage()).catch(() => undefined);
}

/** Rejects, and keeps the current language, when the web build cannot fetch the locale. */
export async function setInterfaceLanguage(language: LanguageCode): Promise<void> {
  if (await applyInterfaceLanguage(language)) {
    // The failure is shown through `writeFailures`.
    await storedPreferences.write(DEVICE_OWNER, { interfaceLanguage: language }).catch(() => undefined);
  }
}
