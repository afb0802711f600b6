import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import {
  createEmailAddress,
  enterMailedCode,
  finishOnboarding,
  linkEmail,
  readMailedCode,
  requestCode,
} from './support/accounts';
import { API_URL } from './support/addresses';
import { expect, test, type Account, type Person } from './support/fixtures';

const ONBOARDING_TITLE = 'Which language do you speak?';

async function seedNote({ api }: Account, title: string): Promise<void> {
  const note = {
    id: randomUUID(),
    title,
    mode: 'onePhone',
    languages: ['en', 'ko'],
    summaryLanguage: 'en',
    utteranceCount: 0,
    durationMs: 0,
    createdAt: new Date().toISOString(),
  };
  const batch = { id: randomUUID(), collection: 'conversations', operation: 'create', records: [note] };
  expect(await (await api.post('/sync/changes', { data: batch })).json()).toEqual({ refusals: [] });
}

async function listServerNoteTitles({ api }: Account): Promise<string[]> {
  const { conversations }: { conversations: { title: string }[] } = await (
    await api.get('/sync/changes')
  ).json();
  return conversations.map(({ title }) => title).sort();
}

async function getProfileStatus({ api }: Account): Promise<number> {
  return (await api.get('/me')).status();
}

function openTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name }).click();
}

/** Gives `person` one note, and opens Settings once that note is on the device. */
async function openSettingsWithNote(person: Person, title: string): Promise<void> {
  await seedNote(person, title);
  await person.page.goto('/notes');
  await expect(person.page.getByText(title)).toBeVisible();
  await openTab(person.page, 'Settings');
}

async function deleteAllData(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Delete all my data' }).click();
  await page.getByRole('button', { name: 'Delete everything' }).click();
}

/** Returns the keys and values of IndexedDB and localStorage as one string. */
async function readDeviceStorage(page: Page): Promise<string> {
  return JSON.stringify(await page.context().storageState({ indexedDB: true }));
}

test.describe('deletion', () => {
  test('returns to onboarding with empty lists', { tag: '@acceptance-12' }, async ({ createPerson }) => {
    const person = await createPerson({ path: null });
    const { page, credentials } = person;
    await openSettingsWithNote(person, 'Crane schedule');
    expect(await readDeviceStorage(page)).toContain('Crane schedule');

    await deleteAllData(page);

    await expect(page.getByRole('heading', { name: ONBOARDING_TITLE })).toBeVisible();
    expect(await readDeviceStorage(page)).not.toMatch(new RegExp(`Crane schedule|${credentials.userId}`));
    await expect.poll(() => getProfileStatus(person)).toBe(401);
    await finishOnboarding(page);
    await expect(page.getByRole('tab', { name: 'Interpret', selected: true })).toBeVisible();
    await openTab(page, 'Notes');
    await expect(page.getByText('No notes yet')).toBeVisible();
  });

  test('offline, it reaches the server after reconnecting', async ({ createPerson }) => {
    const person = await createPerson({ path: '/settings' });
    const { page } = person;
    await expect(page.getByRole('button', { name: 'Delete all my data' })).toBeVisible();
    await page.context().setOffline(true);

    await deleteAllData(page);
    await expect(page.getByRole('heading', { name: ONBOARDING_TITLE })).toBeVisible();
    expect(await getProfileStatus(person)).toBe(200);
    await page.context().setOffline(false);

    await expect.poll(() => getProfileStatus(person)).toBe(401);
    await expect.poll(() => readDeviceStorage(page)).not.toContain(person.credentials.refreshToken);
  });

  test("wipes the account's other devices", async ({ createPerson }) => {
    const person = await createPerson({ path: null });
    await openSettingsWithNote(person, 'Crane schedule');

    await person.api.delete('/me');
    await person.page.reload();

    await expect(person.page.getByRole('heading', { name: ONBOARDING_TITLE })).toBeVisible();
    expect(await readDeviceStorage(person.page)).not.toContain('Crane schedule');
  });
});

