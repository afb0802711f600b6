import type { Page } from '@playwright/test';

import type {
  InterpreterClientMessage,
  InterpreterServerMessage,
  TextMessage,
} from '../../src/api/generated';
import { expect, test } from '../support/fixtures';
import { chooseFacingLanguage, openConversation } from '../support/interpreter';
import { captureScene } from '../support/scenes';
import { DEFAULT_LANGUAGE } from '../support/translations';

const OWN = DEFAULT_LANGUAGE;
const FACING = OWN === 'ko' ? 'en' : 'ko';
const FAILING_TEXT = 'Mấy giờ thì nghỉ trưa?';
const PENDING_TEXT = 'Is the crane free after lunch?';
const MISMATCHED_TEXT = 'Cut the plate to 15 mm.';
const LONG_TEXT =
  'Before anyone goes into the tank, measure the oxygen level twice, write both readings on the permit, and make sure that one person stays outside with a radio the whole time.';
const TERM_PATTERN = /welding|용접/g;

/** The fake translator only adds a prefix, which would not show real scripts and lengths. */
const TRANSLATIONS: Record<string, string> = {
  '오늘 어디부터 시작할까요?': 'Where should we start today?',
  '3번 블록 용접부터 확인해 주세요.': 'Check the welding on block three first.',
  'Please wear your safety helmet here.': 'Ở đây xin hãy đội mũ bảo hộ.',
  [MISMATCHED_TEXT]: '철판을 50mm로 잘라 주세요.',
  [LONG_TEXT]:
    '탱크에 들어가기 전에 산소 농도를 두 번 측정하고, 두 수치를 허가서에 적고, 한 사람은 무전기를 들고 계속 밖에 있도록 하세요.',
  'The meeting is in room 12.': 'الاجتماع في الغرفة 12.',
  'Plate B-12 is 3.5 mm thick.': 'پلیٹ B-12 کی موٹائی 3.5 mm ہے۔',
  'Please wear your safety helmet.': 'ကျေးဇူးပြု၍ ဘေးကင်းရေး ဦးထုပ် ဆောင်းပါ။',
};

function findTermRanges(text: string) {
  return [...text.matchAll(TERM_PATTERN)].map(({ index, 0: term }) => ({
    start: index,
    end: index + term.length,
  }));
}

function createResults({ turnId, text, source, target }: TextMessage): InterpreterServerMessage[] {
  const run = { turnId, run: 0 };
  const translation = TRANSLATIONS[text];
  if (text === PENDING_TEXT) return [];
  if (text === FAILING_TEXT)
    return [{ ...run, type: 'failed', stage: 'translation', code: 'engine_unavailable' }];
  return [
    { ...run, type: 'transcript', text, source, target, sentenceCount: 1, termRanges: findTermRanges(text) },
    {
      ...run,
      type: 'sentence',
      index: 0,
      separator: '',
      text: translation,
      termRanges: findTermRanges(translation),
      hasNumberMismatch: text === MISMATCHED_TEXT,
    },
    { ...run, type: 'done' },
  ];
}

/** Answers typed turns from `TRANSLATIONS`, and loads the page. */
async function openWithScriptedSocket(page: Page): Promise<void> {
  await page.routeWebSocket('**/interpreter', (socket) =>
    socket.onMessage((frame) => {
      if (typeof frame !== 'string') return;
      const message: InterpreterClientMessage = JSON.parse(frame);
      if (message.type === 'ping') socket.send(JSON.stringify({ type: 'pong' }));
      if (message.type === 'text')
        createResults(message).forEach((result) => socket.send(JSON.stringify(result)));
    }),
  );
  await page.goto('/');
}

test('interpret tab', async ({ createPerson }) => {
  const person = await createPerson({ path: null });
  const { page, t } = person;
  await openWithScriptedSocket(page);
  for (const language of ['th', 'vi', 'ne'] as const) {
    await openConversation(person, OWN, language);
    await page.getByRole('button', { name: t('common.close'), exact: true }).click();
  }
  await chooseFacingLanguage(person, FACING);
  await captureScene(page, 'interpret');

  await chooseFacingLanguage(person, 'mn');
  await captureScene(page, 'interpret-language-limits');

  await page.getByRole('button', { name: t('interpreter.home.theirLanguage') }).click();
  await expect(page.getByRole('radiogroup')).toBeVisible();
  await captureScene(page, 'interpret-language-picker');
});

