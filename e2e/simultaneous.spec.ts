import { expect, test } from './support/fixtures';
import { LISTEN_PATH, restoreDraft, scriptSegments, startListening } from './support/simultaneous';

const LECTURER = { language: 'en', microphone: 'ko', isMicrophoneLooped: true } as const;

test('a lecture is captioned, saved as a note and summarised', async ({ createPerson }) => {
  const person = await createPerson(LECTURER);
  const { page, t } = person;
  await scriptSegments(person, [
    '첫째 문장입니다.',
    '둘째입니다. 셋째',
    '넷째입니다. 다섯째',
    '여섯째입니다. 일곱째',
    '끝입니다.',
  ]);

  await page.getByRole('button', { name: t('simultaneous.title') }).click();
  await startListening(person);
  await expect(page.getByText('[en] 일곱째 끝입니다.')).toBeVisible({ timeout: 60_000 });
  await page.getByRole('button', { name: t('simultaneous.finish') }).click();
  await page.getByRole('button', { name: t('simultaneous.saveAsNote') }).click();

  await expect(page.getByText('Redo the two marked welds')).toBeVisible();
  await expect(page.getByText('[en] 첫째 문장입니다.').last()).toBeVisible();
});

test('captions survive a reload', async ({ createPerson }) => {
  const person = await createPerson({ language: 'en', microphone: 'ko', path: LISTEN_PATH });
  await scriptSegments(person, ['첫째 문장입니다.']);
  await startListening(person);
  await expect(person.page.getByText('[en] 첫째 문장입니다.')).toBeVisible();

  await person.page.reload();
  await expect(person.page.getByText('[en] 첫째 문장입니다.')).toBeVisible();
});

test('speech during a lost connection is captioned when it returns', async ({ createPerson }) => {
  const person = await createPerson({ ...LECTURER, path: LISTEN_PATH });
  const { page, t } = person;
  await startListening(person);
  await expect(page.getByTestId('caption').first()).toBeVisible();
  const retryButton = page.getByRole('button', { name: t('simultaneous.transcriptionFailed') });

  await page.context().setOffline(true);
  await expect(retryButton).toBeVisible();
  await page.context().setOffline(false);
  await expect(retryButton).toBeHidden();
  await expect(page.getByText(t('simultaneous.gap'))).toBeHidden();
});

test('scrolling back holds its position while captions arrive', async ({ createPerson }) => {
  const person = await createPerson({ ...LECTURER, path: LISTEN_PATH });
  const { page, t } = person;
  const draft = Array.from({ length: 40 }, (_, index) => ({
    text: '문장.',
    translations: { en: `Line ${index}.` },
  }));
  await restoreDraft(person, draft);
  await expect(page.getByText('Line 39.')).toBeInViewport();

  await page.getByTestId('caption-list').hover();
  await page.mouse.wheel(0, -600);
  const latestButton = page.getByRole('button', { name: t('simultaneous.latest') });
  await expect(latestButton).toBeVisible();
  const earlierLine = page.getByText('Line 28.');
  await expect(earlierLine).toBeInViewport();
  const expectedBox = await earlierLine.boundingBox();

  await scriptSegments(person, ['새 문장입니다.']);
  await page.getByRole('button', { name: t('common.resume') }).click();
  await page.waitForResponse('**/translate');
  await page.waitForResponse('**/translate');
  expect(await earlierLine.boundingBox()).toEqual(expectedBox);

  await latestButton.click();
  await expect(page.getByText('[en] 새 문장입니다.')).toBeInViewport();
});

test("a browser tab's audio is captioned", async ({ createPerson }) => {
  const person = await createPerson({ language: 'en', microphone: 'ko', path: LISTEN_PATH });
  const { page, t } = person;
  await scriptSegments(person, ['탭의 소리입니다.']);
  // A test cannot operate the browser's tab picker, so the fake microphone stands in for the tab.
  await page.evaluate(() => {
    const { mediaDevices } = navigator;
    const openMicrophone = mediaDevices.getUserMedia.bind(mediaDevices);
    mediaDevices.getDisplayMedia = () => openMicrophone({ audio: true });
    mediaDevices.getUserMedia = () => Promise.reject(new Error('The microphone must stay closed'));
  });

  await page.getByText(t('simultaneous.browserTab')).click();
  await startListening(person);
  await expect(page.getByText('[en] 탭의 소리입니다.')).toBeVisible();
});

test('a denied microphone is explained', async ({ createPerson }) => {
  const person = await createPerson({ microphone: 'denied', path: LISTEN_PATH });
  await startListening(person);
  await expect(person.page.getByText(person.t('components.permission.microphone.title'))).toBeVisible();
});
