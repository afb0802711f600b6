import { randomUUID } from 'node:crypto';

import type { ChangeBatch, ChangePage } from '../../src/api/generated';
import type { Conversation } from '../../src/services/sync/records';
import { buildConversation } from '../../test/syncRecords';
import { expect, type Account } from './fixtures';

const BATCH_SIZE = 1_000;
const LINE_INTERVAL_MS = 110_000;
const LINES = [
  {
    sourceLang: 'ko',
    text: '오늘 어디부터 시작할까요?',
    translations: { en: 'Where should we start today?' },
  },
  {
    sourceLang: 'en',
    text: 'Check the welding on block three first.',
    translations: { ko: '3번 블록 용접부터 확인해 주세요.' },
  },
  {
    sourceLang: 'ko',
    text: '두 군데는 다시 해야 합니다.',
    translations: { en: 'Two places need to be redone.' },
  },
  {
    sourceLang: 'en',
    text: 'Can you finish before Thursday?',
    translations: { ko: '목요일 전에 끝낼 수 있나요?' },
  },
];

/** Sends a change as another device of the account would. */
export async function pushBatch({ api }: Account, batch: Omit<ChangeBatch, 'id'>): Promise<void> {
  const response = await api.post('/sync/changes', { data: { id: randomUUID(), ...batch } });
  expect(await response.json()).toEqual({ refusals: [] });
}

export async function pullFirstPage({ api }: Account): Promise<ChangePage> {
  return (await api.get('/sync/changes')).json();
}

/** Uploads a note with `utteranceCount` lines, and requests its summary. */
export async function seedNote(account: Account, fields: Partial<Conversation> = {}): Promise<Conversation> {
  const note = buildConversation({ createdAt: new Date().toISOString(), ...fields });
  const lines = Array.from({ length: note.utteranceCount }, (_value, index) => ({
    ...LINES[index % LINES.length],
    id: randomUUID(),
    speakerName: note.mode === 'room' ? ['민수', 'Alex'][index % 2] : null,
    startedAt: new Date(Date.parse(note.createdAt) + index * LINE_INTERVAL_MS).toISOString(),
    durationMs: 3_000,
  }));
  const summaryRequest = { id: note.id, summaryState: 'pending' };
  await pushBatch(account, { collection: 'conversations', operation: 'create', records: [note] });
  for (let start = 0; start < lines.length; start += BATCH_SIZE) {
    const records = lines.slice(start, start + BATCH_SIZE);
    await pushBatch(account, { collection: 'utterances', parentId: note.id, operation: 'create', records });
  }
  if (note.summaryState === 'none') {
    await pushBatch(account, { collection: 'conversations', operation: 'update', records: [summaryRequest] });
  }
  return note;
}
