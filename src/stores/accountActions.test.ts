import { createErrorReply, installFakeHttp, type Reply } from '../../test/fakeHttp';
import { loadCredentials } from '../api/credentials';
import { secretStorage } from '../api/secretStorage';
import { sendPendingDeletions } from '../services/account/pendingDeletions';
import { listKeys, writeItems } from '../services/storage/deviceStorage';
import { deleteAccount, signOut, switchToAccount } from './accountActions';
import { startSession, useSessionStore } from './sessionStore';
import { getCurrentUserId } from './userStores';

const GUEST = { userId: 'guest', token: 'guest-token', refreshToken: 'guest-refresh' };
const ACCOUNT = { userId: 'account', token: 'account-token', refreshToken: 'account-refresh' };
const SUCCESS_REPLY = { status: 200, body: { token: 'refreshed-token' } };

async function deleteAccountOffline(): Promise<void> {
  installFakeHttp(() => 'network');
  await deleteAccount();
  await sendPendingDeletions();
}

beforeEach(async () => {
  await secretStorage.removeItem('pendingDeletions');
  await startSession(GUEST);
  await writeItems(GUEST.userId, [['note', 'text']]);
});

test('offline deletion wipes the device and keeps only the refresh token', async () => {
  await deleteAccountOffline();

  expect(await listKeys(GUEST.userId)).toEqual([]);
  expect(await loadCredentials()).toBeNull();
  expect(await secretStorage.getItem('pendingDeletions')).toBe('["guest-refresh"]');
});

test('deletion also removes what an interrupted merge left of an earlier user', async () => {
  await writeItems('earlier-guest', [['note', 'text']]);

  await deleteAccountOffline();

  expect(await listKeys('earlier-guest')).toEqual([]);
});

test("a pending deletion is sent with the deleted account's token, not the current one", async () => {
  await deleteAccountOffline();
  await startSession(ACCOUNT);
  const requests = installFakeHttp(() => SUCCESS_REPLY);

  await sendPendingDeletions();

  expect(requests.at(-1)).toMatchObject({ route: 'DELETE /me', token: 'refreshed-token' });
  expect(await secretStorage.getItem('pendingDeletions')).toBeNull();
});

test.each<[Reply, string | null]>([
  [createErrorReply(401, 'account_deleted'), null],
  [createErrorReply(503, 'server_unavailable'), '["guest-refresh"]'],
])('after the reply %j the pending record is %s', async (reply, expectedRecord) => {
  await deleteAccountOffline();
  installFakeHttp(() => reply);

  await sendPendingDeletions();

  expect(await secretStorage.getItem('pendingDeletions')).toBe(expectedRecord);
});

test('signing out wipes the device and deletes nothing on the server', async () => {
  const requests = installFakeHttp(() => SUCCESS_REPLY);

  await signOut();

  expect(await listKeys(GUEST.userId)).toEqual([]);
  expect(requests.map(({ route }) => route)).toEqual(['POST /auth/sign-out']);
});

test('the guest is deleted only after the merge', async () => {
  const requests = installFakeHttp(() => SUCCESS_REPLY);

  await switchToAccount(ACCOUNT, { mergeGuestData: true });
  await sendPendingDeletions();

  const routes = requests.map(({ route }) => route).filter((route) => route.includes('/me'));
  expect(routes).toEqual(['POST /me/merge', 'DELETE /me']);
  expect(useSessionStore.getState().userId).toBe(ACCOUNT.userId);
});

test('a failed merge keeps the guest and its data', async () => {
  installFakeHttp(({ route }) => (route === 'POST /me/merge' ? 'timeout' : SUCCESS_REPLY));

  await expect(switchToAccount(ACCOUNT, { mergeGuestData: true })).rejects.toThrow();

  expect(getCurrentUserId()).toBe(GUEST.userId);
  expect(await listKeys(GUEST.userId)).toEqual(['note']);
  expect(await secretStorage.getItem('pendingDeletions')).toBeNull();
});
