import { type Device, expect } from './fixtures';

const ATTEMPT_DURATION_MS = 2_500;

export async function openGyeongsang({ page, t }: Device): Promise<void> {
  await page.getByRole('button', { name: t('dialects.title') }).click();
  await page.getByRole('button', { name: t('dialects.names.gyeongsang') }).click();
}

export async function recordAttempt({ page, t }: Device): Promise<void> {
  await page.getByRole('button', { name: t('dialects.record') }).dispatchEvent('click');
  const stopButton = page.getByRole('button', { name: t('common.stop'), exact: true });
  await expect(stopButton).toBeVisible();
  // The microphone clip plays in real time, so this is the length of the recording.
  await page.waitForTimeout(ATTEMPT_DURATION_MS);
  await stopButton.click();
}
