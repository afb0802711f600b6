import { openGyeongsang, recordAttempt } from '../support/dialects';
import { expect, test } from '../support/fixtures';
import { scriptTranscripts } from '../support/interpreter';
import { captureScene } from '../support/scenes';

test('dialect practice', async ({ createPerson }) => {
  const person = await createPerson({ microphone: 'ko', isMicrophoneLooped: true });
  const { page, t } = person;
  await scriptTranscripts(person.api, [{ text: '어서 오이세.', language: 'ko' }]);
  await openGyeongsang(person);
  await expect(page.getByText(t('dialects.syntheticVoice'))).toBeVisible();
  await captureScene(page, 'dialect');

  await recordAttempt(person);
  await expect(page.getByText(t('dialects.closeness.close'))).toBeVisible();
  await captureScene(page, 'dialect-result');

  await page
    .getByRole('button', { name: t('common.back') })
    .last()
    .click();
  await expect(page.getByText(t('dialects.syntheticVoice'))).toHaveCount(0);
  await captureScene(page, 'dialects');
});

test('dialect practice without a microphone or a connection', async ({ createPerson }) => {
  const { page, t } = await createPerson({ path: '/dialects/hakata', microphone: 'denied' });
  await page.getByRole('button', { name: t('dialects.record') }).click();
  await expect(page.getByText(t('components.permission.microphone.title'))).toBeVisible();
  await captureScene(page, 'dialect-microphone-denied');

  await page.context().setOffline(true);
  await page.getByRole('button', { name: 'どこ行くと？' }).click();
  await page.getByRole('button', { name: t('dialects.listen'), exact: true }).click();
  await expect(page.getByText(t('dialects.noVoice'))).toBeVisible();
  await captureScene(page, 'dialect-offline');
});

test('dialect right to left, 320 points wide', async ({ createPerson }) => {
  const { page, t } = await createPerson({ language: 'ar', path: '/dialects/southern' });
  await page.setViewportSize({ width: 320, height: 568 });
  await expect(page.getByText(t('dialects.syntheticVoice'))).toBeAttached();
  await captureScene(page, 'dialect-arabic-narrow');
});
