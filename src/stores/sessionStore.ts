import { z } from 'zod';
import { create } from 'zustand';

import { sessionEndings, type SessionEnding } from '../api/accessToken';
import {
  clearCredentials,
  getCredentials,
  loadCredentials,
  saveCredentials,
  type Credentials,
} from '../api/credentials';
import { createGuest } from '../api/generated';
import { DEVICE_OWNER, listStoredUserIds, wipeUserStorage } from '../services/storage/deviceStorage';
import { createStoredValue } from '../services/storage/storedValue';
import { usePreferencesStore } from './preferencesStore';
import {
  getCurrentUserId,
  loadUserStores,
  resetUserStores,
  transferUserData,
  wipeUserData,
  type UserDataTransfer,
} from './userStores';

interface SessionState {
  /** Null until onboarding has created an account. */
  userId: string | null;
  /** An account that the server no longer accepts, and whose data is still on this device. */
  previousUserId: string | null;
}

export const useSessionStore = create<SessionState>(() => ({ userId: null, previousUserId: null }));

/** The user whose data is on the device. It outlives the credentials, which the keystore can lose. */
const storedDataOwner = createStoredValue('dataOwner', { version: 1, schema: z.string() });

/** Outlives a kill, so that the next start completes the transfer. */
const storedTransfer = createStoredValue('pendingTransfer', {
  version: 1,
  schema: z.object({ sourceUserId: z.string(), targetUserId: z.string(), reason: z.enum(['copy', 'merge']) }),
});

async function completeTransfer(transfer: UserDataTransfer): Promise<void> {
  await transferUserData(transfer);
  await storedTransfer.remove(DEVICE_OWNER);
  await wipeUserData(transfer.sourceUserId);
}

/** Resumes the saved session, if there is one, without the network. */
export async function restoreSession(): Promise<void> {
  const credentials = await loadCredentials();
  if (credentials) {
    await loadUserStores(credentials.userId);
    const transfer = await storedTransfer.read(DEVICE_OWNER);
    if (transfer && transfer.targetUserId === getCurrentUserId()) {
      // A failed transfer stays pending, and must not keep the app from starting.
      await completeTransfer(transfer).catch(() => undefined);
    }
    // A store's first request can end the session while the other stores still load.
    if (getCredentials() !== null) {
      useSessionStore.setState({ userId: credentials.userId, previousUserId: null });
    }
  } else {
    useSessionStore.setState({ userId: null, previousUserId: await storedDataOwner.read(DEVICE_OWNER) });
  }
}

/**
 * Makes `credentials` the current account. The device data of `previous.userId` is carried over
 * when `previous.transferReason` is given, and is removed either way.
 */
export async function startSession(
  credentials: Credentials,
  previous?: { userId: string; transferReason?: 'copy' | 'merge' },
): Promise<void> {
  const { userId } = credentials;
  const source = previous?.userId === userId ? undefined : previous;
  const transfer = source?.transferReason && {
    sourceUserId: source.userId,
    targetUserId: userId,
    reason: source.transferReason,
  };
  resetUserStores();
  if (transfer) {
    // A failed write is shown through `writeFailures`, and the transfer still runs now.
    await storedTransfer.write(DEVICE_OWNER, transfer).catch(() => undefined);
  }
  await saveCredentials(credentials);
  await loadUserStores(userId);
  try {
    if (transfer) {
      await completeTransfer(transfer);
    } else if (source) {
      await wipeUserData(source.userId);
    }
  } finally {
    // The credentials have changed even if the transfer failed; the next start then repeats it.
    // A failed write is shown through `writeFailures`, and the session works without this record.
    await storedDataOwner.write(DEVICE_OWNER, userId).catch(() => undefined);
    useSessionStore.setState({ userId, previousUserId: null });
  }
}

export async function startGuestSession({ copyPreviousData = false } = {}): Promise<void> {
  const { previousUserId } = useSessionStore.getState();
  const uiLanguage = usePreferencesStore.getState().interfaceLanguage;
  const { data: credentials } = await createGuest({ body: { uiLanguage } });
  await startSession(
    credentials,
    previousUserId === null
      ? undefined
      : { userId: previousUserId, transferReason: copyPreviousData ? 'copy' : undefined },
  );
}

/** Removes the account's tokens and data from this device, and returns to onboarding. */
export async function wipeSession(userId: string): Promise<void> {
  resetUserStores();
  try {
    await wipeUserData(userId);
    // A transfer that failed or was interrupted leaves its source user's values.
    await Promise.all((await listStoredUserIds()).map(wipeUserStorage));
    await storedDataOwner.remove(DEVICE_OWNER);
    await storedTransfer.remove(DEVICE_OWNER);
  } finally {
    await clearCredentials();
    useSessionStore.setState({ userId: null, previousUserId: null });
  }
}

async function endSession({ userId, isAccountDeleted }: SessionEnding): Promise<void> {
  if (isAccountDeleted) {
    await wipeSession(userId);
    return;
  }
  resetUserStores();
  await clearCredentials();
  useSessionStore.setState({ userId: null, previousUserId: userId });
}

sessionEndings.subscribe((ending) => void endSession(ending));
