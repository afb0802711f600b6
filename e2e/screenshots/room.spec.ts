import { expect, test, type Account, type Device } from '../support/fixtures';
import {
  chooseMenuAction,
  createRoom,
  getFeed,
  joinRoom,
  openRoom,
  sendRoomMessage,
  sendUtterance,
  typeMessage,
} from '../support/rooms';
import { captureScene } from '../support/scenes';

async function createMeeting(host: Account, createAccount: () => Promise<Account>) {
  const room = await createRoom(host, { displayName: 'Sam', language: 'en' });
  const [minsu, bikash, nok] = [await createAccount(), await createAccount(), await createAccount()];
  await joinRoom(minsu, room, '민수', 'ko');
  await joinRoom(bikash, room, 'Bikash', 'ne');
  await joinRoom(nok, room, 'Nok', 'th');
  await sendUtterance(minsu, room, 'ko', '크레인은 10시에 움직입니다.', {
    en: 'The crane starts moving at ten.',
  });
  await sendUtterance(nok, room, 'th', 'เราควรใช้ประตูไหน', { en: 'Which gate should we use?' });
  await sendUtterance(host, room, 'en', 'Use the east gate.', {
    ko: '동문을 이용하세요.',
    ne: 'पूर्वी गेट प्रयोग गर्नुहोस्।',
    th: 'ใช้ประตูทิศตะวันออก',
  });
  return { room, minsu };
}

