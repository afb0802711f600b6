import type { Page, WebSocketRoute } from '@playwright/test';

import { expect, type Person, test } from './support/fixtures';
import {
  chooseFacingLanguage,
  type Half,
  observePlayback,
  observeUpload,
  openConversation,
  scriptTranscripts,
} from './support/interpreter';

const KOREAN_TEXT = '3번 블록 용접부터 확인해 주세요.';
const ENGLISH_TEXT = 'Where should we start today?';
const ROTATED_TRANSFORM = 'matrix(-1, 0, 0, -1, 0, 0)';
const SPEECH_DURATION_MS = 1_000;

/** Loads the page of a Korean speaker, and opens a conversation with an English speaker. */
async function openKoreanConversation(person: Person) {
  const getClipCount = await observePlayback(person.page);
  const waitForUpload = observeUpload(person.page);
  await person.page.goto('/');
  async function speak(half: Half): Promise<void> {
    await half.startRecording();
    await waitForUpload(SPEECH_DURATION_MS);
    await half.finishRecording();
  }
  return { ...(await openConversation(person, 'ko', 'en')), getClipCount, speak };
}

function getToolbarButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

test(
  'Korean speech appears in English on the rotated half and is spoken',
  { tag: '@acceptance-02' },
  async ({ createPerson }) => {
    const person = await createPerson({ language: 'ko', path: null, microphone: 'ko' });
    await scriptTranscripts(person.api, [{ text: KOREAN_TEXT, language: 'ko' }]);
    const { own, facing, speak, getClipCount } = await openKoreanConversation(person);

    await speak(own);

    await expect(facing.getText(`[en] ${KOREAN_TEXT}`)).toBeVisible();
    await expect(facing.root).toHaveCSS('transform', ROTATED_TRANSFORM);
    await expect.poll(getClipCount).toBe(1);
  },
);

test(
  'a denied microphone is explained and records nothing',
  { tag: '@acceptance-03' },
  async ({ createPerson }) => {
    const person = await createPerson({ language: 'ko', path: null, microphone: 'denied' });
    const { own, facing } = await openKoreanConversation(person);

    await own.getButton(own.t('interpreter.controls.speak')).click();

    for (const half of [own, facing]) {
      await expect(half.getText(half.t('components.permission.microphone.title'))).toBeVisible();
      await expect(half.root.getByText(half.t('components.permission.browserSteps'))).toBeVisible();
    }
    await expect(own.getButton(own.t('interpreter.controls.finish'))).toHaveCount(0);
  },
);

test('recording works once the microphone is allowed, without a reload', async ({ createPerson }) => {
  const person = await createPerson({ language: 'ko', path: null, microphone: 'denied' });
  const { own } = await openKoreanConversation(person);
  await own.getButton(own.t('interpreter.controls.speak')).click();
  const explanation = own.getText(own.t('components.permission.microphone.title'));
  await expect(explanation).toBeVisible();

  await person.page.context().grantPermissions(['microphone']);
  await own.startRecording();

  await expect(explanation).toBeHidden();
});

test('holding the button records until it is released', async ({ createPerson }) => {
  const person = await createPerson({ language: 'ko', path: null, microphone: 'ko' });
  await scriptTranscripts(person.api, [{ text: KOREAN_TEXT, language: 'ko' }]);
  const waitForUpload = observeUpload(person.page);
  const { own, facing } = await openKoreanConversation(person);

  await own.getButton(own.t('interpreter.controls.speak')).hover();
  await person.page.mouse.down();
  await waitForUpload(SPEECH_DURATION_MS);
  await person.page.mouse.up();

  await expect(facing.getText(`[en] ${KOREAN_TEXT}`)).toBeVisible();
});

