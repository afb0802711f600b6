import { getButton, submitText } from './support/companion';
import { expect, test } from './support/fixtures';

test('word chain plays from start to end', async ({ createPerson }) => {
  const person = await createPerson({ language: 'en', path: '/companion' });
  const { page } = person;
  await getButton(page, 'Word chain').click();
  await getButton(page, 'Start').click();
  await expect(page.getByText('apple')).toBeVisible();

  await submitText(person, 'Your word', 'tiger');
  await expect(page.getByText('That word doesn’t continue the chain.')).toBeVisible();
  await submitText(person, 'Your word', 'egg');
  await expect(page.getByText('garden')).toBeVisible();
  await getButton(page, 'Hint').click();
  await expect(page.getByText('nigh•')).toBeVisible();
  await submitText(person, 'Your word', 'night');
  await expect(page.getByRole('status', { name: 'Score 3' })).toBeVisible();
  await getButton(page, 'Give up').click();

  await expect(page.getByText('Good game!')).toBeVisible();
  await expect(getButton(page, 'Play again')).toBeVisible();
});

test('a Korean word chain applies the initial-sound rule and survives a reload', async ({ createPerson }) => {
  const person = await createPerson({ language: 'ko', path: '/companion/word-chain' });
  const { page, t } = person;
  await getButton(page, t('games.start')).click();

  await submitText(person, t('games.wordChain.placeholder'), '과로');
  await expect(page.getByText('노래')).toBeVisible();
  await page.reload();

  await expect(page.getByText('노래')).toBeVisible();
});

test('riddles play from start to end', async ({ createPerson }) => {
  const person = await createPerson({ language: 'en', path: '/companion' });
  const { page } = person;
  await getButton(page, 'Riddles').click();
  await getButton(page, 'Start').click();

  await submitText(person, 'Your answer', 'door');
  await expect(page.getByText('Not quite. Try again!')).toBeVisible();
  await getButton(page, 'Hint').click();
  await expect(page.getByText('I make music.')).toBeVisible();
  await submitText(person, 'Your answer', 'A piano!');
  await expect(page.getByText('Correct! +2')).toBeVisible();
  for (const answer of ['towel', 'clock', 'egg', 'shadow']) {
    await getButton(page, 'Next riddle').click();
    await getButton(page, 'Give up').click();
    await expect(page.getByText(answer, { exact: true })).toBeVisible();
  }

  await expect(page.getByText('That’s all five!')).toBeVisible();
  await expect(page.getByRole('status', { name: 'Best 2' })).toBeVisible();
});
