import { buyPlus } from '../support/calls';
import { expect, test } from '../support/fixtures';
import { createRoom, openRoom, shareFile } from '../support/rooms';
import { captureScene } from '../support/scenes';

test('room files', async ({ createPerson }) => {
  const host = await createPerson({ path: null });
  const { page, t } = host;
  await buyPlus(host);
  await openRoom(host, await createRoom(host, { displayName: 'Sam', language: 'en' }));
  await page.getByRole('button', { name: t('rooms.files.title') }).click();
  await expect(page.getByText(t('rooms.files.emptyTitle'))).toBeInViewport();
  await captureScene(page, 'room-files-empty');

  for (const name of [
    '3번 블록 도면.pdf',
    'Crane schedule for the east gate, January to March, revised.xlsx',
  ]) {
    await shareFile(host, name, Buffer.alloc(340_000));
    await expect(page.getByRole('button', { name: t('rooms.files.download', { name }) })).toBeVisible();
  }
  await page.route('**/files?name=*', (route) => route.abort());
  await shareFile(host, 'Weld photos.zip', Buffer.alloc(1_000));
  await expect(page.getByRole('button', { name: t('common.retry') })).toBeVisible();

  // A request that is never answered keeps the upload in progress.
  await page.route('**/files?name=*', () => undefined);
  await shareFile(host, 'แผนงาน.pdf', Buffer.alloc(2_500_000));
  await expect(page.getByRole('progressbar', { name: 'แผนงาน.pdf' })).toBeVisible();
  await captureScene(page, 'room-files');
});
