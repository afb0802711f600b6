import { getButton, submitText } from '../support/companion';
import { expect, test } from '../support/fixtures';
import { captureScene } from '../support/scenes';

test('word chain', async ({ createPerson }) => {
  const person = await createPerson({ path: '/companion/word-chain' });
  const { page, t, api } = person;
  await expect(getButton(page, t('games.start'))).toBeVisible();
  await captureScene(page, 'word-chain-start');

  await api.post('/companion/word-chain', { data: { language: 'en' } });
  for (const text of ['egg', 'net', 'echo'])
    await api.post('/companion/word-chain/words', { data: { text } });
  await page.reload();
  await getButton(page, t('games.hint')).click();
  await submitText(person, t('games.wordChain.placeholder'), 'net');
  await expect(page.getByText(t('games.wordChain.violations.repeated'))).toBeVisible();
  await captureScene(page, 'word-chain-playing');

  await getButton(page, t('games.giveUp')).click();
  await expect(getButton(page, t('games.playAgain'))).toBeVisible();
  await captureScene(page, 'word-chain-gave-up');
});

test('word chain in Korean', async ({ createPerson }) => {
  const person = await createPerson({ language: 'ko', path: '/companion/word-chain' });
  const { page, t } = person;
  await getButton(page, t('games.start')).click();
  await submitText(person, t('games.wordChain.placeholder'), '과로');
  await expect(page.getByText('노래')).toBeVisible();
  await captureScene(page, 'word-chain-korean');

  await submitText(person, t('games.wordChain.placeholder'), '내륙');
  await expect(page.getByText(t('games.wordChain.won'))).toBeVisible();
  await captureScene(page, 'word-chain-won');
});

test('riddles', async ({ createPerson }) => {
  const person = await createPerson({ path: '/companion/riddles' });
  const { page, t, api } = person;
  await expect(getButton(page, t('games.start'))).toBeVisible();
  await captureScene(page, 'riddles-start');

  await api.post('/companion/riddles', { data: { language: 'en' } });
  await page.reload();
  await getButton(page, t('games.hint')).click();
  await submitText(person, t('games.riddles.placeholder'), 'keyboard');
  await expect(page.getByText(t('games.riddles.wrong'))).toBeVisible();
  await captureScene(page, 'riddles-asking');

  await submitText(person, t('games.riddles.placeholder'), 'piano');
  await expect(getButton(page, t('games.riddles.next'))).toBeVisible();
  await captureScene(page, 'riddles-solved');

  for (let roundNumber = 2; roundNumber <= 5; roundNumber += 1) {
    await getButton(page, t('games.riddles.next')).click();
    await getButton(page, t('games.giveUp')).click();
  }
  await expect(getButton(page, t('games.playAgain'))).toBeVisible();
  await captureScene(page, 'riddles-finished');
});

test('games offline', async ({ createPerson }) => {
  const { page, t } = await createPerson({ path: null });
  await page.route('**/companion/riddles', (route) =>
    route.request().isNavigationRequest() ? route.continue() : route.abort(),
  );
  await page.goto('/companion/riddles');
  await expect(getButton(page, t('common.retry'))).toBeVisible();
  await captureScene(page, 'riddles-offline');
});
