import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { expect, test as base, type Person } from './support/fixtures';
import {
  addTerm,
  chooseImportFile,
  fetchServerRecords,
  getButton,
  seedGlossary,
  WELDING,
} from './support/glossaries';
import { getTranslator } from './support/translations';

/** `person` has the glossary "Dock 3" open, with the terms for welding and deck. */
const test = base.extend<{ person: Person }>({
  async person({ createPerson }, use) {
    const person = await createPerson({ language: 'en', path: null });
    const glossaryId = await seedGlossary(person.api, 'Dock 3', [
      WELDING,
      { sourceText: '갑판', targetText: 'deck' },
    ]);
    await person.page.goto(`/glossaries/${glossaryId}`);
    await expect(person.page.getByTestId('term')).toHaveCount(2);
    await use(person);
  },
});

/** Two seconds of 16 kHz 16-bit audio. */
const TURN_BYTE_COUNT = 64_000;

/** Opens the face-to-face screen, and returns a function that records a turn on the Korean half. */
async function openFaceToFace(page: Page): Promise<() => Promise<void>> {
  let sentByteCount = 0;
  page.on('websocket', (socket) =>
    socket.on('framesent', ({ payload }) => (sentByteCount += payload.length)),
  );
  await page.goto('/face-to-face');

  return async () => {
    const t = getTranslator('ko');
    const koreanHalf = page.getByTestId('half-facing');
    await koreanHalf.getByRole('button', { name: t('interpreter.controls.speak'), exact: true }).click();
    await expect.poll(() => sentByteCount).toBeGreaterThan(TURN_BYTE_COUNT);
    await koreanHalf.getByRole('button', { name: t('interpreter.controls.finish') }).click();
  };
}

async function chooseMenuAction(page: Page, name: string) {
  await getButton(page, 'More').click();
  await getButton(page, name).click();
}

test('an active term appears in the translation', { tag: '@acceptance-06' }, async ({ createPerson }) => {
  const { page } = await createPerson({ language: 'en', microphone: 'ko' });
  await page.getByRole('button', { name: /^Terminology/ }).click();
  await getButton(page, 'Create a glossary').click();
  await page.getByLabel('Name', { exact: true }).fill('Dock 3');
  await getButton(page, 'Create').click();
  await addTerm(page, '용접', 'welding');
  await expect(page.getByTestId('term')).toBeVisible();

  const speakKorean = await openFaceToFace(page);
  await speakKorean();

  await expect(page.getByTestId('half-own').getByText(/^\[en\].*welding/)).toBeVisible();
});

test('a term added during a session applies before it has synced', async ({ createPerson }) => {
  const { page } = await createPerson({ language: 'en', microphone: 'ko', path: null });
  const speakKorean = await openFaceToFace(page);
  await page.route('**/sync/changes', (route) => route.abort());
  await getButton(page, 'Terminology').click();
  await addTerm(page, 'welding', '용접');
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();

  await speakKorean();

  await expect(
    page.getByTestId('half-own').getByTestId('underlined-text').filter({ hasText: 'welding' }),
  ).toBeVisible();
});

test('a glossary turned off during a session no longer applies', async ({ createPerson }) => {
  const { page, api } = await createPerson({ language: 'en', microphone: 'ko', path: null });
  await seedGlossary(api, 'Dock 3', [WELDING]);
  const speakKorean = await openFaceToFace(page);
  await getButton(page, 'Terminology').click();
  await page.getByRole('switch', { name: 'Use Dock 3' }).click();
  await page.keyboard.press('Escape');
  await expect.poll(() => fetchServerRecords(api)).toMatchObject({ glossaries: [{ active: false }] });

  await speakKorean();

  await expect(page.getByTestId('half-own').getByText(/^\[en\].*용접/)).toBeVisible();
});

