import { waitFor } from '@testing-library/react-native';
import { z } from 'zod';

import { installFakeHttp } from '../../test/fakeHttp';
import { sessionEndings } from '../api/accessToken';
import { clearCredentials, loadCredentials } from '../api/credentials';
import { listKeys } from '../services/storage/deviceStorage';
import { createPersistedStore } from './createPersistedStore';
import { restoreSession, startGuestSession, startSession, useSessionStore } from './sessionStore';
import { registerUserStore, resetUserStores } from './userStores';

const draftOptions = {
  name: 'draft',
  version: 1,
  schema: z.object({ text: z.string() }),
  initialState: { text: '' },
};
const useDraftStore = createPersistedStore(draftOptions);

const wipeFiles = jest.fn(async () => undefined);
const loadFiles = jest.fn(async (): Promise<void> => undefined);
const transferFiles = jest.fn(async (): Promise<void> => undefined);
registerUserStore({ load: loadFiles, reset: () => undefined, wipe: wipeFiles, transfer: transferFiles });

async function refuseRefreshToken({ isAccountDeleted }: { isAccountDeleted: boolean }): Promise<void> {
  sessionEndings.emit({ userId: 'a', isAccountDeleted });
  await waitFor(() => expect(useSessionStore.getState().userId).toBeNull());
}

beforeEach(async () => {
  installFakeHttp(() => ({
    status: 200,
    body: { userId: 'b', token: 'token-b', refreshToken: 'refresh-b' },
  }));
  await startSession({ userId: 'a', token: 'token-a', refreshToken: 'refresh-a' });
  useDraftStore.setState({ text: 'hello' });
  wipeFiles.mockClear();
});

test('a session that ends while its stores load is not restored', async () => {
  loadFiles.mockImplementationOnce(() => refuseRefreshToken({ isAccountDeleted: false }));

  await restoreSession();

  expect(useSessionStore.getState()).toEqual({ userId: null, previousUserId: 'a' });
});

test('an interrupted merge is completed by the next start, and by no later one', async () => {
  transferFiles.mockClear().mockRejectedValueOnce(new Error('interrupted'));
  const account = { userId: 'c', token: 'token-c', refreshToken: 'refresh-c' };
  await expect(startSession(account, { userId: 'a', transferReason: 'merge' })).rejects.toThrow();

  await restoreSession();
  await restoreSession();

  const transfer = { sourceUserId: 'a', targetUserId: 'c', reason: 'merge' };
  expect(transferFiles.mock.calls).toEqual([[transfer], [transfer]]);
  expect(await listKeys('a', '')).toEqual([]);
});

test('a restart restores the user and the stores', async () => {
  resetUserStores();

  await restoreSession();

  expect(useSessionStore.getState().userId).toBe('a');
  expect(useDraftStore.getState()).toEqual({ text: 'hello', isLoaded: true });
});

test('a store that is created after sign-in loads by itself', async () => {
  const useLateStore = createPersistedStore(draftOptions);

  await waitFor(() => expect(useLateStore.getState()).toEqual({ text: 'hello', isLoaded: true }));
});

test('a deleted account is wiped from the device', async () => {
  await refuseRefreshToken({ isAccountDeleted: true });

  expect(await listKeys('a')).toEqual([]);
  expect(await loadCredentials()).toBeNull();
  expect(wipeFiles).toHaveBeenCalledWith('a');
  expect(useDraftStore.getState().text).toBe('');
  expect(useSessionStore.getState().previousUserId).toBeNull();
});

test('any other refusal keeps the data and offers it, also after a restart', async () => {
  await refuseRefreshToken({ isAccountDeleted: false });

  await restoreSession();

  expect(useSessionStore.getState()).toEqual({ userId: null, previousUserId: 'a' });
  expect(await listKeys('a')).toEqual(['store.draft']);
});

test('data is offered when the keystore has lost the credentials', async () => {
  await clearCredentials();

  await restoreSession();

  expect(useSessionStore.getState().previousUserId).toBe('a');
});

test.each([
  [true, 'hello'],
  [false, ''],
])('with copyPreviousData %s the new account has the text "%s"', async (copyPreviousData, expectedText) => {
  await refuseRefreshToken({ isAccountDeleted: false });

  await startGuestSession({ copyPreviousData });

  expect(useSessionStore.getState().userId).toBe('b');
  expect(useDraftStore.getState().text).toBe(expectedText);
  expect(await listKeys('a')).toEqual([]);
});
