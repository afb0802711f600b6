import { isSameDay } from 'date-fns/isSameDay';

import { getApiUrl } from '../../api/apiClient';
import type { CompanionMessageResponse } from '../../api/generated';
import type { LanguageCode } from '../../constants/languages';
import type { OutgoingMessage } from '../../services/companion/chatStorage';
import type { Memory } from '../../services/sync/records';

interface MessageContent {
  id: string;
  text: string;
  language: LanguageCode;
}

export type ChatRow =
  | { type: 'day'; id: string; date: string }
  | ({ type: 'own'; imageUri: string | null; isUnanswered: boolean } & MessageContent)
  | ({ type: 'reply' } & MessageContent)
  | ({ type: 'song'; songId: string } & MessageContent)
  | { type: 'memory'; id: string; memory: Memory }
  | { type: 'typing'; id: string };

export type ChatRowOf<Type extends ChatRow['type']> = Extract<ChatRow, { type: Type }>;

interface ChatContent {
  messages: readonly CompanionMessageResponse[];
  outgoingMessages: readonly OutgoingMessage[];
  activeMessageId: string | null;
  memories: readonly Memory[];
}

export function toImageUri(base64Jpeg: string): string {
  return `data:image/jpeg;base64,${base64Jpeg}`;
}

/** Lays the chat out from top to bottom. A memory follows the exchange in which it was stated. */
export function buildChatRows({
  messages,
  outgoingMessages,
  activeMessageId,
  memories,
}: ChatContent): ChatRow[] {
  const answeredIds = new Set(messages.map(({ replyToId }) => replyToId));
  const storedIds = new Set(messages.map(({ id }) => id));
  const statedMemories = memories.filter(
    ({ sourceMessageId }) => sourceMessageId && storedIds.has(sourceMessageId),
  );
  const rows: ChatRow[] = [];
  let previousDate: string | null = null;

  function addDay(date: string) {
    if (previousDate === null || !isSameDay(previousDate, date))
      rows.push({ type: 'day', id: `day-${date}`, date });
    previousDate = date;
  }

  function addMemories(messageId: string | null) {
    for (const memory of statedMemories.filter(({ sourceMessageId }) => sourceMessageId === messageId)) {
      rows.push({ type: 'memory', id: memory.id, memory });
    }
  }

  function addOwnMessage({ id, text, language }: MessageContent, imageUri: string | null) {
    const isUnanswered = !answeredIds.has(id) && id !== activeMessageId;
    rows.push({ type: 'own', id, text, language, imageUri, isUnanswered });
    if (!answeredIds.has(id)) addMemories(id);
  }

  for (const message of messages) {
    const { id, text, language, songId } = message;
    addDay(message.createdAt);
    if (message.role === 'user') {
      addOwnMessage(message, message.imageUrl && getApiUrl(message.imageUrl));
    } else {
      rows.push(
        songId ? { type: 'song', id, text, language, songId } : { type: 'reply', id, text, language },
      );
      addMemories(message.replyToId);
    }
  }
  for (const message of outgoingMessages.filter(({ id }) => !storedIds.has(id))) {
    addDay(message.createdAt);
    addOwnMessage(message, message.image && toImageUri(message.image));
  }
  if (activeMessageId !== null) rows.push({ type: 'typing', id: 'typing' });
  return rows;
}
