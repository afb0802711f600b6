import { expect, test, type Account, type Person, type PersonOptions } from './support/fixtures';
import {
  chooseMenuAction,
  createRoom,
  getFeed,
  joinRoom,
  openRoom,
  recordSpeechRequests,
  sendUtterance,
  typeMessage,
} from './support/rooms';

const KOREAN_TEXT = '크레인은 열 시에 움직입니다.';

type CreatePerson = (options?: PersonOptions) => Promise<Person>;

/** Opens a room with a Korean host and a Thai member, each in a browser context of their own. */
async function openRoomForTwo(createPerson: CreatePerson, type: 'group' | 'lecture', microphone?: string) {
  const host = await createPerson({ language: 'ko', path: null, microphone });
  const member = await createPerson({ language: 'th', path: null });
  const room = await createRoom(host, { type });
  await joinRoom(member, room, 'Nok', 'th');
  await openRoom(host, room);
  await openRoom(member, room);
  return { host, member, room };
}

async function scriptTranscripts({ api }: Account, ...texts: string[]): Promise<void> {
  const transcripts = texts.map((text) => ({ text, language: 'ko' }));
  await expect(await api.put('/dev/transcripts', { data: { transcripts } })).toBeOK();
}

test('Korean speech is shown and spoken in Thai', { tag: '@acceptance-05' }, async ({ createPerson }) => {
  const { host, member } = await openRoomForTwo(createPerson, 'group', 'ko');
  await scriptTranscripts(host, KOREAN_TEXT);
  const spokenTexts = recordSpeechRequests(member.page);
  // A browser plays sound only after a gesture, which joining by hand would have been.
  await member.page.getByRole('heading', { level: 1 }).first().click();
  await member.page.evaluate(() => {
    const play = HTMLMediaElement.prototype.play;
    HTMLMediaElement.prototype.play = function () {
      this.addEventListener('playing', () => (document.body.dataset.hasPlayed = 'true'));
      return play.call(this);
    };
  });

  await host.page.getByRole('button', { name: host.t('rooms.talk.hold') }).hover();
  await host.page.mouse.down();
  await expect(member.page.getByText(member.t('rooms.feed.speaking', { name: '민수' }))).toBeVisible();
  // The clip plays in real time.
  await host.page.waitForTimeout(3_000);
  await host.page.mouse.up();

  await expect(getFeed(member).getByText(`[th] ${KOREAN_TEXT}`)).toBeVisible();
  await expect(member.page.locator('body')).toHaveAttribute('data-has-played', 'true');
  expect(spokenTexts).toEqual([`[th] ${KOREAN_TEXT}`]);
});

test('open mic sends a turn without a press', async ({ createPerson }) => {
  const { host, member } = await openRoomForTwo(createPerson, 'group', 'ko');
  await scriptTranscripts(host, KOREAN_TEXT);
  await host.page.getByRole('button', { name: host.t('rooms.talk.openMic'), exact: true }).click();
  await expect(getFeed(member).getByText(`[th] ${KOREAN_TEXT}`)).toBeVisible({ timeout: 60_000 });
});

test('a lecture reaches listeners, who type questions', async ({ createPerson }) => {
  const { host, member } = await openRoomForTwo(createPerson, 'lecture', 'ko');
  await scriptTranscripts(host, KOREAN_TEXT);
  await host.page.getByRole('button', { name: host.t('rooms.lecture.start') }).click();
  await expect(getFeed(member).getByText(`[th] ${KOREAN_TEXT}`)).toBeVisible({ timeout: 60_000 });

  await member.page.getByRole('textbox', { name: member.t('rooms.lecture.question') }).fill('กี่โมง');
  await member.page.getByRole('button', { name: member.t('common.send') }).click();
  await expect(getFeed(host).getByText('[ko] กี่โมง')).toBeVisible();
});

test('a language change applies to the next line', async ({ createPerson }) => {
  const { host, member } = await openRoomForTwo(createPerson, 'group');
  await chooseMenuAction(member, member.t('rooms.form.language'));
  await member.page.getByRole('radio', { name: /Tiếng Việt/ }).click();
  await expect(host.page.getByRole('button', { name: `Nok, ${host.t('languages.vi')}` })).toBeVisible();
  await typeMessage(host, '안녕하세요');
  await expect(getFeed(member).getByText('[vi] 안녕하세요')).toBeVisible();
});

test('after going offline, unsent and missed lines arrive once', async ({ createPerson }) => {
  const { host, member } = await openRoomForTwo(createPerson, 'group');
  const spokenTexts = recordSpeechRequests(member.page);
  await member.page.context().setOffline(true);
  await expect(member.page.getByText(member.t('common.noConnection')).last()).toBeVisible();
  await typeMessage(member, 'ได้ยินไหม');
  await typeMessage(host, '놓친 말');
  await expect(getFeed(host)).toContainText(host.t('rooms.feed.sentInLanguages', { count: 1 }));

  await member.page.context().setOffline(false);
  await expect(getFeed(host).getByText('[ko] ได้ยินไหม')).toHaveCount(1);
  await typeMessage(host, '새 말');
  await expect(getFeed(member).getByText('[th] 새 말')).toBeVisible();
  await expect(getFeed(member).getByText('[th] 놓친 말')).toHaveCount(1);
  await expect.poll(() => spokenTexts).toEqual(['[th] 새 말']);
});

test('an unsent line survives a reload', async ({ createPerson }) => {
  const { host, member } = await openRoomForTwo(createPerson, 'group');
  await host.setFake('translator', { outcome: 'refuse' });
  await typeMessage(host, '안녕하세요');
  const retryButton = host.page.getByRole('button', { name: host.t('common.translationFailed') });
  await expect(retryButton).toBeVisible();

  await host.setFake('translator', { outcome: 'succeed' });
  await host.page.reload();
  await retryButton.click();
  await expect(getFeed(member).getByText('[th] 안녕하세요')).toHaveCount(1);
});

test('the feed follows new lines', async ({ createAccount, createPerson }) => {
  const host = await createAccount();
  const member = await createPerson({ path: null });
  const room = await createRoom(host);
  await joinRoom(member, room, 'Nok', 'en');
  for (let index = 0; index < 15; index += 1) {
    await sendUtterance(host, room, 'ko', '이전', { en: `Earlier line ${index}` });
  }
  await openRoom(member, room);
  await expect(getFeed(member).getByText('Earlier line 14')).toBeInViewport();
  for (let index = 0; index < 5; index += 1) {
    await sendUtterance(host, room, 'ko', '새 말', { en: `New line ${index}. ${'Long text. '.repeat(25)}` });
  }
  await expect(getFeed(member).getByText('New line 4')).toBeInViewport({ ratio: 1 });
});
