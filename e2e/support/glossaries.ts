import { randomUUID } from 'node:crypto';

import { expect, type APIRequestContext, type Page } from '@playwright/test';

import type { ChangePage } from '../../src/api/generated';
import type { TermDraft } from '../../src/services/glossaries/termDraft';

type TermSeed = Pick<TermDraft, 'sourceText' | 'targetText'> & Partial<TermDraft>;

export const WELDING: TermSeed = { sourceText: '용접', targetText: 'welding' };

/** Creates an active glossary on the server and returns its id. Terms default to Korean and English. */
export async function seedGlossary(api: APIRequestContext, name: string, terms: TermSeed[]): Promise<string> {
  const glossaryId = randomUUID();
  const createdAt = new Date().toISOString();
  const termRecords = terms.map((term) => ({
    id: randomUUID(),
    createdAt,
    sourceLang: 'ko',
    targetLang: 'en',
    ...term,
  }));
  for (const batch of [
    { collection: 'glossaries', records: [{ id: glossaryId, createdAt, name, active: true }] },
    { collection: 'terms', parentId: glossaryId, records: termRecords },
  ]) {
    const response = await api.post('/sync/changes', {
      data: { id: randomUUID(), operation: 'create', ...batch },
    });
    expect(await response.json()).toEqual({ refusals: [] });
  }
  return glossaryId;
}

export async function fetchServerRecords(api: APIRequestContext): Promise<ChangePage> {
  return (await api.get('/sync/changes')).json();
}

export function getButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

/** Adds a term from the Glossary screen or the in-session sheet. */
export async function addTerm(page: Page, sourceText: string, targetText: string): Promise<void> {
  await getButton(page, 'Add a term').click();
  await page.getByLabel('Term', { exact: true }).fill(sourceText);
  await page.getByLabel('Translation', { exact: true }).fill(targetText);
  await getButton(page, 'Save').click();
  await expect(page.getByLabel('Term', { exact: true })).toBeHidden();
}

export async function chooseImportFile(page: Page, buffer: Buffer): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose a CSV or TSV file').click();
  await (await fileChooser).setFiles({ name: 'terms.csv', mimeType: 'text/csv', buffer });
}
