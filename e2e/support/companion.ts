import type { Locator, Page } from '@playwright/test';

import { expect, type Device } from './fixtures';

export function getButton(scope: Page | Locator, name: string): Locator {
  return scope.getByRole('button', { name, exact: true });
}

/** Types `text` into the field named `fieldName` and presses Send. */
export async function submitText({ page, t }: Device, fieldName: string, text: string): Promise<void> {
  await page.getByRole('textbox', { name: fieldName, exact: true }).fill(text);
  await getButton(page, t('common.send')).click();
}

/** Sends `text` in the companion chat and waits for the complete reply. */
export async function sendChatMessage(device: Device, text: string): Promise<void> {
  const { page, t } = device;
  const response = page.waitForResponse(
    (candidate) => candidate.url().endsWith('/companion/messages') && candidate.request().method() === 'POST',
  );
  await submitText(device, t('companion.placeholder'), text);
  await response;
  await expect(page.getByTestId('streaming-reply')).toBeHidden();
}

/** Attaches a 2000 by 1500 drawing of a sunset through the gallery picker. */
export async function attachGalleryPhoto({ page, t }: Device): Promise<void> {
  const base64 = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 2000, height: 1500 });
    const context = canvas.getContext('2d')!;
    const sky = context.createLinearGradient(0, 0, 0, 1000);
    sky.addColorStop(0, 'slateblue');
    sky.addColorStop(1, 'coral');
    context.fillStyle = sky;
    context.fillRect(0, 0, 2000, 1000);
    context.fillStyle = 'moccasin';
    context.arc(1300, 940, 240, 0, 2 * Math.PI);
    context.fill();
    context.fillStyle = 'midnightblue';
    context.fillRect(0, 1000, 2000, 500);
    return canvas.toDataURL('image/png').split(',')[1];
  });
  await getButton(page, t('companion.photo.add')).click();
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, t('companion.photo.choose')).click();
  await (
    await fileChooser
  ).setFiles({ name: 'sunset.png', mimeType: 'image/png', buffer: Buffer.from(base64, 'base64') });
  await expect(getButton(page, t('common.remove'))).toBeVisible();
}
