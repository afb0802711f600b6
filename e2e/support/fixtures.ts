import {
  test as base,
  expect,
  request,
  type APIRequestContext,
  type Browser,
  type Page,
} from '@playwright/test';
import type { TFunction } from 'i18next';

import { NOTICE_DISMISSED_KEY } from '../../dev/noticeStorageKey';
import type { Credentials } from '../../src/api/generated';
import { LANGUAGES, type LanguageCode } from '../../src/constants/languages';
import { API_URL, WEB_URL } from './addresses';
import { getLaunchOptions } from './browser';
import { DEFAULT_LANGUAGE, getTranslator } from './translations';

export { expect };

export interface DeviceOptions {
  /** The device's language, which becomes the interface language. */
  language?: LanguageCode;
  /** The path to open. With null the page stays blank until the test calls `page.goto`. */
  path?: string | null;
  /** The name of a clip in e2e/audio, the path of a WAV file, or "denied". */
  microphone?: string;
  isMicrophoneLooped?: boolean;
  timezoneId?: string;
}

export interface PersonOptions extends DeviceOptions {
  /** Opens an existing account, as on a second device. */
  credentials?: Credentials;
}

export interface Device {
  page: Page;
  t: TFunction;
}

export interface FakeBehavior {
  outcome?: 'succeed' | 'timeout' | 'refuse';
  delayMs?: number;
}

export interface Account {
  credentials: Credentials;
  /** Calls the API as this user. */
  api: APIRequestContext;
  /** Applies to this user only. `engineName` is a field of the server's Engines, such as "translator". */
  setFake(engineName: string, behavior: FakeBehavior): Promise<void>;
}

export type Person = Device & Account;

interface Fixtures {
  /** Opens the app in its own browser context: a fresh install, unless `credentials` are given. */
  createDevice(options?: PersonOptions): Promise<Device>;
  /** Creates a guest that has no page. */
  createAccount(options?: Pick<PersonOptions, 'language' | 'credentials'>): Promise<Account>;
  /** Creates a guest and opens the app past onboarding. */
  createPerson(options?: PersonOptions): Promise<Person>;
}

async function createGuest(uiLanguage: LanguageCode): Promise<Credentials> {
  const response = await fetch(`${API_URL}/auth/guest`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ uiLanguage }),
  });
  expect(response.status).toBe(200);
  return response.json();
}

async function openPage(browser: Browser, language: LanguageCode, options: PersonOptions): Promise<Page> {
  const localStorage = [{ name: NOTICE_DISMISSED_KEY, value: 'true' }];
  if (options.credentials) {
    localStorage.push({ name: 'credentials', value: JSON.stringify(options.credentials) });
  }
  // Chromium denies every permission that this list omits.
  const mediaPermissions = options.microphone === 'denied' ? [] : ['microphone', 'camera'];
  const context = await browser.newContext({
    locale: LANGUAGES[language].locale,
    timezoneId: options.timezoneId,
    permissions: ['clipboard-read', 'clipboard-write', ...mediaPermissions],
    storageState: { cookies: [], origins: [{ origin: WEB_URL, localStorage }] },
  });
  return context.newPage();
}

export const test = base.extend<Fixtures>({
  async createDevice({ browser, playwright }, use) {
    const pages: Page[] = [];
    const microphoneBrowsers: Browser[] = [];
    const pageErrors: Error[] = [];

    // The microphone's file is a command-line argument, so each clip needs a browser of its own.
    async function getBrowser({ microphone, isMicrophoneLooped = false }: DeviceOptions): Promise<Browser> {
      if (microphone === undefined || microphone === 'denied') {
        return browser;
      }
      const launchOptions = getLaunchOptions({ clip: microphone, isLooped: isMicrophoneLooped });
      const microphoneBrowser = await playwright.chromium.launch(launchOptions);
      microphoneBrowsers.push(microphoneBrowser);
      return microphoneBrowser;
    }

    await use(async (options = {}) => {
      const { language = DEFAULT_LANGUAGE, path = '/' } = options;
      const page = await openPage(await getBrowser(options), language, options);
      pages.push(page);
      page.on('pageerror', (error) => pageErrors.push(error));
      if (path !== null) {
        await page.goto(path);
      }
      return { page, t: getTranslator(language) };
    });

    await Promise.all(pages.map((page) => page.context().close()));
    await Promise.all(microphoneBrowsers.map((microphoneBrowser) => microphoneBrowser.close()));
    expect(pageErrors, 'uncaught errors in the page').toEqual([]);
  },

  async createAccount({}, use) {
    const apiContexts: APIRequestContext[] = [];

    await use(async ({ language = DEFAULT_LANGUAGE, credentials: existingCredentials } = {}) => {
      const credentials = existingCredentials ?? (await createGuest(language));
      const api = await request.newContext({
        baseURL: API_URL,
        extraHTTPHeaders: { Authorization: `Bearer ${credentials.token}` },
      });
      apiContexts.push(api);
      return {
        credentials,
        api,
        async setFake(engineName, behavior) {
          await expect(await api.put(`/dev/engines/${engineName}/behavior`, { data: behavior })).toBeOK();
        },
      };
    });

    await Promise.all(apiContexts.map((api) => api.dispose()));
  },

  async createPerson({ createAccount, createDevice }, use) {
    await use(async (options = {}) => {
      const account = await createAccount(options);
      return { ...account, ...(await createDevice({ ...options, credentials: account.credentials })) };
    });
  },
});
