import { openGyeongsang, recordAttempt } from './support/dialects';
import { expect, test } from './support/fixtures';
import { observePlayback, scriptTranscripts } from './support/interpreter';

test('a practice round marks the differing parts and keeps the progress', async ({ createPerson }) => {
  const person = await createPerson({ language: 'en', microphone: 'ko', isMicrophoneLooped: true });
  const { page } = person;
  await scriptTranscripts(person.api, [{ text: '어서 오이세.', language: 'ko' }]);
  await openGyeongsang(person);

  await recordAttempt(person);

  await expect(page.getByText('Close. Look at the marked parts.')).toBeVisible();
  await expect(page.getByTestId('underlined-text')).toHaveText(['세', '소']);
  await expect(page.getByText('This compares words, not accent.')).toBeVisible();
  await page.reload();
  await expect(page.getByText('1 of 16 practised')).toBeVisible();
});

test('a phrase plays at normal and slow speed, in a voice that is labeled synthetic', async ({
  createPerson,
}) => {
  const { page } = await createPerson({ language: 'en', path: null });
  const getClipCount = await observePlayback(page);
  await page.goto('/dialects/kansai');

  await page.getByRole('button', { name: 'Listen', exact: true }).click();
  await expect.poll(getClipCount).toBe(1);
  await page.getByRole('button', { name: 'Slow' }).click();

  await expect.poll(getClipCount).toBe(2);
  await expect(page.getByText('A standard synthetic voice, not the regional accent.')).toBeVisible();
});

test('a failed attempt is checked again without recording again', async ({ createPerson }) => {
  const person = await createPerson({ language: 'en', microphone: 'ko', isMicrophoneLooped: true });
  await scriptTranscripts(person.api, [{ text: '어서 오이소', language: 'ko' }]);
  await person.setFake('speech_to_text', { outcome: 'refuse' });
  await openGyeongsang(person);
  await recordAttempt(person);
  const retryButton = person.page.getByRole('button', { name: 'Retry' });
  await expect(retryButton).toBeVisible();

  await person.setFake('speech_to_text', { outcome: 'succeed' });
  await retryButton.click();

  await expect(person.page.getByText('Every word matched')).toBeVisible();
});
