import { getButton } from '../support/companion';
import { expect, test } from '../support/fixtures';
import { captureScene } from '../support/scenes';

const LYRICS =
  'Happy birthday, Mina\nFrom far across the sea\nI’m counting down the days\nTill you’re here with me';

test('songs', async ({ createPerson }) => {
  const { page, t, setFake } = await createPerson({ path: '/songs' });
  await getButton(page, t('songs.create')).click();
  await captureScene(page, 'songs-empty');

  await setFake('song_maker', { outcome: 'refuse', delayMs: 6_000 });
  await page.getByRole('textbox', { name: t('songs.lyrics') }).fill(LYRICS);
  await getButton(page, t('songs.styles.ballad')).click();
  await getButton(page, t('songs.create')).click();
  await expect(page.getByText(t('songs.pendingMessage'))).toBeVisible();
  await captureScene(page, 'song-pending');

  await expect(getButton(page, t('common.retry'))).toBeVisible();
  await captureScene(page, 'song-failed');

  await setFake('song_maker', { outcome: 'succeed' });
  await getButton(page, t('common.retry')).click();
  await expect(page.getByRole('slider')).toHaveAttribute('aria-valuemax', '32');
  await getButton(page, t('songs.seekForward')).click();
  await captureScene(page, 'song-ready');

  await page.goto('/songs');
  await expect(page.getByText(t('songs.yourSongs'))).toBeVisible();
  await captureScene(page, 'songs-list');

  await page.goto('/companion');
  await expect(page.getByText(t('songs.ready'))).toBeVisible();
  await captureScene(page, 'song-in-chat');
});
