import { randomUUID } from 'expo-crypto';

import type { LanguageCode } from '../constants/languages';
import { getLanguage } from '../i18n/i18n';
import { createDefaultTitle, getTranscriptDurationMs } from '../services/notes/transcript';
import { createChanges, type Change } from '../services/sync/changes';
import type { Conversation, Utterance } from '../services/sync/records';
import { commitChanges, deleteRecords, updateRecord } from './syncStore';

export type NewUtterance = Pick<
  Utterance,
  'sourceLang' | 'text' | 'translations' | 'startedAt' | 'durationMs'
>;

export type NewConversation = {
  mode: 'onePhone' | 'simultaneous';
  /** The user's language is first. */
  languages: readonly LanguageCode[];
  /** Defaults to the start of the first line. */
  title?: string;
  utterances: readonly NewUtterance[];
};

/** Stores the conversation on the device, requests its summary, and returns its id. Works offline. */
export async function saveConversation({
  mode,
  languages,
  title,
  utterances,
}: NewConversation): Promise<string> {
  const id = randomUUID();
  const lines = utterances.map(({ sourceLang, text, translations, startedAt, durationMs }): Utterance => ({
    id: randomUUID(),
    conversationId: id,
    speakerName: null,
    sourceLang,
    text,
    translations,
    startedAt,
    durationMs: Math.round(durationMs),
  }));
  const conversation: Conversation = {
    id,
    mode,
    languages: [...languages],
    title: title ?? createDefaultTitle(lines, getLanguage()),
    summary: null,
    actionItems: [],
    summaryState: 'none',
    summaryLanguage: getLanguage(),
    utteranceCount: lines.length,
    durationMs: getTranscriptDurationMs(lines),
    createdAt: lines.at(0)?.startedAt ?? new Date().toISOString(),
  };
  // The outbox keeps this order, so the summary starts only when the whole transcript has arrived.
  await commitChanges([
    ...createChanges('create', 'conversations', [conversation]),
    ...createChanges('create', 'utterances', lines),
    createSummaryRequest(id),
  ]);
  return id;
}

/** Asks for the summary and the missing translations in the interface language. */
export function requestSummary(conversation: Conversation): Promise<void> {
  return commitChanges([createSummaryRequest(conversation.id)]);
}

export function renameConversation(conversation: Conversation, title: string): Promise<void> {
  return updateRecord('conversations', conversation, { title: title.trim() });
}

export function deleteConversation(conversation: Conversation): Promise<void> {
  return deleteRecords('conversations', [conversation]);
}

function createSummaryRequest(id: string): Change {
  const records = [{ id, summaryState: 'pending', summaryLanguage: getLanguage() }];
  return { collection: 'conversations', parentId: null, operation: 'update', records };
}