test('hands-free interprets several turns with no taps', async ({ createPerson }) => {
  const person = await createPerson({
    language: 'ko',
    path: null,
    microphone: 'ko',
    isMicrophoneLooped: true,
  });
  await scriptTranscripts(person.api, [
    { text: KOREAN_TEXT, language: 'ko' },
    { text: ENGLISH_TEXT, language: 'en' },
    { text: '네.', language: 'ko' },
  ]);
  const { own, facing, getClipCount } = await openKoreanConversation(person);

  await getToolbarButton(person.page, person.t('interpreter.controls.handsFree')).click();

  await expect(facing.getText(`[en] ${KOREAN_TEXT}`)).toBeAttached({ timeout: 60_000 });
  await expect(own.getText(`[ko] ${ENGLISH_TEXT}`)).toBeAttached();
  await expect(facing.getText('[en] 네.')).toBeAttached();
  await expect.poll(getClipCount).toBeGreaterThanOrEqual(3);
});

test('a failed translation shows the original and can be retried', async ({ createPerson }) => {
  const person = await createPerson({ language: 'ko', path: null, microphone: 'ko' });
  await scriptTranscripts(person.api, [{ text: KOREAN_TEXT, language: 'ko' }]);
  await person.setFake('translator', { outcome: 'refuse' });
  const { own, facing, speak } = await openKoreanConversation(person);
  await speak(own);
  await expect(own.getRetryButton()).toContainText(KOREAN_TEXT);

  await person.setFake('translator', { outcome: 'succeed' });
  await facing.getRetryButton().click();

  await expect(facing.getText(`[en] ${KOREAN_TEXT}`)).toBeVisible();
});

test('a turn survives a connection that drops while the person speaks', async ({ createPerson }) => {
  const person = await createPerson({ language: 'ko', path: null, microphone: 'ko' });
  let isReachable = true;
  let openSocket: WebSocketRoute | undefined;
  await person.page.routeWebSocket('**/interpreter', (socket) => {
    openSocket = socket;
    if (isReachable) socket.connectToServer();
    else void socket.close();
  });
  const waitForUpload = observeUpload(person.page);
  const { own, facing } = await openKoreanConversation(person);
  await own.startRecording();
  await waitForUpload(SPEECH_DURATION_MS);

  isReachable = false;
  await openSocket?.close();
  await own.finishRecording();
  await expect(own.getRetryButton()).toBeVisible();
  // Scripted only now, because a speculative run on the dropped connection would consume it.
  await scriptTranscripts(person.api, [{ text: KOREAN_TEXT, language: 'ko' }]);
  isReachable = true;
  await own.getRetryButton().click();

  await expect(facing.getText(`[en] ${KOREAN_TEXT}`)).toBeVisible();
});

test('both halves say when there is no connection', async ({ createPerson }) => {
  const person = await createPerson({ language: 'ko', path: null });
  const { own, facing } = await openKoreanConversation(person);

  await person.page.context().setOffline(true);

  await expect(own.getText(own.t('common.noConnection'))).toBeVisible();
  await expect(facing.getText('No connection')).toBeVisible();
  await expect(facing.getButton('Speak')).toBeDisabled();
});

test('the facing person types, corrects and checks a turn in their own language', async ({
  createPerson,
}) => {
  const person = await createPerson({ language: 'ko', path: null });
  const { own, facing } = await openKoreanConversation(person);

  await facing.typeTurn('Where is the crane?');
  await facing.getButton('Edit').click();
  await facing.submitText(ENGLISH_TEXT);
  await expect(own.getText(`[ko] ${ENGLISH_TEXT}`)).toBeVisible();
  await facing.getButton('Check meaning').click();

  await expect(facing.getText(`[en] [ko] ${ENGLISH_TEXT}`)).toBeAttached();
});

