/** Imports no lazily loaded store, so these tests show what a user keeps without opening its screen. */
import { z } from 'zod';

import { installFakeHttp } from '../../test/fakeHttp';
import { readStoredChat, storeOutgoingMessage } from '../services/companion/chatStorage';
import { createStoredValue } from '../services/storage/storedValue';
import { startSession } from './sessionStore';
import './startupStores';
import { resetUserStores } from './userStores';

const GUEST = { userId: 'guest', token: 'guest-token', refreshToken: 'guest-refresh' };
const ACCOUNT = { userId: 'account', token: 'account-token', refreshToken: 'account-refresh' };
const MESSAGE = {
  id: 'message',
  text: 'Hello',
  image: null,
  language: 'en',
  createdAt: '2027-01-11T09:00:00.000Z',
} as const;

jest.mock('../services/services', () => ({ getServices: () => ({ store: null }) }));

beforeEach(async () => {
  installFakeHttp(() => 'network');
  await startSession(GUEST);
});

afterEach(resetUserStores);

test('a merge moves an unsent chat message under the same id', async () => {
  storeOutgoingMessage(GUEST.userId, MESSAGE);

  await startSession(ACCOUNT, { userId: GUEST.userId, transferReason: 'merge' });

  expect((await readStoredChat(ACCOUNT.userId)).outgoingMessages).toEqual([MESSAGE]);
});

test('a copy gives an unsent chat message a new id', async () => {
  storeOutgoingMessage(GUEST.userId, MESSAGE);

  await startSession(ACCOUNT, { userId: GUEST.userId, transferReason: 'copy' });

  const [copy] = (await readStoredChat(ACCOUNT.userId)).outgoingMessages;
  expect(copy.text).toBe(MESSAGE.text);
  expect(copy.id).not.toBe(MESSAGE.id);
});

test('a merge moves unsent lyrics', async () => {
  const storedDraft = createStoredValue('store.songDraft', { version: 1, schema: z.unknown() });
  const draft = { id: 'song', lyrics: 'Happy birthday', style: 'trot' };
  await storedDraft.write(GUEST.userId, draft);

  await startSession(ACCOUNT, { userId: GUEST.userId, transferReason: 'merge' });

  expect(await storedDraft.read(ACCOUNT.userId)).toEqual(draft);
});
