import { z } from 'zod';

import { COLLECTION_NAMES, getPartition, getPartitionKey } from './records';
import type { CollectionName, Partition, RecordFields } from './records';

/** The server's limit for `records` in one push. */
const MAX_CHUNK_RECORD_COUNT = 1_000;
/** Leaves room for an envelope under the device's limit of 500 KB per stored value. */
const MAX_CHUNK_BYTES = 450_000;

export const batchSchema = z.object({
  /** The server applies each batch id once, so a batch whose response was lost can be sent again. */
  id: z.string(),
  sequence: z.number(),
  collection: z.enum(COLLECTION_NAMES),
  parentId: z.string().nullable(),
  operation: z.enum(['create', 'update', 'delete']),
  records: z.array(z.looseObject({ id: z.string() })),
  /** The server's error code. A refused batch is not sent again until the user retries it. */
  refusalCode: z.string().nullable(),
});

export type Batch = z.infer<typeof batchSchema>;
export type Change = Pick<Batch, 'collection' | 'parentId' | 'operation' | 'records'>;

/** Returns one change per partition that `records` belong to. */
export function createChanges(
  operation: 'create' | 'delete',
  collection: CollectionName,
  records: readonly RecordFields[],
): Change[] {
  return groupByPartition(collection, records).map((group) => ({
    ...group,
    operation,
    records: operation === 'delete' ? group.records.map(({ id }) => ({ id })) : group.records,
  }));
}

export function groupByPartition(collection: CollectionName, records: readonly RecordFields[]) {
  const groups = new Map<string, Partition & { records: RecordFields[] }>();
  for (const record of records) {
    const partition = getPartition(collection, record);
    const key = getPartitionKey(partition);
    const group = groups.get(key) ?? { ...partition, records: [] };
    group.records.push(record);
    groups.set(key, group);
  }
  return [...groups.values()];
}

/** Applies `change` by the server's rules: a repeated create and an update of a deleted record do nothing. */
export function applyChange(recordsById: Map<string, RecordFields>, change: Change): void {
  for (const fields of change.records) {
    const record = recordsById.get(fields.id);
    if (change.operation === 'delete') {
      recordsById.delete(fields.id);
    } else if (change.operation === 'create' && !record) {
      recordsById.set(fields.id, fields);
    } else if (change.operation === 'update' && record) {
      recordsById.set(fields.id, { ...record, ...fields });
    }
  }
}

/** Splits `items` into chunks that each fit one stored value and one request. */
export function splitIntoChunks<Item>(items: readonly Item[]): Item[][] {
  const chunks: Item[][] = [];
  let chunk: Item[] = [];
  let chunkBytes = 0;
  for (const item of items) {
    // One UTF-16 code unit takes at most 3 bytes in UTF-8.
    const itemBytes = JSON.stringify(item).length * 3;
    if (
      chunk.length > 0 &&
      (chunk.length === MAX_CHUNK_RECORD_COUNT || chunkBytes + itemBytes > MAX_CHUNK_BYTES)
    ) {
      chunks.push(chunk);
      chunk = [];
      chunkBytes = 0;
    }
    chunk.push(item);
    chunkBytes += itemBytes;
  }
  return chunk.length > 0 ? [...chunks, chunk] : chunks;
}