test.describe('email', () => {
  test('a wrong code is refused, and the right one links the address', async ({ createPerson }) => {
    const person = await createPerson({ path: '/settings' });
    const { page } = person;
    const email = createEmailAddress();
    await requestCode(person, email);
    const wrongCode = (await readMailedCode(email)) === '000000' ? '000001' : '000000';

    await page.getByRole('textbox', { name: '6-digit code' }).fill(wrongCode);
    await expect(page.getByText('That code is wrong or has expired.').first()).toBeVisible();
    await enterMailedCode(person, email);

    await expect(page.getByText(email, { exact: true })).toBeVisible();
    await expect(page.getByRole('button', { name: 'Sign out' })).toBeVisible();
  });

  test('a second device merges its guest, with an unsynced edit', async ({ createAccount, createPerson }) => {
    const email = createEmailAddress();
    const account = await createAccount();
    await linkEmail(account, email);
    await seedNote(account, 'Account note');
    const guest = await createPerson({ path: null });
    const { page } = guest;
    await seedNote(guest, 'Guest note');
    await page.route(`${API_URL}/sync/changes`, (route) =>
      route.request().headers().authorization === `Bearer ${guest.credentials.token}`
        ? route.abort()
        : route.continue(),
    );
    await page.goto('/notes');
    await page.getByText('Guest note').click();
    await page.getByRole('button', { name: 'More' }).click();
    await page.getByRole('button', { name: 'Rename' }).click();
    await page.getByRole('textbox', { name: 'Title' }).fill('Renamed guest note');
    await page.getByRole('button', { name: 'Save' }).click();
    await expect(page.getByRole('heading', { name: 'Renamed guest note' })).toBeVisible();
    await page.goto('/settings');

    await requestCode(guest, email);
    await enterMailedCode(guest, email);
    await page.getByRole('button', { name: 'Merge and open' }).click();

    await openTab(page, 'Notes');
    await expect(page.getByText('Account note')).toBeVisible();
    await expect(page.getByText('Renamed guest note')).toBeVisible();
    await expect.poll(() => listServerNoteTitles(account)).toEqual(['Account note', 'Renamed guest note']);
    await expect.poll(() => getProfileStatus(guest)).toBe(401);
  });

  test("declining the merge deletes the guest's data", async ({ createAccount, createPerson }) => {
    const email = createEmailAddress();
    const account = await createAccount();
    await linkEmail(account, email);
    const guest = await createPerson({ path: null });
    const { page } = guest;
    await openSettingsWithNote(guest, 'Guest note');

    await requestCode(guest, email);
    await enterMailedCode(guest, email);
    await page.getByRole('switch', { name: 'Bring my guest data' }).click();
    await page.getByRole('button', { name: 'Delete and open' }).click();

    await expect.poll(() => getProfileStatus(guest)).toBe(401);
    expect(await listServerNoteTitles(account)).toEqual([]);
    expect(await readDeviceStorage(page)).not.toContain('Guest note');
  });

  test('signing out wipes the device and keeps the account', async ({ createPerson }) => {
    const person = await createPerson({ path: null });
    const { page } = person;
    await linkEmail(person, createEmailAddress());
    await openSettingsWithNote(person, 'Crane schedule');

    await page.getByRole('button', { name: 'Sign out' }).click();
    await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

    await expect(page.getByRole('heading', { name: ONBOARDING_TITLE })).toBeVisible();
    expect(await readDeviceStorage(page)).not.toContain('Crane schedule');
    expect(await listServerNoteTitles(person)).toEqual(['Crane schedule']);
  });
});

test.describe('tokens', () => {
  test('a refused access token is replaced silently', async ({ createAccount, createDevice }) => {
    const account = await createAccount();
    await seedNote(account, 'Crane schedule');

    const { page } = await createDevice({
      path: '/notes',
      credentials: { ...account.credentials, token: 'expired' },
    });

    await expect(page.getByText('Crane schedule')).toBeVisible();
  });

  test('after a refused refresh token the notes are copied to the new account', async ({ createPerson }) => {
    const person = await createPerson({ path: null });
    const { page, api, credentials } = person;
    await openSettingsWithNote(person, 'Crane schedule');
    await api.post('/auth/sign-out', { data: { refreshToken: credentials.refreshToken } });
    const expiredCredentials = JSON.stringify({ ...credentials, token: 'expired' });
    await page.evaluate((value) => localStorage.setItem('credentials', value), expiredCredentials);

    await page.reload();
    await page.getByRole('button', { name: 'Continue' }).click();
    await expect(page.getByRole('switch', { name: 'Keep my earlier data' })).toBeChecked();
    await page.getByRole('button', { name: 'I understand' }).click();

    await openTab(page, 'Notes');
    await expect(page.getByText('Crane schedule')).toBeVisible();
  });
});
