import type { Page } from '@playwright/test';

import { expect, test, type Person } from './support/fixtures';
import { openConversation } from './support/interpreter';
import { pullFirstPage, seedNote } from './support/syncRecords';

const SUMMARY = /Two welds on block three need rework/;

async function openNote(page: Page, title: string): Promise<void> {
  await page.getByRole('button', { name: title }).click();
  await expect(page.getByRole('heading', { name: title })).toBeVisible();
}

async function renameNote(page: Page, title: string): Promise<void> {
  await page.getByRole('button', { name: 'More' }).click();
  await page.getByRole('button', { name: 'Rename' }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill(title);
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('textbox', { name: 'Title' })).toBeHidden();
  await expect(page.getByRole('heading', { name: title })).toBeVisible();
}

/** Types `turnCount` turns in the interpreter, saves them, and opens the note from the Notes tab. */
async function saveTypedConversation(person: Person, turnCount: number): Promise<void> {
  test.slow();
  const { page, t } = person;
  const { own } = await openConversation(person, 'en', 'ko');
  for (let turnNumber = 1; turnNumber <= turnCount; turnNumber += 1) {
    await own.typeTurn(`Check block ${turnNumber}`);
  }
  await expect(page.getByText(`[ko] Check block ${turnCount}`).first()).toBeVisible();
  await page.getByRole('button', { name: t('interpreter.draft.save') }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: 'Notes' }).click();
  await openNote(page, 'Check block 1');
}

test('8 utterances get a summary and action items', { tag: '@acceptance-07' }, async ({ createPerson }) => {
  const person = await createPerson();

  await saveTypedConversation(person, 8);

  await expect(person.page.getByText(SUMMARY).last()).toBeVisible();
  await expect(person.page.getByText('Redo the two marked welds')).toBeVisible();
});

test('3 utterances are too short to summarise', { tag: '@acceptance-07' }, async ({ createPerson }) => {
  const person = await createPerson();

  await saveTypedConversation(person, 3);

  await expect(person.page.getByText('Too short to summarise')).toBeVisible();
});

test('a title edited offline syncs on reconnection', { tag: '@acceptance-11' }, async ({ createPerson }) => {
  const person = await createPerson({ path: null });
  const { page } = person;
  const note = await seedNote(person);
  await page.goto('/notes', { waitUntil: 'networkidle' });
  await expect(page.getByText(SUMMARY)).toBeVisible();

  await page.context().setOffline(true);
  await openNote(page, note.title);
  await expect(page.getByText('Where should we start today?').first()).toBeVisible();
  await renameNote(page, 'Renamed offline');
  await expect(page.getByRole('button', { name: 'Not synced yet' })).toBeVisible();
  expect((await pullFirstPage(person)).conversations).toMatchObject([{ title: note.title }]);
  await page.context().setOffline(false);

  await expect(page.getByRole('button', { name: 'Not synced yet' })).toBeHidden();
  expect((await pullFirstPage(person)).conversations).toMatchObject([{ title: 'Renamed offline' }]);
});

test('an edit made while the server is down survives a restart and reaches a second device', async ({
  createPerson,
}) => {
  test.slow();
  const person = await createPerson({ path: null });
  const { page, credentials } = person;
  const note = await seedNote(person);
  await page.goto(`/notes/${note.id}`);
  await expect(page.getByText('Redo the two marked welds')).toBeVisible();

  await page.route('**/sync/changes*', (route) => route.abort());
  await renameNote(page, 'Kept');
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Kept' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Not synced yet' })).toBeVisible();
  await page.unrouteAll();
  await page.reload();
  await expect.poll(() => pullFirstPage(person)).toMatchObject({ conversations: [{ title: 'Kept' }] });

  const secondDevice = await createPerson({ credentials, path: '/notes' });
  await expect(secondDevice.page.getByRole('button', { name: 'Kept' })).toBeVisible();
});

test('a failed summary is retried', async ({ createPerson }) => {
  const person = await createPerson({ path: null });
  await person.setFake('summarizer', { outcome: 'refuse' });
  await person.page.goto(`/notes/${(await seedNote(person)).id}`);
  await expect(person.page.getByText('The summary couldn’t be written.')).toBeVisible();

  await person.setFake('summarizer', { outcome: 'succeed' });
  await person.page.getByRole('button', { name: 'Retry' }).click();

  await expect(person.page.getByText(SUMMARY)).toBeVisible();
});

test('search finds a note despite a typo', async ({ createPerson }) => {
  const person = await createPerson({ path: null });
  const { page } = person;
  await seedNote(person, { title: 'Pharmacy visit', utteranceCount: 2 });
  await seedNote(person, { title: 'Economics lecture', utteranceCount: 2 });
  await page.goto('/notes');

  await page.getByRole('textbox', { name: 'Search notes' }).fill('farmacy');

  await expect(page.getByRole('button', { name: 'Pharmacy visit' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Economics lecture' })).toBeHidden();
});

test('sharing copies the note as text', async ({ createPerson }) => {
  const person = await createPerson({ path: null });
  const { page } = person;
  await page.goto(`/notes/${(await seedNote(person)).id}`);
  await expect(page.getByText(SUMMARY)).toBeVisible();

  await page.getByRole('button', { name: 'Share' }).click();

  await expect(page.getByText('Copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toContain('- Redo the two marked welds');
});

test('a deleted note leaves the list and the server', async ({ createPerson }) => {
  const person = await createPerson({ path: null });
  const { page } = person;
  const note = await seedNote(person);
  await page.goto('/notes');
  await openNote(page, note.title);

  await page.getByRole('button', { name: 'More' }).click();
  await page.getByRole('button', { name: 'Delete' }).click();
  await page.getByLabel('Delete this note?').getByRole('button', { name: 'Delete' }).click();

  await expect(page.getByText('No notes yet')).toBeVisible();
  await expect.poll(() => pullFirstPage(person)).toMatchObject({ conversations: [], utterances: [] });
});
