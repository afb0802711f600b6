import { buyPlus, countDecodedFrames, enterCall } from './support/calls';
import { expect, test } from './support/fixtures';
import { createRoom, joinRoom, openRoom, sendUtterance } from './support/rooms';

test(
  'a free host taps video, buys Plus, and video starts',
  { tag: '@acceptance-08' },
  async ({ createPerson }) => {
    const host = await createPerson({ path: null });
    const { page, t } = host;
    await openRoom(host, await createRoom(host));

    await page.getByRole('button', { name: t('calls.videoMeeting') }).click();
    await page.getByRole('button', { name: t('rooms.upgrade.action') }).click();
    await page.getByRole('button', { name: t('plus.subscribe') }).click();

    await expect(page.getByText(t('calls.videoMeeting'))).toBeVisible();
    await expect.poll(async () => (await countDecodedFrames(host))[0]).toBeGreaterThan(0);
  },
);

test('a refused receipt leaves the plan free', async ({ createPerson }) => {
  const { page, t, api, setFake } = await createPerson({ path: '/plus' });
  await setFake('receipt_verifier', { outcome: 'refuse' });
  await page.getByRole('button', { name: t('plus.subscribe') }).click();
  await expect(page.getByText(t('errors.unknown'))).toBeVisible();
  expect((await (await api.get('/me')).json()).plan).toBe('free');
});

test('a member joins a call late and the host sees them mute', async ({ createPerson }) => {
  const [host, member] = [await createPerson({ path: null }), await createPerson({ path: null })];
  const room = await createRoom(host);
  await joinRoom(member, room, 'Nok', 'th');
  await openRoom(host, room);
  await enterCall(host, 'voiceCall');

  await openRoom(member, room);
  await member.page.getByRole('button', { name: member.t('rooms.join.confirm'), exact: true }).click();
  await member.page.getByRole('button', { name: member.t('calls.mute'), exact: true }).click();

  await expect(
    host.page.getByRole('group', { name: host.t('calls.memberMuted', { name: 'Nok' }) }),
  ).toBeVisible();
});

test('a line spoken during a call shows as a translated caption', async ({ createPerson, createAccount }) => {
  const [host, member] = [await createPerson({ path: null }), await createAccount()];
  const room = await createRoom(host, { language: 'en' });
  await joinRoom(member, room, '민수', 'ko');
  await openRoom(host, room);
  await enterCall(host, 'voiceCall');

  await sendUtterance(member, room, 'ko', '동쪽 문으로 오세요.', { en: 'Come to the east gate.' });

  await expect(host.page.getByRole('log', { name: host.t('calls.captions') })).toContainText(
    'Come to the east gate.',
  );
});

test('push to talk works during a call', async ({ createPerson }) => {
  const host = await createPerson({ path: null, microphone: 'ko', isMicrophoneLooped: true });
  const { page, t, api } = host;
  await api.put('/dev/transcripts', { data: { transcripts: [{ language: 'ko', text: '잘 들립니다.' }] } });
  await openRoom(host, await createRoom(host));
  await enterCall(host, 'voiceCall');

  await page.getByRole('button', { name: t('rooms.talk.hold') }).click({ delay: 3_000 });

  await expect(page.getByRole('log', { name: t('calls.captions') })).toContainText('잘 들립니다.');
});

test('a denied camera is explained, and the call goes on without video', async ({ createPerson }) => {
  const host = await createPerson({ path: null });
  const { page, t } = host;
  await page.context().clearPermissions();
  await page.context().grantPermissions(['microphone']);
  await buyPlus(host);
  await openRoom(host, await createRoom(host));

  await page.getByRole('button', { name: t('calls.videoMeeting') }).click();

  await expect(page.getByRole('dialog', { name: t('calls.camera') })).toBeVisible();
  await expect(page.locator('video')).toHaveCount(0);
});

test('ending the room ends the call', async ({ createPerson }) => {
  const host = await createPerson({ path: null });
  const room = await createRoom(host);
  await openRoom(host, room);
  await enterCall(host, 'voiceCall');
  await host.api.post(`/rooms/${room.id}/end`);
  await expect(host.page.getByText(host.t('rooms.status.ended'), { exact: true })).toBeVisible();
});
