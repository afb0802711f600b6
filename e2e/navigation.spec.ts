import { NOTICE_DISMISSED_KEY } from '../dev/noticeStorageKey';
import { createEmailAddress, requestCode } from './support/accounts';
import { expect, test } from './support/fixtures';

test("the browser's back button closes a screen", async ({ createPerson }) => {
  const { page } = await createPerson({ path: '/settings' });
  await page.getByRole('button', { name: 'Open-source licenses' }).click();
  await expect(page).toHaveURL('/settings/licenses');

  await page.goBack();

  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
});

test("the browser's back button returns to the languages in onboarding", async ({ createDevice }) => {
  const { page } = await createDevice();
  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByRole('button', { name: 'I understand' })).toBeVisible();

  await page.goBack();

  await expect(page.getByRole('heading', { name: 'Which language do you speak?' })).toBeVisible();
});

test("the browser's back button returns from the code to the typed address", async ({ createPerson }) => {
  const person = await createPerson({ path: '/settings' });
  const email = createEmailAddress();
  await requestCode(person, email);

  await person.page.goBack();

  await expect(person.page.getByRole('textbox', { name: person.t('account.emailLabel') })).toHaveValue(email);
});

test('reloading the code step asks for the address again', async ({ createPerson }) => {
  const person = await createPerson({ path: '/settings' });
  await requestCode(person, createEmailAddress());

  await person.page.reload();

  await expect(person.page.getByRole('textbox', { name: person.t('account.emailLabel') })).toBeVisible();
});

test('going back from a linked screen stays in the app', async ({ createPerson }) => {
  const { page } = await createPerson({ path: '/settings/licenses' });

  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('tablist')).toBeVisible();
});

test('an unknown path opens the first tab', async ({ createPerson }) => {
  const { page } = await createPerson({ path: '/no/such/screen' });

  await expect(page.getByRole('tab', { name: 'Interpret', selected: true })).toBeVisible();
});

test('a screen that could not be downloaded opens after reconnecting', async ({ createPerson }) => {
  const { page } = await createPerson({ path: '/settings' });
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
  await page.context().setOffline(true);

  await page.getByRole('button', { name: 'Open-source licenses' }).click();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await page.context().setOffline(false);

  await expect(page.getByRole('heading', { name: 'Open-source licenses' })).toBeVisible();
});

test('the development entry says that engines are fake, until dismissed', async ({ createPerson }) => {
  const { page } = await createPerson();
  await page.evaluate((key) => localStorage.removeItem(key), NOTICE_DISMISSED_KEY);
  await page.reload();
  await expect(page.getByText('Fake engines')).toBeVisible();

  await page.getByRole('button', { name: 'Dismiss the notice about fake engines' }).click();

  await expect(page.getByText('Fake engines')).toBeHidden();
});
