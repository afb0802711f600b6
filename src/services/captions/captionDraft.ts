import { z } from 'zod';

import { listKeys, readItems, removeItems, writeItems } from '../storage/deviceStorage';
import { parseValue, serializeValue } from '../storage/storedValue';
import { type Caption, captionSchema } from './caption';

const KEY_PREFIX = 'captionDraft.';
/** A change rewrites one page, so its cost does not grow with the session. */
const PAGE_LENGTH = 50;
const pageFormat = { version: 1, schema: z.array(captionSchema) };

/** The requests and the audio of the previous run are gone. */
const RESTORED_STATES: Record<Caption['state'], Caption['state']> = {
  translated: 'translated',
  translating: 'translationFailed',
  translationFailed: 'translationFailed',
  transcribing: 'gap',
  transcriptionFailed: 'gap',
  gap: 'gap',
};

function serializePage(captions: readonly Caption[], page: number): [string, string] {
  const pageCaptions = captions.slice(page * PAGE_LENGTH, (page + 1) * PAGE_LENGTH);
  return [KEY_PREFIX + page, serializeValue(pageFormat, pageCaptions)];
}

export function writeDraftPage(
  userId: string,
  captions: readonly Caption[],
  changedIndex: number,
): Promise<void> {
  return writeItems(userId, [serializePage(captions, Math.floor(changedIndex / PAGE_LENGTH))]);
}

export function writeDraft(userId: string, captions: readonly Caption[]): Promise<void> {
  const length = Math.ceil(captions.length / PAGE_LENGTH);
  return writeItems(
    userId,
    Array.from({ length }, (_, page) => serializePage(captions, page)),
  );
}

/** Returns captions with consecutive indices; those of an unreadable page become gaps. */
export async function readDraft(userId: string): Promise<Caption[]> {
  const pages = await readItems(userId, await listKeys(userId, KEY_PREFIX));
  const stored = pages
    .flatMap((page) => parseValue(pageFormat, page) ?? [])
    .sort((a, b) => a.index - b.index);

  const captions: Caption[] = [];
  for (const caption of stored) {
    while (captions.length < caption.index) {
      captions.push({ ...caption, index: captions.length, state: 'gap', text: '', translations: {} });
    }
    captions.push({ ...caption, state: RESTORED_STATES[caption.state], isComplete: true });
  }
  return captions;
}

export async function removeDraft(userId: string): Promise<void> {
  await removeItems(userId, await listKeys(userId, KEY_PREFIX));
}
