import type { Batch } from '../src/services/sync/changes';
import { COLLECTION_NAMES, type CollectionName, type RecordFields } from '../src/services/sync/records';
import type { PullPage, Refusal, SyncTransport } from '../src/services/sync/types';

type Row = {
  collection: CollectionName;
  parentId: string | null;
  version: number;
  fields: RecordFields | null;
};

/** An in-memory model of one account on the server. server/tests/sync checks the real one against the same rules. */
export class FakeSyncServer implements SyncTransport {
  /** Every batch that was applied, in order. */
  readonly appliedBatches: Batch[] = [];
  getRefusalCode: (fields: RecordFields) => string | undefined = () => undefined;
  /** A row without `fields` is a tombstone. */
  private readonly rows = new Map<string, Row>();
  private readonly receipts = new Map<string, Refusal[]>();
  private version = 0;

  constructor(private readonly pageSize = 300) {}

  listRecords(collection: CollectionName): RecordFields[] {
    return [...this.rows.values()].flatMap((row) => (row.collection === collection && row.fields) || []);
  }

  async pushBatch(batch: Batch): Promise<Refusal[]> {
    const refusals = this.receipts.get(batch.id) ?? this.applyBatch(batch);
    this.receipts.set(batch.id, refusals);
    return refusals;
  }

  async pullPage(cursor: number): Promise<PullPage> {
    const changes = [...this.rows]
      .filter(([, row]) => row.version > cursor)
      .sort((a, b) => a[1].version - b[1].version);
    const page = changes.slice(0, this.pageSize);
    const hasMore = changes.length > page.length;
    const records = COLLECTION_NAMES.map((name) => [
      name,
      page.flatMap(([, row]) => (row.collection === name && row.fields) || []),
    ]);
    return {
      ...Object.fromEntries(records),
      tombstones: page
        .filter(([, row]) => !row.fields)
        .map(([recordId, { collection, parentId }]) => ({ recordId, collection, parentId })),
      cursor: hasMore ? page[page.length - 1][1].version : this.version,
      hasMore,
    };
  }

  private applyBatch(batch: Batch): Refusal[] {
    this.appliedBatches.push(batch);
    return batch.records.flatMap((fields) => {
      const code = this.applyRecord(batch, fields);
      return code ? [{ recordId: fields.id, code }] : [];
    });
  }

  private applyRecord({ collection, parentId, operation }: Batch, fields: RecordFields): string | undefined {
    const row = this.rows.get(fields.id);
    const isDeleted = row?.fields === null || (parentId !== null && this.rows.get(parentId)?.fields === null);
    if (isDeleted || (operation === 'create' && row) || (operation === 'delete' && !row)) {
      return undefined;
    }
    if (operation === 'delete') {
      [...this.rows]
        .filter(([, child]) => child.parentId === fields.id && child.fields)
        .forEach(([id]) => this.rows.delete(id));
      this.rows.set(fields.id, { collection, parentId, version: ++this.version, fields: null });
      return undefined;
    }
    const code = operation === 'update' && !row ? 'not_found' : this.getRefusalCode(fields);
    if (!code) {
      this.rows.set(fields.id, {
        collection,
        parentId,
        version: ++this.version,
        fields: { ...row?.fields, ...fields },
      });
    }
    return code;
  }
}
