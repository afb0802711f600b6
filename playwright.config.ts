import { defineConfig } from '@playwright/test';

import { WEB_URL } from './e2e/support/addresses';
import { getLaunchOptions } from './e2e/support/browser';

/** These need a Janus server, which `npm run test:calls` starts. */
const JANUS_TESTS = 'e2e/calls/*.spec.ts';

const [width, height] = (process.env.SCREENSHOT_VIEWPORT ?? '390x844').split('x').map(Number);

export default defineConfig({
  testDir: process.env.SAVE_SCREENSHOTS ? 'e2e/screenshots' : 'e2e',
  ...(process.env.E2E_JANUS_URL ? { testMatch: JANUS_TESTS } : { testIgnore: JANUS_TESTS }),
  forbidOnly: Boolean(process.env.CI),
  workers: Number(process.env.E2E_WORKERS) || '50%',
  // Playwright reports a test that passes on its retry as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: WEB_URL,
    viewport: { width, height },
    deviceScaleFactor: process.env.SAVE_SCREENSHOTS ? 2 : 1,
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: getLaunchOptions(),
  },
  webServer: [
    {
      command: 'node --import tsx e2e/support/startServers.ts',
      url: WEB_URL,
      timeout: 15 * 60_000,
      gracefulShutdown: { signal: 'SIGTERM', timeout: 30_000 },
    },
  ],
  globalSetup: './e2e/support/waitForApi.ts',
});
