import { ApiError } from '../api/ApiError';
import { getCredentials, type Credentials } from '../api/credentials';
import { mergeGuest, refreshToken as requestToken, revokeRefreshToken } from '../api/generated';
import { anonymousHttp } from '../api/http';
import { addPendingDeletion, sendPendingDeletions } from '../services/account/pendingDeletions';
import { startSession, wipeSession } from './sessionStore';
import { loadUserStores, resetUserStores } from './userStores';

function requireCredentials(): Credentials {
  const credentials = getCredentials();
  if (!credentials) {
    throw new ApiError('canceled');
  }
  return credentials;
}

/** Revokes the refresh token if the server can be reached. Either way no device holds it afterwards. */
export function discardCredentials({ refreshToken }: Credentials): void {
  revokeRefreshToken({ body: { refreshToken }, axios: anonymousHttp }).catch(() => undefined);
}

/** Wipes the device at once. The server's deletion follows as soon as there is a connection. */
export async function deleteAccount(): Promise<void> {
  const { userId, refreshToken } = requireCredentials();
  await addPendingDeletion(refreshToken);
  try {
    await wipeSession(userId);
  } finally {
    void sendPendingDeletions();
  }
}

export async function signOut(): Promise<void> {
  const credentials = requireCredentials();
  await wipeSession(credentials.userId);
  discardCredentials(credentials);
}

async function mergeOnServer(guest: Credentials, account: Credentials): Promise<void> {
  // The account's token can have expired while the user decided.
  const { data } = await requestToken({ body: { refreshToken: account.refreshToken }, axios: anonymousHttp });
  // A change that the guest pushed after the merge would be deleted with the guest.
  resetUserStores();
  try {
    await mergeGuest({
      body: { guestRefreshToken: guest.refreshToken },
      headers: { Authorization: `Bearer ${data.token}` },
      axios: anonymousHttp,
    });
  } catch (error) {
    await loadUserStores(guest.userId);
    throw error;
  }
}

/** Replaces the current guest with `account`, and deletes the guest, after merging its data if asked. */
export async function switchToAccount(account: Credentials, { mergeGuestData }: { mergeGuestData: boolean }) {
  const guest = requireCredentials();
  if (mergeGuestData) {
    await mergeOnServer(guest, account);
  }
  await startSession(account, { userId: guest.userId, transferReason: mergeGuestData ? 'merge' : undefined });
  await addPendingDeletion(guest.refreshToken);
  void sendPendingDeletions();
}
