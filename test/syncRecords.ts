import { randomUUID } from 'node:crypto';

import type { Conversation, Glossary, Memory, MemoryDate, Term } from '../src/services/sync/records';

const CREATED_AT = '2027-01-04T00:00:00.000Z';

export function buildGlossary(fields: Partial<Glossary> = {}): Glossary {
  return { id: randomUUID(), name: 'Shipyard', active: true, createdAt: CREATED_AT, ...fields };
}

export function buildTerm(glossaryId: string, fields: Partial<Term> = {}): Term {
  return {
    id: randomUUID(),
    glossaryId,
    sourceLang: 'ko',
    sourceText: '용접',
    targetLang: 'en',
    targetText: 'welding',
    note: null,
    createdAt: CREATED_AT,
    ...fields,
  };
}

export function buildConversation(fields: Partial<Conversation> = {}): Conversation {
  return {
    id: randomUUID(),
    mode: 'onePhone',
    languages: ['en', 'ko'],
    title: 'Block three inspection',
    summary: null,
    actionItems: [],
    summaryState: 'none',
    summaryLanguage: 'en',
    utteranceCount: 8,
    durationMs: 840_000,
    createdAt: CREATED_AT,
    ...fields,
  };
}

export function buildMemory(fields: Partial<Memory> = {}): Memory {
  return {
    id: randomUUID(),
    kind: 'fact',
    text: 'Does not eat pork',
    date: null,
    recurring: false,
    occasion: 'other',
    source: 'manual',
    sourceMessageId: null,
    createdAt: CREATED_AT,
    ...fields,
  };
}

/** Builds a yearly birthday, by default on May 3 of the solar calendar. */
export function buildDateMemory(date: Partial<MemoryDate> = {}, fields: Partial<Memory> = {}): Memory {
  return buildMemory({
    kind: 'date',
    text: 'Sister’s birthday',
    date: { calendar: 'solar', year: null, month: 5, day: 3, isLeapMonth: false, ...date },
    recurring: true,
    occasion: 'birthday',
    ...fields,
  });
}
