import { formatISO } from 'date-fns/formatISO';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';

import { getErrorCode, isRetryableError } from '../api/ApiError';
import { listCompanionMessages, type CompanionMessageResponse } from '../api/generated';
import { getErrorMessage } from '../i18n/errorMessages';
import { getLanguage, i18n } from '../i18n/i18n';
import {
  cacheMessages,
  readStoredChat,
  removeOutgoingMessage,
  storeOutgoingMessage,
  type OutgoingMessage,
} from '../services/companion/chatStorage';
import { getLunarOccurrences } from '../services/companion/lunarOccurrences';
import { streamReply } from '../services/companion/streamReply';
import { announce } from '../services/feedback/announce';
import { showToast } from '../services/feedback/toasts';
import { scheduleExtraction } from './memoryExtraction';
import { loadRecords, synchronize, useSyncStore } from './syncStore';
import { getCurrentUserId, registerUserStore } from './userStores';

export const MAX_MESSAGE_LENGTH = 5_000;

interface ChatState {
  /** The server's messages, oldest first. */
  messages: CompanionMessageResponse[];
  /** Messages that the server is not known to have stored. */
  outgoingMessages: OutgoingMessage[];
  hasLoaded: boolean;
  loadErrorCode: string | null;
  hasOlder: boolean;
  isLoadingOlder: boolean;
  /** The message whose reply is being generated. */
  activeMessageId: string | null;
  replyText: string;
  draftText: string;
  /** A JPEG in base64. */
  draftImage: string | null;
}

const INITIAL_STATE: ChatState = {
  messages: [],
  outgoingMessages: [],
  hasLoaded: false,
  loadErrorCode: null,
  hasOlder: false,
  isLoadingOlder: false,
  activeMessageId: null,
  replyText: '',
  draftText: '',
  draftImage: null,
};

export const useChatStore = create<ChatState>(() => INITIAL_STATE);

/** Applies `change` unless another user has signed in since `userId` started the request. */
function updateChat(userId: string, change: Partial<ChatState>): void {
  if (userId === getCurrentUserId()) useChatStore.setState(change);
}

/** Merges `messages`, and drops the outgoing messages that are among them. */
function storeMessages(
  userId: string,
  messages: CompanionMessageResponse[],
  change: Partial<ChatState>,
): void {
  const messagesById = new Map(messages.map((message) => [message.id, message]));
  const sortedMessages = [...messagesById.values()].sort((first, second) => first.sequence - second.sequence);
  const { outgoingMessages } = useChatStore.getState();
  outgoingMessages
    .filter(({ id }) => messagesById.has(id))
    .forEach(({ id }) => removeOutgoingMessage(userId, id));
  cacheMessages(userId, sortedMessages);
  updateChat(userId, {
    ...change,
    messages: sortedMessages,
    outgoingMessages: outgoingMessages.filter(({ id }) => !messagesById.has(id)),
  });
}

/** Replaces the history with its newest page, which also renews the signed photo URLs. */
export async function refreshMessages(): Promise<void> {
  const userId = getCurrentUserId();
  if (userId === null) return;
  const knownIds = new Set(useChatStore.getState().messages.map(({ id }) => id));
  updateChat(userId, { loadErrorCode: null });
  try {
    const { data } = await listCompanionMessages();
    if (userId !== getCurrentUserId()) return;
    const oldestSequence = data.messages[0]?.sequence ?? 0;
    const receivedMeanwhile = useChatStore
      .getState()
      .messages.filter(({ id, sequence }) => !knownIds.has(id) && sequence > oldestSequence);
    storeMessages(userId, [...data.messages, ...receivedMeanwhile], {
      hasOlder: data.hasOlder,
      hasLoaded: true,
    });
  } catch (error) {
    updateChat(userId, { loadErrorCode: getErrorCode(error) });
  }
}

export async function loadOlderMessages(): Promise<void> {
  const userId = getCurrentUserId();
  const { messages, hasOlder, isLoadingOlder } = useChatStore.getState();
  const before = messages[0]?.sequence;
  if (userId === null || !hasOlder || isLoadingOlder) return;
  updateChat(userId, { isLoadingOlder: true });
  try {
    const { data } = await listCompanionMessages({ query: { before } });
    const currentMessages = useChatStore.getState().messages;
    // After a refresh in the meantime, this page would leave a gap.
    if (currentMessages[0]?.sequence === before) {
      updateChat(userId, { messages: [...data.messages, ...currentMessages], hasOlder: data.hasOlder });
    }
  } catch (error) {
    showToast({ message: getErrorMessage(error), tone: 'error' });
  } finally {
    updateChat(userId, { isLoadingOlder: false });
  }
}

