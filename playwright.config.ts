import { defineConfig } from '@playwright/test';

import { WEB_URL } from './e2e/support/addresses';
import { getLaunchOptions } from './e2e/support/browser';

const [width, height] = (process.env.SCREENSHOT_VIEWPORT ?? '390x844').split('x').map(Number);

export default defineConfig({
  testDir: process.env.SAVE_SCREENSHOTS ? 'e2e/screenshots' : 'e2e',
  // e2e/calls needs a Janus server, which `npm run test:calls` starts.
  [process.env.E2E_JANUS_URL ? 'testMatch' : 'testIgnore']: 'e2e/calls/*.spec.ts',
  forbidOnly: Boolean(process.env.CI),
  workers: Number(process.env.E2E_WORKERS ?? 1),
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
