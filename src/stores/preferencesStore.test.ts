import { getLocales, type Locale } from 'expo-localization';

import { i18n } from '../i18n/i18n';
import { loadPreferences, setInterfaceLanguage, usePreferencesStore } from './preferencesStore';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

function setDeviceLanguages(codes: string[]): void {
  const locales = codes.map((languageCode) => ({ languageCode }) as Locale);
  jest.mocked(getLocales).mockReturnValue([locales[0], ...locales.slice(1)]);
}

test.each([
  [['ko', 'en'], 'ko'],
  [['pt', 'vi'], 'vi'],
  [['tl'], 'fil'],
  [['pt'], 'en'],
])('the device languages %j give %s', async (deviceLanguages, expectedLanguage) => {
  setDeviceLanguages(deviceLanguages);

  await loadPreferences();

  expect(usePreferencesStore.getState().interfaceLanguage).toBe(expectedLanguage);
});

test("a saved choice overrides the device's language", async () => {
  setDeviceLanguages(['ko']);
  await setInterfaceLanguage('vi');

  await loadPreferences();

  expect(i18n.t('common.save')).toBe('Lưu');
});

test('the last choice wins when an earlier locale loads later', async () => {
  await Promise.all([setInterfaceLanguage('ar'), setInterfaceLanguage('en')]);

  expect(i18n.language).toBe('en');
});
