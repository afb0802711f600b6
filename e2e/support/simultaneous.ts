import type { Page } from '@playwright/test';

import type { Caption } from '../../src/services/captions/caption';
import { expect, type Person } from './fixtures';

export const LISTEN_PATH = '/listen';

export type CaptionFields = Partial<Caption> & Pick<Caption, 'text'>;

/** Sets what the fake transcriber returns for this person's next segments. */
export async function scriptSegments({ api }: Person, texts: string[]): Promise<void> {
  const transcripts = texts.map((text) => ({ text, language: 'ko' }));
  await expect(await api.put('/dev/transcripts', { data: { transcripts } })).toBeOK();
}

export async function startListening({ page, t }: Person): Promise<void> {
  await page.getByRole('button', { name: t('simultaneous.start') }).click();
}

function storeValue(page: Page, key: string, value: string): Promise<void> {
  return page.evaluate(
    (entry) =>
      new Promise<void>((resolve) => {
        const request = indexedDB.open('maju');
        request.onsuccess = () => {
          const transaction = request.result.transaction('values', 'readwrite');
          transaction.objectStore('values').put(entry.value, entry.key);
          transaction.oncomplete = () => resolve();
        };
      }),
    { key, value },
  );
}

/** Reopens the Listen live screen with a draft of up to 50 captions, as after a crash. */
export async function restoreDraft(
  person: Person,
  fields: CaptionFields[],
  startOffsetMs = 0,
): Promise<void> {
  const { page, t, credentials } = person;
  const captions = fields.map((caption, index): Caption => ({
    index,
    state: 'translated',
    isComplete: true,
    sourceLang: 'ko',
    translations: {},
    startedAt: Date.now() - (fields.length - index) * 5000,
    offsetMs: startOffsetMs + index * 5000,
    durationMs: 5000,
    ...caption,
  }));
  await expect(page.getByText(t('simultaneous.emptyTitle'))).toBeVisible();
  await storeValue(
    page,
    `${credentials.userId}/captionDraft.0`,
    JSON.stringify({ version: 1, data: captions }),
  );
  await page.reload();
  await expect(page.getByTestId('caption').first()).toBeAttached();
}
