import { expect, type Account, type Person } from './fixtures';

export async function buyPlus({ api, credentials }: Account): Promise<void> {
  const data = { store: 'appStore', receipt: `fake-purchase:${credentials.userId}` };
  await expect(await api.post('/billing/receipts', { data })).toBeOK();
}

/** Starts or joins the open room's call, and waits until it is connected. */
export async function enterCall({ page, t }: Person, kind: 'voiceCall' | 'videoMeeting'): Promise<void> {
  await page.getByRole('button', { name: t(`calls.${kind}`) }).click();
  await expect(page.getByRole('button', { name: t('calls.leave') })).toBeVisible();
  await expect(page.getByText(t('calls.status.connecting'))).toBeHidden();
}

export function countDecodedFrames({ page }: Person): Promise<number[]> {
  return page
    .locator('video')
    .evaluateAll((videos: HTMLVideoElement[]) =>
      videos.map((video) => video.getVideoPlaybackQuality().totalVideoFrames),
    );
}
