import { z } from 'zod';

import { listKeys, readItems, removeItems, writeItems } from '../storage/deviceStorage';
import { parseValue, serializeValue } from '../storage/storedValue';
import type { SyncStorage } from './types';

const KEY_PREFIX = 'sync/';
const SCHEMA_VERSION = 1;
const WRITE_FORMAT = { version: SCHEMA_VERSION, schema: z.unknown() };

export function createSyncStorage(userId: string): SyncStorage {
  return {
    async listKeys(prefix) {
      const keys = await listKeys(userId, KEY_PREFIX + prefix);
      return keys.map((key) => key.slice(KEY_PREFIX.length)).sort();
    },
    async readValue(key, schema) {
      const [text] = await readItems(userId, [KEY_PREFIX + key]);
      return parseValue({ version: SCHEMA_VERSION, schema }, text) ?? undefined;
    },
    writeValues: (entries) =>
      writeItems(
        userId,
        entries.map(([key, value]) => [KEY_PREFIX + key, serializeValue(WRITE_FORMAT, value)]),
      ),
    removeValues: (keys) =>
      removeItems(
        userId,
        keys.map((key) => KEY_PREFIX + key),
      ),
  };
}
