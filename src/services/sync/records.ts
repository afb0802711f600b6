import { z } from 'zod';

import { LANGUAGE_CODES } from '../../constants/languages';

/** The server refuses a record that exceeds one of these limits. Lengths count characters. */
export const RECORD_LIMITS = {
  glossaryNameLength: 100,
  memoryTextLength: 500,
  termNoteLength: 500,
  termTextLength: 200,
  termsPerGlossary: 20_000,
  titleLength: 200,
} as const;

export const CALENDARS = ['solar', 'koreanLunar', 'chineseLunar', 'vietnameseLunar'] as const;
export const OCCASIONS = ['birthday', 'anniversary', 'other'] as const;

const languageSchema = z.enum(LANGUAGE_CODES);

const conversationSchema = z.object({
  id: z.string(),
  mode: z.enum(['onePhone', 'room', 'simultaneous']),
  /** The owner's language is first. */
  languages: z.array(languageSchema),
  title: z.string(),
  summary: z.string().nullable(),
  actionItems: z.array(z.string()),
  summaryState: z.enum(['none', 'pending', 'done', 'failed']),
  summaryLanguage: languageSchema,
  utteranceCount: z.number(),
  durationMs: z.number(),
  createdAt: z.string(),
});

const utteranceSchema = z.object({
  id: z.string(),
  conversationId: z.string(),
  speakerName: z.string().nullable(),
  sourceLang: languageSchema,
  text: z.string(),
  translations: z.partialRecord(languageSchema, z.string()),
  startedAt: z.string(),
  durationMs: z.number(),
});

const glossarySchema = z.object({
  id: z.string(),
  name: z.string(),
  active: z.boolean(),
  createdAt: z.string(),
});

const termSchema = z.object({
  id: z.string(),
  glossaryId: z.string(),
  sourceLang: languageSchema,
  sourceText: z.string(),
  targetLang: languageSchema,
  targetText: z.string(),
  note: z.string().nullable(),
  createdAt: z.string(),
});

const memoryDateSchema = z.object({
  calendar: z.enum(CALENDARS),
  year: z.number().nullable(),
  month: z.number(),
  day: z.number(),
  isLeapMonth: z.boolean(),
});

const memorySchema = z.object({
  id: z.string(),
  kind: z.enum(['fact', 'date']),
  text: z.string(),
  date: memoryDateSchema.nullable(),
  recurring: z.boolean(),
  occasion: z.enum(OCCASIONS),
  source: z.enum(['auto', 'manual']),
  sourceMessageId: z.string().nullable(),
  createdAt: z.string(),
});

export type Conversation = z.infer<typeof conversationSchema>;
export type Utterance = z.infer<typeof utteranceSchema>;
export type Glossary = z.infer<typeof glossarySchema>;
export type Term = z.infer<typeof termSchema>;
export type Memory = z.infer<typeof memorySchema>;
export type MemoryDate = z.infer<typeof memoryDateSchema>;

export const RECORD_SCHEMAS = {
  conversations: conversationSchema,
  utterances: utteranceSchema,
  glossaries: glossarySchema,
  terms: termSchema,
  memories: memorySchema,
};

export const COLLECTION_NAMES = ['conversations', 'utterances', 'glossaries', 'terms', 'memories'] as const;
export type CollectionName = (typeof COLLECTION_NAMES)[number];
export type RecordOf<Name extends CollectionName> = z.infer<(typeof RECORD_SCHEMAS)[Name]>;

/** A complete record or, in an update, its id and the changed fields. */
export type RecordFields = { id: string; [field: string]: unknown };

/** The unit that the device stores and loads: a collection, or one parent's records in it. */
export type Partition = { collection: CollectionName; parentId: string | null };

const CHILD_COLLECTIONS: Partial<Record<CollectionName, CollectionName>> = {
  conversations: 'utterances',
  glossaries: 'terms',
};

export function getPartition(collection: CollectionName, record: RecordFields): Partition {
  const parentId = record.conversationId ?? record.glossaryId;
  return { collection, parentId: typeof parentId === 'string' ? parentId : null };
}

export function getChildPartition(collection: CollectionName, recordId: string): Partition | undefined {
  const childCollection = CHILD_COLLECTIONS[collection];
  return childCollection && { collection: childCollection, parentId: recordId };
}

export function getPartitionKey({ collection, parentId }: Partition): string {
  return `${collection}/${parentId ?? 'all'}`;
}
