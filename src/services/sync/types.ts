import type { z } from 'zod';

import type { Batch } from './changes';
import type { CollectionName, Partition, RecordOf } from './records';

export type Refusal = { recordId: string; code: string };
export type Tombstone = Partition & { recordId: string };

export type PullPage = { [Name in CollectionName]: RecordOf<Name>[] } & {
  tombstones: Tombstone[];
  cursor: number;
  hasMore: boolean;
};

/** Both methods reject for a failure that a later attempt may not repeat. */
export type SyncTransport = {
  pushBatch(batch: Batch): Promise<Refusal[]>;
  pullPage(cursor: number): Promise<PullPage>;
};

/** One user's values on the device. */
export type SyncStorage = {
  /** Returns the keys that start with `prefix`, in ascending order. */
  listKeys(prefix: string): Promise<string[]>;
  /** Returns undefined for a value that is missing or fails `schema`. */
  readValue<Value>(key: string, schema: z.ZodType<Value>): Promise<Value | undefined>;
  writeValues(entries: [key: string, value: unknown][]): Promise<void>;
  removeValues(keys: string[]): Promise<void>;
};
