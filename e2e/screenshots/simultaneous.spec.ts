import { expect, test } from '../support/fixtures';
import { captureScene } from '../support/scenes';
import { type CaptionFields, LISTEN_PATH, restoreDraft, startListening } from '../support/simultaneous';

const LECTURE_OFFSET_MS = 751_000;
const NEAR_LIMIT_OFFSET_MS = (4 * 60 - 5) * 60_000;

const LECTURE: CaptionFields[] = [
  {
    text: '지난 시간에는 수요 곡선을 살펴봤습니다.',
    translations: { en: 'Last time we looked at the demand curve.' },
  },
  { text: '오늘은 공급 쪽을 보겠습니다.', translations: { en: 'Today we turn to the supply side.' } },
  {
    text: '가격이 오르면 생산자는 더 많이 만들려고 합니다.',
    translations: { en: 'When the price rises, producers want to make more.' },
  },
];

test('listen live', async ({ createPerson }) => {
  const person = await createPerson({ language: 'en', microphone: 'ko', path: LISTEN_PATH });
  const { page, t } = person;
  await expect(page.getByText(t('simultaneous.emptyTitle'))).toBeVisible();
  await captureScene(page, 'simultaneous-empty');

  // The transcriber finds no speech, so that the scenes show only the restored captions.
  await page.route('**/stt*', (route) =>
    route.fulfill({ json: { text: '' }, headers: { 'Access-Control-Allow-Origin': '*' } }),
  );
  await startListening(person);
  await expect(page.getByText(t('simultaneous.listening'))).toBeVisible();
  await captureScene(page, 'simultaneous-waiting');

  await page.reload();
  await restoreDraft(person, LECTURE, LECTURE_OFFSET_MS);
  await page.getByRole('button', { name: t('common.resume') }).click();
  await captureScene(page, 'simultaneous-listening');

  await page.getByRole('button', { name: t('simultaneous.textSize') }).click();
  await page.getByRole('button', { name: t('simultaneous.voiceOff') }).click();
  await captureScene(page, 'simultaneous-large-text');

  await page.getByRole('button', { name: t('simultaneous.finish') }).click();
  await expect(page.getByText(t('simultaneous.finishMessage'))).toBeVisible();
  await captureScene(page, 'simultaneous-finish');
});

test('listen live with failures', async ({ createPerson }) => {
  const person = await createPerson({
    language: 'en',
    microphone: 'ko',
    isMicrophoneLooped: true,
    path: LISTEN_PATH,
  });
  const { page, t } = person;
  await person.setFake('translator', { outcome: 'refuse' });
  const untranslated: CaptionFields = {
    text: '그런데 여기에는 한 가지 조건이 있습니다.',
    state: 'translationFailed',
  };
  await restoreDraft(person, [LECTURE[1], { text: '', state: 'gap' }, untranslated], NEAR_LIMIT_OFFSET_MS);
  await expect(page.getByRole('button', { name: t('common.translationFailed') })).toBeVisible();

  await person.setFake('speech_to_text', { outcome: 'refuse' });
  await page.getByRole('button', { name: t('common.resume') }).click();
  await expect(page.getByRole('button', { name: t('simultaneous.transcriptionFailed') })).toBeVisible();
  await page.context().setOffline(true);
  await expect(page.getByText(t('simultaneous.offlineListening'))).toBeVisible();
  await captureScene(page, 'simultaneous-offline');
});

test('listen live without the microphone', async ({ createPerson }) => {
  const person = await createPerson({ language: 'en', microphone: 'denied', path: LISTEN_PATH });
  await startListening(person);
  await expect(person.page.getByText(person.t('components.permission.microphone.title'))).toBeVisible();
  await captureScene(person.page, 'simultaneous-denied');
});

test('listen live right to left', async ({ createPerson }) => {
  const person = await createPerson({ language: 'ar', path: LISTEN_PATH });
  await restoreDraft(person, [
    { ...LECTURE[1], translations: { ar: 'ننتقل اليوم إلى جانب العرض.' } },
    { ...LECTURE[2], translations: { ar: 'عندما يرتفع السعر، يرغب المنتجون في إنتاج المزيد.' } },
  ]);
  await captureScene(person.page, 'simultaneous-arabic');
});