test('a starter glossary shows on the Interpret tab', async ({ createPerson }) => {
  const { page } = await createPerson({ language: 'en', path: '/glossaries' });

  await getButton(page, 'Add Shipyard').click();
  await getButton(page, 'Back').click();

  await expect(page.getByText('Shipyard · 42 terms on')).toBeVisible();
});

test('a term edited offline reaches the server on reconnection', async ({ person: { page, api } }) => {
  await page.context().setOffline(true);
  await page.getByRole('button', { name: /deck/ }).click();
  await page.getByLabel('Translation', { exact: true }).fill('main deck');
  await getButton(page, 'Save').click();
  await expect(page.getByRole('button', { name: /main deck/ })).toBeVisible();

  await page.context().setOffline(false);

  await expect
    .poll(async () => (await fetchServerRecords(api)).terms)
    .toContainEqual(expect.objectContaining({ targetText: 'main deck' }));
});

test('undo restores a deleted term', async ({ person: { page } }) => {
  await page.getByRole('button', { name: /deck/ }).click();
  await getButton(page, 'Delete').click();
  await expect(page.getByRole('button', { name: /deck/ })).toBeHidden();

  await getButton(page, 'Undo').click();

  await expect(page.getByRole('button', { name: /deck/ })).toBeVisible();
});

test('undo restores a deleted glossary with its terms', async ({ person: { page } }) => {
  await chooseMenuAction(page, 'Delete');
  await page
    .getByRole('dialog', { name: 'Delete “Dock 3”?' })
    .getByRole('button', { name: 'Delete' })
    .click();

  await getButton(page, 'Undo').click();

  await expect(page.getByText('Dock 3 · 2 terms on')).toBeVisible();
});

test('a glossary can be renamed', async ({ person: { page } }) => {
  await chooseMenuAction(page, 'Rename');
  await page.getByLabel('Name', { exact: true }).fill('Dock 4');
  await page.keyboard.press('Enter');

  await expect(page.getByRole('heading', { name: 'Dock 4' })).toBeVisible();
});

test('search tolerates a typo', async ({ person: { page } }) => {
  await page.getByLabel('Search terms').fill('wleding');

  await expect(page.getByTestId('term')).toHaveText([/welding/]);
});

test('an import names the rejected rows and stores the others', async ({ person: { page } }) => {
  await chooseMenuAction(page, 'Import terms');
  await chooseImportFile(page, Buffer.from('\ufeff한국어;영어\r\n선체;hull\r\n;\r\n격벽;\r\n'));
  await expect(page.getByTestId('rejected-row')).toHaveText([/Row 4: 격벽.*The translation is missing/]);

  await getButton(page, 'Import 1 term').click();

  await expect(page.getByText('3 terms', { exact: true })).toBeVisible();
});

test('pasted rows import once their languages are swapped', async ({ person: { page } }) => {
  await chooseMenuAction(page, 'Import terms');
  await page.getByLabel('Or paste rows from a spreadsheet').fill('hull\t선체\nkeel\t용골');
  await getButton(page, 'Preview').click();
  await expect(page.getByTestId('rejected-row')).toHaveCount(2);

  await getButton(page, 'Swap languages').click();

  await expect(getButton(page, 'Import 2 terms')).toBeEnabled();
});

test('a file in CP949 gets a message that names the cause', async ({ person: { page } }) => {
  await chooseMenuAction(page, 'Import terms');

  await chooseImportFile(page, Buffer.from([0xbf, 0xeb, 0xc1, 0xa2, 0x2c, 0x61]));

  await expect(page.getByText(/not UTF-8 text.*save it as “CSV UTF-8”/)).toBeVisible();
});

test('export downloads a CSV file that Excel reads as UTF-8', async ({ person: { page } }) => {
  const downloadEvent = page.waitForEvent('download');

  await chooseMenuAction(page, 'Export as CSV');

  const download = await downloadEvent;
  expect(download.suggestedFilename()).toBe('Dock 3.csv');
  expect(await readFile(await download.path(), 'utf8')).toMatch(/^\ufeff.*"용접","welding"/s);
});