async function captureSheet({ page, t }: Device, title: string, sceneName: string): Promise<void> {
  const sheet = page.getByRole('dialog', { name: title });
  await expect(sheet.getByRole('heading', { name: title })).toBeInViewport();
  await captureScene(page, sceneName);
  await sheet.getByRole('button', { name: t('common.close') }).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

test('group room and its sheets', async ({ createPerson, createAccount }) => {
  test.slow();
  const host = await createPerson({ path: null });
  const { page, t } = host;
  const { room, minsu } = await createMeeting(host, createAccount);
  await openRoom(host, room);
  await sendRoomMessage(minsu, room, { type: 'speechStart' });
  await expect(page.getByText(t('rooms.feed.speaking', { name: '민수' }))).toBeVisible();
  await captureScene(page, 'room-group');
  await sendRoomMessage(minsu, room, { type: 'speechEnd' });

  await (
    await createAccount()
  ).api.post('/rooms/join', {
    data: { code: room.code, displayName: 'Aziz', language: 'uz' },
  });
  await expect(page.getByText(t('rooms.full.hostNotice'))).toBeVisible();
  await captureScene(page, 'room-full-host');
  await page.getByRole('button', { name: t('rooms.full.makeSpace') }).click();
  await captureSheet(host, t('rooms.upgrade.title'), 'room-upgrade-host');

  await page.getByRole('button', { name: t('common.more'), exact: true }).click();
  await captureSheet(host, room.title, 'room-menu');
  await page.getByRole('button', { name: room.code }).click();
  await captureSheet(host, t('rooms.invite.title'), 'room-invite');
  await chooseMenuAction(host, t('rooms.people.title'));
  await captureSheet(host, t('rooms.people.title'), 'room-people');

  await chooseMenuAction(host, t('rooms.end.action'));
  await expect(page.getByText(t('rooms.end.message'))).toBeVisible();
  await captureScene(page, 'room-end-confirmation');
  await page.getByRole('button', { name: t('rooms.end.confirm'), exact: true }).click();
  await expect(page.getByText(t('rooms.status.endedHost'))).toBeVisible();
  await captureScene(page, 'room-ended');
});

test('room failures', async ({ createPerson, createAccount }) => {
  const host = await createPerson({ path: null, microphone: 'denied' });
  const { page, t } = host;
  const { room, minsu } = await createMeeting(host, createAccount);
  await sendUtterance(minsu, room, 'ko', '알겠습니다.');
  await openRoom(host, room);
  await page.getByRole('button', { name: t('rooms.talk.hold') }).click();
  await expect(page.getByText(t('components.permission.microphone.title'))).toBeVisible();
  await captureScene(page, 'room-microphone-denied');

  await host.setFake('translator', { outcome: 'refuse' });
  await typeMessage(host, 'Bring the spare cable.');
  await expect(page.getByRole('button', { name: t('common.translationFailed') })).toBeInViewport();
  await captureScene(page, 'room-translation-failed');

  await page.context().setOffline(true);
  await typeMessage(host, 'Can you hear me?');
  await expect(getFeed(host).getByText('Can you hear me?')).toBeInViewport();
  await captureScene(page, 'room-offline');
});

test('loading room', async ({ createPerson }) => {
  const host = await createPerson({ path: null });
  const { page, t } = host;
  const room = await createRoom(host);
  // A socket that sends nothing keeps the room loading.
  await page.routeWebSocket(`**/rooms/${room.id}/socket`, () => undefined);
  await page.goto(`/rooms/${room.id}`);
  await expect(page.getByRole('button', { name: t('common.back') })).toBeVisible();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScene(page, 'room-loading');
});

test('empty room and open mic', async ({ createPerson }) => {
  const host = await createPerson({ path: null });
  const { page, t } = host;
  await openRoom(host, await createRoom(host, { language: 'en' }));
  await captureScene(page, 'room-empty');

  await page.getByRole('button', { name: t('rooms.talk.openMic'), exact: true }).click();
  await expect(page.getByText(t('rooms.talk.listening'))).toBeVisible({ timeout: 60_000 });
  await captureScene(page, 'room-open-mic');
});

test('member right to left, with long text', async ({ createPerson, createAccount }) => {
  const host = await createAccount();
  const member = await createPerson({ language: 'ar', path: null });
  const { page, t } = member;
  const room = await createRoom(host, {
    title: 'Weekly coordination meeting of the hull assembly and outfitting subcontractors',
    displayName: 'Alexandria Montgomery-Whitaker',
    language: 'en',
  });
  await joinRoom(member, room, 'أحمد', 'ar');
  await sendUtterance(
    host,
    room,
    'en',
    'The gap on block B-12 must stay under 3.5 mm along the whole seam.',
    {
      ar: 'يجب أن تبقى الفجوة في الكتلة B-12 أقل من 3.5 mm على طول خط اللحام.',
    },
  );
  await sendUtterance(member, room, 'ar', 'سأتحقق الآن.', { en: 'I will check now.' });
  await openRoom(member, room);
  await captureScene(page, 'room-arabic');

  await page.getByRole('button', { name: t('rooms.files.title') }).click();
  await captureSheet(member, t('rooms.upgrade.title'), 'room-upgrade-member');

  await host.api.delete(`/rooms/${room.id}/participants/${member.credentials.userId}`);
  await expect(page.getByText(t('errors.room_kicked'))).toBeVisible();
  await captureScene(page, 'room-kicked');
});

test('lecture room', async ({ createPerson }) => {
  const host = await createPerson({ path: null });
  const listener = await createPerson({ path: null });
  const room = await createRoom(host, { title: 'Economics 101', type: 'lecture', displayName: '김 교수' });
  await joinRoom(listener, room, 'Sam', 'en');
  await sendUtterance(host, room, 'ko', '오늘은 수요와 공급을 다룹니다.', {
    en: 'Today we cover supply and demand.',
  });
  await sendUtterance(host, room, 'ko', '가격이 오르면 수요량은 줄어듭니다.', {
    en: 'When the price rises, the quantity demanded falls.',
  });
  await sendUtterance(listener, room, 'en', 'Is that true for rice?', { ko: '쌀도 그런가요?' });
  await openRoom(host, room);
  await captureScene(host.page, 'room-lecture-host');
  await openRoom(listener, room);
  await sendRoomMessage(host, room, { type: 'speechStart' });
  await captureScene(listener.page, 'room-lecture-listener');
});

test('dialect room', async ({ createPerson, createAccount }) => {
  const host = await createPerson({ path: null });
  const { page, t } = host;
  const room = await createRoom(host, {
    title: 'Kansai practice',
    type: 'dialect',
    dialect: 'kansai',
    language: 'en',
  });
  const member = await createAccount();
  await joinRoom(member, room, 'ゆい', 'ja');
  await sendUtterance(member, room, 'ja', 'ほんまに上手やね', { en: 'You’re really good at this.' });
  await openRoom(host, room);
  await captureScene(page, 'room-dialect');
  await page.getByRole('radio', { name: t('dialects.phrases') }).click();
  await expect(page.getByText(t('dialects.notes.kansai'))).toBeVisible();
  await captureScene(page, 'room-dialect-phrases');
});
