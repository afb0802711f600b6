import { deleteCachedFiles } from '../services/storage/cachedFiles';
import { openUserStorage, wipeUserStorage } from '../services/storage/deviceStorage';

export interface UserDataTransfer {
  sourceUserId: string;
  targetUserId: string;
  /** `copy`: the server no longer accepts the source account. `merge`: it moved the source's rows. */
  reason: 'copy' | 'merge';
}

/** The part that a store plays when the current user changes. */
export interface UserStore {
  /** Loads the user's data from the device. The first screen waits for it, so it uses no network. */
  load?(userId: string): Promise<void> | void;
  /** Drops the user's data from memory, and stops timers and sockets. */
  reset(): void;
  /** Removes what the user has outside device storage and the cache directory, such as reminders. */
  wipe?(userId: string): Promise<void>;
  /** Carries device data over to another account. It runs after `load` for the target user. */
  transfer?(transfer: UserDataTransfer): Promise<void>;
}

const userStores = new Set<UserStore>();
let loadedUserId: string | null = null;

async function loadUserStore(store: UserStore, userId: string): Promise<void> {
  await store.load?.(userId);
}

/** Call once, at module level. A store that is imported after sign-in loads immediately. */
export function registerUserStore(store: UserStore): void {
  userStores.add(store);
  if (loadedUserId !== null) {
    // Deferred so that `load` can use whatever its module defines after this call.
    const userId = loadedUserId;
    void Promise.resolve().then(() => (userId === loadedUserId ? loadUserStore(store, userId) : undefined));
  }
}

/** Returns the user whose data the stores hold, or null before onboarding. */
export function getCurrentUserId(): string | null {
  return loadedUserId;
}

export async function loadUserStores(userId: string): Promise<void> {
  await openUserStorage(userId);
  loadedUserId = userId;
  await Promise.all([...userStores].map((store) => loadUserStore(store, userId)));
}

export function resetUserStores(): void {
  loadedUserId = null;
  userStores.forEach((store) => store.reset());
}

/** Removes everything that the device holds for `userId`. One store's failure does not stop the others. */
export async function wipeUserData(userId: string): Promise<void> {
  const wipeSteps = [deleteCachedFiles, ...[...userStores].map((store) => () => store.wipe?.(userId))];
  await Promise.allSettled(wipeSteps.map(async (runStep) => runStep()));
  await wipeUserStorage(userId);
}

export async function transferUserData(transfer: UserDataTransfer): Promise<void> {
  for (const store of userStores) {
    await store.transfer?.(transfer);
  }
}
