import path from 'node:path';

import type { Page } from '@playwright/test';

import { expectAccessible } from './accessibility';

const OUTPUT_DIRECTORY = path.resolve(process.env.SCREENSHOT_DIRECTORY ?? 'screenshots');
const MAX_CAPTURE_COUNT = 8;

/** Captures until two pictures match. A looping animation never matches, so the count is limited. */
async function saveStableScreenshot(page: Page, outputPath: string): Promise<void> {
  await page.evaluate(() => document.fonts.ready);
  let previousPicture: Buffer | undefined;
  for (let captureCount = 0; captureCount < MAX_CAPTURE_COUNT; captureCount += 1) {
    const picture = await page.screenshot({ path: outputPath });
    if (previousPicture?.equals(picture)) {
      return;
    }
    previousPicture = picture;
  }
}

/** Saves `name`.png under `npm run screenshots`. In the browser tests it checks accessibility instead. */
export async function captureScene(page: Page, name: string): Promise<void> {
  if (process.env.SAVE_SCREENSHOTS) {
    await saveStableScreenshot(page, path.join(OUTPUT_DIRECTORY, `${name}.png`));
  } else {
    await expectAccessible(page);
  }
}
