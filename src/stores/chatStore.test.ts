import { randomUUID } from 'node:crypto';

import { buildExchange, buildMessage } from '../../test/companionRecords';
import { installFakeHttp, type Reply } from '../../test/fakeHttp';
import { buildMemory } from '../../test/syncRecords';
import { ApiError } from '../api/ApiError';
import { streamReply } from '../services/companion/streamReply';
import {
  appendDraftText,
  loadOlderMessages,
  refreshMessages,
  retryMessage,
  sendDraft,
  sendMessage,
  setDraftImage,
  setDraftText,
  useChatStore,
} from './chatStore';
import { restoreSession, startSession } from './sessionStore';
import { createRecords } from './syncStore';
import { resetUserStores } from './userStores';

jest.mock('../services/companion/streamReply');
jest.mock('./memoryExtraction');

async function startNewUser(): Promise<void> {
  await startSession({ userId: randomUUID(), token: 'token', refreshToken: 'refresh' });
}

async function restartApp(): Promise<void> {
  resetUserStores();
  await restoreSession();
}

function listSequences(): number[] {
  return useChatStore.getState().messages.map(({ sequence }) => sequence);
}

function buildPage(sequences: number[], hasOlder = false): Reply {
  return { status: 200, body: { messages: sequences.map((sequence) => buildMessage(sequence)), hasOlder } };
}

/** The sync store's requests fail, as they do offline. */
function serveMessagePages(getPage: () => Reply | Promise<Reply>): void {
  installFakeHttp(({ route }) => (route.startsWith('GET /companion/messages') ? getPage() : 'network'));
}

beforeEach(async () => {
  installFakeHttp(() => 'network');
  jest
    .mocked(streamReply)
    .mockReset()
    .mockImplementation(async ({ id }) => buildExchange(10, { id }));
  await startNewUser();
});

afterEach(resetUserStores);

test('a memory change reaches the server before the next message', async () => {
  const events: string[] = [];
  installFakeHttp(async ({ route }) => {
    await new Promise(setImmediate);
    events.push(route);
    return route === 'POST /sync/changes' ? { status: 200, body: { refusals: [] } } : 'network';
  });
  jest.mocked(streamReply).mockImplementation(async () => buildExchange(events.push('message')));
  await createRecords('memories', [buildMemory()]);

  await sendMessage('Hello');

  expect(events.slice(0, events.indexOf('message'))).toContain('POST /sync/changes');
});

test('an answered message moves from the outgoing messages to the history', async () => {
  await sendMessage('Hello');

  expect(useChatStore.getState()).toMatchObject({ outgoingMessages: [], activeMessageId: null });
  expect(listSequences()).toEqual([10, 11]);
});

test('the history is readable after a restart without a connection', async () => {
  await sendMessage('Hello');

  await restartApp();
  await refreshMessages();

  expect(listSequences()).toEqual([10, 11]);
});

test('a failed message is retried after a restart with the same id and photo', async () => {
  jest.mocked(streamReply).mockRejectedValueOnce(new ApiError('network'));
  await sendMessage('Look', 'photo');
  await restartApp();

  await retryMessage(useChatStore.getState().outgoingMessages[0].id);

  const [[firstAttempt], [secondAttempt]] = jest.mocked(streamReply).mock.calls;
  expect(secondAttempt).toMatchObject({ id: firstAttempt.id, text: 'Look', image: 'photo' });
});

test('a suggested greeting is added once, after the typed text', () => {
  setDraftText('Typed');

  appendDraftText('Greeting');
  appendDraftText('Greeting');

  expect(useChatStore.getState().draftText).toBe('Typed\nGreeting');
});

test('a refused message returns to the composer', async () => {
  jest.mocked(streamReply).mockRejectedValueOnce(new ApiError('photos_unavailable', 422));
  setDraftText('Look');
  setDraftImage('photo');

  await sendDraft();

  expect(useChatStore.getState()).toMatchObject({
    outgoingMessages: [],
    draftText: 'Look',
    draftImage: 'photo',
  });
});

test('a reply that arrives after the user changed is dropped', async () => {
  jest.mocked(streamReply).mockImplementation(async () => {
    await startNewUser();
    return buildExchange(1);
  });

  await sendMessage('Hello');

  expect(listSequences()).toEqual([]);
});

test('a slow refresh keeps an exchange that finished meanwhile', async () => {
  serveMessagePages(async () => {
    await sendMessage('Hello');
    return buildPage([1, 2]);
  });

  await refreshMessages();

  expect(listSequences()).toEqual([1, 2, 10, 11]);
});

test('an older page is put before the history', async () => {
  const pages = [buildPage([3, 4], true), buildPage([1, 2])];
  serveMessagePages(() => pages.shift()!);
  await refreshMessages();

  await loadOlderMessages();

  expect(listSequences()).toEqual([1, 2, 3, 4]);
});
