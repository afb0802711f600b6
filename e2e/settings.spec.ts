import { expect, test } from './support/fixtures';

test('a new interface language applies at once and reaches the server', async ({ createPerson }) => {
  const { page, api } = await createPerson({ path: '/settings' });

  await page.getByRole('button', { name: 'App language' }).click();
  await page.getByRole('radio', { name: /한국어/ }).click();

  await expect(page.getByRole('heading', { name: '설정' })).toBeVisible();
  await expect.poll(async () => (await (await api.get('/me')).json()).uiLanguage).toBe('ko');
});

test('choosing a voice plays a sample in that voice', async ({ createPerson }) => {
  const { page } = await createPerson({ path: '/settings' });
  await page.getByRole('button', { name: 'Voice and speed' }).click();
  const speechRequest = page.waitForRequest((request) => request.url().endsWith('/tts'));

  await page.getByRole('button', { name: 'Male', exact: true }).click();

  expect((await speechRequest).postDataJSON()).toMatchObject({ language: 'en', voice: 'male' });
});

test('the speech speed survives a restart', async ({ createPerson }) => {
  const { page } = await createPerson({ path: '/settings' });
  await page.getByRole('button', { name: 'Voice and speed' }).click();
  const speechResponse = page.waitForResponse((response) => response.url().endsWith('/tts'));
  await page.getByRole('radio', { name: '1.25×' }).click();
  await speechResponse;

  await page.reload();

  await expect(page.getByRole('button', { name: 'Voice and speed' })).toContainText('1.25×');
});

test('a failed sample is shown', async ({ createPerson }) => {
  const { page, setFake } = await createPerson({ path: '/settings' });
  await setFake('text_to_speech', { outcome: 'refuse' });

  await page.getByRole('button', { name: 'Voice and speed' }).click();
  await page.getByRole('button', { name: 'Hear a sample' }).click();

  await expect(page.getByText('Couldn’t play the sample.')).toBeVisible();
});
