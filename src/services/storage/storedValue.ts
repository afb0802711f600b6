import { z } from 'zod';

import { readItems, removeItems, writeItems } from './deviceStorage';

/** How one kind of stored value is versioned and validated. */
export interface ValueFormat<Value> {
  /** Increment it when `schema` stops accepting what earlier releases wrote. */
  version: number;
  schema: z.ZodType<Value>;
  /** Converts data of an earlier version; the result is validated with `schema`. */
  migrate?: (data: unknown, storedVersion: number) => unknown;
}

export interface StoredValue<Value> {
  /** Resolves to null when the value is absent or invalid. */
  read(owner: string): Promise<Value | null>;
  write(owner: string, value: Value): Promise<void>;
  remove(owner: string): Promise<void>;
}

const envelopeSchema = z.object({ version: z.number(), data: z.unknown() });

export function serializeValue<Value>(format: ValueFormat<Value>, value: Value): string {
  return JSON.stringify({ version: format.version, data: value });
}

/** Returns null for absent, corrupt or invalid `text`, so that one bad value affects no other. */
export function parseValue<Value>(format: ValueFormat<Value>, text: string | null): Value | null {
  if (text === null) {
    return null;
  }
  try {
    const { version, data } = envelopeSchema.parse(JSON.parse(text));
    const currentData = version < format.version && format.migrate ? format.migrate(data, version) : data;
    return format.schema.parse(currentData);
  } catch {
    return null;
  }
}

export function createStoredValue<Value>(key: string, format: ValueFormat<Value>): StoredValue<Value> {
  return {
    async read(owner) {
      const [text] = await readItems(owner, [key]);
      return parseValue(format, text);
    },
    write: (owner, value) => writeItems(owner, [[key, serializeValue(format, value)]]),
    remove: (owner) => removeItems(owner, [key]),
  };
}
