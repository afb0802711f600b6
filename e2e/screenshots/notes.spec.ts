import { expect, test, type Account } from '../support/fixtures';
import { captureScene } from '../support/scenes';
import { seedNote } from '../support/syncRecords';

const DAY_MS = 24 * 60 * 60 * 1000;

function getPastTime(dayCount: number): string {
  return new Date(Date.now() - dayCount * DAY_MS).toISOString();
}

async function seedNotes(account: Account) {
  await seedNote(account, {
    title: 'Economics 101: supply, demand and why shipping prices doubled in a single year',
    mode: 'simultaneous',
    summary:
      'Freight rates follow capacity with a delay of two years, because ships take that long to build.',
    summaryState: 'done',
    utteranceCount: 640,
    durationMs: 5_400_000,
    createdAt: getPastTime(4),
  });
  await seedNote(account, {
    title: 'At the pharmacy',
    utteranceCount: 3,
    durationMs: 90_000,
    createdAt: getPastTime(1),
  });
  await seedNote(account, {
    title: 'Morning safety meeting',
    mode: 'room',
    languages: ['en', 'ko', 'ne', 'th'],
    summary: 'The east gate is the only entrance while the crane moves.',
    summaryState: 'done',
    createdAt: getPastTime(1.001),
  });
  return seedNote(account);
}

test('the list of notes', async ({ createPerson }) => {
  const person = await createPerson({ path: '/notes' });
  const { page, t } = person;
  await expect(page.getByText(t('notes.emptyTitle'))).toBeVisible();
  await captureScene(page, 'notes-empty');

  await seedNotes(person);
  await page.reload();
  await expect(page.getByText(/Two welds/)).toBeVisible();
  await captureScene(page, 'notes-list');

  await page.getByRole('textbox', { name: t('notes.search') }).fill('zzzz');
  await expect(page.getByText(t('notes.noMatchTitle'))).toBeVisible();
  await captureScene(page, 'notes-no-match');
});

test('a note and its edits', async ({ createPerson }) => {
  const person = await createPerson({ path: null });
  const { page, t } = person;
  await page.goto(`/notes/${(await seedNote(person)).id}`);
  await expect(page.getByText('Redo the two marked welds')).toBeVisible();
  await captureScene(page, 'note');

  await page.route('**/sync/changes', (route) =>
    route.fulfill({ status: 413, json: { code: 'body_too_large' } }),
  );
  await page.context().setOffline(true);
  await page.getByRole('button', { name: t('common.more') }).click();
  await page.getByRole('button', { name: t('common.rename') }).click();
  await page.getByRole('textbox', { name: t('notes.titleLabel') }).fill('Block three, second inspection');
  await captureScene(page, 'note-rename');

  await page.getByRole('button', { name: t('common.save') }).click();
  await page.getByRole('button', { name: t('sync.waitingTitle') }).click();
  await expect(page.getByText(t('sync.waitingMessage'))).toBeVisible();
  await captureScene(page, 'sync-waiting');

  await page.context().setOffline(false);
  await page.getByRole('button', { name: t('sync.refusedTitle') }).click();
  await expect(page.getByText(t('sync.refusedMessage'))).toBeVisible();
  await captureScene(page, 'sync-refused');
});

test('the states of a summary', async ({ createPerson }) => {
  const person = await createPerson({ path: null });
  const { page, t } = person;
  await page.goto(`/notes/${(await seedNote(person, { utteranceCount: 3 })).id}`);
  await expect(page.getByText(t('notes.tooShort'))).toBeVisible();
  await captureScene(page, 'note-too-short');

  const failedNote = await seedNote(person, { mode: 'room', summaryState: 'failed' });
  await page.goto(`/notes/${failedNote.id}`);
  await expect(page.getByText(t('notes.summaryFailed'))).toBeVisible();
  await captureScene(page, 'note-failed');

  await page.route('**/sync/changes', (route) => route.abort());
  await page.getByRole('button', { name: t('common.retry') }).click();
  await expect(page.getByText(t('notes.summaryPending'))).toBeVisible();
  await captureScene(page, 'note-pending');
});

test('a note right to left', async ({ createPerson }) => {
  const person = await createPerson({ language: 'ar', path: null });
  await person.page.goto(`/notes/${(await seedNote(person)).id}`);
  await expect(person.page.getByText('Redo the two marked welds')).toBeVisible();
  await captureScene(person.page, 'note-arabic');
});
