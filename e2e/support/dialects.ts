import type { Page } from '@playwright/test';

import { type Device, expect } from './fixtures';

const MIN_LOUD_BAR_HEIGHT = 14;
const LOUD_READING_COUNT = 8;

/** Waits until the level meter has shown enough speech for a transcript. */
async function waitForSpeech(page: Page): Promise<void> {
  const centerBar = page.getByTestId('level-meter').locator('div').nth(4);
  let loudReadingCount = 0;
  async function countLoudReadings(): Promise<number> {
    const box = await centerBar.boundingBox();
    if (box && box.height >= MIN_LOUD_BAR_HEIGHT) loudReadingCount += 1;
    return loudReadingCount;
  }
  await expect.poll(countLoudReadings, { intervals: [100] }).toBe(LOUD_READING_COUNT);
}

export async function openGyeongsang({ page, t }: Device): Promise<void> {
  await page.getByRole('button', { name: t('dialects.title') }).click();
  await page.getByRole('button', { name: t('dialects.names.gyeongsang') }).click();
}

export async function recordAttempt({ page, t }: Device): Promise<void> {
  await page.getByRole('button', { name: t('dialects.record') }).dispatchEvent('click');
  const stopButton = page.getByRole('button', { name: t('common.stop'), exact: true });
  await expect(stopButton).toBeVisible();
  await waitForSpeech(page);
  await stopButton.click();
}
