import { createEmitter } from '../../utils/createEmitter';
import { createSerialQueue } from '../../utils/createSerialQueue';
import { keyValueStorage } from './keyValueStorage';
import type { StorageEntry } from './types';

/** The owner of values that belong to no account. Every other owner is a user id. */
export const DEVICE_OWNER = 'device';

/** Android cannot read back a value of about 2 MB; this leaves a wide margin. */
const MAX_VALUE_BYTES = 500_000;

/** Emits each failed write, so that the interface can say so. */
export const writeFailures = createEmitter<unknown>();

// One queue orders all operations: a read sees every earlier write, and no write outlives a wipe.
const enqueue = createSerialQueue();
const wipedOwners = new Set<string>();

function toStorageKey(owner: string, key: string): string {
  return `${owner}/${key}`;
}

function assertValueSize([key, value]: StorageEntry): void {
  // A UTF-16 code unit takes at most 3 bytes, so most values need no encoding.
  if (value.length * 3 > MAX_VALUE_BYTES && new TextEncoder().encode(value).length > MAX_VALUE_BYTES) {
    throw new RangeError(`The value of key "${key}" exceeds MAX_VALUE_BYTES (${MAX_VALUE_BYTES}).`);
  }
}

async function findKeys(owner: string, keyPrefix: string): Promise<string[]> {
  const storageKeys = await keyValueStorage.getAllKeys();
  return storageKeys
    .filter((storageKey) => storageKey.startsWith(toStorageKey(owner, keyPrefix)))
    .map((storageKey) => storageKey.slice(toStorageKey(owner, '').length));
}

function enqueueWrite(owner: string, write: () => Promise<void>): Promise<void> {
  return enqueue(async () => {
    if (wipedOwners.has(owner)) {
      return;
    }
    try {
      await write();
    } catch (error) {
      writeFailures.emit(error);
      throw error;
    }
  });
}

export function listKeys(owner: string, keyPrefix = ''): Promise<string[]> {
  return enqueue(() => findKeys(owner, keyPrefix));
}

/** Returns the id of every user who has a stored value. */
export function listStoredUserIds(): Promise<string[]> {
  return enqueue(async () => {
    const owners = (await keyValueStorage.getAllKeys()).map((storageKey) => storageKey.split('/')[0]);
    return [...new Set(owners)].filter((owner) => owner !== DEVICE_OWNER);
  });
}

export function readItems(owner: string, keys: string[]): Promise<(string | null)[]> {
  return enqueue(() => keyValueStorage.getItems(keys.map((key) => toStorageKey(owner, key))));
}

/** Writes `entries` in one batch. On failure it emits to `writeFailures` and rejects. */
export function writeItems(owner: string, entries: StorageEntry[]): Promise<void> {
  return enqueueWrite(owner, () => {
    entries.forEach(assertValueSize);
    return keyValueStorage.setItems(entries.map(([key, value]) => [toStorageKey(owner, key), value]));
  });
}

export function removeItems(owner: string, keys: string[]): Promise<void> {
  return enqueueWrite(owner, () => keyValueStorage.removeItems(keys.map((key) => toStorageKey(owner, key))));
}

/** Removes every value of `userId`, and discards that user's later writes until `openUserStorage`. */
export function wipeUserStorage(userId: string): Promise<void> {
  return enqueue(async () => {
    wipedOwners.add(userId);
    const keys = await findKeys(userId, '');
    await keyValueStorage.removeItems(keys.map((key) => toStorageKey(userId, key)));
  });
}

/** Accepts writes for `userId` again, after a sign-out and a new sign-in. */
export function openUserStorage(userId: string): Promise<void> {
  return enqueue(async () => void wipedOwners.delete(userId));
}
