/** Keeps the end of the chat and every unanswered message on the device. */
import { z } from 'zod';

import type { CompanionMessageResponse } from '../../api/generated';
import { LANGUAGE_CODES } from '../../constants/languages';
import { listKeys } from '../storage/deviceStorage';
import { createStoredValue } from '../storage/storedValue';

/** 20 messages of the maximum length stay under the size limit of one stored value. */
const CACHED_MESSAGE_COUNT = 20;
const OUTGOING_KEY_PREFIX = 'companion.outgoing.';

const outgoingMessageSchema = z.object({
  id: z.string(),
  text: z.string(),
  /** A JPEG in base64. */
  image: z.string().nullable(),
  language: z.enum(LANGUAGE_CODES),
  createdAt: z.string(),
});

export type OutgoingMessage = z.infer<typeof outgoingMessageSchema>;

const cachedMessages = createStoredValue<CompanionMessageResponse[]>('companion.messages', {
  version: 1,
  schema: z.array(
    z.object({
      id: z.string(),
      sequence: z.number(),
      role: z.enum(['user', 'ai']),
      text: z.string(),
      language: z.enum(LANGUAGE_CODES),
      replyToId: z.string().nullable(),
      imageUrl: z.string().nullable(),
      audioUrl: z.string().nullable(),
      songId: z.string().nullable(),
      createdAt: z.string(),
    }),
  ),
});

/** Each outgoing message has its own key, because one photo can fill a stored value. */
function getOutgoingValue(key: string) {
  return createStoredValue(key, { version: 1, schema: outgoingMessageSchema });
}

/** The storage layer has already shown the failure, and the chat works without its copy on the device. */
function ignoreWriteFailure(): void {}

export async function readStoredChat(userId: string) {
  const keys = await listKeys(userId, OUTGOING_KEY_PREFIX);
  const outgoingMessages = await Promise.all(keys.map((key) => getOutgoingValue(key).read(userId)));
  return {
    messages: (await cachedMessages.read(userId)) ?? [],
    outgoingMessages: outgoingMessages
      .filter((message) => message !== null)
      .sort((first, second) => first.createdAt.localeCompare(second.createdAt)),
  };
}

export function cacheMessages(userId: string, messages: CompanionMessageResponse[]): void {
  cachedMessages.write(userId, messages.slice(-CACHED_MESSAGE_COUNT)).catch(ignoreWriteFailure);
}

export function storeOutgoingMessage(userId: string, message: OutgoingMessage): void {
  getOutgoingValue(OUTGOING_KEY_PREFIX + message.id)
    .write(userId, message)
    .catch(ignoreWriteFailure);
}

export function removeOutgoingMessage(userId: string, messageId: string): void {
  getOutgoingValue(OUTGOING_KEY_PREFIX + messageId)
    .remove(userId)
    .catch(ignoreWriteFailure);
}
