import { randomUUID } from 'expo-crypto';
import { AppState } from 'react-native';
import { z } from 'zod';

import { translateText, type RoomServerMessage } from '../../api/generated';
import { openSocket } from '../../api/openSocket';
import type { LanguageCode } from '../../constants/languages';
import { transcribeSamples } from '../../services/audio';
import { EchoFilter } from '../../services/rooms/echoFilter';
import { listSpokenTexts, listTargetLanguages } from '../../services/rooms/listeners';
import { getRoomSocketPath, RoomConnection } from '../../services/rooms/RoomConnection';
import {
  pendingUtteranceSchema,
  UtteranceOutbox,
  type PendingUtterance,
  type Translations,
} from '../../services/rooms/UtteranceOutbox';
import { createStoredValue } from '../../services/storage/storedValue';
import { createEmitter } from '../../utils/createEmitter';
import { useConnectivityStore } from '../connectivityStore';
import { getUnsyncedTerms } from '../syncStore';
import { getCurrentUserId, registerUserStore } from '../userStores';
import { initialRoomState, reduceRoomMessage, selectOwnLanguage, useRoomStore } from './roomStore';

const CONTEXT_TURN_COUNT = 4;
const OUTBOX_FORMAT = { version: 1, schema: z.array(pendingUtteranceSchema) };

export interface RoomSession {
  roomId: string;
  connection: RoomConnection;
  outbox: UtteranceOutbox;
  echoFilter: EchoFilter;
  start(): Promise<void>;
  close(): void;
}

let session: RoomSession | null = null;
const messages = createEmitter<RoomServerMessage>();

/** Calls `listener` with each server message, after the room store has applied it. */
export const subscribeToRoomMessages = messages.subscribe;

export function getRoomSession(): RoomSession | null {
  return session;
}

async function translateForListeners(text: string, source: LanguageCode): Promise<Translations> {
  const { room, utterances } = useRoomStore.getState();
  const targets = room ? listTargetLanguages(room, source) : [];
  if (targets.length === 0) {
    return {};
  }
  const context = utterances
    .slice(-CONTEXT_TURN_COUNT)
    .map((utterance) => ({ language: utterance.sourceLang, text: utterance.text }));
  const { data } = await translateText({
    body: { text, source, targets, context, terms: getUnsyncedTerms(), roomId: room?.id },
  });
  return data.translations;
}

function handleMessage({ outbox, echoFilter }: RoomSession, message: RoomServerMessage): void {
  const { room } = useRoomStore.getState();
  if (message.type === 'utterance' && room) {
    echoFilter.recordTranslations(listSpokenTexts(room, message.utterance));
  }
  outbox.handleMessage(message);
  useRoomStore.setState((state) => reduceRoomMessage(state, message));
  messages.emit(message);
}

/** A socket can die silently when the network changes or the system suspends the app. */
function watchInterruptions(connection: RoomConnection): () => void {
  const unsubscribe = useConnectivityStore.subscribe((state, previous) => {
    if (state.isOnline !== previous.isOnline) {
      void connection.connect();
    }
  });
  const subscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active' && useRoomStore.getState().status === 'reconnecting') {
      void connection.connect();
    }
  });
  return () => {
    unsubscribe();
    subscription.remove();
  };
}

function createSession(roomId: string, userId: string): RoomSession {
  const storedOutbox = createStoredValue(`roomOutbox.${roomId}`, OUTBOX_FORMAT);

  function savePendingUtterances(pendingUtterances: PendingUtterance[]): void {
    useRoomStore.setState({ pendingUtterances });
    // Recordings stay in memory; an utterance is saved once it has text.
    const texts = pendingUtterances.filter(({ text }) => text !== null);
    const write = texts.length > 0 ? storedOutbox.write(userId, texts) : storedOutbox.remove(userId);
    // Device storage reports a failed write to the user.
    write.catch(() => undefined);
  }

  const connection = new RoomConnection({
    openSocket: (lastUtteranceId) => openSocket(getRoomSocketPath(roomId, lastUtteranceId)),
    onMessage: (message) => handleMessage(newSession, message),
    onStatusChange(status) {
      useRoomStore.setState({ status });
      outbox.setConnected(status === 'connected');
    },
    onRefusal: (refusalCode) => useRoomStore.setState({ refusalCode, speakingUserIds: [] }),
  });
  const outbox = new UtteranceOutbox({
    createId: randomUUID,
    transcribe: async (samples, language) =>
      (await transcribeSamples(samples, { languages: [language], roomId })).text,
    translate: translateForListeners,
    send: (message) => connection.send(message),
    onChange(pendingUtterances) {
      if (session === newSession) {
        savePendingUtterances(pendingUtterances);
      }
    },
  });
  const stopWatching = watchInterruptions(connection);
  const newSession: RoomSession = {
    roomId,
    connection,
    outbox,
    echoFilter: new EchoFilter(),
    async start() {
      outbox.restore((await storedOutbox.read(userId).catch(() => null)) ?? []);
      await connection.connect();
    },
    close() {
      stopWatching();
      connection.close();
    },
  };
  return newSession;
}

/** Disconnects without leaving: the user counts as a participant until the presence timeout. */
function closeRoom(): void {
  const closingSession = session;
  session = null;
  closingSession?.close();
  useRoomStore.setState(initialRoomState);
}

/** Connects to a room that the user has joined, in place of the open one. Returns the function that closes it. */
export function openRoom(roomId: string): () => void {
  closeRoom();
  const userId = getCurrentUserId();
  const newSession = userId === null ? null : createSession(roomId, userId);
  session = newSession;
  void newSession?.start();
  return () => {
    // A screen that is sliding out unmounts after the next room has opened.
    if (session === newSession) {
      closeRoom();
    }
  };
}

export function sendText(text: string): void {
  session?.outbox.addText(text.trim(), selectOwnLanguage(useRoomStore.getState()));
}

registerUserStore({ reset: closeRoom });