test("earphone mode in a browser shows the wearer's words instead of speaking them", async ({
  createPerson,
}) => {
  const person = await createPerson({ language: 'ko', path: null });
  const { own, facing, getClipCount } = await openKoreanConversation(person);
  await getToolbarButton(person.page, person.t('interpreter.controls.earphones')).click();

  await own.typeTurn(KOREAN_TEXT);
  await expect(facing.getText(`[en] ${KOREAN_TEXT}`)).toHaveCSS('font-size', '38px');
  await expect(facing.getText('Their words appear here as text only.')).toBeVisible();
  await facing.typeTurn(ENGLISH_TEXT);

  await expect.poll(getClipCount).toBe(1);
});

test('an earlier turn can be selected and removed', async ({ createPerson }) => {
  const person = await createPerson({ language: 'ko', path: null });
  const { own, facing } = await openKoreanConversation(person);
  await own.typeTurn(KOREAN_TEXT);
  await facing.typeTurn(ENGLISH_TEXT);

  await facing.root.getByRole('button', { name: KOREAN_TEXT }).click();
  await facing.getButton('Edit').click();
  await person.page.getByRole('button', { name: 'Remove' }).click();

  await expect(own.getText(KOREAN_TEXT)).toHaveCount(0);
  await expect(own.getText(ENGLISH_TEXT)).toBeVisible();
});

test('the facing half can be turned the same way up', async ({ createPerson }) => {
  const person = await createPerson({ language: 'ko', path: null });
  const { facing } = await openKoreanConversation(person);

  await getToolbarButton(person.page, person.t('interpreter.controls.sideBySide')).click();

  await expect(facing.root).toHaveCSS('transform', 'none');
});

test('Urdu with Latin tokens is right to left under a Korean interface', async ({ createPerson }) => {
  const person = await createPerson({ language: 'ko' });
  const { own, facing } = await openConversation(person, 'ko', 'ur');

  await facing.typeTurn('پلیٹ B-12 کی موٹائی 3.5 mm ہے');

  const original = own.root.locator('[lang="ur"]', { hasText: 'B-12' });
  await expect(original).toHaveCSS('direction', 'rtl');
  await expect(original).toContainText('\u20663.5 mm\u2069');
});

test('a conversation is offered again after the app is killed', async ({ createPerson }) => {
  const person = await createPerson({ language: 'ko', path: null });
  const { page, t } = person;
  const { own, facing } = await openKoreanConversation(person);
  await own.typeTurn(KOREAN_TEXT);
  await facing.typeTurn(ENGLISH_TEXT);
  await expect(own.getText(`[ko] ${ENGLISH_TEXT}`)).toBeVisible();

  await page.goto('/');
  await expect(page.getByText(t('interpreter.draft.title'))).toBeVisible();
  await page.getByRole('button', { name: t('common.continue') }).click();

  await expect(facing.getText(`[en] ${KOREAN_TEXT}`)).toBeAttached();
  await expect(own.getText(`[ko] ${ENGLISH_TEXT}`)).toBeVisible();
});

test('saving opens the note and clears the draft', async ({ createPerson }) => {
  const person = await createPerson({ language: 'ko', path: null });
  const { page, t } = person;
  const { own } = await openKoreanConversation(person);
  await own.typeTurn(KOREAN_TEXT);

  await getToolbarButton(page, t('interpreter.draft.save')).click();
  await expect(page).toHaveURL(/\/notes\/.+/);
  await expect(page.getByRole('heading', { name: '3번 블록' })).toBeVisible();
  await page.getByRole('button', { name: t('common.back') }).click();

  await expect(page.getByRole('button', { name: t('interpreter.home.start') })).toBeVisible();
  await expect(page.getByText(t('interpreter.draft.title'))).toHaveCount(0);
});

test('a used language pair is offered as a recent one', async ({ createPerson }) => {
  const person = await createPerson({ language: 'en' });
  const { page } = person;
  await openConversation(person, 'en', 'ne');
  await getToolbarButton(page, 'Close').click();
  await chooseFacingLanguage(person, 'th');

  await page.getByRole('button', { name: 'Nepali', exact: true }).click();

  await expect(page.getByRole('button', { name: 'Their language: नेपाली' })).toBeVisible();
});
