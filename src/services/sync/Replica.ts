import { randomUUID } from 'expo-crypto';
import { z } from 'zod';

import { groupByPartition, splitIntoChunks } from './changes';
import { COLLECTION_NAMES, RECORD_SCHEMAS, getChildPartition, getPartitionKey } from './records';
import type { Partition, RecordFields } from './records';
import type { PullPage, SyncStorage } from './types';

const CURSOR_KEY = 'cursor';
/** A segment with fewer records than this is a fragment, as a single edit leaves. */
const FRAGMENT_RECORD_COUNT = 10;
const MAX_FRAGMENT_COUNT = 40;

type Segment = { records: RecordFields[]; deletedIds: string[] };
type LoadedPartition = {
  recordsById: Map<string, RecordFields>;
  fragmentCount: number;
  hasDeletions: boolean;
};

/**
 * The device's copy of the server's records, as of `cursor`.
 *
 * A partition is stored as a log of segments whose keys sort by cursor. A pull only appends, so it needs
 * no partition in memory and never rewrites a large glossary page by page.
 */
export class Replica {
  cursor = 0;
  private readonly partitions = new Map<string, LoadedPartition>();

  constructor(private readonly storage: SyncStorage) {}

  async loadCursor(): Promise<void> {
    this.cursor = (await this.storage.readValue(CURSOR_KEY, z.number())) ?? 0;
  }

  /** Returns undefined until `loadPartition` has read `partition`. */
  getRecords(partition: Partition): ReadonlyMap<string, RecordFields> | undefined {
    return this.partitions.get(getPartitionKey(partition))?.recordsById;
  }

  async loadPartition(partition: Partition): Promise<void> {
    const partitionKey = getPartitionKey(partition);
    const schema = z.object({
      records: z.array(RECORD_SCHEMAS[partition.collection]),
      deletedIds: z.array(z.string()),
    });
    const keys = await this.storage.listKeys(getSegmentPrefix(partitionKey));
    const segments = await Promise.all(keys.map((key) => this.storage.readValue(key, schema)));
    const loaded: LoadedPartition = { recordsById: new Map(), fragmentCount: 0, hasDeletions: false };
    segments.forEach((segment) => segment && applySegment(loaded, segment));
    this.partitions.set(partitionKey, loaded);

    const invalidKeys = keys.filter((_key, index) => segments[index] === undefined);
    if (invalidKeys.length > 0) {
      // The next pull starts again from cursor 0, which restores the records of the invalid segments.
      await this.saveCursor(0);
      await this.storage.removeValues(invalidKeys);
    }
  }

  /** Stores `page` and then its cursor, so an interrupted call repeats the page. Returns the changed partitions. */
  async applyPage(page: PullPage): Promise<Partition[]> {
    const segments = createSegments(page);
    await this.storage.writeValues(
      segments.map(([partition, segment]) => [
        createSegmentKey(getPartitionKey(partition), page.cursor),
        segment,
      ]),
    );
    for (const [partition, segment] of segments) {
      const loaded = this.partitions.get(getPartitionKey(partition));
      if (loaded) {
        applySegment(loaded, segment);
      }
    }
    const childPartitions = page.tombstones
      .map(({ collection, recordId }) => getChildPartition(collection, recordId))
      .filter((partition) => partition !== undefined);
    await this.clearPartitions(childPartitions);
    await this.saveCursor(page.cursor);
    return [...segments.map(([partition]) => partition), ...childPartitions];
  }

  /** Rewrites the loaded partitions that have many fragments or still store a deleted record's text. */
  async compactPartitions(): Promise<void> {
    for (const [partitionKey, loaded] of this.partitions) {
      if (!loaded.hasDeletions && loaded.fragmentCount <= MAX_FRAGMENT_COUNT) {
        continue;
      }
      const prefix = getSegmentPrefix(partitionKey);
      // Another browser tab may have stored segments past this replica's cursor.
      const nextKey = prefix + formatCursor(this.cursor + 1);
      const oldKeys = (await this.storage.listKeys(prefix)).filter((key) => key < nextKey);
      await this.storage.writeValues(
        splitIntoChunks([...loaded.recordsById.values()]).map((records) => [
          createSegmentKey(partitionKey, this.cursor),
          { records, deletedIds: [] },
        ]),
      );
      await this.storage.removeValues(oldKeys);
      loaded.fragmentCount = 0;
      loaded.hasDeletions = false;
    }
  }

  private async clearPartitions(partitions: Partition[]): Promise<void> {
    for (const partitionKey of partitions.map(getPartitionKey)) {
      await this.storage.removeValues(await this.storage.listKeys(getSegmentPrefix(partitionKey)));
      this.partitions.get(partitionKey)?.recordsById.clear();
    }
  }

  private async saveCursor(cursor: number): Promise<void> {
    await this.storage.writeValues([[CURSOR_KEY, cursor]]);
    this.cursor = cursor;
  }
}

function createSegments(page: PullPage): [Partition, Segment][] {
  const segments: [Partition, Segment][] = [];
  for (const collection of COLLECTION_NAMES) {
    for (const group of groupByPartition(collection, page[collection])) {
      for (const records of splitIntoChunks(group.records)) {
        segments.push([group, { records, deletedIds: [] }]);
      }
    }
  }
  const deletions = new Map<string, [Partition, Segment]>();
  for (const tombstone of page.tombstones) {
    const key = getPartitionKey(tombstone);
    const entry = deletions.get(key) ?? [tombstone, { records: [], deletedIds: [] }];
    entry[1].deletedIds.push(tombstone.recordId);
    deletions.set(key, entry);
  }
  return [...segments, ...deletions.values()];
}

function applySegment(loaded: LoadedPartition, { records, deletedIds }: Segment): void {
  records.forEach((record) => loaded.recordsById.set(record.id, record));
  deletedIds.forEach((id) => loaded.recordsById.delete(id));
  loaded.fragmentCount += records.length < FRAGMENT_RECORD_COUNT ? 1 : 0;
  loaded.hasDeletions ||= deletedIds.length > 0;
}

function getSegmentPrefix(partitionKey: string): string {
  return `records/${partitionKey}/`;
}

function createSegmentKey(partitionKey: string, cursor: number): string {
  return `${getSegmentPrefix(partitionKey)}${formatCursor(cursor)}-${randomUUID()}`;
}

function formatCursor(cursor: number): string {
  return String(cursor).padStart(12, '0');
}