export function setDraftText(draftText: string): void {
  useChatStore.setState({ draftText });
}

/** Adds `text` to the composer on its own line, and keeps what the user has typed. */
export function appendDraftText(text: string): void {
  const { draftText } = useChatStore.getState();
  if (!draftText.includes(text)) setDraftText(`${draftText}\n${text}`.trimStart());
}

export function setDraftImage(draftImage: string | null): void {
  useChatStore.setState({ draftImage });
}

/** `image` is a JPEG in base64. The message is stored on the device first, so that a failure loses nothing. */
export async function sendMessage(text: string, image: string | null = null): Promise<void> {
  const userId = getCurrentUserId();
  if (userId === null) return;
  const message = {
    id: randomUUID(),
    text,
    image,
    language: getLanguage(),
    createdAt: new Date().toISOString(),
  };
  storeOutgoingMessage(userId, message);
  updateChat(userId, { outgoingMessages: [...useChatStore.getState().outgoingMessages, message] });
  await requestReply(userId, message);
}

export async function sendDraft(): Promise<void> {
  const { draftText, draftImage, activeMessageId } = useChatStore.getState();
  if (activeMessageId !== null) return;
  useChatStore.setState({ draftText: '', draftImage: null });
  await sendMessage(draftText.trim(), draftImage);
}

/** Sends an unanswered message again under the same id, which the server stores and answers once. */
export async function retryMessage(messageId: string): Promise<void> {
  const userId = getCurrentUserId();
  const { messages, outgoingMessages, activeMessageId } = useChatStore.getState();
  const message = [...outgoingMessages, ...messages].find(({ id }) => id === messageId);
  if (userId === null || activeMessageId !== null || !message) return;
  await requestReply(userId, { image: null, ...message });
}

/** A memory that was just deleted or edited must reach the server before the next prompt is built. */
async function pushMemoryChanges(): Promise<void> {
  if (useSyncStore.getState().batches.some(({ collection }) => collection === 'memories'))
    await synchronize();
}

async function requestReply(userId: string, message: OutgoingMessage): Promise<void> {
  const { id, text, image } = message;
  updateChat(userId, { activeMessageId: id, replyText: '' });
  try {
    await pushMemoryChanges();
    const now = new Date();
    const localDate = formatISO(now, { representation: 'date' });
    const lunarOccurrences = await getLunarOccurrences(await loadRecords('memories'), now);
    const exchange = await streamReply(
      { id, text, image, language: getLanguage(), localDate, lunarOccurrences },
      (replyText) => updateChat(userId, { replyText }),
    );
    if (userId !== getCurrentUserId()) return;
    const messages = [...useChatStore.getState().messages, exchange.message, exchange.reply];
    storeMessages(userId, messages, { activeMessageId: null });
    announce(exchange.reply.text);
    scheduleExtraction();
  } catch (error) {
    if (userId !== getCurrentUserId()) return;
    updateChat(userId, { activeMessageId: null });
    const isRefused = !isRetryableError(error);
    if (isRefused) returnToDraft(userId, message);
    // For any other failure, the message's own retry button says enough.
    if (isRefused || getErrorCode(error) === 'rate_limited') {
      showToast({ message: getErrorMessage(error), tone: 'error' });
    } else {
      announce(i18n.t('companion.notAnswered'));
    }
  }
}

/** Moves a message that the server refuses for good back into the composer. */
function returnToDraft(userId: string, message: OutgoingMessage): void {
  const { outgoingMessages, draftText, draftImage } = useChatStore.getState();
  removeOutgoingMessage(userId, message.id);
  updateChat(userId, {
    outgoingMessages: outgoingMessages.filter(({ id }) => id !== message.id),
    draftText: `${message.text}\n${draftText}`.trim(),
    draftImage: draftImage ?? message.image,
  });
}

registerUserStore({
  async load(userId) {
    const storedChat = await readStoredChat(userId);
    const { hasLoaded, messages } = useChatStore.getState();
    // The server's answer can arrive before the device's copy, and is newer.
    updateChat(userId, hasLoaded ? { ...storedChat, messages } : storedChat);
  },
  reset: () => useChatStore.setState(INITIAL_STATE, true),
  async transfer({ sourceUserId, targetUserId, reason }) {
    const { outgoingMessages } = await readStoredChat(sourceUserId);
    // A merge moves the server's messages too. After a copy, an id can still belong to the source user.
    const messages = outgoingMessages.map((message) =>
      reason === 'merge' ? message : { ...message, id: randomUUID() },
    );
    messages.forEach((message) => storeOutgoingMessage(targetUserId, message));
    updateChat(targetUserId, {
      outgoingMessages: [...useChatStore.getState().outgoingMessages, ...messages],
    });
  },
});
