import type { Page } from '@playwright/test';

import { getButton } from './support/companion';
import { expect, test } from './support/fixtures';

const SONG_FORM = { language: 'en', path: '/songs' } as const;
const LYRICS = 'Happy birthday, Mina\nFrom across the sea';

async function submitSong(page: Page): Promise<void> {
  await page.getByRole('textbox', { name: 'Lyrics' }).fill(LYRICS);
  await getButton(page, 'Ballad').click();
  await getButton(page, 'Make my song').click();
  await expect(page.getByRole('heading', { name: 'Happy birthday, Mina' })).toBeVisible();
}

test('a pending song survives a reload and arrives in the chat', async ({ createPerson }) => {
  const { page, setFake } = await createPerson(SONG_FORM);
  await setFake('song_maker', { delayMs: 4_000 });
  await submitSong(page);

  await page.goto('/companion');
  await page.getByRole('button', { name: 'Your song is ready' }).click();

  await expect(getButton(page, 'Play')).toBeVisible();
  await expect(page.getByText('From across the sea')).toBeVisible();
});

test('a song plays and seeks', async ({ createPerson }) => {
  const { page } = await createPerson(SONG_FORM);
  await submitSong(page);
  const seekBar = page.getByRole('slider', { name: 'Position' });

  await getButton(page, 'Play').click();
  await expect(seekBar).not.toHaveAttribute('aria-valuenow', '0');
  await getButton(page, 'Pause').click();
  await seekBar.click();

  await expect(seekBar).toHaveAttribute('aria-valuenow', /^1[56]$/);
});

test('sharing a song saves its audio file', async ({ createPerson }) => {
  const { page } = await createPerson(SONG_FORM);
  await submitSong(page);
  const download = page.waitForEvent('download');

  await getButton(page, 'Share').click();

  expect((await download).suggestedFilename()).toBe('Happy birthday, Mina.wav');
});

test('a failed song can be retried', async ({ createPerson }) => {
  const { page, setFake } = await createPerson(SONG_FORM);
  await setFake('song_maker', { outcome: 'refuse' });
  await submitSong(page);
  await expect(getButton(page, 'Retry')).toBeVisible();
  await setFake('song_maker', { outcome: 'succeed' });

  await getButton(page, 'Retry').click();

  await expect(getButton(page, 'Play')).toBeVisible();
});

test('a deleted song leaves the list', async ({ createPerson }) => {
  const { page } = await createPerson(SONG_FORM);
  await submitSong(page);

  await getButton(page, 'Delete').click();
  await getButton(page.getByRole('dialog'), 'Delete').click();

  await expect(getButton(page, 'Make my song')).toBeVisible();
  await expect(page.getByText('Happy birthday, Mina')).toHaveCount(0);
});

test('unsent lyrics are kept after leaving the screen', async ({ createPerson }) => {
  const { page } = await createPerson({ language: 'en', path: '/companion' });
  await getButton(page, 'Make a song').click();
  await page.getByRole('textbox', { name: 'Lyrics' }).fill(LYRICS);

  await getButton(page, 'Back').click();
  await getButton(page, 'Make a song').click();

  await expect(page.getByRole('textbox', { name: 'Lyrics' })).toHaveValue(LYRICS);
});
