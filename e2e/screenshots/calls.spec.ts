import { buyPlus, enterCall } from '../support/calls';
import { expect, test } from '../support/fixtures';
import { createRoom, joinRoom, openRoom, sendUtterance } from '../support/rooms';
import { captureScene } from '../support/scenes';

test('call', async ({ createPerson }) => {
  const host = await createPerson({ path: null });
  const { page, t } = host;
  await buyPlus(host);
  const room = await createRoom(host, { language: 'en', displayName: 'Host' });
  await openRoom(host, room);
  const members = [];
  for (const [name, language] of [
    ['민수', 'ko'],
    ['Bikash', 'ne'],
    ['Nok', 'th'],
  ] as const) {
    const member = await createPerson({ path: null, language: 'en' });
    await joinRoom(member, room, name, language);
    await openRoom(member, room);
    await enterCall(member, 'voiceCall');
    members.push(member);
  }
  await members[2].page.getByRole('button', { name: members[2].t('calls.mute'), exact: true }).click();
  await captureScene(page, 'room-call-in-progress');

  await enterCall(host, 'voiceCall');
  await captureScene(page, 'call-voice');

  await page.getByRole('button', { name: t('calls.camera'), exact: true }).click();
  await sendUtterance(members[0], room, 'ko', '크레인은 10시에 움직입니다.', {
    en: 'The crane starts moving at ten.',
  });
  await expect(page.getByText(t('calls.videoMeeting'))).toBeVisible();
  await captureScene(page, 'call-video');
});

test('call connecting and failed', async ({ createPerson }) => {
  const host = await createPerson({ path: null });
  const { page, t } = host;
  await host.setFake('call_media', { outcome: 'timeout', delayMs: 8_000 });
  await openRoom(host, await createRoom(host));
  await page.getByRole('button', { name: t('calls.voiceCall') }).click();
  await expect(page.getByText(t('calls.status.connecting'))).toBeVisible();
  await captureScene(page, 'call-connecting');

  await expect(page.getByRole('button', { name: t('common.retry') })).toBeVisible();
  await captureScene(page, 'call-failed');
});

test('plus', async ({ createPerson }) => {
  const { page, t } = await createPerson({ path: '/plus' });
  await expect(page.getByText(t('plus.perMonth'))).toBeVisible();
  await captureScene(page, 'plus-offer');

  await page.getByRole('button', { name: t('plus.restore') }).click();
  await expect(page.getByText(t('plus.nothingToRestore'))).toBeVisible();
  await captureScene(page, 'plus-nothing-to-restore');

  await page.getByRole('button', { name: t('plus.subscribe') }).click();
  await expect(page.getByRole('button', { name: t('plus.subscribe') })).toBeHidden();
  await page.goto('/plus');
  await expect(page.getByRole('button', { name: t('plus.manage') })).toBeVisible();
  await captureScene(page, 'plus-active');
});