test('tap to talk', async ({ createPerson }) => {
  const person = await createPerson({ path: null, microphone: 'ko', isMicrophoneLooped: true });
  const { page, t } = person;
  await openWithScriptedSocket(page);
  const { own, facing } = await openConversation(person, OWN, FACING);
  await captureScene(page, 'face-to-face-empty');

  await facing.typeTurn('오늘 어디부터 시작할까요?');
  await facing.typeTurn('3번 블록 용접부터 확인해 주세요.');
  await captureScene(page, 'face-to-face');

  await facing.getButton(facing.t('common.edit')).click();
  await expect(page.getByRole('textbox')).toBeVisible();
  await captureScene(page, 'face-to-face-edit');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: facing.t('common.close') })
    .click();

  await facing.startRecording();
  await captureScene(page, 'face-to-face-recording');

  await page.getByRole('button', { name: t('common.close'), exact: true }).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScene(page, 'face-to-face-exit');

  await page.getByRole('button', { name: t('interpreter.draft.keep') }).click();
  await expect(own.root).toHaveCount(0);
  await captureScene(page, 'interpret-draft');
});

test('trust and failures', async ({ createPerson }) => {
  const person = await createPerson({ path: null });
  const { page, t } = person;
  await page.route('**/translate', (route) =>
    route.fulfill({ json: { translations: { [OWN]: 'Please cut the steel plate to 50 mm.' } } }),
  );
  await openWithScriptedSocket(page);
  const { own } = await openConversation(person, OWN, FACING);
  await page.getByRole('button', { name: t('interpreter.controls.sideBySide') }).click();

  await own.typeTurn(MISMATCHED_TEXT);
  await captureScene(page, 'face-to-face-number-warning');

  await own.getButton(t('interpreter.turn.checkMeaning')).click();
  await expect(own.root.getByText('steel plate')).toBeVisible();
  await captureScene(page, 'face-to-face-check-meaning');

  await own.typeTurn(LONG_TEXT);
  await captureScene(page, 'face-to-face-long-text');

  await own.typeTurn(PENDING_TEXT);
  await captureScene(page, 'face-to-face-pending');

  await page.context().setOffline(true);
  await expect(own.getText(t('common.noConnection'))).toBeVisible();
  await captureScene(page, 'face-to-face-offline');
});

test('hands-free with earphones', async ({ createPerson }) => {
  const person = await createPerson({ path: null });
  const { page, t } = person;
  await openWithScriptedSocket(page);
  const { own, facing } = await openConversation(person, OWN, 'vi');
  await facing.typeTurn(FAILING_TEXT);
  await own.typeTurn('Please wear your safety helmet here.');
  await page.getByRole('button', { name: t('interpreter.controls.handsFree') }).click();
  await expect(own.getText(t('interpreter.status.listening'))).toBeVisible({ timeout: 60_000 });
  await captureScene(page, 'face-to-face-hands-free');

  await page.getByRole('button', { name: t('interpreter.controls.earphones') }).click();
  await own.getButton(t('common.pause')).click();
  await expect(own.getText(t('interpreter.status.paused'))).toBeVisible();
  await captureScene(page, 'face-to-face-earphones-paused');
});

test('microphone denied', async ({ createPerson }) => {
  const person = await createPerson({ microphone: 'denied' });
  const { own } = await openConversation(person, OWN, FACING);
  await own.getButton(own.t('interpreter.controls.speak')).click();
  await expect(own.getText(own.t('components.permission.microphone.title'))).toBeVisible();
  await captureScene(person.page, 'face-to-face-microphone-denied');
});

for (const [name, language, text] of [
  ['arabic', 'ar', 'The meeting is in room 12.'],
  ['urdu', 'ur', 'Plate B-12 is 3.5 mm thick.'],
  ['burmese', 'my', 'Please wear your safety helmet.'],
] as const) {
  test(`facing half in ${name}`, async ({ createPerson }) => {
    const person = await createPerson({ language: 'en', path: null });
    await openWithScriptedSocket(person.page);
    const { own } = await openConversation(person, 'en', language);
    await person.page.getByRole('button', { name: 'Side by side' }).click();
    await own.typeTurn(text);
    await captureScene(person.page, `face-to-face-${name}`);
  });
}

test('320 points wide', async ({ createPerson }) => {
  const person = await createPerson({ path: null });
  const { page, t } = person;
  await page.setViewportSize({ width: 320, height: 568 });
  await openWithScriptedSocket(page);
  await expect(page.getByRole('button', { name: t('interpreter.home.start') })).toBeVisible();
  await captureScene(page, 'interpret-narrow');

  const { own, facing } = await openConversation(person, OWN, FACING);
  await facing.typeTurn('3번 블록 용접부터 확인해 주세요.');
  await captureScene(page, 'face-to-face-narrow');

  await page.getByRole('button', { name: t('interpreter.controls.handsFree') }).click();
  await expect(own.getText(t('interpreter.status.listening'))).toBeVisible({ timeout: 60_000 });
  await captureScene(page, 'face-to-face-hands-free-narrow');
});
